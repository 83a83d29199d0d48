import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { FrameFeed } from '@/features/gauges/FrameFeed';
import { useRecorder } from '@/hooks/useRecorder';

/** The recorder's frames. While another screen covers the cockpit, its gauges cost nothing. */
export function useLiveFeed(): FrameFeed {
  const recorder = useRecorder();
  const isFocused = useIsFocused();
  const [feed] = useState(() => new FrameFeed());
  useEffect(() => recorder.subscribeFrames(feed.push), [feed, recorder]);
  useEffect(() => feed.setOnShow(isFocused), [feed, isFocused]);
  return feed;
}
