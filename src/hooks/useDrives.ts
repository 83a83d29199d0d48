import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { DriveDetail, DriveListItem, DriveTrace } from '@/lib/model';
import { queryKeys } from '@/lib/queryKeys';
import { removePickedCopies } from '@/services/sensors/pickedFile';

import { useDataServices } from './DataProvider';
import { useIsPro } from './useIsPro';
import {
  LOCAL_QUERY,
  useLibraryMutation,
  useLibraryQuery,
  type Mutation,
  type Query,
} from './useLibrary';

/** An hour's samples take tens of megabytes, so they go soon after their screen does. */
const TRACE_CACHE_MS = 10_000;

/** Newest first. */
export function useDriveList(): Query<DriveListItem[]> {
  const isPro = useIsPro();
  return useLibraryQuery(queryKeys.driveList(isPro), (library) => library.driveList(isPro));
}

/** Null if there is no such drive. */
export function useDrive(id: string): Query<DriveDetail | null> {
  const isPro = useIsPro();
  return useLibraryQuery(queryKeys.drive(id, isPro), (library) => library.drive(id, isPro));
}

export function useDriveTrace(id: string): Query<DriveTrace> {
  const isPro = useIsPro();
  const { library } = useDataServices();
  return useQuery({
    ...LOCAL_QUERY,
    queryKey: queryKeys.trace(id, isPro),
    queryFn: () => library.trace(id, isPro),
    gcTime: TRACE_CACHE_MS,
    structuralSharing: false,
  });
}

/** Gives a drive's recording as CSV. Rejects while its 0-60 is withheld. */
export function useRecordingText(): (id: string) => Promise<string> {
  const isPro = useIsPro();
  const { library } = useDataServices();
  return useCallback((id) => library.recordingText(id, isPro), [library, isPro]);
}

export function useDeleteDrive(): Mutation<string> {
  return useLibraryMutation((library, id: string) => library.deleteDrive(id));
}

/** Drives, vehicles, tracks and fault codes, the drive in progress included. */
export function useDeleteAllDrivesData(): Mutation<void> {
  const queryClient = useQueryClient();
  return useLibraryMutation(async (library) => {
    await library.deleteAll();
    removePickedCopies();
    queryClient.removeQueries({ queryKey: queryKeys.traces });
    queryClient.removeQueries({ queryKey: queryKeys.records, type: 'inactive' });
  });
}
