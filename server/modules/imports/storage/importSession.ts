import type {
  ImportProgress,
  ImportResult,
} from '@townbell/domain/imports/importResult';

import type {CoreContext} from '../../../context';
import type {Queryable} from '../../../database/database';
import {
  type ContentTransaction,
  writeContent,
} from '../../content/writeContent';
import type {ParsedFile} from '../parsing/parsedFile';

export interface ImportSettings {
  isDryRun: boolean;
  onProgress?: (progress: ImportProgress) => void;
}

/** The state of the storage phase of one import. */
export interface ImportSession extends Pick<ImportSettings, 'onProgress'> {
  database: Queryable;
  /** Null in a dry run, which reads and counts but does not write. */
  transaction: ContentTransaction | null;
  now: Date;
  result: ImportResult;
}

/** Runs `storeEntries` in one content transaction, or without any in a dry run, and returns what it counted. */
export async function runImportSession(
  context: CoreContext,
  {positionUnit, skippedRows, warnings, table}: ParsedFile<unknown>,
  {isDryRun, onProgress}: ImportSettings,
  storeEntries: (session: ImportSession) => Promise<void>,
): Promise<ImportResult> {
  const result = {
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    removedCount: 0,
    positionUnit,
    skippedRows,
    warnings,
    ...(table && {table}),
  };
  const session = {result, onProgress, now: context.clock.getNow()};
  if (isDryRun)
    await storeEntries({
      ...session,
      database: context.database,
      transaction: null,
    });
  else
    await writeContent(context, transaction =>
      storeEntries({...session, database: transaction, transaction}),
    );

  for (const issues of [result.skippedRows, result.warnings]) {
    issues.sort((left, right) => left.sourcePosition - right.sourcePosition);
  }
  return result;
}
