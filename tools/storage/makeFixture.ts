// Writes a database with one of everything, and what the app reads from it, for later releases to
// be tested against. Run it once for each new schema version: npx tsx tools/storage/makeFixture.ts

import { constants, copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { SCHEMA_VERSION } from '@/services/database/schema';
import {
  brakeRun,
  DEMO_LAUNCH_S,
  demoDrive,
  makeCourse,
  simulate,
  simulateLaps,
} from '@/simulator';

import { openNodeConnection } from './nodeConnection';
import { NodeServices } from './nodeServices';
import { readEverything } from './readEverything';

async function writeDrives(path: string): Promise<void> {
  const sql = openNodeConnection(path);
  const services = new NodeServices(sql, {
    engineValues: () => ({ rpm: 5400, boostKpa: 82.5, coolantC: 91, throttlePct: null }),
    policy: {
      mayTimeLaps: () => true,
      withholdsNextZeroToSixty: () => true,
      countZeroToSixty: () => {},
    },
  });
  const { library, recorder } = services;
  const car = await library.addVehicle({ name: '=Zoë’s "GT" 🏁', type: 'car', weightKg: 1432.5 });
  const kart = await library.addVehicle({ name: 'Kart 7/B', type: 'kart', weightKg: null });
  await library.saveFaultCodes(car.id, ['P0301', 'U0100']);

  await services.sense([], { mode: 'drag', rollout: true, vehicleId: car.id });
  recorder.setGreenLight(DEMO_LAUNCH_S - 0.3);
  await services.record(demoDrive('drag'), {});
  const stop = simulate({ seed: 1, sensors: { motionHz: 10 }, script: [brakeRun(20)] });
  await services.record(stop.readings, { mode: 'brake', entrySpeedMps: 20, vehicleId: null });

  const course = makeCourse({ seed: 3, kind: 'kart', lengthM: 400 });
  const session = { course, vehicle: 'kart', sensors: { motionHz: 0 } } as const;
  const lapping = { mode: 'lap', vehicleId: kart.id } as const;
  await services.record(simulateLaps({ ...session, seed: 1, laps: 3.4 }).readings, lapping);
  // This one is left unfinished, as a kill would leave it.
  await services.sense(simulateLaps({ ...session, seed: 2, laps: 2.4 }).readings, lapping);
  await library.vehicles();
  await sql.exec('VACUUM');
  await sql.close();
}

async function main(): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'fixture-'));
  const path = join(folder, 'drives.db');
  const fixture = join(__dirname, '__tests__/fixtures', `schema-${SCHEMA_VERSION}`);
  await writeDrives(path);
  copyFileSync(path, `${fixture}.db`, constants.COPYFILE_EXCL);

  const services = new NodeServices(openNodeConnection(path));
  await services.launch();
  writeFileSync(`${fixture}.json`, JSON.stringify(await readEverything(services.library)));
  rmSync(folder, { recursive: true });
}

void main();
