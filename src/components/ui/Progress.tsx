import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

interface Props {
  /** What a screen reader says. */
  label: string;
  percent: number;
  color?: string;
  trackColor?: string;
  /** The words above the bar. */
  children: ReactNode;
}

export function Progress(props: Props): ReactElement {
  const { label, percent, color = colors.accent, trackColor = colors.hairline, children } = props;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      {children}
      <View style={[styles.track, { backgroundColor: trackColor }]}>
        <View style={[styles.done, { width: `${percent}%`, backgroundColor: color }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, justifyContent: 'center', gap: spacing.sm },
  track: { borderRadius: radii.round, overflow: 'hidden' },
  done: { height: sizes.progressBar },
});
