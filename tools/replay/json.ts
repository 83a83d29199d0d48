import type { LiveFrame } from '@/engine/frames';
import type { DriveResult } from '@/engine/results';

/** Each frame becomes text at once, which keeps hours of them small in memory. */
export function frameJson(frame: LiveFrame): string {
  const { timeS, phase, speedMps, longG, latG, leanDeg } = frame;
  const gapMs = frame.lap?.gapMs ?? null;
  return JSON.stringify({ timeS, phase, speedMps, longG, latG, leanDeg, gapMs });
}

export function fileJson(drives: DriveResult[], frames: string[] | null): string {
  const drivesJson = JSON.stringify(
    drives.map(({ course, smoothedSamples: _samples, ...drive }) => ({
      ...drive,
      sfLine: course?.sfLine ?? null,
      sectorLines: course?.sectors ?? null,
      lapLengthM: course?.lengthM ?? null,
    })),
  );
  return `{"drives":${drivesJson}${frames ? `,"live":[${frames.join(',')}]` : ''}}`;
}
