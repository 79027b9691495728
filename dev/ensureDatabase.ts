import pg from 'pg';

import {runWithMaintenanceClient} from '../server/testing/temporaryDatabase';

/** Creates the database that `databaseUrl` names, unless it exists. */
export function ensureDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runWithMaintenanceClient(async client => {
    const {rowCount} = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (rowCount === 0)
      await client.query(`create database ${pg.escapeIdentifier(name)}`);
  });
}
