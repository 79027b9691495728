import {drizzle} from 'drizzle-orm/sql-js';
import type {SqlJsStatic} from 'sql.js';

import type {LocalDatabase} from '../../app/platform/PlatformServices';

const WRITE_STATEMENT = /^\s*(insert|update|delete|create|alter|drop)\b/i;

export type FakeDatabase = LocalDatabase & {
  /** Returns the SQLite file's bytes. Call it outside a transaction. */
  exportImage(): Uint8Array;
  /** Simulates a full disk: after `successCount` more writes, each write throws. */
  failWrites(successCount?: number): void;
  restoreWrites(): void;
  /** Returns the number of result rows that all queries so far have fetched. */
  getReadRowCount(): number;
};

export interface FakeDatabaseOptions {
  /** The result of an earlier `exportImage`. */
  image?: Uint8Array;
  /** Called before each write statement. Debounce it, then persist `exportImage()`. */
  onWrite?: () => void;
}

/** Opens an in-memory SQLite database. `sqlJs` is the result of `initSqlJs()`, whose build depends on the runtime. */
export function createFakeDatabase(
  sqlJs: SqlJsStatic,
  {image, onWrite}: FakeDatabaseOptions = {},
): FakeDatabase {
  const connection = new sqlJs.Database(image);
  let remainingWriteCount = Infinity;
  let readRowCount = 0;

  // Drizzle fetches each result row with one call of a statement's `get`.
  const prepareStatement = connection.prepare.bind(connection);
  connection.prepare = (...prepareArguments) => {
    const statement = prepareStatement(...prepareArguments);
    const getRow = statement.get.bind(statement);
    statement.get = parameters => {
      readRowCount += 1;
      return getRow(parameters);
    };
    return statement;
  };

  function interceptStatement(statement: string): void {
    if (!WRITE_STATEMENT.test(statement)) return;
    if (remainingWriteCount === 0) throw new Error('database or disk is full');
    remainingWriteCount -= 1;
    onWrite?.();
  }

  const database: LocalDatabase = drizzle(connection, {
    logger: {logQuery: interceptStatement},
  });
  return Object.assign(database, {
    exportImage: () => connection.export(),
    getReadRowCount: () => readRowCount,
    failWrites(successCount = 0) {
      remainingWriteCount = successCount;
    },
    restoreWrites() {
      remainingWriteCount = Infinity;
    },
  });
}
