import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/theme';

export function Welcome(): ReactElement {
  return (
    <View style={styles.panel}>
      <Image source={require('../../../assets/splash-icon.png')} style={styles.mark} aria-hidden />
      <View style={styles.words}>
        <Text variant="heading" tone="onPanel">
          Vehicle Performance Timer
        </Text>
        <Text variant="detail" tone="onPanelSecondary">
          Drag runs, braking and laps, timed with only your phone.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gutter,
    backgroundColor: colors.panel,
    borderRadius: radii.sheet,
  },
  mark: { width: sizes.emblem, height: sizes.emblem },
  words: { flex: 1, gap: spacing.xs },
});
