import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, QueryView, Screen } from '@/components/ui';
import { useDriveDeletion } from '@/features/history/useDriveDeletion';
import { MissingDrive } from '@/features/slip/MissingDrive';
import { SlipContent } from '@/features/slip/SlipContent';
import { formatDayAndTime } from '@/helpers/formatTime';
import { useDrive } from '@/hooks/useDrives';
import type { StackProps } from '@/navigation/routes';
import { spacing } from '@/theme';

export function SlipScreen({ navigation, route }: StackProps<'Slip'>): ReactElement {
  const { driveId } = route.params;
  const query = useDrive(driveId);
  const drive = query.data;
  const deletion = useDriveDeletion(navigation.goBack);

  return (
    <Screen
      title="Results slip"
      subtitle={drive ? formatDayAndTime(drive.startedAt) : undefined}
      onBack={navigation.goBack}
      testID="slip"
      actions={
        drive && (
          <IconButton
            icon="trash-outline"
            label="Delete drive"
            onPress={() => deletion.ask(driveId)}
          />
        )
      }
      footer={
        drive && (
          <View style={styles.buttons}>
            <Button
              variant="tonal"
              label="Analyse"
              style={styles.button}
              onPress={() => navigation.navigate('Analysis', { driveId })}
            />
            <Button
              label="Share image"
              style={styles.button}
              onPress={() => navigation.navigate('Share', { driveId })}
            />
          </View>
        )
      }
    >
      {deletion.prompt}
      <QueryView query={query} empty={<MissingDrive />}>
        {(loaded) => <SlipContent drive={loaded} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
