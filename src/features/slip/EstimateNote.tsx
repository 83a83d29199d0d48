import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { ESTIMATE_NOTE } from '@/helpers/formatWords';

export function EstimateNote({ onPanel }: { onPanel?: boolean }): ReactElement {
  return (
    <Text variant="small" tone={onPanel ? 'onPanelSecondary' : 'secondary'}>
      {ESTIMATE_NOTE}
    </Text>
  );
}
