import type {Unsubscribe} from './subscription';

/** `reports` is private on the lock screen; the other channels are public. */
export type NotificationChannel =
  'news' | 'events' | 'warnings' | 'reports' | 'offers' | 'reminders';

export interface NotificationTarget {
  type: 'news' | 'report' | 'offer' | 'event';
  targetId: string;
}

export interface LocalNotification {
  /** A notification replaces a displayed or scheduled one with the same id. */
  id: string;
  channel: NotificationChannel;
  /** Plain text, as is `body`. */
  title: string;
  body: string;
  target: NotificationTarget;
}

/** An Android foreground service, which keeps the JavaScript runtime and its network requests alive. */
export interface ForegroundService {
  start(text: {
    channelName: string;
    title: string;
    body: string;
  }): Promise<void>;
  stop(): Promise<void>;
}

export interface NotificationService {
  /** Creates the Android channels, or renames them after a language change. */
  registerChannels(names: Record<NotificationChannel, string>): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
  schedule(notification: LocalNotification, displayAt: Date): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Reports each tap once, including taps before the subscription, such as the one that launched the app. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
  /** Null on iOS and in Android builds without the service. */
  foregroundService: ForegroundService | null;
}
