import type {TileAddress} from '@townbell/domain/geo/tiles';

import type {CoreServices} from '../appServices';
import {memoizeByOwner} from '../memoizeByOwner';
import {createObservable} from '../observable';
import {readTileInventory, removeTileFiles} from './tileCache';
import {getTilePath, getTileUrl} from './tilePaths';

const CONCURRENT_DOWNLOAD_COUNT = 4;
const MAX_CONSECUTIVE_FAILURE_COUNT = 12;
/** Left free for sync and queued reports. */
const RESERVED_BYTES = 20_000_000;

export type TownMapFailure = 'network' | 'storage';

export interface TownMapActivity {
  isRunning: boolean;
  /** The stored tiles, as the last download counted them. Null before it has counted, and after a removal. */
  storedCount: number | null;
  failure: TownMapFailure | null;
}

const NO_ACTIVITY: TownMapActivity = {
  isRunning: false,
  storedCount: null,
  failure: null,
};

function createTownMapDownload(services: CoreServices) {
  const {apiUrl, files, connectivity} = services.platform;
  const activity = createObservable(NO_ACTIVITY);
  let controller: AbortController | null = null;

  const updateActivity = (changes: Partial<TownMapActivity>) =>
    activity.set({...activity.get(), ...changes});
  const isStorageFull = () => files.getFreeBytes() < RESERVED_BYTES;

  /** Skips a tile that fails, so that it does not hold back the rest, and stops when failures persist. */
  async function downloadTiles(
    tiles: TileAddress[],
    signal: AbortSignal,
    onStored: () => void,
  ): Promise<void> {
    const queue = [...tiles].reverse();
    let consecutiveFailureCount = 0;
    const canContinue = () =>
      !signal.aborted &&
      connectivity.isConnected() &&
      !isStorageFull() &&
      consecutiveFailureCount < MAX_CONSECUTIVE_FAILURE_COUNT;

    async function downloadFromQueue(): Promise<void> {
      for (let tile = queue.pop(); tile && canContinue(); tile = queue.pop()) {
        try {
          await files.download(
            getTileUrl(apiUrl, 'standard', tile),
            getTilePath('standard', tile),
          );
          consecutiveFailureCount = 0;
          onStored();
        } catch {
          consecutiveFailureCount += 1;
        }
      }
    }
    await Promise.all(
      Array.from({length: CONCURRENT_DOWNLOAD_COUNT}, downloadFromQueue),
    );
  }

  async function downloadMissingTiles(
    signal: AbortSignal,
  ): Promise<TownMapFailure | null> {
    const {missingTiles, townMapTileCount, estimatedMissingBytes} =
      await readTileInventory(services);
    if (signal.aborted) return null;
    if (files.getFreeBytes() < estimatedMissingBytes + RESERVED_BYTES)
      return 'storage';
    services.settings.update({isTownMapKept: true});

    let storedCount = townMapTileCount - missingTiles.length;
    await downloadTiles(missingTiles, signal, () => {
      storedCount += 1;
      if (!signal.aborted) updateActivity({storedCount});
    });
    if (storedCount === townMapTileCount) return null;
    return isStorageFull() ? 'storage' : 'network';
  }

  /** Keeps the stored tiles, so that `startDownload` resumes. */
  function cancelDownload(): void {
    controller?.abort();
    updateActivity({isRunning: false});
  }

  return {
    activity,
    cancelDownload,
    /** Never rejects: `activity` holds the failure. Does nothing during a download. */
    async startDownload(): Promise<void> {
      if (activity.get().isRunning) return;
      controller = new AbortController();
      const {signal} = controller;
      updateActivity({isRunning: true, failure: null});
      // Only listing the files and writing the setting can reject.
      const failure = await downloadMissingTiles(signal).catch(
        () => 'storage' as const,
      );
      if (!signal.aborted) updateActivity({isRunning: false, failure});
    },
    /** Removes the files before the setting, whose write can fail on a full disk. */
    async removeTownMap(): Promise<void> {
      controller?.abort();
      activity.set(NO_ACTIVITY);
      await removeTileFiles(
        services,
        (await readTileInventory(services)).townMapFiles,
      );
      services.settings.update({isTownMapKept: false});
    },
  };
}

/** The download continues while the user is on other screens. After a restart it waits for the user to resume it. */
export const getTownMapDownload = memoizeByOwner(createTownMapDownload);
