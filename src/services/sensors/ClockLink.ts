import { clamp } from '@/engine/math/scalar';

/** More than two crystals drift apart, and 6 ms in a minute's lap. */
const MAX_STEADY_SLEW = 1e-4;

interface ClockLinkOptions {
  /** Delays are remembered for between one and two of these. */
  windowS: number;
  /** A larger change is one of the clocks jumping, and is followed at once. */
  jumpS: number;
  /** The first readings can be stale, so this many set the offset freely. */
  warmUpReadings: number;
}

/**
 * Puts a sensor's timestamps on the arrival clock. The offset between the two is the rolling
 * minimum of arrival minus timestamp, which is that of the reading that was delayed least.
 */
export class ClockLink {
  private offsetS = NaN;
  private readings = 0;
  private lastArrivalS = -Infinity;
  private windowStartS = -Infinity;
  private leastDelayS = Infinity;
  private earlierLeastDelayS = Infinity;

  constructor(private readonly options: ClockLinkOptions) {}

  /** While `steady`, the offset only creeps, so that the sensor's own intervals are kept. */
  observe(stampS: number, arrivalS: number, steady: boolean): void {
    const { windowS, jumpS, warmUpReadings } = this.options;
    const sinceLastS = Math.abs(arrivalS - this.lastArrivalS);
    if (Math.abs(arrivalS - this.windowStartS) >= windowS) {
      this.earlierLeastDelayS = sinceLastS < windowS ? this.leastDelayS : Infinity;
      this.leastDelayS = Infinity;
      this.windowStartS = arrivalS;
    }
    this.lastArrivalS = arrivalS;
    this.leastDelayS = Math.min(this.leastDelayS, arrivalS - stampS);

    const targetS = Math.min(this.leastDelayS, this.earlierLeastDelayS);
    const slewS = MAX_STEADY_SLEW * sinceLastS;
    const isWarm = ++this.readings > warmUpReadings;
    this.offsetS =
      steady && isWarm && Math.abs(targetS - this.offsetS) < jumpS
        ? clamp(targetS, this.offsetS - slewS, this.offsetS + slewS)
        : targetS;
  }

  timeS(stampS: number): number {
    return stampS + this.offsetS;
  }
}
