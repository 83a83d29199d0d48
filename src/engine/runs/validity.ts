import type { Fix } from '../readings';
import type { InvalidReason } from '../results';
import { VALIDITY } from './tuning';

/** What GPS did wrong between two times, if anything. `fixes` are in time order. */
export function gpsFaultBetween(
  fixes: readonly Fix[],
  fromS: number,
  toS: number,
): InvalidReason | null {
  let fault: InvalidReason | null = null;
  let previousS = fromS;
  let poorSinceS: number | null = null;
  for (const { timeS, hAccM } of fixes) {
    if (timeS > fromS) {
      if (timeS - previousS > VALIDITY.longestLapseS) fault = 'fix_gap';
      if (poorSinceS !== null && timeS - poorSinceS > VALIDITY.longestLapseS) {
        return 'poor_accuracy';
      }
    }
    previousS = timeS;
    if (timeS >= toS) return fault;
    poorSinceS = (hAccM ?? 0) > VALIDITY.worstAccuracyM ? (poorSinceS ?? timeS) : null;
  }
  return toS - previousS > VALIDITY.longestLapseS ? 'fix_gap' : fault;
}

/** The same rule for a run under way, whose next fix may simply not have arrived. */
export class LiveValidity {
  private readonly fixes: Fix[] = [];
  private judgedS = -Infinity;
  private fault: InvalidReason | null = null;

  addFix(fix: Fix): void {
    this.fixes.push(fix);
    while (this.fixes[0].timeS <= fix.timeS - VALIDITY.gpsGoneS) this.fixes.shift();
  }

  reset(): void {
    this.fault = null;
  }

  silenceS(timeS: number): number {
    return this.fixes.length > 0 ? timeS - this.fixes[this.fixes.length - 1].timeS : 0;
  }

  faultSince(startS: number, timeS: number): InvalidReason | null {
    const lastFixS = this.fixes.at(-1)?.timeS ?? timeS;
    const fromS = Math.max(startS, this.fixes[0]?.timeS ?? startS);
    if (lastFixS > Math.max(fromS, this.judgedS)) {
      this.judgedS = lastFixS;
      this.fault ??= gpsFaultBetween(this.fixes, fromS, lastFixS);
    }
    return this.fault ?? (this.silenceS(timeS) > VALIDITY.liveGapS ? 'fix_gap' : null);
  }
}
