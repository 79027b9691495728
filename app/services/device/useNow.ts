import {useSyncExternalStore} from 'react';

import {useServices} from '../ServicesContext';

/** Returns the current time, and renders again on each full minute, on foreground and after a sync with changes. */
export function useNow(): Date {
  const {minuteClock} = useServices();
  return useSyncExternalStore(minuteClock.subscribe, minuteClock.getNow);
}
