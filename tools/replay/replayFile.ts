import { open } from 'node:fs/promises';

import { Engine } from '@/engine/Engine';
import type { EngineListener } from '@/engine/events';
import type { LiveFrame } from '@/engine/frames';
import { DEFAULT_ENGINE_OPTIONS, type EngineOptions } from '@/engine/options';
import { RecordingError, readRecording, type RecordingSettings } from '@/engine/recording';
import type { DriveResult } from '@/engine/results';

export interface Replayed {
  options: EngineOptions;
  drives: DriveResult[];
  cutOffLine: number | null;
}

function optionsOf({ greenLightS: _greenLightS, ...named }: RecordingSettings): EngineOptions {
  if (named.mode !== undefined) return { ...DEFAULT_ENGINE_OPTIONS, ...named };
  throw new RecordingError('The file names no mode, so give one with --mode.');
}

/** Streams one file through a fresh engine. `overrides` win over the file's own settings. */
export async function replayFile(
  path: string,
  overrides: RecordingSettings,
  onFrame?: (frame: LiveFrame) => void,
): Promise<Replayed> {
  const replayed: Replayed = { options: DEFAULT_ENGINE_OPTIONS, drives: [], cutOffLine: null };
  const listener: EngineListener = (event) => {
    if (event.type === 'frame') onFrame?.(event.frame);
    else if (event.type === 'driveEnded') replayed.drives.push(event.result);
  };

  const handle = await open(path);
  try {
    const { size: sizeBytes } = await handle.stat();
    const chunks = handle.createReadStream({ autoClose: false });
    let engine: Engine | undefined;
    for await (const { settings, readings, cutOffLine } of readRecording({ sizeBytes, chunks })) {
      if (!engine) {
        replayed.options = optionsOf({ ...settings, ...overrides });
        engine = new Engine(replayed.options, listener);
        engine.setGreenLight(settings.greenLightS ?? null);
      }
      for (const reading of readings) engine.push(reading);
      replayed.cutOffLine = cutOffLine;
    }
    engine?.finish();
  } finally {
    await handle.close();
  }
  return replayed;
}
