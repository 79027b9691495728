import {MS_PER_DAY, MS_PER_MINUTE} from '@townbell/domain/time/durations';
import {eq} from 'drizzle-orm';
import {LRUCache} from 'lru-cache';

import type {CoreContext} from '../../context';
import {hashSecret} from '../auth/secrets';
import {fetchTile, type Tile} from './fetchTile';
import {cachedTiles} from './schema';

const TILE_MAX_AGE_MS = 7 * MS_PER_DAY;
/** How long a stale or missing tile is served before the source is asked again. */
const RETRY_INTERVAL_MS = MS_PER_MINUTE;
const MAX_MEMORY_BYTES = 32 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 500;
const MAX_CONCURRENT_FETCH_COUNT = 200;

interface CacheEntry {
  tile: Tile | null;
  expiresAtMs: number;
}

/** Looks for a tile in memory, then in the database, and then asks its source, once for concurrent requests. */
export class TileCache {
  private fetchCount = 0;
  private readonly entries = new LRUCache<
    string,
    CacheEntry,
    {maxSizePx: number}
  >({
    maxSize: MAX_MEMORY_BYTES,
    sizeCalculation: ({tile}) =>
      ENTRY_OVERHEAD_BYTES + (tile?.bytes.length ?? 0),
    fetchMethod: (url, _staleEntry, {context}) =>
      this.loadEntry(url, context.maxSizePx),
    ignoreFetchAbort: true,
  });

  constructor(
    private readonly context: CoreContext,
    private readonly logFailure: (error: unknown) => void,
  ) {}

  /** Returns null where the source has no tile. Rejects if the source fails and no earlier copy exists. */
  async getTile(url: string, maxSizePx: number): Promise<Tile | null> {
    const entry = this.entries.get(url);
    if (entry && entry.expiresAtMs > this.context.clock.getNow().getTime())
      return entry.tile;
    const {tile} = await this.entries.forceFetch(url, {
      forceRefresh: true,
      context: {maxSizePx},
    });
    return tile;
  }

  private async loadEntry(url: string, maxSizePx: number): Promise<CacheEntry> {
    const {database, clock} = this.context;
    const now = clock.getNow();
    const urlHash = hashSecret(url);
    const [storedTile] = await database
      .select()
      .from(cachedTiles)
      .where(eq(cachedTiles.urlHash, urlHash));
    if (
      storedTile &&
      now.getTime() - storedTile.fetchedAt.getTime() < TILE_MAX_AGE_MS
    ) {
      return {
        tile: storedTile,
        expiresAtMs: storedTile.fetchedAt.getTime() + TILE_MAX_AGE_MS,
      };
    }

    const retryAtMs = now.getTime() + RETRY_INTERVAL_MS;
    try {
      const tile = await this.fetchWithinLimit(url, maxSizePx);
      if (!tile) return {tile: storedTile ?? null, expiresAtMs: retryAtMs};

      const values = {...tile, fetchedAt: now};
      await database
        .insert(cachedTiles)
        .values({urlHash, ...values})
        .onConflictDoUpdate({target: cachedTiles.urlHash, set: values});
      return {tile, expiresAtMs: now.getTime() + TILE_MAX_AGE_MS};
    } catch (error) {
      if (!storedTile) throw error;
      this.logFailure(error);
      return {tile: storedTile, expiresAtMs: retryAtMs};
    }
  }

  private async fetchWithinLimit(
    url: string,
    maxSizePx: number,
  ): Promise<Tile | null> {
    if (this.fetchCount >= MAX_CONCURRENT_FETCH_COUNT) {
      throw new Error(
        `concurrent tile requests must be at most ${MAX_CONCURRENT_FETCH_COUNT}`,
      );
    }
    this.fetchCount += 1;
    try {
      return await fetchTile(
        url,
        this.context.municipality.websiteUrl,
        maxSizePx,
      );
    } finally {
      this.fetchCount -= 1;
    }
  }
}
