import { createSelector } from '@reduxjs/toolkit';

import { monthKeyOf, planFor, settingsUnder, type Plan } from '@/lib/plan';

import type { RootState } from './store';

export const selectPlan = (state: RootState): Plan => planFor(state.entitlement.pro);

export const selectSettings = createSelector(
  [selectPlan, (state: RootState) => state.settings],
  settingsUnder,
);

export const selectRunsLeft = (state: RootState, at: number): number | null =>
  selectPlan(state).runsLeft(state.quota.driveIdsByMonth[monthKeyOf(at)]?.length ?? 0);
