import type {ApiClient} from '../api/apiClient';
import {ApiError} from '../api/ApiError';
import {fetchSyncPage} from './fetchSyncPage';
import {
  getSyncCheckpoint,
  storeSyncPage,
  type SyncPlatform,
} from './syncStorage';

/** `server` is a refusal or an invalid page. `storage` is a failed write, as on a full disk. */
export type SyncFailure = 'unreachable' | 'server' | 'storage';

export interface SyncResult {
  /** Can be true after a failure, because each page is committed on its own. */
  hasChanges: boolean;
  failure: SyncFailure | null;
}

function getSyncFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'storage';
  return error.isUnreachable ? 'unreachable' : 'server';
}

/** Fetches and stores every page after the stored cursor. It never rejects, and must not run concurrently. */
export async function downloadChanges(
  platform: SyncPlatform,
  api: ApiClient,
  onPageStored?: (entryCount: number) => void,
): Promise<SyncResult> {
  let hasChanges = false;
  try {
    let hasMore = true;
    while (hasMore) {
      const {cursor} = getSyncCheckpoint(platform.database);
      const page = await fetchSyncPage(api, platform.lifecycle, cursor);
      const pageResult = await storeSyncPage(platform, page);
      hasChanges ||= pageResult.hasChanges;
      hasMore = page.hasMore;
      onPageStored?.(page.entryCount);
    }
    return {hasChanges, failure: null};
  } catch (error) {
    return {hasChanges, failure: getSyncFailure(error)};
  }
}
