import { useEffect } from 'react';

import { useCompanions } from '@/hooks/useCompanions';
import { useDriveList } from '@/hooks/useDrives';
import { useForgetDeletedVehicle } from '@/hooks/useForgetDeletedVehicle';
import { useObdLink } from '@/hooks/useObdLink';
import { removePickedCopies } from '@/services/sensors/pickedFile';
import { removeTemporaryExports } from '@/services/sharing/temporaryExports';

import type { Runtime } from './runtime';
import { watchEntitlement } from './watchEntitlement';

/** What goes on whichever screen is open. It starts once the stored state has loaded. */
export function BackgroundWork({ runtime }: { runtime: Runtime }): null {
  useObdLink();
  useCompanions();
  useForgetDeletedVehicle();
  // The first read of a large database is slow, so History and the slip find the list ready.
  useDriveList();
  useEffect(() => {
    // Files that can't be removed now are tried again at the next launch.
    void Promise.allSettled([removeTemporaryExports(), removePickedCopies()]);
    return watchEntitlement(runtime.store, runtime.billing, runtime.data.recorder);
  }, [runtime]);
  return null;
}
