import type { ReactElement } from 'react';

import { FailureNotice, Row, RowGroup } from '@/components/ui';
import { exportTitle } from '@/features/slip/driveWords';
import { useShareRecording } from '@/hooks/useExports';
import { useOpenPaywall } from '@/hooks/usePlan';
import type { Drive } from '@/lib/model';

export function ExportRecordingRow({ drive }: { drive: Drive }): ReactElement {
  const openPaywall = useOpenPaywall();
  const { mutate, isPending, error } = useShareRecording();
  return (
    <>
      <RowGroup>
        <Row
          icon="download-outline"
          title="Export recording"
          subtitle={isPending ? 'Preparing the file…' : 'Every reading, as CSV'}
          locked={drive.withheld}
          disabled={isPending}
          onPress={() =>
            drive.withheld
              ? openPaywall('zeroToSixty')
              : mutate({ title: exportTitle(drive), driveId: drive.id })
          }
        />
      </RowGroup>
      <FailureNotice error={error} fallback="The file wasn’t exported. Try again." />
    </>
  );
}
