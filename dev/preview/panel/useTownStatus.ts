import {useEffect, useState} from 'react';

import type {TownStatus} from './townStatus';

const POLL_INTERVAL_MS = 1500;

/** Returns null while `npm run dev` does not answer. */
export function useTownStatus(): TownStatus | null {
  const [status, setStatus] = useState<TownStatus | null>(null);

  useEffect(() => {
    function fetchStatus() {
      fetch(String(process.env.EXPO_PUBLIC_PREVIEW_STATUS_URL))
        .then(response => response.json())
        .then(setStatus, () => setStatus(null));
    }
    fetchStatus();
    const timer = setInterval(fetchStatus, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return status;
}
