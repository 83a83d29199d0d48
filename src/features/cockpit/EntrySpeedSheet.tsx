import { range } from 'd3-array';
import type { ReactElement } from 'react';

import { Row, RowGroup, Sheet, Text } from '@/components/ui';
import { formatSpeed, MPS_PER_SPEED_UNIT, type SpeedUnit } from '@/helpers/formatUnits';
import { useChangeSettings, useSetting } from '@/hooks/useSettings';

const ENTRY_SPEEDS: Record<SpeedUnit, number[]> = {
  mph: range(20, 101, 10),
  kmh: [30, 40, 50, 60, 80, 100, 120, 140, 160],
};

export function EntrySpeedSheet({ onClose }: { onClose: () => void }): ReactElement {
  const unit = useSetting('units').speed;
  const chosen = formatSpeed(useSetting('entrySpeedMps'), unit);
  const changeSettings = useChangeSettings();
  return (
    <Sheet visible title="Entry speed" onClose={onClose}>
      <Text variant="detail" tone="secondary">
        The distance is measured from this speed down to a stop. Start braking above it.
      </Text>
      <RowGroup>
        {ENTRY_SPEEDS[unit].map((speed) => {
          const entrySpeedMps = speed * MPS_PER_SPEED_UNIT[unit];
          const title = formatSpeed(entrySpeedMps, unit);
          return (
            <Row
              key={speed}
              title={title}
              selected={title === chosen}
              onPress={() => {
                changeSettings({ entrySpeedMps });
                onClose();
              }}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
