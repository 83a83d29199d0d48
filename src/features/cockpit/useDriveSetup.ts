import { useMemo } from 'react';

import { useChosenVehicle } from '@/features/garage/useVehicle';
import type { DriveSetup } from '@/features/gauges/GaugeContext';
import { useIsPro } from '@/hooks/useIsPro';
import { useRecorderStatus } from '@/hooks/useRecorder';
import { useSetting } from '@/hooks/useSettings';
import type { VehicleType } from '@/lib/model';

import { useActiveMode } from './useActiveMode';

/** What the gauges need. It changes when a drive starts or ends, never with a frame. */
export function useDriveSetup(): DriveSetup {
  const mode = useActiveMode();
  const units = useSetting('units');
  const entrySpeedMps = useSetting('entrySpeedMps');
  const drive = useRecorderStatus((status) => status.drive);
  const lastFinished = useRecorderStatus((status) => status.lastFinished);
  const isDemo = useRecorderStatus(({ source }) => source === 'demo');
  const isPro = useIsPro();
  const chosenType = useChosenVehicle()?.type;
  const vehicleType: VehicleType =
    (isDemo ? undefined : chosenType) ?? (mode === 'bike' ? 'motorcycle' : 'car');
  return useMemo(() => {
    // The times of a demo or a file would read as this vehicle's own.
    const isOwn = !isDemo && lastFinished?.origin === 'phone' && lastFinished.mode === mode;
    const last = isOwn && drive === null ? lastFinished : null;
    return {
      mode,
      units,
      vehicleType,
      entrySpeedMps,
      driveStartS: drive?.startS ?? null,
      lastMeasurements: last?.measurements ?? [],
      timesHidden: drive?.withheld ?? (!isPro && !!last?.withheld),
    };
  }, [mode, units, vehicleType, entrySpeedMps, drive, lastFinished, isDemo, isPro]);
}
