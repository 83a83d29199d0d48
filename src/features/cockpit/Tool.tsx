import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import { colors, opacities, radii, sizes, spacing } from '@/theme';
import { COCKPIT } from '@/theme/cockpitSizes';

const LOOKS = {
  quiet: { rest: colors.clear, pressed: colors.hairline, content: colors.text },
  tonal: { rest: colors.accentTint, pressed: colors.hairline, content: colors.accentStrong },
  filled: { rest: colors.accentStrong, pressed: colors.accentPressed, content: colors.onAccent },
};

interface Props {
  icon: IconName;
  label: string;
  /** What a screen reader says, where the label alone is only a value. */
  spoken?: string;
  look?: keyof typeof LOOKS;
  /** Takes the row's spare width, with its label beside the icon. */
  wide?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One control of the cockpit's toolbar. */
export function Tool(props: Props): ReactElement {
  const { icon, label, spoken, look = 'quiet', wide, disabled, onPress } = props;
  const { rest, pressed: pressedColor, content } = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={spoken ?? label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tool,
        wide && styles.wide,
        disabled && styles.disabled,
        { backgroundColor: pressed ? pressedColor : rest },
      ]}
    >
      <Icon name={icon} size={COCKPIT.deck.icon} color={content} />
      <Text
        variant={wide ? 'body' : 'small'}
        medium
        numberOfLines={1}
        maxFontSizeMultiplier={COCKPIT.deck.maxFontScale}
        adjustsFontSizeToFit={spoken === undefined}
        style={[styles.label, { color: content }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    flexBasis: COCKPIT.deck.toolWidth,
    minWidth: 0,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  wide: {
    flexGrow: 6,
    flexDirection: 'row',
    marginRight: spacing.xs,
    gap: spacing.sm,
  },
  disabled: { opacity: opacities.disabled },
  label: { maxWidth: '100%', flexShrink: 1 },
});
