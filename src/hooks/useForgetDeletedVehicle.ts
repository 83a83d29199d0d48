import { useEffect, useEffectEvent } from 'react';

import { useChangeSettings, useSetting } from './useSettings';
import { useVehicles } from './useVehicles';

/** Clears the cockpit's vehicle when it leaves the garage. */
export function useForgetDeletedVehicle(): void {
  const vehicleId = useSetting('vehicleId');
  const changeSettings = useChangeSettings();
  const { data: vehicles } = useVehicles();

  // Only a new list is checked: a vehicle can be chosen before the list that holds it has loaded.
  const forgetIfMissing = useEffectEvent((ids: string[]) => {
    if (vehicleId && !ids.includes(vehicleId)) changeSettings({ vehicleId: null });
  });
  useEffect(() => vehicles && forgetIfMissing(vehicles.map(({ id }) => id)), [vehicles]);
}
