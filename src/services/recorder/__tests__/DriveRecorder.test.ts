import { formatRecording, MAX_RECORDING_BYTES } from '@/engine/recording';
import { replay } from '@/engine/replay';
import { brakeRun, demoDrive, dragRun, repeat, simulate } from '@/simulator';

import { openNodeConnection } from '../../../../tools/storage/nodeConnection';
import { NodeServices, recordingText } from '../../../../tools/storage/nodeServices';

function fileOf(text) {
  const bytes = Buffer.from(text);
  return { sizeBytes: bytes.length, readChunks: () => [bytes] };
}

let sql;
let services;
let recorder;
let library;
let counted;
function start(edges = {}) {
  services = new NodeServices(sql, {
    policy: {
      mayTimeLaps: () => true,
      withholdsNextZeroToSixty: () => false,
      countZeroToSixty: (id) => counted.push(id),
    },
    ...edges,
  });
  ({ recorder, library } = services);
}
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  sql = openNodeConnection();
  counted = [];
  start();
});
afterEach(() => jest.useRealTimers());

describe('from the phone', () => {
  test('ten runs in a row need no touch', async () => {
    const { readings } = simulate({ seed: 1, script: [repeat(10, dragRun({ toMps: 30 }))] });
    await services.sense(readings, { mode: 'drag' });

    const drives = await library.driveList(true);
    expect(drives.map((drive) => drive.headline.kind)).toEqual(Array(10).fill('0_60'));
    expect(counted).toEqual(drives.map((drive) => drive.id).reverse());
    expect(recorder.getFrame().phase).toBe('armed');
  });

  test('a new setting waits for the run’s end, and a new mode ends the drive', async () => {
    const script = [repeat(2, dragRun({ toMps: 30 }))];
    const { readings, truth } = simulate({ seed: 2, script });
    const midRunS = truth.dragRuns({ rollout: false })[0].firstMovementS + 2;
    const midRun = readings.findIndex((reading) => reading.timeS > midRunS);
    await services.sense(readings.slice(0, midRun), { mode: 'drag' });
    await services.record(readings.slice(midRun), { rollout: true });
    const [second, first] = await library.driveList(true);
    expect(await library.drive(first.id, true)).toMatchObject({ rollout: false });
    expect(first.headline.kind).toBe('0_60');
    expect(await library.drive(second.id, true)).toMatchObject({ rollout: true });

    await services.sense(demoDrive('free'), { mode: 'free' });
    recorder.configure({ mode: 'drift' });
    expect(recorder.getStatus()).toMatchObject({ drive: null, lastFinished: { mode: 'free' } });
  });

  test.each(['drag', 'free'])('engine values are saved with a %s drive’s samples', async (mode) => {
    const rpmAt = (speedMps) => Math.round(1000 + 100 * speedMps);
    start({
      engineValues: () => ({
        rpm: rpmAt(recorder.getFrame().speedMps),
        boostKpa: 50,
        coolantC: 90,
        throttlePct: 100,
      }),
    });
    const { samples } = await library.trace(await services.record(demoDrive(mode), { mode }), true);

    const sample = samples[150];
    expect(sample).toMatchObject({ boostKpa: 50, coolantC: 90, throttlePct: 100 });
    expect(Math.abs(sample.rpm - rpmAt(sample.speedMps))).toBeLessThan(200);
  });

  test('Stop on a new track starts no other drive, and the next outing knows the track', async () => {
    const outing = [...demoDrive('lap')];
    const onLastLap = Math.round(outing.length * 0.9);
    await services.sense(outing.slice(0, onLastLap), { mode: 'lap' });
    recorder.stopDrive();
    await services.sense(outing.slice(onLastLap), {});
    expect(recorder.getStatus().drive).toBeNull();

    const laterS = Math.ceil(outing.at(-1).timeS);
    await services.record(
      outing.map((reading) => ({ ...reading, timeS: reading.timeS + laterS })),
      {},
    );
    expect(await library.tracks()).toMatchObject([{ driveCount: 2 }]);
  });

  test('deleting all data throws the drive in progress away too', async () => {
    await services.sense([...demoDrive('free')].slice(0, 1000), { mode: 'free' });
    expect(recorder.getStatus().drive).not.toBeNull();

    await library.deleteAll();
    await services.shutDown();

    expect(await sql.all('SELECT id FROM drives UNION SELECT id FROM readings')).toEqual([]);
  });
});

