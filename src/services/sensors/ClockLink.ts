import { clamp } from '@/engine/math/scalar';

/** More than two crystals drift apart, and 6 ms in a minute's lap. */
const MAX_STEADY_SLEW = 1e-4;

interface ClockLinkOptions {
  /** Delays are remembered for between one and two of these. */
  windowS: number;
  /** A larger change is one of the clocks jumping, and is followed at once. */
  jumpS: number;
  /** Readings that come after a silence can have waited this long, with no clock having jumped. */
  longestDelayS: number;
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
  /** A jump upward may have been a backlog, so the offset is let down again as that drains. */
  private mayFall = false;

  constructor(private readonly options: ClockLinkOptions) {}

  /** While `steady`, the offset only creeps, so that the sensor's own intervals are kept. */
  observe(stampS: number, arrivalS: number, steady: boolean): void {
    const { windowS, jumpS, longestDelayS, warmUpReadings } = this.options;
    const delayS = arrivalS - stampS;
    const sinceLastS = Math.abs(arrivalS - this.lastArrivalS);
    if (Math.abs(arrivalS - this.windowStartS) >= windowS) {
      const hasSlept = sinceLastS >= windowS && delayS - this.leastDelayS > longestDelayS;
      this.earlierLeastDelayS = hasSlept ? Infinity : this.leastDelayS;
      this.leastDelayS = Infinity;
      this.windowStartS = arrivalS;
    }
    this.lastArrivalS = arrivalS;
    this.leastDelayS = Math.min(this.leastDelayS, delayS);

    const targetS = Math.min(this.leastDelayS, this.earlierLeastDelayS);
    const slewS = MAX_STEADY_SLEW * sinceLastS;
    const isHeld = ++this.readings > warmUpReadings && steady;
    this.mayFall = isHeld && (this.mayFall || targetS - this.offsetS >= jumpS);
    this.offsetS =
      isHeld && Math.abs(targetS - this.offsetS) < jumpS
        ? clamp(targetS, this.mayFall ? -Infinity : this.offsetS - slewS, this.offsetS + slewS)
        : targetS;
  }

  timeS(stampS: number): number {
    return stampS + this.offsetS;
  }
}
