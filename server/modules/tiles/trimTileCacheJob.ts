import {sql} from 'drizzle-orm';

import type {Queryable} from '../../database/database';
import type {ScheduledJob} from '../../jobs/Job';
import {cachedTiles} from './schema';

const MAX_STORED_BYTES = 1024 * 1024 * 1024;

/** Deletes the oldest tiles until the rest take at most `maxBytes`. */
export async function trimTileCache(
  database: Queryable,
  maxBytes: number,
): Promise<void> {
  await database.execute(sql`
    delete from ${cachedTiles} where url_hash in (
      select url_hash from (
        select url_hash, sum(octet_length(bytes)) over (order by fetched_at desc, url_hash) as total_bytes
        from ${cachedTiles}
      ) newest_first
      where total_bytes > ${maxBytes}
    )`);
}

export const trimTileCacheJob: ScheduledJob = {
  name: 'trim-tile-cache',
  cron: '*/10 * * * *',
  run: ({database}) => trimTileCache(database, MAX_STORED_BYTES),
};
