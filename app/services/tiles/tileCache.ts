import type {TileAddress} from '@townbell/domain/geo/tiles';

import type {StoredFile} from '../../platform/storage';
import type {CoreServices} from '../appServices';
import type {SyncTask, SyncTrigger} from '../sync/syncEngine';
import {mapInTimeSlices} from '../timeSlicing';
import {getTilePath, TILE_CACHE_DIRECTORY} from './tilePaths';
import {createTownMapPlan} from './townMapPlan';

export const MAX_TILE_CACHE_BYTES = 100_000_000;
/** The estimate for a tile while too few are stored to measure their average. */
const DEFAULT_TILE_BYTES = 40_000;
const MIN_SAMPLE_TILE_COUNT = 20;
const EVICTION_TRIGGERS: readonly SyncTrigger[] = [
  'launch',
  'timer',
  'background',
];

export interface TileInventory {
  /** The tiles of the town map, once its download has been started. They are exempt from eviction. */
  townMapFiles: StoredFile[];
  cacheFiles: StoredFile[];
  townMapTileCount: number;
  townMapMaxZoom: number;
  missingTiles: TileAddress[];
  estimatedMissingBytes: number;
}

export function sumFileSizes(files: readonly StoredFile[]): number {
  return files.reduce((byteCount, file) => byteCount + file.sizeBytes, 0);
}

/** The files are the only record of a download's progress, so it survives a restart and follows a changed bounding box. */
export async function readTileInventory({
  platform,
  settings,
  store,
}: CoreServices): Promise<TileInventory> {
  const files = await platform.files.listFiles(TILE_CACHE_DIRECTORY);
  const {municipality} = store.getState().sync;
  const {tiles, maxZoom} = municipality
    ? createTownMapPlan(municipality)
    : {tiles: [], maxZoom: 0};
  const plannedPaths = new Set(
    tiles.map(tile => getTilePath('standard', tile)),
  );
  // The map on iOS stores the empty body of a failed response as a tile.
  const plannedFiles = files.filter(
    file => file.sizeBytes > 0 && plannedPaths.has(file.path),
  );
  const storedPaths = new Set(plannedFiles.map(file => file.path));
  const missingTiles = tiles.filter(
    tile => !storedPaths.has(getTilePath('standard', tile)),
  );
  const averageTileBytes =
    plannedFiles.length < MIN_SAMPLE_TILE_COUNT
      ? DEFAULT_TILE_BYTES
      : sumFileSizes(plannedFiles) / plannedFiles.length;
  const isKept = settings.get('isTownMapKept');

  return {
    townMapFiles: isKept ? plannedFiles : [],
    cacheFiles: isKept
      ? files.filter(file => !storedPaths.has(file.path))
      : files,
    townMapTileCount: tiles.length,
    townMapMaxZoom: maxZoom,
    missingTiles,
    estimatedMissingBytes: Math.round(missingTiles.length * averageTileBytes),
  };
}

export async function removeTileFiles(
  {platform}: CoreServices,
  files: StoredFile[],
): Promise<void> {
  await Promise.all(
    await mapInTimeSlices(
      files,
      file => platform.files.remove(file.path),
      platform.lifecycle,
    ),
  );
}

/** Removes empty tiles, and the oldest ones until the cache takes at most `maxBytes`. The town map does not count. */
export async function evictTiles(
  services: CoreServices,
  maxBytes: number,
): Promise<void> {
  const {cacheFiles} = await readTileInventory(services);
  const evictedFiles: StoredFile[] = [];
  let byteCount = 0;
  for (const file of cacheFiles.sort(
    (first, second) => second.modifiedAtMs - first.modifiedAtMs,
  )) {
    byteCount += file.sizeBytes;
    if (byteCount > maxBytes || file.sizeBytes === 0) evictedFiles.push(file);
  }
  await removeTileFiles(services, evictedFiles);
}

export const tileEvictionTask: SyncTask = {
  async afterSync(services, {trigger}) {
    if (EVICTION_TRIGGERS.includes(trigger))
      await evictTiles(services, MAX_TILE_CACHE_BYTES);
  },
};
