import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { MPS_PER_MPH } from '@/engine/units';
import { roundReading } from '@/services/database/packedReadings';
import { brakeRun, dragRun, makeCourse, Random, repeat, simulate, simulateLaps } from '@/simulator';

import { openNodeConnection } from '../nodeConnection';
import { NodeServices } from '../nodeServices';

const MAX_LOSS_S = 2;
const sensors = { motionHz: 20 };
const DRIVES = [
  {
    mode: 'drag',
    kills: 80,
    simulation: simulate({ seed: 1, sensors, script: [repeat(2, dragRun({ toMps: 30 }))] }),
  },
  {
    mode: 'brake',
    kills: 40,
    simulation: simulate({ seed: 2, sensors, script: [repeat(2, brakeRun(60 * MPS_PER_MPH))] }),
  },
  {
    mode: 'lap',
    kills: 80,
    simulation: simulateLaps({
      seed: 3,
      vehicle: 'kart',
      sensors: { motionHz: 0 },
      course: makeCourse({ seed: 3, kind: 'kart', lengthM: 500 }),
      laps: 3.6,
    }),
  },
];

let folder;
beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'kill-test-'));
  buildSync({
    entryPoints: [join(__dirname, '../recordUntilKilled.ts')],
    outfile: join(folder, 'record.js'),
    bundle: true,
    platform: 'node',
    alias: { 'node-sqlite3-wasm': require.resolve('node-sqlite3-wasm') },
    external: [require.resolve('node-sqlite3-wasm')],
  });
});
afterAll(() => rmSync(folder, { recursive: true }));

/** Records in another process until it is killed, then opens its file as the app would. */
async function recordAndReopen(mode, killAt) {
  const path = join(mkdtempSync(join(folder, 'run-')), 'drives.db');
  const args = [join(folder, 'record.js'), path, join(folder, `${mode}.json`), String(killAt)];
  // Optimising SQLite's code would take longer than these short runs do.
  const { signal, seen } = await new Promise((resolve, reject) =>
    execFile(process.execPath, ['--liftoff-only', ...args], (error, printed) =>
      printed ? resolve({ signal: error?.signal, seen: JSON.parse(printed) }) : reject(error),
    ),
  );

  const counted = new Set(seen.countedIds);
  const sql = openNodeConnection(path);
  const services = new NodeServices(sql, {
    policy: { countZeroToSixty: (id) => counted.add(id) },
  });
  await services.launch();
  const items = (await services.library.driveList(true)).reverse();
  const outcome = {
    ...seen,
    signal,
    counted,
    saveError: services.recorder.getStatus().saveError,
    integrity: await sql.all('PRAGMA integrity_check'),
    unfinished: await sql.all(`SELECT id FROM drives WHERE status <> 'complete'`),
    drives: await Promise.all(items.map(({ id }) => services.library.drive(id, true))),
    traces: await Promise.all(items.map(({ id }) => services.library.trace(id, true))),
  };
  await sql.close();
  return outcome;
}

function checkAgainst(whole, outcome) {
  const safeS = outcome.nowS - MAX_LOSS_S;
  whole.drives.forEach((full, index) => {
    const drive = outcome.drives[index];
    const reached = full.measurements.filter(
      // GPS confirms a stop a second or two after it has happened.
      ({ kind, timeMs }) => full.startS + timeMs / 1000 + (kind === 'brake' ? 2 : 0) < safeS,
    );
    for (const { kind, timeMs } of reached) {
      const kept = drive.measurements.find((measurement) => measurement.kind === kind);
      // A run that is cut short has fewer fixes to be smoothed with.
      expect(Math.abs(kept.timeMs - timeMs)).toBeLessThanOrEqual(drive.recovered ? 250 : 0);
    }
    if (full.mode !== 'lap' || safeS < full.startS + 3) return;

    expect(drive.startS + drive.durationMs / 1000).toBeGreaterThan(safeS);
    expect(outcome.traces[index].samples.at(-1).tMs).toBe(drive.durationMs);
    const finishedLaps = full.laps.filter((lap) => lap.startS + lap.timeMs / 1000 < safeS);
    finishedLaps.forEach((lap, lapIndex) => {
      expect(Math.abs(drive.laps[lapIndex].timeMs - lap.timeMs)).toBeLessThan(250);
      expect(drive.trackName).toBe('Track 1');
    });
  });
}

test.each(DRIVES)(
  'a $mode session killed at $kills seeded points reopens with all but its last 2 s',
  async ({ mode, kills, simulation }) => {
    const readings = simulation.readings.map(roundReading);
    writeFileSync(join(folder, `${mode}.json`), JSON.stringify({ settings: { mode }, readings }));
    const whole = await recordAndReopen(mode, 0);
    expect(whole.drives).toHaveLength(mode === 'lap' ? 1 : 2);
    expect(whole.drives[0][mode === 'lap' ? 'laps' : 'measurements'].length).toBeGreaterThan(0);

    const random = new Random(1, mode);
    const points = Array.from({ length: kills }, () =>
      Math.ceil(random.between(0, whole.diskChanges)),
    );
    let recoveries = 0;
    const worker = async () => {
      for (let killAt; (killAt = points.pop());) {
        const outcome = await recordAndReopen(mode, killAt);
        expect(outcome).toMatchObject({
          signal: 'SIGKILL',
          saveError: null,
          integrity: [{ integrity_check: 'ok' }],
          unfinished: [],
        });
        checkAgainst(whole, outcome);
        const charged = outcome.drives.filter(({ measurements }) =>
          measurements.some(({ kind, valid }) => kind === '0_60' && valid),
        );
        expect([...outcome.counted]).toEqual(charged.map(({ id }) => id));
        if (outcome.drives.at(-1)?.recovered) recoveries++;
      }
    };
    await Promise.all(Array.from({ length: availableParallelism() }, worker));
    expect(recoveries).toBeGreaterThan(kills / 8);
  },
  300_000,
);
