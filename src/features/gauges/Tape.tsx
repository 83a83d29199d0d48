import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { boxAround, linePath, type Box } from '@/helpers/geometry';
import { GAUGE } from '@/theme/cockpitSizes';

import type { ChannelName } from './channels';
import { useGaugeSetup } from './GaugeContext';
import { Layer } from './Layer';
import { Readout } from './Readout';
import { ScaleLabel } from './ScaleLabel';
import { captionSize } from './textFit';
import { useChannel, useChannelShare } from './useChannel';

const NUMBER_EVERY = 10;
const TICKS_PER_NUMBER = 5;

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

  // The ticks repeat, so a short strip of them does. One of the whole scale would be a huge bitmap.
  const slideTicks = useAnimatedStyle(() => ({
    transform: [{ translateY: (height / 2 + share.value * length) % numberSpacing }],
  }));
  const strip = { left: 0, top: -numberSpacing, width, height: height + numberSpacing };
  const tick = (index: number): string => {
    const y = (index * numberSpacing) / TICKS_PER_NUMBER;
    const left = width - labelSize * (index % TICKS_PER_NUMBER === 0 ? 1.6 : 0.8);
    return linePath([left, width].map((x) => ({ x, y })));
  };
  const tickCount = (strip.height / numberSpacing) * TICKS_PER_NUMBER;
  const windowHeight = Math.min(height * GAUGE.tape.windowOfHeight, width * 0.66);
  const middle = { x: width / 2, y: height / 2 };
  return (
    <View style={[styles.placed, styles.slot, box, { backgroundColor: scheme.tile }]}>
      <Animated.View style={[styles.placed, strip, slideTicks]}>
        <Layer size={strip}>
          <Path
            d={range(tickCount).map(tick).join('')}
            stroke={scheme.scale}
            strokeWidth={GAUGE.stroke}
          />
        </Layer>
      </Animated.View>
      <Animated.View testID="sliding-scale" style={[StyleSheet.absoluteFill, slide]}>
        {range(0, channel.max + 1, NUMBER_EVERY).map((value) => (
          <ScaleLabel
            key={value}
            text={String(value)}
            centre={{ x: width - labelSize * 3.2, y: height / 2 - (length * value) / channel.max }}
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
