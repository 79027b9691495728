import type {PermissionName, PermissionStatus} from '../../platform/device';
import type {PlatformServices} from '../../platform/PlatformServices';
import type {Unsubscribe} from '../../platform/subscription';
import {createObservable} from '../observable';

export const PERMISSION_NAMES: readonly PermissionName[] = [
  'camera',
  'location',
  'notifications',
];

/** The last known status of each permission, so that a prompt on one screen updates all others. */
export interface PermissionStore {
  /** Returns undefined before the first check. */
  getStatus: (name: PermissionName) => PermissionStatus | undefined;
  check: (name: PermissionName) => Promise<PermissionStatus>;
  request: (name: PermissionName) => Promise<PermissionStatus>;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createPermissionStore({
  permissions,
  device,
}: Pick<PlatformServices, 'permissions' | 'device'>): PermissionStore {
  const statuses = createObservable<
    Partial<Record<PermissionName, PermissionStatus>>
  >({});

  function setStatus(name: PermissionName, status: PermissionStatus) {
    statuses.set({...statuses.get(), [name]: status});
    return status;
  }

  return {
    getStatus: name => statuses.get()[name],
    async check(name) {
      const status = await permissions.check(name);
      // Android's check reports a blocked permission as requestable, so the result of a request takes precedence.
      const isStillBlocked =
        device.os === 'android' &&
        status === 'requestable' &&
        statuses.get()[name] === 'blocked';
      return setStatus(name, isStillBlocked ? 'blocked' : status);
    },
    request: async name => setStatus(name, await permissions.request(name)),
    subscribe: statuses.subscribe,
  };
}
