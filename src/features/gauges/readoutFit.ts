import { clamp } from '@/engine/math/scalar';
import { GAUGE } from '@/theme/cockpitSizes';

import type { Figure } from './channels';
import type { Size } from './geometry';
import { captionSize, lineHeightOf, textWidthEm } from './textFit';

/** `plain` centres the value over its label. `tile` and `row` are filled; `row` and `line` are one line. */
export type ReadoutLook = 'plain' | 'tile' | 'row' | 'line';

export interface ReadoutFit {
  padding: number;
  labelSize: number;
  valueSize: number;
  unitSize: number;
}

export const isFilled = (look: ReadoutLook): boolean => look === 'tile' || look === 'row';
export const isOneLine = (look: ReadoutLook): boolean => look === 'row' || look === 'line';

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
  const innerHeight = box.height - 2 * padding;

  const oneLine = isOneLine(look);
  const wantedLabelSize = Math.min(
    captionSize(side * (oneLine ? 6 : 3.4), fontScale),
    innerHeight * (oneLine ? 0.7 : 0.3),
    (innerWidth * (oneLine ? 0.45 : 1)) / textWidthEm(label),
  );
  const labelSize = Math.max(GAUGE.caption.min, Math.floor(wantedLabelSize));

  const width = oneLine ? innerWidth - labelSize * textWidthEm(`${label} `) : innerWidth;
  const [widestValue, widestUnit = ''] = widest.split(' ');
  const valueSize = Math.floor(
    Math.min(
      oneLine ? innerHeight : innerHeight - lineHeightOf(labelSize),
      largestValueSize(widestValue, widestUnit, width),
      largestValueSize(value, unit, width),
      /[a-z]/.test(value) ? labelSize * WORD_OF_LABEL : Infinity,
    ),
  );
  const unitSize = Math.floor(
    clamp(valueSize * GAUGE.unitOfValue, GAUGE.caption.min, 2 * GAUGE.caption.max),
  );
  return { padding, labelSize, valueSize, unitSize };
}
