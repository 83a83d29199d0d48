import { formatReadings, formatRecordingHeader } from '@/engine/recording';
import type { DriveHeader } from '@/services/database/driveWrites';
import { unpackReadings } from '@/services/database/packedReadings';

import { optionsOf } from './ending';

/** About half a minute of readings, which is turned into CSV between two turns of the screen. */
const PACKED_CHARS_PER_PART = 25_000;

/** A stored drive's settings and readings in the recording format. */
export function* csvParts(header: DriveHeader, blocks: readonly string[]): Generator<string> {
  const greenLightS = header.greenLightS ?? undefined;
  yield formatRecordingHeader({ ...optionsOf(header), greenLightS });
  let packed = '';
  for (const block of blocks) {
    packed += block;
    if (packed.length < PACKED_CHARS_PER_PART) continue;
    yield formatReadings(unpackReadings(packed));
    packed = '';
  }
  if (packed) yield formatReadings(unpackReadings(packed));
}
