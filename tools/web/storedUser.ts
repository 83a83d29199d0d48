import { monthKeyOf } from '../../src/lib/plan';
import type { Settings } from '../../src/lib/settings';

export interface StoredUser {
  /** Has bought the lifetime plan. */
  pro?: boolean;
  /** Free 0-60 times used this month. */
  runsUsed?: number;
  settings?: Partial<Settings>;
}

/** redux-persist stores each field as JSON inside a JSON object. */
const persisted = (state: object): string =>
  JSON.stringify(
    Object.fromEntries(Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)])),
  );

/** The key-value storage of a user who has been through the first launch. */
export function storageEntriesFor(user: StoredUser): [key: string, value: string][] {
  const { pro = false, runsUsed = 0, settings } = user;
  const now = Date.now();
  const driveIds = Array.from({ length: runsUsed }, (_, index) => `earlier-run-${index}`);
  return [
    ['persist:settings', persisted({ safetyAcceptedAt: now, firstLaunchDone: true, ...settings })],
    ['persist:quota', persisted({ driveIdsByMonth: { [monthKeyOf(now)]: driveIds } })],
    ['persist:entitlement', persisted(pro ? { pro, source: 'lifetime', checkedAt: now } : {})],
    ['localBilling', JSON.stringify({ lifetime: pro })],
  ];
}
