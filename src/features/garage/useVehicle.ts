import { useSetting } from '@/hooks/useSettings';
import { useVehicles } from '@/hooks/useVehicles';
import type { Vehicle } from '@/lib/model';

export const useVehicle = (vehicleId?: string | null): Vehicle | undefined =>
  useVehicles().data?.find(({ id }) => id === vehicleId);

/** The one that new drives go to. */
export const useChosenVehicle = (): Vehicle | undefined => useVehicle(useSetting('vehicleId'));
