import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, ConfirmDialog, FailureNotice, Text } from '@/components/ui';
import { formatLength } from '@/helpers/formatUnits';
import { formatCount } from '@/helpers/formatWords';
import { useSetting } from '@/hooks/useSettings';
import { useDeleteTrack } from '@/hooks/useTracks';
import type { Track } from '@/lib/model';
import { spacing } from '@/theme';

import { RenameTrackSheet } from './RenameTrackSheet';
import { TrackOutline } from './TrackOutline';

export function TrackCard({ track }: { track: Track }): ReactElement {
  const units = useSetting('units');
  const { mutate, error } = useDeleteTrack();
  const [step, setStep] = useState<'rename' | 'delete' | null>(null);
  const facts = [
    formatLength(track.course.lengthM, units.distance),
    formatCount(track.driveCount, 'drive'),
  ];

  return (
    <Card>
      <View style={styles.row}>
        <TrackOutline course={track.course} />
        <View style={styles.grow}>
          <Text variant="heading">{track.name}</Text>
          <Text variant="detail" tone="secondary">
            {facts.join(' · ')}
          </Text>
        </View>
      </View>
      <FailureNotice error={error} fallback="The track wasn’t deleted. Try again." />
      <View style={styles.row}>
        <Button
          variant="tonal"
          label="Rename"
          accessibilityLabel={`Rename ${track.name}`}
          style={styles.grow}
          onPress={() => setStep('rename')}
        />
        <Button
          variant="danger"
          label="Delete"
          accessibilityLabel={`Delete ${track.name}`}
          style={styles.grow}
          onPress={() => setStep('delete')}
        />
      </View>
      {step === 'rename' && <RenameTrackSheet track={track} onClose={() => setStep(null)} />}
      <ConfirmDialog
        visible={step === 'delete'}
        title={`Delete ${track.name}?`}
        message="Its drives keep their laps. Your next visit finds a new start line."
        confirmLabel="Delete track"
        onCancel={() => setStep(null)}
        onConfirm={() => {
          setStep(null);
          mutate(track.id);
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grow: { flex: 1 },
});
