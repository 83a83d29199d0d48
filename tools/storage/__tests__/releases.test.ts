import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { SCHEMA_VERSION } from '@/services/database/schema';

import { openNodeConnection } from '../nodeConnection';
import { NodeServices } from '../nodeServices';
import { readEverything } from '../readEverything';

const versions = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);

test.each(versions)('a database of schema %d opens whole', async (version) => {
  const fixture = join(__dirname, 'fixtures', `schema-${version}`);
  const folder = mkdtempSync(join(tmpdir(), 'release-test-'));
  copyFileSync(`${fixture}.db`, join(folder, 'drives.db'));
  const sql = openNodeConnection(join(folder, 'drives.db'));
  const services = new NodeServices(sql);
  await services.launch();

  const everything = await readEverything(services.library);
  await sql.close();
  rmSync(folder, { recursive: true });

  expect(everything).toMatchObject(JSON.parse(readFileSync(`${fixture}.json`, 'utf8')));
  expect(everything.drives.map(({ drive }) => drive.recovered)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
