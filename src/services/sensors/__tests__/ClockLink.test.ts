import { ClockLink } from '../ClockLink';

/** Observes one reading a second, and gives the offset afterwards. */
function observe(link, delaysS, { fromS = 0, steady = false, stampOriginS = 5000 } = {}) {
  delaysS.forEach((delayS, second) =>
    link.observe(stampOriginS + fromS + second, fromS + second + delayS, steady),
  );
  return link.timeS(stampOriginS);
}

const newLink = () => new ClockLink({ windowS: 5, jumpS: 2, longestDelayS: 20, warmUpReadings: 2 });

test('the least delayed reading sets the offset', () => {
  expect(observe(newLink(), [0.3, 0.05, 0.9, 0.2])).toBeCloseTo(0.05, 6);
});

test('while steady, neither late nor early readings move it by more than a few ms', () => {
  const link = newLink();
  observe(link, [0.3, 0.3]);

  expect(observe(link, Array(30).fill(1.5), { fromS: 2, steady: true })).toBeCloseTo(0.3, 2);
  expect(observe(link, Array(30).fill(0.01), { fromS: 32, steady: true })).toBeCloseTo(0.3, 2);
});

test('a stale first reading is not held on to, even when steady from the start', () => {
  expect(observe(newLink(), [1.9, 0.1, 0.1], { steady: true })).toBeCloseTo(0.1, 6);
});

test('a clock that stood still during sleep is picked up at the first reading after it', () => {
  const link = newLink();
  observe(link, [0.1, 0.1]);

  expect(observe(link, [0.1], { fromS: 600, steady: true, stampOriginS: 4500 })).toBeCloseTo(
    0.1,
    6,
  );
});

test.each([3600, -3600])('a jump of %d s is followed within two windows', (jumpS) => {
  const link = newLink();
  observe(link, [0.1, 0.1]);

  const jumped = { fromS: 2, steady: true, stampOriginS: 5000 + jumpS };
  expect(observe(link, Array(10).fill(0.1), jumped)).toBeCloseTo(0.1, 6);
});

test('a backlog that lasts long enough to pass for a jump leaves no error behind', () => {
  const link = newLink();
  const draining = [4.3, 3.6, 2.9, 2.2, 1.5, 0.8, 0.1];
  const delaysS = [0.1, 0.1, ...Array(12).fill(5), ...draining];

  expect(observe(link, delaysS, { steady: true })).toBeCloseTo(0.1, 2);
});
