import { createSelector } from '@reduxjs/toolkit';

import { monthKeyOf, planFor, settingsUnder, type Plan } from '@/lib/plan';

import type { StoredState } from './store';

export const selectPlan = (state: StoredState): Plan => planFor(state.entitlement.pro);

export const selectSettings = createSelector(
  [selectPlan, (state: StoredState) => state.settings],
  settingsUnder,
);

export const selectRunsLeft = (state: StoredState, at: number): number | null =>
  selectPlan(state).runsLeft(state.quota.driveIdsByMonth[monthKeyOf(at)]?.length ?? 0);
