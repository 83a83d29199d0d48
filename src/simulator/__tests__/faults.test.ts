import {
  batchedFixes,
  clockJump,
  faultyGyro,
  gpsBlip,
  lateFixes,
  missingFixes,
  missingMotion,
  outOfOrderFixes,
  poorAccuracy,
  repeatedFixes,
  simulate,
  speedlessFixes,
  wait,
  wildFixes,
  withFaults,
  zeroZeroFixes,
  type Fault,
} from '..';
import { fixesOf, metresBetween, motionOf } from './support';

const { readings } = simulate({ seed: 1, phone: 'perfect', script: [wait(12)] });
const clean = fixesOf(readings);
const fifth = { fromS: clean[4].timeS, toS: clean[5].timeS };
const fixesWith = (fault: Fault) => fixesOf(withFaults(readings, fault));

/** How long after its timestamp each fix arrives, going by the motion reading before it. */
function delaysS(fault: Fault) {
  const damaged = withFaults(readings, fault);
  return fixesOf(damaged).map(
    (fix) => motionOf(damaged.slice(0, damaged.indexOf(fix))).at(-1)!.timeS - fix.timeS,
  );
}

test('a fault changes only its span, and never the original', () => {
  const before = structuredClone(readings);
  const damaged = fixesWith(wildFixes(fifth, 80));
  expect(metresBetween(damaged[4], clean[4])).toBeCloseTo(80, 1);
  expect(damaged.filter((fix, i) => fix !== clean[i])).toHaveLength(1);
  expect(readings).toEqual(before);
});

test('fixes can be repeated, lost or spoilt', () => {
  expect(fixesWith(repeatedFixes({ every: 3 }))).toHaveLength(16);
  expect(fixesWith(missingFixes(fifth))).toEqual(clean.filter((_, i) => i !== 4));
  expect(fixesWith(zeroZeroFixes(fifth))[4]).toMatchObject({ lat: 0, lon: 0 });
  expect(fixesWith(speedlessFixes(fifth))[4]).toMatchObject({ speedMps: null });
  expect(fixesWith(poorAccuracy(fifth))[4]).toMatchObject({ hAccM: 12 });
  expect(fixesWith(gpsBlip(fifth.fromS))[4]).toMatchObject({ speedMps: 1.5 });
});

test('fixes can come late, in batches or out of order', () => {
  expect(delaysS(lateFixes(2))[3]).toBeCloseTo(2, 0);
  const [first, second, third] = delaysS(batchedFixes(3));
  expect([first - second, second - third].map(Math.round)).toEqual([1, 1]);
  expect(fixesWith(outOfOrderFixes()).slice(2, 6)).toEqual([2, 4, 3, 5].map((i) => clean[i]));
});

test('motion can stop or have a faulty gyro', () => {
  expect(motionOf(withFaults(readings, missingMotion({ fromS: 6 })))).toHaveLength(120);
  expect(motionOf(withFaults(readings, faultyGyro(60)))[0].gz).toBeCloseTo(Math.PI / 3);
});

test('the clock can jump for one kind of reading', () => {
  const damaged = withFaults(readings, clockJump(fifth.fromS, -3600, 'fix'));
  expect(fixesOf(damaged)[4].timeS).toBe(clean[4].timeS - 3600);
  expect(motionOf(damaged)).toEqual(motionOf(readings));
});
