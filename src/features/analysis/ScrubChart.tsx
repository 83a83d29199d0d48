import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useWidth } from '@/components/ui';
import { useSetting } from '@/hooks/useSettings';
import { colors } from '@/theme';
import { CHART } from '@/theme/results';

import { chartLayout, type Quantity } from './chartLayout';
import { ChartPicture } from './ChartPicture';
import { MarkerDot } from './map/MarkerDot';
import type { Stretch } from './stretch';
import type { Cursor } from './useCursor';

const SCREEN_READER_STEP = 0.05;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const { left, right, top, bottom } = CHART.margin;

interface Props {
  label: string;
  /** What a screen reader says at the cursor. */
  reading: string;
  /** The one being read, then any that it is compared with. */
  stretches: Stretch[];
  quantity: Quantity;
  height: number;
  cursor: Cursor;
  /** The sample under the cursor. */
  index: number;
  testID: string;
}

export function ScrubChart(props: Props): ReactElement {
  const { stretches, quantity, height, index, testID } = props;
  const { share, liveShare, moveTo } = props.cursor;
  const { distance } = useSetting('units');
  const [width, onLayout] = useWidth();
  const plotWidth = width - left - right;
  const layout = useMemo(
    () => (width > 0 ? chartLayout(stretches, quantity, { width, height }, distance) : null),
    [stretches, quantity, width, height, distance],
  );

  const gesture = useMemo(() => {
    const follow = ({ x }: { x: number }): void => {
      'worklet';
      moveTo((x - left) / plotWidth);
    };
    const drag = Gesture.Pan()
      .activeOffsetX([-CHART.dragSlop, CHART.dragSlop])
      .onStart(follow)
      .onUpdate(follow)
      .withTestId(`${testID}-drag`);
    return Gesture.Race(drag, Gesture.Tap().onEnd(follow));
  }, [moveTo, plotWidth, testID]);

  const cursorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: liveShare.get() * plotWidth }],
  }));

  const { positions, samples } = stretches[0];
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={props.label}
        aria-valuetext={props.reading}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveTo(share + SCREEN_READER_STEP * (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={{ height }}
        onLayout={onLayout}
        testID={testID}
      >
        {layout && (
          <>
            <ChartPicture layout={layout} />
            <Animated.View style={[styles.cursor, cursorStyle]} />
            <MarkerDot
              at={{ x: layout.x(positions[index]), y: layout.y(quantity.of(samples[index])) }}
              testID={`${testID}-dot`}
            />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    left: left - CHART.cursorWidth / 2,
    top,
    bottom,
    width: CHART.cursorWidth,
    backgroundColor: colors.text,
    pointerEvents: 'none',
    backfaceVisibility: 'hidden',
  },
});
