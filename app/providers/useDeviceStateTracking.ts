import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';

import {PERMISSION_NAMES} from '../services/device/permissionStore';
import {useServices} from '../services/ServicesContext';

/** Keeps permissions, sessions and TanStack Query's focus and online state in step with the device. */
export function useDeviceStateTracking(): void {
  const {platform, permissions, sessions, jobs} = useServices();

  useEffect(() => {
    function handleLifecycle(isForeground: boolean): void {
      focusManager.setFocused(isForeground);
      if (!isForeground) return;
      for (const name of PERMISSION_NAMES) {
        void jobs.run(() => permissions.check(name));
      }
      void jobs.run(sessions.staff.restore);
      void jobs.run(sessions.business.restore);
    }
    handleLifecycle(true);
    return platform.lifecycle.subscribe(handleLifecycle);
  }, [platform, permissions, sessions, jobs]);

  useEffect(() => {
    onlineManager.setOnline(platform.connectivity.isConnected());
    return platform.connectivity.subscribe(isConnected =>
      onlineManager.setOnline(isConnected),
    );
  }, [platform]);
}
