import {Dimensions} from 'react-native';

import type {PermissionName} from '../../../app/platform/device';
import {CONNECTIVITY_PATH} from '../../network/paths';
import type {BrowserPlatform} from './createBrowserPlatform';
import {
  type PhoneSettings,
  type PhoneSettingsPatch,
  readSettings,
} from './phoneSettings';

/** react-native-web reports a font scale of 1 after each resize. Call this before any component subscribes. */
export function reportFontScale(): void {
  const correctFontScale = () => {
    Dimensions.get('window').fontScale = readSettings().fontScale;
  };
  Dimensions.addEventListener('change', correctFontScale);
  correctFontScale();
}

function applyDisplaySettings({os, fontScale, languageTag}: PhoneSettings) {
  const root = document.documentElement;
  root.lang = languageTag;
  root.dataset.os = os;
  root.style.setProperty('--font-scale', String(fontScale));
  visualViewport?.dispatchEvent(new Event('resize'));
}

/** Passes `settings` to the fakes. Only the fakes that `patch` names report an event. */
export async function applySettings(
  platform: BrowserPlatform,
  settings: PhoneSettings,
  patch: PhoneSettingsPatch,
) {
  const {clock, permissions, orientation} = platform;
  if (settings.stoppedAt === null) clock.runFrom();
  else clock.setNow(new Date(settings.stoppedAt));
  platform.notifications.displayDueNotifications(clock.getNow());

  permissions.setPromptAnswer(settings.promptAnswer);
  for (const name of Object.keys(patch.permissions ?? {}) as PermissionName[]) {
    permissions.setStatus(name, settings.permissions[name]);
  }

  orientation.setAvailable(settings.hasCompass);
  if ('headingDeg' in patch || 'pitchDeg' in patch)
    orientation.setHeading(settings.headingDeg, settings.pitchDeg);
  if ('position' in patch) platform.location.setPosition(settings.position);
  if ('fontScale' in patch || 'languageTag' in patch)
    applyDisplaySettings(settings);

  if ('isConnected' in patch) {
    const state = settings.isConnected ? 'online' : 'offline';
    await fetch(`${platform.apiUrl}${CONNECTIVITY_PATH}/${state}`, {
      method: 'POST',
    });
    platform.connectivity.setConnected(settings.isConnected);
  }
}
