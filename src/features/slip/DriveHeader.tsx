import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drive } from '@/lib/model';
import { spacing } from '@/theme';

import { DriveBadges } from './DriveBadges';

interface Props {
  drive: Drive;
  /** The words that name the drive, at the left of its badges. */
  children: ReactNode;
}

export function DriveHeader({ drive, children }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.words}>{children}</View>
      <View style={styles.badges}>
        <DriveBadges drive={drive} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.sm },
  words: { flex: 1 },
  badges: { alignItems: 'flex-end', gap: spacing.xs },
});
