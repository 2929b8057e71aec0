import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE, type Persistor } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import type { KeyValueStorage } from '../services/device/storage/KeyValueStorage';

import { authSlice } from './authSlice';
import { settingsSlice } from './settingsSlice';
import { tourSelectionSlice } from './tourSelectionSlice';

const rootReducer = combineSlices(authSlice, settingsSlice, tourSelectionSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

export function createAppStore(storage: KeyValueStorage): { store: AppStore; persistor: Persistor } {
  // With a timeout, a slow read would start from the empty state and overwrite the stored login.
  const persistConfig = { key: 'root', version: 1, storage, timeout: 0, stateReconciler: autoMergeLevel2 };
  const store = configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE], ignoreState: true },
      }),
  });
  return { store, persistor: persistStore(store) };
}
