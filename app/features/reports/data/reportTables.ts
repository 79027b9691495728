import {index, sqliteTable, text} from 'drizzle-orm/sqlite-core';

import type {LocalReport} from './localReport';

export const localReports = sqliteTable(
  'local_reports',
  {
    localId: text('local_id').primaryKey(),
    state: text('state').$type<LocalReport['state']>().notNull(),
    listedAt: text('listed_at').notNull(),
    item: text('item', {mode: 'json'}).$type<LocalReport>().notNull(),
  },
  table => [index('local_reports_state').on(table.state)],
);
