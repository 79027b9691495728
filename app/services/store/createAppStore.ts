import {combineSlices, configureStore} from '@reduxjs/toolkit';

import {sessionSlice} from '../../auth/sessionSlice';
import {mapSlice} from '../../features/map/mapSlice';
import {syncSlice} from '../sync/syncSlice';

const rootReducer = combineSlices(mapSlice, sessionSlice, syncSlice);

export function createAppStore() {
  return configureStore({
    reducer: rootReducer,
    // These development checks warn whenever they take over 32 ms. Immer already freezes the state.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({immutableCheck: false, serializableCheck: false}),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppState = ReturnType<typeof rootReducer>;
