import { monthKeyOf } from '@/lib/plan';
import type { RecorderPolicy } from '@/services/recorder/types';
import { runCounted } from '@/state/quota';
import { selectPlan, selectRunsLeft } from '@/state/selectors';
import type { AppStore } from '@/state/store';

export const createRecorderPolicy = (store: AppStore): RecorderPolicy => ({
  mayTimeLaps: () => selectPlan(store.getState()).isPro,
  withholdsNextZeroToSixty: () => selectRunsLeft(store.getState(), Date.now()) === 0,
  countZeroToSixty(driveId, finishedAt) {
    // Runs made under Pro leave the free ones for when it ends.
    if (selectPlan(store.getState()).isPro) return;
    store.dispatch(runCounted({ driveId, monthKey: monthKeyOf(finishedAt) }));
  },
});
