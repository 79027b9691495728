import notifee, {AlarmType, TriggerType} from '@notifee/react-native';

import type {NotificationChannel, NotificationService} from '../notifications';
import {registerForegroundService} from './foregroundService';
import {buildChannel, buildNotification} from './notificationContent';
import {listenForTaps} from './notificationTaps';

export function createNotificationService(): NotificationService {
  return {
    async registerChannels(names) {
      const channels = Object.keys(names) as NotificationChannel[];
      await notifee.createChannels(
        channels.map(channel => buildChannel(channel, names[channel])),
      );
    },
    async display(notification) {
      await notifee.cancelTriggerNotification(notification.id);
      await notifee.displayNotification(buildNotification(notification));
    },
    async schedule(notification, displayAt) {
      await notifee.createTriggerNotification(buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: displayAt.getTime(),
        // This inexact alarm fires on an idle phone and needs no permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: id => notifee.cancelNotification(id),
    subscribeToTaps: listenForTaps(),
    foregroundService: registerForegroundService(),
  };
}
