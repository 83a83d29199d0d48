import { MPS_PER_MPH } from '@/engine/units';
import {
  brakeRun,
  dragRun,
  makeCourse,
  missingFixes,
  simulate,
  simulateLaps,
  withFaults,
} from '@/simulator';

import { openNodeConnection } from '../../../../tools/storage/nodeConnection';
import { NodeServices } from '../../../../tools/storage/nodeServices';

const SIXTY_MPS = 60 * MPS_PER_MPH;
const drag = (vehicle) => simulate({ seed: 1, vehicle, script: [dragRun({ toMps: 30 })] }).readings;
const stop = (entryMps) => simulate({ seed: 2, script: [brakeRun(entryMps)] }).readings;
const course = makeCourse({ seed: 3, kind: 'kart', lengthM: 500 });
const laps = (seed) => simulateLaps({ seed, course, vehicle: 'kart', laps: 3.5 }).readings;

let sql;
let services;
let library;
let vehicleId;
beforeEach(async () => {
  sql = openNodeConnection();
  services = new NodeServices(sql);
  library = services.library;
  vehicleId = (await library.addVehicle({ name: 'Coupé', type: 'car', weightKg: 1250.5 })).id;
});

const record = (readings, settings) =>
  services.record(readings, { mode: 'drag', rollout: false, vehicleId, ...settings });
const bestsOf = async (kind, exceptDriveId = null) =>
  (await library.bests(vehicleId, exceptDriveId, true)).measurements.filter(
    (best) => best.kind === kind,
  );

test('a stored drive is the one that the recorder announced', async () => {
  const id = await record(drag('sports'));

  const drive = await library.drive(id, true);
  expect(drive).toEqual({ ...services.recorder.getStatus().lastFinished, vehicleName: 'Coupé' });
  const sixty = drive.measurements.find(({ kind }) => kind === '0_60');
  expect(await library.driveList(true)).toMatchObject([
    {
      id,
      vehicleName: 'Coupé',
      headline: { kind: '0_60', timeMs: sixty.timeMs },
      zeroTo100KmhMs: sixty.splits.find(({ label }) => label === '0–100 km/h').ms,
    },
  ]);
  const { samples } = await library.trace(id, true);
  expect(Math.max(...samples.map((sample) => sample.speedMps))).toBeCloseTo(drive.topSpeedMps, 2);
  expect(samples[11].tMs - samples[10].tMs).toBe(50);
});

test('bests come from valid runs, with and without rollout apart', async () => {
  const slow = await record(drag('hatch'));
  const fast = await record(drag('sports'));
  const rolled = await record(drag('hatch'), { rollout: true });
  const fastest = simulate({ seed: 1, vehicle: 'superbike', script: [dragRun({ toMps: 45 })] });
  const launchS = fastest.truth.dragRuns({ rollout: false })[0].firstMovementS;
  const gap = missingFixes({ fromS: launchS + 0.5, toS: launchS + 2.6 });
  const invalid = await record(withFaults(fastest.readings, gap));
  expect((await library.drive(invalid, true)).invalidReason).not.toBeNull();

  expect(await bestsOf('0_60')).toMatchObject([
    { driveId: fast, rollout: false },
    { driveId: rolled, rollout: true },
  ]);
  const { splits } = await library.bests(vehicleId, null, true);
  expect(splits.filter(({ label }) => label === '0–100 km/h')).toMatchObject([
    { driveId: fast },
    { driveId: rolled },
  ]);
  expect((await bestsOf('0_60', fast))[0].driveId).toBe(slow);

  await library.deleteDrive(fast);
  expect((await bestsOf('0_60'))[0].driveId).toBe(slow);
});

test('stops from different entry speeds are not ranked against each other', async () => {
  await record(stop(SIXTY_MPS), { mode: 'brake', entrySpeedMps: SIXTY_MPS });
  await record(stop(SIXTY_MPS), { mode: 'brake', entrySpeedMps: SIXTY_MPS, rollout: true });
  await record(stop(15), { mode: 'brake', entrySpeedMps: 15 });

  const bests = await bestsOf('brake');
  expect(bests.map((best) => best.entrySpeedMps)).toEqual([15, SIXTY_MPS]);
  expect(bests[0].distanceM).toBeLessThan(bests[1].distanceM);
});

test('a red light is never the best reaction', async () => {
  const simulation = simulate({ seed: 1, script: [dragRun({ toMps: 30 })] });
  const launchS = simulation.truth.dragRuns({ rollout: false })[0].firstMovementS;
  for (const reactionS of [-0.2, 0.4]) {
    await services.sense(simulation.readings.slice(0, 100), { mode: 'drag', vehicleId });
    services.recorder.setGreenLight(launchS - reactionS);
    await record(simulation.readings.slice(100));
  }

  const [best] = await bestsOf('reaction');
  expect(Math.abs(best.timeMs - 400)).toBeLessThan(100);
});

test('a track is known after a restart, and keeps its best lap and its new name', async () => {
  const first = await library.drive(await record(laps(1), { mode: 'lap' }), true);
  await library.renameTrack(first.trackId, `O'Neill's "loop"; DROP TABLE drives 🏁`);

  services = new NodeServices(sql);
  await services.launch();
  const second = await library.drive(await record(laps(2), { mode: 'lap' }), true);

  expect(second.course).toEqual(first.course);
  expect(await library.tracks()).toMatchObject([
    { name: `O'Neill's "loop"; DROP TABLE drives 🏁`, driveCount: 2, isDemo: false },
  ]);
  const timesMs = [...first.laps, ...second.laps].map((lap) => lap.timeMs);
  expect((await library.bests(vehicleId, null, true)).laps).toMatchObject([
    { trackId: first.trackId, timeMs: Math.min(...timesMs) },
  ]);
});

test('a deleted track leaves its drives their laps, and is found afresh next time', async () => {
  const first = await library.drive(await record(laps(1), { mode: 'lap' }), true);
  await library.deleteTrack(first.trackId);

  expect(await library.drive(first.id, true)).toMatchObject({ trackId: null, laps: first.laps });
  const second = await library.drive(await record(laps(2), { mode: 'lap' }), true);
  expect(second.trackId).not.toBe(first.trackId);
});

test('deleting a drive removes all of its rows', async () => {
  await library.deleteDrive(await record(laps(1), { mode: 'lap' }));
  await library.deleteDrive(await record(drag('sports')));

  const tables = await sql.all(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT IN ('vehicles', 'tracks')`,
  );
  expect(tables).toContainEqual({ name: 'readings' });
  for (const { name } of tables) expect(await sql.all(`SELECT * FROM ${name}`)).toEqual([]);
});

test('deleting a vehicle keeps its drives, and a drive still set to it is saved', async () => {
  await record(drag('sports'));
  await library.saveFaultCodes(vehicleId, ['P0301']);
  await library.deleteVehicle(vehicleId);
  await record(drag('sports'));

  expect(await library.driveList(true)).toMatchObject([{ vehicleId: null }, { vehicleId: null }]);
  expect(await library.faultCodes()).toEqual([]);
});

test('fault codes replace those of the same vehicle only', async () => {
  await library.saveFaultCodes(vehicleId, ['P0301', 'P0420']);
  await library.saveFaultCodes(null, ['U0100']);
  await library.saveFaultCodes(vehicleId, ['P0171']);

  expect(await library.faultCodes()).toMatchObject([
    { code: 'U0100', vehicleId: null },
    { code: 'P0171', vehicleId },
  ]);
});
