import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Entitlement, Offers, PlanId, StoreOutcome } from '@/lib/billing';
import { UserFacingError } from '@/lib/errors';
import { queryKeys } from '@/lib/queryKeys';
import type { BillingService } from '@/services/billing/BillingService';
import { localBilling } from '@/services/billing/localBilling';
import { entitlementChecked } from '@/state/entitlement';
import type { RootState } from '@/state/store';

export const BillingContext = createContext<BillingService>(localBilling);

export const useEntitlement = (): Entitlement =>
  useSelector((state: RootState) => state.entitlement);

export function useOffers(): UseQueryResult<Offers> {
  const billing = use(BillingContext);
  return useQuery({ queryKey: queryKeys.offers, queryFn: () => billing.getOffers() });
}

/** Buys a plan, or restores what was bought. A failure leaves the entitlement as it was. */
export function useGetPro(): UseMutationResult<Entitlement, Error, PlanId | 'restore'> {
  const billing = use(BillingContext);
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (request) => {
      const answer = await (request === 'restore' ? billing.restore() : billing.purchase(request));
      if (!answer.pro) throw new UserFacingError('The store has no active purchase for you.');
      return answer;
    },
    onSuccess: (answer) => {
      dispatch(entitlementChecked({ ...answer, checkedAt: Date.now() }));
      return queryClient.invalidateQueries({ queryKey: queryKeys.offers });
    },
  });
}

export interface StoreSimulation {
  outcome: StoreOutcome | undefined;
  setOutcome: (outcome: StoreOutcome) => void;
}

/** Null when the store is a real one. */
export function useStoreSimulation(): StoreSimulation | null {
  const { simulation } = use(BillingContext);
  const { data: outcome, refetch } = useQuery({
    queryKey: queryKeys.storeOutcome,
    queryFn: () => simulation!.getOutcome(),
    enabled: !!simulation,
  });
  const { mutate: setOutcome } = useMutation({
    mutationFn: (next: StoreOutcome) => simulation!.setOutcome(next),
    onSuccess: () => refetch(),
  });
  return simulation ? { outcome, setOutcome } : null;
}
