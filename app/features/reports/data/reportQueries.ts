import {desc, eq, ne, sql} from 'drizzle-orm';

import type {LocalDatabase} from '../../../platform/PlatformServices';
import type {AppServices} from '../../../services/appServices';
import {defineStatements} from '../../../services/database/defineStatements';
import {getExcludedColumns} from '../../../services/database/getExcludedColumns';
import {invalidateLocalQueries} from '../../../services/query/queryKeys';
import type {ListedReport, LocalReport} from './localReport';
import {localReports} from './reportTables';

export const REPORTS_QUERY_KEY = ['reports'];

const getStatements = defineStatements(database => {
  const selectItems = () =>
    database.select({item: localReports.item}).from(localReports);
  const hasLocalId = eq(localReports.localId, sql.placeholder('localId'));
  return {
    selectOne: selectItems().where(hasLocalId).prepare(),
    selectByState: selectItems()
      .where(eq(localReports.state, sql.placeholder('state')))
      .orderBy(localReports.listedAt, sql`rowid`)
      .prepare(),
    selectListed: selectItems()
      .where(ne(localReports.state, 'composing'))
      .orderBy(desc(localReports.listedAt), sql`rowid desc`)
      .prepare(),
    upsertOne: database
      .insert(localReports)
      .values({
        localId: sql.placeholder('localId'),
        state: sql.placeholder('state'),
        listedAt: sql.placeholder('listedAt'),
        item: sql.placeholder('item'),
      })
      .onConflictDoUpdate({
        target: localReports.localId,
        set: getExcludedColumns(localReports),
      })
      .prepare(),
    deleteOne: database.delete(localReports).where(hasLocalId).prepare(),
  };
});

export function getLocalReport(
  database: LocalDatabase,
  localId: string,
): LocalReport | null {
  return getStatements(database).selectOne.get({localId})?.item ?? null;
}

/** Returns the oldest first. */
export function getReportsByState<State extends LocalReport['state']>(
  database: LocalDatabase,
  state: State,
) {
  const rows = getStatements(database).selectByState.all({state});
  return rows.map(row => row.item as Extract<LocalReport, {state: State}>);
}

/** Returns the newest first. */
export function getListedReports(database: LocalDatabase): ListedReport[] {
  return getStatements(database)
    .selectListed.all()
    .map(row => row.item as ListedReport);
}

interface ReportChanges {
  saved?: readonly LocalReport[];
  deleted?: readonly LocalReport[];
}

/** Writes all changes and refreshes the screens that list them, or throws and writes none. */
export function writeReports(
  {platform: {database}, queryClient}: AppServices,
  {saved = [], deleted = []}: ReportChanges,
): void {
  const {upsertOne, deleteOne} = getStatements(database);
  database.transaction(() => {
    for (const item of saved) {
      const {localId, state, listedAt} = item;
      upsertOne.run({localId, state, listedAt, item});
    }
    for (const {localId} of deleted) deleteOne.run({localId});
  });
  if ([...saved, ...deleted].some(({state}) => state !== 'composing')) {
    void invalidateLocalQueries(queryClient, REPORTS_QUERY_KEY);
  }
}
