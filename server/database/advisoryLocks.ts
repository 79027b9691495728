import {sql} from 'drizzle-orm';

import {type Database, runTransaction, type Transaction} from './database';

/** Blocks until no other transaction, on any instance, holds `lockName`. The lock ends with `transaction`. */
export async function acquireAdvisoryLock(
  transaction: Transaction,
  lockName: string,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`,
  );
}

/** Holds `lockName` on a connection of its own while `callback` uses others. */
export function runWithAdvisoryLock(
  database: Database,
  lockName: string,
  callback: () => Promise<void>,
): Promise<void> {
  return runTransaction(database, async transaction => {
    await acquireAdvisoryLock(transaction, lockName);
    await callback();
  });
}
