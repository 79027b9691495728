import {eq, sql} from 'drizzle-orm';

import {news, offers, places, tours} from '../content/contentTables';
import {defineStatements} from '../database/defineStatements';
import {thumbnails} from './thumbnailTables';

/** In download order: Home's images come first. */
const TABLES_WITH_IMAGES = [news, offers, tours, places];

export const getThumbnailStatements = defineStatements(database => {
  const hasMediaUrl = eq(thumbnails.mediaUrl, sql.placeholder('mediaUrl'));
  return {
    selectUsedUrlsByTable: TABLES_WITH_IMAGES.map(table =>
      database
        .select({mediaUrl: sql<string>`image.value`})
        .from(sql`${table}, json_each(${table.imageUrls}) as image`)
        .prepare(),
    ),
    selectAll: database.select().from(thumbnails).prepare(),
    selectOne: database.select().from(thumbnails).where(hasMediaUrl).prepare(),
    insertOne: database
      .insert(thumbnails)
      .values({mediaUrl: sql.placeholder('mediaUrl')})
      .prepare(),
    deleteOne: database.delete(thumbnails).where(hasMediaUrl).prepare(),
  };
});
