import type { ReactElement } from 'react';

import { Card, Segmented } from '@/components/ui';
import { DISTANCE_UNITS, SPEED_UNIT_NAMES, SPEED_UNITS, WEIGHT_UNITS } from '@/helpers/formatUnits';
import { useSetting } from '@/hooks/useSettings';

import { useChangeUnits } from './useChangeUnits';

const SPEED_CHOICES = SPEED_UNITS.map((value) => ({ value, label: SPEED_UNIT_NAMES[value] }));
const DISTANCE_CHOICES = DISTANCE_UNITS.map((value) => ({
  value,
  label: `${value}, ${WEIGHT_UNITS[value].name}`,
}));

export function UnitsCard(): ReactElement {
  const units = useSetting('units');
  const changeUnits = useChangeUnits();
  return (
    <Card>
      <Segmented
        label="Speed"
        options={SPEED_CHOICES}
        value={units.speed}
        onChange={(speed) => changeUnits({ speed })}
      />
      <Segmented
        label="Distance and weight"
        options={DISTANCE_CHOICES}
        value={units.distance}
        onChange={(distance) => changeUnits({ distance })}
      />
    </Card>
  );
}
