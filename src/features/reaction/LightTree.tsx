import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '@/theme';
import { START_LIGHTS } from '@/theme/cockpitSchemes';
import { COCKPIT } from '@/theme/cockpitSizes';

import { AMBER_LIGHTS } from './lightSchedule';
import type { StartLights } from './useStartLights';

/** Two columns of lamps as at a drag strip, or one row where the screen is low. */
export function LightTree({ ambers, green, red }: StartLights): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLow = width > height;
  const side = Math.min(COCKPIT.light.max, Math.max(width, height) * COCKPIT.light.ofWindow);
  const lamps = [
    ...Array.from({ length: AMBER_LIGHTS }, (_, amber) =>
      amber < ambers && !red ? START_LIGHTS.amber : START_LIGHTS.amberOff,
    ),
    green ? START_LIGHTS.green : START_LIGHTS.greenOff,
    red ? START_LIGHTS.red : START_LIGHTS.redOff,
  ];
  return (
    <View aria-hidden style={[styles.housing, !isLow && styles.row]}>
      {(isLow ? [0] : [0, 1]).map((bank) => (
        <View key={bank} style={[styles.bank, isLow && styles.row]}>
          {lamps.map((backgroundColor, lamp) => (
            <View
              key={lamp}
              style={[styles.lamp, { width: side, height: side, backgroundColor }]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  housing: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: START_LIGHTS.housing,
  },
  bank: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  lamp: { borderRadius: radii.round },
});
