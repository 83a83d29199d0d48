import { aheadOf, speedBetween, type Pose } from '../geometry';
import { LAPS, PATH } from '../tuning';
import { checkVelocity, speedOf, type Knot } from './Knot';
import { TimeIndex } from './TimeIndex';

export interface PathPoint extends Pose {
  timeS: number;
  speedMps: number;
  /** In a dropout or a jump, where the path is only a straight line. */
  isBlind: boolean;
  isStopped: boolean;
}

export interface Span {
  startS: number;
  endS: number;
}

const NEWTON_STEPS = 6;
const NEWTON_TOLERANCE_S = 0.002;

/** A wild speed can fake a stop, and so can a dropout that ends close to where it began. */
function mayHoldStop(from: Knot, to: Knot, isBlind: boolean): boolean {
  const leastMps = isBlind ? Math.min(speedOf(from), speedOf(to)) : speedBetween(from, to);
  return leastMps < LAPS.stopChordMps;
}

/** Where the vehicle was at any time that a lap may still need. */
export class Path {
  readonly knots: Knot[] = [];
  private readonly times: number[] = [];
  private readonly index = new TimeIndex(this.times);

  get endS(): number {
    return this.times[this.times.length - 1] ?? -Infinity;
  }

  add(knot: Knot): void {
    this.knots.push(knot);
    this.times.push(knot.timeS);
  }

  removeLast(): void {
    this.knots.pop();
    this.times.pop();
  }

  checkVelocitiesAfter(timeS: number): void {
    const { knots } = this;
    for (let i = knots.length - 2; i > 0 && knots[i].timeS > timeS; i--) {
      checkVelocity(knots[i - 1], knots[i], knots[i + 1]);
    }
  }

  /** Forgets what came before `timeS`, except around the spans in `kept`. */
  forgetBefore(timeS: number, kept: readonly Span[]): void {
    const isKept = (knot: Knot): boolean =>
      [...kept, { startS: timeS, endS: Infinity }].some(
        ({ startS, endS }) =>
          knot.timeS > startS - PATH.keptMarginS && knot.timeS < endS + PATH.keptMarginS,
      );
    const knots = this.knots.filter(isKept);
    this.knots.length = this.times.length = 0;
    for (const knot of knots) this.add(knot);
  }

  indexAt(timeS: number): number {
    return this.index.at(timeS);
  }

  /** A cubic through the positions and velocities on either side. Needs two knots. */
  at(timeS: number): PathPoint {
    const i = Math.min(this.indexAt(timeS), this.knots.length - 2);
    const from = this.knots[i];
    const to = this.knots[i + 1];
    const spanS = to.timeS - from.timeS;
    const isBlind = spanS > PATH.blindGapS || to.jump !== null;
    const u = (timeS - from.timeS) / spanS;
    const chordEast = (to.eastM - from.eastM) / spanS;
    const chordNorth = (to.northM - from.northM) / spanS;
    const curved = isBlind || u < 0 || u > 1 ? 0 : 1;
    const fromEast = curved * (from.eastMps - chordEast);
    const fromNorth = curved * (from.northMps - chordNorth);
    const toEast = curved * (to.eastMps - chordEast);
    const toNorth = curved * (to.northMps - chordNorth);
    const fromWeight = u * (1 - u) * (1 - u);
    const toWeight = u * u * (u - 1);
    const fromRate = (1 - u) * (1 - 3 * u);
    const toRate = u * (3 * u - 2);
    const eastMps = chordEast + fromRate * fromEast + toRate * toEast;
    const northMps = chordNorth + fromRate * fromNorth + toRate * toNorth;
    const speedMps = Math.sqrt(eastMps * eastMps + northMps * northMps);
    return {
      timeS,
      eastM: from.eastM + spanS * (u * chordEast + fromWeight * fromEast + toWeight * toEast),
      northM: from.northM + spanS * (u * chordNorth + fromWeight * fromNorth + toWeight * toNorth),
      towardEast: speedMps > 0 ? eastMps / speedMps : 0,
      towardNorth: speedMps > 0 ? northMps / speedMps : 1,
      speedMps,
      isBlind,
      isStopped: speedMps < LAPS.stopMps && mayHoldStop(from, to, isBlind),
    };
  }

  /** When the path crossed `line` forwards close to `nearS`, or `nearS` if it did not. */
  crossingNear(line: Pose, nearS: number): number {
    let timeS = nearS;
    for (let step = 0; step < NEWTON_STEPS; step++) {
      const point = this.at(timeS);
      const closingMps =
        point.speedMps *
        (point.towardEast * line.towardEast + point.towardNorth * line.towardNorth);
      const changeS = -aheadOf(line, point) / closingMps;
      timeS += changeS;
      if (point.isBlind || !(closingMps > 0) || Math.abs(timeS - nearS) > LAPS.retimeReachS) break;
      if (Math.abs(changeS) < NEWTON_TOLERANCE_S) return timeS;
    }
    return nearS;
  }

  /** The knots from `fromS` to `toS`, and `extra` more on each side. */
  knotsAround(fromS: number, toS: number, extra: number): Knot[] {
    const first = Math.max(0, this.indexAt(fromS) + 1 - extra);
    return this.knots.slice(first, this.indexAt(toS) + 1 + extra);
  }

  /** The longest wait between sound fixes that touches the stretch from `fromS` to `toS`. */
  longestGapS(fromS: number, toS: number): number {
    const { knots } = this;
    let i = this.indexAt(fromS);
    while (i > 0 && !knots[i].isSound) i--;
    let soundS = knots[i].timeS;
    let longestS = 0;
    for (i++; i < knots.length && soundS <= toS; i++) {
      longestS = Math.max(longestS, knots[i].timeS - soundS);
      if (knots[i].isSound) soundS = knots[i].timeS;
    }
    return longestS;
  }
}
