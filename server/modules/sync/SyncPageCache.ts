import {promisify} from 'node:util';
import {constants, gzip} from 'node:zlib';

import {eq} from 'drizzle-orm';
import {LRUCache} from 'lru-cache';

import type {Database} from '../../database/database';
import {type PagePosition, readSyncPage} from './readSyncPage';
import {syncCommits, syncState} from './schema';
import {createSharedRead} from './sharedRead';
import {parseSyncCursor, type SyncCursor} from './syncCursor';
import {getSingleState} from './syncState';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;
const MAX_CACHED_PAGE_COUNT = 1000;
const MIN_COMPRESSED_BYTES = 1024;

const compress = promisify(gzip);

interface EncodedPage {
  json: Buffer;
  /** Null for a page that is too small to gain from compression. */
  gzip: Buffer | null;
  token: string;
}

async function loadPage(
  database: Database,
  position: PagePosition,
): Promise<EncodedPage> {
  const page = await readSyncPage(database, position);
  const json = Buffer.from(page.json);
  const compressedJson =
    json.length < MIN_COMPRESSED_BYTES
      ? null
      : await compress(json, {level: constants.Z_BEST_COMPRESSION});
  return {json, gzip: compressedJson, token: page.token};
}

/** Serves encoded pages from memory. Each request checks the latest commit first, so no instance serves a stale page. */
export class SyncPageCache {
  private readonly readHead;
  private readonly pages = new LRUCache<string, EncodedPage, PagePosition>({
    max: MAX_CACHED_PAGE_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: page => page.json.length + (page.gzip?.length ?? 0),
    fetchMethod: (_key, _stalePage, {context: position}) =>
      loadPage(this.database, position),
    // Requests that wait for a page must get it even if its entry is evicted meanwhile.
    ignoreFetchAbort: true,
  });

  constructor(private readonly database: Database) {
    const headQuery = database
      .select({revision: syncState.revision, token: syncState.token})
      .from(syncState)
      .prepare('sync_head');
    this.readHead = createSharedRead(() => headQuery.execute());
  }

  async getPage(since: string): Promise<EncodedPage> {
    const head = getSingleState(await this.readHead());
    const position = await this.resolvePosition(since, head);
    const key = `${head.token} ${position.revision} ${String(position.isReset)}`;
    const page =
      this.pages.get(key) ??
      (await this.pages.forceFetch(key, {context: position}));
    // A commit came between the two reads. The page is valid, but not for this key, which a restore can bring back.
    if (page.token !== head.token) this.pages.delete(key);
    return page;
  }

  private async resolvePosition(
    since: string,
    head: SyncCursor,
  ): Promise<PagePosition> {
    if (since === '') return {revision: 0, isReset: false};

    const cursor = parseSyncCursor(since);
    const isKnown = cursor !== null && (await this.isKnownCursor(cursor, head));
    return isKnown
      ? {revision: cursor.revision, isReset: false}
      : {revision: 0, isReset: true};
  }

  private async isKnownCursor(
    {revision, token}: SyncCursor,
    head: SyncCursor,
  ): Promise<boolean> {
    if (token === head.token) return revision <= head.revision;

    const [commit] = await this.database
      .select()
      .from(syncCommits)
      .where(eq(syncCommits.token, token));
    return commit !== undefined && revision <= commit.lastRevision;
  }
}
