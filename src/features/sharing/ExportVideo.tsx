import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, Text } from '@/components/ui';
import type { Stretch } from '@/features/analysis/stretch';
import { useShareClip } from '@/hooks/useExports';
import { useOpenPaywall, usePlan } from '@/hooks/usePlan';
import { useSetting } from '@/hooks/useSettings';
import { messageOf } from '@/lib/errors';
import type { Drive } from '@/lib/model';
import { colors, radii, spacing } from '@/theme';
import { PROGRESS_HEIGHT } from '@/theme/results';

import { analysisClip } from './analysisClip';

interface Props {
  drive: Drive;
  /** Missing while the drive's time is hidden. */
  stretch?: Stretch;
}

export function ExportVideo({ drive, stretch }: Props): ReactElement {
  const { isPro } = usePlan();
  const openPaywall = useOpenPaywall();
  const { speed } = useSetting('units');
  const { start, cancel, progress, error } = useShareClip();

  // In the page and not in a dialog, since iOS can't open the share sheet while a dialog closes.
  if (progress !== null) {
    const percent = Math.round(progress * 100);
    return (
      <View style={styles.row}>
        <View
          accessible
          role="progressbar"
          aria-label="Making the video"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.progress}
        >
          <Text variant="detail" tabular>
            Making the video, {percent}%
          </Text>
          <View style={styles.track}>
            <View style={[styles.done, { width: `${percent}%` }]} />
          </View>
        </View>
        <Button variant="tonal" label="Cancel" onPress={cancel} />
      </View>
    );
  }
  return (
    <>
      {error && (
        <Notice status="bad" message={messageOf(error, 'The video wasn’t exported. Try again.')} />
      )}
      <Button
        label="Export video"
        icon="film-outline"
        locked={!isPro}
        onPress={() =>
          isPro && stretch ? start(analysisClip(drive, stretch, speed)) : openPaywall('video')
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1, gap: spacing.sm },
  track: { backgroundColor: colors.hairline, borderRadius: radii.round, overflow: 'hidden' },
  done: { height: PROGRESS_HEIGHT, backgroundColor: colors.accent },
});
