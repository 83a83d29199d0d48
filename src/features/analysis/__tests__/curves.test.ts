import { max, min } from 'd3-array';
import fc from 'fast-check';

import { aDrive, aLap, eastwardSamples } from '../../../../__integration__/support/storedDrives';
import { chartLayout } from '../chartLayout';
import { steadyPositions } from '../steadyPositions';
import { indexAt, stretchEnd, stretchesOf } from '../stretch';
import { thinCurve } from '../thinCurve';

const SPEED = { of: (sample) => sample.speedMps, formatTick: String, minimumRange: [0, 10] };
const layoutOf = (stretches) => chartLayout(stretches, SPEED, { width: 320, height: 150 }, 'm');

test('a thinned curve keeps its ends and extremes, in order', () => {
  const values = fc.array(fc.integer(), { minLength: 1, maxLength: 2000, size: 'max' });
  fc.assert(
    fc.property(values, fc.integer({ min: 1, max: 300 }), (all, columns) => {
      const indices = thinCurve(all, columns);
      const kept = indices.map((index) => all[index]);
      expect([min(kept), max(kept)]).toEqual([min(all), max(all)]);
      expect([indices[0], indices.at(-1)]).toEqual([0, all.length - 1]);
      expect(indices).toEqual([...indices].sort((a, b) => a - b));
      expect(indices.length).toBeLessThanOrEqual(2 * columns + 2);
    }),
    { seed: 1 },
  );
});

test('an hour’s chart draws a top speed that lasted one sample', () => {
  const samples = eastwardSamples(3600, (timeS) => (timeS === 1234.55 ? 61.5 : 30));
  const { curves, y, xTicks } = layoutOf(stretchesOf(aDrive(), samples));

  expect(curves[0].length).toBeLessThan(600);
  expect(y.invert(min(curves[0], (point) => point.y))).toBeCloseTo(61.5, 6);
  expect(xTicks.map((tick) => tick.label)).toEqual(['0 min', '10', '20', '30', '40', '50', '60']);
});

test('a drive of one sample still has a chart', () => {
  const { curves } = layoutOf(
    stretchesOf(
      aDrive(),
      eastwardSamples(0, () => 0),
    ),
  );
  expect(Object.values(curves[0][0]).every(Number.isFinite)).toBe(true);
});

describe('a lap over the best one', () => {
  const best = aLap(2, [10_000], { startS: 105, isBest: true });
  const slow = aLap(3, [20_000], { startS: 115 });
  const drive = aDrive({ mode: 'lap', startS: 100, laps: [best, slow] });
  const samples = eastwardSamples(40, (timeS) => (timeS <= 15 ? 30 : 16));

  test('lines up by distance, although the laps summed to different lengths', () => {
    const [lap, reference] = stretchesOf(drive, samples, slow);
    const halfway = stretchEnd(lap) / 2;

    expect(stretchEnd(lap)).toBeCloseTo(300);
    expect(stretchEnd(reference)).toBeCloseTo(300);
    expect(lap.samples[indexAt(lap, halfway)].tMs - lap.startMs).toBe(10_000);
    expect(reference.samples[indexAt(reference, halfway)].tMs - reference.startMs).toBe(5000);
  });

  test('is the lap alone when it is the best', () => {
    expect(stretchesOf(drive, samples, best)).toHaveLength(1);
  });

  test('is the whole drive when the lap’s samples are missing', () => {
    expect(stretchesOf(drive, samples.slice(0, 50), slow)).toMatchObject([{ axis: 'time' }]);
  });
});

test('a GPS-only route loses its once-a-second sawtooth, and a fused one is left alone', () => {
  const straight = eastwardSamples(10, () => 20);
  const jagged = straight.map((sample, i) => ({ ...sample, lat: 48 + ((i % 20) - 9.5) * 1e-6 }));
  const steadied = steadyPositions(aDrive({ motionUse: 'none' }), jagged);

  for (let i = 10; i < 190; i++) {
    expect(steadied[i].lat).toBeCloseTo(48, 9);
    expect(steadied[i].lon).toBeCloseTo(straight[i].lon, 4);
  }
  expect(steadyPositions(aDrive(), jagged)).toBe(jagged);
});
