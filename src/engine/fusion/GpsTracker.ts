import { LocalPlane } from '../math/LocalPlane';
import { clamp, wrapAngle } from '../math/scalar';
import type { Fix } from '../readings';
import { RAD_PER_DEG } from '../units';
import type { Estimate } from './estimate';
import { GPS_TRACKER, STILL_SPEED_MPS } from './tuning';

interface Knot {
  fix: Fix;
  speedMps: number;
  courseRad: number | null;
}

/** Speed and position from GPS alone, carried on between fixes. It stands in when motion cannot. */
export class GpsTracker {
  private latest: Knot | null = null;
  /** The last fix that rates were measured from, about a second back. */
  private base: Knot | null = null;
  private speedTimeS = 0;
  private accelMps2 = 0;
  private turnRateRadS = 0;
  private doubted = false;
  private staleShare = 0;
  private movedOffS = 0;
  /** Running sums of a regression: the positions' speed leads the reported by lag × acceleration. */
  private lagEvidence = GPS_TRACKER.typicalLagS * GPS_TRACKER.lagPriorWeight;
  private lagWeight = GPS_TRACKER.lagPriorWeight;

  get speedLagS(): number {
    return clamp(this.lagEvidence / this.lagWeight, 0, GPS_TRACKER.longestLagS);
  }

  /** The latest speed as GPS gave it, or null before the first fix. */
  get reportedSpeedMps(): number | null {
    return this.latest?.speedMps ?? null;
  }

  addFix(fix: Fix): void {
    const { latest, base } = this;
    if (!latest || !base) {
      this.latest = this.base = { fix, speedMps: fix.speedMps ?? 0, courseRad: null };
      this.speedTimeS = this.movedOffS = fix.timeS;
      return;
    }
    const plane = new LocalPlane(base.fix.lat, base.fix.lon);
    const [eastM, northM] = [plane.eastM(fix.lon), plane.northM(fix.lat)];
    const spanS = fix.timeS - base.fix.timeS;
    const chordM = Math.hypot(eastM, northM);
    const isSpanDue = spanS >= GPS_TRACKER.rateSpanS;
    const chordSpeedMps = chordM > GPS_TRACKER.shortestChordM ? chordM / spanS : 0;
    const speedMps = fix.speedMps ?? (isSpanDue ? chordSpeedMps : latest.speedMps);
    if (this.doubts(speedMps - latest.speedMps, fix.timeS - this.speedTimeS)) return;

    let { courseRad } = latest;
    if (fix.headingDeg !== null && speedMps > 1) courseRad = fix.headingDeg * RAD_PER_DEG;
    else if (isSpanDue && chordSpeedMps > 0) courseRad = Math.atan2(eastM, northM);
    this.latest = { fix, speedMps, courseRad };
    const isStale = speedMps > 1 && speedMps === latest.speedMps;
    if (speedMps > 1)
      this.staleShare += GPS_TRACKER.staleGain * (Number(isStale) - this.staleShare);
    if (isStale && fix.timeS - this.speedTimeS < GPS_TRACKER.longestRepeatS) return;
    this.speedTimeS = fix.timeS;
    if (isSpanDue) this.measureRates(base, this.latest, chordM / spanS);
    if (latest.speedMps < STILL_SPEED_MPS && speedMps >= STILL_SPEED_MPS) {
      this.movedOffS = (fix.timeS + latest.fix.timeS) / 2 - this.speedLagS;
    }
  }

  estimate(timeS: number): Estimate | null {
    if (!this.latest) return null;
    const { fix, speedMps: reportedMps, courseRad } = this.latest;
    const still = reportedMps < STILL_SPEED_MPS;
    const { speedLagS } = this;
    const faded = (spanS: number): number =>
      GPS_TRACKER.trendS * (1 - Math.exp(-Math.max(0, spanS) / GPS_TRACKER.trendS));
    const speedAt = (atS: number): number =>
      still
        ? 0
        : Math.max(0, reportedMps + this.accelMps2 * faded(atS - this.speedTimeS + speedLagS));
    const courseAt = (atS: number): number =>
      (courseRad ?? 0) + this.turnRateRadS * faded(atS - fix.timeS + speedLagS);
    const ageS = clamp(timeS - fix.timeS, 0, GPS_TRACKER.longestCoastS);
    const midwayS = fix.timeS + ageS / 2;
    const travelM = courseRad === null ? 0 : speedAt(midwayS) * ageS;
    const plane = new LocalPlane(fix.lat, fix.lon);
    return {
      timeS,
      lat: plane.lat(travelM * Math.cos(courseAt(midwayS))),
      lon: plane.lon(travelM * Math.sin(courseAt(midwayS))),
      speedMps: speedAt(timeS),
      courseRad: courseRad === null ? null : wrapAngle(courseAt(timeS)),
      longG: null,
      latG: null,
      leanDeg: null,
      usesMotion: false,
      speedLagS,
      still,
      stoodSinceS: null,
      movedOffS: this.movedOffS,
    };
  }

  /** A leap in speed that no vehicle makes is believed only when it comes twice. */
  private doubts(changeMps: number, spanS: number): boolean {
    const isLeap = Math.abs(changeMps) > GPS_TRACKER.hardestAccelMps2 * spanS + 2;
    this.doubted = isLeap && !this.doubted;
    return this.doubted;
  }

  private measureRates(from: Knot, to: Knot, chordSpeedMps: number): void {
    const spanS = to.fix.timeS - from.fix.timeS;
    const turnRad =
      from.courseRad === null || to.courseRad === null
        ? 0
        : wrapAngle(to.courseRad - from.courseRad);
    const { hardestAccelMps2, lagMemory } = GPS_TRACKER;
    const seenMps2 = clamp(
      (to.speedMps - from.speedMps) / spanS,
      -hardestAccelMps2,
      hardestAccelMps2,
    );
    // A receiver that repeats its speeds also scatters them, so only a large change is believed at once.
    const scatterMps2 =
      this.staleShare > GPS_TRACKER.roughStaleShare ? GPS_TRACKER.roughScatterMps2 : 0;
    const changeMps2 = seenMps2 - this.accelMps2;
    const realSquare = changeMps2 ** 2 + GPS_TRACKER.usualChangeMps2 ** 2;
    this.accelMps2 += (changeMps2 * realSquare) / (realSquare + scatterMps2 ** 2);
    this.turnRateRadS = turnRad / spanS;
    this.base = to;
    const leadMps = chordSpeedMps * (1 + turnRad ** 2 / 24) - (from.speedMps + to.speedMps) / 2;
    if (Math.abs(leadMps) > GPS_TRACKER.longestLagS * Math.abs(this.accelMps2) + 3) return;
    this.lagEvidence = lagMemory * this.lagEvidence + leadMps * this.accelMps2;
    this.lagWeight = Math.max(lagMemory * this.lagWeight + this.accelMps2 ** 2, 1);
  }
}
