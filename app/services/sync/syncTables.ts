import type {Municipality} from '@townbell/domain/municipality/municipality';
import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

/** Has one row after the first page. */
export const syncCheckpoints = sqliteTable('sync_checkpoints', {
  id: integer('id').primaryKey(),
  cursor: text('cursor').notNull(),
  /** The version of the app that stored the content up to `cursor`. */
  appVersion: text('app_version').notNull(),
  /** Incremented by each reset. */
  generation: integer('generation').notNull(),
  /** Rows of earlier generations remain until the reset's last page. */
  isResetPending: integer('is_reset_pending', {mode: 'boolean'}).notNull(),
  /** The phone's time at the last complete sync. It is for display only. */
  lastSyncAt: text('last_sync_at'),
});

/** Has one row after the first sync. */
export const municipalities = sqliteTable('municipalities', {
  id: integer('id').primaryKey(),
  item: text('item', {mode: 'json'}).$type<Municipality>().notNull(),
});
