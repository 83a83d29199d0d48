import { useState, type ReactElement } from 'react';

import { ConfirmDialog, FailureNotice, Row, RowGroup } from '@/components/ui';
import { useDeleteAllData } from '@/hooks/useDeleteAllData';

export function DeleteAllData(): ReactElement {
  const [confirming, setConfirming] = useState(false);
  const deletion = useDeleteAllData();
  return (
    <>
      <RowGroup>
        <Row
          danger
          icon="trash-outline"
          title="Delete all data"
          disabled={deletion.isPending}
          onPress={() => setConfirming(true)}
        />
      </RowGroup>
      <FailureNotice
        error={deletion.error}
        fallback="Your data couldn’t all be deleted. Try again."
      />
      <ConfirmDialog
        visible={confirming}
        title="Delete all data?"
        message="Every drive, vehicle, track and setting will be removed from this phone for good. Pro is kept."
        confirmLabel="Delete everything"
        onCancel={() => setConfirming(false)}
        onConfirm={() => {
          setConfirming(false);
          deletion.mutate();
        }}
      />
    </>
  );
}
