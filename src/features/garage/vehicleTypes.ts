import type { IconName } from '@/components/ui';
import type { VehicleType } from '@/lib/model';

export const VEHICLE_TYPE_NAMES: Record<VehicleType, string> = {
  car: 'Car',
  motorcycle: 'Motorcycle',
  kart: 'Kart',
};

export const VEHICLE_ICONS: Record<VehicleType, IconName> = {
  car: 'car-sport-outline',
  motorcycle: 'bicycle-outline',
  kart: 'flag-outline',
};
