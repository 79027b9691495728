import type {ContentType} from '@townbell/domain/content/contentTypes';
import {eq} from 'drizzle-orm';

import type {CoreContext} from '../../context';
import {runTransaction, type Transaction} from '../../database/database';
import {publishItems} from '../sync/publishItems';
import {commitRevision, lockSyncState} from '../sync/syncState';
import {contentItems} from './schema';

export type ContentTransaction = Transaction & {
  now: Date;
  /** The items whose sync entries are checked before the commit. */
  changedIdsByType: Map<ContentType, Set<string>>;
};

export function markItemsChanged(
  {changedIdsByType}: ContentTransaction,
  type: ContentType,
  ids: readonly string[],
): void {
  if (ids.length === 0) return;
  changedIdsByType.set(
    type,
    new Set([...(changedIdsByType.get(type) ?? []), ...ids]),
  );
}

export async function markTypeChanged(
  transaction: ContentTransaction,
  type: ContentType,
): Promise<void> {
  const rows = await transaction
    .select({id: contentItems.id})
    .from(contentItems)
    .where(eq(contentItems.type, type));
  markItemsChanged(
    transaction,
    type,
    rows.map(row => row.id),
  );
}

async function publishChanges(
  transaction: ContentTransaction,
  previousRevision: number,
): Promise<void> {
  // Adding or deleting one news item moves another out of or into the latest ten.
  if (transaction.changedIdsByType.has('news'))
    await markTypeChanged(transaction, 'news');

  let revision = previousRevision;
  for (const [type, ids] of transaction.changedIdsByType) {
    revision = await publishItems(transaction, {
      type,
      ids: [...ids],
      revision,
      now: transaction.now,
    });
  }
  if (revision > previousRevision) await commitRevision(transaction, revision);
}

/**
 * The one write path for content. It runs `callback` in a transaction and publishes what that saved or deleted to sync.
 * Content transactions run one at a time across all instances, so what `callback` reads stays true until the commit.
 * Query only through `transaction` inside it, and do slow work, such as parsing or encoding, beforehand.
 */
export function writeContent<Result>(
  {database, clock}: Pick<CoreContext, 'database' | 'clock'>,
  callback: (transaction: ContentTransaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async baseTransaction => {
    const {revision} = await lockSyncState(baseTransaction);
    const transaction = Object.assign(baseTransaction, {
      now: clock.getNow(),
      changedIdsByType: new Map<ContentType, Set<string>>(),
    });
    const result = await callback(transaction);
    await publishChanges(transaction, revision);
    return result;
  });
}
