import { useMemo } from 'react';

import { useSetting } from '@/hooks/useSettings';
import { useVehicleBests } from '@/hooks/useVehicles';
import type { DriveDetail } from '@/lib/model';

import { describeSlip, type Slip } from './describeSlip';

export function useSlip(drive: DriveDetail): Slip {
  const units = useSetting('units');
  const bests = useVehicleBests(drive.vehicleId, drive.id).data;
  return useMemo(() => describeSlip(drive, { units, bests }), [drive, units, bests]);
}
