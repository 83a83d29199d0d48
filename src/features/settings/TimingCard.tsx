import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup, Segmented, SwitchRow, type Choice } from '@/components/ui';
import type { Sensitivity } from '@/engine/options';
import { useChangeSettings, useSetting } from '@/hooks/useSettings';
import { spacing } from '@/theme';

import { MotionRow } from './MotionRow';

const SENSITIVITY_CHOICES: Choice<Sensitivity>[] = [
  { value: 'low', label: 'Low' },
  { value: 'normal', label: 'Normal' },
  { value: 'high', label: 'High' },
];

export function TimingCard(): ReactElement {
  const changeSettings = useChangeSettings();
  return (
    <RowGroup>
      <SwitchRow
        title="Rollout (1 ft)"
        subtitle="Start the clock after the first foot, as a drag strip does."
        value={useSetting('rollout')}
        onChange={(rollout) => changeSettings({ rollout })}
      />
      <MotionRow />
      <View style={styles.padded}>
        <Segmented
          label="Auto-detect sensitivity"
          hint="Choose low if runs start by accident, and high if gentle starts are missed."
          options={SENSITIVITY_CHOICES}
          value={useSetting('sensitivity')}
          onChange={(sensitivity) => changeSettings({ sensitivity })}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ padded: { padding: spacing.lg } });
