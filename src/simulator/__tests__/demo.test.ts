import { DRIVE_MODES } from '@/engine/options';
import { replay } from '@/engine/replay';
import { MPS_PER_MPH } from '@/engine/units';

import { DEMO_LAUNCH_S, demoDrive, demoSimulation } from '../demo';

const SEEDS = [1, 2, 3, 4, 5];

test.each(DRIVE_MODES)('the %s demo gives one sound drive and ends at a standstill', (mode) => {
  for (const seed of SEEDS) {
    const { truth } = demoSimulation(mode, { seed });
    const { drives } = replay(demoDrive(mode, { seed }), { mode });
    expect(truth.stateAt(truth.endS - 2).speedMps).toBe(0);
    expect(drives.map((drive) => drive.invalidReason)).toEqual([null]);
  }
});

test.each(SEEDS)('drag demo %d passes every mark, on the level', (seed) => {
  const [drive] = replay(demoDrive('drag', { seed }), { mode: 'drag' }).drives;
  expect(drive.measurements).toHaveLength(6);
  expect(drive.slopeWarning).toBe(false);
});

test.each([10, 60, 100, 200])('the brake demo stops from above %d mph', (mph) => {
  const entrySpeedMps = mph * MPS_PER_MPH;
  expect(demoSimulation('brake', { entrySpeedMps }).truth.brakeRuns(entrySpeedMps)).toHaveLength(1);
});

test.each(['lap', 'bike'] as const)('the %s demo lists laps 2 and 3', (mode) => {
  for (const seed of SEEDS) {
    const [{ laps }] = replay(demoDrive(mode, { seed }), { mode }).drives;
    expect(laps.map(({ index, valid }) => [index, valid])).toEqual([
      [2, true],
      [3, true],
    ]);
  }
});

test('the drag demo launches when it says, so that a start light can be timed to it', () => {
  expect(demoSimulation('drag').truth.dragRuns()[0].firstMovementS).toBeCloseTo(DEMO_LAUNCH_S, 1);
});
