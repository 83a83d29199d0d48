import { createHash } from 'node:crypto';

import { parseRecording } from '@/engine/recording';
import type { Library } from '@/services/recorder/Library';

import { recordingText } from './nodeServices';

const digest = (value: unknown): string =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex');

/** All that a database holds, as the app reads it. Long series are given as digests. */
export async function readEverything(library: Library): Promise<object> {
  const drives = [];
  for (const item of await library.driveList(true)) {
    const { course, ...drive } = (await library.drive(item.id, true)) ?? {};
    const { samples } = await library.trace(item.id, true);
    const { readings, settings } = parseRecording(await recordingText(library, item.id));
    drives.push({
      item,
      drive,
      settings,
      sfLine: course?.sfLine ?? null,
      isWithheldFromFree: (await library.drive(item.id, false))?.withheld,
      samples: digest(samples.map(Object.values)),
      readings: digest(readings.map(Object.values)),
    });
  }
  const tracks = (await library.tracks()).map(({ course, ...track }) => ({
    ...track,
    course: digest(course),
  }));
  return {
    drives,
    tracks,
    vehicles: await library.vehicles(),
    faultCodes: await library.faultCodes(),
  };
}
