import type { ReactElement } from 'react';

import { Progress } from '@/components/ui';
import { useGaugeSetup } from '@/features/gauges/GaugeContext';
import { GaugeText } from '@/features/gauges/GaugeText';
import { useRecorderStatus } from '@/hooks/useRecorder';
import { COCKPIT } from '@/theme/cockpitSizes';

export function ImportProgress(): ReactElement {
  const { scheme } = useGaugeSetup();
  const percent = useRecorderStatus(({ importProgress }) =>
    Math.floor((importProgress ?? 0) * 100),
  );
  return (
    <Progress
      label="Opening recording"
      percent={percent}
      color={scheme.accent}
      trackColor={scheme.track}
    >
      <GaugeText size={COCKPIT.regular.headline} color={scheme.text}>{`${percent}%`}</GaugeText>
    </Progress>
  );
}
