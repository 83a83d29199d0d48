import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drive } from '@/lib/model';
import { spacing } from '@/theme';

import { DriveBadges } from './DriveBadges';

interface Props {
  drive: Drive;
  /** The words that name the drive, before its badges. */
  children: ReactNode;
}

export function DriveHeader({ drive, children }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.words}>{children}</View>
      <DriveBadges drive={drive} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  words: { flexGrow: 1, flexShrink: 1 },
});
