import type { ReactElement } from 'react';

import { Badge } from '@/components/ui';
import type { Drive } from '@/lib/model';

export function DriveBadges({
  drive,
}: {
  drive: Pick<Drive, 'origin' | 'invalidReason'>;
}): ReactElement {
  return (
    <>
      {drive.origin === 'demo' && <Badge label="Demo" />}
      {drive.invalidReason && <Badge label="Inaccurate" status="bad" />}
    </>
  );
}
