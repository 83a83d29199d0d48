import { readRecording, RecordingError, type RecordingBatch } from '@/engine/recording';
import { UserFacingError } from '@/lib/errors';
import { letScreenUpdate } from '@/services/timers/letScreenUpdate';

import type { ChosenFile, ReadingSource } from './types';

/** The longest that the screen waits for its turn. */
const WORK_SLICE_MS = 25;
/** The share of the progress bar that checking the file takes. */
const CHECK_SHARE = 0.15;

type FileCheck = Pick<RecordingBatch, 'settings' | 'cutOffLine'>;

interface FileOptions {
  onProgress(share: number): void;
  /** Resolves when storage has caught up, which bounds the memory in use. */
  untilSaved(): Promise<void>;
}

async function* batchesOf(file: ChosenFile): AsyncGenerator<RecordingBatch> {
  try {
    yield* readRecording({ sizeBytes: file.sizeBytes, chunks: file.readChunks() });
  } catch (cause) {
    const message = cause instanceof RecordingError ? cause.message : 'The file could not be read.';
    throw new UserFacingError(message, { cause });
  }
}

function createTurnTaker(): { isDue(): boolean; pause(): Promise<void> } {
  let sliceStartMs = performance.now();
  return {
    isDue: () => performance.now() - sliceStartMs > WORK_SLICE_MS,
    async pause() {
      await letScreenUpdate();
      sliceStartMs = performance.now();
    },
  };
}

/** Reads the whole file before any of it is timed, so that a faulty one saves nothing. */
export async function checkRecording(
  file: ChosenFile,
  onProgress: FileOptions['onProgress'],
  signal: AbortSignal,
): Promise<FileCheck> {
  const turns = createTurnTaker();
  let check: FileCheck = { settings: {}, cutOffLine: null };
  for await (const batch of batchesOf(file)) {
    if (signal.aborted) break;
    check = batch;
    onProgress(batch.progress * CHECK_SHARE);
    if (turns.isDue()) await turns.pause();
  }
  return check;
}

export function createFileSource(file: ChosenFile, options: FileOptions): ReadingSource {
  let nowS = 0;
  return {
    nowS: () => nowS,
    async run(sink, signal) {
      const turns = createTurnTaker();
      let done = 0;
      for await (const { readings, progress } of batchesOf(file)) {
        for (let index = 0; index < readings.length; index++) {
          if (signal.aborted) return;
          nowS = readings[index].timeS;
          sink.receive([readings[index]]);
          if (!turns.isDue()) continue;
          const share = done + ((progress - done) * index) / readings.length;
          options.onProgress(CHECK_SHARE + share * (1 - CHECK_SHARE));
          await turns.pause();
        }
        done = progress;
        await options.untilSaved();
      }
    },
  };
}
