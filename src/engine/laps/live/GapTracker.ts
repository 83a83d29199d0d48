import { clamp, lerp } from '../../math/scalar';
import {
  aheadOf,
  alignment,
  distanceBetween,
  type Position,
  type TimedPosition,
} from '../geometry';
import { poseOf, speedOf, type Knot } from '../path/Knot';
import type { Path, Span } from '../path/Path';
import { GAP, LAPS } from '../tuning';

const MIN_ALIGNMENT = Math.cos(LAPS.corridorRad);
const NEWTON_STEPS = 8;
const NEWTON_TOLERANCE_S = 0.001;
const MAX_NEWTON_STEP_S = 1;
/** How far the vehicle is moved on to see how the gap is changing. */
const PROBE_S = 0.2;

const probe = ({ timeS, eastM, northM, eastMps, northMps }: Knot): TimedPosition => ({
  timeS: timeS + PROBE_S,
  eastM: eastM + PROBE_S * eastMps,
  northM: northM + PROBE_S * northMps,
});

/** The time lost over `spanS` to a trend that fades. */
const carriedOnS = (trend: number, spanS: number): number =>
  trend * GAP.trendS * (1 - Math.exp(-spanS / GAP.trendS));

const blend = (a: number, aVariance: number, b: number, bVariance: number): number =>
  lerp(a, b, aVariance / (aVariance + bVariance));

/**
 * The gap to the best lap: how much later in its lap the vehicle is than the best lap was at the
 * same place. The place is followed along the best lap, so it can't leap to a leg nearby.
 */
export class GapTracker {
  private measuredS = -Infinity;
  private gapS = 0;
  /** Seconds lost per second. */
  private trend = 0;
  private paceVariance = 0;
  private wasSurprised = false;

  constructor(private readonly path: Path) {}

  /** The gap at `timeS`, carried on from the latest fix. */
  at(timeS: number): number | null {
    const sinceS = Math.max(0, timeS - this.measuredS);
    if (sinceS > GAP.staleS) return null;
    return this.gapS + carriedOnS(this.trend, sinceS);
  }

  /** Starts level with the best lap. */
  restart(startS: number): void {
    [this.measuredS, this.gapS, this.trend] = [startS, 0, 0];
  }

  /** Measures the gap at the path's newest knot. */
  update(startS: number, best: Span): void {
    const { knots } = this.path;
    const [earlier, before, knot] = knots.slice(-3);
    if (!knot.isSound) return;
    const shiftS = startS - best.startS;
    const expectedS = this.at(knot.timeS);
    const passedS =
      this.passedAt(knot, knot.timeS - shiftS - (expectedS ?? this.gapS)) ??
      this.search(knot, best);
    if (passedS === null) return;
    if (passedS > best.endS + GAP.overrunS) {
      this.measuredS = -Infinity;
      return;
    }
    const gapS = knot.timeS - shiftS - passedS;
    const isSurprise = expectedS !== null && Math.abs(gapS - expectedS) > GAP.maxSurpriseS;
    const isDoubted = isSurprise && !this.wasSurprised && knot.velocityErrorMps > GAP.uncheckedMps;
    this.wasSurprised = isSurprise;
    if (isDoubted) return;

    /** How much more the gap is at another point than at the knot. */
    const gapChangeS = (point: TimedPosition): number => {
      const aheadS = point.timeS - knot.timeS;
      return aheadS - ((this.passedAt(point, passedS + aheadS) ?? passedS + aheadS) - passedS);
    };
    const stepS = knot.timeS - before.timeS;
    const seenLossS = -gapChangeS(before);
    const earlierTrend = (-seenLossS - gapChangeS(earlier)) / (before.timeS - earlier.timeS);
    const foreseenLossS = carriedOnS(earlierTrend, stepS);
    // A noisy newest fix is weighed against how the gap was going, unless the change is plainly real.
    const speedMps = Math.max(LAPS.stopMps, speedOf(knot));
    const noiseVariance = (knot.stepErrorM / speedMps) ** 2;
    const missVariance = (seenLossS - foreseenLossS) ** 2;
    const excess = Math.min(missVariance - noiseVariance, GAP.maxSurpriseS ** 2) / stepS ** 2;
    this.paceVariance = lerp(this.paceVariance, excess, Math.min(1, stepS / GAP.paceMemoryS));
    const paceVariance = Math.max(
      GAP.paceChange ** 2,
      this.paceVariance,
      excess / GAP.realSigmas ** 2,
    );
    const lossS = blend(foreseenLossS, paceVariance * stepS ** 2, seenLossS, noiseVariance);
    const stepTrend = (GAP.stepTrendShare * lossS) / stepS;
    const probeTrend = gapChangeS(probe(knot)) / PROBE_S;
    const probeVariance = ((GAP.velocityDoubt * knot.velocityErrorMps) / speedMps) ** 2;
    const trend = blend(stepTrend, paceVariance, probeTrend, probeVariance);
    this.trend = clamp(trend, -1, 1);
    this.gapS = gapS - seenLossS + lossS;
    this.measuredS = knot.timeS;
  }

  /** When, close to `nearS`, the path was level with `position`. */
  private passedAt(position: Position, nearS: number): number | null {
    let timeS = nearS;
    for (let step = 0; step < NEWTON_STEPS; step++) {
      const point = this.path.at(timeS);
      const changeS = aheadOf(point, position) / Math.max(LAPS.stopMps, point.speedMps);
      timeS += clamp(changeS, -MAX_NEWTON_STEP_S, MAX_NEWTON_STEP_S);
      if (Math.abs(changeS) < NEWTON_TOLERANCE_S) break;
    }
    return distanceBetween(this.path.at(timeS), position) < LAPS.corridorM ? timeS : null;
  }

  /** Finds the place again after a trip off the course. */
  private search(knot: Knot, best: Span): number | null {
    const { path } = this;
    const pose = poseOf(knot);
    let nearest: Knot | null = null;
    let nearestM = Infinity;
    for (let i = path.indexAt(best.startS); path.knots[i].timeS < best.endS; i++) {
      const distanceM = distanceBetween(path.knots[i], knot);
      if (distanceM < nearestM && alignment(poseOf(path.knots[i]), pose) > MIN_ALIGNMENT) {
        [nearest, nearestM] = [path.knots[i], distanceM];
      }
    }
    return nearest && this.passedAt(knot, nearest.timeS);
  }
}
