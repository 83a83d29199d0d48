import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Notice, Text } from '@/components/ui';
import { useEngineGauges } from '@/hooks/useEngineGauges';
import { useObdState } from '@/hooks/useObdState';
import { spacing } from '@/theme';

const BADGES = {
  connecting: { label: 'Connecting', status: 'neutral' },
  connected: { label: 'Connected', status: 'good' },
  lost: { label: 'Adapter lost', status: 'caution' },
  demo: { label: 'Demo values', status: 'accent' },
} as const;

export function EngineValuesCard(): ReactElement | null {
  const { status, demo, problem } = useObdState();
  const gauges = useEngineGauges();
  if (status === 'off') return null;
  return (
    <Card>
      <View style={styles.header}>
        <Text variant="heading" role="heading">
          Live values
        </Text>
        <Badge {...BADGES[demo && status === 'connected' ? 'demo' : status]} />
      </View>
      {problem && <Notice status="caution" message={`${problem} Trying again every 5 s.`} />}
      {gauges && (
        <View style={styles.grid}>
          {gauges.readouts.map(({ key, label, text, unit }) => (
            <View key={key} accessible style={styles.readout} testID={`obd-${key}`}>
              <Text variant="detail" tone="secondary">
                {label}
              </Text>
              <Text variant="title" tone={gauges.stale ? 'secondary' : 'primary'} tabular>
                {text}
                <Text variant="detail" tone="secondary">{` ${unit}`}</Text>
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  readout: { width: '50%' },
});