describe('when storage is full', () => {
  const fill = () => sql.exec('VACUUM; PRAGMA max_page_count = 1');
  const free = () => sql.exec('PRAGMA max_page_count = 100000');

  test('it is shown, timing goes on, and the whole drive is saved once there is room', async () => {
    const readings = [...demoDrive('drag')];
    const expectedId = await services.record(readings, { mode: 'drag' });
    const midRun = readings.findIndex((reading) => reading.timeS > 7);
    await services.sense(readings.slice(0, midRun), {});
    await fill();
    await services.sense(readings.slice(midRun), {});

    const { saveError, lastFinished } = recorder.getStatus();
    const expected = await library.drive(expectedId, true);
    expect(saveError).toContain('Storage is full');
    expect(lastFinished.id).not.toBe(expectedId);
    expect((await library.drive(lastFinished.id, true)).measurements).toEqual(
      expected.measurements,
    );

    await free();
    await jest.advanceTimersByTimeAsync(5000);
    expect(await library.driveList(true)).toHaveLength(2);
    expect(recorder.getStatus().saveError).toBeNull();
    expect(await recordingText(library, lastFinished.id)).toBe(
      await recordingText(library, expectedId),
    );
  });

  test('a drive deleted before it could be saved stays deleted', async () => {
    await services.launch();
    await fill();
    await services.sense(demoDrive('drag'), { mode: 'drag' });
    await library.deleteDrive(recorder.getStatus().lastFinished.id);

    await free();
    await jest.advanceTimersByTimeAsync(5000);
    expect(await library.driveList(true)).toEqual([]);
    expect(recorder.getStatus().saveError).toBeNull();
  });
});

test('a database that will not open at launch is reported, and recovered from later', async () => {
  await services.sense([...demoDrive('free')].slice(0, 1000), { mode: 'free' });
  const openConnection = jest.fn().mockRejectedValueOnce(new Error('busy')).mockResolvedValue(sql);
  start({ openConnection });

  await services.launch();
  expect(recorder.getStatus().saveError).toContain('could not be opened');

  await jest.advanceTimersByTimeAsync(5000);
  await services.launch();
  expect(recorder.getStatus().saveError).toBeNull();
  const [{ id }] = await library.driveList(true);
  expect(await library.drive(id, true)).toMatchObject({ mode: 'free', recovered: true });
});

test('a run that can’t be timed again keeps its route, and holds no other drive back', async () => {
  for (const mode of ['drag', 'free']) {
    start();
    await services.sense(
      [...demoDrive(mode)].filter(({ timeS }) => timeS < 12),
      { mode },
    );
  }
  await sql.run(`UPDATE readings SET packed = 'x' WHERE id = 1`);
  start();
  await services.launch();

  expect(recorder.getStatus().saveError).toBeNull();
  const [free, drag] = await library.driveList(true);
  expect([free.mode, drag.mode]).toEqual(['free', 'drag']);
  expect((await library.trace(drag.id, true)).route.length).toBeGreaterThan(100);
});

test('a recovered drive from a phone with no gyroscope claims no motion', async () => {
  const readings = [...demoDrive('free')].map((reading) =>
    reading.kind === 'motion' ? { ...reading, gx: null, gy: null, gz: null } : reading,
  );
  await services.sense(readings.slice(0, 1000), { mode: 'free' });
  start();
  await services.launch();

  const [{ id }] = await library.driveList(true);
  expect(await library.drive(id, true)).toMatchObject({ recovered: true, motionUse: 'none' });
});

