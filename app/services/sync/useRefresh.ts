import {useCallback, useState} from 'react';

import {useServices} from '../ServicesContext';

/** Drives pull to refresh and "Update now". `isRefreshing` stays false during an automatic sync. */
export function useRefresh(): {isRefreshing: boolean; refresh: () => void} {
  const {sync} = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(() => {
    setIsRefreshing(true);
    void sync.run('manual').finally(() => setIsRefreshing(false));
  }, [sync]);

  return {isRefreshing, refresh};
}
