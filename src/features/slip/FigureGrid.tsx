import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { spacing } from '@/theme';

import type { ResultLine } from './ResultLine';

interface Props {
  lines: ResultLine[];
  columns: number;
  onPanel?: boolean;
  /** For values that change as they are watched. */
  tabular?: boolean;
}

export function FigureGrid({ lines, columns, onPanel, tabular }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {lines.map(({ label, value }) => (
        <View
          key={label}
          accessible
          style={{ width: `${Math.floor(100 / columns)}%` }}
          testID={`figure-${label}`}
        >
          <Text variant="small" tone={onPanel ? 'onPanelSecondary' : 'secondary'}>
            {label}
          </Text>
          <Text variant="heading" tone={onPanel ? 'onPanel' : 'primary'} tabular={tabular}>
            {value ?? 'Hidden'}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
});
