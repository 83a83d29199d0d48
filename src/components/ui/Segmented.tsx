import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, opacities, radii, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Shows a padlock. The caller opens the paywall. */
  locked?: boolean;
  disabled?: boolean;
}

interface Props<Value> {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  hint?: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string | number>({
  label,
  hideLabel,
  hint,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="detail" medium>
          {label}
        </Text>
      )}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={option.locked ? `${option.label}, Pro` : option.label}
              aria-checked={chosen}
              disabled={option.disabled}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [
                styles.segment,
                chosen && styles.chosen,
                pressed && styles.pressed,
                option.disabled && styles.disabled,
              ]}
            >
              {option.locked && (
                <Icon name="lock-closed" size={sizes.iconTiny} color={colors.accentStrong} />
              )}
              <Text
                variant="detail"
                tone={chosen ? 'accent' : 'secondary'}
                medium
                centered
                style={styles.label}
              >
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
      {hint && (
        <Text variant="detail" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  track: { flexDirection: 'row', backgroundColor: colors.field, borderRadius: radii.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderColor: colors.clear,
    borderWidth: sizes.focusRing,
    borderRadius: radii.control,
  },
  chosen: { backgroundColor: colors.card, borderColor: colors.accent },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
});
