import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import type { LiveFrame } from '@/engine/frames';
import { linePath, type Box, type Size } from '@/helpers/geometry';
import { GAUGE } from '@/theme/cockpitSizes';

import { shareOf, type Channel, type ChannelName } from './channels';
import { HISTORY_S, type FrameFeed } from './FrameFeed';
import { useGaugeSetup } from './GaugeContext';
import { Layer } from './Layer';
import { LivePath } from './LivePath';
import { Readout } from './Readout';
import { useChannel } from './useChannel';

/** Chosen by their time, not their place in the history, so that the line slides without shimmer. */
const POINTS_PER_S = 4;
const LOW_SHARE = 0.625;

const yOf = (channel: Channel, value: number, height: number): number =>
  GAUGE.stroke + (1 - shareOf(channel, value)) * (height - 2 * GAUGE.stroke);

/** The area between the channel's history and its zero line, which closes beyond both sides. */
function tracePath(feed: FrameFeed, wholeScale: Channel, { width, height }: Size): string {
  const latest = feed.latest();
  const beatOf = (frame?: LiveFrame): number => Math.floor((frame?.timeS ?? NaN) * POINTS_PER_S);
  const frames = feed
    .history()
    .filter((frame, i, all) => frame === latest || beatOf(frame) !== beatOf(all[i - 1]));
  const values = frames.map((frame) => wholeScale.read(frame) ?? 0);
  // A speed that stays low would be a flat line on the dial's whole scale.
  const isLow = wholeScale.min === 0 && Math.max(...values) < wholeScale.max * LOW_SHARE;
  const channel = isLow ? { ...wholeScale, max: wholeScale.max * LOW_SHARE } : wholeScale;
  const points = frames.map(({ timeS }, i) => ({
    x: width * (1 - (latest.timeS - timeS) / (HISTORY_S - 1)),
    y: yOf(channel, values[i], height),
  }));
  if (points.length === 0) return linePath([]);
  const zeroY = yOf(channel, 0, height);
  const beyond = width + 2 * GAUGE.stroke;
  return linePath([
    { x: points[0].x, y: zeroY },
    ...points,
    { x: beyond, y: points[points.length - 1].y },
    { x: beyond, y: zeroY },
  ]);
}

/** The last seconds of a channel as a graph, with its number beside or above it. */
export function Trace({ box, source }: { box: Box; source: ChannelName }): ReactElement {
  const { scheme } = useGaugeSetup();
  const channel = useChannel(source);
  const isFlat = box.width > 2 * box.height;
  const width = isFlat ? box.width * 0.66 : box.width;
  const height = isFlat ? box.height : box.height * 0.56;
  const graph = { left: 0, top: box.height - height, width, height };
  const readout = isFlat
    ? { left: width + GAUGE.gap, top: 0, width: box.width - width - GAUGE.gap, height }
    : { left: 0, top: 0, width, height: graph.top - GAUGE.gap };
  const draw = useCallback(
    (feed: FrameFeed) => tracePath(feed, channel, { width, height }),
    [channel, width, height],
  );
  const rule = (value: number): string =>
    linePath([0, width].map((x) => ({ x, y: yOf(channel, value, height) })));
  return (
    <View style={[styles.placed, box]}>
      <View style={[styles.placed, styles.graph, graph, { backgroundColor: scheme.tile }]}>
        <Layer size={graph}>
          <Path
            d={channel.ticks.slice(1, -1).map(rule).join('')}
            stroke={scheme.track}
            strokeWidth={GAUGE.hairline}
          />
        </Layer>
        <Layer size={graph}>
          <LivePath
            draw={draw}
            stroke={scheme.accent}
            strokeWidth={GAUGE.bar.mark}
            fill={scheme.accent}
            fillOpacity={GAUGE.opacity.area}
          />
        </Layer>
      </View>
      <Readout box={readout} read={channel.figure} look="plain" name={source} />
    </View>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  graph: { overflow: 'hidden', borderRadius: GAUGE.radius },
});
