import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, type EnhancedStore, type Reducer } from '@reduxjs/toolkit';
import { PERSIST, persistReducer, REGISTER, REHYDRATE, FLUSH } from 'redux-persist';
import type { z } from 'zod';

import { settingsSchema, type Settings } from '@/lib/settings';

import { entitlementSchema, entitlementSlice, type CachedEntitlement } from './entitlement';
import { quotaSchema, quotaSlice } from './quota';
import { settingsSlice } from './settings';
import { storageHealthSlice, writeFailed } from './storageHealth';

export interface RootState {
  settings: Settings;
  entitlement: CachedEntitlement;
  quota: z.infer<typeof quotaSchema>;
  storageHealth: { writeFailed: boolean };
}

export type AppStore = EnhancedStore<RootState>;

/** Each slice has its own key, so that damage to one leaves the others alone. */
function persisted<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  schema: z.ZodType<State>,
  onWriteFailed: () => void,
): Reducer<State> {
  return persistReducer<State>(
    {
      key: slice.name,
      version: 1,
      storage: AsyncStorage,
      stateReconciler: (stored) => schema.parse(stored),
      // After its time-out, redux-persist writes the defaults over whatever was slow to load.
      timeout: 0,
      writeFailHandler: onWriteFailed,
    },
    slice.reducer,
  ) as unknown as Reducer<State>;
}

export function createStore(): AppStore {
  const onWriteFailed = (): void => void store.dispatch(writeFailed());
  const store: AppStore = configureStore<RootState>({
    reducer: {
      settings: persisted(settingsSlice, settingsSchema, onWriteFailed),
      entitlement: persisted(entitlementSlice, entitlementSchema, onWriteFailed),
      quota: persisted(quotaSlice, quotaSchema, onWriteFailed),
      storageHealth: storageHealthSlice.reducer,
    },
    middleware: (defaults) =>
      defaults({ serializableCheck: { ignoredActions: [FLUSH, PERSIST, REGISTER, REHYDRATE] } }),
  });
  return store;
}
