import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { demoDrive } from '@/simulator';

import { openNodeConnection } from '../../../../tools/storage/nodeConnection';
import { NodeServices } from '../../../../tools/storage/nodeServices';
import { Database } from '../Database';
import { SCHEMA_VERSION } from '../schema';
import { addVehicle, listVehicles } from '../vehicles';

const CAR = { name: 'Blue coupé', type: 'car', weightKg: null };

let folder;
let path;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'database-test-'));
  path = join(folder, 'drives.db');
});
afterEach(() => rmSync(folder, { recursive: true }));

const onFile = () => new Database(async () => openNodeConnection(path));

test('a write that fails halfway stores nothing, and the next one works', async () => {
  const database = onFile();
  const failing = database.write(async (sql) => {
    await addVehicle(sql, 'a', CAR);
    await addVehicle(sql, 'a', CAR);
  });
  const next = database.write((sql) => addVehicle(sql, 'b', CAR));

  await expect(failing).rejects.toThrow('nothing was saved');
  await next;
  expect(await database.read(listVehicles)).toMatchObject([{ id: 'b' }]);
});

test('SQLite’s own “full” is named as such', async () => {
  const database = onFile();
  await database.read((sql) => sql.exec('PRAGMA max_page_count = 1'));
  const large = { ...CAR, name: 'x'.repeat(100_000) };

  await expect(database.write((sql) => addVehicle(sql, 'a', large))).rejects.toThrow(
    'Storage is full',
  );
});

test('a database from a newer version is refused and left as it is', async () => {
  const sql = openNodeConnection(path);
  await sql.exec(`CREATE TABLE future (x); PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  await sql.close();
  const before = readFileSync(path);
  const database = onFile();

  await expect(database.read(listVehicles)).rejects.toThrow('newer version');
  await expect(database.erase()).rejects.toThrow('newer version');
  expect(readFileSync(path).equals(before)).toBe(true);
});

test('a file that will not open is left as it is, and tried again', async () => {
  const garbage = 'not a database, '.repeat(500);
  writeFileSync(path, garbage);
  const database = onFile();

  await expect(database.read(listVehicles)).rejects.toThrow('Nothing was erased');
  expect(readFileSync(path, 'utf8')).toBe(garbage);

  rmSync(path);
  expect(await database.read(listVehicles)).toEqual([]);
});

test.each([
  ['all data', (library) => library.deleteAll(), []],
  ['a drive', (library, id) => library.deleteDrive(id), [CAR.name]],
])('deleting %s leaves nothing of it in any file', async (_what, remove, kept) => {
  const sql = openNodeConnection(path);
  const services = new NodeServices(sql);
  const vehicle = await services.library.addVehicle(CAR);
  const id = await services.record(demoDrive('drag'), { mode: 'drag', vehicleId: vehicle.id });
  const [{ packed }] = await sql.all('SELECT packed FROM readings LIMIT 1');
  const tracesOnDisk = () => {
    const files = readdirSync(folder)
      .map((name) => join(folder, name))
      .filter((file) => statSync(file).isFile())
      .map((file) => readFileSync(file));
    const traces = [id, CAR.name, packed.slice(0, 40)];
    return traces.filter((trace) => files.some((bytes) => bytes.includes(trace)));
  };
  expect(tracesOnDisk()).toHaveLength(3);

  await remove(services.library, id);

  expect(tracesOnDisk()).toEqual(kept);
});
