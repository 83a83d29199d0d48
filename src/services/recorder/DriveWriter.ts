import { messageOf } from '@/lib/errors';
import type { Database } from '@/services/database/Database';
import { saveDriveChanges } from '@/services/database/driveWrites';
import { setDeadline } from '@/services/timers/deadlines';

import type { DriveDraft } from './DriveDraft';
import { Listeners } from './Listeners';

export const RETRY_MS = 5000;

/** Moves drafts into storage, one write at a time, and keeps them until that has worked. */
export class DriveWriter {
  /** Told why saving fails, and null when it works again. */
  readonly errors = new Listeners<string | null>();
  /** Told when a finished drive has been stored. */
  readonly completions = new Listeners();
  private readonly drafts = new Map<string, DriveDraft>();
  private writing: Promise<void> = Promise.resolve();
  private isWriteWaiting = false;
  /** Set while a failed write waits to be tried again. */
  private cancelDeadline: (() => void) | null = null;

  constructor(private readonly database: Database) {}

  add(draft: DriveDraft): void {
    this.drafts.set(draft.header.id, draft);
  }

  find(id: string): DriveDraft | undefined {
    return this.drafts.get(id);
  }

  forget(id: string): void {
    this.drafts.delete(id);
  }

  forgetAll(): void {
    this.drafts.clear();
  }

  /** The once-a-second save. After a failure it leaves storage alone until the retry. */
  saveRoutinely(): void {
    if (!this.cancelDeadline) void this.save();
  }

  /** Resolves, and never rejects, once all that the drafts now hold has been tried. */
  save(): Promise<void> {
    if (!this.isWriteWaiting) {
      this.isWriteWaiting = true;
      this.writing = this.writing.then(() => this.write());
    }
    return this.writing;
  }

  /** Resolves when the writes asked for so far have been tried. */
  settled(): Promise<void> {
    return this.writing;
  }

  cancelRetry(): void {
    this.cancelDeadline?.();
    this.cancelDeadline = null;
  }

  private async write(): Promise<void> {
    this.isWriteWaiting = false;
    this.cancelRetry();
    let error: string | null = null;
    // One transaction each, so that a drive which cannot be stored holds no other back.
    for (const draft of [...this.drafts.values()]) {
      await this.writeDraft(draft).catch((cause: unknown) => (error = messageOf(cause)));
    }
    if (error !== null) this.cancelDeadline = setDeadline(() => void this.save(), RETRY_MS);
    this.errors.notify(error);
  }

  private async writeDraft(draft: DriveDraft): Promise<void> {
    const { id } = draft.header;
    const saved = await this.database.write(async (sql) => {
      // It can be deleted while it waits its turn.
      if (!this.drafts.has(id)) return null;
      const changes = draft.changes();
      await saveDriveChanges(sql, changes);
      return changes;
    });
    if (!saved) return;
    draft.markSaved(saved);
    if (saved.ending) this.forget(id);
    if (saved.ending && saved.ending !== 'dropped') this.completions.notify();
  }
}
