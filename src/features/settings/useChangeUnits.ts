import type { Units } from '@/helpers/formatUnits';
import { useChangeSettings, useSetting } from '@/hooks/useSettings';

import { nearestEntrySpeedMps } from './entrySpeeds';

/** The entry speed moves with the unit, so that 60 mph becomes 100 km/h and not 97. */
export function useChangeUnits(): (changes: Partial<Units>) => void {
  const current = useSetting('units');
  const entrySpeedMps = useSetting('entrySpeedMps');
  const changeSettings = useChangeSettings();
  return (changes) => {
    const units = { ...current, ...changes };
    changeSettings({ units, entrySpeedMps: nearestEntrySpeedMps(entrySpeedMps, units.speed) });
  };
}
