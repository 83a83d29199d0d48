import type { Course, LapResults } from '@/engine/laps/types';
import type { DriveOrigin, Track } from '@/lib/model';
import type { SavedCourse } from '@/services/database/tracks';

type Entry = Pick<Track, 'course' | 'isDemo'>;

/** The saved tracks' courses, in memory so that the engine never waits for storage. */
export class KnownCourses {
  /** Changes whenever the list does. */
  revision = 0;
  private entries: Entry[] = [];

  constructor(private readonly newId: () => string) {}

  /** Demo tracks and real ones are never matched with each other. */
  for(origin: DriveOrigin): Course[] {
    const isDemo = origin === 'demo';
    return this.entries.filter((entry) => entry.isDemo === isDemo).map((entry) => entry.course);
  }

  addSaved(tracks: readonly Entry[]): void {
    const known = new Set(this.entries.map((entry) => entry.course.id));
    const added = tracks.filter((track) => !known.has(track.course.id));
    if (added.length > 0) this.replace([...this.entries, ...added]);
  }

  /** A finished drive's course as a track. A loop that was never lapped is not one. */
  adopt({ course, laps }: LapResults, origin: DriveOrigin): SavedCourse | null {
    if (!course || (course.id === null && laps.length === 0)) return null;
    const saved = { ...course, id: course.id ?? this.newId() };
    this.addSaved([{ course: saved, isDemo: origin === 'demo' }]);
    return saved;
  }

  forget(trackId: string): void {
    this.replace(this.entries.filter((entry) => entry.course.id !== trackId));
  }

  forgetAll(): void {
    this.replace([]);
  }

  private replace(entries: Entry[]): void {
    this.entries = entries;
    this.revision++;
  }
}
