import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { LiveFrame } from '@/engine/frames';
import type { FrameFeed } from '@/features/gauges/FrameFeed';
import { useGaugeSetup } from '@/features/gauges/GaugeContext';
import { boxAround, linePath, type Point, type Size } from '@/features/gauges/geometry';
import { Layer } from '@/features/gauges/Layer';
import { LivePath } from '@/features/gauges/LivePath';
import { useGlide } from '@/features/gauges/useLive';
import { GAUGE } from '@/theme/cockpitSizes';

import { plotG, type MeterGeometry } from './meterGeometry';

/** The trail fades in four pieces, each of this many frames. */
const FRAMES_PER_PIECE = 8;

const placeOf = (meter: MeterGeometry, { longG, latG }: LiveFrame): Point =>
  plotG(meter, longG ?? 0, latG ?? 0);

/** The dot and its fading trail. */
export function MeterDot({ size, meter }: { size: Size; meter: MeterGeometry }): ReactElement {
  const { scheme } = useGaugeSetup();
  const { dotSize } = meter;
  const x = useGlide(useCallback((frame) => placeOf(meter, frame).x, [meter]));
  const y = useGlide(useCallback((frame) => placeOf(meter, frame).y, [meter]));
  const move = useAnimatedStyle(() => ({
    transform: [{ translateX: x.value }, { translateY: y.value }],
  }));
  const pieces = useMemo(
    () =>
      GAUGE.opacity.trail.map((opacity, age) => ({
        opacity,
        // The newest frame is left out, since the dot is still on its way there.
        draw: (feed: FrameFeed): string =>
          linePath(
            feed
              .history()
              .slice(-(age + 1) * FRAMES_PER_PIECE - 2, -age * FRAMES_PER_PIECE - 1)
              .map((frame) => placeOf(meter, frame)),
          ),
      })),
    [meter],
  );
  return (
    <>
      <Layer size={size}>
        {pieces.map(({ opacity, draw }, age) => (
          <LivePath
            key={age}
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
