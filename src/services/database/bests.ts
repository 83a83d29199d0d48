import type { LapBest, MeasurementBest, SplitBest } from '@/lib/model';

import { columns, type SqlConnection, type WithFlags } from './connection';

// Beside MIN(), SQLite takes a group's other columns from the row that holds the minimum.

type Withholdable<Best> = Best & { withheld: boolean };

/** The best of each comparable group, and apart from them the results of withheld drives. */
export interface BestCandidates {
  measurements: Withholdable<MeasurementBest>[];
  splits: Withholdable<SplitBest>[];
  laps: LapBest[];
}

const DRIVE_COLUMNS = 'drives.id AS driveId, drives.started_at AS startedAt';
const OF_VEHICLE = `drives.vehicle_id = ? AND drives.id IS NOT ? AND status = 'complete'`;

export async function readBestCandidates(
  sql: SqlConnection,
  vehicleId: string,
  exceptDriveId: string | null,
): Promise<BestCandidates> {
  const params = [vehicleId, exceptDriveId];
  const measurements = await sql.all<WithFlags<Withholdable<MeasurementBest>> & { score: number }>(
    `SELECT ${DRIVE_COLUMNS}, withheld,
       ${columns('marks', ['kind', 'timeMs', 'distanceM', 'trapSpeedMps'])},
       rollout AND kind NOT IN ('brake', 'reaction') AS rollout,
       IIF(kind = 'brake', marks.entry_speed_mps, NULL) AS entrySpeedMps,
       MIN(IIF(kind = 'brake', marks.distance_m, marks.time_ms)) AS score
     FROM drives CROSS JOIN measurements AS marks ON drive_id = drives.id
     WHERE ${OF_VEHICLE} AND valid AND (kind <> 'reaction' OR time_ms >= 0)
     GROUP BY kind, rollout AND kind NOT IN ('brake', 'reaction'), ROUND(entrySpeedMps, 2),
       IIF(withheld, drives.id, NULL)`,
    params,
  );
  const splits = await sql.all<WithFlags<Withholdable<SplitBest>>>(
    `SELECT ${DRIVE_COLUMNS}, withheld, rollout, label, MIN(time_ms) AS timeMs
     FROM drives CROSS JOIN ranked_splits ON drive_id = drives.id
     WHERE ${OF_VEHICLE} AND valid GROUP BY label, rollout, withheld`,
    params,
  );
  const laps = await sql.all<LapBest>(
    `SELECT ${DRIVE_COLUMNS}, tracks.id AS trackId, tracks.name AS trackName, MIN(time_ms) AS timeMs
     FROM drives CROSS JOIN tracks ON tracks.id = track_id CROSS JOIN laps ON drive_id = drives.id
     WHERE ${OF_VEHICLE} AND valid GROUP BY tracks.id ORDER BY tracks.name`,
    params,
  );
  return {
    measurements: measurements.map(({ score: _score, ...row }) => withBooleans(row)),
    splits: splits.map(withBooleans),
    laps,
  };
}

function withBooleans<Row extends Record<'rollout' | 'withheld', number>>(
  row: Row,
): Omit<Row, 'rollout' | 'withheld'> & Record<'rollout' | 'withheld', boolean> {
  return { ...row, rollout: row.rollout === 1, withheld: row.withheld === 1 };
}
