import fc from 'fast-check';

import { demoDrive } from '@/simulator';

import { packReading, roundReading, unpackReadings } from '../packedReadings';
import { packSample, unpackSamples } from '../packedSamples';
import { RowPacker } from '../packing';

const number = fc
  .oneof(
    fc.double({ noNaN: true }),
    fc.maxSafeInteger(),
    fc.integer().map((thousandths) => thousandths / 1000),
  )
  .map((value) => value + 0);
const cell = fc.option(number);
const reading = fc.oneof(
  fc.record({
    kind: fc.constant('fix'),
    timeS: number,
    lat: number,
    lon: number,
    altM: cell,
    speedMps: cell,
    headingDeg: cell,
    hAccM: cell,
  }),
  fc.record({
    kind: fc.constant('motion'),
    timeS: number,
    ax: number,
    ay: number,
    az: number,
    gx: cell,
    gy: cell,
    gz: cell,
  }),
);

function pack(readings) {
  const packer = new RowPacker();
  readings.forEach((each) => packReading(packer, each));
  return packer.take();
}

test('any readings come back exactly, however they are split into blocks', () => {
  fc.assert(
    fc.property(fc.array(fc.array(reading)), (blocks) => {
      expect(unpackReadings(blocks.map(pack).join(''))).toEqual(blocks.flat());
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a phone’s rounded readings take under 20 characters each', () => {
  const readings = [...demoDrive('drag')].map(roundReading);
  expect(pack(readings).length / readings.length).toBeLessThan(20);
});

test('samples keep a centimetre, a thousandth of a g and their engine values', () => {
  const sample = {
    tMs: 50,
    lat: -33.123456789,
    lon: 179.99999994,
    speedMps: 26.82249,
    hAccM: null,
    longG: -0.45678,
    latG: 0.00004,
    leanDeg: null,
  };
  const engine = { rpm: 6250, boostKpa: -61.3, coolantC: 92, throttlePct: null };
  const packer = new RowPacker();
  packSample(packer, sample, engine);
  packSample(packer, { ...sample, tMs: 100 }, null);

  const stored = {
    ...sample,
    lat: -33.1234568,
    lon: 179.9999999,
    speedMps: 26.822,
    longG: -0.457,
    latG: 0,
  };
  expect(unpackSamples(packer.take())).toEqual([
    { ...stored, ...engine },
    { ...stored, tMs: 100, rpm: null, boostKpa: null, coolantC: null, throttlePct: null },
  ]);
});

test.each(['!~~~', '!#(1.5'])('the damaged text %s is refused', (packed) => {
  expect(() => unpackReadings(packed)).toThrow('damaged');
});
