import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { demoDrive } from '@/simulator';

import { drive, goBack, launchApp, openSettings, openTab, press, settle } from './support/app';
import { fakePhone } from './support/fakePhone';
import { openRecording, recordingOf } from './support/recordings';

const chosenVehicle = () => screen.getByRole('button', { name: /^Choose vehicle/ });

async function addVehicle(name) {
  await press('Add vehicle');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await press('Save vehicle');
}

test('a free user watches the lap demo to its lap list, and Lap stays locked', async () => {
  await launchApp();
  await press('Lap, Pro', 'radio');
  expect(screen.getByText(/^Then .+ a year$/)).toBeVisible();
  await press('Watch a lap demo');
  expect(screen.getByRole('radio', { name: 'Lap, Pro' })).toBeChecked();
  await press('Speed up demo');
  await press('Speed up demo');
  await settle((120 / 16) * 1000);
  expect(screen.getByTestId('cockpit-sector-3')).toHaveTextContent(/^\d\d\.\d\d$/);

  await settle(6000);
  expect(screen.getAllByTestId('lap-time')).toHaveLength(2);
  await goBack();
  expect(screen.getByRole('radio', { name: 'Drag' })).toBeChecked();
});

test('the lap demo is not offered during a drive, which it would end', async () => {
  const { data } = await launchApp({ settings: { mode: 'free' } });
  await press('Lap, Pro', 'radio');
  await drive([...demoDrive('free')].filter(({ timeS }) => timeS < 3));
  expect(screen.getByRole('button', { name: 'Watch a lap demo' })).toBeVisible();
  act(data.recorder.startDrive);
  expect(screen.getByTestId('paywall')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Watch a lap demo' })).toBeNull();
});

test('the slip of a file that was cut off says where', async () => {
  await launchApp();
  const lines = recordingOf('drag').trimEnd().split('\n');
  const last = lines.pop();
  await openRecording([...lines, last.slice(0, last.lastIndexOf(',') - 3)].join('\n'));
  expect(
    screen.getByText(`The file ends in the middle of line ${lines.length + 1}.`, { exact: false }),
  ).toBeVisible();
});

test('metric units chosen at the first launch give kilograms and a round entry speed', async () => {
  const { data } = await launchApp({ fresh: true });
  for (const name of [/closed grounds/, 'Allow location', 'Allow motion']) await press(name);
  await press('km/h, m, kg', 'radio');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Coupé');
  fireEvent.changeText(screen.getByLabelText('Weight in kg (optional)'), '1000');
  await press('Add vehicle');
  expect(await data.library.vehicles()).toMatchObject([{ weightKg: 1000 }]);
  await press('Brake', 'radio');
  expect(screen.getByRole('button', { name: 'Choose entry speed, now 100 km/h' })).toBeVisible();

  await openSettings();
  await press('mph', 'radio');
  await press('ft, lb', 'radio');
  await goBack();
  expect(screen.getByRole('button', { name: 'Choose entry speed, now 60 mph' })).toBeVisible();
  await openTab('Garage');
  expect(screen.getByText('Car · 2204.6 lb')).toBeVisible();
});

test('a new vehicle is chosen if it is the first, or was added from the cockpit', async () => {
  await launchApp();
  await openTab('Garage');
  await addVehicle('First');
  await addVehicle('Spare');
  await openTab('Cockpit');
  expect(chosenVehicle()).toHaveTextContent(/First/);

  await press(/^Choose vehicle/);
  await addVehicle('Borrowed');
  expect(chosenVehicle()).toHaveTextContent(/Borrowed/);
});

test('Settings leads to the phone’s own when the system has refused motion', async () => {
  const openPhoneSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await launchApp({ phone: { motion: 'denied' } });
  await openSettings();
  expect(screen.queryByRole('switch', { name: 'Use motion sensors' })).toBeNull();
  await press(/Allow motion in the phone’s settings/);
  expect(openPhoneSettings).toHaveBeenCalled();
});

test('turning motion on asks the system if it was never asked', async () => {
  await launchApp({ phone: { motion: 'undetermined' }, settings: { motionAllowed: false } });
  await openSettings();
  await press('Use motion sensors', 'switch');
  expect(fakePhone.motion).toBe('granted');
});
