import {navigationRef} from '../../../app/navigation/navigationRef';
import {createEmitter} from '../../../app/services/emitter';
import {runBackgroundTask} from '../../../app/services/runBackgroundTask';
import {applySettings} from './applySettings';
import {createBrowserPlatform} from './createBrowserPlatform';
import {PhoneDisk} from './PhoneDisk';
import {
  mergeSettings,
  type PhoneSettingsPatch,
  readSettings,
  SETTINGS_STORAGE_KEY,
  writeSettings,
} from './phoneSettings';

const TICK_INTERVAL_MS = 5000;

/** On a phone these change in the system settings, from which the user then returns to the app. */
const SYSTEM_SETTING_NAMES = ['permissions', 'languageTag', 'stoppedAt'];

/** Starts the simulated phone, and returns the controls that the panel and the end-to-end tests operate. */
export async function createPhoneController(apiUrl: string) {
  const initialSettings = readSettings();
  writeSettings(initialSettings);
  const disk = await PhoneDisk.open();
  const platform = await createBrowserPlatform(apiUrl, disk);
  const {lifecycle, permissions, notifications, clock} = platform;
  await applySettings(platform, initialSettings, initialSettings);
  for (const name of ['staffToken', 'businessToken'] as const) {
    const token = window.initialSecrets?.[name];
    if (token) await platform.secureStorage.set(name, token);
  }

  const changes = createEmitter();
  const readState = () => ({
    settings: readSettings(),
    now: clock.getNow(),
    isForeground: lifecycle.isForeground(),
    notifications: notifications.getState(),
    openedUrls: [...platform.linking.openedUrls],
    sharedTexts: [...platform.linking.sharedTexts],
    calendarEntries: [...platform.calendar.openedEntries],
    settingsOpenCount: permissions.getSettingsOpenCount(),
  });
  let state = readState();
  function publishState() {
    state = readState();
    changes.emit();
  }

  lifecycle.subscribe(publishState);
  notifications.subscribeToChanges(publishState);
  platform.linking.subscribeToUrls(publishState);
  platform.linking.subscribeToSharedTexts(publishState);
  platform.calendar.subscribeToEntries(publishState);
  permissions.subscribeToChanges(() => {
    writeSettings({...readSettings(), permissions: permissions.getStatuses()});
    publishState();
  });

  function displayDueNotifications() {
    notifications.displayDueNotifications(clock.getNow());
    publishState();
  }
  setInterval(displayDueNotifications, TICK_INTERVAL_MS);

  /** Moves the app to the background and back. */
  async function resumeApp() {
    lifecycle.setForeground(false);
    await new Promise(resolve => setTimeout(resolve));
    lifecycle.setForeground(true);
  }

  return {
    platform,
    navigationRef,
    resumeApp,
    getState: () => state,
    subscribe: changes.subscribe,
    runBackgroundTask: () => runBackgroundTask(platform),
    flushDisk: () => disk.flush(),
    async updateSettings(patch: PhoneSettingsPatch) {
      const settings = mergeSettings(readSettings(), patch);
      writeSettings(settings);
      await applySettings(platform, settings, patch);
      publishState();
      if (
        lifecycle.isForeground() &&
        SYSTEM_SETTING_NAMES.some(name => name in patch)
      )
        await resumeApp();
    },
    /** Stops the clock `durationMs` from now. The app notices it at its next timer. */
    advanceClock(durationMs: number) {
      const now = new Date(clock.getNow().getTime() + durationMs);
      writeSettings({...readSettings(), stoppedAt: now.toISOString()});
      clock.setNow(now);
      displayDueNotifications();
    },
    tapNotification(id: string) {
      lifecycle.setForeground(true);
      notifications.tapNotification(id);
    },
    /** Removes the app's data and the settings. Reload the page afterwards. */
    async erase() {
      await disk.erase();
      localStorage.removeItem(SETTINGS_STORAGE_KEY);
    },
  };
}

export type PhoneController = Awaited<ReturnType<typeof createPhoneController>>;
export type PhoneState = ReturnType<PhoneController['getState']>;

declare global {
  interface Window {
    /** Defined on the phone page once the phone has started. */
    phone: PhoneController;
    /** Set before the page loads, to launch the app signed in. */
    initialSecrets?: {staffToken?: string; businessToken?: string};
  }
}
