import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { messageOf } from '@/lib/errors';
import { radii, spacing, statusColors, type Status } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<Status, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  caution: 'warning-outline',
  bad: 'alert-circle-outline',
};

interface Props {
  message: string;
  status?: Status;
}

/** A message in the flow of a page: a warning, a failed save, a note. */
export function Notice({ message, status = 'neutral' }: Props): ReactElement {
  const { tint, text } = statusColors[status];
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <Icon name={ICONS[status]} color={text} />
      <Text
        variant="detail"
        role={status === 'bad' ? 'alert' : undefined}
        style={[styles.message, { color: text }]}
      >
        {message}
      </Text>
    </View>
  );
}

interface FailureProps {
  error: Error | null;
  /** For an error that has no words of its own for the user. */
  fallback?: string;
}

export function FailureNotice({ error, fallback }: FailureProps): ReactElement | null {
  return error && <Notice status="bad" message={messageOf(error, fallback)} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, minWidth: 0 },
});
