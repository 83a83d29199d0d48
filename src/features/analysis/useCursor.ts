import { useCallback, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A place along the charts, from 0 to 1. */
export interface Cursor {
  share: number;
  /** Follows the finger on the UI thread, ahead of `share`. */
  liveShare: SharedValue<number>;
  /** A worklet, so either thread may call it. */
  moveTo: (share: number) => void;
}

export function useCursor(initialShare: () => number): Cursor {
  const [share, setShare] = useState(initialShare);
  const liveShare = useSharedValue(share);
  const moveTo = useCallback(
    (target: number) => {
      'worklet';
      const within = Math.min(Math.max(target, 0), 1);
      liveShare.set(within);
      scheduleOnRN(setShare, within);
    },
    [liveShare],
  );
  return { share, liveShare, moveTo };
}
