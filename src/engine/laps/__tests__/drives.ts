import { judge } from '../../../../tools/bench/laps/judge';
import { LocalPlane } from '@/engine/math/LocalPlane';
import { cheapest, steps } from '@/engine/math/series';
import type { EngineOptions } from '@/engine/options';
import { replay } from '@/engine/replay';
import {
  makeCourse,
  simulateLaps,
  withFaults,
  type CourseKind,
  type Fault,
  type RaceCourse,
  type Session,
} from '@/simulator';

import type { GeoLine } from '../types';

export const SEED = 1;

const LENGTHS_M = { circuit: 1500, kart: 600, figureEight: 1100 };

export const courseOf = (kind: CourseKind, reversed = false) =>
  makeCourse({ seed: SEED, kind, lengthM: LENGTHS_M[kind], reversed });

export const GPS_ONLY = { motionHz: 0 };

/** Simulates a session, of three timed laps by GPS alone unless told otherwise, and replays it. */
export function drive(
  session: Partial<Session>,
  faults: Fault[] = [],
  options: Partial<EngineOptions> = {},
) {
  const simulation = simulateLaps({
    seed: SEED,
    course: courseOf('circuit'),
    laps: 4.4,
    sensors: GPS_ONLY,
    ...session,
  });
  const readings = withFaults(simulation.readings, ...faults);
  const outcome = replay(readings, { mode: 'lap', ...options });
  const [{ laps, course }] = outcome.drives;
  const { truth } = simulation;
  return {
    ...judge(truth, readings, outcome),
    truth,
    live: outcome.live,
    laps,
    course: course!,
    flaws: laps.map((lap) => lap.flaw),
  };
}

export type Drive = ReturnType<typeof drive>;

export const worst = (errors: number[]) => Math.max(...errors.map(Math.abs));

/** Where a line's middle is: how far round the course in laps, and how far off its centre line. */
export function placeOf(line: GeoLine, { centreLine, place }: RaceCourse) {
  const plane = new LocalPlane(place.lat, place.lon);
  const eastM = plane.eastM((line.lon1 + line.lon2) / 2);
  const northM = plane.northM((line.lat1 + line.lat2) / 2);
  const offM = (distanceM: number) => {
    const point = centreLine.pointAt(distanceM);
    return Math.hypot(point.eastM - eastM, point.northM - northM);
  };
  const distanceM = cheapest(steps(-100, centreLine.lengthM - 101, 0.5), offM);
  return { lapShare: distanceM / centreLine.lengthM, offM: offM(distanceM) };
}

/** The listed laps are the true ones, with these labels, and the best is the quickest valid one. */
export function expectLaps(result: Drive, flaws: Drive['flaws'], withinS = 0.15) {
  expect(result.flaws).toEqual(flaws);
  expect([result.falseLaps, result.missedLaps]).toEqual([0, 0]);
  expect(worst(result.lapErrorsS)).toBeLessThan(withinS);
  const valid = result.laps.filter((lap) => lap.valid);
  expect(result.laps.filter((lap) => lap.isBest)).toEqual([cheapest(valid, (lap) => lap.timeMs)]);
}

export const CLEAN = [null, null, null];
