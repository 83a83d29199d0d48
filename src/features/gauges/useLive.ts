import { useEffect, useRef, useSyncExternalStore } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import type { LiveFrame } from '@/engine/frames';
import { FRAME_PERIOD_S } from '@/engine/units';

import { useGaugeSetup } from './GaugeContext';

/** One frame long, so that motion is continuous and a step is half shown after 25 ms. */
const GLIDE = { duration: FRAME_PERIOD_S * 1000, easing: Easing.linear };

/** Re-renders its caller only when the selected value, or a field of it, changes. */
export function useLive<Value>(select: (frame: LiveFrame) => Value): Value {
  const { feed } = useGaugeSetup();
  const kept = useRef<Value>(undefined);
  return useSyncExternalStore(feed.subscribe, () => {
    const value = select(feed.latest());
    if (!shallowEqual(kept.current, value)) kept.current = value;
    return kept.current as Value;
  });
}

/** Follows the frames on the UI thread with no re-render. With reduced motion it steps instead. */
export function useGlide(select: (frame: LiveFrame) => number): SharedValue<number> {
  const { feed } = useGaugeSetup();
  const shown = useSharedValue(select(feed.latest()));
  useEffect(() => {
    let target = select(feed.latest());
    shown.set(target);
    return feed.subscribe(() => {
      const next = select(feed.latest());
      if (next === target) return;
      target = next;
      shown.set(withTiming(next, GLIDE));
    });
  }, [feed, select, shown]);
  return shown;
}
