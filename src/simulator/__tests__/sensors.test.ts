import { GRAVITY_MPS2, RAD_PER_DEG } from '@/engine/units';

import {
  MOUNTS,
  brake,
  corner,
  cruise,
  doorShut,
  dragRun,
  launch,
  rockBack,
  sideStand,
  simulate,
  spin,
  wait,
  type Scenario,
} from '..';
import { intoTurnedAxes, transform, turnAbout, type Vector } from '../rotation';
import { phoneFromVehicle } from '../sensors/mounts';
import { fixesOf, mean, metresBetween, motionOf, rms } from './support';

const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const unit = (vector: Vector) => vector.map((x) => x / (Math.hypot(...vector) || 1)) as Vector;

/** Plain inertial navigation from a level start, which shares no step with the simulator. */
function deadReckoningErrorsMps(scenario: Omit<Scenario, 'seed'>) {
  const drive = simulate({ seed: 3, phone: 'perfect', sensors: { motionHz: 100 }, ...scenario });
  const motion = motionOf(drive.readings);
  const headingRad = drive.truth.stateAt(0).headingDeg * RAD_PER_DEG;
  const world: Vector[] = [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ];
  let axes = world.map((axis) =>
    transform(phoneFromVehicle(drive.mount), transform(intoTurnedAxes(headingRad, 0, 0), axis)),
  );
  let [northMps, eastMps] = [0, 0];
  return motion.slice(1).map((now, i) => {
    const before = motion[i];
    const stepS = now.timeS - before.timeS;
    const rate: Vector = [before.gx! + now.gx!, before.gy! + now.gy!, before.gz! + now.gz!];
    const turn = turnAbout(unit(rate), (-Math.hypot(...rate) / 2) * stepS);
    axes = axes.map((axis) => transform(turn, axis));
    northMps += dot(axes[0], [now.ax, now.ay, now.az]) * stepS;
    eastMps += dot(axes[1], [now.ax, now.ay, now.az]) * stepS;
    const { speedMps, headingDeg } = drive.truth.stateAt(now.timeS + stepS / 2);
    return Math.hypot(
      northMps - speedMps * Math.cos(headingDeg * RAD_PER_DEG),
      eastMps - speedMps * Math.sin(headingDeg * RAD_PER_DEG),
    );
  });
}

describe('perfect motion readings integrate back to the true velocity', () => {
  const corners = [wait(1), launch({ toMps: 25 }), corner(0.8, 4), corner(-0.8, 4), brake()];
  test.each<[string, Omit<Scenario, 'seed'>]>([
    ['a drag run with gear changes', { vehicle: 'hatch', script: [dragRun()] }],
    ['a car that rolls', { script: corners }],
    ['a bike that leans', { vehicle: 'superbike', script: corners }],
    ['a drift', { tuning: { slipDegPerG: 40 }, script: corners }],
    ['a spin', { script: [wait(1), launch({ toMps: 25 }), spin(), wait(1)] }],
    ['a slipping mount', { script: corners, mountSlip: { atS: 6, angleDeg: 30 } }],
  ])('%s', (_name, scenario) => {
    expect(Math.max(...deadReckoningErrorsMps(scenario))).toBeLessThan(0.06);
  });
});

