import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/components/ui';

export function SafetyGuidance(): ReactElement {
  return (
    <RowGroup>
      <Row
        icon="flag-outline"
        title="Measure only on closed grounds"
        subtitle="Use closed private grounds or an approved track, with permission."
      />
      <Row
        icon="warning-outline"
        title="Obey traffic law"
        subtitle="Public roads are no place for timed runs."
      />
      <Row
        icon="phone-portrait-outline"
        title="Mount the phone in a holder"
        subtitle="A firm mount also times better."
      />
      <Row
        icon="hand-left-outline"
        title="Don’t touch it while moving"
        subtitle="Runs start and end by themselves."
      />
      <Row
        icon="information-circle-outline"
        title="Results are estimates"
        subtitle="They are not calibrated measurements."
      />
    </RowGroup>
  );
}
