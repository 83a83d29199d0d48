import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { removeTemporaryExports } from '@/services/sharing/temporaryExports';
import { settingsErased } from '@/state/settings';

import { useDeleteAllDrivesData } from './useDrives';

/** Leaves Pro and the month's count alone, so it neither takes a purchase nor gives runs back. */
export function useDeleteAllData(): UseMutationResult<void, Error, void> {
  const dispatch = useDispatch();
  const emptyDatabase = useDeleteAllDrivesData();
  return useMutation({
    mutationFn: async () => {
      await emptyDatabase.mutateAsync();
      await removeTemporaryExports();
      dispatch(settingsErased());
    },
  });
}
