import { MPS_PER_MPH } from '@/engine/units';

import { brake, creep, cruise, launch, lift, reverse, turn, turnRound } from '../driving/moving';
import { doorShut, rockBack, sideStand, wait } from '../driving/parked';
import { brakeRun, dragRun, repeat } from '../driving/scripts';
import * as faults from '../faults';
import { simulate, type Scenario } from '../Simulation';
import { runTrial, type RunTrial } from './runTrial';

interface RunCase extends Partial<Omit<Scenario, 'seed'>> {
  mode: 'drag' | 'brake';
  /** Given the time of the launch, or of passing the entry speed. */
  damage?: (atS: number) => faults.Fault;
  /** Whether the result must be labelled inaccurate, or may be. Default: it must not. */
  inaccurate?: 'must' | 'may';
}

const ENTRY_MPS = 60 * MPS_PER_MPH;
const GO = [launch(), lift(1), brake({ g: 0.5 }), wait(3)];
const during = (atS: number, fromS: number, toS: number): faults.Span => ({
  fromS: atS + fromS,
  toS: atS + toS,
});

/** Runs as people drive them. */
export const DRIVING_CASES: Record<string, RunCase> = {
  'a door shut just before': { mode: 'drag', script: [wait(5), doorShut(), wait(1.2), ...GO] },
  'a GPS blip while parked': { mode: 'drag', damage: (atS) => faults.gpsBlip(atS - 2.5) },
  'creeping to the line': { mode: 'drag', script: [wait(5), creep(6), wait(1.8), ...GO] },
  'a long creep': { mode: 'drag', script: [wait(5), creep(30, 1.5), wait(3), ...GO] },
  'creeping up twice': {
    mode: 'drag',
    script: [wait(5), creep(8, 1.2), wait(2), creep(0.5), wait(2), ...GO],
  },
  'rolling to a stop': {
    mode: 'brake',
    inaccurate: 'may',
    script: [
      wait(5),
      launch({ toMps: 31 }),
      lift(1),
      brake({ toMps: 3 }),
      cruise(1.2, 1.5),
      brake({ g: 0.15 }),
      wait(5),
    ],
  },
  'reversing first': { mode: 'drag', script: [wait(5), reverse(25, 3), wait(3), ...GO] },
  'slow manual shifts': { mode: 'drag', vehicle: 'hatch', tuning: { shiftS: 1.2 } },
  'a gentle launch': { mode: 'drag', script: [dragRun({ throttle: 0.3, rampS: 0.8 })] },
  'lifting early': { mode: 'drag', script: [dragRun({ toMps: 30 })] },
  'a kart that never reaches 60': { mode: 'drag', vehicle: 'kart' },
  'a hill': { mode: 'drag', slopePct: 6 },
  'rolling hills': { mode: 'drag', hillsPct: 5 },
  'a bike off its side stand': {
    mode: 'drag',
    vehicle: 'superbike',
    script: [sideStand(5), wait(2), ...GO],
  },
  'a second run on the way back': {
    mode: 'drag',
    script: [wait(5), launch(), lift(1), turnRound(), wait(3), ...GO],
  },
  'a phone that slips at the launch': {
    mode: 'drag',
    script: [wait(6), ...GO],
    mountSlip: { atS: 6.5, angleDeg: 15 },
    inaccurate: 'may',
  },
  'ten runs in a row': { mode: 'drag', script: [repeat(10, dragRun({ toMps: 29 }))] },
  'three stops in a row': { mode: 'brake', script: [repeat(3, brakeRun(ENTRY_MPS))] },
  'a stop after a bend and a long cruise': {
    mode: 'brake',
    script: [
      wait(5),
      cruise(20, 5),
      turn(90, 120, 20),
      cruise(30, 40),
      brake(),
      rockBack(),
      wait(3),
    ],
  },
  'a stop without a standstill before it': {
    mode: 'brake',
    startSpeedMps: 30,
    script: [cruise(30, 12), brake(), rockBack(), wait(5)],
  },
  'a stop downhill': { mode: 'brake', slopePct: -6 },
  'driving on soon after the stop': {
    mode: 'brake',
    script: [wait(5), launch({ toMps: 31 }), lift(1), brake(), wait(1.5), cruise(10, 5), wait(3)],
  },
  'braking from just over the entry speed': {
    mode: 'brake',
    script: [wait(5), launch({ toMps: 24 }), cruise(ENTRY_MPS + 0.3, 8), brake(), wait(6)],
    inaccurate: 'may',
  },
  'driving on at once after the stop': {
    mode: 'brake',
    script: [wait(5), launch({ toMps: 31 }), lift(1), brake(), wait(0.5), cruise(10, 6)],
    inaccurate: 'may',
  },
  'slowing through the entry speed': {
    mode: 'brake',
    script: [wait(5), launch({ toMps: 31 }), brake({ toMps: 10 }), cruise(20, 10)],
  },
};

