import { cumsum } from 'd3-array';

import { LocalPlane } from '@/engine/math/LocalPlane';
import { FRAME_RATE_HZ } from '@/engine/units';
import type { Drive, DriveSample } from '@/lib/model';

const HALF_SECOND_SAMPLES = FRAME_RATE_HZ / 2;

/**
 * On GPS alone, a position runs straight on until the next fix pulls it back. The mean over the
 * second around each sample takes that sawtooth out of the drawn route.
 */
export function steadyPositions({ motionUse }: Drive, samples: DriveSample[]): DriveSample[] {
  if (motionUse === 'full' || samples.length === 0) return samples;
  const plane = new LocalPlane(samples[0].lat, samples[0].lon);
  const eastSumsM = cumsum(samples, (sample) => plane.eastM(sample.lon));
  const northSumsM = cumsum(samples, (sample) => plane.northM(sample.lat));
  return samples.map((sample, i) => {
    const reach = Math.min(HALF_SECOND_SAMPLES, i, samples.length - 1 - i);
    if (reach === 0) return sample;
    return {
      ...sample,
      lat: plane.lat((northSumsM[i + reach] - northSumsM[i - reach]) / (2 * reach)),
      lon: plane.lon((eastSumsM[i + reach] - eastSumsM[i - reach]) / (2 * reach)),
    };
  });
}
