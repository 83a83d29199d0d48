import { clamp } from '@/engine/math/scalar';
import type { Size } from '@/helpers/geometry';
import { GAUGE } from '@/theme/cockpitSizes';

import type { Figure } from './channels';
import { captionSize, lineHeightOf, textWidthEm } from './textFit';

/**
 * `plain` centres the value over its label, and `tile` puts it under its label on a fill. The others
 * are one line: `line` and the filled `row` spread it out, and the filled `chip` centres it.
 */
export type ReadoutLook = 'plain' | 'tile' | 'row' | 'line' | 'chip';

interface ReadoutFit {
  padding: number;
  labelSize: number;
  /** The same for every value, so that the label holds still. */
  valueHeight: number;
  valueSize: number;
  unitSize: number;
  /** How far the label moves up into the empty room under large digits. */
  tuck: number;
}

export const isFilled = (look: ReadoutLook): boolean => look !== 'plain' && look !== 'line';

const isWord = (value: string): boolean => /[a-z]/.test(value);

/** A word such as "Uncalibrated" stays quieter than the number that it stands in for. */
const WORD_OF_LABEL = 1.5;

function largestValueSize(value: string, unit: string, width: number): number {
  const valueEm = textWidthEm(value);
  const unitEm = unit ? textWidthEm(` ${unit}`) : 0;
  return Math.min(
    width / (valueEm + unitEm * GAUGE.unitOfValue),
    (width - unitEm * GAUGE.caption.min) / valueEm,
  );
}

/** The largest text that shows the figure whole in a box. */
export function fitReadout(
  { label, value, unit, widest }: Figure,
  box: Size,
  look: ReadoutLook,
  fontScale: number,
): ReadoutFit {
  const { min, max, ofHeight } = GAUGE.padding;
  const side = Math.min(box.height, box.width * 0.75);
  const padding = isFilled(look) ? Math.round(clamp(side * ofHeight, min, max)) : 0;
  const innerWidth = box.width - 2 * padding;
  const innerHeight = box.height - 1.5 * padding;

  const oneLine = look !== 'plain' && look !== 'tile';
  const wantedLabelSize = Math.min(
    captionSize(side * (oneLine ? 6 : 3.4), fontScale),
    innerHeight * (oneLine ? 0.7 : 0.3),
    (innerWidth * (oneLine ? 0.45 : 1)) / textWidthEm(label),
  );
  const labelSize = Math.max(GAUGE.caption.min, Math.floor(wantedLabelSize));

  const width = oneLine ? innerWidth - labelSize * textWidthEm(label) - GAUGE.gap : innerWidth;
  const [widestValue, widestUnit = ''] = widest.split(' ');
  const height = oneLine ? innerHeight * 0.8 : innerHeight - lineHeightOf(labelSize);
  const valueHeight = Math.floor(
    Math.min(height, largestValueSize(widestValue, widestUnit, width)),
  );
  const valueSize = Math.floor(
    Math.min(
      isWord(value) ? Math.min(valueHeight * 0.8, labelSize * WORD_OF_LABEL) : valueHeight,
      largestValueSize(value, unit, width),
    ),
  );
  const unitSize = Math.floor(
    clamp(valueSize * GAUGE.unitOfValue, GAUGE.caption.min, 2 * GAUGE.caption.max),
  );
  const tuck = look === 'plain' ? Math.floor(valueHeight * 0.08) : 0;
  return { tuck, padding, labelSize, valueHeight, valueSize, unitSize };
}
