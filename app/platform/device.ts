import type {Unsubscribe} from './subscription';

export interface DeviceInfo {
  os: 'ios' | 'android';
  appVersion: string;
  /** Returns a UUID derived from the system's id of this device. It is not a secret. */
  getDeviceId(): Promise<string>;
  /** Returns BCP 47 tags in the order of the user's preference. */
  getLanguageTags(): string[];
  createUuid(): string;
  /** Returns cryptographically secure random bytes. */
  createRandomBytes(byteCount: number): Uint8Array;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Replaces the navigation of Android's Back with `handler`. The latest handler takes precedence. */
  interceptBack(handler: () => void): Unsubscribe;
  hideSplashScreen(): Promise<void>;
}

export interface Connectivity {
  /** Returns whether the device has a network. It does not imply that the server is reachable. */
  isConnected(): boolean;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type PermissionName = 'camera' | 'location' | 'notifications';

/** `requestable` can still show the system prompt; `blocked` can change only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  /** Android reports a blocked permission as `requestable` here; only `request` tells them apart. */
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
