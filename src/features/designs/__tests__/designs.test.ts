import { DRIVE_MODES } from '@/engine/options';
import { DEFAULT_SETTINGS } from '@/lib/settings';

import { designById, DESIGNS } from '../designs';
import { layOut } from '../layout';

const ROOMS = [
  { width: 350, height: 480 },
  { width: 600, height: 240 },
];
const instrumentsOf = (design, room, mode) =>
  layOut(design, room, mode).map(({ instrument: { weight, ...instrument } }) => instrument);

test('there are sixteen, and the first is the default and the fallback', () => {
  expect(new Set(DESIGNS.map(({ id }) => id)).size).toBe(16);
  expect(DESIGNS[0].id).toBe(DEFAULT_SETTINGS.designId);
  expect(designById('unknown')).toBe(DESIGNS[0]);
});

test.each(ROOMS)('no two have the same instruments in %j', (room) => {
  const sets = DESIGNS.map((design) =>
    instrumentsOf(design, room, 'drag')
      .map((instrument) => JSON.stringify(instrument))
      .sort()
      .join(),
  );
  expect(new Set(sets).size).toBe(16);
});

describe.each(DESIGNS.map((design) => [design.name, design]))('%s', (_, design) => {
  const everywhere = ROOMS.flatMap((room) => DRIVE_MODES.map((mode) => [room, mode]));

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
