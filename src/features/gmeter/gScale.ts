import type { Peaks } from '@/engine/frames';
import type { VehicleType } from '@/lib/model';

export interface GScale {
  maxG: number;
  ringStepG: number;
}

const G_SCALES: readonly GScale[] = [
  { maxG: 1.2, ringStepG: 0.4 },
  { maxG: 1.5, ringStepG: 0.5 },
  { maxG: 2, ringStepG: 0.5 },
  { maxG: 3, ringStepG: 1 },
  { maxG: 6, ringStepG: 2 },
];

/** What each kind of vehicle pulls on ordinary tyres, so that few drives change the scale. */
const USUAL_GRIP_G: Record<VehicleType, number> = { car: 1, motorcycle: 1, kart: 1.7 };

/** The rest of the radius keeps the dot off the peaks written on the rim. */
const USED_SHARE = 0.88;

/** The smallest scale that holds the vehicle's usual grip and the drive's peaks. */
export function gScaleFor(vehicleType: VehicleType | null, peaks: Peaks): GScale {
  const { launchG, brakeG, leftG, rightG, gripG } = peaks;
  const usualG = USUAL_GRIP_G[vehicleType ?? 'car'];
  const mostG = Math.max(usualG, launchG, brakeG, leftG, rightG, ...gripG);
  return G_SCALES.find(({ maxG }) => maxG * USED_SHARE >= mostG) ?? G_SCALES[G_SCALES.length - 1];
}
