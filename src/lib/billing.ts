export type PlanId = 'yearly' | 'lifetime';

export interface Offers {
  yearly: { price: string; trialDays: number; trialEligible: boolean };
  lifetime: { price: string };
}

export interface Entitlement {
  pro: boolean;
  source: PlanId | 'none';
  /** Epoch milliseconds. Null unless the source is `yearly`. */
  expiresAt: number | null;
}

export const NO_ENTITLEMENT: Entitlement = { pro: false, source: 'none', expiresAt: null };

/** How the local store answers, so that each failure of a real one can be tried. */
export const STORE_OUTCOMES = ['approve', 'cancel', 'refuse', 'unreachable'] as const;
export type StoreOutcome = (typeof STORE_OUTCOMES)[number];
