import { dragRun, simulate } from '@/simulator';
import { DRIVING_CASES, SENSOR_CASES, tryCase } from '@/simulator/trials/runCases';

import { replay } from '../replay';
import { FRAME_PERIOD_S } from '../units';

const TRIALS = [
  ...Object.entries({ ...DRIVING_CASES, ...SENSOR_CASES }).map((named) => [...named, 'typical']),
  ...Object.entries(DRIVING_CASES).map((named) => [...named, 'rough']),
].map(([name, runCase, phone]) => ({ name, phone, runCase: { ...runCase, phone } }));

describe.each([1, 2, 3])('seed %d', (seed) => {
  test.each(TRIALS)('$name, $phone phone: right, or labelled inaccurate', ({ runCase }) => {
    const { faults, drives, misses } = tryCase(runCase, seed);
    expect(faults).toEqual([]);
    const wrongLabel = { must: false, may: null, never: true }[runCase.inaccurate ?? 'never'];
    expect(drives.filter((drive) => (drive.invalidReason !== null) === wrongLabel)).toEqual([]);
    // One launch in a hundred hides its first movement for a reading, whatever its band.
    const isWrong = ({ valid, error, band }) =>
      valid && !(Math.abs(error) < Math.max(2.5 * band, FRAME_PERIOD_S));
    expect(misses.filter(isWrong)).toEqual([]);
  });
});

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
