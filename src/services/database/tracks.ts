import type { Course } from '@/engine/laps/types';
import type { Track } from '@/lib/model';

import {
  columns,
  exists,
  insert,
  remove,
  update,
  type SqlConnection,
  type WithFlags,
} from './connection';

export type SavedCourse = Course & { id: string };

type TrackRow = WithFlags<Omit<Track, 'course'>> & { course: string };

/** Newest first. */
export async function listTracks(sql: SqlConnection): Promise<Track[]> {
  const rows = await sql.all<TrackRow>(
    `SELECT ${columns('tracks', ['id', 'name', 'isDemo', 'createdAt', 'course'])},
       (SELECT COUNT(*) FROM drives WHERE track_id = tracks.id) AS driveCount
     FROM tracks ORDER BY created_at DESC, rowid DESC`,
  );
  return rows.map((row) => ({
    ...row,
    isDemo: row.isDemo === 1,
    course: JSON.parse(row.course) as Course,
  }));
}

async function unusedName(sql: SqlConnection, isDemo: boolean): Promise<string> {
  const rows = await sql.all<{ name: string }>('SELECT name FROM tracks WHERE is_demo = ?', [
    Number(isDemo),
  ]);
  const taken = new Set(rows.map((row) => row.name));
  for (let number = rows.length + 1; ; number++) {
    const name = `${isDemo ? 'Demo track' : 'Track'} ${number}`;
    if (!taken.has(name)) return name;
  }
}

/** A known track keeps its line and sectors, so that days compare. */
export async function addTrackIfNew(
  sql: SqlConnection,
  course: SavedCourse,
  isDemo: boolean,
): Promise<void> {
  if (await exists(sql, 'tracks', course.id)) return;
  const name = await unusedName(sql, isDemo);
  await insert(sql, 'tracks', [
    { id: course.id, name, isDemo, createdAt: Date.now(), course: JSON.stringify(course) },
  ]);
}

export const renameTrack = (sql: SqlConnection, id: string, name: string): Promise<void> =>
  update(sql, 'tracks', id, { name });

/** Its drives keep their laps. */
export const deleteTrack = (sql: SqlConnection, id: string): Promise<void> =>
  remove(sql, 'tracks', id);
