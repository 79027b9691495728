import type {ContentType} from '@townbell/domain/content/contentTypes';
import {LATEST_NEWS_COUNT} from '@townbell/domain/content/news';
import {MS_PER_DAY} from '@townbell/domain/time/durations';
import {type SQL, sql} from 'drizzle-orm';

import type {Transaction} from '../../database/database';
import {contentItems} from '../content/schema';
import {syncEntries} from './schema';

const NEWS_WINDOW_DAYS = 60;

/** Selects the rows of `content_items` that phones store at `now`. */
function createWindowCondition(type: ContentType, now: Date): SQL {
  const hasNotEnded = sql`${contentItems.endsAt} > ${now.toISOString()}`;
  switch (type) {
    case 'event':
      return hasNotEnded;
    case 'offer':
      return sql`${contentItems.status} = 'active' and ${hasNotEnded}`;
    case 'news':
      return sql`
        ${contentItems.sortKey} >= ${new Date(now.getTime() - NEWS_WINDOW_DAYS * MS_PER_DAY).toISOString()}
        or ${contentItems.item} ->> 'warningExpiresAt' > ${now.toISOString()}
        or ${contentItems.id} in (
          select latest.id from ${contentItems} latest where latest.type = 'news'
          order by latest.sort_key desc, latest.id desc limit ${LATEST_NEWS_COUNT}
        )`;
    default:
      return sql`true`;
  }
}

interface PublishOptions {
  type: ContentType;
  ids: readonly string[];
  /** The highest revision in use. */
  revision: number;
  now: Date;
}

/**
 * Makes the sync entries of `ids` agree with their source rows, and returns the highest revision in use afterwards.
 * An item that was never public, such as a draft, gets no entry, not even a tombstone.
 */
export async function publishItems(
  transaction: Transaction,
  {type, ids, revision, now}: PublishOptions,
): Promise<number> {
  const {rowCount} = await transaction.execute(sql`
    insert into ${syncEntries} (type, id, revision, payload)
    select ${type}, candidate.id,
      ${revision}::bigint + row_number() over (order by ${contentItems.sortKey}, candidate.id),
      ${contentItems.item}
    from unnest(${sql.param(ids)}::text[]) as candidate (id)
    left join ${contentItems}
      on ${contentItems.type} = ${type} and ${contentItems.id} = candidate.id and (${createWindowCondition(type, now)})
    where ${contentItems.item}::text is distinct from (
      select entry.payload::text from ${syncEntries} entry where entry.type = ${type} and entry.id = candidate.id
    )
    on conflict (type, id) do update set revision = excluded.revision, payload = excluded.payload`);
  return revision + (rowCount ?? 0);
}
