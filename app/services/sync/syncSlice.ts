import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Municipality} from '@townbell/domain/municipality/municipality';

import type {SyncFailure} from './downloadChanges';

export interface SyncStatus {
  isSyncing: boolean;
  /** The phone's time at the last complete sync, or null before the first. */
  lastSyncAt: string | null;
  /** The failure of the last finished attempt. */
  failure: SyncFailure | null;
  /** The entries that the current or last attempt stored. The server does not announce a total. */
  downloadedItemCount: number;
}

interface SyncState {
  status: SyncStatus;
  municipality: Municipality | null;
}

const initialState: SyncState = {
  status: {
    isSyncing: false,
    lastSyncAt: null,
    failure: null,
    downloadedItemCount: 0,
  },
  municipality: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    startSync({status}) {
      status.isSyncing = true;
      status.downloadedItemCount = 0;
    },
    addDownloadedItems({status}, action: PayloadAction<number>) {
      status.downloadedItemCount += action.payload;
    },
    finishSync(
      {status},
      action: PayloadAction<Pick<SyncStatus, 'lastSyncAt' | 'failure'>>,
    ) {
      Object.assign(status, action.payload, {isSyncing: false});
    },
    setMunicipality(state, action: PayloadAction<Municipality | null>) {
      state.municipality = action.payload;
    },
  },
});
