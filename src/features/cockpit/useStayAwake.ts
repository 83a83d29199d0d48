import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback } from 'react';

const TAG = 'cockpit';

/** A browser may refuse, and the screen then dims as usual while timing goes on. */
const ignoreRefusal = (): void => undefined;

/** Keeps the screen on while the cockpit is on show. */
export function useStayAwake(): void {
  useFocusEffect(
    useCallback(() => {
      const activated = activateKeepAwakeAsync(TAG);
      activated.catch(ignoreRefusal);
      return () => void activated.then(() => deactivateKeepAwake(TAG)).catch(ignoreRefusal);
    }, []),
  );
}
