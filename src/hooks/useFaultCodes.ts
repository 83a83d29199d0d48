import type { FaultCode } from '@/lib/model';
import { queryKeys } from '@/lib/queryKeys';

import { useLibraryMutation, useLibraryQuery, type Mutation, type Query } from './useLibrary';

/** The codes last read from each vehicle. */
export function useFaultCodes(): Query<FaultCode[]> {
  return useLibraryQuery(queryKeys.faultCodes, (library) => library.faultCodes());
}

/** Replaces one vehicle's list. */
export function useSaveFaultCodes(): Mutation<{
  codes: readonly string[];
  vehicleId: string | null;
}> {
  return useLibraryMutation((library, { vehicleId, codes }) =>
    library.saveFaultCodes(vehicleId, codes),
  );
}
