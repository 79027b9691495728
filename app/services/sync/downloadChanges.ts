import type {ApiClient} from '../api/apiClient';
import {ApiError} from '../api/ApiError';
import {fetchSyncPage, type PreparedSyncPage} from './fetchSyncPage';
import {
  getMunicipality,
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

/** An update of the app starts a reset, which downloads the items and fields that the previous version could not read. */
async function fetchNextPage(
  {database, device, lifecycle}: SyncPlatform,
  api: ApiClient,
): Promise<PreparedSyncPage> {
  const {cursor, appVersion} = getSyncCheckpoint(database);
  const isAppUpdated = cursor !== undefined && appVersion !== device.appVersion;
  const page = await fetchSyncPage(
    api,
    lifecycle,
    isAppUpdated ? undefined : cursor,
  );
  if (page.hasInvalidMunicipality && !getMunicipality(database)) {
    throw new ApiError(
      'internal_error',
      'GET /sync returned an invalid municipality, and none is stored',
    );
  }
  return {...page, isReset: page.isReset || isAppUpdated};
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
      const page = await fetchNextPage(platform, api);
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
