import {useMemo, useSyncExternalStore} from 'react';

import type {PermissionName, PermissionStatus} from '../../platform/device';
import {useServices} from '../ServicesContext';

export interface Permission {
  /** Undefined until the check at launch has finished. */
  status: PermissionStatus | undefined;
  isGranted: boolean;
  /** Shows the system prompt if the status is `requestable`. */
  request: () => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

/** Never prompts by itself. The status is checked again on each return to the foreground. */
export function usePermission(name: PermissionName): Permission {
  const {permissions, platform} = useServices();
  const status = useSyncExternalStore(permissions.subscribe, () =>
    permissions.getStatus(name),
  );
  const actions = useMemo(
    () => ({
      request: () => permissions.request(name),
      openSettings: () => platform.permissions.openSettings(),
    }),
    [permissions, platform, name],
  );
  return {status, isGranted: status === 'granted', ...actions};
}
