import { useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { queryKeys } from '@/lib/queryKeys';
import { removePickedCopies } from '@/services/sensors/pickedFile';
import { removeTemporaryExports } from '@/services/sharing/temporaryExports';
import { settingsErased } from '@/state/settings';

import { useLibraryMutation, type Mutation } from './useLibrary';

/** Leaves Pro and the month's count alone, so it neither takes a purchase nor gives runs back. */
export function useDeleteAllData(): Mutation<void> {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  return useLibraryMutation(async (library) => {
    await library.deleteAll();
    await Promise.all([removePickedCopies(), removeTemporaryExports()]);
    queryClient.removeQueries({ queryKey: queryKeys.traces });
    queryClient.removeQueries({ queryKey: queryKeys.records, type: 'inactive' });
    dispatch(settingsErased());
  });
}
