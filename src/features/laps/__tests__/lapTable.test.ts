import { aLap } from '../../../../__integration__/support/storedDrives';
import { lapTable } from '../lapTable';

test('a flawed lap sets no best sector and is no part of the ideal lap', () => {
  const { entries, idealMs } = lapTable([
    aLap(2, [20_000, 21_000, 19_500]),
    aLap(3, [20_200, 20_000, 19_800], { isBest: true }),
    aLap(4, [20_100, 9000, 19_900], { valid: false, flaw: 'short_cut' }),
  ]);

  expect(entries.map((entry) => entry.gapMs)).toEqual([500, 0, -11_000]);
  expect(entries.map((entry) => entry.bestSectors)).toEqual([
    [true, false, true],
    [false, true, false],
    [false, false, false],
  ]);
  expect(idealMs).toBe(59_500);
});

test('without a valid lap there is no gap and no ideal lap', () => {
  const table = lapTable([aLap(2, [1, 2, 3], { valid: false, flaw: 'pit_stop' })]);
  expect(table).toMatchObject({ entries: [{ gapMs: null }], idealMs: null });
});
