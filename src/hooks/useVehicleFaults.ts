import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { messageOf } from '@/lib/errors';
import { obd } from '@/services/obd';

import { useFaultCodes, useSaveFaultCodes } from './useFaultCodes';

interface FaultReading {
  codes: string[];
  readAt: number;
}

interface Source {
  demo: boolean;
  connected: boolean;
  vehicleId: string | null;
}

interface VehicleFaults {
  /** Just read, or else the vehicle's stored codes. */
  reading: FaultReading | null;
  busy: 'read' | 'clear' | null;
  problem: string | null;
  read(): void;
  clear(): void;
}

/** Reads on each connection. A real vehicle's codes are stored, and the demo's never are. */
export function useVehicleFaults({ demo, connected, vehicleId }: Source): VehicleFaults {
  const [fresh, setFresh] = useState<FaultReading | null>(null);
  const stored = useFaultCodes().data?.filter((fault) => !demo && fault.vehicleId === vehicleId);
  const save = useSaveFaultCodes();

  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: async (action: 'read' | 'clear') => {
      if (action === 'clear') await obd.clearFaultCodes();
      const codes = await obd.readFaultCodes();
      setFresh({ codes, readAt: Date.now() });
      if (!demo) await save.mutateAsync({ codes, vehicleId });
    },
  });

  useEffect(() => {
    if (connected) mutate('read');
  }, [connected, mutate]);

  const storedReading = stored?.length
    ? { codes: stored.map(({ code }) => code), readAt: stored[0].readAt }
    : null;
  return {
    reading: fresh ?? storedReading,
    busy: isPending ? variables : null,
    problem: error && messageOf(error),
    read: () => mutate('read'),
    clear: () => mutate('clear'),
  };
}
