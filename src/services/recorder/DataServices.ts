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
    const { errors } = this.pipeline.writer;
    this.launching ??= this.load().then(
      () => errors.notify(null),
      (cause: unknown) => {
        errors.notify(messageOf(cause));
        this.launching = null;
        this.retryTimer = setTimeout(() => void this.launch(), RETRY_MS);
      },
    );
    return this.launching;
  }

  /** Calls back whenever a finished or recovered drive has been stored. */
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
    this.pipeline.courses.addSaved(await this.pipeline.database.read(listTracks));
    await recoverDrives(this.pipeline);
  }
}
