import {importOptionsSchema} from '@townbell/domain/imports/importRequest';
import type {ImportResult} from '@townbell/domain/imports/importResult';
import type * as z from 'zod';

import type {TestServer} from '../../../testing/testServer';
import {selectItems} from '../../content/contentQueries';
import {deleteItems} from '../../content/deleteItems';
import {type ItemDraft} from '../../content/storeItems';
import {saveItems} from '../../content/saveItems';
import {writeContent} from '../../content/writeContent';
import {importFile} from '../importFile';
import type {ImportedType} from '../storage/storeEntries';
import {buildFile} from './importFiles';

export function runImport(
  {context}: TestServer,
  content: string,
  options: z.input<typeof importOptionsSchema>,
): Promise<ImportResult> {
  return importFile(
    context,
    buildFile(content),
    importOptionsSchema.parse(options),
  );
}

export function listStoredItems<Type extends ImportedType>(
  {context}: TestServer,
  type: Type,
) {
  return selectItems(context.database, type);
}

/** Edits every stored item of `type` as staff would. */
export async function editStoredItems<Type extends ImportedType>(
  server: TestServer,
  type: Type,
  changes: Partial<ItemDraft<Type>>,
): Promise<void> {
  const items = await listStoredItems(server, type);
  await writeContent(server.context, transaction =>
    saveItems(
      transaction,
      type,
      items.map(item => ({...item, ...changes})),
    ),
  );
}

export function deleteStoredItems(
  {context}: TestServer,
  type: ImportedType,
  items: {id: string}[],
): Promise<void> {
  return writeContent(context, transaction =>
    deleteItems(
      transaction,
      type,
      items.map(({id}) => id),
    ),
  );
}
