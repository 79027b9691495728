import type {
  ImportIssue,
  ImportIssueCode,
  RowIssue,
} from '@townbell/domain/imports/importIssue';
import type {
  ImportProgress,
  ImportResult,
} from '@townbell/domain/imports/importResult';

import {formatTable} from './formatTable';

/** A shorter run prints no progress. */
const PROGRESS_INTERVAL_MS = 2000;

/** The option that resolves an issue. The issue's own text also serves the portal, which has no options. */
const OPTION_HINTS: Partial<Record<ImportIssueCode, string>> = {
  name_column_missing: 'Use --column name=HEADER.',
  coordinate_columns_missing:
    'If it has them under other headers, use --column lat=HEADER --column lon=HEADER.',
  category_required: 'Use --category.',
};

export function formatFileIssue({code, reason}: ImportIssue): string {
  return `${reason} ${OPTION_HINTS[code] ?? ''}`.trim();
}

/** Returns a listener that prints to stderr, so that stdout holds only the result. */
export function createProgressPrinter(): (progress: ImportProgress) => void {
  let lastPrintMs = performance.now();
  return ({phase, completedCount, totalCount}) => {
    if (
      performance.now() - lastPrintMs < PROGRESS_INTERVAL_MS ||
      completedCount === 0
    )
      return;
    lastPrintMs = performance.now();
    process.stderr.write(`${phase} ${completedCount} of ${totalCount}\n`);
  };
}

function formatIssues(
  title: string,
  issues: RowIssue[],
  positionUnit: string,
): string[] {
  if (issues.length === 0) return [];
  const rows = issues.map(({sourcePosition, label, reason}) => [
    String(sourcePosition),
    label,
    reason,
  ]);
  return [
    `${title}\n${formatTable([positionUnit.toUpperCase(), 'NAME', 'REASON'], rows)}`,
  ];
}

export function formatImportResult(
  result: ImportResult,
  isDryRun: boolean,
): string {
  const {
    createdCount,
    updatedCount,
    unchangedCount,
    removedCount,
    skippedRows,
    warnings,
    positionUnit,
  } = result;
  return [
    ...formatIssues('Skipped', skippedRows, positionUnit),
    ...formatIssues('Warnings', warnings, positionUnit),
    `Created: ${createdCount}, updated: ${updatedCount}, unchanged: ${unchangedCount}, removed: ${removedCount}, ` +
      `skipped: ${skippedRows.length}, warnings: ${warnings.length}`,
    ...(isDryRun ? ['Dry run: nothing was saved.'] : []),
  ].join('\n\n');
}
