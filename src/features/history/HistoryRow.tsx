import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { IconButton, ProBadge, Text } from '@/components/ui';
import { DriveBadges } from '@/features/slip/DriveBadges';
import { DRIVE_TITLES, vehicleLabel } from '@/features/slip/driveWords';
import { formatDayAndTime } from '@/helpers/formatTime';
import { useSetting } from '@/hooks/useSettings';
import type { DriveListItem } from '@/lib/model';
import { colors, radii, sizes, spacing, statusColors } from '@/theme';

import { historyLine } from './historyLine';
import { SwipeToDelete } from './SwipeToDelete';

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface Props {
  drive: DriveListItem;
  /** Shows when and with what it was driven, and none of its results. */
  locked: boolean;
  editing: boolean;
  onOpen: (driveId: string, locked: boolean) => void;
  onDelete: (driveId: string) => void;
}

export const HistoryRow = memo(function HistoryRow(props: Props): ReactElement {
  const { drive, locked, editing, onOpen, onDelete } = props;
  const units = useSetting('units');
  const { label, value } = locked
    ? { label: DRIVE_TITLES[drive.mode], value: null }
    : historyLine(drive, units);
  const when = formatDayAndTime(drive.startedAt);
  const askToDelete = (): void => onDelete(drive.id);

  return (
    <SwipeToDelete onDelete={askToDelete}>
      {(swiping) => (
        <View style={styles.card}>
          <Pressable
            role="button"
            accessibilityActions={ACTIONS}
            onAccessibilityAction={askToDelete}
            disabled={swiping}
            onPress={() => onOpen(drive.id, locked)}
            style={({ pressed }) => [styles.content, pressed && styles.pressed]}
            testID={locked ? 'locked-drive' : 'drive'}
          >
            <View style={styles.line}>
              <View style={styles.title}>
                <Text medium tone={locked ? 'secondary' : 'primary'} style={styles.shrink}>
                  {label}
                </Text>
                {!locked && <DriveBadges drive={drive} />}
              </View>
              {value === null ? (
                <>
                  <Text variant="detail" tone="secondary">
                    {locked ? 'Locked' : 'Hidden'}
                  </Text>
                  <ProBadge />
                </>
              ) : (
                <Text variant="heading" tabular>
                  {value}
                </Text>
              )}
            </View>
            <View style={styles.facts}>
              <Text variant="detail" tone="secondary" numberOfLines={1} style={styles.shrink}>
                {vehicleLabel(drive)}
              </Text>
              <Text variant="small" tone="secondary" tabular>
                {when}
              </Text>
            </View>
          </Pressable>
          {editing && (
            <IconButton
              icon="trash-outline"
              label={`Delete the drive of ${when}`}
              color={statusColors.bad.text}
              onPress={askToDelete}
            />
          )}
        </View>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: sizes.hairline,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  content: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pressed: { backgroundColor: colors.field },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrink: { flexShrink: 1 },
});
