import {CONTENT_TYPES} from '@townbell/domain/content/contentTypes';
import type {Municipality} from '@townbell/domain/municipality/municipality';

import type {LocalDatabase} from '../../platform/PlatformServices';
import type {PreparedSyncPage} from './fetchSyncPage';
import {getSyncStatements} from './syncStatements';

export interface SyncCheckpoint {
  cursor: string | undefined;
  generation: number;
  isResetPending: boolean;
  lastSyncAt: string | null;
}

const INITIAL_CHECKPOINT: SyncCheckpoint = {
  cursor: undefined,
  generation: 0,
  isResetPending: false,
  lastSyncAt: null,
};

export function getSyncCheckpoint(database: LocalDatabase): SyncCheckpoint {
  const {selectCheckpoint} = getSyncStatements(database);
  return selectCheckpoint.get() ?? INITIAL_CHECKPOINT;
}

export function getMunicipality(database: LocalDatabase): Municipality | null {
  return getSyncStatements(database).selectMunicipality.get()?.item ?? null;
}

/**
 * Stores a page and its cursor in one transaction. A reset writes its rows under a new generation, and only its last
 * page deletes the rows that it did not write, so an interrupted reset leaves the old content readable.
 */
export function storeSyncPage(
  database: LocalDatabase,
  page: PreparedSyncPage,
  now: Date,
): {hasChanges: boolean} {
  const statements = getSyncStatements(database);
  const checkpoint = getSyncCheckpoint(database);
  const generation = checkpoint.generation + (page.isReset ? 1 : 0);
  const isResetting = checkpoint.isResetPending || page.isReset;
  const completesReset = isResetting && !page.hasMore;

  database.transaction(() => {
    for (const type of CONTENT_TYPES) {
      const {serializedRows, deletedIds} = page.changesByType[type];
      const {upsertRows, deleteRows, deleteEarlierGenerations} =
        statements.byType[type];
      upsertRows.run({rows: `[${serializedRows.join(',')}]`, generation});
      deleteRows.run({ids: JSON.stringify(deletedIds)});
      if (completesReset) deleteEarlierGenerations.run({generation});
    }
    if (page.municipality) {
      statements.upsertMunicipality.run({item: page.municipality});
    }
    statements.upsertCheckpoint.run({
      cursor: page.cursor,
      generation,
      isResetPending: isResetting && page.hasMore,
      lastSyncAt: page.hasMore ? checkpoint.lastSyncAt : now.toISOString(),
    });
  });

  return {
    hasChanges:
      page.entryCount > 0 || page.municipality !== null || completesReset,
  };
}
