import type { Track } from '@/lib/model';
import { queryKeys } from '@/lib/queryKeys';

import { useLibraryMutation, useLibraryQuery, type Mutation, type Query } from './useLibrary';

/** Newest first. */
export function useTracks(): Query<Track[]> {
  return useLibraryQuery(queryKeys.tracks, (library) => library.tracks());
}

export function useRenameTrack(): Mutation<{ id: string; name: string }> {
  return useLibraryMutation((library, { id, name }) => library.renameTrack(id, name));
}

export function useDeleteTrack(): Mutation<string> {
  return useLibraryMutation((library, id: string) => library.deleteTrack(id));
}
