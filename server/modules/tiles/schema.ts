import {index, pgTable, text} from 'drizzle-orm/pg-core';

import {bytea, instant} from '../../database/columns';

export const cachedTiles = pgTable(
  'cached_tiles',
  {
    /** The hash of the upstream URL, so that a changed tile source never serves the previous one's tiles. */
    urlHash: text().primaryKey(),
    contentType: text().notNull(),
    bytes: bytea().notNull(),
    fetchedAt: instant().notNull(),
  },
  table => [index('cached_tiles_age_index').on(table.fetchedAt)],
);
