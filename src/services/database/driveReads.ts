import type { Peaks } from '@/engine/frames';
import type { Course, Lap, LapResults } from '@/engine/laps/types';
import type { Measurement, MeasurementKind, Split } from '@/engine/results';
import { UserFacingError } from '@/lib/errors';
import {
  KMH_HEADLINE,
  type Drive,
  type DriveDetail,
  type DriveListItem,
  type DriveMeasurement,
} from '@/lib/model';

import { columns, type SqlConnection, type WithFlags } from './connection';
import type { DriveHeader, DriveProgress } from './driveWrites';

const HEADER_COLUMNS = columns('drives', [
  'id',
  'origin',
  'vehicleId',
  'startedAt',
  'startS',
  'mode',
  'rollout',
  'entrySpeedMps',
  'sensitivity',
  'cutOffLine',
  'withheld',
]);
const TOTALS = ['durationMs', 'distanceM', 'topSpeedMps'];
const PROGRESS_COLUMNS = `${columns('drives', [...TOTALS, 'motionUse'])},
  (SELECT peaks FROM peaks WHERE drive_id = drives.id) AS peaks`;
const NAME_COLUMNS = 'vehicles.name AS vehicleName, tracks.name AS trackName';
const NAME_JOINS = `LEFT JOIN vehicles ON vehicles.id = drives.vehicle_id
  LEFT JOIN tracks ON tracks.id = drives.track_id`;

/** The first of these that a drive has stands for it in the list. */
const HEADLINE_KINDS: MeasurementKind[] = ['brake', '0_60', 'quarter', 'eighth', '0_30', '60ft'];
const HEADLINE_KIND = `COALESCE(${HEADLINE_KINDS.map(
  (kind) => `(SELECT kind FROM measurements WHERE drive_id = drives.id AND kind = '${kind}')`,
).join(', ')})`;

const parse = <Value>(json: string | null): Value | null =>
  json === null ? null : (JSON.parse(json) as Value);

type ListedDriveRow = WithFlags<Omit<DriveListItem, 'headline'>> & {
  kind: MeasurementKind | null;
  markMs: number | null;
  markM: number | null;
  entrySpeedMps: number | null;
};

/** Newest first. */
export async function listDrives(sql: SqlConnection): Promise<DriveListItem[]> {
  const rows = await sql.all<ListedDriveRow>(
    `SELECT ${columns('drives', ['id', 'mode', 'origin', 'vehicleId', 'startedAt', ...TOTALS])},
       ${columns('drives', ['invalidReason', 'withheld'])}, ${NAME_COLUMNS},
       ${columns('headline', ['kind', 'entrySpeedMps'])},
       headline.time_ms AS markMs, headline.distance_m AS markM,
       (SELECT time_ms FROM ranked_splits WHERE drive_id = drives.id AND label = ?) AS zeroTo100KmhMs,
       (SELECT COUNT(*) FROM laps WHERE drive_id = drives.id) AS lapCount,
       (SELECT MIN(time_ms) FROM laps WHERE drive_id = drives.id AND valid = 1) AS bestLapMs
     FROM drives ${NAME_JOINS}
       LEFT JOIN measurements AS headline
         ON headline.drive_id = drives.id AND headline.kind = ${HEADLINE_KIND}
     WHERE status = 'complete' ORDER BY started_at DESC, drives.rowid DESC`,
    [KMH_HEADLINE],
  );
  return rows.map(({ kind, markMs, markM, entrySpeedMps, ...drive }) => ({
    ...drive,
    withheld: drive.withheld === 1,
    headline: kind && { kind, timeMs: markMs, distanceM: markM, entrySpeedMps },
  }));
}

