import type { Vehicle, VehicleBests, VehicleInput } from '@/lib/model';
import { queryKeys } from '@/lib/queryKeys';

import { useIsPro } from './useIsPro';
import { useLibraryMutation, useLibraryQuery, type Mutation, type Query } from './useLibrary';

/** Oldest first, and the demo vehicle last. */
export function useVehicles(): Query<Vehicle[]> {
  return useLibraryQuery(queryKeys.vehicles, (library) => library.vehicles());
}

/** Leaving a drive out gives the bests that it had to beat. */
export function useVehicleBests(
  vehicleId: string | null,
  exceptDriveId: string | null = null,
): Query<VehicleBests> {
  const isPro = useIsPro();
  return useLibraryQuery(queryKeys.bests(vehicleId, exceptDriveId, isPro), (library) =>
    library.bests(vehicleId, exceptDriveId, isPro),
  );
}

export function useAddVehicle(): Mutation<VehicleInput, Vehicle> {
  return useLibraryMutation((library, input: VehicleInput) => library.addVehicle(input));
}

export function useEditVehicle(): Mutation<VehicleInput & { id: string }> {
  return useLibraryMutation((library, input) => library.editVehicle(input.id, input));
}

export function useDeleteVehicle(): Mutation<string> {
  return useLibraryMutation((library, id: string) => library.deleteVehicle(id));
}
