import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import * as z from 'zod';

import {createEmitter} from '../../services/emitter';
import type {NotificationService, NotificationTarget} from '../notifications';

const tapDataSchema = z.object({
  type: z.enum(['news', 'report', 'offer', 'event']),
  targetId: z.string(),
  displayId: z.string(),
});

/**
 * Merges notifee's three sources of taps, which can each report the same one, and holds taps until there is a
 * subscriber. Must run while the bundle loads, because a background event can be the reason for the launch.
 */
export function listenForTaps(): NotificationService['subscribeToTaps'] {
  const taps = createEmitter<NotificationTarget>();
  const pendingTargets: NotificationTarget[] = [];
  const tappedDisplayIds = new Set<string>();

  function deliverPendingTargets(): void {
    if (taps.getListenerCount() === 0) return;
    for (const target of pendingTargets.splice(0)) taps.emit(target);
  }

  function recordTap(notification: Notification | undefined): void {
    // The foreground service's notification has no target.
    const {data} = tapDataSchema.safeParse(notification?.data);
    if (!data || tappedDisplayIds.has(data.displayId)) return;
    tappedDisplayIds.add(data.displayId);
    pendingTargets.push({type: data.type, targetId: data.targetId});
    deliverPendingTargets();
  }

  function handleEvent({type, detail}: Event): void {
    if (type === EventType.PRESS) recordTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => {
    handleEvent(event);
    return Promise.resolve();
  });

  return listener => {
    const unsubscribe = taps.subscribe(listener);
    deliverPendingTargets();
    // Android reads this from the activity, which exists only once there is a subscriber.
    void notifee
      .getInitialNotification()
      .then(initial => recordTap(initial?.notification));
    return unsubscribe;
  };
}
