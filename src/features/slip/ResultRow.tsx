import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProBadge, Text } from '@/components/ui';
import { spacing } from '@/theme';

import type { ResultLine } from './ResultLine';

export function ResultRow({ line }: { line: ResultLine }): ReactElement {
  const { label, value, band, detail, comparison } = line;
  return (
    <View accessible style={styles.row} testID={`result-${label}`}>
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail && (
          <Text variant="detail" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.numbers}>
        {value === null ? (
          <ProBadge />
        ) : (
          <View style={styles.figures}>
            <Text variant="heading">{value}</Text>
            {band && (
              <Text variant="small" tone="secondary" tabular>
                {band}
              </Text>
            )}
          </View>
        )}
        {comparison && (
          <Text
            variant="small"
            tone={comparison.isBest ? 'good' : 'secondary'}
            medium={comparison.isBest}
          >
            {comparison.text}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  words: { flexGrow: 1, flexShrink: 1 },
  numbers: { flexGrow: 1, alignItems: 'flex-end' },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
