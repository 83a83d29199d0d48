import { MPS_PER_MPH } from '@/engine/units';

import { createChannel, shareOf } from '../channels';
import { FrameFeed, HISTORY_S, NO_SIGNAL_FRAME } from '../FrameFeed';
import { LAST_SECTORS, MODE_FIGURES, MODE_SLOTS } from '../modeFigures';

const SETUP = {
  mode: 'drag',
  units: { speed: 'mph', distance: 'ft' },
  vehicleType: 'car',
  entrySpeedMps: 60 * MPS_PER_MPH,
  driveStartS: null,
  lastMeasurements: [],
  timesHidden: false,
};
const METRIC = { units: { speed: 'kmh', distance: 'm' } };
const frameWith = (changes) => ({ ...NO_SIGNAL_FRAME, calibration: 'calibrated', ...changes });
const words = ({ label, value, unit }) => `${label} ${value} ${unit}`.trim();
const tiles = (mode, frame, setup = {}) =>
  MODE_SLOTS.map((slot) =>
    words(MODE_FIGURES[mode][slot](frameWith(frame), { ...SETUP, mode, ...setup })),
  );
const channel = (name, setup = {}) =>
  createChannel(name, { ...SETUP, ...setup }, { maxG: 1.5, ringStepG: 0.5 });

describe('the mode’s three numbers', () => {
  const dragging = (marksMs) => ({ run: { kind: 'drag', elapsedMs: 3240, marksMs, splits: [] } });

  test('Drag runs its clock and then shows the latest marks', () => {
    expect(tiles('drag', {})).toEqual(['0–60 mph –', '0–100 mph –', '1/4 mile –']);
    expect(tiles('drag', dragging({ '0_30': 2100, '60ft': 2340 }))).toEqual([
      '0–60 mph 3.2 s',
      '0–30 mph 2.10 s',
      '60 ft 2.34 s',
    ]);
    expect(
      tiles('drag', dragging({ '0_30': 2100, '0_60': 5000, '0_100': 9990, eighth: 8000 })),
    ).toEqual(['0–60 mph 5.00 s', '0–100 mph 9.99 s', '1/8 mile 8.00 s']);
  });

  test('Drag in km/h shows the km/h splits, during the run and after it', () => {
    const splits = [
      { label: '0–50 km/h', ms: 2200 },
      { label: '0–100 km/h', ms: 5700 },
    ];
    const shown = ['0–100 km/h 5.70 s', '0–50 km/h 2.20 s', '1/4 mile –'];
    expect(tiles('drag', { run: { ...dragging({}).run, splits } }, METRIC)).toEqual(shown);
    expect(tiles('drag', {}, { ...METRIC, lastMeasurements: [{ splits }] })).toEqual(shown);
  });

  test('Free shows the drive’s totals', () => {
    const frame = { timeS: 75, totals: { distanceM: 1500, topSpeedMps: 30 } };
    expect(tiles('free', frame, { ...METRIC, driveStartS: 0 })).toEqual([
      'Time 1:15',
      'Distance 1.50 km',
      'Top speed 108 km/h',
    ]);
  });

  test('the last run stays on show between runs, unless its times are hidden', () => {
    const lastMeasurements = [{ kind: '0_60', timeMs: 5420, splits: [] }];
    expect(tiles('drag', {}, { lastMeasurements })[0]).toBe('0–60 mph 5.42 s');
    for (const frame of [{}, dragging({ '0_60': 5420 })]) {
      expect(tiles('drag', frame, { lastMeasurements, timesHidden: true })).toEqual([
        '0–60 mph Hidden',
        '0–100 mph Hidden',
        '1/4 mile Hidden',
      ]);
    }
  });

  test('Brake counts the distance in the user’s units', () => {
    const frame = { run: { kind: 'brake', stage: 'braking', distanceM: 30.48 } };
    expect(tiles('brake', frame).slice(0, 2)).toEqual(['Distance 100.0 ft', 'Entry speed 60 mph']);
    expect(tiles('brake', frame, METRIC).slice(0, 2)).toEqual([
      'Distance 30.5 m',
      'Entry speed 97 km/h',
    ]);
  });

  test.each([
    [420, '+0.42', 'bad'],
    [-420, '−0.42', 'good'],
    [2, '0.00', 'text'],
    [null, '–', 'secondary'],
  ])('a gap of %s ms reads %s', (gapMs, value, tone) => {
    expect(MODE_FIGURES.lap.second(frameWith({ lap: { gapMs } }), SETUP)).toMatchObject({
      value,
      tone,
    });
  });

  test('Lap shows the running lap, the prediction and the last sectors', () => {
    const lap = {
      index: 3,
      elapsedMs: 61_200,
      gapMs: 0,
      predictedMs: 83_450,
      lastSectorMs: [21_000, null, 30_550],
    };
    expect(tiles('lap', { lap })).toEqual(['Lap 3 1:01.2', 'Gap 0.00', 'Predicted 1:23.45']);
    expect(LAST_SECTORS.map((sector) => words(sector(frameWith({ lap }), SETUP)))).toEqual([
      'S1 21.00',
      'S2 –',
      'S3 30.55',
    ]);
  });

  test('Bike and Drift keep left and right apart', () => {
    const peaks = { leanLeftDeg: 44, leanRightDeg: 38, leftG: 0.9, rightG: 0.7 };
    const frame = { peaks, timeS: 165.9 };
    expect(tiles('bike', frame, { driveStartS: 100 })).toEqual([
      'Max left 44°',
      'Max right 38°',
      'Time 1:05',
    ]);
    expect(tiles('drift', frame).slice(0, 2)).toEqual(['Peak left 0.90 g', 'Peak right 0.70 g']);
  });
});

