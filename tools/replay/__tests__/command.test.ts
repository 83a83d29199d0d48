import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { MAX_RECORDING_BYTES, formatRecording } from '@/engine/recording';
import { replay } from '@/engine/replay';
import { MPS_PER_MPH } from '@/engine/units';
import { demoSimulation, missingFixes, simulate, wait, withFaults } from '@/simulator';

import { runReplay } from '../command';

const folder = mkdtempSync(join(tmpdir(), 'replay-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

function save(name: string, text: string) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

async function run(...args: string[]) {
  const [out, errors]: string[][] = [[], []];
  const exitCode = await runReplay(args, {
    log: (line) => out.push(line),
    error: (line) => errors.push(line),
  });
  return { exitCode, out: out.join('\n'), errors: errors.join('\n') };
}

const jsonOf = async (...args: string[]) => JSON.parse((await run('--json', ...args)).out);

const drag = demoSimulation('drag');
const dragText = formatRecording(drag.readings);
const dragFile = save('drag.csv', dragText);
const lapFile = save('lap.csv', formatRecording(demoSimulation('lap').readings, { mode: 'lap' }));
const brakeFile = save('brake.csv', formatRecording(demoSimulation('brake').readings));

describe('--json', () => {
  test('holds the engine’s own results, and frames only with --live', async () => {
    const expected = replay(drag.readings, { mode: 'drag' });
    const printed = await jsonOf('--mode', 'drag', dragFile);
    expect(printed).toEqual({ drives: [expect.objectContaining({ sfLine: null, laps: [] })] });
    expect(printed.drives[0].measurements).toEqual(expected.drives[0].measurements);

    const { live } = await jsonOf('--live', '--mode', 'drag', dragFile);
    const { timeS, speedMps, longG, latG } = expected.live[200];
    expect(live).toHaveLength(expected.live.length);
    expect(live[200]).toMatchObject({ timeS, speedMps, longG, latG, leanDeg: null, gapMs: null });
  });

  test('holds the line, the laps and the live gap', async () => {
    const { drives, live } = await jsonOf('--live', lapFile);
    expect(Object.keys(drives[0].sfLine).sort()).toEqual(['lat1', 'lat2', 'lon1', 'lon2']);
    expect(drives[0].laps).toMatchObject([{ index: 2 }, { index: 3 }]);
    expect(live).toContainEqual(expect.objectContaining({ gapMs: expect.any(Number) }));
  });

  test('keeps one line for each file, also for a bad one', async () => {
    const bad = save('bad.csv', dragText.replace(/\n[^,]*/, '\nsoon'));
    const { exitCode, out, errors } = await run(
      '--json',
      '--mode',
      'drag',
      dragFile,
      bad,
      dragFile,
    );
    const [first, second, third] = out.split('\n');
    const problem = 'Line 2: time_s is "soon", which is not a number.';
    expect(exitCode).toBe(1);
    expect(errors).toBe(`${bad}: ${problem}`);
    expect(JSON.parse(second)).toEqual({ error: problem });
    expect(third).toBe(first);
  });
});

describe('settings', () => {
  test('come from the file, and flags win', async () => {
    const greenLightS = drag.truth.dragRuns()[0].firstMovementS - 0.4;
    const named = save(
      'named.csv',
      formatRecording(drag.readings, { mode: 'drag', rollout: true, greenLightS }),
    );
    const timeOf = async (kind: string, ...args: string[]) =>
      (await jsonOf(...args)).drives[0].measurements.find(
        (measurement: { kind: string }) => measurement.kind === kind,
      ).timeMs;
    const plainMs = await timeOf('0_60', '--mode', 'drag', dragFile);
    const rolloutMs = await timeOf('0_60', '--mode', 'drag', '--rollout', dragFile);
    expect(rolloutMs).toBeLessThan(plainMs - 200);
    expect(await timeOf('0_60', named)).toBe(rolloutMs);
    expect(await timeOf('0_60', '--no-rollout', named)).toBe(plainMs);
    expect((await timeOf('reaction', '--no-rollout', named)) / 1000).toBeCloseTo(0.4, 1);
    expect((await jsonOf('--mode', 'free', named)).drives[0].mode).toBe('free');
  });

  test('include the entry speed', async () => {
    const { drives } = await jsonOf('--mode', 'brake', '--entry-mph', '40', brakeFile);
    expect(drives[0].measurements[0].entrySpeedMps).toBeCloseTo(40 * MPS_PER_MPH);
  });
});

describe('the slip', () => {
  test('has times with bands, traps, splits and the estimate note', async () => {
    const { exitCode, out } = await run('--mode', 'drag', dragFile);
    expect(exitCode).toBe(0);
    expect(out).toMatch(/1\/4 mile +1\d\.\d\d s +±0\.\d\d s +Trap 1\d\d\.\d mph/);
    expect(out).toMatch(/0–70 mph +\d\.\d\d s/);
    expect(out).toContain('Values are estimates');
  });

  test('gives a braking distance in feet or metres', async () => {
    expect((await run('--mode', 'brake', brakeFile)).out).toMatch(/1\d\d\.\d ft ±.*From 60 mph/);
    expect((await run('--mode', 'brake', '--metric', brakeFile)).out).toMatch(/3\d\.\d m ±/);
  });

  test('lists laps with their sectors and the best', async () => {
    const { out } = await run(lapFile);
    expect(out).toMatch(/Lap [23] +\d\d\.\d\d +Best( +\d+\.\d\d){3}\n/);
    expect(out).toMatch(/Lap [23] +\d\d\.\d\d +\+\d\.\d\d/);
  });

  test('says why a run is inaccurate', async () => {
    const damaged = withFaults(drag.readings, missingFixes({ fromS: 7, toS: 10 }));
    const { out } = await run('--mode', 'drag', save('gap.csv', formatRecording(damaged)));
    expect(out).toContain('Inaccurate: GPS dropped out');
  });

  test('says when there was nothing to time', async () => {
    const parked = formatRecording(simulate({ seed: 1, script: [wait(10)] }).readings);
    const { out } = await run('--mode', 'drag', save('parked.csv', parked));
    expect(out).toContain('nothing to time in Drag mode');
  });

  test('is printed for a cut-off file, with a warning', async () => {
    const cut = save('cut.csv', dragText.slice(0, -70));
    const { exitCode, out, errors } = await run('--mode', 'drag', cut);
    expect(exitCode).toBe(0);
    expect(out).toContain('0–60 mph');
    expect(errors).toContain(`Line ${drag.readings.length + 1} is cut off`);
  });
});

test.each([
  [[], 'Name at least one recording.'],
  [['--mode', 'rally', 'a.csv'], '--mode is "rally"'],
  [['--entry-mph', 'fast', 'a.csv'], '--entry-mph is "fast"'],
  [['--live', 'a.csv'], '--live needs --json.'],
  [['--quick', 'a.csv'], "Unknown option '--quick'"],
])('%j gets the usage', async (args, problem) => {
  const { exitCode, errors } = await run(...args);
  expect(exitCode).toBe(2);
  expect(errors).toContain(problem);
  expect(errors).toContain('Usage:');
});

test('a file that is missing, a folder, too large or without a mode gets its reason', async () => {
  const huge = save('huge.csv', '');
  truncateSync(huge, MAX_RECORDING_BYTES + 1);
  const { exitCode, errors } = await run(join(folder, 'none.csv'), folder, huge, dragFile);
  expect(exitCode).toBe(1);
  expect(errors.split('\n')).toEqual(
    ['no such file', 'a folder', 'over 400 MB', '--mode'].map((cause) =>
      expect.stringContaining(cause),
    ),
  );
});

test('npm runs it, finds files from where it was typed, and passes the exit code on', () => {
  const prefix = ['--prefix', join(__dirname, '../../..')];
  const args = [...prefix, 'run', '--silent', 'replay', '--', '--json', 'lap.csv', 'none.csv'];
  const { status, stdout } = spawnSync('npm', args, { cwd: folder, encoding: 'utf8' });
  expect(JSON.parse(stdout.split('\n')[0]).drives).toHaveLength(1);
  expect(status).toBe(1);
});
