import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Badge, Icon, Text } from '@/components/ui';
import { formatGap, formatLapTime } from '@/helpers/formatTime';
import { LAP_FLAW_NAMES } from '@/helpers/formatWords';
import { colors, sizes, spacing, statusColors } from '@/theme';

import type { LapEntry } from './lapTable';

interface Props {
  entry: LapEntry;
  selected: boolean;
  onSelect: (lapIndex: number) => void;
}

function spokenLap({ lap, gapMs, bestSectors }: LapEntry): string {
  const sectors = lap.sectorMs.map(
    (ms, i) => `sector ${i + 1} ${formatLapTime(ms)}${bestSectors[i] ? ' fastest' : ''}`,
  );
  const standing = lap.isBest ? 'best lap' : gapMs !== null && formatGap(gapMs);
  const flaw = lap.flaw && LAP_FLAW_NAMES[lap.flaw];
  return [`Lap ${lap.index}`, formatLapTime(lap.timeMs), standing, flaw, ...sectors]
    .filter(Boolean)
    .join(', ');
}

export const LapRow = memo(function LapRow({ entry, selected, onSelect }: Props): ReactElement {
  const { lap, gapMs, bestSectors } = entry;
  return (
    <Pressable
      role="button"
      aria-label={spokenLap(entry)}
      accessibilityState={{ selected }}
      onPress={() => onSelect(lap.index)}
      style={({ pressed }) => [styles.row, selected && styles.selected, pressed && styles.pressed]}
      testID={`lap-${lap.index}`}
    >
      <View style={styles.line}>
        <Text>Lap {lap.index}</Text>
        {lap.isBest && <Badge label="Best" status="good" />}
        {lap.flaw && <Badge label={LAP_FLAW_NAMES[lap.flaw]} status="caution" />}
        <View style={styles.times}>
          {!lap.isBest && gapMs !== null && (
            <Text variant="detail" tone="secondary" tabular>
              {formatGap(gapMs)}
            </Text>
          )}
          <Text variant="heading" tabular testID="lap-time">
            {formatLapTime(lap.timeMs)}
          </Text>
        </View>
      </View>
      <View style={styles.sectors}>
        {lap.sectorMs.map((ms, i) => (
          <View key={i} style={styles.sector}>
            <Text
              variant="small"
              tone={bestSectors[i] ? 'good' : 'secondary'}
              medium={bestSectors[i]}
              tabular
            >
              S{i + 1} {formatLapTime(ms)}
            </Text>
            {bestSectors[i] && (
              <Icon name="star" size={sizes.iconTiny} color={statusColors.good.fill} />
            )}
          </View>
        ))}
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  selected: { backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.field },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  times: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  sectors: { flexDirection: 'row', flexWrap: 'wrap' },
  sector: { minWidth: '33%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
