import type {
  LocalNotification,
  NotificationChannel,
  NotificationService,
  NotificationTarget,
} from '../../app/platform/notifications';
import type {Unsubscribe} from '../../app/platform/subscription';
import {createEmitter} from '../../app/services/emitter';

export interface ScheduledNotification {
  notification: LocalNotification;
  displayAt: Date;
}

export interface NotificationState {
  displayed: LocalNotification[];
  scheduled: ScheduledNotification[];
  channelNames: Record<NotificationChannel, string> | null;
  isForegroundServiceRunning: boolean;
}

export interface FakeNotifications extends NotificationService {
  /** Returns an immutable snapshot. */
  getState(): NotificationState;
  subscribeToChanges(listener: () => void): Unsubscribe;
  /** Dismisses a displayed notification and reports the tap, at once or to the first subscriber. */
  tapNotification(id: string): void;
  /** Displays the scheduled notifications whose time has come. */
  displayDueNotifications(now: Date): void;
}

export function createFakeNotifications({
  hasForegroundService = true,
} = {}): FakeNotifications {
  const changes = createEmitter();
  const taps = createEmitter<NotificationTarget>();
  const pendingTaps: NotificationTarget[] = [];
  let state: NotificationState = {
    displayed: [],
    scheduled: [],
    channelNames: null,
    isForegroundServiceRunning: false,
  };

  function updateState(patch: Partial<NotificationState>): Promise<void> {
    state = {...state, ...patch};
    changes.emit();
    return Promise.resolve();
  }

  function getListsWithout(id: string) {
    return {
      displayed: state.displayed.filter(entry => entry.id !== id),
      scheduled: state.scheduled.filter(entry => entry.notification.id !== id),
    };
  }

  function display(notification: LocalNotification): Promise<void> {
    const lists = getListsWithout(notification.id);
    lists.displayed.push(notification);
    return updateState(lists);
  }

  return {
    registerChannels: channelNames => updateState({channelNames}),
    display,
    schedule(notification, displayAt) {
      const lists = getListsWithout(notification.id);
      lists.scheduled.push({notification, displayAt});
      return updateState(lists);
    },
    getScheduledIds: () =>
      Promise.resolve(state.scheduled.map(entry => entry.notification.id)),
    cancel: id => updateState(getListsWithout(id)),
    subscribeToTaps(listener) {
      for (const target of pendingTaps.splice(0)) listener(target);
      return taps.subscribe(listener);
    },
    foregroundService: hasForegroundService
      ? {
          start: () => updateState({isForegroundServiceRunning: true}),
          stop: () => updateState({isForegroundServiceRunning: false}),
        }
      : null,
    getState: () => state,
    subscribeToChanges: changes.subscribe,
    tapNotification(id) {
      const notification = state.displayed.find(entry => entry.id === id);
      if (!notification) {
        throw new Error(`no displayed notification has id (${id})`);
      }
      void updateState(getListsWithout(id));
      if (taps.getListenerCount() === 0) pendingTaps.push(notification.target);
      taps.emit(notification.target);
    },
    displayDueNotifications(now) {
      for (const {notification, displayAt} of state.scheduled) {
        if (displayAt <= now) void display(notification);
      }
    },
  };
}
