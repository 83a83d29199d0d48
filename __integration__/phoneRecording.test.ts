import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { parseRecording } from '@/engine/recording';
import { replay } from '@/engine/replay';
import { MPS_PER_MPH } from '@/engine/units';
import { createDataServices } from '@/services/recorder/createDataServices';
import { registerLocationTask } from '@/services/sensors/locationTask';
import { pickRecording } from '@/services/sensors/pickRecording';
import { brakeRun, demoSimulation, dragRun, repeat, simulate, wait } from '@/simulator';

import { recordingText } from '../tools/storage/nodeServices';
import { fakePhone, GEOID_HEIGHT_M } from './support/fakePhone';

const PRO = {
  mayTimeLaps: () => true,
  withholdsNextZeroToSixty: () => false,
  countZeroToSixty() {},
};
const parked = (seconds) =>
  simulate({ seed: 1, sensors: { motionHz: 0 }, script: [wait(seconds)] }).readings;

let services;
let recorder;
let library;

async function switchOn(settings, motion = true) {
  recorder.configure(settings);
  recorder.startPhone({ motion });
  await jest.advanceTimersByTimeAsync(0);
}

const lastDrive = () => library.drive(recorder.getStatus().lastFinished.id, true);

describe.each(['ios', 'android'])('on %s', (system) => {
  beforeEach(async () => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', system);
    fakePhone.reset();
    registerLocationTask();
    services = createDataServices(PRO);
    ({ recorder, library } = services);
    await services.launch();
  });
  afterEach(async () => {
    await services.shutDown();
    jest.restoreAllMocks();
    jest.useRealTimers();
  });

  test('the sensors’ signs and clocks give the drive’s own G and times', async () => {
    // Android's fixes can carry satellite time, whatever the phone's clock says.
    fakePhone.satelliteOffsetMs = system === 'android' ? -47_000 : 0;
    const { readings } = demoSimulation('drag');
    await switchOn({ mode: 'drag' });
    await fakePhone.drive(readings);

    const drive = await lastDrive();
    const [direct] = replay(readings, { mode: 'drag' }).drives;
    expect(drive).toMatchObject({ origin: 'phone', motionUse: 'full', invalidReason: null });
    expect(drive.peaks.launchG).toBeCloseTo(direct.peaks.launchG, 1);
    expect(drive.measurements).toHaveLength(6);
    drive.measurements.forEach(({ timeMs }, index) => {
      expect(Math.abs(timeMs - direct.measurements[index].timeMs)).toBeLessThan(40);
    });
  });

  test('a right turn is to the right', async () => {
    const { readings, truth } = demoSimulation('drift');
    await switchOn({ mode: 'drift' });
    const pairs = [];
    const look = (timeS) => () => pairs.push([recorder.getFrame().latG, truth.stateAt(timeS).latG]);
    await fakePhone.drive(readings, { 13: look(13), 20: look(20) });

    expect(pairs.map(([, trueG]) => Math.sign(trueG))).toEqual([1, -1]);
    pairs.forEach(([shownG, trueG]) => expect(Math.abs(shownG - trueG)).toBeLessThan(0.2));
  });

  test('laps go on from foreground to locked and back, with no fix lost or doubled', async () => {
    fakePhone.lockedBatchSize = 3;
    const { readings } = demoSimulation('lap');
    await switchOn({ mode: 'lap' });
    await fakePhone.drive(readings, { 50: fakePhone.lock, 100: fakePhone.unlock });
    recorder.stopDrive();

    const drive = await lastDrive();
    const sent = readings.filter(({ kind }) => kind === 'fix');
    const stored = parseRecording(await recordingText(library, drive.id))
      .readings.filter(({ kind }) => kind === 'fix')
      .sort((a, b) => a.timeS - b.timeS);
    expect(stored).toHaveLength(sent.length);
    stored.slice(10).forEach((fix, index) => {
      const original = sent[index + 10];
      expect(fix.timeS - stored[10].timeS).toBeCloseTo(original.timeS - sent[10].timeS, 2);
      expect(fix.altM).toBeCloseTo(original.altM + (system === 'ios' ? GEOID_HEIGHT_M : 0), 1);
    });
    expect(drive.motionUse).toBe(system === 'android' ? 'partial' : 'full');
    const [direct] = replay(readings, { mode: 'lap' }).drives;
    expect(drive.laps).toHaveLength(direct.laps.length);
    drive.laps.forEach((lap, index) => {
      expect(Math.abs(lap.timeMs - direct.laps[index].timeMs)).toBeLessThan(150);
    });
    expect(fakePhone.taskStarts).toBe(1);
  });

  test.each([
    ['drag', true, dragRun({ toMps: 35 })],
    ['drag', false, dragRun({ toMps: 35 })],
    ['brake', true, brakeRun(50 * MPS_PER_MPH)],
    ['brake', false, brakeRun(50 * MPS_PER_MPH)],
  ])('an exported %s drive (motion: %s) opens with the same results', async (mode, motion, run) => {
    const { readings, truth } = simulate({ seed: 7, script: [wait(40), repeat(2, run)] });
    await switchOn({ mode, rollout: true, entrySpeedMps: 50 * MPS_PER_MPH }, motion);
    const launchS = truth.dragRuns({ rollout: false })[1].firstMovementS;
    await fakePhone.drive(readings, {
      [launchS - 2]: () => recorder.setGreenLight(recorder.nowS() + 1.7),
    });
    const items = await library.driveList(true);
    expect(items).toHaveLength(2);
    const kinds = (await lastDrive()).measurements.map(({ kind }) => kind);
    expect(kinds).toContain(mode === 'drag' ? 'reaction' : 'brake');

    recorder.configure({ mode: 'free', rollout: false, entrySpeedMps: 10 });
    for (const { id } of items) {
      const { measurements, slopePct, invalidReason } = await library.drive(id, true);
      fakePhone.choose(await recordingText(library, id));

      expect(await pickRecording(recorder.openRecording)).toBe(1);
      expect(new File(fakePhone.pickedUri).exists).toBe(false);
      expect(await lastDrive()).toMatchObject({
        origin: 'file',
        measurements,
        slopePct,
        invalidReason,
      });
    }
  });

  test('with motion refused, the sensors are never started', async () => {
    await switchOn({ mode: 'drag' }, false);
    expect(fakePhone.accelerometer.size + fakePhone.gyroscope.size).toBe(0);
    await fakePhone.drive(demoSimulation('drag').readings);

    expect(await lastDrive()).toMatchObject({ motionUse: 'none', peaks: null });
  });

  test('location that is switched off is reported, and resumes by itself', async () => {
    await switchOn({ mode: 'drag' });
    const seen = [];
    const look = () => seen.push([recorder.getFrame().phase, recorder.getStatus().sourceError]);
    await fakePhone.drive(parked(45), {
      9: look,
      10: () => {
        fakePhone.isLocationOn = false;
        fakePhone.taskOptions = null;
        fakePhone.failWatchers();
      },
      24: look,
      25: () => (fakePhone.isLocationOn = true),
      43: look,
    });

    expect(seen).toEqual([
      ['armed', null],
      ['waiting_for_gps', expect.stringContaining('switched off')],
      ['armed', null],
    ]);
    expect(fakePhone.watchers.size).toBe(1);
    expect(fakePhone.taskOptions).not.toBeNull();
  });

  test('an error from the location task is passed over', async () => {
    await switchOn({ mode: 'drag' });
    const error = { code: 0, message: 'kCLErrorDomain' };

    await expect(fakePhone.task({ data: {}, error })).resolves.toBeUndefined();
    expect(fakePhone.isGpsRunning).toBe(true);
  });

  describe('GPS goes off', () => {
    test('when the phone is stopped, even while it is still starting', async () => {
      for (let ticks = 0; ticks < 12; ticks++) {
        recorder.startPhone({ motion: true });
        for (let tick = 0; tick < ticks; tick++) await Promise.resolve();
        recorder.stopPhone();
        await jest.advanceTimersByTimeAsync(0);

        expect(fakePhone.isGpsRunning).toBe(false);
        expect(fakePhone.accelerometer.size).toBe(0);
      }
    });

    test.each([
      ['before', { 15: () => recorder.stopDrive(), 16: fakePhone.lock }],
      ['after', { 15: fakePhone.lock, 16: () => recorder.stopDrive() }],
    ])('with the screen if Stop comes %s locking, and returns with it', async (_when, events) => {
      await switchOn({ mode: 'free' });
      await fakePhone.drive(demoSimulation('free').readings, events);
      expect(fakePhone.isGpsRunning).toBe(false);
      expect(await library.driveList(true)).toHaveLength(1);

      fakePhone.unlock();
      await jest.advanceTimersByTimeAsync(0);
      expect(fakePhone.isGpsRunning).toBe(true);
    });

    test('after five minutes locked with no drive', async () => {
      await switchOn({ mode: 'drag' });
      fakePhone.lock();
      await fakePhone.drive(parked(290));
      expect(fakePhone.isGpsRunning).toBe(true);
      await fakePhone.drive(parked(20));
      expect(fakePhone.isGpsRunning).toBe(false);
    });

    test('at launch, if a killed app left it running', async () => {
      fakePhone.taskOptions = {};
      registerLocationTask();
      await jest.advanceTimersByTimeAsync(0);

      expect(fakePhone.isGpsRunning).toBe(false);
    });
  });
});
