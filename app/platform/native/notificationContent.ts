import {
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
} from '@notifee/react-native';
import {randomUUID} from 'expo-crypto';
import {Platform} from 'react-native';

import {lightColors} from '../../styles/colors';
import type {LocalNotification, NotificationChannel} from '../notifications';

/** Without `pressAction`, a tap does not open the app. */
export const ANDROID_NOTIFICATION_DEFAULTS = {
  smallIcon: 'ic_notification',
  color: lightColors.primary,
  pressAction: {id: 'default'},
};

/** Notifee parses text as HTML on Android, and shows it unchanged on iOS. */
export function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\r?\n/g, '<br>');
}

function getVisibility(channel: NotificationChannel): AndroidVisibility {
  return channel === 'reports'
    ? AndroidVisibility.PRIVATE
    : AndroidVisibility.PUBLIC;
}

/** Android keeps a channel's first importance and sound: only its name can change later. */
export function buildChannel(
  channel: NotificationChannel,
  name: string,
): AndroidChannel {
  return {
    id: channel,
    name,
    importance:
      channel === 'offers' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
    visibility: getVisibility(channel),
    sound: 'default',
  };
}

export function buildNotification({
  id,
  channel,
  title,
  body,
  target,
}: LocalNotification): Notification {
  const escapedBody = escapeText(body);
  return {
    id,
    title: escapeText(title),
    body: escapedBody,
    // `id` can be reused, so `displayId` identifies the reports of one tap.
    data: {...target, displayId: randomUUID()},
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      channelId: channel,
      visibility: getVisibility(channel),
      showTimestamp: true,
      // Notifee rejects a big-text style without text.
      ...(escapedBody
        ? {style: {type: AndroidStyle.BIGTEXT, text: escapedBody}}
        : {}),
    },
    ios: {sound: 'default', threadId: channel},
  };
}
