import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import { clamp } from '@/engine/math/scalar';
import { spacing } from '@/theme';

import type { ResultLine } from './ResultLine';

interface Props {
  lines: ResultLine[];
  /** Fewer are used with large system text. */
  columns: number;
  onPanel?: boolean;
  /** For values that change as they are watched. */
  tabular?: boolean;
}

export function FigureGrid({ lines, columns, onPanel, tabular }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const fitting = clamp(Math.round(columns / fontScale), 1, columns);
  return (
    <View style={styles.grid}>
      {lines.map(({ label, value }) => (
        <View
          key={label}
          accessible
          style={{ width: `${Math.floor(100 / fitting)}%` }}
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
