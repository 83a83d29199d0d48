import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/components/ui';
import { describeEntitlement } from '@/features/paywall/proWords';
import { useEntitlement } from '@/hooks/useBilling';
import { useOpenPaywall, useRunsLeft } from '@/hooks/usePlan';
import { FREE_RUNS_PER_MONTH } from '@/lib/plan';

export function ProRow(): ReactElement {
  const entitlement = useEntitlement();
  const runsLeft = useRunsLeft();
  const openPaywall = useOpenPaywall();
  return (
    <RowGroup>
      <Row
        icon="ribbon-outline"
        title={entitlement.pro ? 'Pro is active' : 'Get Pro'}
        subtitle={
          entitlement.pro
            ? describeEntitlement(entitlement)
            : `${runsLeft} of ${FREE_RUNS_PER_MONTH} free 0–60s left this month`
        }
        onPress={openPaywall}
      />
    </RowGroup>
  );
}