describe('channels', () => {
  test('speed is in the user’s unit, on a scale that suits the vehicle', () => {
    expect(words(channel('speed', METRIC).figure(frameWith({ speedMps: 25 })))).toBe(
      'Speed 90 km/h',
    );
    expect(channel('speed', { vehicleType: 'kart' }).max).toBeLessThan(channel('speed').max);
    expect(shareOf(channel('speed'), 999)).toBe(1);
  });

  test.each([
    ['uncalibrated', 'Uncalibrated'],
    ['unavailable', 'Unavailable'],
    ['calibrating', 'Calibrating'],
  ])('G that is %s says so and gives no number', (calibration, word) => {
    const frame = frameWith({ calibration, longG: 0.5, latG: 0.5, leanDeg: 20 });
    for (const name of ['longG', 'latG', 'totalG', 'lean']) {
      expect(channel(name).figure(frame).value).toBe(word);
      expect(channel(name).read(frame)).toBeNull();
    }
  });

  test('G has a sign only where it is not zero', () => {
    const longG = (g) => channel('longG').figure(frameWith({ longG: g })).value;
    expect([longG(-0.8), longG(-0.001), longG(0.4)]).toEqual(['−0.80', '0.00', '0.40']);
    expect(channel('totalG').read(frameWith({ longG: -0.6, latG: 0.8 }))).toBeCloseTo(1);
  });
});

test('the feed keeps a bounded history, and starts again with a new source', () => {
  const feed = new FrameFeed();
  for (let timeS = 0; timeS <= 100; timeS++) feed.push(frameWith({ timeS }));
  expect(feed.history()).toHaveLength(HISTORY_S + 1);
  feed.push(frameWith({ timeS: 0 }));
  expect(feed.history()).toHaveLength(1);
  feed.push(null);
  expect(feed.latest()).toBe(NO_SIGNAL_FRAME);
});

test('hidden gauges hear of no frames, and catch up with the whole history', () => {
  const feed = new FrameFeed();
  const listener = jest.fn();
  feed.subscribe(listener);
  feed.setOnShow(false);
  [1, 2, 3].forEach((timeS) => feed.push(frameWith({ timeS })));
  expect(listener).not.toHaveBeenCalled();
  feed.setOnShow(true);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(feed.history()).toHaveLength(3);
});
