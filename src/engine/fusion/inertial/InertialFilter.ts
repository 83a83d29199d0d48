import type { MotionStep } from '../../input/MotionAverager';
import {
  dot,
  levelLength,
  levelUnit,
  minus,
  plusScaled,
  scaled,
  unit,
  type Vector,
} from '../../math/vector';
import type { DriveMode } from '../../options';
import type { Fix } from '../../readings';
import { GRAVITY_MPS2, RAD_PER_DEG } from '../../units';
import type { Estimate } from '../estimate';
import type { MotionWindow } from '../MotionWindow';
import {
  ALIGNMENT,
  CALIBRATION,
  G_METER,
  GPS_AIDING,
  GPS_QUALITY,
  STANDSTILL,
  STILL_SPEED_MPS,
} from '../tuning';
import type { Compass } from './Compass';
import { Disagreement } from './Disagreement';
import { FixPool } from './FixPool';
import { GSmoother } from './GSmoother';
import { LeanGauge } from './LeanGauge';
import { Mount } from './Mount';
import { Navigator, type NavigatorStart } from './Navigator';
import { PositionAiding } from './PositionAiding';
import type { Receiver } from './Receiver';
import { SpeedAiding } from './SpeedAiding';
import { Standstill } from './Standstill';
import { POSITION_LAG, SMOOTHING, SPEED_LAG } from './states';

/** One life of the live filter: from a known attitude until it loses track. */
export class InertialFilter {
  readonly startS: number;
  private readonly navigator: Navigator;
  private readonly speeds: SpeedAiding;
  private readonly positions: PositionAiding;
  private readonly standstill: Standstill;
  private readonly mount: Mount;
  private readonly lean: LeanGauge;
  private readonly along = new GSmoother();
  private readonly rightward = new GSmoother();
  private readonly places = new FixPool(GPS_AIDING.placePoolS);
  private sidewaysMissMps = 0;
  private leanRad = 0;
  private allowsForRoughness = false;
  private lastFixS: number;
  private reportedMps: number | null = null;
  private reportedStillSinceS: number | null = null;
  private readonly disagreement = new Disagreement();
  private rejoinedS: number;
  private disagreesWithGps = false;

  /** A filter that starts with a compass starts on the move. */
  constructor(
    start: NavigatorStart,
    compass: Compass | null,
    private readonly receiver: Receiver,
    private readonly motion: MotionWindow,
  ) {
    this.startS = this.lastFixS = start.timeS;
    this.rejoinedS = compass ? start.timeS : -Infinity;
    this.navigator = new Navigator(start);
    this.speeds = new SpeedAiding(this.navigator, receiver);
    this.positions = new PositionAiding(this.navigator, receiver);
    this.positions.compass = compass;
    this.standstill = new Standstill(this.navigator, compass ? null : start.timeS);
    this.mount = new Mount(this.navigator);
    this.lean = new LeanGauge(start.attitude[2]);
  }

  get knowsForward(): boolean {
    return this.mount.ahead !== null;
  }

  get isLost(): boolean {
    const isBlind = !this.still && this.navigator.timeS - this.lastFixS > GPS_AIDING.longestBlindS;
    const isBroken = !Number.isFinite(levelLength(this.navigator.velocityMps));
    return this.disagreesWithGps || this.standstill.isContradicted || isBlind || isBroken;
  }

  private get still(): boolean {
    return this.standstill.sinceS !== null;
  }

  /** Hands the lag on to the next filter, with room for it to have been misled. */
  bequeathLag(): void {
    if (this.speeds.lagVariance > GPS_AIDING.knownLagSigmaS ** 2) return;
    this.receiver.expectLag(this.speeds.lagS);
  }

  addMotion(step: MotionStep, mode: DriveMode): void {
    const { navigator } = this;
    const tookSnapshot = navigator.advance(step, this.motion, mode === 'bike');
    const stillForS =
      this.lastFixS - Math.max(this.reportedStillSinceS ?? Infinity, this.standstill.movedOffS);
    this.standstill.update(this.motion, tookSnapshot, {
      speedMps: this.reportedMps ?? 0,
      stillForS,
    });
    if (!this.still) this.mount.update(mode === 'drift');

    const { ahead } = this.mount;
    const [x, y] = this.gAxis(ahead);
    const [accelX, accelY] = navigator.accelMps2;
    this.along.update(accelX * x + accelY * y, this.motion.levelVariance);
    const rightMps2 = this.rightward.update(accelX * y - accelY * x, this.motion.levelVariance);
    if (mode === 'bike' && ahead) {
      const speedMps = levelLength(navigator.velocityMps);
      this.leanRad = this.lean.update(navigator.attitude, ahead, speedMps, rightMps2);
    }
  }

