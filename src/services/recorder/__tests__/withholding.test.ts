import { MPS_PER_MPH } from '@/engine/units';
import { demoDrive, dragRun, repeat, simulate } from '@/simulator';

import { openNodeConnection } from '../../../../tools/storage/nodeConnection';
import { NodeServices, recordingText } from '../../../../tools/storage/nodeServices';

function setUp({ runsLeft, mayTimeLaps = () => false }) {
  const counted = new Set();
  const services = new NodeServices(openNodeConnection(), {
    policy: {
      mayTimeLaps,
      withholdsNextZeroToSixty: () => counted.size >= runsLeft,
      countZeroToSixty: (id) => counted.add(id),
    },
  });
  const frames = [];
  services.recorder.subscribeFrames((frame) => frame && frames.push(frame));
  return { services, library: services.library, counted, frames };
}

/** Every value, however deep, whose name says that it is a number of milliseconds. */
const timesIn = (value, name = '') =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, inner]) => timesIn(inner, key))
    : /ms$/i.test(name) && value !== null
      ? [value]
      : [];

describe.each([
  ['a run to the quarter mile', () => demoDrive('drag')],
  [
    'a run that lifts just past 60 mph',
    () => simulate({ seed: 4, script: [dragRun({ toMps: 62 * MPS_PER_MPH })] }).readings,
  ],
  [
    'a slow car that passes the eighth at about 60 mph',
    () =>
      simulate({ seed: 5, vehicle: 'hatch', tuning: { powerWPerKg: 48 }, script: [dragRun()] })
        .readings,
  ],
])('past the allowance, %s', (_name, readings) => {
  test('shows no time near its 0-60 anywhere, until Pro shows everything', async () => {
    const { services, library, frames, counted } = setUp({ runsLeft: 0 });
    const { id: vehicleId } = await library.addVehicle({ name: 'A', type: 'car', weightKg: null });
    const id = await services.record(readings(), { mode: 'drag', vehicleId });

    const whole = await library.drive(id, true);
    const sixty = whole.measurements.find(({ kind }) => kind === '0_60');
    expect(whole.withheld).toBe(false);
    expect((await library.trace(id, true)).samples.length).toBeGreaterThan(50);
    expect(await recordingText(library, id)).toContain('time_s');
    expect(timesIn(await library.bests(vehicleId, null, true))).toContain(sixty.timeMs);

    const shown = {
      status: services.recorder.getStatus(),
      list: await library.driveList(false),
      drive: await library.drive(id, false),
      trace: await library.trace(id, false),
      bests: await library.bests(vehicleId, null, false),
      frames,
    };
    expect(timesIn(shown).filter((ms) => Math.abs(ms / sixty.timeMs - 1) < 0.2)).toEqual([]);
    expect(frames.filter((frame) => frame.run)).toEqual([]);
    expect(shown.drive.withheld).toBe(true);
    expect(shown.drive.measurements.find(({ kind }) => kind === '0_30').timeMs).toBeGreaterThan(0);
    expect(shown.trace.route.length).toBeGreaterThan(5);
    await expect(library.recordingParts(id, false)).rejects.toThrow('needs Pro');
    expect(counted.size).toBe(0);
  });
});

test('the allowance runs out between two runs of one session', async () => {
  const { services, library, counted } = setUp({ runsLeft: 2 });
  const script = [
    dragRun({ toMps: 18 }),
    repeat(3, dragRun({ toMps: 30 })),
    dragRun({ toMps: 18 }),
  ];
  await services.record(simulate({ seed: 6, script }).readings, { mode: 'drag' });

  const drives = (await library.driveList(false)).reverse();
  expect(drives.map((drive) => drive.withheld)).toEqual([false, false, false, true, false]);
  expect([...counted]).toEqual([drives[1].id, drives[2].id]);
});

test('a free user’s laps are stored unseen, and show with Pro', async () => {
  const { services, library, frames } = setUp({ runsLeft: 5 });
  const id = await services.record(demoDrive('bike'), { mode: 'bike' });

  expect(frames.filter((frame) => frame.lap)).toEqual([]);
  expect(services.recorder.getStatus().lastFinished.laps).toEqual([]);
  expect((await library.drive(id, false)).laps).toEqual([]);
  expect(await library.driveList(false)).toMatchObject([{ bestLapMs: null }]);
  expect((await library.drive(id, true)).laps).toHaveLength(2);
});

test('Pro expiring during a drive does not take its live laps away', async () => {
  let isPro = true;
  const { services, frames } = setUp({ runsLeft: 5, mayTimeLaps: () => isPro });
  const readings = [...demoDrive('lap')];
  await services.sense(readings.splice(0, readings.length / 2), { mode: 'lap' });
  isPro = false;
  await services.record(readings, {});

  expect(frames.at(-1).lap).not.toBeNull();
  expect(services.recorder.getStatus().lastFinished.laps).toHaveLength(2);
});

test('a free user sees the laps of a demo, whatever the cockpit’s mode', async () => {
  jest.useFakeTimers();
  const { services, library, frames } = setUp({ runsLeft: 5 });
  const { recorder } = services;
  recorder.startDemo('lap');
  recorder.setDemoSpeed(16);
  expect(recorder.getStatus().demoMode).toBe('lap');
  await jest.advanceTimersByTimeAsync(15_000);
  jest.useRealTimers();

  const { lastFinished, demoMode } = recorder.getStatus();
  expect(demoMode).toBeNull();
  expect(frames.some((frame) => frame.lap)).toBe(true);
  expect(lastFinished.laps).toHaveLength(2);
  expect((await library.drive(lastFinished.id, false)).laps).toEqual(lastFinished.laps);
  expect(await library.driveList(false)).toMatchObject([{ mode: 'lap', lapCount: 2 }]);
});