describe('the motion sensors', () => {
  const perfect = { seed: 1, phone: 'perfect', mount: MOUNTS.flat } as const;

  test.each([
    ['flat', [0, 0, 1]],
    ['upright', [0, 1, 0]],
    ['sideways', [-1, 0, 0]],
  ] as const)('read 1 g upward at rest when %s', (name, up) => {
    const [{ ax, ay, az }] = motionOf(
      simulate({ ...perfect, mount: MOUNTS[name], script: [wait(1)] }).readings,
    );
    [ax, ay, az].forEach((value, i) => expect(value / GRAVITY_MPS2).toBeCloseTo(up[i], 6));
  });

  test('feel a right turn to the right, and turning clockwise', () => {
    const drive = simulate({ ...perfect, script: [cruise(20, 1), corner(0.5, 5)] });
    const last = motionOf(drive.readings).at(-1)!;
    expect(drive.truth.stateAt(last.timeS).latG).toBeCloseTo(0.5, 2);
    expect(last.ax / GRAVITY_MPS2).toBeCloseTo(0.52, 1);
    expect(last.gz).toBeCloseTo((-0.5 * GRAVITY_MPS2) / 20, 2);
  });

  test('feel nothing sideways on a balanced bike', () => {
    const script = [cruise(25, 1), corner(Math.tan(40 * RAD_PER_DEG), 10)];
    const drive = simulate({ ...perfect, vehicle: 'superbike', script });
    const last = motionOf(drive.readings).at(-1)!;
    expect(drive.truth.stateAt(last.timeS).leanDeg).toBeCloseTo(40, 1);
    expect(last.ax).toBeCloseTo(0, 2);
  });

  test('see a slope and a side stand as tilt', () => {
    const [onHill] = motionOf(simulate({ ...perfect, slopePct: 5, script: [wait(1)] }).readings);
    expect(onHill.ay / onHill.az).toBeCloseTo(0.05, 4);
    const parked = motionOf(
      simulate({ ...perfect, vehicle: 'superbike', script: [sideStand(3)] }).readings,
    );
    expect(Math.atan2(parked[0].ax, parked[0].az) / RAD_PER_DEG).toBeCloseTo(12, 3);
    expect(parked.at(-1)!.ax).toBeCloseTo(0, 1);
  });

  test.each([
    ['a door shut', doorShut()],
    ['rock-back', rockBack()],
  ])('feel %s above the start trigger, while the vehicle goes nowhere', (_name, step) => {
    const script = [wait(1), step, wait(1)];
    const drive = simulate({ ...perfect, sensors: { motionHz: 100 }, script });
    const forward = motionOf(drive.readings).map(({ ay }) => ay);
    expect(Math.max(...forward.map(Math.abs))).toBeGreaterThan(0.15 * GRAVITY_MPS2);
    expect(mean(forward)).toBeCloseTo(0, 2);
    expect(drive.truth.stateAt(drive.truth.endS).distanceM).toBe(0);
  });

  test('are jolted by potholes', () => {
    const script = [cruise(25, 40)];
    const drive = simulate({ ...perfect, sensors: { potholesPerKm: 5 }, script });
    const hardest = Math.max(...motionOf(drive.readings).map(({ az }) => az));
    expect(hardest).toBeGreaterThan(2 * GRAVITY_MPS2);
  });

  test.each([0, 5, 20, 100])('come in order at %d Hz', (motionHz) => {
    const { readings } = simulate({ seed: 1, sensors: { motionHz }, script: [wait(20)] });
    const times = motionOf(readings).map(({ timeS }) => timeS);
    expect(times.length / 20).toBeCloseTo(motionHz, 0);
    expect(times).toEqual([...times].sort((a, b) => a - b));
  });

  test('have the same errors in any mount', () => {
    const [flat, other] = [MOUNTS.flat, undefined].map((mount) =>
      motionOf(simulate({ seed: 1, mount, script: [dragRun()] }).readings),
    );
    const size = ({ ax, ay, az }: (typeof flat)[number]) => Math.hypot(ax, ay, az);
    expect(rms(flat.map((reading, i) => size(reading) - size(other[i])))).toBeLessThan(1e-9);
  });
});

describe('GPS', () => {
  test('gives positions on time and speeds late', () => {
    const sensors = { speedLagS: 1.2 };
    const { readings, truth } = simulate({
      seed: 2,
      phone: 'perfect',
      sensors,
      script: [dragRun()],
    });
    for (const fix of fixesOf(readings)) {
      expect(metresBetween(fix, truth.stateAt(fix.timeS))).toBeLessThan(1e-6);
      expect(fix.speedMps).toBeCloseTo(truth.stateAt(fix.timeS - 1.2).speedMps, 6);
    }
  });

  test('trails a steady change by the same lag when it filters', () => {
    const sensors = { speedLagS: 0.5, lagKind: 'filter' } as const;
    const script = [cruise(40, 0, 0.1)];
    const { readings, truth } = simulate({ seed: 2, phone: 'perfect', sensors, script });
    const fix = fixesOf(readings)[20];
    expect(fix.speedMps).toBeCloseTo(truth.stateAt(fix.timeS - 0.5).speedMps, 2);
  });

  test('arrives after motion readings with later times', () => {
    const { readings } = simulate({ seed: 2, sensors: { gpsLatencyS: 0.1 }, script: [wait(10)] });
    const overtaken = readings.filter((reading, i) => reading.timeS < readings[i - 1]?.timeS);
    expect(overtaken).toEqual(fixesOf(readings));
  });

  test.each([
    ['typical', 0.08, 0],
    ['rough', 0.6, 0.25],
  ] as const)('of a %s phone scatters by %d m/s', (phone, scatterMps, repeatShare) => {
    const { readings, truth } = simulate({ seed: 4, phone, script: [cruise(20, 600)] });
    const fixes = fixesOf(readings).slice(20);
    const repeats = fixes.filter((fix, i) => fix.speedMps === fixes[i - 1]?.speedMps);
    const offM = rms(fixes.map((fix) => metresBetween(fix, truth.stateAt(fix.timeS))));
    expect(rms(fixes.map((fix) => fix.speedMps! - 20)) / scatterMps).toBeCloseTo(1, 0);
    expect(repeats.length / fixes.length).toBeCloseTo(repeatShare, 1);
    expect(offM).toBeGreaterThan(0.5);
    expect(offM).toBeLessThan(4);
  });

  test('crosses the 180° meridian', () => {
    const { readings } = simulate({
      seed: 1,
      place: { lat: -17, lon: 179.999 },
      start: { eastM: 0, northM: 0, headingRad: Math.PI / 2 },
      script: [dragRun()],
    });
    expect(fixesOf(readings)[0].lon).toBeCloseTo(180, 1);
    expect(fixesOf(readings).at(-1)!.lon).toBeCloseTo(-180, 1);
  });
});
