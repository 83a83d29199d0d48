import type { ReactElement } from 'react';

import { Row, RowGroup, Sheet, Text } from '@/components/ui';
import { entrySpeedsMps } from '@/features/settings/entrySpeeds';
import { formatSpeed } from '@/helpers/formatUnits';
import { useChangeSettings, useSetting } from '@/hooks/useSettings';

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
        {entrySpeedsMps(unit).map((entrySpeedMps) => {
          const title = formatSpeed(entrySpeedMps, unit);
          return (
            <Row
              key={title}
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
