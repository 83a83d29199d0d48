import { range } from 'd3-array';

import { RAD_PER_DEG } from '@/engine/units';

import type { ClipPoint, ClipShape } from './VideoExporter';

// A phone has no canvas to draw text on, so clips use these pen strokes: digits, and the lower-case
// letters that their captions need. Digits are 10 units tall, with y upward from the baseline.

type Stroke = ClipPoint[];
type Glyph = [width: number, ...strokes: Stroke[]];

const DIGIT_HEIGHT = 10;
const LETTER_SPACING = 2.6;
const PEN_WIDTH = 1.3;
const ARC_STEP_DEG = 15;

const line = (...xy: number[]): Stroke =>
  range(0, xy.length, 2).map((i) => ({ x: xy[i], y: xy[i + 1] }));

function arc(x: number, y: number, rx: number, ry: number, fromDeg = 0, toDeg = 360): Stroke {
  const steps = Math.ceil(Math.abs(toDeg - fromDeg) / ARC_STEP_DEG);
  return range(steps + 1).map((step) => {
    const angleRad = (fromDeg + ((toDeg - fromDeg) * step) / steps) * RAD_PER_DEG;
    return { x: x + rx * Math.cos(angleRad), y: y + ry * Math.sin(angleRad) };
  });
}

const dot = (y: number): Stroke => arc(0, y, 0.2, 0.2);
const bowl = arc(2.9, 3.5, 2.9, 3.5);
const arch = (x: number, radius: number): Stroke => [
  ...arc(x + radius, 4.6, radius, 2.4, 180, 0),
  ...line(x + 2 * radius, 0),
];

// prettier-ignore
const GLYPHS: Record<string, Glyph> = {
  '0': [6, [...arc(3, 6.6, 3, 3.4, 0, 180), ...arc(3, 3.4, 3, 3.4, 180, 360), ...line(6, 6.6)]],
  '1': [6, line(1, 8, 3.8, 10, 3.8, 0)],
  '2': [6, [...arc(3, 7.2, 2.8, 2.8, 170, -38), ...line(0.2, 0, 6, 0)]],
  '3': [6, arc(3, 7.6, 2.6, 2.4, 160, -95), arc(3, 2.6, 3, 2.6, 95, -165)],
  '4': [6, line(4.7, 0, 4.7, 10, -0.2, 2.6, 6.2, 2.6)],
  '5': [6, [...line(5.4, 10, 1, 10), ...arc(2.9, 3.2, 3.1, 3.2, 140, -155)]],
  '6': [6, arc(3, 3.1, 3, 3.1), [...arc(3.3, 5.6, 3.3, 4.4, 48, 180), ...line(0, 3.1)]],
  '7': [6, line(0, 10, 6, 10, 1.8, 0)],
  '8': [6, arc(3, 7.7, 2.6, 2.3), arc(3, 2.7, 3, 2.7)],
  '9': [6, arc(3, 6.9, 3, 3.1), [...arc(2.7, 4.4, 3.3, 4.4, 228, 360), ...line(6, 6.9)]],
  ' ': [2],
  '.': [0, dot(0.2)],
  ',': [0.4, line(0.4, 0.6, -0.2, -1.8)],
  ':': [0, dot(0.2), dot(6.4)],
  '/': [3, line(0, -1, 3, 10)],
  '°': [3.6, arc(1.8, 8.2, 1.8, 1.8)],
  '–': [5, line(0, 4.5, 5, 4.5)],
  a: [5.8, bowl, line(5.8, 7, 5.8, 0)],
  b: [5.8, bowl, line(0, 10, 0, 0)],
  c: [5.2, arc(3, 3.5, 3, 3.5, 42, 318)],
  d: [5.8, bowl, line(5.8, 10, 5.8, 0)],
  e: [5.8, [...line(0, 3.5), ...arc(2.9, 3.5, 2.9, 3.5, 0, 322)]],
  f: [3.4, [...arc(3, 8.2, 1.8, 1.8, 75, 180), ...line(1.2, 0)], line(-0.2, 7, 3.2, 7)],
  g: [5.8, bowl, [...line(5.8, 7), ...arc(3, -0.4, 2.8, 2.6, 0, -145)]],
  h: [5.2, line(0, 10, 0, 0), arch(0, 2.6)],
  i: [0, line(0, 7, 0, 0), dot(9.8)],
  k: [4.8, line(0, 10, 0, 0), line(4.4, 7, 0, 2.6), line(1.5, 4, 4.8, 0)],
  l: [0, line(0, 10, 0, 0)],
  m: [8.8, line(0, 7, 0, 0), arch(0, 2.2), arch(4.4, 2.2)],
  n: [5.2, line(0, 7, 0, 0), arch(0, 2.6)],
  o: [5.8, bowl],
  p: [5.8, bowl, line(0, 7, 0, -3)],
  r: [2.9, line(0, 7, 0, 0), arc(2.6, 4.4, 2.6, 2.6, 180, 80)],
  s: [4.8, [...arc(2.4, 5.3, 2.2, 1.7, 25, 265), ...arc(2.4, 1.8, 2.4, 1.8, 85, -160)]],
  t: [3.4, [...line(1.2, 9), ...arc(2.8, 1.6, 1.6, 1.6, 180, 290)], line(-0.2, 7, 3.2, 7)],
  u: [5.2, [...line(0, 7), ...arc(2.6, 2.4, 2.6, 2.4, 180, 360)], line(5.2, 7, 5.2, 0)],
};

export function textStrokes({
  text,
  at,
  size,
}: Extract<ClipShape, { kind: 'text' }>): { points: ClipPoint[]; width: number }[] {
  const scale = size / DIGIT_HEIGHT;
  const glyphs = [...text].map((character) => {
    if (!(character in GLYPHS)) throw new Error(`The clip font has no "${character}".`);
    return GLYPHS[character];
  });
  let nextLeft = 0;
  return glyphs.flatMap(([width, ...strokes]) => {
    const left = nextLeft;
    nextLeft += width + LETTER_SPACING;
    return strokes.map((stroke) => ({
      points: stroke.map(({ x, y }) => ({ x: at.x + (left + x) * scale, y: at.y - y * scale })),
      width: PEN_WIDTH * scale,
    }));
  });
}
