import { G_METER } from '../tuning';

/** Calms vibration in one G value, and lets a real step through at once. */
export class GSmoother {
  valueMps2 = 0;
  /** The recent misses, which add up when the value is trailing a real change. */
  private trailMps2 = 0;

  update(readMps2: number, noiseVariance: number): number {
    const missMps2 = readMps2 - this.valueMps2;
    this.trailMps2 = 0.5 * this.trailMps2 + missMps2;
    const ratio = G_METER.changeMps2 ** 2 / noiseVariance;
    const calmGain = Math.max(G_METER.lowestGain, (Math.sqrt(ratio * (ratio + 4)) - ratio) / 2);
    const suddenness = Math.max(
      0,
      1 - (G_METER.jumpSigmas ** 2 * noiseVariance) / this.trailMps2 ** 2,
    );
    const gain = calmGain + (1 - calmGain) * suddenness;
    this.valueMps2 += gain * missMps2;
    this.trailMps2 *= 1 - suddenness;
    return this.valueMps2;
  }
}
