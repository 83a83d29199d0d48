import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, FailureNotice, Progress, Text } from '@/components/ui';
import type { Stretch } from '@/features/analysis/stretch';
import { useShareClip } from '@/hooks/useExports';
import { useOpenPaywall, usePlan } from '@/hooks/usePlan';
import { useSetting } from '@/hooks/useSettings';
import type { Drive } from '@/lib/model';
import { spacing } from '@/theme';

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
        <Progress label="Making the video" percent={percent}>
          <Text variant="detail" tabular>
            Making the video, {percent}%
          </Text>
        </Progress>
        <Button variant="tonal" label="Cancel" onPress={cancel} />
      </View>
    );
  }
  return (
    <>
      <FailureNotice error={error} fallback="The video wasn’t exported. Try again." />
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
});