describe('a demo', () => {
  test('belongs to the demo vehicle, costs no run, and hands back to the phone', async () => {
    const { id: vehicleId } = await library.addVehicle({ name: 'A', type: 'car', weightKg: null });
    recorder.configure({ mode: 'drag', vehicleId });
    recorder.startPhone({ motion: true });
    recorder.startDemo();
    await jest.advanceTimersByTimeAsync(4000);
    expect(recorder.getStatus().source).toBe('demo');
    expect(recorder.nowS()).toBeCloseTo(4, 1);

    recorder.setDemoSpeed(16);
    await jest.advanceTimersByTimeAsync(3000);

    expect(recorder.getStatus().source).toBe('phone');
    const [, demoVehicle] = await library.vehicles();
    expect(demoVehicle.isDemo).toBe(true);
    expect(await library.driveList(true)).toMatchObject([
      { origin: 'demo', vehicleId: demoVehicle.id, headline: { kind: '0_60' } },
    ]);
    expect((await library.bests(vehicleId, null, true)).measurements).toEqual([]);
    expect(counted).toEqual([]);
  });

  test('keeps its track apart from a real one at the same place', async () => {
    recorder.configure({ mode: 'lap' });
    for (let visit = 0; visit < 2; visit++) {
      recorder.startDemo();
      recorder.setDemoSpeed(16);
      await jest.advanceTimersByTimeAsync(15_000);
    }
    await services.record(demoDrive('lap'), {});

    expect(await library.tracks()).toMatchObject([
      { name: 'Track 1', isDemo: false, driveCount: 1 },
      { name: 'Demo track 1', isDemo: true, driveCount: 2 },
    ]);
  });
});

describe('an opened recording', () => {
  const threeRuns = simulate({ seed: 3, script: [repeat(3, dragRun({ toMps: 30 }))] }).readings;

  test('gives the engine’s own results in the cockpit’s mode, and counts as real', async () => {
    const statuses = [];
    recorder.subscribeStatus(() => statuses.push(recorder.getStatus()));

    expect(await recorder.openRecording(fileOf(formatRecording(threeRuns)))).toBe(3);

    const items = (await library.driveList(true)).reverse();
    const drives = await Promise.all(items.map(({ id }) => library.drive(id, true)));
    expect(drives).toMatchObject(
      replay(threeRuns, { mode: 'drag' }).drives.map(({ measurements }) => ({
        origin: 'file',
        measurements,
      })),
    );
    expect(counted).toHaveLength(3);
    expect(statuses.filter((status) => status.lastFinished)).toMatchObject([
      { source: null, importProgress: null, lastFinished: { id: items[2].id } },
    ]);
  });

  test('is timed in the mode and with the settings that it names', async () => {
    const { readings } = simulate({ seed: 4, script: [brakeRun(20)] });
    const text = formatRecording(readings, { mode: 'brake', entrySpeedMps: 20 });
    await recorder.openRecording(fileOf(text));

    expect(await library.driveList(true)).toMatchObject([
      { mode: 'brake', headline: { kind: 'brake', entrySpeedMps: 20 } },
    ]);
  });

  test('keeps all before a cut-off last line, and its drives name that line', async () => {
    const lines = formatRecording(threeRuns).trimEnd().split('\n');
    const whole = lines.join('\n');
    const cut = whole.slice(0, whole.lastIndexOf(','));
    const cutOffLineOf = async (text) => {
      expect(await recorder.openRecording(fileOf(text))).toBe(3);
      return (await library.drive(recorder.getStatus().lastFinished.id, true)).cutOffLine;
    };

    expect(await cutOffLineOf(cut)).toBe(lines.length);
    expect(await cutOffLineOf(whole)).toBeNull();
  });

  test('saves and counts nothing if a late line is faulty', async () => {
    const lines = formatRecording(threeRuns).split('\n');
    lines[lines.length - 10] = 'oops,,,,,,,1,2,3,4,5,6';

    await expect(recorder.openRecording(fileOf(lines.join('\n')))).rejects.toThrow(
      String(lines.length - 9),
    );
    expect(await library.driveList(true)).toEqual([]);
    expect(counted).toEqual([]);
    expect(recorder.getStatus()).toMatchObject({ source: null, importProgress: null });
  });

  test('is refused unread if it is too large', async () => {
    const read = jest.fn();
    const file = {
      sizeBytes: MAX_RECORDING_BYTES + 1,
      *readChunks() {
        yield read();
      },
    };

    await expect(recorder.openRecording(file)).rejects.toThrow('MB');
    expect(read).not.toHaveBeenCalled();
  });

  test('shows its progress, and Stop leaves no half of a drive', async () => {
    jest.useRealTimers();
    const shares = [];
    recorder.subscribeStatus(() => {
      const { importProgress } = recorder.getStatus();
      if (importProgress !== null) shares.push(importProgress);
      if (importProgress > 0.4) recorder.stopDrive();
    });
    const text = formatRecording([...demoDrive('lap')], { mode: 'lap' });

    expect(await recorder.openRecording(fileOf(text))).toBe(0);

    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    await services.shutDown();
    expect(await sql.all('SELECT id FROM drives')).toEqual([]);
  });
});
