import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { FrameFeed } from '@/features/gauges/FrameFeed';
import { useRecorder } from '@/hooks/useRecorder';

/** The recorder's frames, for as long as the cockpit is on show. Hidden gauges cost nothing. */
export function useLiveFeed(): FrameFeed {
  const recorder = useRecorder();
  const [feed] = useState(() => new FrameFeed());
  useFocusEffect(
    useCallback(() => {
      feed.push(null);
      feed.push(recorder.getFrame());
      return recorder.subscribeFrames(feed.push);
    }, [feed, recorder]),
  );
  return feed;
}
