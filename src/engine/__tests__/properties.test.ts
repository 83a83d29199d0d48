import fc from 'fast-check';

import { dragRun, simulate } from '@/simulator';

import { replay } from '../replay';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const run = (conditions) => simulate({ seed: 5, script: [dragRun({ toMps: 30 })], ...conditions });
const zeroToSixtyMs = ({ readings }) =>
  replay(readings, { mode: 'drag' }).drives[0].measurements.find(({ kind }) => kind === '0_60')
    .timeMs;

test('a time does not depend on the mount, the place or the origin of the clock', () => {
  const expectedMs = zeroToSixtyMs(run({ phone: 'perfect' }));
  const conditions = fc.record({
    mount: fc.record({
      yawDeg: between(-180, 180),
      tiltDeg: between(0, 180),
      twistDeg: between(-180, 180),
    }),
    place: fc.record({
      lat: between(1, 75),
      lon: fc.oneof(between(-180, 180), fc.constant(179.9999)),
    }),
    clockOriginS: between(0, 2e9),
  });
  fc.assert(
    fc.property(conditions, (given) => {
      expect(
        Math.abs(zeroToSixtyMs(run({ ...given, phone: 'perfect' })) - expectedMs),
      ).toBeLessThan(5);
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('a live frame never depends on a later reading', () => {
  const { readings } = run({});
  const whole = replay(readings, { mode: 'drag' }).live;
  fc.assert(
    fc.property(fc.integer({ min: 50, max: readings.length }), (count) => {
      const { live } = replay(readings.slice(0, count), { mode: 'drag' });
      expect(live).toEqual(whole.slice(0, live.length));
    }),
    { seed: 2, numRuns: 10 },
  );
});

test('damaged readings never yield NaN', () => {
  const { readings } = run({});
  const damage = fc.array(
    fc.tuple(fc.nat(readings.length - 1), fc.nat(), fc.oneof(fc.double(), between(-50, 50))),
    {
      minLength: 5,
      maxLength: 30,
    },
  );
  fc.assert(
    fc.property(damage, fc.constantFrom('drag', 'brake', 'bike'), (changes, mode) => {
      const damaged = readings.map((reading) => ({ ...reading }));
      for (const [index, field, value] of changes) {
        const fields = Object.keys(damaged[index]).filter((name) => name !== 'kind');
        damaged[index][fields[field % fields.length]] = value;
      }
      let nonFinite = 0;
      JSON.stringify(replay(damaged, { mode }), (_key, value) => {
        if (typeof value === 'number' && !Number.isFinite(value)) nonFinite += 1;
        return value;
      });
      expect(nonFinite).toBe(0);
    }),
    { seed: 3, numRuns: 25 },
  );
});
