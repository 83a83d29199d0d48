import type { LapResults } from '@/engine/laps/types';
import type { DriveResult, DriveSummary, Measurement, MotionUse } from '@/engine/results';
import { KMH_MARKS, type DriveOptions, type DriveOrigin } from '@/lib/model';

import { exists, insert, remove, update, type SqlConnection } from './connection';
import { addTrackIfNew, type SavedCourse } from './tracks';
import { vehicleIdForDrive } from './vehicles';

/** What is known of a drive as it starts. */
export interface DriveHeader extends DriveOptions {
  id: string;
  origin: DriveOrigin;
  vehicleId: string | null;
  startedAt: number;
  startS: number;
  greenLightS: number | null;
  cutOffLine: number | null;
  /** A valid 0-60 in this drive would be past the free allowance. */
  withheld: boolean;
}

/** The drive so far, from which a long one is recovered without a replay. */
export interface DriveProgress extends DriveSummary {
  motionUse: MotionUse;
}

export interface DriveEnding extends Omit<DriveResult, 'smoothedSamples' | 'course'> {
  course: SavedCourse | null;
  withheld: boolean;
  recovered: boolean;
  /** Null unless the light was this run's. */
  greenLightS: number | null;
  /** Packed samples that replace those stored so far. */
  finalSamples: string | null;
}

/** What has happened to one drive since its last save. */
export interface DriveChanges {
  header: DriveHeader;
  readings: string;
  samples: string;
  progress: DriveProgress;
  lapResults: LapResults | null;
  ending: DriveEnding | 'dropped' | null;
}

type Series = 'readings' | 'samples';

async function append(
  sql: SqlConnection,
  table: Series,
  driveId: string,
  packed: string,
): Promise<void> {
  if (packed) await insert(sql, table, [{ driveId, packed }]);
}

const clear = (sql: SqlConnection, table: string, driveId: string): Promise<void> =>
  sql.run(`DELETE FROM ${table} WHERE drive_id = ?`, [driveId]);

async function saveProgress(
  sql: SqlConnection,
  id: string,
  progress: DriveProgress,
): Promise<void> {
  const { durationMs, distanceM, topSpeedMps, motionUse, peaks } = progress;
  await update(sql, 'drives', id, { durationMs, distanceM, topSpeedMps, motionUse });
  await clear(sql, 'peaks', id);
  if (peaks) await insert(sql, 'peaks', [{ driveId: id, peaks: JSON.stringify(peaks) }]);
}

async function saveLaps(
  sql: SqlConnection,
  driveId: string,
  { laps, course }: LapResults,
): Promise<void> {
  await clear(sql, 'laps', driveId);
  await insert(
    sql,
    'laps',
    laps.map(({ index, startS, timeMs, sectorMs, isBest, valid, flaw }) => ({
      driveId,
      lapIndex: index,
      startS,
      timeMs,
      sectorMs: JSON.stringify(sectorMs),
      isBest,
      valid,
      flaw,
    })),
  );
  await clear(sql, 'open_courses', driveId);
  if (course) await insert(sql, 'open_courses', [{ driveId, course: JSON.stringify(course) }]);
}

async function saveMeasurements(
  sql: SqlConnection,
  driveId: string,
  measurements: Measurement[],
): Promise<void> {
  await insert(
    sql,
    'measurements',
    measurements.map((measurement, position) => ({
      driveId,
      kind: measurement.kind,
      position,
      valid: measurement.valid,
      timeMs: measurement.timeMs,
      timeBandMs: measurement.timeBandMs,
      distanceM: measurement.distanceM,
      distanceBandM: measurement.distanceBandM,
      trapSpeedMps: measurement.trapSpeedMps,
      entrySpeedMps: measurement.entrySpeedMps,
    })),
  );
  const byKind = Object.fromEntries(measurements.map(({ kind, splits }) => [kind, splits]));
  await insert(sql, 'splits', [{ driveId, byKind: JSON.stringify(byKind) }]);
  // These are copied into rows of their own, since ranking them inside JSON is slow.
  const splits = measurements.flatMap(({ splits, valid }) =>
    splits.map(({ label, ms }) => ({ driveId, label, valid, timeMs: ms })),
  );
  await insert(
    sql,
    'ranked_splits',
    KMH_MARKS.flatMap((mark) => splits.find(({ label }) => label === mark) ?? []),
  );
}

async function saveEnding(
  sql: SqlConnection,
  { id: driveId, origin }: DriveHeader,
  ending: DriveEnding,
): Promise<void> {
  if (ending.finalSamples !== null) {
    await clear(sql, 'samples', driveId);
    await append(sql, 'samples', driveId, ending.finalSamples);
  }
  await saveMeasurements(sql, driveId, ending.measurements);
  // From here on the track holds the course.
  await saveLaps(sql, driveId, { laps: ending.laps, course: null });
  if (ending.course) await addTrackIfNew(sql, ending.course, origin === 'demo');
  await saveProgress(sql, driveId, ending);
  const { startS, slopePct, slopeWarning, invalidReason, withheld, recovered } = ending;
  await update(sql, 'drives', driveId, {
    status: 'complete',
    trackId: ending.course?.id ?? null,
    greenLightS: ending.greenLightS,
    startS,
    slopePct,
    slopeWarning,
    invalidReason,
    withheld,
    recovered,
  });
}

export async function saveDriveChanges(sql: SqlConnection, changes: DriveChanges): Promise<void> {
  const { header, progress, lapResults, ending } = changes;
  if (ending === 'dropped') return deleteDrive(sql, header.id);

  if (!(await exists(sql, 'drives', header.id))) {
    const vehicleId = await vehicleIdForDrive(sql, header.origin, header.vehicleId);
    await insert(sql, 'drives', [{ ...header, vehicleId }]);
  }
  await append(sql, 'readings', header.id, changes.readings);
  await append(sql, 'samples', header.id, changes.samples);
  if (ending) return saveEnding(sql, header, ending);
  await saveProgress(sql, header.id, progress);
  if (header.greenLightS !== null)
    await update(sql, 'drives', header.id, { greenLightS: header.greenLightS });
  if (lapResults) await saveLaps(sql, header.id, lapResults);
}

/** Its measurements, laps, samples and readings go with it. */
export const deleteDrive = (sql: SqlConnection, id: string): Promise<void> =>
  remove(sql, 'drives', id);
