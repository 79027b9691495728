import type {AppServices, CoreServices} from '../appServices';
import {invalidateLocalQueries} from '../query/queryKeys';
import {createSingleFlight} from '../singleFlight';
import {downloadChanges, type SyncResult} from './downloadChanges';
import {syncSlice} from './syncSlice';
import {getMunicipality, getSyncCheckpoint} from './syncStorage';

export type SyncTrigger =
  | 'launch'
  | 'foreground'
  | 'reconnection'
  | 'timer'
  | 'background'
  | 'push'
  | 'write'
  | 'manual';

/** Feature work that is tied to sync. It also runs headless, so it must not depend on a mounted screen. */
export interface SyncTask {
  /** Runs at each trigger, concurrently with the download, also offline. */
  onTrigger?: (services: AppServices, trigger: SyncTrigger) => Promise<void>;
  /** Runs after each trigger's download, also after a failed one. */
  afterSync?: (
    services: AppServices,
    result: SyncResult & {trigger: SyncTrigger},
  ) => Promise<void>;
}

export interface SyncEngine {
  /**
   * Resolves when the content is stored and the visible local queries are refetching. A failed download is a result,
   * not a rejection. Tasks and thumbnail downloads continue in `services.jobs`.
   */
  run: (trigger: SyncTrigger) => Promise<SyncResult>;
}

const {startSync, addDownloadedItems, finishSync, setMunicipality} =
  syncSlice.actions;

export function createSyncEngine(
  core: CoreServices,
  tasks: readonly SyncTask[],
  getServices: () => AppServices,
): SyncEngine {
  const {platform, api, store, queryClient, thumbnails, minuteClock, jobs} =
    core;
  const {database} = platform;

  function publishResult({hasChanges, failure}: SyncResult): void {
    if (hasChanges) {
      store.dispatch(setMunicipality(getMunicipality(database)));
      minuteClock.refresh();
      thumbnails.markOutdated();
      void invalidateLocalQueries(queryClient);
    }
    const {lastSyncAt} = getSyncCheckpoint(database);
    store.dispatch(finishSync({lastSyncAt, failure}));
  }

  const syncContent = createSingleFlight(async () => {
    store.dispatch(startSync());
    const result = await downloadChanges(platform, api, entryCount =>
      store.dispatch(addDownloadedItems(entryCount)),
    );
    publishResult(result);
    if (result.failure === null) void jobs.run(thumbnails.reconcile);
    return result;
  });

  function run(trigger: SyncTrigger): Promise<SyncResult> {
    const pendingResult = syncContent();
    void jobs.run(() => pendingResult);
    for (const {onTrigger, afterSync} of tasks) {
      if (onTrigger) void jobs.run(() => onTrigger(getServices(), trigger));
      if (!afterSync) continue;
      void jobs.run(async () =>
        afterSync(getServices(), {...(await pendingResult), trigger}),
      );
    }
    return pendingResult;
  }

  store.dispatch(setMunicipality(getMunicipality(database)));
  publishResult({hasChanges: false, failure: null});
  return {run};
}
