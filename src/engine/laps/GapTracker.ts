import { clamp } from '../math/scalar';
import { aheadOf, alignment, distanceBetween, type Position } from './geometry';
import { poseOf, type Knot, type Path } from './path/Path';
import { GAP, LAPS } from './tuning';

/** A stretch of the path. */
export interface LapSpan {
  startS: number;
  endS: number;
}

const MIN_ALIGNMENT = Math.cos(LAPS.corridorRad);
const NEWTON_STEPS = 8;
const NEWTON_TOLERANCE_S = 0.001;
const MAX_NEWTON_STEP_S = 1;
/** How far the vehicle is moved on to see how the gap is changing. */
const PROBE_S = 0.2;

/**
 * The gap to the best lap: how much later in its lap the vehicle is than the best lap was at the
 * same place. The place is followed along the best lap, so it can't leap to a leg nearby.
 */
export class GapTracker {
  private measuredS = -Infinity;
  private gapS = 0;
  /** Seconds lost per second. */
  private trend = 0;
  private wasSurprised = false;

  constructor(private readonly path: Path) {}

  /** The gap at `timeS`, carried on from the latest fix. */
  at(timeS: number): number | null {
    const sinceS = Math.max(0, timeS - this.measuredS);
    if (sinceS > GAP.staleS) return null;
    return this.gapS + this.trend * GAP.trendS * (1 - Math.exp(-sinceS / GAP.trendS));
  }

  /** Starts level with the best lap. */
  restart(startS: number): void {
    [this.measuredS, this.gapS, this.trend] = [startS, 0, 0];
  }

  /** Measures the gap at the path's newest knot. */
  update(startS: number, best: LapSpan): void {
    const { knots } = this.path;
    const [before, knot] = knots.slice(-2);
    if (!knot.isSound) return;
    const shiftS = startS - best.startS;
    const expectedS = this.at(knot.timeS);
    const passedS =
      this.passedAt(knot, knot.timeS - shiftS - (expectedS ?? this.gapS)) ??
      this.search(knot, best);
    if (passedS === null) return;
    const gapS = knot.timeS - shiftS - passedS;
    const isSurprise = expectedS !== null && Math.abs(gapS - expectedS) > GAP.maxSurpriseS;
    const isDoubted = isSurprise && !this.wasSurprised;
    this.wasSurprised = isSurprise;
    if (isDoubted) return;

    const isVelocityKnown = knot.velocityErrorMps < GAP.knownVelocityMps;
    const stepS = isVelocityKnown ? PROBE_S : before.timeS - knot.timeS;
    const other = isVelocityKnown ? this.probe(knot) : before;
    const otherPassedS = this.passedAt(other, passedS + stepS);
    this.trend = otherPassedS === null ? 0 : clamp(1 - (otherPassedS - passedS) / stepS, -1, 1);
    this.gapS = gapS;
    this.measuredS = knot.timeS;
  }

  private probe({ eastM, northM, eastMps, northMps }: Knot): Position {
    return { eastM: eastM + PROBE_S * eastMps, northM: northM + PROBE_S * northMps };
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
  private search(knot: Knot, best: LapSpan): number | null {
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
