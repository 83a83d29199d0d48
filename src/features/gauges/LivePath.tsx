import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import type { FrameFeed } from './FrameFeed';
import { useGaugeSetup } from './GaugeContext';

export const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props extends Omit<PathProps, 'd'> {
  draw: (feed: FrameFeed) => string;
}

/** A path that is drawn again for each frame, with no re-render. */
export function LivePath({ draw, ...look }: Props): ReactElement {
  const { feed } = useGaugeSetup();
  const path = useSharedValue(draw(feed));
  useEffect(() => {
    const redraw = (): void => path.set(draw(feed));
    redraw();
    return feed.subscribe(redraw);
  }, [draw, feed, path]);
  const animatedProps = useAnimatedProps(() => ({ d: path.value }));
  return (
    <AnimatedPath fill="none" strokeLinejoin="round" {...look} animatedProps={animatedProps} />
  );
}
