import {useSyncExternalStore} from 'react';

import type {Unsubscribe} from '../../platform/subscription';
import {useServices} from '../ServicesContext';
import {EMPTY_READING, type PositionReading} from './positionStore';
import {useIsScreenActive} from './useIsScreenActive';
import {type Permission, usePermission} from './usePermission';

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/** Watches the position while the screen is active. It never prompts; without permission `position` is null. */
export function usePosition(): PositionReading & {permission: Permission} {
  const {position} = useServices();
  const permission = usePermission('location');
  const isScreenActive = useIsScreenActive();
  const reading = useSyncExternalStore(
    permission.isGranted && isScreenActive
      ? position.subscribe
      : skipSubscription,
    () => (permission.isGranted ? position.getReading() : EMPTY_READING),
  );
  return {...reading, permission};
}
