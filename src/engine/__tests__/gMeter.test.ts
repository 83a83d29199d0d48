import {
  corner,
  cruise,
  launch,
  makeCourse,
  Random,
  randomMount,
  sideStand,
  simulate,
  simulateLaps,
  wait,
} from '@/simulator';
import { liveErrors } from '@/simulator/trials/liveErrors';

import { replay } from '../replay';

const errorsOf = ({ readings, truth }, mode, fromS = 0) =>
  liveErrors(
    replay(readings, { mode }).live.filter(({ timeS }) => timeS > fromS),
    truth,
  );

test.each(Array.from({ length: 24 }, (_, i) => i))('mount %d shows the true G', (i) => {
  const mount = randomMount(new Random(i, 'mount'));
  const script = [wait(4), launch({ toMps: 20 }), corner(0.6, 3), corner(-0.6, 3)];
  const { longG, latG, gShare } = errorsOf(simulate({ seed: 1, mount, script }), 'free');
  expect(gShare).toBe(1);
  expect(Math.max(longG, latG)).toBeLessThan(0.035);
});

test.each(['roll', 'pitch', 'yaw'])('G is right within 10 s of a 30° slip in %s', (about) => {
  const course = makeCourse({ seed: 2, kind: 'circuit' });
  const drive = simulateLaps({
    seed: 2,
    course,
    laps: 0.7,
    mountSlip: { atS: 20, angleDeg: 30, about },
  });
  const { longG, latG, gShare } = errorsOf(drive, 'free', 30);
  expect(gShare).toBe(1);
  expect(Math.max(longG, latG)).toBeLessThan(0.05);
});

test('a step in G reaches half its size within 0.1 s', () => {
  const { readings, truth } = simulate({
    seed: 1,
    script: [wait(5), launch({ toMps: 15, rampS: 0.02 })],
  });
  const { firstMovementS } = truth.dragRuns()[0];
  const halfG = truth.stateAt(firstMovementS + 0.4).longG / 2;
  const shown = replay(readings, { mode: 'drag' }).live.find(({ longG }) => longG > halfG);
  expect(shown.timeS - firstMovementS).toBeLessThan(0.1);
});

test('lean holds through a long corner after calibrating on the side stand', () => {
  const script = [sideStand(5), wait(1), cruise(25, 3, 0.5), corner(0.84, 10)];
  const drive = simulate({ seed: 1, vehicle: 'superbike', script });
  expect(errorsOf(drive, 'bike', drive.truth.endS - 10).leanDeg).toBeLessThan(1.5);
});
