import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { colors, sizes } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = sizes.icon, color = colors.text }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
