import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/lib/settings';

import { drive, goBack, launchApp, openSettings, openTab, press, restartApp } from './support/app';
import { shortRuns } from './support/runs';

it('applies each setting to the next run, and keeps it through a restart', async () => {
  await launchApp();
  await openSettings();
  await press('km/h', 'radio');
  await press('m, kg', 'radio');
  await press('Rollout (1 ft)', 'switch');
  await press('Low', 'radio');

  const { data } = await restartApp();
  await drive(shortRuns().readings);
  expect(data.recorder.getStatus().lastFinished).toMatchObject({
    rollout: true,
    sensitivity: 'low',
  });
  expect(screen.getByTestId('slip')).toHaveTextContent(/0–100 km\/h/);
  expect(screen.getByTestId('slip')).toHaveTextContent(/Distance\d+ m/);
});

it.each([
  ['Cockpit designs', /designs/i],
  ['Tracks', 'Tracks'],
  ['OBD2 engine data', /OBD/],
  ['Safety guidance', 'Safety guidance'],
])('opens %s', async (link, title) => {
  await launchApp();
  await openSettings();
  await press(link);
  expect(screen.queryByTestId('settings')).toBeNull();
  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(title);
});

it('deletes all data only once confirmed, and keeps Pro', async () => {
  const { data, store } = await launchApp({ pro: true, settings: { rollout: true } });
  await data.library.addVehicle({ name: 'Kart', type: 'kart', weightKg: null });
  await drive(shortRuns().readings);
  await goBack();
  await openSettings();
  await press('Delete all data');
  await press('Cancel');
  expect(await data.library.driveList(true)).toHaveLength(1);

  await press('Delete all data');
  await press('Delete everything');
  expect(screen.getByText('Before you drive')).toBeVisible();
  expect(await data.library.driveList(true)).toEqual([]);
  expect(await data.library.vehicles()).toEqual([]);
  expect(store.getState()).toMatchObject({
    settings: DEFAULT_SETTINGS,
    entitlement: { pro: true },
  });
});

it('keeps drives and Pro when the settings are damaged', async () => {
  await launchApp({ pro: true });
  await drive(shortRuns().readings);
  await AsyncStorage.setItem('persist:settings', '{"units":');

  const { data, store } = await restartApp();
  expect(store.getState()).toMatchObject({
    settings: DEFAULT_SETTINGS,
    entitlement: { pro: true },
  });
  expect(await data.library.driveList(true)).toHaveLength(1);
});

it('says so when a setting can’t be saved', async () => {
  await launchApp();
  await openSettings();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  await press('km/h', 'radio');
  log.mockRestore();
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
});

it('clears the cockpit’s vehicle when it is deleted', async () => {
  const { store } = await launchApp({ fresh: true });
  for (const name of [/closed grounds/, 'Allow location', 'Allow motion']) await press(name);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Kart 7');
  await press('Add vehicle');
  expect(store.getState().settings.vehicleId).not.toBeNull();

  await openTab('Garage');
  await press(/Kart 7/);
  await press('Delete vehicle');
  await press('Delete');
  expect(store.getState().settings.vehicleId).toBeNull();
});
