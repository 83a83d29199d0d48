import { QueryClient } from '@tanstack/react-query';
import { persistStore, type Persistor } from 'redux-persist';

import type { BillingService } from '@/services/billing/BillingService';
import { createDataServices } from '@/services/recorder/createDataServices';
import { selectSettings } from '@/state/selectors';
import { createStore, type AppStore } from '@/state/store';

import { createRecorderPolicy } from './recorderPolicy';

/** All that lives outside React for as long as the app runs. */
export interface Runtime {
  store: AppStore;
  persistor: Persistor;
  queryClient: QueryClient;
  billing: BillingService;
  data: ReturnType<typeof createDataServices>;
}

/** Queries read the phone's own storage: no network to wait for, and fresh until a write. */
const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });

export function createRuntime(billing: BillingService): Runtime {
  const store = createStore();
  const persistor = persistStore(store);
  const data = createDataServices(createRecorderPolicy(store, persistor));
  store.subscribe(() => {
    const { mode, rollout, entrySpeedMps, sensitivity, vehicleId } = selectSettings(
      store.getState(),
    );
    data.recorder.configure({ mode, rollout, entrySpeedMps, sensitivity, vehicleId });
  });
  return { store, persistor, queryClient: createQueryClient(), billing, data };
}
