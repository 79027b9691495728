import {getTableColumns, type SQL, sql} from 'drizzle-orm';
import type {SQLiteTable} from 'drizzle-orm/sqlite-core';

/** Returns the `set` of an `onConflictDoUpdate` that replaces the whole row. */
export function getExcludedColumns(table: SQLiteTable): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([property, column]) => [
      property,
      sql`excluded.${sql.identifier(column.name)}`,
    ]),
  );
}
