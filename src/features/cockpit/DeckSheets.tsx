import { useNavigation } from '@react-navigation/native';
import { range } from 'd3-array';
import type { ReactElement } from 'react';

import { Button, Notice, Row, RowGroup, Sheet, Text } from '@/components/ui';
import { formatSpeed, MPS_PER_SPEED_UNIT, type SpeedUnit } from '@/helpers/formatUnits';
import { useChangeSettings, useSetting } from '@/hooks/useSettings';
import { useVehicles } from '@/hooks/useVehicles';

interface Props {
  onClose: () => void;
}

const ENTRY_SPEEDS: Record<SpeedUnit, number[]> = {
  mph: range(20, 101, 10),
  kmh: [30, 40, 50, 60, 80, 100, 120, 140, 160],
};

export function VehicleSheet({ onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const chosenId = useSetting('vehicleId');
  const changeSettings = useChangeSettings();
  const vehicles = useVehicles().data?.filter(({ isDemo }) => !isDemo) ?? [];
  return (
    <Sheet visible title="Vehicle" onClose={onClose}>
      <RowGroup>
        {[...vehicles, { id: null, name: 'No vehicle' }].map(({ id, name }) => (
          <Row
            key={id ?? 'none'}
            title={name}
            selected={id === chosenId}
            onPress={() => {
              changeSettings({ vehicleId: id });
              onClose();
            }}
          />
        ))}
      </RowGroup>
      <Button
        label="Add vehicle"
        icon="add"
        variant="tonal"
        onPress={() => {
          onClose();
          navigation.navigate('VehicleEdit');
        }}
      />
    </Sheet>
  );
}

export function EntrySpeedSheet({ onClose }: Props): ReactElement {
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

interface MoreProps extends Props {
  /** Null while a drive runs. */
  onOpenRecording: (() => void) | null;
  /** Why the last recording gave no drive. */
  problem: string | null;
}

export function MoreSheet({ onClose, onOpenRecording, problem }: MoreProps): ReactElement {
  const navigation = useNavigation();
  const open = (screen: 'Designs' | 'Settings'): void => {
    onClose();
    navigation.navigate(screen);
  };
  return (
    <Sheet visible title="More" onClose={onClose}>
      {problem !== null && <Notice status="bad" message={problem} />}
      <RowGroup>
        <Row icon="color-palette-outline" title="Choose design" onPress={() => open('Designs')} />
        {onOpenRecording && (
          <Row icon="document-outline" title="Open recording" onPress={onOpenRecording} />
        )}
        <Row icon="settings-outline" title="Settings" onPress={() => open('Settings')} />
      </RowGroup>
    </Sheet>
  );
}
