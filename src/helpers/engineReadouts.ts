import type { EngineValues } from '@/services/obd/state';

import { formatSigned, NO_VALUE } from './formatUnits';

export interface EngineReadout {
  key: keyof EngineValues;
  label: string;
  shortLabel: string;
  /** A dash where the vehicle reports no value. */
  text: string;
  unit: string;
}

interface Scale {
  unit: string;
  format: (value: number) => string;
}

const KPA_PER_PSI = 6.894757;
const KPA_PER_BAR = 100;

function scale(unit: string, decimals: number, convert = (value: number): number => value): Scale {
  return { unit, format: (value) => formatSigned(convert(value), decimals) };
}

const RPM = scale('rpm', 0);
const PERCENT = scale('%', 0);
const PSI = scale('psi', 1, (kpa) => kpa / KPA_PER_PSI);
const BAR = scale('bar', 2, (kpa) => kpa / KPA_PER_BAR);
const CELSIUS = scale('°C', 0);
const FAHRENHEIT = scale('°F', 0, (celsius) => celsius * 1.8 + 32);

export function describeEngineValues(values: EngineValues, imperial: boolean): EngineReadout[] {
  const temperature = imperial ? FAHRENHEIT : CELSIUS;
  const rows: [keyof EngineValues, string, string, Scale][] = [
    ['rpm', 'Engine speed', 'RPM', RPM],
    ['boostKpa', 'Boost', 'Boost', imperial ? PSI : BAR],
    ['throttlePct', 'Throttle', 'Throttle', PERCENT],
    ['coolantC', 'Coolant', 'Coolant', temperature],
    ['intakeC', 'Intake air', 'Intake', temperature],
    ['oilC', 'Oil', 'Oil', temperature],
  ];
  return rows.map(([key, label, shortLabel, { unit, format }]) => {
    const value = values[key];
    return { key, label, shortLabel, unit, text: value === null ? NO_VALUE : format(value) };
  });
}
