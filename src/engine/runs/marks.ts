import type { MeasurementKind } from '../results';
import { METRES_PER_FOOT, MPS_PER_MPH } from '../units';

export const ROLLOUT_M = METRES_PER_FOOT;
export const QUARTER_MILE_M = 1320 * METRES_PER_FOOT;
export const LAST_SPEED_MARK_MPS = 100 * MPS_PER_MPH;
const TRAP_M = 66 * METRES_PER_FOOT;

export const SPEED_MARKS: readonly { kind: MeasurementKind; speedMps: number }[] = [
  { kind: '0_30', speedMps: 30 * MPS_PER_MPH },
  { kind: '0_60', speedMps: 60 * MPS_PER_MPH },
  { kind: '0_100', speedMps: LAST_SPEED_MARK_MPS },
];

/** The trap speed is the mean over `trapM` before the mark, or else the speed at the mark. */
export const DISTANCE_MARKS: readonly {
  kind: MeasurementKind;
  distanceM: number;
  trapM: number | null;
}[] = [
  { kind: '60ft', distanceM: 60 * METRES_PER_FOOT, trapM: null },
  { kind: 'eighth', distanceM: QUARTER_MILE_M / 2, trapM: TRAP_M },
  { kind: 'quarter', distanceM: QUARTER_MILE_M, trapM: TRAP_M },
];
