import { GRAVITY_MPS2 } from '@/engine/units';

import { FixMerger } from '../FixMerger';
import { MotionMerger } from '../MotionMerger';

const METRES_PER_DEG = 111_000;

const location = (second, coords = {}) => ({
  timestamp: 1.8e12 + second * 1000,
  coords: {
    latitude: 50,
    longitude: 8,
    altitude: 100,
    altitudeAccuracy: 4,
    accuracy: 3,
    speed: 10,
    heading: 90,
    ...coords,
  },
});

describe('fixes', () => {
  test('iOS’s −1 is unknown, its 0 is a value, and an invalid position is dropped', () => {
    const fixes = new FixMerger('ios').add(
      [
        location(0, { speed: -1, heading: -1, altitudeAccuracy: -1 }),
        location(1, { speed: 0, heading: 0 }),
        location(2, { accuracy: -1 }),
      ],
      'task',
      2,
      false,
    );

    expect(fixes).toMatchObject([
      { speedMps: null, headingDeg: null, altM: null },
      { speedMps: 0, headingDeg: 0, altM: 100 },
    ]);
  });

  test('Android’s 0 is a standstill unless the position is clearly moving', () => {
    const zeros = { speed: 0, heading: 0 };
    const fixes = new FixMerger('android').add(
      [
        location(0, zeros),
        location(1, { ...zeros, latitude: 50 + 1 / METRES_PER_DEG }),
        location(2, { ...zeros, latitude: 50 + 20 / METRES_PER_DEG }),
      ],
      'watcher',
      2,
      false,
    );

    expect(fixes.map((fix) => fix.speedMps)).toEqual([0, 0, null]);
    expect(fixes.map((fix) => fix.headingDeg)).toEqual([null, null, null]);
  });

  test('fixes that are handed over late, one by one, keep their own times', () => {
    const merger = new FixMerger('android');
    const timesS = Array.from({ length: 60 }, (_, second) => {
      const arrivalS = second < 10 ? second : Math.max(second, 35);
      return merger.add([location(second)], 'task', arrivalS, second > 5)[0].timeS;
    });

    timesS.forEach((timeS, second) => expect(timeS).toBeCloseTo(second, 2));
  });

  test('on iOS the watcher, which may snap to roads, only stands in for a silent task', () => {
    const merger = new FixMerger('ios');
    const fixes = [0, 1, 2, 3, 4, 5].flatMap((second) => [
      ...merger.add([location(second, { longitude: 9 })], 'watcher', second, true),
      ...(second < 3
        ? merger.add([location(second, { altitude: 147 })], 'task', second, true)
        : []),
    ]);

    expect(fixes.map(({ lon, altM }) => [lon, altM])).toEqual([
      [9, null],
      [8, 147],
      [8, 147],
      [9, 147],
      [9, 147],
    ]);
  });
});

describe('motion', () => {
  function sense(merger, zAt, gyroUntilS) {
    const readings = [];
    for (let step = 0; step < 100; step++) {
      const timestamp = 7000 + step / 100;
      if (step / 100 < gyroUntilS) merger.addRotation({ x: 0, y: 0, z: 0.5, timestamp });
      const reading = merger.addAcceleration(
        { x: 0, y: 0, z: zAt(step), timestamp },
        step / 100,
        false,
      );
      if (reading) readings.push(reading);
    }
    return readings.slice(1);
  }

  test.each([
    ['iOS', -1],
    ['Android', 1],
  ])('face up on %s is +1 g, with the gyroscope’s sign kept', (_system, sign) => {
    const [reading] = sense(new MotionMerger(sign), () => sign, 1);
    expect(reading).toMatchObject({ az: GRAVITY_MPS2, gz: 0.5 });
  });

  test('100 Hz is averaged to 50 Hz, so vibration does not alias', () => {
    const readings = sense(new MotionMerger(1), (step) => (step % 2 ? 1.5 : 0.5), 1);

    expect(readings).toHaveLength(49);
    expect(new Set(readings.map((reading) => reading.az))).toEqual(new Set([GRAVITY_MPS2]));
  });

  test.each([
    ['the app stalls for 3.5 s', { silentFromS: 13.5, stallFromS: 10, stallToS: 13.5 }],
    [
      'the app is busy for 1.4 s as a locked phone’s sensors come back',
      { silentFromS: 10, stallFromS: 600, stallToS: 601.4 },
    ],
  ])('readings keep their own times when %s', (_when, { silentFromS, stallFromS, stallToS }) => {
    const merger = new MotionMerger(1);
    const errorsS = [];
    for (let step = 0; step < (stallToS + 10) * 100; step++) {
      const takenS = step / 100;
      if (takenS >= silentFromS && takenS < stallFromS) continue;
      const arrivalS = takenS < stallFromS ? takenS : Math.max(takenS, stallToS);
      const acceleration = { x: 0, y: 0, z: 1, timestamp: 7000 + takenS };
      const reading = merger.addAcceleration(acceleration, arrivalS, takenS > 5);
      if (reading) errorsS.push(Math.abs(reading.timeS - takenS));
    }

    expect(errorsS.reduce((a, b) => Math.max(a, b))).toBeLessThan(0.011);
  });

  test('a gyroscope that has gone silent is unknown, not its last value', () => {
    expect(sense(new MotionMerger(1), () => 1, 0.3).at(-1).gz).toBeNull();
  });
});
