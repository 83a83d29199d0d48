import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { GAUGE } from '@/theme/cockpitSizes';

import type { ChannelName } from './channels';
import { useGaugeSetup } from './GaugeContext';
import { boxAround, linePath, type Box } from './geometry';
import { Layer } from './Layer';
import { Readout } from './Readout';
import { ScaleLabel } from './ScaleLabel';
import { captionSize } from './textFit';
import { useChannel, useChannelShare } from './useChannel';

const NUMBER_EVERY = 10;
const TICK_EVERY = 2;

/** A scale that slides behind a fixed window, as on an aircraft's airspeed display. */
export function Tape({ box, source }: { box: Box; source: ChannelName }): ReactElement {
  const { scheme, fontScale } = useGaugeSetup();
  const channel = useChannel(source);
  const share = useChannelShare(channel);
  const { width, height } = box;
  const labelSize = captionSize(height, fontScale);
  const numberSpacing = labelSize * GAUGE.tape.spacingOfLabel;
  const length = (channel.max / NUMBER_EVERY) * numberSpacing;
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: share.value * length }] }));

  const yOf = (value: number): number => numberSpacing + length * (1 - value / channel.max);
  const tick = (value: number): string =>
    linePath([
      { x: width - labelSize * (value % NUMBER_EVERY === 0 ? 1.6 : 0.8), y: yOf(value) },
      { x: width, y: yOf(value) },
    ]);
  const scale = { left: 0, top: height / 2 - yOf(0), width, height: yOf(0) + numberSpacing };
  const windowHeight = Math.min(height * GAUGE.tape.windowOfHeight, width * 0.66);
  const middle = { x: width / 2, y: height / 2 };
  return (
    <View style={[styles.placed, styles.slot, box, { backgroundColor: scheme.tile }]}>
      <Animated.View testID="sliding-scale" style={[styles.placed, scale, slide]}>
        <Layer size={scale}>
          <Path
            d={range(0, channel.max + 1, TICK_EVERY)
              .map(tick)
              .join('')}
            stroke={scheme.scale}
            strokeWidth={GAUGE.stroke}
          />
        </Layer>
        {range(0, channel.max + 1, NUMBER_EVERY).map((value) => (
          <ScaleLabel
            key={value}
            text={String(value)}
            centre={{ x: width - labelSize * 3.2, y: yOf(value) }}
            size={labelSize}
            color={scheme.secondary}
          />
        ))}
      </Animated.View>
      <View
        style={[
          styles.placed,
          styles.window,
          boxAround(middle, width, windowHeight),
          { backgroundColor: scheme.panel, borderColor: scheme.accent },
        ]}
      />
      <Readout
        box={boxAround(middle, width - 2 * GAUGE.gap, windowHeight - 2 * GAUGE.gap)}
        read={channel.figure}
        look="plain"
        name={source}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  slot: { overflow: 'hidden', borderRadius: GAUGE.radius },
  window: { borderWidth: GAUGE.stroke, borderRadius: GAUGE.radius },
});
