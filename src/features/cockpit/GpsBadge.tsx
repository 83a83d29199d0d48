import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GpsQuality } from '@/engine/frames';
import { useGaugeSetup } from '@/features/gauges/GaugeContext';
import { GaugeText } from '@/features/gauges/GaugeText';
import { useLive } from '@/features/gauges/useLive';
import { formatDistance } from '@/helpers/formatUnits';
import { spacing } from '@/theme';
import type { Tone } from '@/theme/cockpitSchemes';
import { COCKPIT } from '@/theme/cockpitSizes';

const QUALITIES: Record<GpsQuality, { words: string; bars: number; tone: Tone }> = {
  none: { words: 'No GPS', bars: 0, tone: 'secondary' },
  poor: { words: 'GPS poor', bars: 1, tone: 'bad' },
  fair: { words: 'GPS fair', bars: 2, tone: 'warning' },
  good: { words: 'GPS good', bars: 3, tone: 'good' },
};

export function GpsBadge({ textSize }: { textSize: number }): ReactElement {
  const { scheme, units } = useGaugeSetup();
  const { quality, accuracy } = useLive(({ gpsQuality, hAccM }) => ({
    quality: gpsQuality,
    accuracy:
      hAccM === null || gpsQuality === 'none'
        ? ''
        : ` ±${formatDistance(hAccM, units.distance, 0)}`,
  }));
  const { words, bars, tone } = QUALITIES[quality];
  const { width, step, radius } = COCKPIT.signalBar;
  return (
    <View style={styles.badge}>
      <View style={styles.bars}>
        {[1, 2, 3].map((bar) => (
          <View
            key={bar}
            style={{
              width,
              height: bar * step,
              borderRadius: radius,
              backgroundColor: bar <= bars ? scheme[tone] : scheme.scale,
            }}
          />
        ))}
      </View>
      <GaugeText size={textSize} color={scheme.secondary} testID="cockpit-gps">
        {words + accuracy}
      </GaugeText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: COCKPIT.signalBar.gap },
});
