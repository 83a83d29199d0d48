import { clamp } from '../../math/scalar';
import {
  integral,
  shifted,
  slopeAt,
  steps,
  stretchAt,
  valueAt,
  type Series,
} from '../../math/series';
import type { MotionUse, Sample } from '../../results';
import { motionUseOf } from '../../drives/DriveReport';
import type { Fix } from '../../readings';
import { FRAME_PERIOD_S, GRAVITY_MPS2 } from '../../units';
import { fitGpsOnly } from './fitGpsOnly';
import { fitWithMotion, isCoherent } from './fitWithMotion';
import { STATE } from './model';
import type { Onset } from './onset';
import type { Path } from './path';
import type { Pass } from './refine';
import { rippleOn } from './ripple';
import { withStraySpeedMended } from './straySpeed';
import { FIT } from './tuning';
import { unsmoothed } from './unsmoothed';
import type { RunWindow } from './window';

/** Stored G values are means over this much time each way. */
const G_REACH_S = 0.1;

/** The best fit that the readings allow. Null when they show no standstill. */
export function fitRun(window: RunWindow): RunFit | null {
  const withMotion = fitWithMotion(window);
  const sensorsDisagree = withMotion !== null && !isCoherent(withMotion.pass);
  const fitted =
    withMotion && !sensorsDisagree
      ? withMotion
      : fitGpsOnly(unsmoothed(withStraySpeedMended(window)));
  return fitted && new RunFit(window, fitted.pass, fitted.onset, sensorsDisagree);
}

/** A smoothed run and its uncertainty, in window time and measured from the standstill. */
export class RunFit {
  readonly speedMps: Series;
  readonly distanceM: Series;

  constructor(
    private readonly window: RunWindow,
    private readonly pass: Pass,
    readonly onset: Onset,
    /** The motion readings contradicted GPS, so the fit is from GPS alone. */
    readonly sensorsDisagree: boolean,
  ) {
    // Past the last fix, only motion readings carry the fit on, and not for long.
    const lastFixS = window.waypoints[window.waypoints.length - 1].timeS;
    const { sensed } = pass.problem.carrier;
    const endS = Math.max(
      lastFixS - Math.min(pass.guess.speedLagS, pass.guess.positionLagS),
      Math.min(sensed?.untilS ?? -Infinity, lastFixS + FIT.longestCoastS),
    );
    const count = Math.max(2, stretchAt(pass.guess.speedMps.timesS, endS) + 2);
    const cut = ({ timesS, values }: Series): Series => ({
      timesS: timesS.slice(0, count),
      values: values.slice(0, count),
    });
    const speedMps = cut(pass.guess.speedMps);
    const distanceM = cut(pass.guess.distanceM);
    const rippleMps = sensed && rippleOn(speedMps, sensed.speedVariance);
    this.speedMps = rippleMps ? shifted(speedMps, rippleMps, -1) : speedMps;
    this.distanceM = rippleMps ? shifted(distanceM, integral(rippleMps), -1) : distanceM;
  }

  get path(): Path {
    return this.pass.problem.path;
  }

  get usesMotion(): boolean {
    return this.pass.problem.carrier.sensed !== null;
  }

  /**
   * How far the fit puts the standstill from where the live filter felt it. A fit with motion
   * readings may well find a later stop that the filter missed.
   */
  get standstillMissS(): number {
    const { sensedEdgeS, originS, direction } = this.window;
    if (sensedEdgeS === null) return 0;
    const earlyS = sensedEdgeS - direction * (this.clockS(this.onset.timeS) - originS);
    return this.usesMotion ? earlyS : Math.abs(earlyS);
  }

  /** Window time on the engine's clock. Without motion readings, the positions are that clock. */
  clockS(timeS: number): number {
    const shiftS = this.usesMotion ? 0 : this.pass.guess.positionLagS;
    return this.window.originS + this.window.direction * (timeS + shiftS);
  }

  /** How unsure `clockS` is. */
  get clockSigmaS(): number {
    return this.usesMotion ? 0 : this.sigmaAt(0, [[STATE.positionLagS, 1]]);
  }

  /** The standard deviation of `speedWeight` × speed + `distanceWeight` × distance. */
  errorAt(timeS: number, speedWeight: number, distanceWeight: number): number {
    return this.sigmaAt(timeS, [
      [STATE.speedMps, speedWeight],
      [STATE.distanceM, distanceWeight],
    ]);
  }

  motionUseUntil(endS: number): MotionUse {
    const sensedS = this.pass.problem.carrier.sensed?.untilS ?? this.onset.timeS;
    return motionUseOf((sensedS - this.onset.timeS) / (endS - this.onset.timeS));
  }

  /** The 20 Hz samples from the standstill to `endS`, in the order in which they were driven. */
  samplesUntil(endS: number, fixes: readonly Fix[]): Sample[] {
    const { direction, plane } = this.window;
    const { guess, problem } = this.pass;
    const { sensed } = problem.carrier;
    const sidewaysMps = sensed && integral(sensed.sidewaysMps2);
    const offsetM = guess.pathOffsetM?.values[0] ?? 0;
    const fixTimesS = fixes.map((fix) => fix.timeS);
    const timesS = steps(this.onset.timeS, endS, FRAME_PERIOD_S);
    return (direction > 0 ? timesS : timesS.reverse()).map((timeS, i) => {
      const { eastM, northM } = this.path.pointAt(valueAt(this.distanceM, timeS) + offsetM);
      const gOf = (speed: Series | null, sign: number): number | null =>
        speed && sensed && timeS <= sensed.untilS
          ? (sign * slopeAt(speed, timeS, G_REACH_S)) / GRAVITY_MPS2
          : null;
      return {
        tMs: Math.round(i * FRAME_PERIOD_S * 1000),
        lat: plane.lat(northM),
        lon: plane.lon(eastM),
        speedMps: Math.max(0, valueAt(this.speedMps, timeS)),
        hAccM: fixes[stretchAt(fixTimesS, this.clockS(timeS))].hAccM,
        longG: gOf(this.speedMps, direction),
        latG: gOf(sidewaysMps, -direction),
        leanDeg: null,
      };
    });
  }

  private sigmaAt(timeS: number, weights: [state: number, weight: number][]): number {
    const { epochsS } = this.pass.problem;
    const nearest = Math.round((timeS - epochsS[0]) / (epochsS[1] - epochsS[0]));
    const epoch = clamp(nearest, 0, epochsS.length - 1);
    let variance = 0;
    for (const [a, weightA] of weights) {
      for (const [b, weightB] of weights) {
        variance += weightA * weightB * this.pass.smoothed.covariance(epoch, a, b);
      }
    }
    return Math.sqrt(Math.max(0, variance));
  }
}
