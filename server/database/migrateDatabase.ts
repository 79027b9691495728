import {fileURLToPath} from 'node:url';

import {migrate} from 'drizzle-orm/node-postgres/migrator';

import {syncState} from '../modules/sync/schema';
import {runWithAdvisoryLock} from './advisoryLocks';
import type {Database} from './database';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

/** Applies pending migrations. Instances that start at the same time run one after another. */
export function migrateDatabase(database: Database): Promise<void> {
  return runWithAdvisoryLock(database, 'migrations', async () => {
    await migrate(database, {migrationsFolder: MIGRATIONS_DIRECTORY});
    await database.insert(syncState).values({}).onConflictDoNothing();
  });
}
