import type {ImportOptions} from '@townbell/domain/imports/importRequest';
import type {ImportRunState} from '@townbell/domain/imports/importResult';
import {json, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {bytea, instant} from '../../database/columns';

/** Imports from the portal. Any instance can run one and report its progress. */
export const importRuns = pgTable('import_runs', {
  id: uuid().primaryKey(),
  options: json().$type<ImportOptions>().notNull(),
  fileName: text().notNull(),
  /** Null once the run has finished. */
  fileBytes: bytea(),
  state: json().$type<ImportRunState>().notNull(),
  createdAt: instant().notNull(),
});
