import { useSyncExternalStore } from 'react';

import { obd } from '@/services/obd';
import type { ObdState } from '@/services/obd/state';

/** Renders again only when the selected value changes. */
export const useObdValue = <Value>(select: (state: ObdState) => Value): Value =>
  useSyncExternalStore(obd.subscribe, () => select(obd.getState()));

/** Changes a few times a second while connected, so call it in a leaf component. */
export const useObdState = (): ObdState => useObdValue((state) => state);
