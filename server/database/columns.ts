import {type Column, type SQL, sql} from 'drizzle-orm';
import {customType, timestamp} from 'drizzle-orm/pg-core';

export const bytea = customType<{data: Buffer}>({dataType: () => 'bytea'});

/** A timestamp with the precision of `Date`, so that values round-trip. Write it from the clock. */
export function instant() {
  return timestamp({withTimezone: true, precision: 3});
}

/** Like Drizzle's `inArray`, but with one parameter, so that `values` can have any length. */
export function equalsAny(
  column: Column | SQL,
  values: readonly string[],
): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
