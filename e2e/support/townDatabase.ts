import {TEST_NOW} from '@townbell/domain/testing/builders';

import {seedDemoTown} from '../../dev/demo/seedDemoTown';
import {closeDatabase, openDatabase} from '../../server/database/database';
import {migrateDatabase} from '../../server/database/migrateDatabase';
import {createLogger} from '../../server/logger';
import {
  createTemporaryDatabase,
  runWithMaintenanceClient,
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

/** The first worker that needs the template seeds it. It gets its name only when it is complete. */
function ensureDemoTemplate(templateName: string): Promise<void> {
  return runWithMaintenanceClient(async client => {
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    const {rowCount} = await client.query(
      'select from pg_database where datname = $1',
      [templateName],
    );
    if (rowCount === 1) return;
    const draft = await createTemporaryDatabase();
    try {
      await seedDatabase(draft.url);
      await client.query(
        `alter database ${draft.name} rename to ${templateName}`,
      );
    } finally {
      await draft.drop();
    }
  });
}

export async function createTownDatabase(
  content: TownContent,
): Promise<TemporaryDatabase> {
  if (content === 'empty') return createTemporaryDatabase();
  const templateName = String(process.env.DEMO_TEMPLATE_NAME);
  await ensureDemoTemplate(templateName);
  return createTemporaryDatabase(templateName);
}
