import { act, screen, within } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';

import { formatRecording } from '@/engine/recording';
import { METRES_PER_FOOT, MPS_PER_MPH } from '@/engine/units';
import { demoDrive, demoSimulation, missingFixes, simulate, wait, withFaults } from '@/simulator';

import { drive, goBack, launchApp, openTab, press, settle } from './support/app';
import { fakePhone } from './support/fakePhone';
import { fakeStorage } from './support/fakeStorage';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(),
}));

const shown = (name) => screen.getByTestId(`cockpit-${name}`);
const rows = (table) => fakeStorage.sql.all(`SELECT * FROM ${table}`, []);

async function runDemo(lengthS) {
  await press('Run demo');
  expect(screen.getByText('Demo drive')).toBeOnTheScreen();
  await press('Speed up demo');
  await press('Speed up demo');
  await settle((lengthS / 16) * 1000);
}

test('acceptance 2: a demo launch to 100 mph gives a slip with splits and a History entry', async () => {
  await launchApp();
  await press('Drag', 'radio');
  await runDemo(40);

  const slip = within(screen.getByTestId('slip'));
  for (const mark of ['0–30 mph', '0–60 mph', '0–100 mph', '0–40 mph', '0–90 mph']) {
    expect(slip.getAllByText(mark).length).toBeGreaterThan(0);
  }
  expect(screen.getByTestId('slip-headline')).toHaveTextContent(/\d\.\d\d/);
  await goBack();
  expect(shown('first')).toHaveTextContent('–');
  expect(screen.getByText('5 free 0–60 runs left')).toBeOnTheScreen();
  await openTab('History');
  expect(screen.getAllByTestId('drive')).toHaveLength(1);
});

test('acceptance 5: three laps find the line on the first and list the other two', async () => {
  await launchApp({ pro: true });
  await press('Lap', 'radio');
  await drive(demoDrive('lap'), {
    20: () => expect(shown('advice')).toHaveTextContent('Looking for the start line'),
    75: () => expect(screen.getByText('Lap 2')).toBeOnTheScreen(),
    120: () => {
      expect(screen.getByText('Lap 3')).toBeOnTheScreen();
      expect(shown('second')).toHaveTextContent(/^[+−]?\d\.\d\d$/);
      expect(shown('sector-3')).toHaveTextContent(/^\d\d\.\d\d$/);
      expect(screen.getByRole('radio', { name: 'Drag' })).toBeDisabled();
    },
  });
  await press('Stop');

  expect(screen.getAllByTestId(/^lap-\d/).map(({ props }) => props.testID)).toEqual([
    'lap-2',
    'lap-3',
  ]);
  const laps = ['lap-2', 'lap-3'].map((id) => within(screen.getByTestId(id)));
  for (const lap of laps) expect(lap.getAllByText(/^S[123] \d/)).toHaveLength(3);
  const times = laps.map((lap) => Number(lap.getByTestId('lap-time').props.children));
  expect(laps.map((lap) => lap.queryByText('Best') !== null)).toEqual(
    times.map((time) => time === Math.min(...times)),
  );
});

test('acceptance 7: a stop from 60 mph shows its distance in feet and stores it', async () => {
  await launchApp({ settings: { entrySpeedMps: 30 * MPS_PER_MPH } });
  await press('Brake', 'radio');
  await press(/Choose entry speed/);
  await press('60 mph', 'radio');
  const stop = demoSimulation('brake');
  await drive(stop.readings);

  const [stored] = await rows('measurements');
  const [truth] = stop.truth.brakeRuns(60 * MPS_PER_MPH);
  expect(stored.entry_speed_mps).toBeCloseTo(60 * MPS_PER_MPH);
  expect(Math.abs(stored.distance_m - truth.distanceM)).toBeLessThan(1);
  const feet = (stored.distance_m / METRES_PER_FOOT).toFixed(1);
  expect(screen.getByTestId('slip-headline')).toHaveTextContent(`${feet} ft`, { exact: false });
});

test('acceptance 8: with location denied, a card links to settings and nothing records', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await launchApp({ phone: { location: 'denied' } });
  expect(screen.getByText('Location required')).toBeOnTheScreen();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  await drive(demoDrive('drag'));
  expect(fakePhone.isGpsRunning).toBe(false);
  expect(shown('state')).toHaveTextContent('Not timing');
  expect(await rows('drives')).toEqual([]);
});

