import type { ReactElement } from 'react';

import { Segmented, type Choice } from '@/components/ui';
import { useChangeUnits } from '@/features/settings/useChangeUnits';
import type { SpeedUnit } from '@/helpers/formatUnits';
import { useSetting } from '@/hooks/useSettings';

const SYSTEMS: Choice<SpeedUnit>[] = [
  { value: 'mph', label: 'mph, ft, lb' },
  { value: 'kmh', label: 'km/h, m, kg' },
];

export function UnitsChoice(): ReactElement {
  const changeUnits = useChangeUnits();
  return (
    <Segmented
      label="Units"
      hideLabel
      options={SYSTEMS}
      value={useSetting('units').speed}
      onChange={(speed) => changeUnits({ speed, distance: speed === 'mph' ? 'ft' : 'm' })}
    />
  );
}
