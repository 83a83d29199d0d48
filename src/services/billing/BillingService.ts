import type { Entitlement, Offers, PlanId, StoreOutcome } from '@/lib/billing';

/** A store's billing. A cancel, a refusal or no answer rejects with a `UserFacingError`. */
export interface BillingService {
  getOffers(): Promise<Offers>;
  purchase(planId: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Only a store that takes no money has this. */
  simulation?: {
    getOutcome(): Promise<StoreOutcome>;
    setOutcome(outcome: StoreOutcome): Promise<void>;
  };
}
