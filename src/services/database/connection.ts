export type SqlValue = string | number | null;

/** All that the app asks of SQLite. */
export interface SqlConnection {
  exec(script: string): Promise<void>;
  run(statement: string, params?: SqlValue[]): Promise<void>;
  all<Row>(statement: string, params?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** SQLite has no booleans. */
export type Flag = 0 | 1;

/** `Model` as a query returns it. */
export type WithFlags<Model> = {
  [Field in keyof Model]: Model[Field] extends boolean ? Flag : Model[Field];
};

const columnOf = (field: string): string =>
  field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Selects snake_case columns under their camelCase field names. */
export const columns = (table: string, fields: readonly string[]): string =>
  fields.map((field) => `${table}.${columnOf(field)} AS ${field}`).join(', ');

type Fields = Record<string, SqlValue | boolean>;

const valuesOf = (fields: Fields): SqlValue[] =>
  Object.values(fields).map((value) => (typeof value === 'boolean' ? Number(value) : value));

/** Well under SQLite's limit on a statement's parameters. */
const ROWS_PER_INSERT = 200;

export async function insert(sql: SqlConnection, table: string, rows: Fields[]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = rows.slice(start, start + ROWS_PER_INSERT);
    const names = Object.keys(batch[0]).map(columnOf);
    const slots = `(${names.map(() => '?').join(', ')})`;
    await sql.run(
      `INSERT INTO ${table} (${names.join(', ')}) VALUES ${batch.map(() => slots).join(', ')}`,
      batch.flatMap(valuesOf),
    );
  }
}

export function update(
  sql: SqlConnection,
  table: string,
  id: string,
  fields: Fields,
): Promise<void> {
  const changes = Object.keys(fields).map((field) => `${columnOf(field)} = ?`);
  return sql.run(`UPDATE ${table} SET ${changes.join(', ')} WHERE id = ?`, [
    ...valuesOf(fields),
    id,
  ]);
}

export const remove = (sql: SqlConnection, table: string, id: string): Promise<void> =>
  sql.run(`DELETE FROM ${table} WHERE id = ?`, [id]);

export async function exists(sql: SqlConnection, table: string, id: string): Promise<boolean> {
  return (await sql.all(`SELECT 1 FROM ${table} WHERE id = ?`, [id])).length > 0;
}
