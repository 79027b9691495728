import type {ContentType} from '@townbell/domain/content/contentTypes';
import {and, eq, type SQL, sql} from 'drizzle-orm';

import {equalsAny} from '../../database/columns';
import type {Queryable} from '../../database/database';
import {importRecords} from './schema';
import type {ContentTransaction} from './writeContent';

/** The two fields form one schedule, so an edit of either protects both. */
const SCHEDULE_FIELDS = ['hours', 'hoursExceptions'];

type ImportRecord = typeof importRecords.$inferSelect;
export type Provenance = Pick<
  typeof importRecords.$inferInsert,
  'id' | 'source' | 'sourceKey' | 'openingHoursExpression'
>;

export function matchImportRecords(
  type: ContentType,
  ids: readonly string[],
): SQL | undefined {
  return and(eq(importRecords.type, type), equalsAny(importRecords.id, ids));
}

export function findImportRecords(
  database: Queryable,
  type: ContentType,
  ids: readonly string[],
): Promise<ImportRecord[]> {
  return database
    .select()
    .from(importRecords)
    .where(matchImportRecords(type, ids));
}

/** Records where items came from. It keeps `editedFields` and `isDeleted`, and restores no dropped expression. */
export async function saveProvenance(
  transaction: ContentTransaction,
  type: ContentType,
  records: readonly Provenance[],
): Promise<void> {
  await transaction.execute(sql`
    insert into ${importRecords} (type, id, source, source_key, opening_hours_expression)
    select ${type}, id, source, "sourceKey", "openingHoursExpression"
    from json_to_recordset(${JSON.stringify(records)})
      as (id text, source text, "sourceKey" text, "openingHoursExpression" text)
    on conflict (type, id) do update set
      source = excluded.source,
      source_key = excluded.source_key,
      opening_hours_expression = case
        when not ${importRecords.isDeleted} and 'hours' <> all(${importRecords.editedFields})
        then excluded.opening_hours_expression
      end`);
}

/** Adds to `editedFields` of those items that were imported. Editing a schedule drops its source expression. */
export async function recordEditedFields(
  transaction: ContentTransaction,
  type: ContentType,
  edits: readonly {id: string; fields: string[]}[],
): Promise<void> {
  if (edits.length === 0) return;

  const rows = edits.map(({id, fields}) => ({
    id,
    fields: fields.flatMap(field =>
      SCHEDULE_FIELDS.includes(field) ? SCHEDULE_FIELDS : field,
    ),
  }));
  await transaction.execute(sql`
    update ${importRecords} set
      edited_fields = array(select distinct unnest(edited_fields || edit.fields) order by 1),
      opening_hours_expression = case when 'hours' <> all(edit.fields) then opening_hours_expression end
    from json_to_recordset(${JSON.stringify(rows)}) as edit (id text, fields text[])
    where ${importRecords.type} = ${type} and ${importRecords.id} = edit.id`);
}
