import {getMediaPath, type MediaSize} from '@townbell/domain/content/media';
import {useMemo, useSyncExternalStore} from 'react';

import type {ImageSource} from '../../../platform/components';
import {useServices} from '../../../services/ServicesContext';

/** Returns the sources of a report's private photos, and none without a session. */
export function usePrivatePhotos(
  photoUrls: readonly string[],
  size: MediaSize,
): ImageSource[] {
  const {platform, sessions} = useServices();
  const token = useSyncExternalStore(
    sessions.staff.subscribe,
    sessions.staff.getToken,
  );

  return useMemo(() => {
    if (token === null) return [];
    return photoUrls.map(photoUrl => ({
      uri: platform.apiUrl + getMediaPath(photoUrl, size),
      headers: {Authorization: `Bearer ${token}`},
    }));
  }, [platform, photoUrls, size, token]);
}
