import type { GeoLine } from '@/engine/laps/types';
import { LocalPlane } from '@/engine/math/LocalPlane';

import { Random } from '../Random';
import { randomPlace, type Place } from '../Simulation';
import { LAYOUTS, type CourseKind } from './layouts';
import { Loop, type Corner } from './Loop';

interface CourseOptions {
  seed: number;
  /** Default: circuit. */
  kind?: CourseKind;
  /** Roughly. */
  lengthM?: number;
  /** The same road, driven the other way. */
  reversed?: boolean;
  place?: Place;
}

export interface RaceCourse {
  kind: CourseKind;
  place: Place;
  centreLine: Loop;
  /** How far right of the main straight the pit lane runs. Negative is left. */
  pitLaneRightM: number;
  /** A line 20 m wide across the road, a share of a lap from the main straight's middle. */
  lineAt: (lapShare: number) => GeoLine;
}

const LINE_HALF_WIDTH_M = 10;

export function makeCourse(options: CourseOptions): RaceCourse {
  const { seed, kind = 'circuit', reversed = false } = options;
  const random = new Random(seed, 'course');
  const layout = LAYOUTS[kind];
  const drawnPlace = randomPlace(random);
  const drawnLengthM = random.between(layout.lengthsM[0], layout.lengthsM[1]);
  const { place = drawnPlace, lengthM = drawnLengthM } = options;
  const turnRad = random.angleRad();
  const mirror = random.pick([1, -1]);

  const placed = (corner: Corner): Corner => ({
    eastM: mirror * corner.eastM * Math.cos(turnRad) + corner.northM * Math.sin(turnRad),
    northM: corner.northM * Math.cos(turnRad) - mirror * corner.eastM * Math.sin(turnRad),
    radiusM: corner.radiusM,
  });
  const [first, second, ...rest] = layout.corners(lengthM, random).map(placed);
  const centreLine = new Loop(
    reversed ? [second, first, ...rest.reverse()] : [first, second, ...rest],
  );

  const plane = new LocalPlane(place.lat, place.lon);
  return {
    kind,
    place,
    centreLine,
    pitLaneRightM: layout.pitLaneM * mirror * (reversed ? 1 : -1),
    lineAt: (lapShare) => {
      const left = centreLine.pointAt(lapShare * centreLine.lengthM, -LINE_HALF_WIDTH_M);
      const right = centreLine.pointAt(lapShare * centreLine.lengthM, LINE_HALF_WIDTH_M);
      return {
        lat1: plane.lat(left.northM),
        lon1: plane.lon(left.eastM),
        lat2: plane.lat(right.northM),
        lon2: plane.lon(right.eastM),
      };
    },
  };
}
