import { Engine } from './Engine';
import type { LiveFrame } from './frames';
import { DEFAULT_ENGINE_OPTIONS, type EngineOptions } from './options';
import type { Reading } from './readings';
import type { DriveResult } from './results';

export interface Replay {
  drives: DriveResult[];
  live: LiveFrame[];
}

/** Runs readings through a fresh engine. Their end ends the drive. */
export function replay(
  readings: Iterable<Reading>,
  options: Partial<EngineOptions>,
  greenLightS: number | null = null,
): Replay {
  const outcome: Replay = { drives: [], live: [] };
  const engine = new Engine({ ...DEFAULT_ENGINE_OPTIONS, ...options }, (event) => {
    if (event.type === 'frame') outcome.live.push(event.frame);
    if (event.type === 'driveEnded') outcome.drives.push(event.result);
  });
  engine.setGreenLight(greenLightS);
  for (const reading of readings) engine.push(reading);
  engine.finish();
  return outcome;
}
