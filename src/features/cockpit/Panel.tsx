import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Design } from '@/features/designs/cells';
import { DesignView } from '@/features/designs/DesignView';
import { GaugeContext, useGaugeSetup } from '@/features/gauges/GaugeContext';
import { useIsPro } from '@/hooks/useIsPro';
import { useRecorderStatus } from '@/hooks/useRecorder';
import { timesLaps } from '@/lib/model';
import { radii } from '@/theme';
import type { CockpitScheme } from '@/theme/cockpitSchemes';
import { COCKPIT, type PanelMetrics } from '@/theme/cockpitSizes';

import { ImportProgress } from './ImportProgress';
import { LocationCard } from './LocationCard';
import { PanelHeader } from './PanelHeader';
import { EngineStrip, LapStrip } from './Strips';
import type { Arrangement } from './useArrangement';
import { useCockpitFacts } from './useCockpitFacts';
import { useDriveSetup } from './useDriveSetup';
import { useLiveFeed } from './useLiveFeed';

interface Props {
  design: Design;
  scheme: CockpitScheme;
  arrangement: Arrangement;
}

/** All that the driver reads. It holds no control, so a stray touch does nothing. */
export function Panel({ design, scheme, arrangement }: Props): ReactElement {
  const { landscape, compact, deckWidth } = arrangement;
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const feed = useLiveFeed();
  const drive = useDriveSetup();
  const facts = useCockpitFacts(drive);
  const { fontScale } = window;
  const setup = useMemo(
    () => ({ ...drive, feed, scheme, fontScale }),
    [drive, feed, scheme, fontScale],
  );

  const metrics = compact ? COCKPIT.compact : COCKPIT.regular;
  const padding = {
    paddingTop: Math.max(insets.top + metrics.gap, metrics.top),
    paddingBottom: metrics.padding,
    paddingLeft: Math.max(insets.left, metrics.padding),
    paddingRight: metrics.padding,
  };
  const width = window.width - deckWidth - padding.paddingLeft - padding.paddingRight;
  const showsInstruments = !facts.openingFile && !(facts.locationBlocked && compact);
  const isMirrored = design.mirrored && !facts.locationBlocked && !facts.openingFile;
  return (
    <GaugeContext value={setup}>
      <View
        testID="cockpit-panel"
        style={[
          styles.panel,
          padding,
          landscape ? styles.besideDeck : styles.aboveDeck,
          { backgroundColor: scheme.panel },
        ]}
      >
        <View style={[styles.fill, { gap: metrics.gap }, isMirrored && styles.mirrored]}>
          <PanelHeader facts={facts} metrics={metrics} width={width} />
          {facts.openingFile && <ImportProgress />}
          {facts.locationBlocked && <LocationCard />}
          {showsInstruments && <Instruments design={design} metrics={metrics} width={width} />}
        </View>
      </View>
    </GaugeContext>
  );
}

function Instruments(props: {
  design: Design;
  metrics: PanelMetrics;
  width: number;
}): ReactElement {
  const { design, metrics, width } = props;
  const { mode, driveStartS } = useGaugeSetup();
  const isDemo = useRecorderStatus(({ source }) => source === 'demo');
  const showsLaps = (useIsPro() || isDemo) && timesLaps(mode) && driveStartS !== null;
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height / 2);
  return (
    <>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) => {
          // A browser reports no height while another screen covers this one.
          if (layout.height > 0) setHeight(layout.height);
        }}
      >
        <DesignView design={design} width={width} height={height} />
      </View>
      {showsLaps && <LapStrip width={width} height={metrics.strip} />}
      <EngineStrip width={width} height={metrics.strip} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, overflow: 'hidden', borderBottomRightRadius: radii.panel },
  aboveDeck: { borderBottomLeftRadius: radii.panel },
  besideDeck: { borderTopRightRadius: radii.panel },
  fill: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
