import {sqliteTable, text} from 'drizzle-orm/sqlite-core';

export const settings = sqliteTable('settings', {
  name: text('name').primaryKey(),
  /** JSON */
  value: text('value').notNull(),
});
