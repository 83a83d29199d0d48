import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useChosenVehicle } from '@/features/garage/useVehicle';
import { useGaugeSetup } from '@/features/gauges/GaugeContext';
import { GaugeText } from '@/features/gauges/GaugeText';
import { lineHeightOf, textWidthEm } from '@/features/gauges/textFit';
import { useLive } from '@/features/gauges/useLive';
import { formatCount } from '@/helpers/formatWords';
import { useRunsLeft } from '@/hooks/usePlan';
import { useRecorderStatus } from '@/hooks/useRecorder';
import { radii, spacing } from '@/theme';
import { COCKPIT, type PanelMetrics } from '@/theme/cockpitSizes';

import { GpsBadge } from './GpsBadge';
import { headlineFor, LONGEST_TITLE, type CockpitFacts } from './headline';

interface Props {
  facts: CockpitFacts;
  metrics: PanelMetrics;
  width: number;
}

/** The note and the GPS badge at their longest, side by side. */
const TOP_LINE_EM = 23;

/** The state in words, the GPS quality and whose drive it is. Only an error makes it taller. */
export function PanelHeader({ facts, metrics, width }: Props): ReactElement {
  const { scheme, fontScale } = useGaugeSetup();
  const { title, detail, tone } = useLive((frame) => headlineFor(frame, facts));
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const growth = Math.min(Math.max(fontScale, 1), COCKPIT.maxFontScale);
  const noteSize = Math.floor(Math.min(metrics.detail * growth, width / TOP_LINE_EM));
  const isTwoLines = width >= COCKPIT.twoLineHeaderFromWidth * growth;
  const titleSize = Math.floor(
    Math.min(metrics.headline * growth, width / (textWidthEm(LONGEST_TITLE) + 1)),
  );
  const detailSize = metrics.detail * growth;
  const adviceWidth = isTwoLines ? width - (noteSize * TOP_LINE_EM) / 2 : width;

  const state = (
    <View style={styles.state}>
      <View
        style={[
          styles.dot,
          { width: titleSize * COCKPIT.dotOfHeadline, backgroundColor: scheme[tone] },
        ]}
      />
      <GaugeText role="heading" size={titleSize} color={scheme.text} testID="cockpit-state">
        {title}
      </GaugeText>
    </View>
  );
  const advice = (
    <GaugeText
      size={Math.max(
        COCKPIT.compact.detail,
        Math.min(detailSize, adviceWidth / textWidthEm(detail)),
      )}
      color={scheme.secondary}
      numberOfLines={2}
      style={[styles.note, { lineHeight: lineHeightOf(detailSize) }]}
      testID="cockpit-advice"
    >
      {detail}
    </GaugeText>
  );
  const note = <Note textSize={noteSize} />;
  const gps = <GpsBadge textSize={noteSize} />;
  return (
    <View>
      <View style={[styles.line, !isTwoLines && { marginBottom: metrics.gap / 2 }]}>
        {isTwoLines ? state : note}
        {gps}
      </View>
      {!isTwoLines && state}
      <View style={styles.line}>
        {advice}
        {isTwoLines && note}
      </View>
    </View>
  );
}

function Note({ textSize }: { textSize: number }): ReactElement {
  const { scheme, mode } = useGaugeSetup();
  const isDemo = useRecorderStatus(({ source }) => source === 'demo');
  const runsLeft = useRunsLeft();
  const vehicle = useChosenVehicle();
  if (isDemo) {
    return (
      <GaugeText
        size={textSize}
        color={scheme.panel}
        style={[styles.demo, { backgroundColor: scheme.warning }]}
      >
        Demo drive
      </GaugeText>
    );
  }
  return (
    <GaugeText size={textSize} color={scheme.secondary} style={styles.note}>
      {mode === 'drag' && runsLeft !== null
        ? `${formatCount(runsLeft, 'free 0–60 run')} left`
        : (vehicle?.name ?? 'No vehicle')}
    </GaugeText>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  state: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { aspectRatio: 1, borderRadius: radii.round },
  note: { flexShrink: 1 },
  demo: {
    flexShrink: 0,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
});
