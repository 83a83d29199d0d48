import type { Persistor } from 'redux-persist';

import { monthKeyOf } from '@/lib/plan';
import type { RecorderPolicy } from '@/services/recorder/types';
import { runCounted } from '@/state/quota';
import { selectPlan, selectRunsLeft } from '@/state/selectors';
import type { AppStore } from '@/state/store';

export const createRecorderPolicy = (store: AppStore, persistor: Persistor): RecorderPolicy => ({
  mayTimeLaps: () => selectPlan(store.getState()).isPro,
  withholdsNextZeroToSixty: () => selectRunsLeft(store.getState(), Date.now()) === 0,
  countZeroToSixty(driveId, startedAt) {
    // Runs made under Pro leave the free ones for when it ends.
    if (selectPlan(store.getState()).isPro) return;
    store.dispatch(runCounted({ driveId, monthKey: monthKeyOf(startedAt) }));
    // It would write from a timer, and a locked Android phone runs none.
    void persistor.flush();
  },
});
