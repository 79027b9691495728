import {getTownTime} from '@townbell/domain/time/townTime';
import {useSyncExternalStore} from 'react';

import {useTimeZone} from '../content/useMunicipality';
import {useServices} from '../ServicesContext';

/** Returns the town's date as `YYYY-MM-DD`. Unlike `useNow`, it does not render again each minute. */
export function useToday(): string {
  const {minuteClock} = useServices();
  const timeZone = useTimeZone();
  return useSyncExternalStore(
    minuteClock.subscribe,
    () => getTownTime(minuteClock.getNow(), timeZone).date,
  );
}
