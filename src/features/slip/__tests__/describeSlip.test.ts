import { bestLines } from '@/features/garage/bestLines';
import { sharedLines } from '@/features/sharing/sharedLines';

import {
  aDrive,
  aLap,
  aMeasurement,
  KMH,
  MPH,
} from '../../../../__integration__/support/storedDrives';
import { describeSlip } from '../describeSlip';
import { driveCaveats } from '../driveCaveats';

const split = (label, ms) => ({ label, ms, bandMs: 60 });
const dragRun = (values = {}, valid = true) =>
  aDrive({
    measurements: [
      aMeasurement('quarter', { timeMs: 13_900, timeBandMs: 30, trapSpeedMps: 44.704, valid }),
      aMeasurement('0_30', { timeMs: 2100, splits: [split('0–20 mph', 1400)], valid }),
      aMeasurement('0_60', {
        timeMs: 5420,
        timeBandMs: 48,
        valid,
        splits: [split('0–100 km/h', 5700), split('0–20 mph', 1400), split('0–40 km/h', 1700)],
      }),
    ],
    ...values,
  });
const bestsOf = (measurements, rest = {}) => ({ measurements, splits: [], laps: [], ...rest });
const labels = (lines) => lines.map((line) => line.label);

test('in mph, 0–60 leads and each split is listed once', () => {
  const { headline, sections, splits } = describeSlip(dragRun(), { units: MPH });

  expect(headline).toMatchObject({ label: '0–60 mph', value: '5.42 s', band: '±0.05 s' });
  expect(labels(sections[0].lines)).toEqual(['0–30 mph', '0–60 mph']);
  expect(sections[1].lines).toMatchObject([{ label: '1/4 mile', detail: 'Trap 100.0 mph' }]);
  expect(splits).toEqual([{ label: '0–20 mph', value: '1.40 s' }]);
});

test('in km/h, 0–100 leads and is compared with its own best', () => {
  const bests = bestsOf([], { splits: [{ label: '0–100 km/h', timeMs: 5800, rollout: false }] });
  const { headline, splits } = describeSlip(dragRun(), { units: KMH, bests });

  expect(headline).toMatchObject({ label: '0–100 km/h', value: '5.70 s', band: '±0.06 s' });
  expect(headline.comparison).toEqual({ text: 'Best by 0.10 s', isBest: true });
  expect(labels(splits)).toEqual(['0–40 km/h', '0–100 km/h']);
  expect(labels(bestLines(bests, KMH))).toEqual(['0–100 km/h']);
  expect(bestLines(bests, MPH)).toEqual([]);
});

test('a run is ranked only against valid runs with the same rollout', () => {
  const bests = bestsOf([
    { kind: '0_60', rollout: true, timeMs: 5100 },
    { kind: '0_60', rollout: false, timeMs: 5422 },
  ]);
  const standing = (drive) => describeSlip(drive, { units: MPH, bests }).headline.comparison?.text;

  expect(standing(dragRun())).toBe('Equals the best');
  expect(standing(dragRun({ rollout: true }))).toBe('0.32 s off the best');
  expect(standing(dragRun({ invalidReason: 'fix_gap' }, false))).toBeUndefined();
});

test('a stop is ranked only against stops from the same speed', () => {
  const stop = { distanceM: 38.1, distanceBandM: 0.5, entrySpeedMps: 26.8224 };
  const drive = aDrive({ mode: 'brake', measurements: [aMeasurement('brake', stop)] });
  const bests = bestsOf([
    { kind: 'brake', distanceM: 9, entrySpeedMps: 13.4112 },
    { kind: 'brake', distanceM: 39.624, entrySpeedMps: 26.8224 },
  ]);

  expect(describeSlip(drive, { units: MPH, bests }).headline).toEqual({
    label: 'Braking distance',
    value: '125.0 ft',
    band: '±1.7 ft',
    detail: 'From 60 mph',
    comparison: { text: 'Best by 5.0 ft', isBest: true },
  });
});

test('a start before green is a red light and never a best', () => {
  const drive = aDrive({ measurements: [aMeasurement('reaction', { timeMs: -120 })] });
  const bests = bestsOf([{ kind: 'reaction', timeMs: 300 }]);

  expect(describeSlip(drive, { units: MPH, bests }).sections[0].lines).toEqual([
    { label: 'Reaction', value: 'Red light', detail: '0.12 s early' },
  ]);
});

test.each([
  ['bike', [], 'Max lean', '44°'],
  ['bike', [aLap(2, [30_000, 35_000], { isBest: true })], 'Best lap', '1:05.00'],
  ['drift', [], 'Max lateral G', '1.10 g'],
  ['free', [], 'Top speed', '100 mph'],
])('a %s drive with laps %# leads with what it is for', (mode, laps, label, value) => {
  const { headline } = describeSlip(aDrive({ mode, laps }), { units: MPH });
  expect(headline).toMatchObject({ label, value });
});

test('an image lists each result once and leaves a hidden one out', () => {
  const drive = dragRun();
  drive.measurements[2] = aMeasurement('0_60', { withheld: true });
  const slip = describeSlip(drive, { units: KMH });

  expect(slip.headline).toMatchObject({ label: '0–60 mph', value: null });
  expect(labels(sharedLines(slip, []))).toEqual(['0–30 mph', '1/4 mile', 'Top speed']);
});

test('caveats give the reason, the slope and missing sensors, and a clean drive has none', () => {
  const drive = aDrive({
    invalidReason: 'fix_gap',
    slopeWarning: true,
    slopePct: -3.14,
    motionUse: 'partial',
  });

  expect(driveCaveats(drive).map((caveat) => caveat.message)).toEqual([
    'Inaccurate: GPS dropped out for over a second.',
    expect.stringContaining('3.1% downhill'),
    expect.stringContaining('for part of this drive'),
  ]);
  expect(driveCaveats(aDrive())).toEqual([]);
});
