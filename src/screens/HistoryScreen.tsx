import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyView, QueryView, Screen } from '@/components/ui';
import { HistoryList } from '@/features/history/HistoryList';
import { useDriveDeletion } from '@/features/history/useDriveDeletion';
import { formatCount } from '@/helpers/formatWords';
import { useDriveList } from '@/hooks/useDrives';
import { spacing } from '@/theme';

export function HistoryScreen(): ReactElement {
  const query = useDriveList();
  const deletion = useDriveDeletion();
  const [editing, setEditing] = useState(false);
  const count = query.data?.length ?? 0;
  if (editing && count === 0) setEditing(false);

  return (
    <Screen
      title="History"
      subtitle={count > 0 ? formatCount(count, 'drive') : undefined}
      inTab
      scroll={false}
      testID="history"
      actions={
        count > 0 && (
          <Button
            variant="plain"
            label={editing ? 'Done' : 'Edit'}
            onPress={() => setEditing(!editing)}
          />
        )
      }
    >
      <View style={styles.gutter}>{deletion.prompt}</View>
      <QueryView
        query={query}
        empty={<EmptyView icon="time-outline" title="No drives yet – arm a run in the cockpit." />}
      >
        {(drives) => <HistoryList drives={drives} editing={editing} onDelete={deletion.ask} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ gutter: { paddingHorizontal: spacing.gutter } });
