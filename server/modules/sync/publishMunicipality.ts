import {municipalitySchema} from '@townbell/domain/municipality/municipality';

import type {CoreContext} from '../../context';
import {runTransaction} from '../../database/database';
import {syncState} from './schema';
import {commitRevision, lockSyncState} from './syncState';

/** Gives the public part of the municipality file a new revision if it differs from the one that phones have. */
export function publishMunicipality(context: CoreContext): Promise<void> {
  const municipality = municipalitySchema.parse(context.municipality);
  return runTransaction(context.database, async transaction => {
    const state = await lockSyncState(transaction);
    if (JSON.stringify(state.municipality) === JSON.stringify(municipality))
      return;

    const revision = state.revision + 1;
    await transaction
      .update(syncState)
      .set({municipality, municipalityRevision: revision});
    await commitRevision(transaction, revision);
  });
}
