import notifee, {
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import type {ForegroundService} from '../notifications';
import {ANDROID_NOTIFICATION_DEFAULTS, escapeText} from './notificationContent';

const SERVICE_ID = 'foregroundService';

/** Registers the service's runner, so it must run while the bundle loads. */
export function registerForegroundService(): ForegroundService | null {
  // android/app/build.gradle reads the same setting and removes the service from the manifest.
  if (
    Platform.OS !== 'android' ||
    process.env.EXPO_PUBLIC_FOREGROUND_SERVICE === 'false'
  )
    return null;

  // React Native runs timers in the background only while a task is pending, so the runner lasts until `stop`.
  let finishRunner: (() => void) | undefined;
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishRunner = resolve;
      }),
  );

  return {
    async start({channelName, title, body}) {
      await notifee.createChannel({
        id: SERVICE_ID,
        name: channelName,
        importance: AndroidImportance.LOW,
        badge: false,
        vibration: false,
      });
      await notifee.displayNotification({
        id: SERVICE_ID,
        title: escapeText(title),
        body: escapeText(body),
        android: {
          ...ANDROID_NOTIFICATION_DEFAULTS,
          channelId: SERVICE_ID,
          asForegroundService: true,
          autoCancel: false,
          ongoing: true,
          visibility: AndroidVisibility.SECRET,
        },
      });
    },
    async stop() {
      await notifee.stopForegroundService();
      finishRunner?.();
    },
  };
}
