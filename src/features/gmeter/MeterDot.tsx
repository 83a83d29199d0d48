import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import type { LiveFrame } from '@/engine/frames';
import type { FrameFeed } from '@/features/gauges/FrameFeed';
import { useGaugeSetup } from '@/features/gauges/GaugeContext';
import { Layer } from '@/features/gauges/Layer';
import { LivePath } from '@/features/gauges/LivePath';
import { useGlide } from '@/features/gauges/useLive';
import { boxAround, linePath, type Point, type Size } from '@/helpers/geometry';
import { GAUGE } from '@/theme/cockpitSizes';

import { plotG, type MeterGeometry } from './meterGeometry';

/** The trail fades in pieces of this length. */
const PIECE_S = 0.4;

const placeOf = (meter: MeterGeometry, { longG, latG }: LiveFrame): Point =>
  plotG(meter, longG ?? 0, latG ?? 0);

function trailPiece(feed: FrameFeed, meter: MeterGeometry, age: number): string {
  const frames = feed.history();
  const nowS = feed.latest().timeS;
  // The newest frame is left out, since the dot is still on its way there.
  const [from, to] = [age + 1, age].map((pieces) =>
    frames.findLastIndex(({ timeS }) => timeS < nowS - pieces * PIECE_S),
  );
  return linePath(frames.slice(Math.max(from, 0), to + 1).map((frame) => placeOf(meter, frame)));
}

/** The dot and its fading trail, which reduced motion leaves out. */
export function MeterDot({ size, meter }: { size: Size; meter: MeterGeometry }): ReactElement {
  const { scheme } = useGaugeSetup();
  const { dotSize } = meter;
  const hasTrail = !useReducedMotion();
  const x = useGlide(useCallback((frame) => placeOf(meter, frame).x, [meter]));
  const y = useGlide(useCallback((frame) => placeOf(meter, frame).y, [meter]));
  const move = useAnimatedStyle(() => ({
    transform: [{ translateX: x.value }, { translateY: y.value }],
  }));
  const pieces = useMemo(
    () =>
      GAUGE.opacity.trail.map((opacity, age) => ({
        opacity,
        draw: (feed: FrameFeed) => trailPiece(feed, meter, age),
      })),
    [meter],
  );
  return (
    <>
      <Layer size={size}>
        {hasTrail &&
          pieces.map(({ opacity, draw }, age) => (
            <LivePath
              key={age}
              testID="g-trail"
              draw={draw}
              stroke={scheme.accent}
              strokeOpacity={opacity}
              strokeWidth={dotSize * (0.36 - 0.07 * age)}
              strokeLinecap="round"
            />
          ))}
      </Layer>
      <Animated.View
        testID="g-dot"
        style={[
          styles.dot,
          boxAround({ x: 0, y: 0 }, dotSize, dotSize),
          {
            borderRadius: dotSize / 2,
            borderWidth: Math.round(dotSize / 6),
            borderColor: scheme.text,
            backgroundColor: scheme.accent,
          },
          move,
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ dot: { position: 'absolute' } });
