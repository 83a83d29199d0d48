import { periodOf } from '../math/series';
import type { Reading } from '../readings';
import { VALIDITY } from './tuning';

/**
 * Whether the clock was set by too little for the gate to notice. Either sensor can miss its beat,
 * but only the clock makes both miss it at once and by the same amount. Takes readings as they came.
 */
export function hasClockStep(readings: readonly Reading[], fromS: number): boolean {
  const [fixSteps, motionSteps] = (['fix', 'motion'] as const).map((kind) => {
    const own = readings.filter((reading) => reading.kind === kind);
    const periodS = periodOf(own);
    return own
      .slice(1)
      .map(({ timeS }, i) => ({ timeS, periodS, byS: timeS - own[i].timeS - periodS }))
      .filter(({ timeS, byS }) => timeS > fromS && Math.abs(byS) > VALIDITY.leastClockStepS);
  });
  return fixSteps.some(({ timeS, periodS, byS }) => {
    // A stall loses whole fixes, and leaves the rest on their beat.
    const offBeatS = Math.abs(byS - periodS * Math.round(byS / periodS));
    return (
      offBeatS > VALIDITY.leastClockStepS &&
      motionSteps.some(
        (step) =>
          Math.abs(step.timeS - (timeS - periodS / 2)) < periodS &&
          Math.abs(step.byS - byS) < VALIDITY.sameClockStepS,
      )
    );
  });
}
