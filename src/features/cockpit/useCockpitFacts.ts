import type { DriveSetup } from '@/features/gauges/GaugeContext';
import { formatSpeed } from '@/helpers/formatUnits';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecorderStatus } from '@/hooks/useRecorder';

import type { CockpitFacts } from './headline';

export function useCockpitFacts(setup: DriveSetup): CockpitFacts {
  const { location } = usePermissions();
  const isBorrowed = useRecorderStatus(({ source }) => source === 'demo' || source === 'file');
  return {
    mode: setup.mode,
    entrySpeed: formatSpeed(setup.entrySpeedMps, setup.units.speed),
    timesHidden: setup.timesHidden,
    locationBlocked: !isBorrowed && location !== 'granted' && location !== 'unknown',
    sourceError: useRecorderStatus(({ sourceError }) => sourceError),
    saveError: useRecorderStatus(({ saveError }) => saveError),
    openingFile: useRecorderStatus(({ importProgress }) => importProgress !== null),
  };
}
