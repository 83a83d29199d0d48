import { useQuery } from '@tanstack/react-query';

import type { DriveDetail, DriveListItem, DriveTrace } from '@/lib/model';
import { queryKeys } from '@/lib/queryKeys';

import { useDataServices } from './DataProvider';
import { useIsPro } from './useIsPro';
import { useLibraryMutation, useLibraryQuery, type Mutation, type Query } from './useLibrary';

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
    queryKey: queryKeys.trace(id, isPro),
    queryFn: () => library.trace(id, isPro),
    gcTime: TRACE_CACHE_MS,
    structuralSharing: false,
  });
}

export function useDeleteDrive(): Mutation<string> {
  return useLibraryMutation((library, id: string) => library.deleteDrive(id));
}
