import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { clamp } from '@/engine/math/scalar';
import { linePath, type Box, type Size } from '@/helpers/geometry';
import { GAUGE } from '@/theme/cockpitSizes';

import { shareOf, type Channel, type ChannelName } from './channels';
import { useGaugeSetup } from './GaugeContext';
import { Layer } from './Layer';
import { Readout } from './Readout';
import { useChannel, useChannelShare, usePeakShares } from './useChannel';

/** `level` has its number at the end of a line above it, `headed` centres a large one there. */
export type BarLook = 'level' | 'headed' | 'upright';

interface Props {
  box: Box;
  source: ChannelName;
  look: BarLook;
}

/** A scale of zero makes a matrix that a phone cannot invert. */
const LEAST_SCALE = 0.001;

function splitBox({ width, height }: Size, look: BarLook): { readout: Box; track: Box } {
  const { min, max } = GAUGE.bar;
  if (look === 'upright') {
    const readoutHeight = Math.min(height * 0.36, width * 0.6);
    const thickness = clamp(width * 0.6, min, 2 * max);
    return {
      track: {
        left: (width - thickness) / 2,
        top: 0,
        width: thickness,
        height: height - readoutHeight - GAUGE.gap,
      },
      readout: { left: 0, top: height - readoutHeight, width, height: readoutHeight },
    };
  }
  const thickness = clamp(height * (look === 'level' ? 0.3 : 0.14), min, max);
  const gap = thickness / 4;
  const readoutHeight = Math.min(height - thickness - gap, width * (look === 'level' ? 0.3 : 0.5));
  const top = (height - readoutHeight - gap - thickness) / 2;
  // Keeps two bars side by side from reading as one.
  const inset = look === 'headed' && width < GAUGE.bar.insetBelow ? GAUGE.gap : 0;
  return {
    readout: { left: inset, top, width: width - 2 * inset, height: readoutHeight },
    track: {
      left: inset,
      top: top + readoutHeight + gap,
      width: width - 2 * inset,
      height: thickness,
    },
  };
}

export function Bar({ box, source, look }: Props): ReactElement {
  const channel = useChannel(source);
  const { readout, track } = splitBox(box, look);
  return (
    <View style={[styles.placed, box]}>
      <Readout
        box={readout}
        read={channel.figure}
        look={look === 'level' ? 'line' : 'plain'}
        name={source}
      />
      <Track box={track} channel={channel} upright={look === 'upright'} />
    </View>
  );
}

function Track(props: { box: Box; channel: Channel; upright: boolean }): ReactElement {
  const { scheme } = useGaugeSetup();
  const { box, channel, upright } = props;
  const { width, height } = box;
  const length = upright ? height : width;
  const zero = shareOf(channel, 0);
  const share = useChannelShare(channel);
  const fill = useAnimatedStyle(() => {
    const shift = ((share.value + zero) / 2 - 0.5) * length;
    const scale = Math.max(Math.abs(share.value - zero), LEAST_SCALE);
    return {
      transform: upright
        ? [{ translateY: -shift }, { scaleY: scale }]
        : [{ translateX: shift }, { scaleX: scale }],
    };
  });
  const across = (at: number): string =>
    linePath(
      [0, 1].map((end) =>
        upright ? { x: end * width, y: (1 - at) * height } : { x: at * width, y: end * height },
      ),
    );
  const segments = 2 * Math.round(length / GAUGE.bar.segment / 2);
  const marks = [...usePeakShares(channel), ...(zero > 0 ? [zero] : [])];
  return (
    <View style={[styles.placed, styles.track, box, { backgroundColor: scheme.track }]}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: scheme.accent }, fill]} />
      <Layer size={box}>
        <Path
          d={range(1, segments)
            .map((cut) => across(cut / segments))
            .join('')}
          stroke={scheme.panel}
          strokeWidth={GAUGE.bar.segmentGap}
        />
        {marks.map((at, index) => (
          <Path
            key={index}
            d={across(at)}
            stroke={at === zero ? scheme.text : scheme.secondary}
            strokeWidth={GAUGE.bar.mark}
          />
        ))}
      </Layer>
    </View>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  track: { overflow: 'hidden', borderRadius: GAUGE.bar.radius },
});
