import { useState, type ReactElement } from 'react';

import { ConfirmDialog, FailureNotice } from '@/components/ui';
import { useDeleteDrive } from '@/hooks/useDrives';
import { useRemoveTemporaryExports } from '@/hooks/useExports';

interface DriveDeletion {
  ask: (driveId: string) => void;
  /** The confirm step, and the message if deleting fails. */
  prompt: ReactElement;
}

export function useDriveDeletion(onDeleted?: () => void): DriveDeletion {
  const [driveId, setDriveId] = useState<string | null>(null);
  const { mutate, error } = useDeleteDrive();
  const removeTemporaryExports = useRemoveTemporaryExports();

  const confirm = (): void => {
    if (driveId === null) return;
    setDriveId(null);
    removeTemporaryExports();
    mutate(driveId, { onSuccess: () => onDeleted?.() });
  };

  return {
    ask: setDriveId,
    prompt: (
      <>
        <FailureNotice error={error} fallback="The drive wasn’t deleted. Try again." />
        <ConfirmDialog
          visible={driveId !== null}
          title="Delete this drive?"
          message="Its times, laps and route are removed for good."
          confirmLabel="Delete"
          onConfirm={confirm}
          onCancel={() => setDriveId(null)}
        />
      </>
    ),
  };
}
