import { useNavigationState } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { useRecorderStatus } from '@/hooks/useRecorder';

const TAG = 'cockpit';

/** A browser may refuse, and the screen then dims as usual while timing goes on. */
const ignoreRefusal = (): void => undefined;

/**
 * Keeps the screen on during a drive, and while the cockpit is the open tab. That includes a slip
 * on top of it, since a locked Android phone would time the next run without its motion sensors.
 */
export function useStayAwake(): void {
  const isOpenTab = useNavigationState(({ routes, index }) => routes[index].name === 'Cockpit');
  const isNeeded = useRecorderStatus(({ drive }) => isOpenTab || drive !== null);
  useEffect(() => {
    if (!isNeeded) return;
    const activated = activateKeepAwakeAsync(TAG);
    activated.catch(ignoreRefusal);
    return () => void activated.then(() => deactivateKeepAwake(TAG)).catch(ignoreRefusal);
  }, [isNeeded]);
}
