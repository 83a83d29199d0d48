import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, statusColors, type Status } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  status?: Status;
  icon?: IconName;
}

export function Badge({ label, status = 'neutral', icon }: Props): ReactElement {
  const { tint, text } = statusColors[status];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={sizes.iconTiny} color={text} />}
      <Text variant="small" medium style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

export function ProBadge(): ReactElement {
  return <Badge label="Pro" status="accent" icon="lock-closed" />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
});
