import { createContext, useContext } from 'react';

import type { DriveMode } from '@/engine/options';
import type { Measurement } from '@/engine/results';
import type { Units } from '@/helpers/formatUnits';
import type { VehicleType } from '@/lib/model';
import type { CockpitScheme } from '@/theme/cockpitSchemes';

import type { FrameFeed } from './FrameFeed';

/** What the mode's readouts need beyond the frame. */
export interface DriveSetup {
  mode: DriveMode;
  units: Units;
  vehicleType: VehicleType | null;
  entrySpeedMps: number;
  /** On the frames' clock. Null between drives. */
  driveStartS: number | null;
  /** The last drive's results, which stay on show until the next one starts. */
  lastMeasurements: readonly Measurement[];
  /** The run on show is past the free allowance. */
  timesHidden: boolean;
}

export interface GaugeSetup extends DriveSetup {
  feed: FrameFeed;
  scheme: CockpitScheme;
  fontScale: number;
}

export const GaugeContext = createContext<GaugeSetup | null>(null);

export function useGaugeSetup(): GaugeSetup {
  const setup = useContext(GaugeContext);
  if (setup === null) throw new Error('A gauge needs a GaugeContext around it.');
  return setup;
}
