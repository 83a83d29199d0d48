import type { Weights } from '../../math/Covariance';
import { clamp, lerp } from '../../math/scalar';
import { stretchAt } from '../../math/series';
import type { Vector } from '../../math/vector';
import { GRAVITY_MPS2 } from '../../units';
import { NAVIGATOR } from '../tuning';
import { SNAPSHOTS, TILT, VELOCITY } from './states';

/** A time whose velocity error is a state, and the correction that has built up for it. */
interface Knot {
  timeS: number;
  state: number;
  x: number;
  y: number;
}

/**
 * The level velocity over the last seconds: the bare integral of the accelerometer, plus
 * corrections that are kept at a few snapshots and joined by straight lines.
 */
export class VelocityHistory {
  private readonly timesS: number[];
  private readonly xs = [0];
  private readonly ys = [0];
  /** Oldest first. The last is the present. */
  private readonly knots: Knot[];

  constructor(timeS: number, velocity: Vector) {
    this.timesS = [timeS];
    this.knots = [{ timeS, state: VELOCITY, x: velocity[0], y: velocity[1] }];
  }

  get oldestS(): number {
    return this.timesS[0];
  }

  get snapshots(): readonly Pick<Knot, 'timeS' | 'state'>[] {
    return this.knots.slice(0, -1);
  }

  /** The time of the newest snapshot, or of the one `back` before it. */
  snapshotS(back = 0): number {
    return this.knots[this.knots.length - 2 - back]?.timeS ?? -Infinity;
  }

  extend(timeS: number, gainX: number, gainY: number): void {
    const { timesS, xs, ys } = this;
    timesS.push(timeS);
    xs.push(xs[xs.length - 1] + gainX);
    ys.push(ys[ys.length - 1] + gainY);
    this.knots[this.knots.length - 1].timeS = timeS;
    if (timesS[0] < timeS - NAVIGATOR.historyS) [timesS, xs, ys].forEach((list) => list.shift());
  }

  /** Freezes the present as a knot, and returns the state that must now copy the velocity's. */
  snapshot(): number {
    const { knots } = this;
    const isFull = knots.length > NAVIGATOR.snapshots;
    const state = isFull ? knots.splice(0, 1)[0].state : SNAPSHOTS + 2 * (knots.length - 1);
    knots.splice(-1, 0, { ...knots[knots.length - 1], state });
    return state;
  }

  correct(errors: Float64Array): void {
    for (const knot of this.knots) {
      knot.x += errors[knot.state];
      knot.y += errors[knot.state + 1];
    }
  }

  /** A little past the present, the latest acceleration carries on. */
  at(timeS: number): Vector {
    const { timesS, xs, ys } = this;
    const i = stretchAt(timesS, timeS);
    const next = Math.min(i + 1, timesS.length - 1);
    const share = clamp((timeS - timesS[i]) / (timesS[next] - timesS[i] || 1), 0, 4);
    const { from, to, share: knotShare } = this.knotsAround(timeS);
    return [
      lerp(xs[i], xs[next], share) + lerp(from.x, to.x, knotShare),
      lerp(ys[i], ys[next], share) + lerp(from.y, to.y, knotShare),
      0,
    ];
  }

  /** The states that make up the velocity error at `timeS` in the direction (x, y). */
  weightsAt(timeS: number, x: number, y: number): Weights {
    const { from, to, share } = this.knotsAround(timeS);
    const weights: Weights = [
      [from.state, x * (1 - share)],
      [from.state + 1, y * (1 - share)],
      [to.state, x * share],
      [to.state + 1, y * share],
    ];
    const leakMps = GRAVITY_MPS2 * (from.timeS - timeS);
    if (leakMps > 0) weights.push([TILT + 1, -leakMps * x], [TILT, leakMps * y]);
    return weights;
  }

  /** For how long integration noise has built up at `timeS` that no state holds. */
  unheldS(timeS: number): number {
    const { from, to, share } = this.knotsAround(timeS);
    return Math.max(from.timeS - timeS, (to.timeS - from.timeS) * share * (1 - share));
  }

  private knotsAround(timeS: number): { from: Knot; to: Knot; share: number } {
    const { knots } = this;
    let i = Math.max(0, knots.length - 2);
    while (i > 0 && knots[i].timeS > timeS) i -= 1;
    const from = knots[i];
    const to = knots[i + 1] ?? from;
    return { from, to, share: clamp((timeS - from.timeS) / (to.timeS - from.timeS || 1), 0, 1) };
  }
}
