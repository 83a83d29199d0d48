import { brake, cruise, repeat, simulate, turn, wait } from '@/simulator';
import { missingMotion, speedlessFixes } from '@/simulator/faults';
import { liveErrors } from '@/simulator/trials/liveErrors';

import { mean } from '../math/series';
import { replay } from '../replay';

const BLOCK = [cruise(12, 8, 0.12), turn(90, 15, 5), cruise(10, 10, 0.12), brake({ g: 0.15 })];
const errorsAfter = (fromS, readings, truth) =>
  liveErrors(
    replay(readings, { mode: 'free' }).live.filter(({ timeS }) => timeS > fromS),
    truth,
  );

test('town drives keep their speed with a shaky holder and poor GPS', () => {
  const sensors = { gyroNoiseRadPerS: 0.15, speedLagS: 1.7, positionLagS: 1, hAccM: 9 };
  const script = [wait(5), repeat(3, ...BLOCK, wait(4), cruise(1.5, 4, 0.08))];
  const errors = [1, 2, 3, 4, 5, 6].map((seed) => {
    const { readings, truth } = simulate({ seed, phone: 'rough', hillsPct: 5, sensors, script });
    return errorsAfter(0, readings, truth);
  });
  expect(mean(errors.map(({ speedMps }) => speedMps))).toBeLessThan(0.7);
  expect(errors.filter(({ gShare }) => gShare < 1)).toEqual([]);
});

test('a drive that begins on the move finds the mount at its first turn', () => {
  const script = [cruise(12, 4), ...BLOCK, wait(1), ...BLOCK];
  const { readings, truth } = simulate({ seed: 5, startSpeedMps: 12, script });
  const { speedMps, longG, gShare } = errorsAfter(30, readings, truth);
  expect(gShare).toBe(1);
  expect(speedMps).toBeLessThan(0.2);
  expect(longG).toBeLessThan(0.035);
});

test('a slip that the gyroscope misses is put right at the next stop', () => {
  const script = [wait(5), ...BLOCK, wait(12), ...BLOCK];
  const mountSlip = { atS: 10, angleDeg: 20, overS: 0.3 };
  const { readings, truth } = simulate({ seed: 6, mountSlip, script });
  const unseen = missingMotion({ fromS: 9.95, toS: 10.35 })(readings);
  const { speedMps, longG, gShare } = errorsAfter(truth.endS - 30, unseen, truth);
  expect(gShare).toBe(1);
  expect(speedMps).toBeLessThan(0.3);
  expect(longG).toBeLessThan(0.035);
});

test('a GPS-only drive whose speeds all say zero goes by its positions', () => {
  const script = [wait(5), ...BLOCK, wait(5)];
  const { readings, truth } = simulate({ seed: 7, sensors: { motionHz: 0 }, script });
  const { drives } = replay(speedlessFixes({}, 0)(readings), { mode: 'free' });
  expect(drives).toHaveLength(1);
  expect(drives[0].distanceM).toBeGreaterThan(0.9 * truth.stateAt(truth.endS).distanceM);
});