const SENSOR_TROUBLE: Record<string, Omit<RunCase, 'mode'>> = {
  'motion at 5 Hz': { sensors: { motionHz: 5 } },
  'motion at 100 Hz': { sensors: { motionHz: 100 } },
  'motion denied': { sensors: { motionHz: 0 } },
  'no gyroscope': { sensors: { hasGyro: false } },
  'motion stopping midway': { damage: (atS) => faults.missingMotion({ fromS: atS + 2 }) },
  'a speed that is filtered': { sensors: { lagKind: 'filter' } },
  'positions that lag too': { sensors: { positionLagS: 0.8 } },
  potholes: { sensors: { potholesPerKm: 10 } },
  'repeated fixes': { damage: () => faults.repeatedFixes() },
  'a fix on every row': { damage: () => faults.restampedFixes },
  'a stray timestamp': { damage: (atS) => faults.strayTimestamp('fix', atS + 1, 5) },
  'a knock just before': { damage: (atS) => faults.knock(atS - 0.4) },
  'motion frozen for a moment': { damage: (atS) => faults.frozenMotion(during(atS, -0.2, 0.4)) },
  'motion gone for a second': { damage: (atS) => faults.missingMotion(during(atS, 1, 2)) },
  'a filtered speed without motion': { sensors: { motionHz: 0, lagKind: 'filter', speedLagS: 1 } },
  'one speed too high without motion': {
    sensors: { motionHz: 0 },
    damage: (atS) => faults.wildFixes(during(atS, 1, 2), 0, 4),
  },
  'one speed too low without motion': {
    sensors: { motionHz: 0 },
    damage: (atS) => faults.wildFixes(during(atS, 2, 3), 0, -4),
  },
  'three speeds given as zero': { damage: (atS) => faults.speedlessFixes(during(atS, 5, 8), 0) },
  'late fixes': { damage: () => faults.lateFixes(2) },
  'batched fixes': { damage: () => faults.batchedFixes(4) },
  'fixes out of order': { damage: () => faults.outOfOrderFixes() },
  'a wild fix': { damage: (atS) => faults.wildFixes(during(atS, 1.5, 2.5), 80, 15) },
  'a speed given as zero': { damage: (atS) => faults.speedlessFixes(during(atS, 2, 3), 0) },
  'fixes without speed': { damage: () => faults.speedlessFixes() },
  'every speed given as zero': { damage: () => faults.speedlessFixes({}, 0) },
  'a fix at 0,0': {
    damage: (atS) => faults.zeroZeroFixes(during(atS, 1, 2)),
    inaccurate: 'must',
  },
  'a missed fix': { damage: (atS) => faults.missingFixes(during(atS, 1, 2)), inaccurate: 'must' },
  'GPS gone for good': {
    damage: (atS) => faults.missingFixes({ fromS: atS + 0.5 }),
    inaccurate: 'must',
  },
  'poor accuracy': { damage: (atS) => faults.poorAccuracy(during(atS, 0, 3)), inaccurate: 'must' },
  'a gyroscope that goes wrong': {
    damage: (atS) => faults.faultyGyro(20, { fromS: atS + 1 }),
    inaccurate: 'may',
  },
  'a gyroscope that is always wrong': { damage: () => faults.faultyGyro(), inaccurate: 'may' },
  'a clock that jumps back': {
    damage: (atS) => faults.clockJump(atS + 1, -3600),
    inaccurate: 'must',
  },
  'a clock that jumps on': { damage: (atS) => faults.clockJump(atS + 1, 3600), inaccurate: 'must' },
  'a clock that slips a little': {
    damage: (atS) => faults.clockJump(atS + 1, -0.5),
    inaccurate: 'may',
  },
  'a clock that steps on by a blink': {
    damage: (atS) => faults.clockJump(atS + 1, 0.12),
    inaccurate: 'must',
  },
  'a clock that steps back by a blink': {
    damage: (atS) => faults.clockJump(atS + 1, -0.2),
    inaccurate: 'must',
  },
  'a GPS clock that jumps alone': {
    damage: (atS) => faults.clockJump(atS + 1, 18, 'fix'),
    inaccurate: 'must',
  },
};

/** Sensors as they come, on a launch and on a stop. */
export const SENSOR_CASES: Record<string, RunCase> = Object.fromEntries(
  Object.entries(SENSOR_TROUBLE).flatMap(([name, trouble]) => [
    [`launch, ${name}`, { ...trouble, mode: 'drag' }],
    [`stop, ${name}`, { ...trouble, mode: 'brake' }],
  ]),
);

export function tryCase({ mode, damage, ...scenario }: RunCase, seed: number): RunTrial {
  const script = [mode === 'drag' ? dragRun() : brakeRun(ENTRY_MPS), wait(4)];
  const simulation = simulate({ seed, script, ...scenario });
  const { truth, readings } = simulation;
  if (!damage) return runTrial(simulation, { mode });
  const atS =
    mode === 'drag' ? truth.dragRuns()[0].firstMovementS : truth.brakeRuns(ENTRY_MPS)[0].entryS;
  return runTrial(simulation, { mode, readings: damage(atS)(readings) });
}
