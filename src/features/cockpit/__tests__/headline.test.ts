import { DRIVE_MODES } from '@/engine/options';
import { NO_SIGNAL_FRAME } from '@/features/gauges/FrameFeed';
import { textWidthEm } from '@/features/gauges/textFit';
import { INVALID_REASON_TEXTS } from '@/helpers/formatWords';
import { COCKPIT } from '@/theme/cockpitSizes';

import { headlineFor, LONGEST_TITLE } from '../headline';

const FACTS = {
  mode: 'drag',
  entrySpeed: '160 km/h',
  locationBlocked: false,
  sourceError: null,
  saveError: null,
  openingFile: false,
  timesHidden: false,
};
const headline = (frame, facts = {}) =>
  headlineFor({ ...NO_SIGNAL_FRAME, gpsQuality: 'good', ...frame }, { ...FACTS, ...facts });
const braking = (stage) => ({ phase: 'idle', run: { kind: 'brake', stage, distanceM: 0 } });
const lapping = (lap) => ({ phase: 'recording', lap });

const CASES = [
  [{}, {}, 'Waiting for GPS', /sky/],
  [{}, { sourceError: 'Location is off.' }, 'Waiting for GPS', /is off/],
  [{}, { locationBlocked: true }, 'Not timing', /demo/],
  [{}, { locationBlocked: true, openingFile: true }, 'Opening recording', /file/],
  [{ phase: 'idle' }, {}, 'Idle', /Stand still/],
  [{ phase: 'armed' }, {}, 'Armed', /Launch/],
  [{ phase: 'armed' }, { mode: 'lap' }, 'Armed', /Drive off/],
  [{ phase: 'armed', gpsQuality: 'poor' }, {}, 'Armed', /too weak/],
  [{ phase: 'armed', calibration: 'calibrating' }, {}, 'Armed', /Keep still/],
  [braking('below_entry'), { mode: 'brake' }, /./, /past 160 km\/h/],
  [braking('above_entry'), { mode: 'brake' }, 'Armed', /Brake when ready/],
  [{ ...braking('braking'), phase: 'recording' }, { mode: 'brake' }, 'Recording', /full stop/],
  [{ phase: 'recording' }, { timesHidden: true }, 'Recording', /Time hidden/],
  [lapping(null), { mode: 'lap' }, 'Recording', /start line/],
  [lapping({ gapMs: null }), { mode: 'lap' }, 'Recording', /lap to beat/],
  [lapping({ gapMs: 0 }), { mode: 'lap' }, 'Recording', /best lap/],
  [{ phase: 'recording', invalidReason: 'fix_gap' }, {}, 'Inaccurate', /dropped out/],
  [{ phase: 'recording' }, { saveError: 'Storage is full.' }, 'Not saving', /full. Timing goes on/],
];

test.each(CASES)('%j with %j reads %s', (frame, facts, title, detail) => {
  expect(headline(frame, facts).title).toMatch(title);
  expect(headline(frame, facts).detail).toMatch(detail);
});

test('a weak signal takes the green off Armed', () => {
  expect(headline({ phase: 'armed' }).tone).toBe('good');
  expect(headline({ phase: 'armed', gpsQuality: 'poor' }).tone).toBe('warning');
});

test('every headline fits one line of a 320 dp phone', () => {
  const frames = [
    ...CASES.map(([frame]) => frame),
    ...Object.keys(INVALID_REASON_TEXTS).map((invalidReason) => ({
      phase: 'recording',
      invalidReason,
    })),
  ];
  const roomEm = (320 - 2 * COCKPIT.compact.padding) / COCKPIT.compact.detail;
  for (const mode of DRIVE_MODES) {
    for (const frame of frames) {
      for (const [, facts] of CASES) {
        const { title, detail } = headline(frame, { ...facts, mode });
        expect(textWidthEm(title)).toBeLessThanOrEqual(textWidthEm(LONGEST_TITLE));
        expect(textWidthEm(detail)).toBeLessThanOrEqual(roomEm);
      }
    }
  }
});