  addFix(fix: Fix): void {
    const { navigator, speeds, still } = this;
    const stillMps = this.receiver.isRough ? CALIBRATION.stillReportMps : STILL_SPEED_MPS;
    const reportsStill = (fix.speedMps ?? Infinity) < stillMps;
    this.reportedStillSinceS = reportsStill ? (this.reportedStillSinceS ?? fix.timeS) : null;
    this.lastFixS = fix.timeS;
    if ((fix.hAccM ?? 0) > GPS_QUALITY.goodAccuracyM && !still) this.receiver.expectRoughness();
    if (this.receiver.isRough && !this.allowsForRoughness) this.allowForRoughness();
    // A repeat starts no disagreement, but it does keep one up, as a steady speed would.
    const isStale = !reportsStill && fix.speedMps === this.reportedMps && !this.disagreement.isOpen;
    this.reportedMps = fix.speedMps;
    const missMps = still ? fix.speedMps : speeds.addSpeed(fix, this.mount.ahead);
    navigator.settle();
    const place = this.places.add(fix);
    if (place) this.addPlace(place);

    if (missMps !== null && !isStale)
      this.judge(fix.timeS, Math.hypot(missMps, this.sidewaysMissMps));
  }

  /** `fromGps` supplies the place until north is known. */
  estimate(timeS: number, fromGps: Estimate, mode: DriveMode): Estimate {
    const { navigator, still } = this;
    const { compass } = this.positions;
    const { sinceS } = this.standstill;
    const aheadS = timeS - navigator.timeS;
    const speedMps = levelLength(navigator.velocityMps);
    const { ahead } = this.mount;
    const gainMps =
      this.along.valueMps2 * aheadS * Math.sign(ahead ? dot(ahead, navigator.velocityMps) : 1);
    const travel = speedMps > 1 ? navigator.velocityMps : ahead;
    const { lat, lon } =
      compass?.toMap(plusScaled(navigator.positionM, navigator.velocityMps, aheadS)) ?? fromGps;
    return {
      timeS,
      lat,
      lon,
      speedMps: still ? 0 : Math.max(0, speedMps + gainMps),
      courseRad: compass && travel ? compass.courseOf(travel) : fromGps.courseRad,
      longG: this.along.valueMps2 / GRAVITY_MPS2,
      latG: this.rightward.valueMps2 / GRAVITY_MPS2,
      leanDeg: mode === 'bike' ? this.leanRad / RAD_PER_DEG : null,
      usesMotion: true,
      speedLagS: this.speeds.lagS - this.positions.lagS,
      still:
        still ||
        (speedMps < STILL_SPEED_MPS && Math.abs(this.along.valueMps2) < STANDSTILL.idleMps2),
      stoodSinceS: sinceS === null ? null : sinceS - STANDSTILL.steadyS,
      movedOffS: this.standstill.movedOffS,
    };
  }

  private addPlace(fix: Fix): void {
    const { speeds, positions, still } = this;
    if (!positions.compass) positions.findNorth(fix, speeds.lagS, still);
    const { compass } = positions;
    this.sidewaysMissMps = (compass && !still ? speeds.addHeading(fix, compass) : null) ?? 0;
    positions.addPosition(fix);
    this.navigator.settle();
  }

  /** The level direction that longitudinal G is measured in: the path's, or the vehicle's when slow. */
  private gAxis(ahead: Vector | null): Vector {
    const { velocityMps, accelMps2 } = this.navigator;
    const travel: Vector = [velocityMps[0], velocityMps[1], 0];
    if (!ahead) {
      const isPushed = levelLength(accelMps2) > G_METER.pushedMps2;
      return this.still && !isPushed
        ? [0, 0, 0]
        : unit(plusScaled(travel, [accelMps2[0], accelMps2[1], 0], this.still ? 1 : 0));
    }
    const share = Math.min(1, levelLength(travel) / G_METER.pathAboveMps) ** 2;
    const path = scaled(unit(travel), dot(travel, ahead) < 0 && share < 1 ? -share : share);
    return unit(plusScaled(path, levelUnit(ahead), 1 - share));
  }

  private allowForRoughness(): void {
    const { covariance } = this.navigator;
    this.allowsForRoughness = true;
    covariance.addVariance(SPEED_LAG, GPS_AIDING.roughLagSigmaS ** 2);
    covariance.addVariance(POSITION_LAG, GPS_AIDING.roughPositionLagSigmaS ** 2);
    covariance.addVariance(SMOOTHING, GPS_AIDING.roughSmoothingSigma ** 2);
  }

  private judge(timeS: number, missMps: number): void {
    const { sinceS } = this.standstill;
    const isCatchingUp =
      sinceS !== null && sinceS > this.startS && timeS - sinceS < GPS_AIDING.longestLagS;
    if (isCatchingUp) return this.disagreement.end();
    if (this.disagreement.add(timeS, missMps, this.still, this.receiver.isRough)) {
      this.disagreesWithGps = !this.tryToRejoin(timeS);
    }
  }

  /** The first time, takes GPS's word for the speed and keeps all else that has been learned. */
  private tryToRejoin(timeS: number): boolean {
    const { ahead } = this.mount;
    const isRepeat = timeS - this.rejoinedS < ALIGNMENT.provenS;
    if (isRepeat || !ahead || this.reportedMps === null) return false;
    this.rejoinedS = timeS;
    this.disagreement.end();
    this.standstill.sinceS = null;
    const { navigator } = this;
    const gainedMps = dot(
      minus(navigator.velocityMps, navigator.history.at(timeS - this.speeds.lagS)),
      ahead,
    );
    const velocityMps = scaled(ahead, this.reportedMps + gainedMps);
    navigator.restartAt(velocityMps, GPS_AIDING.rejoinSigmaMps, ALIGNMENT.tiltSigmaRad);
    this.receiver.forgetNoise();
    return true;
  }
}
