import {sqliteTable, text} from 'drizzle-orm/sqlite-core';

/** Has a row for each completely downloaded thumbnail. */
export const thumbnails = sqliteTable('thumbnails', {
  mediaUrl: text('media_url').primaryKey(),
});
