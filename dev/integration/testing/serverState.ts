import {eq, sql} from 'drizzle-orm';
import pg from 'pg';
import PgBoss from 'pg-boss';
import {onTestFinished, vi} from 'vitest';

import {reportPhotos, reports} from '../../../server/modules/reports/schema';
import type {TestServer} from '../../../server/testing/testServer';

export const WAIT_OPTIONS = {timeout: 25_000};

export function listenOnLoopback({api}: TestServer): Promise<string> {
  return api.listen({host: '127.0.0.1', port: 0});
}

/** Returns the oldest first. `photoCount` counts the stored images. */
export function selectStoredReports({context: {database}}: TestServer) {
  return database
    .select({
      localId: reports.localId,
      photoCount: database.$count(
        reportPhotos,
        eq(reportPhotos.reportId, reports.id),
      ),
    })
    .from(reports)
    .orderBy(reports.referenceNumber);
}

/** Stops each write to `tableName` inside its transaction, until `release`. */
export async function blockWrites(server: TestServer, tableName: string) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(
    `begin; lock table ${pg.escapeIdentifier(tableName)} in share mode`,
  );
  const selectBlockedWrites = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'relation'`;

  return {
    waitForBlockedWrite: () =>
      vi.waitUntil(
        async () =>
          (await server.context.database.execute(selectBlockedWrites)).rowCount,
        WAIT_OPTIONS,
      ),
    release: () => client.query('rollback'),
  };
}

/** Returns a pg-boss client without workers or timers. */
export function connectToQueue({context: {database}}: TestServer): PgBoss {
  return new PgBoss({
    db: {executeSql: (text, values) => database.$client.query(text, values)},
  });
}
