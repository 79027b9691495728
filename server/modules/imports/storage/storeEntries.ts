import {findItems} from '../../content/contentQueries';
import {
  findImportRecords,
  type Provenance,
  saveProvenance,
} from '../../content/importRecords';
import {type ItemDraft, storeItems} from '../../content/storeItems';
import {createImportIssue} from '../importIssues';
import type {SourceLocation} from '../parsing/parsedFile';
import {splitIntoBatches} from '../parsing/splitIntoBatches';
import type {ImportSession} from './importSession';
import {mergeEdits} from './mergeEdits';

export type ImportedType = 'place' | 'event' | 'route';

export interface StorableEntry<
  Type extends ImportedType,
> extends SourceLocation {
  draft: ItemDraft<Type>;
  provenance: Omit<Provenance, 'id'>;
}

export function skipDeletedEntry(
  {result}: ImportSession,
  {sourcePosition, label}: SourceLocation,
): void {
  // The occurrences of one series are adjacent and are reported once.
  const lastRow = result.skippedRows.at(-1);
  if (
    lastRow?.sourcePosition === sourcePosition &&
    lastRow.code === 'deleted_by_staff'
  )
    return;
  result.skippedRows.push({
    sourcePosition,
    label,
    ...createImportIssue('deleted_by_staff'),
  });
}

async function storeBatch<Type extends ImportedType>(
  session: ImportSession,
  type: Type,
  entries: StorableEntry<Type>[],
): Promise<void> {
  const {database, transaction, result} = session;
  const ids = entries.map(({draft}) => draft.id);
  const recordsById = new Map(
    (await findImportRecords(database, type, ids)).map(record => [
      record.id,
      record,
    ]),
  );
  const itemsById = new Map(
    (await findItems(database, type, ids)).map(item => [item.id, item]),
  );

  const drafts: ItemDraft<Type>[] = [];
  for (const {draft, sourcePosition, label} of entries) {
    const record = recordsById.get(draft.id);
    const storedItem = itemsById.get(draft.id);
    if (record?.isDeleted) {
      skipDeletedEntry(session, {sourcePosition, label});
    } else if (storedItem) {
      const merged = mergeEdits(draft, storedItem, record?.editedFields ?? []);
      result[merged.isChanged ? 'updatedCount' : 'unchangedCount'] += 1;
      if (merged.isChanged) drafts.push(merged.draft);
      if (merged.keptFields.length === 0) continue;
      result.warnings.push({
        sourcePosition,
        label,
        ...createImportIssue('edits_kept', {
          fields: merged.keptFields.join(', '),
        }),
      });
    } else {
      result.createdCount += 1;
      drafts.push(draft);
    }
  }
  if (!transaction) return;
  await storeItems(transaction, type, drafts);
  await saveProvenance(
    transaction,
    type,
    entries.map(({draft, provenance}) => ({id: draft.id, ...provenance})),
  );
}

/** Creates or updates the entries' items. It keeps what a person edited and restores nothing that one deleted. */
export async function storeEntries<Type extends ImportedType>(
  session: ImportSession,
  type: Type,
  entries: StorableEntry<Type>[],
): Promise<void> {
  let completedCount = 0;
  for (const batch of splitIntoBatches(entries)) {
    session.onProgress?.({
      phase: 'saving',
      completedCount,
      totalCount: entries.length,
    });
    await storeBatch(session, type, batch);
    completedCount += batch.length;
  }
}
