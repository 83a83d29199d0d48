import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { formatSpeed, type SpeedUnit } from '@/helpers/formatUnits';
import { radii, spacing } from '@/theme';
import { MAP, SPEED_COLOURS } from '@/theme/results';

import type { ColouredRoute } from './colouredRoute';

interface Props {
  route: ColouredRoute;
  unit: SpeedUnit;
  onPanel?: boolean;
}

export const SpeedLegend = memo(function SpeedLegend({
  route,
  unit,
  onPanel,
}: Props): ReactElement {
  const tone = onPanel ? 'onPanelSecondary' : 'secondary';
  const slowest = formatSpeed(route.slowestMps, unit);
  const fastest = formatSpeed(route.fastestMps, unit);
  return (
    <View accessible aria-label={`Blue is ${slowest} and red is ${fastest}`} style={styles.legend}>
      <Text variant="small" tone={tone}>
        {slowest}
      </Text>
      <View style={styles.ramp}>
        {SPEED_COLOURS.map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.band, { backgroundColor }]} />
        ))}
      </View>
      <Text variant="small" tone={tone}>
        {fastest}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  ramp: { flex: 1, flexDirection: 'row', borderRadius: radii.round, overflow: 'hidden' },
  band: { flex: 1, height: MAP.legendHeight },
});
