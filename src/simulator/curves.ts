import { clamp } from '@/engine/math/scalar';

/** The physics advances in steps of this length. Sensors and truth interpolate between them. */
export const TICK_S = 0.01;

export const ticksIn = (durationS: number): number => Math.round(durationS / TICK_S);

/** Rises from 0 to 1, starting and ending with no slope or curvature. */
export function ease(share: number): number {
  const x = clamp(share, 0, 1);
  return x * x * x * (10 + x * (6 * x - 15));
}

/** One tick of a first-order lag. */
export const approach = (value: number, target: number, lagS: number): number =>
  value + ((target - value) * TICK_S) / (lagS + TICK_S);

/** A mass on a damped spring whose other end is moved about. */
export class Spring {
  value = 0;
  private rate = 0;
  private readonly angularFrequency: number;

  constructor(
    frequencyHz: number,
    private readonly damping: number,
  ) {
    this.angularFrequency = 2 * Math.PI * frequencyHz;
  }

  tick(target: number): number {
    const omega = this.angularFrequency;
    this.rate += omega * (omega * (target - this.value) - 2 * this.damping * this.rate) * TICK_S;
    this.value += this.rate * TICK_S;
    return this.value;
  }
}
