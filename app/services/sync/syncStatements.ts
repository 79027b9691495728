import type {ContentType} from '@townbell/domain/content/contentTypes';
import {getTableColumns, lt, sql} from 'drizzle-orm';

import type {LocalDatabase} from '../../platform/PlatformServices';
import {CONTENT_TABLES} from '../content/contentTables';
import {mapContentTypes} from '../content/mapContentTypes';
import {defineStatements} from '../database/defineStatements';
import {getExcludedColumns} from '../database/getExcludedColumns';
import {STAGING_TABLES} from './stagingTables';
import {municipalities, syncCheckpoints} from './syncTables';

const SINGLE_ROW_ID = 1;

/** `rows` and `ids` are JSON arrays that SQLite unpacks, so a batch costs one native call, not one per row. */
function prepareContentStatements(database: LocalDatabase, type: ContentType) {
  const table = CONTENT_TABLES[type];
  const stagingTable = STAGING_TABLES[type];
  const columnValues = Object.keys(getTableColumns(table)).map(property =>
    property === 'generation'
      ? sql`${sql.placeholder('generation')}`
      : sql.raw(`json_extract(value, '$.${property}')`),
  );
  return {
    stageRows: database
      .insert(stagingTable)
      .select(
        sql`select ${sql.join(columnValues, sql`, `)} from json_each(${sql.placeholder('rows')})`,
      )
      .prepare(),
    clearStagedRows: database.delete(stagingTable).prepare(),
    upsertStagedRows: database
      .insert(table)
      // Without a `where`, SQLite parses `on conflict` as a join constraint.
      .select(
        database
          .select()
          .from(stagingTable)
          .where(sql`true`)
          .getSQL(),
      )
      .onConflictDoUpdate({target: table.id, set: getExcludedColumns(table)})
      .prepare(),
    deleteRows: database
      .delete(table)
      .where(
        sql`${table.id} in (select value from json_each(${sql.placeholder('ids')}))`,
      )
      .prepare(),
    deleteEarlierGenerations: database
      .delete(table)
      .where(lt(table.generation, sql.placeholder('generation')))
      .prepare(),
  };
}

export const getSyncStatements = defineStatements(database => ({
  byType: mapContentTypes(type => prepareContentStatements(database, type)),
  selectCheckpoint: database.select().from(syncCheckpoints).prepare(),
  upsertCheckpoint: database
    .insert(syncCheckpoints)
    .values({
      id: SINGLE_ROW_ID,
      cursor: sql.placeholder('cursor'),
      appVersion: sql.placeholder('appVersion'),
      generation: sql.placeholder('generation'),
      isResetPending: sql.placeholder('isResetPending'),
      lastSyncAt: sql.placeholder('lastSyncAt'),
    })
    .onConflictDoUpdate({
      target: syncCheckpoints.id,
      set: getExcludedColumns(syncCheckpoints),
    })
    .prepare(),
  selectMunicipality: database.select().from(municipalities).prepare(),
  upsertMunicipality: database
    .insert(municipalities)
    .values({id: SINGLE_ROW_ID, item: sql.placeholder('item')})
    .onConflictDoUpdate({
      target: municipalities.id,
      set: getExcludedColumns(municipalities),
    })
    .prepare(),
}));
