import { useEffect, useEffectEvent } from 'react';

import { startLiveActivity } from '@/services/liveActivity/startLiveActivity';
import { startWatchLink } from '@/services/watch/startWatchLink';

import { useRecorder } from './useRecorder';
import { useSetting } from './useSettings';

/** Feeds the live activity and the watch. Called once, at the root. */
export function useCompanions(): void {
  const recorder = useRecorder();
  const units = useSetting('units');
  const getUnits = useEffectEvent(() => units);
  useEffect(() => startLiveActivity(recorder, () => getUnits()), [recorder]);
  useEffect(() => startWatchLink(recorder, () => getUnits()), [recorder]);
}
