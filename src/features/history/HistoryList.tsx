import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EstimateNote } from '@/features/slip/EstimateNote';
import { useOpenPaywall, usePlan } from '@/hooks/usePlan';
import type { DriveListItem } from '@/lib/model';
import { spacing } from '@/theme';

import { HistoryRow } from './HistoryRow';

/** Otherwise a new drive would arrive above the top of the list, out of sight. */
const FOLLOW_THE_TOP = { disabled: true };

interface Props {
  drives: DriveListItem[];
  editing: boolean;
  onDelete: (driveId: string) => void;
}

export function HistoryList({ drives, editing, onDelete }: Props): ReactElement {
  const navigation = useNavigation();
  const plan = usePlan();
  const openPaywall = useOpenPaywall();
  const open = useCallback(
    (driveId: string, locked: boolean) =>
      locked ? openPaywall('history') : navigation.navigate('Slip', { driveId }),
    [navigation, openPaywall],
  );

  return (
    <FlashList
      data={drives}
      keyExtractor={(drive) => drive.id}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          <HistoryRow
            drive={item}
            locked={!plan.allowsDrive(index)}
            editing={editing}
            onOpen={open}
            onDelete={onDelete}
          />
        </View>
      )}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      ListFooterComponent={<EstimateNote />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  item: { paddingBottom: spacing.md },
});
