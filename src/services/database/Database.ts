import pLimit from 'p-limit';

import { UserFacingError } from '@/lib/errors';

import type { SqlConnection } from './connection';
import { DELETE_EVERYTHING, prepareSchema } from './schema';

type Work<Result> = (sql: SqlConnection) => Promise<Result>;

const OPEN_FAILED = 'Your drives could not be opened. Nothing was erased. Restart the app.';
const WRITE_FAILED = 'Storage refused the change, so nothing was saved. Try again.';
const STORAGE_FULL = 'Storage is full. Free some space on this device.';

function explained(cause: unknown, message: string): UserFacingError {
  if (cause instanceof UserFacingError) return cause;
  const isFull = /disk is full|SQLITE_FULL|quota/i.test(String(cause));
  return new UserFacingError(isFull ? STORAGE_FULL : message, { cause });
}

/** One connection and one queue, so that no read or write meets another's open transaction. */
export class Database {
  private connection: SqlConnection | null = null;
  private readonly inTurn = pLimit(1);

  constructor(private readonly open: () => Promise<SqlConnection>) {}

  read<Result>(work: Work<Result>): Promise<Result> {
    return this.inTurn(async () => work(await this.connect()));
  }

  /** All of the work is stored, or none of it. */
  write<Result>(work: Work<Result>): Promise<Result> {
    return this.read(async (sql) => {
      try {
        await sql.exec('BEGIN');
        const result = await work(sql);
        await sql.exec('COMMIT');
        return result;
      } catch (cause) {
        // After a full disk SQLite has rolled back already, and this fails.
        await sql.exec('ROLLBACK').catch(() => {});
        throw explained(cause, WRITE_FAILED);
      }
    });
  }

  /** Folds the log into the file and empties it, so that what was deleted is in neither. */
  emptyLog(): Promise<void> {
    return this.read((sql) => sql.exec('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  /** Empties the tables, then rebuilds the file and its log so that no trace stays in either. */
  async erase(): Promise<void> {
    // Zeroing each page through the log would need as much free space as the database takes.
    await this.read((sql) => sql.exec('PRAGMA secure_delete = OFF'));
    try {
      await this.write((sql) => sql.exec(DELETE_EVERYTHING));
      await this.read((sql) => sql.exec('VACUUM'));
      await this.emptyLog();
    } finally {
      await this.read((sql) => sql.exec('PRAGMA secure_delete = ON'));
    }
  }

  /** A failure is not remembered, so the next call tries again. */
  private async connect(): Promise<SqlConnection> {
    if (this.connection) return this.connection;
    let opened: SqlConnection | undefined;
    try {
      opened = await this.open();
      await prepareSchema(opened);
    } catch (cause) {
      await opened?.close().catch(() => {});
      throw explained(cause, OPEN_FAILED);
    }
    this.connection = opened;
    return opened;
  }
}
