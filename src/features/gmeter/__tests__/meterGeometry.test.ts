import fc from 'fast-check';

import { NO_SIGNAL_FRAME } from '@/features/gauges/FrameFeed';

import { gScaleFor } from '../gScale';
import { cloudPath, meterGeometry, plotG } from '../meterGeometry';

const meter = meterGeometry({ width: 300, height: 300 }, 1.5, 1, true);
const fromCentre = (longG, latG) => {
  const { x, y } = plotG(meter, longG, latG);
  return [x - 150, y - 150].map((px) => Math.round((100 * px) / meter.radius) + 0);
};

test('a launch is up, braking down and a right turn right', () => {
  expect(fromCentre(0, 0)).toEqual([0, 0]);
  expect(fromCentre(0.75, 0)).toEqual([0, -50]);
  expect(fromCentre(-1.5, 0)).toEqual([0, 100]);
  expect(fromCentre(0, 0.75)).toEqual([50, 0]);
});

test('more G than the scale holds stops at the rim, in its own direction', () => {
  expect(fromCentre(-8, -6)).toEqual([-60, 80]);
});

test('the scale suits the vehicle and grows to hold the peaks', () => {
  const { peaks } = NO_SIGNAL_FRAME;
  expect(gScaleFor('car', peaks).maxG).toBe(1.2);
  expect(gScaleFor('kart', peaks).maxG).toBe(2);
  expect(gScaleFor('car', { ...peaks, brakeG: 1.3 }).maxG).toBe(1.5);
  expect(gScaleFor('car', { ...peaks, gripG: [2.4] }).maxG).toBe(3);
});

test('the numbers stay inside the box and outside the rim, at any size', () => {
  const side = fc.integer({ min: 130, max: 1000 });
  fc.assert(
    fc.property(side, side, fc.constantFrom(1, 2), (width, height, fontScale) => {
      const { centre, radius, corners } = meterGeometry({ width, height }, 1.2, fontScale, true);
      for (const box of Object.values(corners)) {
        expect(Math.min(box.left, box.top)).toBeGreaterThan(-0.01);
        expect(box.left + box.width).toBeLessThan(width + 0.01);
        expect(box.top + box.height).toBeLessThan(height + 0.01);
        const gapX = Math.abs(box.left + box.width / 2 - centre.x) - box.width / 2;
        const gapY = Math.abs(box.top + box.height / 2 - centre.y) - box.height / 2;
        expect(Math.hypot(gapX, gapY)).toBeGreaterThan(radius - 0.01);
      }
    }),
    { seed: 1 },
  );
});

test('the plot of a long drive has no more dots than one of its laps', () => {
  const lap = Array.from({ length: 500 }, (_, i) => ({
    longG: Math.cos(i / 7),
    latG: Math.sin(i / 11),
  }));
  const day = [{ longG: null, latG: null }, ...Array(100).fill(lap).flat()];
  expect(cloudPath(meter, lap).split('M').length).toBeGreaterThan(300);
  expect(cloudPath(meter, day)).toBe(cloudPath(meter, lap));
});
