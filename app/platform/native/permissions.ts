import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type {PermissionName, Permissions, PermissionStatus} from '../device';

/** One granted permission of a list is enough: an approximate location serves every screen. */
function getSystemPermissions(
  name: Exclude<PermissionName, 'notifications'>,
): Permission[] {
  const {ANDROID, IOS} = PERMISSIONS;
  const permissionsByName =
    Platform.OS === 'ios'
      ? {camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE]}
      : {
          camera: [ANDROID.CAMERA],
          location: [
            ANDROID.ACCESS_FINE_LOCATION,
            ANDROID.ACCESS_COARSE_LOCATION,
          ],
        };
  return permissionsByName[name];
}

function combineStatuses(statuses: SystemStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited'))
    return 'granted';
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}

export const permissions: Permissions = {
  async check(name) {
    return combineStatuses(
      name === 'notifications'
        ? [(await checkNotifications()).status]
        : Object.values(await checkMultiple(getSystemPermissions(name))),
    );
  },
  async request(name) {
    return combineStatuses(
      name === 'notifications'
        ? [(await requestNotifications(['alert', 'sound'])).status]
        : Object.values(await requestMultiple(getSystemPermissions(name))),
    );
  },
  openSettings: () => openSettings('application'),
};
