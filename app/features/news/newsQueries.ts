import type {NewsItem} from '@townbell/domain/content/news';
import {desc, gt, sql} from 'drizzle-orm';

import type {LocalDatabase} from '../../platform/PlatformServices';
import {news} from '../../services/content/contentTables';
import {defineStatements} from '../../services/database/defineStatements';

const getStatements = defineStatements(database => ({
  selectWarnings: database
    .select({item: news.item})
    .from(news)
    .where(gt(news.warningExpiresAt, sql.placeholder('now')))
    // The unary plus keeps SQLite from scanning all news through the index of this order.
    .orderBy(desc(sql`+${news.publishedAt}`))
    .prepare(),
  selectSummaries: database
    .select({
      id: news.id,
      title: sql<string>`json_extract(${news.item}, '$.title')`,
      imageUrl: sql<string | null>`json_extract(${news.imageUrls}, '$[0]')`,
      publishedAt: news.publishedAt,
      warningExpiresAt: news.warningExpiresAt,
      searchKey: news.searchKey,
    })
    .from(news)
    .orderBy(desc(news.publishedAt), desc(news.id))
    .prepare(),
}));

/** Returns the warnings that expire after `now`, newest first. */
export function getCurrentWarnings(
  database: LocalDatabase,
  now: Date,
): NewsItem[] {
  const rows = getStatements(database).selectWarnings.all({
    now: now.toISOString(),
  });
  return rows.map(row => row.item);
}

/** Returns every news item without its body, newest first. */
export function getNewsSummaries(database: LocalDatabase) {
  return getStatements(database).selectSummaries.all();
}
