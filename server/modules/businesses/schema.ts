import {boolean, index, integer, pgTable, text} from 'drizzle-orm/pg-core';

import {instant} from '../../database/columns';

export const businesses = pgTable(
  'businesses',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    searchKey: text().notNull(),
    placeIds: text().array().notNull(),
    accessCodeHash: text().notNull().unique(),
    /** Each session token holds this number, so incrementing it ends all sessions. */
    sessionVersion: integer().notNull().default(0),
    isSuspended: boolean().notNull().default(false),
    updatedAt: instant().notNull(),
  },
  table => [index('businesses_list_index').on(table.searchKey, table.id)],
);
