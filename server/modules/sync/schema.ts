import {CONTENT_TYPES} from '@townbell/domain/content/contentTypes';
import type {Municipality} from '@townbell/domain/municipality/municipality';
import {
  bigint,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

/** One row, which every content transaction locks first. Revisions therefore commit in ascending order. */
export const syncState = pgTable('sync_state', {
  id: integer().primaryKey().default(1),
  revision: bigint({mode: 'number'}).notNull().default(0),
  /** The token of the latest row of `sync_commits`. */
  token: uuid().notNull().defaultRandom(),
  municipality: json().$type<Municipality>(),
  municipalityRevision: bigint({mode: 'number'}).notNull().default(0),
});

/** The history of this database. A cursor whose token is missing here comes from a history that a restore discarded. */
export const syncCommits = pgTable('sync_commits', {
  token: uuid().primaryKey(),
  lastRevision: bigint({mode: 'number'}).notNull(),
});

/** What phones store. A null payload is a tombstone. */
export const syncEntries = pgTable(
  'sync_entries',
  {
    type: text({enum: CONTENT_TYPES}).notNull(),
    id: text().notNull(),
    revision: bigint({mode: 'number'}).notNull().unique(),
    payload: json(),
  },
  table => [primaryKey({columns: [table.type, table.id]})],
);
