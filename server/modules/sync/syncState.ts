import {randomUUID} from 'node:crypto';

import type {Transaction} from '../../database/database';
import {syncCommits, syncState} from './schema';

type SyncState = typeof syncState.$inferSelect;

export function getSingleState<Row>([row]: Row[]): Row {
  if (!row) throw new Error('sync_state must have one row; run the migrations');
  return row;
}

/** Must be the first statement of a content transaction: taking the lock after a row lock can deadlock. */
export async function lockSyncState(
  transaction: Transaction,
): Promise<SyncState> {
  return getSingleState(
    await transaction.select().from(syncState).for('update'),
  );
}

/** Logs the revisions up to `revision` under a new random token. */
export async function commitRevision(
  transaction: Transaction,
  revision: number,
): Promise<void> {
  const token = randomUUID();
  await transaction.insert(syncCommits).values({token, lastRevision: revision});
  await transaction.update(syncState).set({token, revision});
}
