import { messageOf } from '@/lib/errors';
import type { SqlConnection } from '@/services/database/connection';
import { Database } from '@/services/database/Database';
import { listTracks } from '@/services/database/tracks';

import { DriveRecorder, type Phone } from './DriveRecorder';
import { DriveWriter, RETRY_MS } from './DriveWriter';
import { KnownCourses } from './KnownCourses';
import { Library } from './Library';
import { recoverDrives } from './recovery';
import type { Pipeline } from './Session';
import type { Recorder, Unsubscribe } from './types';

/** All that the pipeline needs from outside, so that it also runs in plain Node. */
export interface Edges extends Pick<Pipeline, 'policy' | 'newId' | 'engineValues'> {
  openConnection(): Promise<SqlConnection>;
  phone: Phone;
}

export class DataServices {
  readonly recorder: Recorder;
  readonly library: Library;
  private readonly pipeline: Pipeline;
  private launching: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor({ openConnection, phone, ...edges }: Edges) {
    const database = new Database(openConnection);
    const writer = new DriveWriter(database);
    this.pipeline = { ...edges, database, writer, courses: new KnownCourses(edges.newId) };
    const recorder = new DriveRecorder(this.pipeline, phone);
    this.recorder = recorder;
    this.library = new Library(this.pipeline, () => recorder.discardDrives());
  }

  /** Loads the known tracks and recovers unfinished drives. A failure is shown and retried. */
  launch(): Promise<void> {
    this.launching ??= this.load().catch((cause: unknown) => {
      this.pipeline.writer.errors.notify(messageOf(cause));
      this.launching = null;
      this.retryTimer = setTimeout(() => void this.launch(), RETRY_MS);
    });
    return this.launching;
  }

  /** Calls back whenever storage has something new to read, such as a finished drive. */
  subscribeSaves(listener: () => void): Unsubscribe {
    return this.pipeline.writer.completions.subscribe(listener);
  }

  /** Stops every source, and resolves when the drive in progress has been saved. */
  async shutDown(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.recorder.stopPhone();
    this.recorder.stopDrive();
    await this.pipeline.writer.settled();
    this.pipeline.writer.cancelRetry();
  }

  private async load(): Promise<void> {
    const { courses, database, writer } = this.pipeline;
    courses.addSaved(await database.read(listTracks));
    await recoverDrives(this.pipeline);
    if (this.retryTimer === undefined) return;
    // Storage is back: clear its error, and have the reads that failed made again.
    await writer.save();
    writer.completions.notify();
  }
}
