import { median } from '../math/series';
import type { Fix, Motion, Reading } from '../readings';
import { StuckSpeedScreen } from './StuckSpeedScreen';
import { CLOCK, PLAUSIBLE } from './tuning';

export interface GyroMotion extends Motion {
  gx: number;
  gy: number;
  gz: number;
}

export type CleanReading = Fix | GyroMotion;

const within = (value: number | null, limit: number): value is number =>
  value !== null && Math.abs(value) <= limit;

function cleanFix(fix: Fix): Fix | null {
  const { lat, lon, altM, speedMps, headingDeg, hAccM } = fix;
  if (!within(lat, 90) || !within(lon, 180) || (lat === 0 && lon === 0)) return null;
  return {
    ...fix,
    altM: within(altM, PLAUSIBLE.altitudeM) ? altM : null,
    speedMps: within(speedMps, PLAUSIBLE.speedMps) && speedMps >= 0 ? speedMps : null,
    headingDeg: within(headingDeg, 360) && headingDeg >= 0 ? headingDeg : null,
    hAccM: within(hAccM, Number.MAX_SAFE_INTEGER) && hAccM >= 0 ? hAccM : null,
  };
}

/** Without a gyroscope, tilt cannot be told from acceleration. */
const isUsable = (motion: Motion): motion is GyroMotion =>
  within(Math.hypot(motion.ax, motion.ay, motion.az), PLAUSIBLE.forceMps2) &&
  within(motion.gx, PLAUSIBLE.turnRateRadS) &&
  within(motion.gy, PLAUSIBLE.turnRateRadS) &&
  within(motion.gz, PLAUSIBLE.turnRateRadS);

/** Drops broken and repeated readings, and keeps the clock from running backward. */
export class ReadingGate {
  /** The latest time seen. */
  nowS = -Infinity;
  /** During a run, a leap forward is the clock's doing. At other times it is a pause. */
  expectsNoPause = false;
  private readonly offsetsS = { fix: 0, motion: 0 };
  private readonly speeds = new StuckSpeedScreen();
  private lastOfferedFix: Fix | null = null;
  private lastMotionS = -Infinity;
  /** In time order. */
  private fixes: Fix[] = [];
  private readonly hadStray = { fix: false, motion: false };

  constructor(private readonly onClockJump: (timeS: number) => void) {}

  /** A fix that comes out may be older than the one before it, if it fills a hole. */
  admit(raw: Reading): CleanReading | null {
    if (!within(raw.timeS, PLAUSIBLE.timeS)) return null;
    const clean = raw.kind === 'fix' ? cleanFix(raw) : isUsable(raw) ? raw : null;
    if (!clean) return null;
    let reading = this.shifted(clean);
    if (this.isRepeat(reading) || (reading.kind === 'fix' && this.isRestamped(reading)))
      return null;
    // One stray timestamp is dropped. A second in a row means a pause, or that the clock has jumped.
    const isOffClock = this.isOffClock(reading);
    if ((isOffClock || this.leapsAhead(reading)) && !this.hadStray[raw.kind]) {
      this.hadStray[raw.kind] = true;
      return null;
    }
    if (isOffClock) {
      this.rejoin(clean);
      reading = this.shifted(clean);
    }
    this.hadStray[raw.kind] = false;
    const isNewestFix = reading.timeS > this.lastFixS;
    this.remember(reading);
    return reading.kind === 'fix' && isNewestFix ? this.speeds.screen(reading) : reading;
  }

  /** A time on the source's clock, on the gate's. */
  clockS(sourceTimeS: number): number {
    return sourceTimeS + this.offsetsS.fix;
  }

  private shifted(reading: CleanReading): CleanReading {
    const offsetS = this.offsetsS[reading.kind];
    return offsetS === 0 ? reading : { ...reading, timeS: reading.timeS + offsetS };
  }

  private get lastFixS(): number {
    return this.fixes.length > 0 ? this.fixes[this.fixes.length - 1].timeS : -Infinity;
  }

  private isRepeat(reading: CleanReading): boolean {
    const { timeS } = reading;
    if (reading.kind === 'motion') {
      return timeS <= this.lastMotionS && timeS > this.lastMotionS - CLOCK.motionDisorderS;
    }
    if (timeS > this.lastFixS + 0.01) return false;
    const { lat, lon } = reading;
    const isSame = (fix: Fix): boolean => fix.lat === lat && fix.lon === lon;
    return (
      timeS > this.lastFixS - 0.01 ||
      this.fixes.some((fix) => Math.abs(fix.timeS - timeS) < 0.01 && isSame(fix))
    );
  }

  /** Some loggers write the last fix again, with a new time, until the next one comes. */
  private isRestamped(fix: Fix): boolean {
    const last = this.lastOfferedFix;
    this.lastOfferedFix = fix;
    if (fix.lat !== last?.lat || fix.lon !== last.lon || fix.speedMps !== last.speedMps)
      return false;
    if (Math.abs(fix.timeS - last.timeS) > CLOCK.restampedWithinS) return false;
    // A parked receiver may truly say the same, so one a second gets through.
    return (
      (fix.speedMps ?? 0) > CLOCK.restampedAboveMps ||
      fix.timeS - this.lastFixS < CLOCK.parkedPeriodS
    );
  }

  private isOffClock({ kind, timeS }: CleanReading): boolean {
    if (this.expectsNoPause && timeS > this.nowS + CLOCK.longestPauseS) return true;
    if (kind === 'motion') return timeS < this.lastMotionS || timeS < this.nowS - CLOCK.motionLateS;
    if (timeS < this.nowS - CLOCK.fixLateS) return true;
    return timeS < this.lastFixS && !this.fillsHole(timeS);
  }

  /** Only flowing motion readings tell the present closely enough to see this. */
  private leapsAhead({ timeS }: CleanReading): boolean {
    const hasMotion = this.nowS - this.lastMotionS < CLOCK.motionDisorderS;
    return hasMotion && timeS > this.nowS + CLOCK.motionLateS;
  }

  private fillsHole(timeS: number): boolean {
    const { fixes } = this;
    const next = fixes.findIndex((fix) => fix.timeS > timeS);
    if (next <= 0) return this.lastFixS - timeS < CLOCK.motionLateS;
    const periodS = median(fixes.slice(1).map((fix, i) => fix.timeS - fixes[i].timeS));
    return fixes[next].timeS - fixes[next - 1].timeS > 1.5 * Math.min(periodS, 1);
  }

  private rejoin({ kind, timeS }: CleanReading): void {
    const otherOffsetS = this.offsetsS[kind === 'fix' ? 'motion' : 'fix'];
    const lastS = kind === 'fix' ? this.lastFixS : this.lastMotionS;
    const sharedS = timeS + otherOffsetS;
    const jumpedTogether = sharedS > lastS && Math.abs(sharedS - this.nowS) < CLOCK.motionLateS;
    this.offsetsS[kind] = jumpedTogether ? otherOffsetS : this.nowS + 0.05 - timeS;
    this.onClockJump(this.nowS);
  }

  private remember(reading: CleanReading): void {
    this.nowS = Math.max(this.nowS, reading.timeS);
    if (reading.kind === 'motion') {
      this.lastMotionS = reading.timeS;
      return;
    }
    const isLate = reading.timeS < this.lastFixS;
    this.fixes.push(reading);
    if (isLate) this.fixes.sort((a, b) => a.timeS - b.timeS);
    if (this.fixes.length > CLOCK.rememberedFixes) this.fixes.shift();
  }
}
