import fc from 'fast-check';

import { DRIVE_MODES, SENSITIVITIES } from '../../options';
import type { Fix, Motion } from '../../readings';

/** Any double in the range, however many digits it takes. −0 is written as 0. */
const between = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const maybe = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { nil: null });
const timeS = fc.oneof(
  between(0, 30_000),
  fc.integer({ min: 0, max: 9e6 }).map((ms) => ms / 1000),
);

const fix: fc.Arbitrary<Fix> = fc.record({
  kind: fc.constant('fix'),
  timeS,
  lat: between(-90, 90),
  lon: between(-180, 180),
  altM: maybe(between(-400, 5000)),
  speedMps: maybe(between(0, 120)),
  headingDeg: maybe(between(0, 360)),
  hAccM: maybe(between(0, 3000)),
});

const force = between(-80, 80);
const rate = between(-20, 20);
const motion: fc.Arbitrary<Motion> = fc
  .tuple(timeS, force, force, force, maybe(fc.tuple(rate, rate, rate)))
  .map(([timeS, ax, ay, az, gyro]) => {
    const [gx, gy, gz] = gyro ?? [null, null, null];
    return { kind: 'motion', timeS, ax, ay, az, gx, gy, gz };
  });

/** The first is a fix, which every recording needs. */
export const anyReadings = fc
  .tuple(fix, fc.array(fc.oneof(fix, motion), { maxLength: 25 }))
  .map(([first, rest]) => [first, ...rest]);

export const anySettings = fc.record(
  {
    mode: fc.constantFrom(...DRIVE_MODES),
    rollout: fc.boolean(),
    entrySpeedMps: between(1, 100),
    sensitivity: fc.constantFrom(...SENSITIVITIES),
    greenLightS: between(-10, 2e9),
  },
  { requiredKeys: [] },
);

export const anySpreadsheet = fc.record({
  dialect: fc.constantFrom(
    { delimiter: ',', mark: '.' },
    { delimiter: ',', mark: ',' },
    { delimiter: ';', mark: ',' },
    { delimiter: ';', mark: '.' },
    { delimiter: '\t', mark: ',' },
  ),
  lineBreak: fc.constantFrom('\n', '\r\n', '\r'),
  order: fc.shuffledSubarray([...Array(13).keys()], { minLength: 13 }),
  byteOrderMark: fc.boolean(),
  capitals: fc.boolean(),
  title: fc.boolean(),
  quoteAll: fc.boolean(),
  notesColumn: fc.boolean(),
  emptyRows: fc.boolean(),
  finalBreak: fc.boolean(),
});

type Spreadsheet = typeof anySpreadsheet extends fc.Arbitrary<infer Value> ? Value : never;

/** The text as a spreadsheet with these habits would save it. */
export function savedAgain(text: string, habits: Spreadsheet): string {
  const { delimiter, mark } = habits.dialect;
  const lines = (habits.capitals ? text.toUpperCase() : text).trimEnd().split('\n');
  const padded = (first: string) => [first, ...Array<string>(12).fill('')];
  const rows = [...(habits.title ? ['# Café run; day 2'] : []), ...lines].flatMap((line, i) => {
    if (line.startsWith('#')) return [padded(habits.title && i === 0 ? line.slice(2) : line)];
    const cells = line.split(',');
    const row = habits.order.map((column) => cells[column].replace('.', mark));
    if (habits.notesColumn) row.push('née "wet", 5');
    return habits.emptyRows ? [[], padded(''), row] : [row];
  });
  const quoted = (cell: string) =>
    habits.quoteAll || cell.includes(delimiter) || cell.includes('"')
      ? `"${cell.replaceAll('"', '""')}"`
      : cell;
  const body = rows.map((row) => row.map(quoted).join(delimiter)).join(habits.lineBreak);
  return (
    (habits.byteOrderMark ? '\uFEFF' : '') + body + (habits.finalBreak ? habits.lineBreak : '')
  );
}
