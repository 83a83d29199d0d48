import { openDatabaseAsync } from 'expo-sqlite';

import { claimDatabase } from './claimDatabase';
import type { SqlConnection } from './connection';

const FILE_NAME = 'drives.db';

export async function openExpoConnection(): Promise<SqlConnection> {
  await claimDatabase();
  const database = await openDatabaseAsync(FILE_NAME);
  return {
    exec: (script) => database.execAsync(script),
    run: async (statement, params = []) => {
      await database.runAsync(statement, params);
    },
    all: (statement, params = []) => database.getAllAsync(statement, params),
    close: () => database.closeAsync(),
  };
}
