import {
  COLLECTION_NAMES,
  CONTENT_TYPES,
  type ContentType,
} from '@townbell/domain/content/contentTypes';
import {SYNC_PAGE_SIZE} from '@townbell/domain/sync/syncPage';
import {and, gt, isNotNull, sql} from 'drizzle-orm';

import {
  type Database,
  type Queryable,
  runTransaction,
} from '../../database/database';
import {syncEntries, syncState} from './schema';
import {formatSyncCursor} from './syncCursor';
import {getSingleState} from './syncState';

export interface PagePosition {
  /** The page holds the entries after this revision. 0 starts a full download. */
  revision: number;
  isReset: boolean;
}

interface Entry {
  type: ContentType;
  id: string;
  revision: number;
  payloadJson: string | null;
}

function selectEntries(
  database: Queryable,
  afterRevision: number,
): Promise<Entry[]> {
  const {type, id, revision, payload} = syncEntries;
  return (
    database
      .select({
        type,
        id,
        revision,
        payloadJson: sql<string | null>`${payload}::text`,
      })
      .from(syncEntries)
      // A phone that starts a full download has nothing to delete.
      .where(
        and(
          gt(revision, afterRevision),
          afterRevision === 0 ? isNotNull(payload) : undefined,
        ),
      )
      .orderBy(revision)
      .limit(SYNC_PAGE_SIZE + 1)
  );
}

/** Joins the stored JSON texts without parsing them. */
function serializePage(header: object, entries: Entry[]): string {
  const deletedItems = entries
    .filter(entry => entry.payloadJson === null)
    .map(({type, id}) => ({type, id}));
  const headerMembers = JSON.stringify({...header, deletedItems}).slice(1, -1);
  const collectionMembers = CONTENT_TYPES.map(type => {
    const payloads = entries
      .filter(entry => entry.type === type)
      .flatMap(entry => entry.payloadJson ?? []);
    return `"${COLLECTION_NAMES[type]}":[${payloads.join(',')}]`;
  });
  return `{${[headerMembers, ...collectionMembers].join(',')}}`;
}

/** Returns a `SyncPage` as JSON, and the token of the one snapshot that it was read from. */
export function readSyncPage(
  database: Database,
  position: PagePosition,
): Promise<{json: string; token: string}> {
  return runTransaction(
    database,
    async transaction => {
      const {token, ...state} = getSingleState(
        await transaction.select().from(syncState),
      );
      const entries = await selectEntries(transaction, position.revision);
      const lastEntryOfFullPage =
        entries.length > SYNC_PAGE_SIZE
          ? entries[SYNC_PAGE_SIZE - 1]
          : undefined;
      const header = {
        cursor: formatSyncCursor({
          token,
          revision: lastEntryOfFullPage?.revision ?? state.revision,
        }),
        hasMore: lastEntryOfFullPage !== undefined,
        isReset: position.isReset,
        municipality:
          position.revision < state.municipalityRevision
            ? state.municipality
            : null,
      };
      return {
        json: serializePage(header, entries.slice(0, SYNC_PAGE_SIZE)),
        token,
      };
    },
    'repeatable read',
  );
}
