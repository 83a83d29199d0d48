import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDrive } from '@/hooks/useDrives';
import { usePlan } from '@/hooks/usePlan';
import type { DriveDetail } from '@/lib/model';

type DriveQuery = Pick<UseQueryResult<DriveDetail | null>, 'data' | 'error' | 'refetch'>;

/** Laps are stored for everyone, and shown with Pro. */
export function useShownDrive(id: string): DriveQuery {
  const { isPro } = usePlan();
  const { data: stored, error, refetch } = useDrive(id);
  const data = useMemo(
    () => (stored && !isPro ? { ...stored, laps: [] } : stored),
    [stored, isPro],
  );
  return { data, error, refetch };
}
