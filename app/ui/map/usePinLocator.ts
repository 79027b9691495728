import type {Coordinates} from '@townbell/domain/geo/coordinates';
import {MS_PER_SECOND} from '@townbell/domain/time/durations';
import {useRef, useState} from 'react';

import {useServices} from '../../services/ServicesContext';

const POSITION_TIMEOUT_MS = 15 * MS_PER_SECOND;

export type LocatorFailure = 'denied' | 'unavailable';

/** `locate` asks for the permission if necessary, and passes the device's position to `onLocate`. */
export function usePinLocator(onLocate: (pin: Coordinates) => void) {
  const {permissions, position} = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocatorFailure | null>(null);
  const isCancelledRef = useRef(false);

  async function readPosition(): Promise<LocatorFailure | null> {
    if ((await permissions.request('location')) !== 'granted') return 'denied';
    const reading = await position.waitForPosition(POSITION_TIMEOUT_MS);
    if (isCancelledRef.current) return null;
    if (!reading) return 'unavailable';
    onLocate({lat: reading.lat, lon: reading.lon});
    return null;
  }

  async function locate() {
    isCancelledRef.current = false;
    setFailure(null);
    setIsLocating(true);
    setFailure(await readPosition().catch(() => 'unavailable' as const));
    setIsLocating(false);
  }

  /** Keeps a late position from replacing a pin that the user has set in the meantime. */
  function cancel() {
    isCancelledRef.current = true;
    setFailure(null);
  }

  return {isLocating, failure, locate: () => void locate(), cancel};
}
