import {
  type ImportOptions,
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_FILE_MB,
} from '@townbell/domain/imports/importRequest';
import type {ImportResult} from '@townbell/domain/imports/importResult';

import type {CoreContext} from '../../context';
import {readBytes} from '../../http/readBytes';
import {ImportError} from './importIssues';
import type {ImportFile} from './parsing/parsedFile';
import {runParser} from './parsing/runParser';
import {type ImportSettings, runImportSession} from './storage/importSession';
import {storeEvents} from './storage/storeEvents';
import {storePlaces, storeRoutes} from './storage/storeLocatedEntries';

/** Reads `chunks` to the end, or throws as soon as they exceed the size limit. */
export async function readLimitedBytes(
  chunks: AsyncIterable<Uint8Array>,
): Promise<Buffer> {
  const bytes = await readBytes(chunks, MAX_IMPORT_FILE_BYTES);
  if (!bytes)
    throw new ImportError('file_too_large', {limitMb: MAX_IMPORT_FILE_MB});
  return bytes;
}

/** Imports one file, for the CLI and the portal alike. It writes everything, or throws and writes nothing. */
export async function importFile(
  context: CoreContext,
  file: ImportFile,
  options: ImportOptions,
  onProgress?: ImportSettings['onProgress'],
): Promise<ImportResult> {
  const settings = {isDryRun: options.isDryRun, onProgress};
  const onParserProgress = (completedCount: number, totalCount: number) =>
    onProgress?.({phase: 'reading', completedCount, totalCount});
  onParserProgress(0, 0);

  switch (options.kind) {
    case 'places': {
      const places = await runParser(
        context,
        {...options, file},
        onParserProgress,
      );
      return runImportSession(context, places, settings, session =>
        storePlaces(session, places),
      );
    }
    case 'routes': {
      const routes = await runParser(
        context,
        {...options, file},
        onParserProgress,
      );
      return runImportSession(context, routes, settings, session =>
        storeRoutes(session, routes),
      );
    }
    case 'events': {
      const calendar = await runParser(
        context,
        {...options, file},
        onParserProgress,
      );
      if (calendar.entries.length + calendar.skippedRows.length === 0)
        throw new ImportError('file_empty');
      return runImportSession(context, calendar, settings, session =>
        storeEvents(session, calendar, null),
      );
    }
  }
}
