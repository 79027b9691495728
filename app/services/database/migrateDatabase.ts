import {sql} from 'drizzle-orm';

import type {LocalDatabase} from '../../platform/PlatformServices';
import generatedMigrations from './migrations/statements.json';

function getSchemaVersion(database: LocalDatabase): number {
  const [row] = database.all<{user_version: number}>(sql`pragma user_version`);
  return row?.user_version ?? 0;
}

/** Applies each pending migration in a transaction. `user_version` is the count of applied migrations. */
export function migrateDatabase(
  database: LocalDatabase,
  migrations: readonly (readonly string[])[] = generatedMigrations,
): void {
  const schemaVersion = getSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new Error(
      `user_version (${schemaVersion}) must not exceed this build's migration count (${migrations.length})`,
    );
  }
  migrations.forEach((statements, index) => {
    if (index < schemaVersion) return;
    database.transaction(transaction => {
      for (const statement of statements) transaction.run(sql.raw(statement));
      transaction.run(sql.raw(`pragma user_version = ${index + 1}`));
    });
  });
}
