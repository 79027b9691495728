import {getMediaPath} from '@townbell/domain/content/media';

import type {PlatformServices} from '../../platform/PlatformServices';
import type {Unsubscribe} from '../../platform/subscription';
import {createEmitter} from '../emitter';
import {createSingleFlight} from '../singleFlight';
import {getThumbnailStatements} from './thumbnailStatements';

export const THUMBNAIL_DIRECTORY = 'thumbnails';
const CONCURRENT_DOWNLOAD_COUNT = 4;

export interface ThumbnailStore {
  /** Returns null when the thumbnail is not stored. */
  getStoredUri: (mediaUrl: string) => string | null;
  /** Reports each stored or removed thumbnail. */
  subscribe: (listener: () => void) => Unsubscribe;
  markOutdated: () => void;
  /** Removes unused thumbnails and downloads missing ones. The next call retries a failed download. */
  reconcile: () => Promise<void>;
}

function getThumbnailPath(mediaUrl: string): string {
  return THUMBNAIL_DIRECTORY + mediaUrl.slice(mediaUrl.lastIndexOf('/'));
}

export function createThumbnailStore(
  platform: Pick<
    PlatformServices,
    'apiUrl' | 'connectivity' | 'database' | 'files'
  >,
): ThumbnailStore {
  const {apiUrl, connectivity, database, files} = platform;
  const statements = getThumbnailStatements(database);
  const changes = createEmitter();
  const cachedUris = new Map<string, string | null>();
  let isOutdated = true;

  function publishChange(mediaUrl: string): void {
    cachedUris.delete(mediaUrl);
    changes.emit();
  }

  function getStoredUri(mediaUrl: string): string | null {
    if (!cachedUris.has(mediaUrl)) {
      const isStored = statements.selectOne.get({mediaUrl}) !== undefined;
      const uri = isStored ? files.getUri(getThumbnailPath(mediaUrl)) : null;
      cachedUris.set(mediaUrl, uri);
    }
    return cachedUris.get(mediaUrl) ?? null;
  }

  // The row goes first: a file without a row is only unused, but a row without a file is a broken image.
  function removeThumbnail(mediaUrl: string): Promise<void> {
    statements.deleteOne.run({mediaUrl});
    publishChange(mediaUrl);
    return files.remove(getThumbnailPath(mediaUrl));
  }

  async function downloadFromQueue(queue: string[]): Promise<void> {
    for (let mediaUrl = queue.pop(); mediaUrl; mediaUrl = queue.pop()) {
      if (!connectivity.isConnected()) {
        isOutdated = true;
        return;
      }
      try {
        const url = apiUrl + getMediaPath(mediaUrl, 'thumbnail');
        await files.download(url, getThumbnailPath(mediaUrl));
        statements.insertOne.run({mediaUrl});
        publishChange(mediaUrl);
      } catch {
        // Until the retry, screens load this image from the server.
        isOutdated = true;
      }
    }
  }

  const reconcile = createSingleFlight(async () => {
    if (!isOutdated) return;
    isOutdated = false;
    const usedUrls = new Set(
      statements.selectUsedUrlsByTable
        .flatMap(statement => statement.all())
        .map(row => row.mediaUrl),
    );
    const storedUrls = new Set(
      statements.selectAll.all().map(row => row.mediaUrl),
    );

    const unusedUrls = [...storedUrls].filter(url => !usedUrls.has(url));
    for (const mediaUrl of unusedUrls) await removeThumbnail(mediaUrl);

    const queue = [...usedUrls].filter(url => !storedUrls.has(url)).reverse();
    await Promise.all(
      Array.from({length: CONCURRENT_DOWNLOAD_COUNT}, () =>
        downloadFromQueue(queue),
      ),
    );
  });

  return {
    getStoredUri,
    subscribe: changes.subscribe,
    markOutdated() {
      isOutdated = true;
    },
    reconcile,
  };
}
