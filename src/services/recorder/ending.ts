import type { DriveResult, Sample } from '@/engine/results';
import type { DriveDetail, DriveOptions, EngineValues } from '@/lib/model';
import type { DriveEnding, DriveHeader } from '@/services/database/driveWrites';
import { packSample } from '@/services/database/packedSamples';
import { RowPacker } from '@/services/database/packing';

import type { KnownCourses } from './KnownCourses';
import type { RecorderPolicy } from './types';

/** Engine values as the live samples had them, oldest first, in ms since the header's `startS`. */
export type EngineHistory = readonly { tMs: number; values: EngineValues | null }[];

/** Drag and brake runs are short, and are smoothed as a whole when they end. */
export const isRun = ({ mode }: DriveOptions): boolean => mode === 'drag' || mode === 'brake';

export function optionsOf(drive: DriveOptions): DriveOptions {
  const { mode, rollout, entrySpeedMps, sensitivity } = drive;
  return { mode, rollout, entrySpeedMps, sensitivity };
}

function packWithEngineValues(samples: Sample[], shiftMs: number, history: EngineHistory): string {
  const packer = new RowPacker();
  let index = 0;
  for (const sample of samples) {
    while (index + 1 < history.length && history[index + 1].tMs <= sample.tMs + shiftMs) index++;
    packSample(packer, sample, history[index]?.values ?? null);
  }
  return packer.take();
}

/** Turns the engine's result into what is stored, and charges a valid 0-60 to the allowance. */
export function concludeDrive(
  header: DriveHeader,
  { smoothedSamples, ...result }: DriveResult,
  engineHistory: EngineHistory,
  { policy, courses }: { policy: RecorderPolicy; courses: KnownCourses },
): DriveEnding {
  const isChargeable =
    header.origin !== 'demo' &&
    result.measurements.some(({ kind, valid }) => kind === '0_60' && valid);
  if (isChargeable && !header.withheld) policy.countZeroToSixty(header.id, header.startedAt);
  const kinds = result.measurements.map(({ kind }) => kind);
  const shiftMs = (result.startS - header.startS) * 1000;
  return {
    ...result,
    course: courses.adopt(result, header.origin),
    withheld: isChargeable && header.withheld,
    recovered: false,
    greenLightS: kinds.includes('reaction') ? header.greenLightS : null,
    finalSamples: smoothedSamples && packWithEngineValues(smoothedSamples, shiftMs, engineHistory),
  };
}

/** A finished drive as it is known before storage has named its vehicle and track. */
export function detailOf(header: DriveHeader, ending: DriveEnding): DriveDetail {
  const { greenLightS: _greenLightS, ...start } = header;
  const { finalSamples: _samples, greenLightS: _light, ...end } = ending;
  return {
    ...start,
    ...end,
    vehicleName: null,
    trackId: ending.course?.id ?? null,
    trackName: null,
    measurements: ending.measurements.map((measurement) => ({ ...measurement, withheld: false })),
  };
}
