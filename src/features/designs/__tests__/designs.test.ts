import { DRIVE_MODES } from '@/engine/options';
import { DEFAULT_SETTINGS } from '@/lib/settings';

import { designById, DESIGNS } from '../designs';
import { layOut } from '../layout';

const ROOMS = [
  { width: 320, height: 380 },
  { width: 600, height: 240 },
];
const SMALLEST_ROOMS = [
  { width: 296, height: 230 },
  { width: 340, height: 140 },
  { width: 456, height: 122 },
];
const inEveryMode = (rooms) => rooms.flatMap((room) => DRIVE_MODES.map((mode) => [room, mode]));
const instrumentsOf = (design, room, mode) =>
  layOut(design, room, mode).map(({ instrument: { weight, ...instrument } }) => instrument);

test('there are sixteen, and the first is the default and the fallback', () => {
  expect(new Set(DESIGNS.map(({ id }) => id)).size).toBe(16);
  expect(DESIGNS[0].id).toBe(DEFAULT_SETTINGS.designId);
  expect(designById('unknown')).toBe(DESIGNS[0]);
});

test.each(inEveryMode(ROOMS))('no two have the same instruments in %j in %s', (room, mode) => {
  const sets = DESIGNS.map((design) =>
    instrumentsOf(design, room, mode)
      .map((instrument) => JSON.stringify(instrument))
      .sort()
      .join(),
  );
  expect(new Set(sets).size).toBe(16);
});

describe.each(DESIGNS.map((design) => [design.name, design]))('%s', (_, design) => {
  const everywhere = inEveryMode([...ROOMS, ...SMALLEST_ROOMS]);

  test('shows the speed and all that each mode needs', () => {
    for (const [room, mode] of everywhere) {
      const shown = instrumentsOf(design, room, mode).map(({ source, slot }) => source ?? slot);
      const modeNeeds = { bike: ['lean'], drift: ['latG'] }[mode] ?? [];
      expect(shown).toEqual(
        expect.arrayContaining(['speed', 'first', 'second', 'third', ...modeNeeds]),
      );
      expect(shown.includes('lean')).toBe(mode === 'bike');
    }
  });

  test('keeps its instruments inside the room and apart', () => {
    for (const [room, mode] of everywhere) {
      const boxes = layOut(design, room, mode).map(({ box }) => box);
      for (const box of boxes) {
        expect(box.left + box.width).toBeLessThanOrEqual(room.width);
        expect(box.top + box.height).toBeLessThanOrEqual(room.height);
        const touching = boxes.filter(
          (other) =>
            other.left < box.left + box.width &&
            box.left < other.left + other.width &&
            other.top < box.top + box.height &&
            box.top < other.top + other.height,
        );
        expect(touching).toEqual([box]);
      }
    }
  });
});

test.each(inEveryMode(ROOMS))('an ordinary phone reduces no design in %j in %s', (room, mode) => {
  const tablet = { width: room.width * 3, height: room.height * 3 };
  for (const design of DESIGNS) {
    expect(instrumentsOf(design, room, mode)).toEqual(instrumentsOf(design, tablet, mode));
  }
});
