import {pgTable, text} from 'drizzle-orm/pg-core';

import {bytea, instant} from '../../database/columns';

/** Public images, as JPEG without metadata. */
export const images = pgTable('images', {
  /** Derived from the content, so that an id always means the same bytes. */
  id: text().primaryKey(),
  thumbnail: bytea().notNull(),
  full: bytea().notNull(),
  uploadedAt: instant().notNull(),
});
