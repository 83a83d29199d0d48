import Constants from 'expo-constants';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { DriveBadges } from '@/features/slip/DriveBadges';
import { driveCaveats } from '@/features/slip/driveCaveats';
import { driveSetup, vehicleLabel } from '@/features/slip/driveWords';
import { EstimateNote } from '@/features/slip/EstimateNote';
import { formatDateTime } from '@/helpers/formatTime';
import type { Drive } from '@/lib/model';
import { colors, spacing } from '@/theme';

interface Props {
  drive: Drive;
  onPanel?: boolean;
  children: ReactNode;
}

/** What every shared image says around its numbers: whose they are and how far to trust them. */
export function CardFrame({ drive, onPanel, children }: Props): ReactElement {
  const primary = onPanel ? 'onPanel' : 'primary';
  const secondary = onPanel ? 'onPanelSecondary' : 'secondary';
  return (
    <View style={[styles.card, { backgroundColor: onPanel ? colors.panel : colors.card }]}>
      <View style={styles.header}>
        <View style={styles.grow}>
          <Text variant="heading" tone={primary}>
            {vehicleLabel(drive)}
          </Text>
          <Text variant="small" tone={secondary}>
            {driveSetup(drive)}
          </Text>
          <Text variant="small" tone={secondary}>
            {formatDateTime(drive.startedAt)}
          </Text>
        </View>
        <View style={styles.badges}>
          <DriveBadges drive={drive} />
        </View>
      </View>
      {children}
      <View style={styles.notes}>
        {driveCaveats(drive).map(({ message }) => (
          <Text key={message} variant="small" tone={primary}>
            {message}
          </Text>
        ))}
        <EstimateNote onPanel={onPanel} />
        <Text variant="small" tone={primary} medium>
          {Constants.expoConfig?.name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.gutter },
  header: { flexDirection: 'row', gap: spacing.sm },
  grow: { flex: 1 },
  badges: { alignItems: 'flex-end', gap: spacing.xs },
  notes: { gap: spacing.xs },
});
