import type {
  ContentByType,
  ContentType,
} from '@townbell/domain/content/contentTypes';
import {desc, eq, sql} from 'drizzle-orm';

import type {LocalDatabase} from '../../platform/PlatformServices';
import {defineStatements} from '../database/defineStatements';
import {readPlainRows} from '../database/readPlainRows';
import {CONTENT_TABLES, news, places} from './contentTables';
import {mapContentTypes} from './mapContentTypes';

export const PLACE_SUMMARY_COLUMNS = {
  id: places.id,
  name: places.name,
  category: places.category,
  address: places.address,
  lat: places.lat,
  lon: places.lon,
  searchKey: places.searchKey,
};

const PICTURED_PLACE_COLUMNS = {
  ...PLACE_SUMMARY_COLUMNS,
  imageUrl: sql<string | null>`json_extract(${places.imageUrls}, '$[0]')`,
};

const getStatements = defineStatements(database => ({
  byType: mapContentTypes(type => {
    const table = CONTENT_TABLES[type];
    return {
      selectItem: database
        .select({item: table.item})
        .from(table)
        .where(eq(table.id, sql.placeholder('id')))
        .prepare(),
      selectAllItems: database
        .select({item: table.item})
        .from(table)
        .orderBy(table.id)
        .prepare(),
    };
  }),
  selectLatestNews: database
    .select({item: news.item})
    .from(news)
    .orderBy(desc(news.publishedAt), desc(news.id))
    .limit(sql.placeholder('limit'))
    .prepare(),
  selectPlaceSummaries: database
    .select(PICTURED_PLACE_COLUMNS)
    .from(places)
    .orderBy(places.searchKey, places.id)
    .prepare(),
}));

export function getContentItem<Type extends ContentType>(
  database: LocalDatabase,
  type: Type,
  id: string,
): ContentByType[Type] | null {
  const row = getStatements(database).byType[type].selectItem.get({id});
  return row ? (row.item as ContentByType[Type]) : null;
}

/** Parses every item of `type`, in id order. Prefer a narrower query for places, news and events. */
export function getAllContentItems<Type extends ContentType>(
  database: LocalDatabase,
  type: Type,
): ContentByType[Type][] {
  const rows = getStatements(database).byType[type].selectAllItems.all();
  return rows.map(row => row.item as ContentByType[Type]);
}

export function getLatestNews(database: LocalDatabase, limit: number) {
  const rows = getStatements(database).selectLatestNews.all({limit});
  return rows.map(row => row.item);
}

/** Returns every place in alphabetical order, without parsing its item. */
export function getPlaceSummaries(database: LocalDatabase) {
  return readPlainRows(
    getStatements(database).selectPlaceSummaries,
    PICTURED_PLACE_COLUMNS,
  );
}

export type PlaceSummary = ReturnType<typeof getPlaceSummaries>[number];
