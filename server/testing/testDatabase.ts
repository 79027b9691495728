import {inject, onTestFinished} from 'vitest';

import {closeDatabase, openDatabase} from '../database/database';
import {migrateDatabase} from '../database/migrateDatabase';
import {JobQueue} from '../jobs/JobQueue';
import {createLogger} from '../logger';
import {SERVER_MODULES} from '../modules/serverModules';
import {buildMunicipalityConfig, FakeClock} from './fakes';
import {
  createTemporaryDatabase,
  getDevelopmentDatabaseUrl,
  runWithMaintenanceClient,
  type TemporaryDatabase,
} from './temporaryDatabase';

async function migrateTemplate(templateName: string): Promise<void> {
  const logger = createLogger('silent');
  const database = openDatabase(
    getDevelopmentDatabaseUrl(templateName),
    logger,
  );
  const jobQueue = new JobQueue(
    {
      database,
      logger,
      clock: new FakeClock(),
      municipality: buildMunicipalityConfig(),
    },
    SERVER_MODULES.flatMap(serverModule => serverModule.jobs ?? []),
  );
  try {
    await migrateDatabase(database);
    await jobQueue.install();
    await jobQueue.stop();
  } finally {
    await closeDatabase(database);
  }
}

function ensureTemplate(templateName: string): Promise<void> {
  return runWithMaintenanceClient(async client => {
    // Test files run in parallel. The lock ends with the connection.
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    const {rowCount} = await client.query(
      'select from pg_database where datname = $1',
      [templateName],
    );
    if (rowCount === 1) return;
    await client.query(`create database ${templateName} template template0`);
    await migrateTemplate(templateName);
  });
}

/** Returns a migrated database that is dropped when the current test finishes. */
export async function createTestDatabase(): Promise<TemporaryDatabase> {
  const templateName = inject('templateDatabaseName');
  await ensureTemplate(templateName);
  const database = await createTemporaryDatabase(templateName);
  onTestFinished(() => database.drop());
  return database;
}
