import type {LocalDatabase} from '../../platform/PlatformServices';
import {memoizeByOwner} from '../memoizeByOwner';

/**
 * Returns a getter for a set of statements that are prepared once for each database. Declare every query this way,
 * with `sql.placeholder` for its parameters: Drizzle's Expo driver never finalizes a statement.
 */
export function defineStatements<Statements extends object>(
  prepare: (database: LocalDatabase) => Statements,
): (database: LocalDatabase) => Statements {
  return memoizeByOwner(prepare);
}
