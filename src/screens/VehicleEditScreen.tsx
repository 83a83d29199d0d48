import { useState, type ReactElement } from 'react';

import { Button, ConfirmDialog, FailureNotice, QueryView, Screen } from '@/components/ui';
import { useDiscardGuard } from '@/features/garage/useDiscardGuard';
import { useVehicle } from '@/features/garage/useVehicle';
import { VehicleForm } from '@/features/garage/VehicleForm';
import { useChangeSettings, useSetting } from '@/hooks/useSettings';
import { useDeleteVehicle, useVehicles } from '@/hooks/useVehicles';
import type { Vehicle } from '@/lib/model';
import type { StackProps } from '@/navigation/routes';

export function VehicleEditScreen({ navigation, route }: StackProps<'VehicleEdit'>): ReactElement {
  const vehicleId = route.params?.vehicleId;
  const vehicles = useVehicles();
  const vehicle = useVehicle(vehicleId);
  const deletion = useDeleteVehicle();
  const [confirming, setConfirming] = useState(false);
  const guard = useDiscardGuard();
  const hasChosen = useSetting('vehicleId') !== null;
  const changeSettings = useChangeSettings();

  // Left unchosen, a first vehicle would miss the drives that it was added for.
  const onSaved = ({ id }: Vehicle): void => {
    if (!vehicleId && (route.params?.choose || !hasChosen)) changeSettings({ vehicleId: id });
    guard.leave();
  };

  return (
    <Screen title={vehicleId ? 'Edit vehicle' : 'New vehicle'} onBack={navigation.goBack}>
      <QueryView query={vehicles}>
        {() => (
          <VehicleForm
            vehicle={vehicle}
            submitLabel="Save vehicle"
            onSaved={onSaved}
            onDirtyChange={guard.setDirty}
          />
        )}
      </QueryView>
      <FailureNotice error={deletion.error} fallback="The vehicle wasn’t deleted. Try again." />
      {vehicle && (
        <>
          <Button variant="danger" label="Delete vehicle" onPress={() => setConfirming(true)} />
          <ConfirmDialog
            visible={confirming}
            title={`Delete ${vehicle.name}?`}
            message="Its drives stay in History, with no vehicle."
            confirmLabel="Delete"
            onCancel={() => setConfirming(false)}
            onConfirm={() => {
              setConfirming(false);
              deletion.mutate(vehicle.id, { onSuccess: guard.leave });
            }}
          />
        </>
      )}
      <ConfirmDialog
        visible={guard.asking}
        title="Discard your changes?"
        message="What you entered hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={guard.discard}
        onCancel={guard.keepEditing}
      />
    </Screen>
  );
}
