import Constants from 'expo-constants';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { driveCaveats } from '@/features/slip/driveCaveats';
import { DriveHeader } from '@/features/slip/DriveHeader';
import { driveSetup, vehicleLabel } from '@/features/slip/driveWords';
import { EstimateNote } from '@/features/slip/EstimateNote';
import { formatDayAndTime } from '@/helpers/formatTime';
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
      <DriveHeader drive={drive}>
        <Text variant="heading" tone={primary}>
          {vehicleLabel(drive)}
        </Text>
        <Text variant="small" tone={secondary}>
          {driveSetup(drive)}
        </Text>
        <Text variant="small" tone={secondary}>
          {formatDayAndTime(drive.startedAt)}
        </Text>
      </DriveHeader>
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
  notes: { gap: spacing.xs },
});