async function readMeasurements(sql: SqlConnection, driveId: string): Promise<DriveMeasurement[]> {
  const rows = await sql.all<WithFlags<Omit<Measurement, 'splits'>>>(
    `SELECT ${columns('measurements', ['kind', 'valid', 'timeMs', 'timeBandMs', 'distanceM'])},
       ${columns('measurements', ['distanceBandM', 'trapSpeedMps', 'entrySpeedMps'])}
     FROM measurements WHERE drive_id = ? ORDER BY position`,
    [driveId],
  );
  const [{ byKind }] = await sql.all<{ byKind: string }>(
    'SELECT by_kind AS byKind FROM splits WHERE drive_id = ?',
    [driveId],
  );
  const splits = JSON.parse(byKind) as Record<MeasurementKind, Split[]>;
  return rows.map((row) => ({
    ...row,
    valid: row.valid === 1,
    splits: splits[row.kind],
    withheld: false,
  }));
}

async function readLaps(sql: SqlConnection, driveId: string): Promise<Lap[]> {
  const rows = await sql.all<WithFlags<Omit<Lap, 'sectorMs'>> & { sectorMs: string }>(
    `SELECT lap_index AS "index",
       ${columns('laps', ['startS', 'timeMs', 'sectorMs', 'isBest', 'valid', 'flaw'])}
     FROM laps WHERE drive_id = ? ORDER BY lap_index`,
    [driveId],
  );
  return rows.map((row) => ({
    ...row,
    sectorMs: JSON.parse(row.sectorMs) as number[],
    isBest: row.isBest === 1,
    valid: row.valid === 1,
  }));
}

type JsonColumns = Record<'peaks' | 'course', string | null>;

export async function readDrive(sql: SqlConnection, id: string): Promise<DriveDetail | null> {
  const [row] = await sql.all<WithFlags<Omit<Drive, 'peaks'>> & JsonColumns>(
    `SELECT ${HEADER_COLUMNS}, ${PROGRESS_COLUMNS}, ${NAME_COLUMNS}, tracks.course AS course,
       ${columns('drives', ['trackId', 'slopePct', 'slopeWarning', 'invalidReason', 'recovered'])}
     FROM drives ${NAME_JOINS} WHERE drives.id = ? AND status = 'complete'`,
    [id],
  );
  if (!row) return null;
  return {
    ...row,
    rollout: row.rollout === 1,
    slopeWarning: row.slopeWarning === 1,
    withheld: row.withheld === 1,
    recovered: row.recovered === 1,
    peaks: parse<Peaks>(row.peaks),
    course: parse<Course>(row.course),
    measurements: await readMeasurements(sql, id),
    laps: await readLaps(sql, id),
  };
}

export async function readHeader(sql: SqlConnection, id: string): Promise<DriveHeader> {
  const [row] = await sql.all<WithFlags<DriveHeader>>(
    `SELECT ${HEADER_COLUMNS}, green_light_s AS greenLightS FROM drives WHERE id = ?`,
    [id],
  );
  if (!row) throw new UserFacingError('This drive has been deleted.');
  return { ...row, rollout: row.rollout === 1, withheld: row.withheld === 1 };
}

/** Blocks in the order that they were saved. They can be unpacked one by one, or joined. */
export async function readPacked(
  sql: SqlConnection,
  table: 'readings' | 'samples',
  driveId: string,
): Promise<string[]> {
  const rows = await sql.all<{ packed: string }>(
    `SELECT packed FROM ${table} WHERE drive_id = ? ORDER BY id`,
    [driveId],
  );
  return rows.map((row) => row.packed);
}

export async function listUnfinishedIds(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM drives WHERE status = 'recording' ORDER BY started_at`,
  );
  return rows.map((row) => row.id);
}

/** An unfinished drive as of its last save. */
export async function readProgress(
  sql: SqlConnection,
  id: string,
): Promise<DriveProgress & LapResults> {
  const [row] = await sql.all<Omit<DriveProgress, 'peaks'> & JsonColumns>(
    `SELECT ${PROGRESS_COLUMNS}, course
     FROM drives LEFT JOIN open_courses ON drive_id = drives.id WHERE drives.id = ?`,
    [id],
  );
  return {
    ...row,
    peaks: parse<Peaks>(row.peaks),
    course: parse<Course>(row.course),
    laps: await readLaps(sql, id),
  };
}
