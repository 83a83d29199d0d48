import type { ReactElement } from 'react';

import { Card, Segmented } from '@/components/ui';
import { DISTANCE_UNITS, SPEED_UNIT_NAMES, SPEED_UNITS } from '@/helpers/formatUnits';
import { useChangeSettings, useSetting } from '@/hooks/useSettings';

const SPEED_CHOICES = SPEED_UNITS.map((value) => ({ value, label: SPEED_UNIT_NAMES[value] }));
const DISTANCE_CHOICES = DISTANCE_UNITS.map((value) => ({ value, label: value }));

export function UnitsCard(): ReactElement {
  const units = useSetting('units');
  const changeSettings = useChangeSettings();
  return (
    <Card>
      <Segmented
        label="Speed"
        options={SPEED_CHOICES}
        value={units.speed}
        onChange={(speed) => changeSettings({ units: { ...units, speed } })}
      />
      <Segmented
        label="Distance"
        options={DISTANCE_CHOICES}
        value={units.distance}
        onChange={(distance) => changeSettings({ units: { ...units, distance } })}
      />
    </Card>
  );
}
