import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { opacities, sizes } from '@/theme';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  color?: string;
}

export function IconButton({ icon, label, onPress, color }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} size={sizes.iconLarge} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: opacities.pressed },
});
