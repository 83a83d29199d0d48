import { bisectCenter, bisector } from 'd3-array';

import type { Lap } from '@/engine/laps/types';
import type { DriveDetail, DriveSample } from '@/lib/model';

/** Samples laid out along a chart's axis: the whole drive by time, or one lap by distance. */
export interface Stretch {
  axis: 'time' | 'distance';
  /** Never empty. */
  samples: DriveSample[];
  /** Each sample's place on the axis, in seconds or metres. Never falls. */
  positions: number[];
  /** The `tMs` that the stretch's clock starts from. */
  startMs: number;
}

export const wholeDrive = (samples: DriveSample[]): Stretch => ({
  axis: 'time',
  samples,
  positions: samples.map((sample) => sample.tMs / 1000),
  startMs: 0,
});

const byTime = bisector((sample: DriveSample) => sample.tMs);

/**
 * Scaled to `lengthM` if given, so that the same corner lines up although summed
 * distance differs from lap to lap. Null if the lap's samples are missing.
 */
function oneLap(
  driveSamples: DriveSample[],
  lap: Lap,
  driveStartS: number,
  lengthM?: number,
): Stretch | null {
  const startMs = (lap.startS - driveStartS) * 1000;
  const samples = driveSamples.slice(
    byTime.left(driveSamples, startMs),
    byTime.right(driveSamples, startMs + lap.timeMs),
  );
  let drivenM = 0;
  const distancesM = samples.map(({ speedMps, tMs }, i) => {
    if (i > 0) drivenM += (speedMps * (tMs - samples[i - 1].tMs)) / 1000;
    return drivenM;
  });
  if (drivenM === 0) return null;
  const positions = distancesM.map((distanceM) => (distanceM / drivenM) * (lengthM ?? drivenM));
  return { axis: 'distance', samples, positions, startMs };
}

/** The lap over the best one, or else the whole drive. Empty for a drive without samples. */
export function stretchesOf(drive: DriveDetail, samples: DriveSample[], lap?: Lap): Stretch[] {
  if (samples.length === 0) return [];
  const bestLap = lap && drive.laps.find((other) => other.isBest && other !== lap);
  const best = bestLap && oneLap(samples, bestLap, drive.startS);
  const chosen = lap && oneLap(samples, lap, drive.startS, best ? stretchEnd(best) : undefined);
  if (!chosen) return [wholeDrive(samples)];
  return best ? [chosen, best] : [chosen];
}

export const stretchEnd = ({ positions }: Stretch): number => positions[positions.length - 1];

/** The index of the sample nearest to a place on the axis. */
export const indexAt = ({ positions }: Stretch, position: number): number =>
  bisectCenter(positions, position);
