import { scheduleLights } from '../lightSchedule';

test.each([
  [0, 1.5],
  [0.5, 2.5],
  [1, 3.5],
])('a chance of %s puts green %s s after the first amber', (chance, delayS) => {
  const { ambersS, greenS } = scheduleLights(chance);
  expect(greenS - ambersS[0]).toBeCloseTo(delayS);
});

test('the ambers give no hint of when green comes', () => {
  const earliest = scheduleLights(0);
  expect(scheduleLights(1).ambersS).toEqual(earliest.ambersS);
  expect(Math.max(...earliest.ambersS)).toBeLessThan(earliest.greenS);
});