test('a demo runs with location denied, and can be ended', async () => {
  await launchApp({ phone: { location: 'denied' }, settings: { mode: 'free' } });
  await press('Run demo');
  await settle(3000);
  expect(shown('state')).toHaveTextContent('Armed');
  await press('End demo');
  expect(screen.getByText('Location required')).toBeOnTheScreen();
});

test('the state is said in words from the first fix to a lost one', async () => {
  await launchApp();
  expect(shown('state')).toHaveTextContent('Waiting for GPS');
  await drive(withFaults([...demoDrive('drag')], missingFixes({ fromS: 9, toS: 11.5 })), {
    4: () => {
      expect(shown('state')).toHaveTextContent('Armed');
      expect(shown('gps')).toHaveTextContent(/^GPS (good|fair) ±\d+ ft$/);
    },
    7: () => expect(shown('state')).toHaveTextContent('Recording'),
    13: () => {
      expect(shown('state')).toHaveTextContent('Inaccurate');
      expect(shown('advice')).toHaveTextContent(/GPS dropped out/);
    },
  });
});

test('a failed save is shown while timing goes on', async () => {
  await launchApp({ settings: { mode: 'free' } });
  fakeStorage.writeError = new Error('database or disk is full');
  await drive(demoDrive('free'), {
    12: () => {
      expect(shown('state')).toHaveTextContent('Not saving');
      expect(Number(shown('speed').props.children)).toBeGreaterThan(20);
      fakeStorage.writeError = null;
    },
    25: () => expect(shown('state')).toHaveTextContent('Recording'),
  });
});

test('Calibrate starts again, and with motion denied G is unavailable', async () => {
  const standing = () => simulate({ seed: 1, script: [wait(5)] }).readings;
  await launchApp();
  await drive(standing());
  expect(screen.getByTestId('g-dot')).toBeOnTheScreen();
  await press('Calibrate');
  await drive(standing(), { 1.5: () => expect(screen.getByText('Calibrating')).toBeOnTheScreen() });
  expect(screen.getByTestId('g-dot')).toBeOnTheScreen();

  await launchApp({ phone: { motion: 'denied' } });
  await drive(standing());
  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Calibrate' })).toBeDisabled();
});

test('the screen is kept awake for the cockpit and its slip, and not for other tabs', async () => {
  await launchApp();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  deactivateKeepAwake.mockClear();
  await runDemo(40);
  expect(screen.getByTestId('slip')).toBeOnTheScreen();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await goBack();
  await openTab('History');
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('the chosen vehicle gets the drive, whose time stays on show', async () => {
  const { data, queryClient } = await launchApp();
  const kart = await data.library.addVehicle({ name: 'Kart 7', type: 'kart', weightKg: null });
  await act(() => queryClient.invalidateQueries());
  await press(/Choose vehicle/);
  await press('Kart 7', 'radio');
  expect(screen.getByText('2.0 g', { includeHiddenElements: true })).toBeOnTheScreen();
  await drive(demoDrive('drag'));
  expect(await rows('drives')).toMatchObject([{ vehicle_id: kart.id }]);
  await goBack();
  expect(shown('first')).toHaveTextContent(/^\d\.\d\d$/);
});

test('a recording opens on its slip, and any other file says why not', async () => {
  await launchApp();
  await press('More');
  fakePhone.choose('Dear diary');
  await press('Open recording');
  expect(screen.getByRole('alert')).toHaveTextContent(/time_s/);

  fakePhone.choose(formatRecording(simulate({ seed: 1, script: [wait(5)] }).readings, {}));
  await press('Open recording');
  await settle(500);
  expect(screen.getByRole('alert')).toHaveTextContent(/holds no drive/);

  fakePhone.choose(formatRecording([...demoDrive('drag')], {}));
  await press('Open recording');
  await settle(500);
  expect(screen.getByTestId('slip')).toBeOnTheScreen();
});

test('the gallery sets a look for Pro, and opens the paywall without it', async () => {
  const chooseLook = async () => {
    await press('More');
    await press('Choose design');
    await press(/^Ember/, 'radio');
    await press(/^Big speed/, 'radio');
  };
  const free = await launchApp();
  await chooseLook();
  expect(screen.getByTestId('paywall')).toBeOnTheScreen();
  expect(free.store.getState().settings).toMatchObject({ designId: 'standard', schemeIndex: 0 });

  const pro = await launchApp({ pro: true });
  await chooseLook();
  await goBack();
  expect(pro.store.getState().settings).toMatchObject({ designId: 'big-speed', schemeIndex: 2 });
  expect(screen.queryByTestId('g-meter')).toBeNull();
});
