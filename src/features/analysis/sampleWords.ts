import type { ResultLine } from '@/features/slip/ResultLine';
import { describeEngineValues } from '@/helpers/engineReadouts';
import { formatG, formatLean, NO_VALUE, type Units } from '@/helpers/formatUnits';
import type { DriveSample } from '@/lib/model';

const STORED_ENGINE_VALUES = ['rpm', 'boostKpa', 'throttlePct', 'coolantC'];

/** Adds the word for the sign, unless the value rounds to nothing. */
function withDirection(
  value: number | null,
  format: (value: number) => string,
  [negative, positive]: string[],
): string {
  if (value === null) return NO_VALUE;
  const size = format(value);
  return size === format(0) ? size : `${size} ${value < 0 ? negative : positive}`;
}

export const formatSidedLean = (leanDeg: number | null): string =>
  withDirection(leanDeg, formatLean, ['left', 'right']);

export const forceLines = ({ longG, latG }: DriveSample): ResultLine[] => [
  { label: 'Longitudinal', value: withDirection(longG, formatG, ['brake', 'accel']) },
  { label: 'Lateral', value: withDirection(latG, formatG, ['left', 'right']) },
];

export const engineLines = (sample: DriveSample, units: Units): ResultLine[] =>
  describeEngineValues({ ...sample, intakeC: null, oilC: null }, units.speed === 'mph')
    .filter(({ key }) => STORED_ENGINE_VALUES.includes(key))
    .map(({ label, text, unit }) => ({ label, value: `${text} ${unit}` }));
