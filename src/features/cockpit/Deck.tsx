import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReactionSheet } from '@/features/reaction/ReactionSheet';
import { useOpenRecording } from '@/hooks/useRecorder';
import { messageOf } from '@/lib/errors';
import { sizes, spacing } from '@/theme';

import { DemoTools, SetupTools, StopTool, type SheetName } from './DeckTools';
import { EntrySpeedSheet } from './EntrySpeedSheet';
import { ActiveModeChip, ModeChips } from './ModeChips';
import { MoreSheet } from './MoreSheet';
import { Tool } from './Tool';
import type { Arrangement } from './useArrangement';
import { VehicleSheet } from './VehicleSheet';

const NO_DRIVE_FOUND = 'This recording holds no drive to time. It may be for another mode.';

/** The cockpit's controls. While something runs, they give way to the one that ends it. */
export function Deck({ arrangement }: { arrangement: Arrangement }): ReactElement {
  const { activity, landscape, compact, slim, deckWidth } = arrangement;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const close = useCallback(() => {
    setSheet(null);
    setProblem(null);
  }, []);
  if (sheet !== null && (!isFocused || activity === 'file')) close();

  // The sheet stays open under the picker, since iOS shows no picker while a sheet is closing.
  const opening = useOpenRecording();
  const report = (message: string): void => {
    setProblem(message);
    setSheet('more');
  };
  const openRecording = (): void =>
    opening.mutate(undefined, {
      onSuccess: (drivesSaved) => drivesSaved === 0 && report(NO_DRIVE_FOUND),
      onError: (error) => report(messageOf(error)),
    });

  const beside = {
    width: deckWidth,
    paddingTop: insets.top,
    paddingRight: insets.right + spacing.sm,
  };
  return (
    <View
      style={[
        styles.deck,
        landscape ? [styles.beside, beside] : [styles.below, !compact && styles.roomy],
      ]}
    >
      {!slim && <ModeChips perRow={landscape ? 3 : 6} frozen={activity !== null} />}
      <View style={[styles.tools, landscape && styles.wrapped, slim && styles.spaced]}>
        {slim && activity !== 'file' && <ActiveModeChip />}
        {activity === null && <SetupTools onOpen={setSheet} />}
        {activity === 'demo' && <DemoTools wide={!landscape && !slim} />}
        {activity === 'drive' && <StopTool label="Stop" wide={!landscape} />}
        {activity === 'file' && (
          <StopTool label="Cancel" wide={!landscape} onStop={opening.reset} />
        )}
        {activity !== 'file' && (
          <Tool icon="ellipsis-horizontal" label="More" onPress={() => setSheet('more')} />
        )}
      </View>
      {sheet === 'vehicle' && <VehicleSheet onClose={close} />}
      {sheet === 'entrySpeed' && <EntrySpeedSheet onClose={close} />}
      {sheet === 'reaction' && <ReactionSheet onClose={close} />}
      {sheet === 'more' && (
        <MoreSheet
          onClose={close}
          onOpenRecording={activity === null ? openRecording : null}
          problem={problem}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  deck: { gap: spacing.sm },
  below: {
    width: '100%',
    maxWidth: sizes.pageWidth,
    alignSelf: 'center',
    padding: spacing.md,
    paddingBottom: spacing.sm,
  },
  roomy: { paddingHorizontal: spacing.gutter },
  beside: { justifyContent: 'center', paddingLeft: spacing.sm },
  tools: { flexDirection: 'row' },
  spaced: { columnGap: spacing.xs },
  wrapped: { flexWrap: 'wrap', rowGap: spacing.xs },
});
