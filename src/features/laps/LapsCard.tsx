import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Notice, Row, RowGroup, Text } from '@/components/ui';
import { ResultRow } from '@/features/slip/ResultRow';
import { RenameTrackSheet } from '@/features/tracks/RenameTrackSheet';
import { formatLapTime } from '@/helpers/formatTime';
import { useOpenPaywall, usePlan } from '@/hooks/usePlan';
import { timesLaps, type DriveDetail } from '@/lib/model';
import { colors, sizes, spacing } from '@/theme';

import { LapRow } from './LapRow';
import { lapTable } from './lapTable';

const NO_LAPS =
  'No lap was timed. The first lap finds the start line, and timing begins with the second.';

interface Props {
  drive: DriveDetail;
  selectedIndex?: number;
  onSelect: (lapIndex: number) => void;
}

export function LapsCard({ drive, selectedIndex, onSelect }: Props): ReactElement | null {
  const { isPro } = usePlan();
  const openPaywall = useOpenPaywall();
  const [renaming, setRenaming] = useState(false);
  const { entries, idealMs } = useMemo(() => lapTable(drive.laps), [drive.laps]);
  const { trackId, trackName } = drive;
  const track = trackId !== null && trackName !== null ? { id: trackId, name: trackName } : null;

  if (!timesLaps(drive.mode)) return null;
  if (!isPro && drive.origin !== 'demo') {
    return (
      <RowGroup>
        <Row icon="flag-outline" title="Lap times" locked onPress={() => openPaywall('laps')} />
      </RowGroup>
    );
  }
  if (entries.length === 0) return drive.mode === 'lap' ? <Notice message={NO_LAPS} /> : null;

  return (
    <>
      <RowGroup>
        <View style={styles.header}>
          <Text variant="heading" role="heading" style={styles.title}>
            {trackName ?? 'Laps'}
          </Text>
          {track && (
            <IconButton
              icon="create-outline"
              label="Rename track"
              color={colors.accentStrong}
              onPress={() => setRenaming(true)}
            />
          )}
        </View>
        {entries.map((entry) => (
          <LapRow
            key={entry.lap.index}
            entry={entry}
            selected={entry.lap.index === selectedIndex}
            onSelect={onSelect}
          />
        ))}
        {idealMs !== null && (
          <View style={styles.ideal}>
            <ResultRow
              line={{
                label: 'Ideal lap',
                detail: 'The starred sectors',
                value: formatLapTime(idealMs),
              }}
            />
          </View>
        )}
      </RowGroup>
      {renaming && track && <RenameTrackSheet track={track} onClose={() => setRenaming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  ideal: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
