import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGaugeSetup } from '@/features/gauges/GaugeContext';
import { GaugeText } from '@/features/gauges/GaugeText';
import { useRecorderStatus } from '@/hooks/useRecorder';
import { spacing } from '@/theme';
import { COCKPIT, GAUGE } from '@/theme/cockpitSizes';

export function ImportProgress(): ReactElement {
  const { scheme } = useGaugeSetup();
  const percent = useRecorderStatus(({ importProgress }) =>
    Math.floor((importProgress ?? 0) * 100),
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening recording"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.centred}
    >
      <GaugeText size={COCKPIT.regular.headline} color={scheme.text}>{`${percent}%`}</GaugeText>
      <View style={[styles.track, { backgroundColor: scheme.track }]}>
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: scheme.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  track: {
    alignSelf: 'stretch',
    height: GAUGE.bar.min,
    borderRadius: GAUGE.bar.radius,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
});
