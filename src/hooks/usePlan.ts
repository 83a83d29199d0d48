import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import type { Plan, ProFeature } from '@/lib/plan';
import { selectPlan, selectRunsLeft } from '@/state/selectors';
import type { RootState } from '@/state/store';

import { useMonthStart } from './useMonthStart';

export const usePlan = (): Plan => useSelector(selectPlan);

/** The free 0-60 times left this month. Null is unlimited. */
export function useRunsLeft(): number | null {
  const monthStart = useMonthStart();
  return useSelector((state: RootState) => selectRunsLeft(state, monthStart));
}

export function useOpenPaywall(): (feature?: ProFeature) => void {
  const navigation = useNavigation();
  return useCallback((feature) => navigation.navigate('Paywall', { feature }), [navigation]);
}
