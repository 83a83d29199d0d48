import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button, Card, FailureNotice, FormTextField, Segmented } from '@/components/ui';
import { WEIGHT_UNITS, weightIn } from '@/helpers/formatUnits';
import { useSetting } from '@/hooks/useSettings';
import { useAddVehicle, useEditVehicle } from '@/hooks/useVehicles';
import { GARAGE_TYPES, type Vehicle } from '@/lib/model';

import { vehicleSchema } from './vehicleSchema';
import { VEHICLE_TYPE_NAMES } from './vehicleTypes';

const TYPE_CHOICES = GARAGE_TYPES.map((value) => ({ value, label: VEHICLE_TYPE_NAMES[value] }));

interface Props {
  /** Without one, the form adds a vehicle. */
  vehicle?: Vehicle;
  submitLabel: string;
  onSaved: (vehicle: Vehicle) => void;
  onDirtyChange?: (dirty: boolean) => void;
}

export function VehicleForm({ vehicle, submitLabel, onSaved, onDirtyChange }: Props): ReactElement {
  const unit = WEIGHT_UNITS[useSetting('units').distance];
  const add = useAddVehicle();
  const update = useEditVehicle();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(vehicleSchema(unit)),
    defaultValues: {
      name: vehicle?.name ?? '',
      type: vehicle?.type ?? 'car',
      weightKg: vehicle?.weightKg ? String(weightIn(vehicle.weightKg, unit)) : '',
    },
  });
  const { isDirty } = formState;
  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);

  const { error, isPending } = vehicle ? update : add;
  const save = handleSubmit((input) => {
    if (isPending) return;
    if (!vehicle) return add.mutate(input, { onSuccess: (added) => onSaved(added) });
    update.mutate(
      { id: vehicle.id, ...input },
      { onSuccess: () => onSaved({ ...vehicle, ...input }) },
    );
  });

  return (
    <>
      <Card>
        <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <Segmented
              label="Type"
              options={TYPE_CHOICES}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="weightKg"
          label={`Weight in ${unit.name} (optional)`}
          inputMode="decimal"
          onSubmitEditing={() => save()}
        />
      </Card>
      <FailureNotice error={error} fallback="The vehicle wasn’t saved. Try again." />
      <Button label={submitLabel} busy={isPending} onPress={save} />
    </>
  );
}
