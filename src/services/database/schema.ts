import { UserFacingError } from '@/lib/errors';

import type { SqlConnection } from './connection';

/**
 * Script N takes the schema from version N to N + 1. Add to the list, and never edit a script.
 * History and Garage read every row of `drives` and `measurements`, so long text stays out of them.
 */
const MIGRATIONS = [
  `
  CREATE TABLE vehicles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    weight_kg REAL,
    is_demo INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  );

  CREATE TABLE tracks (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    is_demo INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    course TEXT NOT NULL
  );

  CREATE TABLE drives (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL DEFAULT 'recording',
    origin TEXT NOT NULL,
    vehicle_id TEXT REFERENCES vehicles ON DELETE SET NULL,
    track_id TEXT REFERENCES tracks ON DELETE SET NULL,
    started_at INTEGER NOT NULL,
    start_s REAL NOT NULL,
    mode TEXT NOT NULL,
    rollout INTEGER NOT NULL,
    entry_speed_mps REAL NOT NULL,
    sensitivity TEXT NOT NULL,
    green_light_s REAL,
    cut_off_line INTEGER,
    withheld INTEGER NOT NULL,
    recovered INTEGER NOT NULL DEFAULT 0,
    duration_ms INTEGER NOT NULL DEFAULT 0,
    distance_m REAL NOT NULL DEFAULT 0,
    top_speed_mps REAL NOT NULL DEFAULT 0,
    motion_use TEXT NOT NULL DEFAULT 'none',
    slope_pct REAL,
    slope_warning INTEGER NOT NULL DEFAULT 0,
    invalid_reason TEXT
  );
  CREATE INDEX drives_by_time ON drives (status, started_at);
  CREATE INDEX drives_by_vehicle ON drives (vehicle_id);
  CREATE INDEX drives_by_track ON drives (track_id);

  CREATE TABLE peaks (
    drive_id TEXT PRIMARY KEY REFERENCES drives ON DELETE CASCADE,
    peaks TEXT NOT NULL
  );

  CREATE TABLE measurements (
    drive_id TEXT NOT NULL REFERENCES drives ON DELETE CASCADE,
    kind TEXT NOT NULL,
    position INTEGER NOT NULL,
    valid INTEGER NOT NULL,
    time_ms INTEGER,
    time_band_ms INTEGER,
    distance_m REAL,
    distance_band_m REAL,
    trap_speed_mps REAL,
    entry_speed_mps REAL,
    PRIMARY KEY (drive_id, kind)
  ) WITHOUT ROWID;

  CREATE TABLE splits (
    drive_id TEXT PRIMARY KEY REFERENCES drives ON DELETE CASCADE,
    by_kind TEXT NOT NULL
  );

  CREATE TABLE ranked_splits (
    drive_id TEXT NOT NULL REFERENCES drives ON DELETE CASCADE,
    label TEXT NOT NULL,
    valid INTEGER NOT NULL,
    time_ms INTEGER NOT NULL,
    PRIMARY KEY (drive_id, label)
  ) WITHOUT ROWID;

  CREATE TABLE laps (
    drive_id TEXT NOT NULL REFERENCES drives ON DELETE CASCADE,
    lap_index INTEGER NOT NULL,
    start_s REAL NOT NULL,
    time_ms INTEGER NOT NULL,
    sector_ms TEXT NOT NULL,
    is_best INTEGER NOT NULL,
    valid INTEGER NOT NULL,
    flaw TEXT
  );
  CREATE INDEX laps_by_drive ON laps (drive_id, valid, time_ms);

  CREATE TABLE open_courses (
    drive_id TEXT PRIMARY KEY REFERENCES drives ON DELETE CASCADE,
    course TEXT NOT NULL
  );

  CREATE TABLE samples (
    id INTEGER PRIMARY KEY,
    drive_id TEXT NOT NULL REFERENCES drives ON DELETE CASCADE,
    packed TEXT NOT NULL
  );
  CREATE INDEX samples_by_drive ON samples (drive_id);

  CREATE TABLE readings (
    id INTEGER PRIMARY KEY,
    drive_id TEXT NOT NULL REFERENCES drives ON DELETE CASCADE,
    packed TEXT NOT NULL
  );
  CREATE INDEX readings_by_drive ON readings (drive_id);

  CREATE TABLE fault_codes (
    code TEXT NOT NULL,
    read_at INTEGER NOT NULL,
    vehicle_id TEXT REFERENCES vehicles ON DELETE CASCADE
  );
  `,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Every other table's rows go with these. */
export const DELETE_EVERYTHING = `
  DELETE FROM drives; DELETE FROM tracks; DELETE FROM fault_codes; DELETE FROM vehicles;
`;

export async function prepareSchema(sql: SqlConnection): Promise<void> {
  // Before anything that writes, so that a newer version's file is left as it is.
  const [{ user_version: version }] = await sql.all<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > SCHEMA_VERSION) {
    throw new UserFacingError(
      'Your drives were saved by a newer version of the app. Update the app to open them.',
    );
  }
  await sql.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  for (let from = version; from < SCHEMA_VERSION; from++) {
    await sql.exec(`BEGIN; ${MIGRATIONS[from]} PRAGMA user_version = ${from + 1}; COMMIT`);
  }
}
