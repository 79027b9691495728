import {inject, onTestFinished} from 'vitest';

import {closeDatabase, openDatabase} from '../database/database';
import {migrateDatabase} from '../database/migrateDatabase';
import {JobQueue} from '../jobs/JobQueue';
import {createLogger} from '../logger';
import {SERVER_MODULES} from '../modules/serverModules';
import {buildMunicipalityConfig, FakeClock} from './fakes';
import {
  cloneTemplateDatabase,
  type TemporaryDatabase,
} from './temporaryDatabase';

async function migrateTemplate(databaseUrl: string): Promise<void> {
  const logger = createLogger('silent');
  const database = openDatabase(databaseUrl, logger);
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

/** Returns a migrated database that is dropped when the current test finishes. */
export async function createTestDatabase(): Promise<TemporaryDatabase> {
  const database = await cloneTemplateDatabase(
    inject('templateDatabaseName'),
    migrateTemplate,
  );
  onTestFinished(() => database.drop());
  return database;
}
