import type {ImportIssue} from '@townbell/domain/imports/importIssue';
import {MAX_IMPORT_ENTRY_COUNT} from '@townbell/domain/imports/importRequest';

import {ImportError} from '../importIssues';
import {cleanText, truncateText} from './importText';
import type {
  AddWarning,
  ParseContext,
  ParsedFile,
  SourceLocation,
} from './parsedFile';

const MAX_LABEL_LENGTH = 80;
const PROGRESS_INTERVAL = 100;

function assertEntryCount(entryCount: number): void {
  if (entryCount <= MAX_IMPORT_ENTRY_COUNT) return;
  throw new ImportError('too_many_entries', {limit: MAX_IMPORT_ENTRY_COUNT});
}

/**
 * Converts each source to its items. A source is skipped, and its warnings are dropped, when `convertSource` throws
 * an ImportError or returns an id that an earlier source has.
 */
export function collectEntries<
  Source extends SourceLocation,
  Item extends {id: string},
>(
  sources: readonly Source[],
  convertSource: (source: Source, addWarning: AddWarning) => Item[],
  {onProgress}: Pick<ParseContext, 'onProgress'>,
): Omit<ParsedFile<Item>, 'positionUnit'> {
  assertEntryCount(sources.length);
  const collected: Omit<ParsedFile<Item>, 'positionUnit'> = {
    entries: [],
    skippedRows: [],
    warnings: [],
  };
  const positionsById = new Map<string, number>();

  function addSource(source: Source, location: SourceLocation): void {
    const issuesByReason = new Map<string, ImportIssue>();
    const items = convertSource(source, issue =>
      issuesByReason.set(issue.reason, issue),
    );
    for (const {id} of items) {
      const firstPosition = positionsById.get(id);
      if (firstPosition !== undefined)
        throw new ImportError('duplicate_entry', {firstPosition});
    }
    for (const item of items) {
      positionsById.set(item.id, location.sourcePosition);
      collected.entries.push({...item, ...location});
    }
    for (const issue of issuesByReason.values())
      collected.warnings.push({...location, ...issue});
  }

  sources.forEach((source, index) => {
    if (index % PROGRESS_INTERVAL === 0) onProgress?.(index, sources.length);
    const location = {
      sourcePosition: source.sourcePosition,
      label: truncateText(cleanText(source.label), MAX_LABEL_LENGTH),
    };
    try {
      addSource(source, location);
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      collected.skippedRows.push({...location, ...error.issue});
    }
    assertEntryCount(collected.entries.length);
  });
  return collected;
}
