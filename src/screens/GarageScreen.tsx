import type { ReactElement } from 'react';

import { EmptyView, IconButton, QueryView, Row, RowGroup, Screen } from '@/components/ui';
import { GarageCard } from '@/features/garage/GarageCard';
import { EstimateNote } from '@/features/slip/EstimateNote';
import { useVehicles } from '@/hooks/useVehicles';
import type { TabProps } from '@/navigation/routes';
import { colors } from '@/theme';

export function GarageScreen({ navigation }: TabProps<'Garage'>): ReactElement {
  const query = useVehicles();
  const addVehicle = (): void => navigation.navigate('VehicleEdit');

  return (
    <Screen
      title="Garage"
      subtitle="Best times for each vehicle"
      inTab
      testID="garage"
      actions={
        !!query.data?.length && (
          <IconButton
            icon="add"
            label="Add vehicle"
            color={colors.accentStrong}
            onPress={addVehicle}
          />
        )
      }
    >
      <QueryView
        query={query}
        empty={
          <EmptyView
            icon="car-sport-outline"
            title="No vehicles yet"
            message="Add one to keep its best times."
            action={{ label: 'Add vehicle', onPress: addVehicle }}
          />
        }
      >
        {(vehicles) => (
          <>
            {vehicles.map((vehicle) => (
              <GarageCard key={vehicle.id} vehicle={vehicle} />
            ))}
            <EstimateNote />
          </>
        )}
      </QueryView>
      <RowGroup>
        <Row icon="flag-outline" title="Tracks" onPress={() => navigation.navigate('Tracks')} />
      </RowGroup>
    </Screen>
  );
}
