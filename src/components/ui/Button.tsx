import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { colors, opacities, radii, sizes, spacing, statusColors } from '@/theme';

import { ProBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LOOKS = {
  filled: { rest: colors.accentStrong, pressed: colors.accentPressed, text: colors.onAccent },
  tonal: { rest: colors.accentTint, pressed: colors.hairline, text: colors.accentStrong },
  plain: { rest: colors.clear, pressed: colors.accentTint, text: colors.accentStrong },
  danger: { rest: statusColors.bad.tint, pressed: colors.hairline, text: statusColors.bad.text },
  panel: { rest: colors.panelTile, pressed: colors.panelLine, text: colors.panelText },
};

interface Props {
  label: string;
  onPress: () => void;
  /** A screen has one `filled` button at most. */
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shows the Pro badge. The caller opens the paywall. */
  locked?: boolean;
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  locked,
  busy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
  testID,
}: Props): ReactElement {
  const look = LOOKS[variant];
  return (
    <Pressable
      role="button"
      aria-label={locked ? `${accessibilityLabel}, Pro` : accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? look.pressed : look.rest },
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator color={look.text} aria-hidden />}
      {icon && !busy && <Icon name={icon} color={look.text} />}
      <Text medium centered style={[styles.label, { color: look.text }]}>
        {label}
      </Text>
      {locked && <ProBadge />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: opacities.disabled },
});
