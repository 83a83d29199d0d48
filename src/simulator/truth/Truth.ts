import type { GeoLine } from '@/engine/laps/types';
import type { LocalPlane } from '@/engine/math/LocalPlane';
import { clamp } from '@/engine/math/scalar';
import { GRAVITY_MPS2, RAD_PER_DEG } from '@/engine/units';

import { courseDeg, lerpPath, type PathPoint } from '../body';
import { TICK_S } from '../curves';
import { trueBrakeRuns, trueDragRuns, type TrueBrakeRun, type TrueDragRun } from './runs';
import { TruePath } from './TruePath';

interface TrueState {
  lat: number;
  lon: number;
  altM: number;
  /** Travelled since the drive began. */
  distanceM: number;
  /** Never negative. */
  speedMps: number;
  reversing: boolean;
  headingDeg: number;
  /** Toward the vehicle's front. */
  longG: number;
  /** Positive in a right turn, as is `leanDeg`. */
  latG: number;
  /** A bike's lean or a car's body roll. */
  leanDeg: number;
}

interface Crossing {
  timeS: number;
  /** Whether the line's first end was on the vehicle's left. */
  firstEndOnLeft: boolean;
}

/** What really happened. Times are on the readings' clock. */
export class Truth {
  private readonly path: TruePath;

  constructor(
    points: Iterable<PathPoint>,
    private readonly plane: LocalPlane,
    readonly startS: number,
  ) {
    this.path = new TruePath(points, startS);
  }

  get endS(): number {
    return this.path.timeAt(this.path.length - 1);
  }

  stateAt(timeS: number): TrueState {
    const { path, plane } = this;
    const position = clamp((timeS - this.startS) / TICK_S, 0, path.length - 1);
    const tick = Math.min(Math.floor(position), path.length - 2);
    const point = lerpPath(path.pointAt(tick), path.pointAt(tick + 1), position - tick);
    return {
      lat: plane.lat(point.northM),
      lon: plane.lon(point.eastM),
      altM: point.altM,
      distanceM: point.odometerM,
      speedMps: Math.abs(point.speedMps),
      reversing: point.speedMps < 0,
      headingDeg: courseDeg(point),
      longG: point.longMps2 / GRAVITY_MPS2,
      latG: point.latMps2 / GRAVITY_MPS2,
      leanDeg: point.rollRad / RAD_PER_DEG,
    };
  }

  /** One for each launch from a standstill. */
  dragRuns({ rollout = false }: { rollout?: boolean } = {}): TrueDragRun[] {
    return trueDragRuns(this.path, rollout);
  }

  /** One for each stop from above the entry speed. */
  brakeRuns(entrySpeedMps: number): TrueBrakeRun[] {
    return trueBrakeRuns(this.path, entrySpeedMps);
  }

  /** Every pass through the line, either way, counting those within `marginM` of its ends. */
  crossings(line: GeoLine, marginM = 0): Crossing[] {
    const { path, plane } = this;
    const [fromEastM, fromNorthM] = [plane.eastM(line.lon1), plane.northM(line.lat1)];
    const eastM = plane.eastM(line.lon2) - fromEastM;
    const northM = plane.northM(line.lat2) - fromNorthM;
    const lengthM = Math.hypot(eastM, northM);
    const east = (tick: number): number => path.value('eastM', tick) - fromEastM;
    const north = (tick: number): number => path.value('northM', tick) - fromNorthM;

    const crossings: Crossing[] = [];
    let before = north(0) * eastM - east(0) * northM;
    for (let tick = 1; tick < path.length; tick++) {
      const after = north(tick) * eastM - east(tick) * northM;
      if (before < 0 !== after < 0) {
        const at = tick - 1 + before / (before - after);
        const alongM = (east(at) * eastM + north(at) * northM) / lengthM;
        if (alongM >= -marginM && alongM <= lengthM + marginM) {
          crossings.push({ timeS: path.timeAt(at), firstEndOnLeft: before < 0 });
        }
      }
      before = after;
    }
    return crossings;
  }
}
