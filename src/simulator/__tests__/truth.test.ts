import fc from 'fast-check';

import { METRES_PER_FOOT, MPS_PER_MPH } from '@/engine/units';

import {
  VEHICLES,
  brake,
  brakeRun,
  creep,
  cruise,
  dragRun,
  openRoad,
  repeat,
  reverse,
  simulate,
  turnRound,
  wait,
  type Step,
  type VehicleName,
} from '..';
import { metresBetween, timesFrom } from './support';

const SIXTY_MPS = 60 * MPS_PER_MPH;

/** Exactly 5 m/s² from the end of the first tick, so every mark has a closed form. */
const steadyLaunch: Step = function* (chassis) {
  chassis.launches += 1;
  while (chassis.speedMps < 70) {
    chassis.tick(5);
    yield;
  }
};
const steadyMs = (feet: number) => 1000 * Math.sqrt((2 * feet * METRES_PER_FOOT) / 5);

describe('a drag run’s truth', () => {
  const { truth } = simulate({
    seed: 1,
    clockOriginS: 500,
    slopePct: -3,
    script: [wait(2), steadyLaunch],
  });

  test('matches the closed form', () => {
    const [{ marks, firstMovementS, timeToSpeedMs }] = truth.dragRuns();
    const halfTickMs = 5;
    expect(truth.stateAt(firstMovementS).speedMps).toBeCloseTo(0, 9);
    expect(truth.stateAt(firstMovementS + 0.005).speedMps).toBeGreaterThan(0.01);
    expect(marks['0_60']!.timeMs).toBeCloseTo((1000 * SIXTY_MPS) / 5 + halfTickMs, 3);
    expect(timeToSpeedMs(10)).toBeCloseTo(2000 + halfTickMs, 3);
    expect(marks.quarter!.timeMs).toBeCloseTo(steadyMs(1320) + halfTickMs, 1);
    expect(marks['60ft']!.trapSpeedMps).toBeCloseTo((5 * steadyMs(60)) / 1000, 3);
    expect(marks.eighth!.trapSpeedMps).toBeCloseTo(
      (2.5 * (steadyMs(594) + steadyMs(660))) / 1000,
      3,
    );
    expect(marks.quarter!.slopePct).toBeCloseTo(-3, 6);
  });

  test('starts the clock and the marks 1 ft on with rollout', () => {
    const [{ marks }] = truth.dragRuns({ rollout: true });
    expect(marks.quarter!.timeMs).toBeCloseTo(steadyMs(1321) - steadyMs(1), 0);
  });

  test.each<[VehicleName, number, number]>([
    ['hatch', 6, 8],
    ['sports', 3.3, 4.4],
    ['electric', 2.9, 3.9],
    ['superbike', 2.8, 3.7],
  ])('has a believable 0-60 in a %s', (vehicle, fastestS, slowestS) => {
    for (let seed = 0; seed < 10; seed++) {
      const [{ marks }] = simulate({ seed, vehicle, script: [dragRun()] }).truth.dragRuns();
      expect(marks['0_60']!.timeMs).toBeGreaterThan(fastestS * 1000);
      expect(marks['0_60']!.timeMs).toBeLessThan(slowestS * 1000);
    }
  });

  test('has no 0-60 in a kart', () => {
    const [{ marks }] = simulate({
      seed: 1,
      vehicle: 'kart',
      script: [dragRun()],
    }).truth.dragRuns();
    expect(Object.keys(marks)).toEqual(['0_30', '60ft', 'eighth', 'quarter']);
  });

  test('counts launches alone, and the way back has the opposite slope', () => {
    const script = [repeat(10, creep(2), wait(1), reverse(3), dragRun(), turnRound())];
    const runs = simulate({ seed: 1, slopePct: 3, script }).truth.dragRuns();
    expect(runs).toHaveLength(10);
    runs.forEach(({ marks }, i) => expect(marks.quarter!.slopePct).toBeCloseTo(i % 2 ? -3 : 3, 1));
  });
});

describe('a stop’s truth', () => {
  test('is the distance from the entry speed', () => {
    const script = [cruise(40, 1), brake({ g: 1 }), wait(1)];
    const { truth } = simulate({ seed: 1, tuning: { dragPerM: 0 }, script });
    const [stop] = truth.brakeRuns(SIXTY_MPS);
    expect(stop.distanceM).toBeCloseTo(SIXTY_MPS ** 2 / (2 * 9.80665), 2);
    expect(metresBetween(truth.stateAt(stop.entryS), truth.stateAt(stop.stopS))).toBeCloseTo(
      stop.distanceM,
      2,
    );
  });

  test('leaves out slowing without stopping', () => {
    const slowing = [cruise(30, 1), brake({ toMps: 10 }), cruise(10, 3)];
    expect(simulate({ seed: 1, script: slowing }).truth.brakeRuns(SIXTY_MPS)).toEqual([]);
  });
});

test('speed is the integral of G, and position of speed, in any vehicle', () => {
  const vehicles = fc.constantFrom(...(Object.keys(VEHICLES) as VehicleName[]));
  fc.assert(
    fc.property(fc.integer(), vehicles, (seed, vehicle) => {
      const script = [reverse(3), brakeRun(15), turnRound(), wait(1)];
      const { truth } = simulate({ seed, vehicle, hillsPct: 4, script });
      let [speedMps, distanceM] = [truth.stateAt(0).speedMps * -1, 0];
      for (const timeS of timesFrom(0, truth.endS, 0.01)) {
        speedMps += truth.stateAt(timeS + 0.005).longG * 9.80665 * 0.01;
        distanceM += metresBetween(truth.stateAt(timeS), truth.stateAt(timeS + 0.01));
      }
      expect(speedMps).toBeCloseTo(0, 2);
      expect(distanceM).toBeCloseTo(truth.stateAt(truth.endS).distanceM, 1);
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('a seed always gives the same drive, and another seed another', () => {
  const readingsOf = (seed: number) => simulate({ seed, script: [dragRun()] }).readings;
  expect(readingsOf(5)).toEqual(readingsOf(5));
  expect(readingsOf(5)[0]).not.toEqual(readingsOf(6)[0]);
});

test('an endless road is made as it is read, and never turns back', () => {
  let westmostLon = -Infinity;
  const place = { lat: 45, lon: 0 };
  for (const reading of simulate({ seed: 1, place, script: [openRoad(Infinity)] }).stream()) {
    if (reading.timeS > 900) break;
    if (reading.kind !== 'fix' || reading.timeS < 60) continue;
    expect(reading.lon).toBeGreaterThan(westmostLon);
    westmostLon = reading.lon - 1e-4;
  }
  expect(westmostLon).toBeGreaterThan(0.1);
});
