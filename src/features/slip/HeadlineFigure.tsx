import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { spacing } from '@/theme';
import { HEADLINE } from '@/theme/results';

import type { ResultLine } from './ResultLine';

/** A drive's main result, for a navy ground. */
export function HeadlineFigure({ line }: { line: ResultLine }): ReactElement {
  return (
    <View accessible>
      <Text tone="onPanelSecondary">{line.label}</Text>
      <View style={styles.figures}>
        <Text
          tone="onPanel"
          medium
          maxFontSizeMultiplier={HEADLINE.maxFontScale}
          style={styles.value}
          testID="slip-headline"
        >
          {line.value ?? 'Hidden'}
        </Text>
        {line.band && <Text tone="onPanelSecondary">{line.band}</Text>}
      </View>
      {line.detail && <Text tone="onPanel">{line.detail}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  value: HEADLINE.type,
});
