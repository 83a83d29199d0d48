import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import {
  captureExport,
  removeTemporaryExports,
  shareExport,
  writeExport,
} from '@/services/sharing/temporaryExports';
import { gifVideoExporter } from '@/services/video/gifVideoExporter';
import type { Clip, VideoExporter } from '@/services/video/VideoExporter';

import { useDataServices } from './DataProvider';
import { useIsPro } from './useIsPro';

type Sharing<Input> = UseMutationResult<void, Error, Input>;

export const useShareImage = (): Sharing<{ title: string; view: View }> =>
  useMutation({
    mutationFn: async ({ title, view }) => shareExport(await captureExport(title, view)),
  });

/** Fails while the drive's 0-60 is withheld. */
export function useShareRecording(): Sharing<{ title: string; driveId: string }> {
  const { library } = useDataServices();
  const isPro = useIsPro();
  return useMutation({
    mutationFn: async ({ title, driveId }) =>
      shareExport(await writeExport(title, 'csv', await library.recordingParts(driveId, isPro))),
  });
}

interface ClipSharing {
  start: (clip: Clip) => void;
  cancel: () => void;
  /** From 0 to 1 while a clip is being made, and otherwise null. */
  progress: number | null;
  error: Error | null;
}

/** Leaving the screen cancels the export. */
export function useShareClip(exporter: VideoExporter = gifVideoExporter): ClipSharing {
  const [progress, setProgress] = useState(0);
  const controller = useRef<AbortController>(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (clip: Clip) => {
      controller.current = new AbortController();
      const { signal } = controller.current;
      const file = await exporter.exportClip(clip, { onProgress: setProgress, signal });
      if (file) await shareExport(file);
    },
    onSettled: () => setProgress(0),
  });
  useEffect(() => () => controller.current?.abort(), []);
  return {
    start: mutate,
    cancel: () => controller.current?.abort(),
    progress: isPending ? progress : null,
    error,
  };
}

export const useRemoveTemporaryExports = (): (() => void) =>
  useMutation({ mutationFn: removeTemporaryExports }).mutate;
