import type { LocalPlane } from '@/engine/math/LocalPlane';
import type { Fix } from '@/engine/readings';

import { courseDeg, lerpPath, type PathPoint } from '../body';
import { TICK_S, approach } from '../curves';
import type { Random } from '../Random';
import type { GpsModel } from './phones';

/** Enough for any lag and latency, at 100 ticks a second. */
const HISTORY_TICKS = 1024;
const DRIFT_TIME_S = 120;
/** Keeps the drift smooth from fix to fix, as a receiver's own filter does. */
const DRIFT_SMOOTHING_S = 15;
const SPEED_DRIFT_TIME_S = 3;
const RESIDUAL_FADE_S = 3;
const SLOWEST_HEADING_MPS = 0.5;
const TIMESTAMP_JITTER_S = 0.003;

/** An error that wanders about zero over minutes. */
class Drift {
  private wander: number;
  private value: number;

  constructor(
    private readonly deviation: number,
    private readonly random: Random,
  ) {
    this.wander = this.value = random.normal(deviation);
  }

  after(periodS: number): number {
    const kept = Math.exp(-periodS / DRIFT_TIME_S);
    this.wander =
      this.wander * kept + this.random.normal(this.deviation * Math.sqrt(1 - kept ** 2));
    this.value += (this.wander - this.value) * (1 - Math.exp(-periodS / DRIFT_SMOOTHING_S));
    return this.value;
  }
}

type Velocity = Pick<PathPoint, 'speedMps' | 'headingRad'>;

export class GpsReceiver {
  /** When the next fix arrives, since the drive began. */
  dueS = 0;

  private takenS = 0;
  private count = 0;
  private ticks = 0;
  private readonly firstS: number;
  private readonly path: PathPoint[] = [];
  private readonly smoothed: PathPoint[] = [];
  private readonly drifts: Drift[];
  private last: Fix | null = null;
  private residualMps = 0;
  private speedDriftMps = 0;

  constructor(
    private readonly model: GpsModel,
    private readonly plane: LocalPlane,
    private readonly random: Random,
    private readonly speedDrift: Random,
  ) {
    const perAxisM = model.positionDriftM / Math.SQRT2;
    this.drifts = [perAxisM, perAxisM, model.altDriftM].map((size) => new Drift(size, random));
    this.firstS = random.between(0.1, 1) / model.gpsHz;
    this.schedule();
  }

  /** Called with every tick, in order. */
  observe(point: PathPoint): void {
    if (this.model.lagKind === 'filter') {
      const before = this.smoothed[(this.ticks - 1) % HISTORY_TICKS] ?? point;
      this.smoothed[this.ticks % HISTORY_TICKS] = {
        ...point,
        speedMps: approach(before.speedMps, point.speedMps, this.model.speedLagS),
        headingRad: approach(before.headingRad, point.headingRad, this.model.speedLagS),
      };
    }
    this.path[this.ticks % HISTORY_TICKS] = point;
    this.ticks += 1;
  }

  /** The fix that is due. */
  read(): Fix {
    const { model, random, plane, takenS } = this;
    const position = this.recall(this.path, takenS - model.positionLagS);
    const velocity =
      model.lagKind === 'filter'
        ? this.recall(this.smoothed, takenS)
        : this.recall(this.path, takenS - model.speedLagS);
    const [eastM, northM, upM] = this.drifts.map((drift) => drift.after(1 / model.gpsHz));
    const fix: Fix = {
      kind: 'fix',
      timeS: takenS,
      lat: plane.lat(position.northM + northM + random.normal(model.positionNoiseM)),
      lon: plane.lon(position.eastM + eastM + random.normal(model.positionNoiseM)),
      altM: position.altM + upM + random.normal(model.altNoiseM),
      speedMps: this.speedMps(velocity),
      headingDeg: this.headingDeg(velocity),
      hAccM: model.hAccM + random.within(model.positionNoiseM),
    };
    if (random.chance(model.speedRepeatChance) && this.last) {
      fix.speedMps = this.last.speedMps;
      fix.headingDeg = this.last.headingDeg;
    }
    this.last = fix;
    this.schedule();
    return fix;
  }

  private speedMps(velocity: Velocity): number {
    const { model, random } = this;
    const speedMps = Math.abs(velocity.speedMps);
    if (speedMps > SLOWEST_HEADING_MPS) {
      this.residualMps = model.residualSpeedMps * random.between(0.4, 1);
      return Math.max(0, speedMps + this.speedErrorMps() + random.normal(model.speedNoiseMps));
    }
    // Even a noisy receiver settles when it stands.
    const noiseMps = random.normal(Math.min(model.speedNoiseMps, 0.08));
    const shownMps = Math.max(this.residualMps, speedMps + noiseMps);
    this.residualMps *= Math.exp(-1 / model.gpsHz / RESIDUAL_FADE_S);
    return shownMps;
  }

  private speedErrorMps(): number {
    const kept = Math.exp(-1 / this.model.gpsHz / SPEED_DRIFT_TIME_S);
    const freshMps = this.speedDrift.normal(this.model.speedDriftMps * Math.sqrt(1 - kept ** 2));
    return (this.speedDriftMps = this.speedDriftMps * kept + freshMps);
  }

  private headingDeg({ speedMps, headingRad }: Velocity): number | null {
    if (Math.abs(speedMps) < SLOWEST_HEADING_MPS) return null;
    const errorRad = this.random.normal(this.model.speedNoiseMps / Math.abs(speedMps));
    return courseDeg({ speedMps, headingRad: headingRad + errorRad });
  }

  private schedule(): void {
    const { model, random } = this;
    const jitterS = random.within(TIMESTAMP_JITTER_S / model.gpsHz);
    this.takenS = this.firstS + this.count / model.gpsHz + jitterS;
    this.dueS = this.takenS + model.gpsLatencyS * random.between(0.7, 1.3);
    this.count += 1;
  }

  private recall(history: PathPoint[], timeS: number): PathPoint {
    const position = Math.max(0, timeS / TICK_S);
    const tick = Math.floor(position);
    const next = Math.min(tick + 1, this.ticks - 1);
    return lerpPath(history[tick % HISTORY_TICKS], history[next % HISTORY_TICKS], position - tick);
  }
}
