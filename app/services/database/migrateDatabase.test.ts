import {sql} from 'drizzle-orm';
import initSqlJs from 'sql.js';

import {createFakeDatabase} from '../../../dev/platform/fakeDatabase';
import {migrateDatabase} from './migrateDatabase';

const FIRST_MIGRATION = ['create table a (id)'];

async function createMigratedDatabase() {
  const database = createFakeDatabase(await initSqlJs());
  migrateDatabase(database, [FIRST_MIGRATION]);
  return database;
}

function getTableNames(database) {
  return database.values(sql`select name from sqlite_schema`).flat();
}

it('applies only the pending migrations', async () => {
  const database = await createMigratedDatabase();

  migrateDatabase(database, [FIRST_MIGRATION, ['create table b (id)']]);

  expect(getTableNames(database)).toEqual(['a', 'b']);
});

it('rolls back a failed migration', async () => {
  const database = await createMigratedDatabase();

  expect(() =>
    migrateDatabase(database, [
      FIRST_MIGRATION,
      ['create table b (id)', 'invalid'],
    ]),
  ).toThrow();
  expect(getTableNames(database)).toEqual(['a']);
});

it('refuses the database of a newer build', async () => {
  const database = await createMigratedDatabase();

  expect(() => migrateDatabase(database, [])).toThrow('user_version (1)');
});
