import { useSyncExternalStore } from 'react';

import { obd } from '@/services/obd';
import type { ObdState } from '@/services/obd/state';

export type { EngineValues, ObdState, ObdStatus } from '@/services/obd/state';

/** Changes a few times a second while connected, so call it in a leaf component. */
export function useObdState(): ObdState {
  return useSyncExternalStore(obd.subscribe, obd.getState);
}
