import { dragRun, simulate } from '@/simulator';
import { DRIVING_CASES, SENSOR_CASES, tryCase } from '@/simulator/trials/runCases';

import { replay } from '../replay';

test.each(Object.entries({ ...DRIVING_CASES, ...SENSOR_CASES }))(
  '%s: right, or labelled inaccurate',
  (_name, runCase) => {
    const { faults, drives, misses } = tryCase(runCase, 1);
    expect(faults).toEqual([]);
    const wrongLabel = { must: false, may: null, never: true }[runCase.inaccurate ?? 'never'];
    expect(drives.filter((drive) => (drive.invalidReason !== null) === wrongLabel)).toEqual([]);
    expect(misses.filter((miss) => miss.valid && !(Math.abs(miss.error) < 2 * miss.band))).toEqual(
      [],
    );
  },
);

test.each([0.35, -0.2])('a launch %d s after green has that reaction time', (reactionS) => {
  const { readings, truth } = simulate({ seed: 3, script: [dragRun()] });
  const greenLightS = truth.dragRuns()[0].firstMovementS - reactionS;
  const [drive] = replay(readings, { mode: 'drag' }, greenLightS).drives;
  const reaction = drive.measurements.find(({ kind }) => kind === 'reaction');
  expect(Math.abs(reaction.timeMs - 1000 * reactionS)).toBeLessThan(40);
});

test.each([
  [0, false],
  [5, true],
])('on a slope of %d%% the warning is %s', (slopePct, warns) => {
  const { readings } = simulate({ seed: 4, slopePct, script: [dragRun()] });
  expect(replay(readings, { mode: 'drag' }).drives[0].slopeWarning).toBe(warns);
});
