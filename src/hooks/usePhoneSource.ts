import { useEffect } from 'react';

import { usePermissions } from './usePermissions';
import { useRecorder } from './useRecorder';
import { useSetting } from './useSettings';

/** Runs the phone's sensors while the caller is mounted and precise location is granted. */
export function usePhoneSource(): void {
  const recorder = useRecorder();
  const permissions = usePermissions();
  const hasLocation = permissions.location === 'granted';
  const motion = useSetting('motionAllowed') && permissions.motion !== 'denied';

  useEffect(() => {
    if (!hasLocation) return undefined;
    recorder.startPhone({ motion });
    return recorder.stopPhone;
  }, [recorder, hasLocation, motion]);
}
