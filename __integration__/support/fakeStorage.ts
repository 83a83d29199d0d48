import { openNodeConnection } from '../../tools/storage/nodeConnection';

let connection = null;

/** Stands behind expo-sqlite: real SQLite in memory, which outlives a restart of the app. */
export const fakeStorage = {
  /** While set, opening the database throws this. */
  openError: null,
  /** While set, every statement that changes a row throws this. */
  writeError: null,

  reset() {
    connection = null;
    Object.assign(fakeStorage, { openError: null, writeError: null });
  },

  /** For a test to look at the tables, or to prepare them. */
  get sql() {
    connection ??= openNodeConnection();
    return connection;
  },

  async open() {
    if (fakeStorage.openError) throw fakeStorage.openError;
    const { sql } = fakeStorage;
    return {
      execAsync: sql.exec,
      getAllAsync: sql.all,
      async runAsync(statement, params) {
        if (fakeStorage.writeError) throw fakeStorage.writeError;
        await sql.run(statement, params);
      },
      async closeAsync() {},
    };
  },
};
