import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { DRIVE_MODES, type DriveMode } from '@/engine/options';
import { MODE_NAMES } from '@/helpers/formatWords';
import { useOpenPaywall, usePlan } from '@/hooks/usePlan';
import { useChangeSettings } from '@/hooks/useSettings';
import { colors, opacities, radii, sizes } from '@/theme';
import { COCKPIT } from '@/theme/cockpitSizes';

import { useActiveMode } from './useActiveMode';

interface Props {
  perRow: number;
  /** A new mode would end the drive, so the other chips are off while one runs. */
  frozen: boolean;
}

function ModeName({ mode, isActive }: { mode: DriveMode; isActive: boolean }): ReactElement {
  return (
    <Text
      variant="detail"
      medium
      tone={isActive ? 'accent' : 'primary'}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COCKPIT.deck.maxFontScale}
    >
      {MODE_NAMES[mode]}
    </Text>
  );
}

/** Stands in for the chips where they have given their room to the gauges. */
export function ActiveModeChip(): ReactElement {
  const mode = useActiveMode();
  return (
    <View accessible aria-label={`${MODE_NAMES[mode]} mode`} style={[styles.chip, styles.alone]}>
      <ModeName mode={mode} isActive />
    </View>
  );
}

export function ModeChips({ perRow, frozen }: Props): ReactElement {
  const activeMode = useActiveMode();
  const changeSettings = useChangeSettings();
  const plan = usePlan();
  const openPaywall = useOpenPaywall();
  return (
    <View role="radiogroup" aria-label="Mode" style={styles.track}>
      {DRIVE_MODES.map((mode) => {
        const isActive = mode === activeMode;
        const isLocked = !plan.allowsMode(mode);
        return (
          <Pressable
            key={mode}
            role="radio"
            aria-label={isLocked ? `${MODE_NAMES[mode]}, Pro` : MODE_NAMES[mode]}
            aria-checked={isActive}
            disabled={frozen && !isActive}
            onPress={() => (isLocked ? openPaywall('laps') : changeSettings({ mode }))}
            style={({ pressed }) => [
              styles.chip,
              { width: `${Math.floor(1e4 / perRow) / 100}%` },
              isActive && styles.active,
              frozen && !isActive && styles.frozen,
              pressed && styles.pressed,
            ]}
          >
            <ModeName mode={mode} isActive={isActive} />
            {isLocked && (
              <Text variant="small" medium tone="accent" maxFontSizeMultiplier={1}>
                Pro
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.field,
    borderRadius: radii.card,
  },
  chip: {
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.clear,
    borderWidth: sizes.focusRing,
    borderRadius: radii.card,
  },
  active: { backgroundColor: colors.card, borderColor: colors.accent },
  alone: {
    flexGrow: 1,
    flexBasis: COCKPIT.deck.toolWidth,
    height: sizes.button,
    backgroundColor: colors.field,
  },
  frozen: { opacity: opacities.disabled },
  pressed: { opacity: opacities.pressed },
});
