import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, Row, RowGroup, Sheet } from '@/components/ui';
import { useChangeSettings, useSetting } from '@/hooks/useSettings';
import { useVehicles } from '@/hooks/useVehicles';

export function VehicleSheet({ onClose }: { onClose: () => void }): ReactElement {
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
          navigation.navigate('VehicleEdit', { choose: true });
        }}
      />
    </Sheet>
  );
}
