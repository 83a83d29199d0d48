import { maxIndex } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Text } from '@/components/ui';
import { FigureGrid } from '@/features/slip/FigureGrid';
import { formatSpan } from '@/helpers/formatTime';
import { formatSpeed, speedIn } from '@/helpers/formatUnits';
import { useSetting } from '@/hooks/useSettings';
import { colors, radii, spacing } from '@/theme';
import { CHART } from '@/theme/results';

import type { Quantity } from './chartLayout';
import { colouredRoute } from './map/colouredRoute';
import { MapView } from './map/MapView';
import { SpeedLegend } from './map/SpeedLegend';
import { useMapRoom } from './map/useMapRoom';
import { engineLines, forceLines, formatSidedLean } from './sampleWords';
import { ScrubChart } from './ScrubChart';
import { indexAt, stretchEnd, type Stretch } from './stretch';
import { useCursor } from './useCursor';

const MIN_SPEED_RANGE = 10;
const MIN_LEAN_RANGE_DEG = 20;

const LEAN: Quantity = {
  of: (sample) => sample.leanDeg ?? 0,
  formatTick: (deg) => (deg === 0 ? '0°' : `${Math.abs(deg)}${deg < 0 ? 'L' : 'R'}`),
  minimumRange: [-MIN_LEAN_RANGE_DEG, MIN_LEAN_RANGE_DEG],
};

function shareAtTopSpeed(stretch: Stretch): number {
  const index = maxIndex(stretch.samples, (sample) => sample.speedMps);
  return stretch.positions[index] / stretchEnd(stretch) || 0;
}

function Key({ colour, text }: { colour: string; text: string }): ReactElement {
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, { backgroundColor: colour }]} />
      <Text variant="detail" tone="secondary" tabular>
        {text}
      </Text>
    </View>
  );
}

interface Props {
  /** The one being read, then the best lap if it is compared with that. */
  stretches: Stretch[];
}

/** The map and the charts, tied together by one cursor. */
export function Explorer({ stretches }: Props): ReactElement {
  const [stretch, bestLap] = stretches;
  const units = useSetting('units');
  const { isBesideCurve } = useMapRoom();
  const cursor = useCursor(() => shareAtTopSpeed(stretch));
  const route = useMemo(() => colouredRoute(stretch.samples), [stretch]);
  const speed = useMemo<Quantity>(
    () => ({
      of: (sample) => speedIn(sample.speedMps, units.speed),
      formatTick: String,
      minimumRange: [0, MIN_SPEED_RANGE],
    }),
    [units.speed],
  );
  const has = useMemo(
    () => ({
      forces: route.points.some((point) => point.longG !== null),
      lean: route.points.some((point) => point.leanDeg !== null),
      engine: route.points.some((point) => point.rpm !== null),
    }),
    [route],
  );

  const position = cursor.share * stretchEnd(stretch);
  const index = indexAt(stretch, position);
  const sample = stretch.samples[index];
  const speedText = formatSpeed(sample.speedMps, units.speed, 1);
  const timeText = formatSpan(sample.tMs - stretch.startMs);
  const leanText = formatSidedLean(sample.leanDeg);
  const bestSample = bestLap?.samples[indexAt(bestLap, position)];
  const lines = [
    ...(has.forces ? forceLines(sample) : []),
    ...(has.engine ? engineLines(sample, units) : []),
  ];

  return (
    <Card style={isBesideCurve && styles.sideBySide}>
      <View style={[styles.part, isBesideCurve && styles.mapSide]}>
        <MapView route={route} marker={sample} />
        <SpeedLegend route={route} unit={units.speed} />
      </View>
      <View style={[styles.part, isBesideCurve && styles.curveSide]}>
        <View style={styles.readout}>
          <Text variant="title" tabular testID="cursor-speed">
            {speedText}
          </Text>
          <Text tone="secondary" tabular testID="cursor-time">
            {timeText}
          </Text>
        </View>
        <ScrubChart
          label="Speed curve"
          reading={`${speedText} at ${timeText}`}
          quantity={speed}
          height={CHART.height}
          testID="speed-chart"
          {...{ stretches, cursor, index }}
        />
        {bestSample && (
          <View style={styles.readout}>
            <Key colour={colors.accent} text="This lap" />
            <Key
              colour={colors.outline}
              text={`Best lap ${formatSpeed(bestSample.speedMps, units.speed, 1)}`}
            />
          </View>
        )}
        {has.lean && (
          <>
            <View style={styles.readout}>
              <Text variant="heading" tabular>
                {leanText}
              </Text>
              <Text tone="secondary">Lean</Text>
            </View>
            <ScrubChart
              label="Lean curve"
              reading={`${leanText} at ${timeText}`}
              quantity={LEAN}
              height={CHART.height}
              testID="lean-chart"
              {...{ stretches, cursor, index }}
            />
          </>
        )}
        {lines.length > 0 && (
          <>
            <Divider />
            <FigureGrid lines={lines} columns={2} tabular />
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  part: { gap: spacing.md },
  mapSide: { flex: 2 },
  curveSide: { flex: 3 },
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.md, height: CHART.swatchHeight, borderRadius: radii.round },
});
