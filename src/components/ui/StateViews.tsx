import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { messageOf } from '@/lib/errors';
import { colors, radii, sizes, spacing } from '@/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function LoadingView(): ReactElement {
  return (
    <View style={styles.view}>
      <ActivityIndicator size="large" color={colors.accent} aria-label="Loading" />
    </View>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyView({ icon, title, message, action }: EmptyProps): ReactElement {
  return (
    <View style={styles.view}>
      <View style={styles.emblem}>
        <Icon name={icon} size={sizes.iconHero} color={colors.accentStrong} />
      </View>
      <Text variant="heading" centered>
        {title}
      </Text>
      {message && (
        <Text tone="secondary" centered>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorView({ error, onRetry }: ErrorProps): ReactElement {
  return (
    <EmptyView
      icon="alert-circle-outline"
      title="That didn’t work"
      message={messageOf(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  emblem: {
    width: sizes.emblem,
    height: sizes.emblem,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
    borderRadius: radii.round,
  },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
