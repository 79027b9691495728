import {CONTENT_TYPES} from '@townbell/domain/content/contentTypes';
import type {Municipality} from '@townbell/domain/municipality/municipality';

import type {
  LocalDatabase,
  PlatformServices,
} from '../../platform/PlatformServices';
import {mapInTimeSlices} from '../timeSlicing';
import type {PreparedSyncPage} from './fetchSyncPage';
import {getSyncStatements} from './syncStatements';

const STAGING_BATCH_SIZE = 50;

export type SyncPlatform = Pick<
  PlatformServices,
  'database' | 'lifecycle' | 'clock' | 'device'
>;

interface SyncCheckpoint {
  cursor: string | undefined;
  appVersion: string | undefined;
  generation: number;
  isResetPending: boolean;
  lastSyncAt: string | null;
}

const INITIAL_CHECKPOINT: SyncCheckpoint = {
  cursor: undefined,
  appVersion: undefined,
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

/** A synchronous transaction cannot yield, so the slow part of a page's writes happens before it, in time slices. */
async function stageRows(
  {database, lifecycle}: SyncPlatform,
  page: PreparedSyncPage,
  generation: number,
): Promise<void> {
  for (const type of CONTENT_TYPES) {
    const statements = getSyncStatements(database).byType[type];
    const {serializedRows} = page.changesByType[type];
    const batches = Array.from(
      {length: Math.ceil(serializedRows.length / STAGING_BATCH_SIZE)},
      (_, index) =>
        serializedRows.slice(
          index * STAGING_BATCH_SIZE,
          (index + 1) * STAGING_BATCH_SIZE,
        ),
    );
    // A failed attempt can have left rows.
    statements.clearStagedRows.run();
    await mapInTimeSlices(
      batches,
      batch =>
        statements.stageRows.run({rows: `[${batch.join(',')}]`, generation}),
      lifecycle,
    );
  }
}

/**
 * Stores a page and its cursor in one transaction. A reset writes its rows under a new generation, and only its last
 * page deletes the rows that it did not write, so an interrupted reset leaves the old content readable.
 */
export async function storeSyncPage(
  platform: SyncPlatform,
  page: PreparedSyncPage,
): Promise<{hasChanges: boolean}> {
  const {database, clock, device} = platform;
  const statements = getSyncStatements(database);
  const checkpoint = getSyncCheckpoint(database);
  const generation = checkpoint.generation + (page.isReset ? 1 : 0);
  const isResetting = checkpoint.isResetPending || page.isReset;
  const completesReset = isResetting && !page.hasMore;

  await stageRows(platform, page, generation);
  database.transaction(() => {
    for (const type of CONTENT_TYPES) {
      const table = statements.byType[type];
      table.upsertStagedRows.run();
      table.clearStagedRows.run();
      table.deleteRows.run({
        ids: JSON.stringify(page.changesByType[type].deletedIds),
      });
      if (completesReset) table.deleteEarlierGenerations.run({generation});
    }
    if (page.municipality) {
      statements.upsertMunicipality.run({item: page.municipality});
    }
    statements.upsertCheckpoint.run({
      cursor: page.cursor,
      appVersion: device.appVersion,
      generation,
      isResetPending: isResetting && page.hasMore,
      lastSyncAt: page.hasMore
        ? checkpoint.lastSyncAt
        : clock.getNow().toISOString(),
    });
  });

  return {
    hasChanges:
      page.entryCount > 0 || page.municipality !== null || completesReset,
  };
}
