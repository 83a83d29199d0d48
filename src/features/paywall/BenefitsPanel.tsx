import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

import { BENEFITS } from './proWords';

export function BenefitsPanel({ headline }: { headline: string }): ReactElement {
  return (
    <View style={styles.panel}>
      <Text variant="heading" tone="onPanel" style={styles.headline}>
        {headline}
      </Text>
      {BENEFITS.map(({ icon, text }) => (
        <View key={text} style={styles.benefit}>
          <Icon name={icon} color={colors.panelTextSecondary} />
          <Text variant="detail" tone="onPanel" style={styles.words}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.gutter,
    backgroundColor: colors.panel,
    borderRadius: radii.sheet,
  },
  headline: { marginBottom: spacing.sm },
  benefit: { flexDirection: 'row', gap: spacing.md },
  words: { flex: 1 },
});
