import {getMediaPath, type MediaSize} from '@townbell/domain/content/media';
import {useMemo, useSyncExternalStore} from 'react';

import type {ImageSource} from '../../platform/components';
import {useServices} from '../ServicesContext';

/** Returns the stored thumbnail if there is one, and otherwise the server's image. `full` is never stored. */
export function useImageSource(
  mediaUrl: string | null | undefined,
  size: MediaSize = 'thumbnail',
): ImageSource | null {
  const {platform, thumbnails} = useServices();
  const uri = useSyncExternalStore(thumbnails.subscribe, () => {
    if (!mediaUrl) return null;
    const storedUri =
      size === 'thumbnail' ? thumbnails.getStoredUri(mediaUrl) : null;
    return storedUri ?? platform.apiUrl + getMediaPath(mediaUrl, size);
  });
  return useMemo(() => (uri === null ? null : {uri}), [uri]);
}
