import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { colors, opacities, radii, sizes, spacing, statusColors } from '@/theme';

import { ProBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Content {
  title: string;
  subtitle?: string;
  icon?: IconName;
  danger?: boolean;
}

interface RowProps extends Content {
  /** Shows the Pro badge. The caller opens the paywall. */
  locked?: boolean;
  /** Makes the row one option of a list, ticked when true. */
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  testID?: string;
}

interface SwitchRowProps extends Content {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function RowContent({ title, subtitle, icon, danger }: Content): ReactElement {
  const { tint, text } = statusColors[danger ? 'bad' : 'accent'];
  return (
    <>
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: tint }]}>
          <Icon name={icon} color={text} />
        </View>
      )}
      <View style={styles.words}>
        <Text tone={danger ? 'bad' : 'primary'}>{title}</Text>
        {!!subtitle && (
          <Text variant="detail" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}

export function Row(props: RowProps): ReactElement {
  const { locked, selected, disabled, onPress, danger, testID } = props;
  const isOption = selected !== undefined;
  const content = (
    <>
      <RowContent {...props} />
      {locked && <ProBadge />}
      {selected && <Icon name="checkmark" color={colors.accentStrong} />}
      {onPress && !isOption && !danger && <Icon name="chevron-forward" color={colors.outline} />}
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={isOption ? 'radio' : 'button'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, disabled && styles.disabled]}
    >
      {content}
    </Pressable>
  );
}

/** The whole row is the target, since a bare switch is too small for a glove. */
export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, disabled && styles.disabled]}
    >
      <RowContent {...content} />
      <View style={styles.inert} aria-hidden>
        <Switch
          value={value}
          trackColor={{ false: colors.outline, true: colors.accent }}
          ios_backgroundColor={colors.outline}
          thumbColor={colors.card}
          {...WEB_THUMB}
        />
      </View>
    </Pressable>
  );
}

/** react-native-web colours the thumb of a switch that is on by a prop of its own. */
const WEB_THUMB = { activeThumbColor: colors.card };

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.field },
  disabled: { opacity: opacities.disabled },
  inert: { pointerEvents: 'none' },
  iconTile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  words: { flex: 1, minWidth: 0 },
});
