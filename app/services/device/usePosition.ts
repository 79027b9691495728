import {useSyncExternalStore} from 'react';

import type {Unsubscribe} from '../../platform/subscription';
import {useServices} from '../ServicesContext';
import {EMPTY_READING, type PositionReading} from './positionStore';
import {useIsScreenActive} from './useIsScreenActive';
import {type Permission, usePermission} from './usePermission';

type PositionState = PositionReading & {permission: Permission};

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

function useReading(getReading: () => PositionReading): PositionState {
  const {position} = useServices();
  const permission = usePermission('location');
  const isScreenActive = useIsScreenActive();
  const reading = useSyncExternalStore(
    permission.isGranted && isScreenActive
      ? position.subscribe
      : skipSubscription,
    () => (permission.isGranted ? getReading() : EMPTY_READING),
  );
  return {...reading, permission};
}

/** Watches the position while the screen is active. It never prompts; without permission `position` is null. */
export function usePosition(): PositionState {
  return useReading(useServices().position.getReading);
}

/** Like `usePosition`, but ignores small steps. Use it for lists, which would sort and render again at each one. */
export function useCoarsePosition(): PositionState {
  return useReading(useServices().position.getCoarseReading);
}
