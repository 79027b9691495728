import type {Coordinates} from '@townbell/domain/geo/coordinates';

import type {DeviceInfo, PermissionStatus} from '../../../app/platform/device';
import {DEMO_TOWN} from '../../demo/demoTown';
import type {PermissionStatuses} from '../../platform/fakePermissions';

export const SETTINGS_STORAGE_KEY = 'phoneSettings';

/** The state of the simulated phone and its surroundings. It survives a restart of the app. */
export interface PhoneSettings {
  deviceId: string;
  /** A change applies at the next start. */
  os: DeviceInfo['os'];
  languageTag: string;
  fontScale: number;
  isConnected: boolean;
  permissions: PermissionStatuses;
  /** The status that a permission prompt results in. */
  promptAnswer: PermissionStatus;
  /** Null means that no position is available. */
  position: (Coordinates & {accuracyM?: number}) | null;
  hasCompass: boolean;
  /** Relative to magnetic north. */
  headingDeg: number;
  pitchDeg: number;
  /** The ISO instant at which the clock is stopped, or null for the system time. */
  stoppedAt: string | null;
}

export type PhoneSettingsPatch = Partial<Omit<PhoneSettings, 'permissions'>> & {
  permissions?: Partial<PermissionStatuses>;
};

export function mergeSettings(
  settings: PhoneSettings,
  patch: PhoneSettingsPatch,
): PhoneSettings {
  return {
    ...settings,
    ...patch,
    permissions: {...settings.permissions, ...patch.permissions},
  };
}

export function readSettings(): PhoneSettings {
  const defaults: PhoneSettings = {
    deviceId: crypto.randomUUID(),
    os: 'ios',
    languageTag: 'en-GB',
    fontScale: 1,
    isConnected: true,
    permissions: {
      camera: 'requestable',
      location: 'requestable',
      notifications: 'requestable',
    },
    promptAnswer: 'granted',
    position: DEMO_TOWN.center,
    hasCompass: true,
    headingDeg: 0,
    pitchDeg: 0,
    stoppedAt: null,
  };
  const storedJson = localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}';
  return mergeSettings(defaults, JSON.parse(storedJson) as PhoneSettingsPatch);
}

export function writeSettings(settings: PhoneSettings): void {
  localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
}
