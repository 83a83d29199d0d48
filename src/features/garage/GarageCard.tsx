import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView, Row, RowGroup, Text } from '@/components/ui';
import { ResultRow } from '@/features/slip/ResultRow';
import { WEIGHT_UNITS, weightIn, type WeightUnit } from '@/helpers/formatUnits';
import { useSetting } from '@/hooks/useSettings';
import { useVehicleBests } from '@/hooks/useVehicles';
import type { Vehicle, VehicleBests } from '@/lib/model';
import { spacing } from '@/theme';

import { bestLines } from './bestLines';
import { VEHICLE_ICONS, VEHICLE_TYPE_NAMES } from './vehicleTypes';

function describeVehicle({ type, weightKg, isDemo }: Vehicle, unit: WeightUnit): string {
  if (isDemo) return 'Holds the demo drives';
  const weight = weightKg && `${weightIn(weightKg, unit)} ${unit.name}`;
  return [VEHICLE_TYPE_NAMES[type], weight].filter(Boolean).join(' · ');
}

function nextStep(vehicle: Vehicle, chosenId: string | null): string {
  if (vehicle.isDemo) return 'Run a drag or brake demo in the cockpit.';
  return vehicle.id === chosenId
    ? 'Your next drive goes here.'
    : 'Choose it in the cockpit and make a run.';
}

function Bests({
  bests,
  vehicle,
}: {
  bests: VehicleBests;
  vehicle: Vehicle;
}): ReactElement | ReactElement[] {
  const chosenId = useSetting('vehicleId');
  const lines = bestLines(bests, useSetting('units'));
  if (lines.length === 0) {
    return (
      <Text variant="detail" tone="secondary">
        No best times yet. {nextStep(vehicle, chosenId)}
      </Text>
    );
  }
  return lines.map((line, index) => <ResultRow key={index} line={line} />);
}

export function GarageCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const navigation = useNavigation();
  const query = useVehicleBests(vehicle.id);
  const { distance } = useSetting('units');
  return (
    <RowGroup>
      <Row
        icon={VEHICLE_ICONS[vehicle.type]}
        title={vehicle.name}
        subtitle={describeVehicle(vehicle, WEIGHT_UNITS[distance])}
        onPress={() => navigation.navigate('VehicleEdit', { vehicleId: vehicle.id })}
      />
      <View style={styles.bests} testID={`bests-${vehicle.name}`}>
        <QueryView query={query}>{(bests) => <Bests bests={bests} vehicle={vehicle} />}</QueryView>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ bests: { gap: spacing.md, padding: spacing.lg } });
