import { clamp } from '@/engine/math/scalar';
import { GAUGE } from '@/theme/cockpitSizes';

/** Upper bounds on the widths of Inter's glyphs, with tabular figures. */
const GLYPH_WIDTHS_EM: readonly [RegExp, number][] = [
  [/[.,:·'’ ijlI]/, 0.29],
  [/[frt/]/, 0.41],
  [/[mwMW%]/, 0.98],
  [/[a-z°]/, 0.62],
  [/[A-Z]/, 0.75],
];
const FIGURE_WIDTH_EM = 0.655;
/** Labels any larger than this would crowd out the numbers that they name. */
const MOST_GROWTH = 1.5;

/** Gauges size their text by arithmetic, since measuring it would cost a second layout pass. */
export function textWidthEm(text: string): number {
  let widthEm = 0;
  for (const glyph of text) {
    widthEm += GLYPH_WIDTHS_EM.find(([glyphs]) => glyphs.test(glyph))?.[1] ?? FIGURE_WIDTH_EM;
  }
  return widthEm;
}

/** The size of the labels on a gauge. They grow with its side and with the system's text size. */
export function captionSize(side: number, fontScale: number): number {
  const { min, max, ofSide } = GAUGE.caption;
  const ownSize = side * ofSide;
  const roomFor = Math.max(min, ownSize * MOST_GROWTH);
  return Math.round(clamp(clamp(ownSize, min, max) * fontScale, min, roomFor));
}

export const lineHeightOf = (fontSize: number): number =>
  Math.ceil(fontSize * GAUGE.caption.lineHeight);
