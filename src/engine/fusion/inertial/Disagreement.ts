import { GPS_AIDING } from '../tuning';

/** Tells a lasting disagreement between the filter and GPS from a few bad fixes. */
export class Disagreement {
  private sinceS: number | null = null;
  private fixes = 0;

  get isOpen(): boolean {
    return this.sinceS !== null;
  }

  end(): void {
    this.sinceS = null;
    this.fixes = 0;
  }

  /** True once the fixes have missed the filter's speed for too long. */
  add(timeS: number, missMps: number, still: boolean, isRough: boolean): boolean {
    const movingMps = isRough ? GPS_AIDING.roughLostMps : GPS_AIDING.lostMps;
    if (missMps < (still ? GPS_AIDING.lostWhileStillMps : movingMps)) {
      this.end();
      return false;
    }
    this.sinceS ??= timeS;
    this.fixes += 1;
    const patienceS = still ? GPS_AIDING.lostWhileStillS : GPS_AIDING.lostS;
    return this.fixes >= GPS_AIDING.lostFixes && timeS - this.sinceS > patienceS;
  }
}
