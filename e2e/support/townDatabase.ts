import {TEST_NOW} from '@townbell/domain/testing/builders';

import {seedDemoTown} from '../../dev/demo/seedDemoTown';
import {closeDatabase, openDatabase} from '../../server/database/database';
import {migrateDatabase} from '../../server/database/migrateDatabase';
import {createLogger} from '../../server/logger';
import {
  cloneTemplateDatabase,
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '../../server/testing/temporaryDatabase';

export type TownContent = 'empty' | 'demo';

async function seedDatabase(databaseUrl: string): Promise<void> {
  const database = openDatabase(databaseUrl, createLogger('silent'));
  try {
    await migrateDatabase(database);
    await seedDemoTown({database, now: TEST_NOW});
  } finally {
    await closeDatabase(database);
  }
}

export function createTownDatabase(
  content: TownContent,
): Promise<TemporaryDatabase> {
  if (content === 'empty') return createTemporaryDatabase();
  return cloneTemplateDatabase(
    String(process.env.DEMO_TEMPLATE_NAME),
    seedDatabase,
  );
}
