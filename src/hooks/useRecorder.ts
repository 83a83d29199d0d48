import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { LiveFrame } from '@/engine/frames';
import type { Recorder, RecorderStatus } from '@/services/recorder/types';
import { pickRecording } from '@/services/sensors/pickRecording';

import { useDataServices } from './DataProvider';
import type { Mutation } from './useLibrary';

export const useRecorder = (): Recorder => useDataServices().recorder;

/** Renders again only when the selected value is no longer the same one. */
export function useRecorderStatus<Value>(select: (status: RecorderStatus) => Value): Value {
  const recorder = useRecorder();
  return useSyncExternalStore(recorder.subscribeStatus, () => select(recorder.getStatus()));
}

/** Frames come 20 times a second, so select a primitive that changes less often. */
export function useFrameValue<Value>(select: (frame: LiveFrame | null) => Value): Value {
  const recorder = useRecorder();
  return useSyncExternalStore(recorder.subscribeFrames, () => select(recorder.getFrame()));
}

/** Asks for a file and times it. Gives the number of drives saved, or null if cancelled. */
export function useOpenRecording(): Mutation<void, number | null> {
  const recorder = useRecorder();
  return useMutation({
    mutationFn: () => pickRecording(recorder.openRecording),
  });
}
