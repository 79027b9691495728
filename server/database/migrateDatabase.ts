import {fileURLToPath} from 'node:url';

import {migrate} from 'drizzle-orm/node-postgres/migrator';

import {ConfigError} from '../ConfigError';
import {syncState} from '../modules/sync/schema';
import {runWithAdvisoryLock} from './advisoryLocks';
import {
  describeUnreachableDatabase,
  isConnectionError,
} from './connectionErrors';
import type {Database} from './database';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('migrations', import.meta.url),
);

/** Applies pending migrations. Instances that start at the same time run one after another. */
export async function migrateDatabase(database: Database): Promise<void> {
  try {
    await runWithAdvisoryLock(database, 'migrations', async () => {
      await migrate(database, {migrationsFolder: MIGRATIONS_DIRECTORY});
      await database.insert(syncState).values({}).onConflictDoNothing();
    });
  } catch (error) {
    if (!isConnectionError(error)) throw error;
    throw new ConfigError(
      describeUnreachableDatabase(
        database.$client.options.connectionString ?? '',
      ),
    );
  }
}
