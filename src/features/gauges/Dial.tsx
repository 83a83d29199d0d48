import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import { arcPath, boxAround, polar, spokesPath, type Box, type Size } from '@/helpers/geometry';
import { GAUGE } from '@/theme/cockpitSizes';

import { shareOf, type Channel, type ChannelName } from './channels';
import { angleAt, dialGeometry, type DialGeometry, type DialLook } from './dialGeometry';
import { useGaugeSetup } from './GaugeContext';
import { Layer } from './Layer';
import { AnimatedPath } from './LivePath';
import { Readout } from './Readout';
import { ScaleLabel } from './ScaleLabel';
import { captionSize } from './textFit';
import { useChannel, useChannelShare, usePeakShares } from './useChannel';

interface Props {
  box: Box;
  source: ChannelName;
  look: DialLook;
}

interface PartProps {
  size: Size;
  dial: DialGeometry;
  channel: Channel;
}

export function Dial({ box, source, look }: Props): ReactElement {
  const channel = useChannel(source);
  const dial = dialGeometry(box, look);
  const part = { size: box, dial, channel };
  return (
    <View style={[styles.placed, box]}>
      {look === 'needle' ? (
        <>
          <NumberedFace {...part} />
          <Pointer {...part} from={-0.12} to={0.86} />
        </>
      ) : (
        <>
          <Band {...part} look={look} />
          <PeakMarks {...part} />
          {look === 'lean' && <Pointer {...part} from={0.8} to={1} />}
        </>
      )}
      <Readout box={dial.readout} read={channel.figure} look="plain" name={source} />
    </View>
  );
}

function NumberedFace({ size, dial, channel }: PartProps): ReactElement {
  const { scheme, fontScale } = useGaugeSetup();
  const { centre, radius, bandWidth, sweepDeg } = dial;
  const steps = channel.ticks.length - 1;
  const anglesDeg = (count: number): number[] =>
    range(count + 1).map((tick) => angleAt(tick / count, sweepDeg));
  const edge = radius * 0.94;
  const labelSize = captionSize(2.2 * radius, Math.min(fontScale, 1.2));
  // A small face numbers every other tick, and leaves its two ends to the readout.
  const isNumbered = (tick: number): boolean =>
    radius >= GAUGE.dial.numbersFromRadius || (tick % 2 === 0 && tick % steps !== 0);
  return (
    <>
      <Layer size={size}>
        <Circle cx={centre.x} cy={centre.y} r={radius} fill={scheme.tile} />
        <Path
          d={spokesPath(centre, edge - bandWidth / 2, edge, anglesDeg(steps * 4))}
          stroke={scheme.scale}
          strokeWidth={GAUGE.stroke}
        />
        <Path
          d={spokesPath(centre, edge - bandWidth * 0.8, edge, anglesDeg(steps))}
          stroke={scheme.text}
          strokeWidth={GAUGE.stroke}
        />
        <Circle cx={centre.x} cy={centre.y} r={bandWidth * 0.6} fill={scheme.accent} />
      </Layer>
      {channel.ticks.map(
        (tick, index) =>
          isNumbered(index) && (
            <ScaleLabel
              key={tick}
              text={String(Number(Math.abs(tick).toFixed(1)))}
              centre={polar(centre, edge - bandWidth - labelSize, angleAt(index / steps, sweepDeg))}
              size={labelSize}
              color={scheme.secondary}
            />
          ),
      )}
    </>
  );
}

function Band({ size, dial, channel, look }: PartProps & { look: DialLook }): ReactElement {
  const { scheme } = useGaugeSetup();
  const { centre, radius, bandWidth, sweepDeg } = dial;
  const middle = radius - bandWidth / 2;
  const zeroDeg = angleAt(shareOf(channel, 0), sweepDeg);
  const share = useChannelShare(channel);
  const animatedProps = useAnimatedProps(() => ({
    d: arcPath(centre, middle, zeroDeg, angleAt(share.value, sweepDeg)),
  }));
  const segments = look === 'sweep' ? GAUGE.dial.segments : channel.ticks.length - 1;
  const cutsDeg = range(1, segments).map((cut) => angleAt(cut / segments, sweepDeg));
  const stroke = { fill: 'none', strokeWidth: bandWidth };
  return (
    <Layer size={size}>
      <Path
        d={arcPath(centre, middle, -sweepDeg / 2, sweepDeg / 2)}
        stroke={scheme.track}
        {...stroke}
      />
      <AnimatedPath animatedProps={animatedProps} stroke={scheme.accent} {...stroke} />
      <Path
        d={spokesPath(centre, radius - bandWidth - 1, radius + 1, cutsDeg)}
        stroke={scheme.panel}
        strokeWidth={GAUGE.bar.segmentGap}
      />
    </Layer>
  );
}

function PeakMarks({ size, dial, channel }: PartProps): ReactElement {
  const { scheme } = useGaugeSetup();
  const { centre, radius, bandWidth, sweepDeg } = dial;
  const anglesDeg = usePeakShares(channel).map((share) => angleAt(share, sweepDeg));
  return (
    <Layer size={size}>
      <Path
        d={spokesPath(centre, radius - bandWidth, radius, anglesDeg)}
        stroke={scheme.secondary}
        strokeWidth={GAUGE.bar.mark}
      />
    </Layer>
  );
}

/** `from` and `to` are in radii from the centre. */
function Pointer(props: PartProps & { from: number; to: number }): ReactElement {
  const { scheme } = useGaugeSetup();
  const { dial, channel, from, to } = props;
  const { centre, radius, bandWidth, sweepDeg } = dial;
  const share = useChannelShare(channel);
  const turn = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleAt(share.value, sweepDeg)}deg` }],
  }));
  const width = Math.max(GAUGE.bar.mark, bandWidth / 3);
  return (
    <Animated.View style={[styles.placed, boxAround(centre, width, 2 * radius), turn]}>
      <View
        style={{
          marginTop: radius * (1 - to),
          height: radius * (to - from),
          borderRadius: width / 2,
          backgroundColor: from < 0 ? scheme.accent : scheme.text,
        }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ placed: { position: 'absolute' } });
