import { rmSync } from 'node:fs';

import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection, SqlValue } from '@/services/database/connection';

/** Real SQLite in Node, on a file or else in memory. */
export function openNodeConnection(path?: string): SqlConnection {
  // This build locks with a folder, which a killed process leaves behind.
  if (path) rmSync(`${path}.lock`, { recursive: true, force: true });
  const database = new Database(path);
  // It has no shared memory, so its write-ahead log needs the file to itself.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    exec: async (script) => database.exec(script),
    run: async (statement, params) => void database.run(statement, params),
    all: async <Row>(statement: string, params?: SqlValue[]) =>
      database.all(statement, params) as Row[],
    close: async () => database.close(),
  };
}
