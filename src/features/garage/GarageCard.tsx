import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView, Row, RowGroup, Text, type IconName } from '@/components/ui';
import { ResultRow } from '@/features/slip/ResultRow';
import { useSetting } from '@/hooks/useSettings';
import { useVehicleBests } from '@/hooks/useVehicles';
import type { Vehicle, VehicleBests, VehicleType } from '@/lib/model';
import { spacing } from '@/theme';

import { bestLines } from './bestLines';
import { VEHICLE_TYPE_NAMES } from './vehicleSchema';

const ICONS: Record<VehicleType, IconName> = {
  car: 'car-sport-outline',
  motorcycle: 'bicycle-outline',
  kart: 'flag-outline',
};

const describeVehicle = ({ type, weightKg, isDemo }: Vehicle): string =>
  isDemo
    ? 'Holds the demo drives'
    : [VEHICLE_TYPE_NAMES[type], weightKg && `${weightKg} kg`].filter(Boolean).join(' · ');

function Bests({ bests }: { bests: VehicleBests }): ReactElement | ReactElement[] {
  const lines = bestLines(bests, useSetting('units'));
  if (lines.length === 0) {
    return (
      <Text variant="detail" tone="secondary">
        No best times yet. Choose it in the cockpit and make a run.
      </Text>
    );
  }
  return lines.map((line, index) => <ResultRow key={index} line={line} />);
}

export function GarageCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const navigation = useNavigation();
  const query = useVehicleBests(vehicle.id);
  return (
    <RowGroup>
      <Row
        icon={ICONS[vehicle.type]}
        title={vehicle.name}
        subtitle={describeVehicle(vehicle)}
        onPress={() => navigation.navigate('VehicleEdit', { vehicleId: vehicle.id })}
      />
      <View style={styles.bests} testID={`bests-${vehicle.name}`}>
        <QueryView query={query}>{(bests) => <Bests bests={bests} />}</QueryView>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ bests: { gap: spacing.md, padding: spacing.lg } });
