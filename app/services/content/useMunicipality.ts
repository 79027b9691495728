import type {Municipality} from '@townbell/domain/municipality/municipality';

import {useAppSelector} from '../store/useAppSelector';

/** Returns null until the first download. */
export function useMunicipality(): Municipality | null {
  return useAppSelector(state => state.sync.municipality);
}

/** Returns the town's time zone, or the device's until the first download. */
export function useTimeZone(): string {
  const timeZone = useMunicipality()?.timeZone;
  return timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
