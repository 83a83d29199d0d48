import { AppState } from 'react-native';

import type { BillingService } from '@/services/billing/BillingService';
import type { Recorder, Unsubscribe } from '@/services/recorder/types';
import { entitlementChecked } from '@/state/entitlement';
import type { AppStore } from '@/state/store';

/** Asks the store at launch and at each return to the app. Without an answer the cache holds. */
export function watchEntitlement(
  store: AppStore,
  billing: BillingService,
  recorder: Pick<Recorder, 'getStatus'>,
): Unsubscribe {
  async function check(): Promise<void> {
    const before = store.getState().entitlement;
    const answer = await billing.getEntitlement().catch(() => null);
    if (!answer) return;
    const overtakenByPurchase = store.getState().entitlement !== before;
    const wouldInterruptDrive = !answer.pro && recorder.getStatus().drive !== null;
    if (overtakenByPurchase || wouldInterruptDrive) return;
    store.dispatch(entitlementChecked({ ...answer, checkedAt: Date.now() }));
  }

  void check();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void check();
  });
  return () => subscription.remove();
}
