import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Text } from '@/components/ui';
import { useOpenPaywall } from '@/hooks/usePlan';
import type { Drive } from '@/lib/model';
import { FREE_RUNS_PER_MONTH } from '@/lib/plan';
import { colors, radii, sizes, spacing, statusColors } from '@/theme';

import { DriveHeader } from './DriveHeader';
import { driveSetup, vehicleLabel } from './driveWords';
import { EstimateNote } from './EstimateNote';
import { HeadlineFigure } from './HeadlineFigure';
import type { Comparison, ResultLine } from './ResultLine';

function Standing({ text, isBest }: Comparison): ReactElement {
  const color = statusColors[isBest ? 'good' : 'neutral'].onPanel;
  return (
    <View style={styles.row}>
      <Icon name={isBest ? 'trophy' : 'trophy-outline'} size={sizes.iconSmall} color={color} />
      <Text variant="detail" medium style={[styles.grow, { color }]}>
        {text}
      </Text>
    </View>
  );
}

export function HeadlinePanel({ drive, line }: { drive: Drive; line: ResultLine }): ReactElement {
  const openPaywall = useOpenPaywall();
  return (
    <View style={styles.panel}>
      <DriveHeader drive={drive}>
        <Text tone="onPanel" medium>
          {vehicleLabel(drive)}
        </Text>
        <Text variant="detail" tone="onPanelSecondary">
          {driveSetup(drive)}
        </Text>
      </DriveHeader>
      <View style={styles.result}>
        <HeadlineFigure line={line} />
        {line.comparison && <Standing {...line.comparison} />}
      </View>
      {drive.withheld && (
        <>
          <Text variant="detail" tone="onPanel">
            You’ve used this month’s {FREE_RUNS_PER_MONTH} free 0–60 times. This run is saved, and
            Pro shows it in full.
          </Text>
          <Button
            variant="panel"
            label="Show my time"
            locked
            onPress={() => openPaywall('zeroToSixty')}
          />
        </>
      )}
      <EstimateNote onPanel />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.lg,
    padding: spacing.gutter,
    backgroundColor: colors.panel,
    borderRadius: radii.sheet,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  result: { gap: spacing.xs },
  grow: { flex: 1 },
});
