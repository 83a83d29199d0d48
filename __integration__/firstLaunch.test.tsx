import { fireEvent, screen } from '@testing-library/react-native';

import { cruise, simulate } from '@/simulator';

import { drive, launchApp, openSettings, openTab, press, restartApp } from './support/app';
import { fakePhone } from './support/fakePhone';

const ACCEPT = 'I’ll measure only on closed grounds';
const THIRTY_MPH = 13.41;

it('acceptance 1: after the first launch the cockpit shows speed and History is empty', async () => {
  await launchApp({ fresh: true });
  expect(screen.getByText(/closed private grounds or an approved track, with/)).toBeVisible();
  expect(screen.getByText('Obey traffic law')).toBeVisible();
  expect(screen.getByText('Mount the phone in a holder')).toBeVisible();
  await press(ACCEPT);

  // The reason comes before the system's prompt.
  expect(screen.getByText(/GPS gives your speed/)).toBeVisible();
  expect(fakePhone.location).toBe('undetermined');
  await press('Allow location');
  expect(fakePhone).toMatchObject({ location: 'granted', motion: 'undetermined' });
  await press('Allow motion');
  expect(fakePhone.motion).toBe('granted');
  await press('Skip for now');

  const script = [cruise(THIRTY_MPH, 6)];
  await drive(simulate({ seed: 1, phone: 'perfect', startSpeedMps: THIRTY_MPH, script }).readings);
  expect(screen.getByTestId('cockpit-speed')).toHaveTextContent('30');
  await openTab('History');
  expect(screen.getByText('No drives yet – arm a run in the cockpit.')).toBeVisible();
});

it('selects the first vehicle, and never asks again', async () => {
  await launchApp({ fresh: true });
  for (const name of [ACCEPT, 'Allow location', 'Allow motion']) await press(name);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Weekend car');
  await press('Add vehicle');

  await restartApp();
  expect(screen.getByTestId('cockpit')).toHaveTextContent(/Weekend car/);
});

it('runs on GPS alone when motion is declined, until it is turned on in Settings', async () => {
  await launchApp({ fresh: true, phone: { motion: 'granted' } });
  for (const name of [ACCEPT, 'Allow location', 'Use GPS only', 'Skip for now']) await press(name);
  expect(fakePhone.isGpsRunning).toBe(true);
  expect(fakePhone.accelerometer.size).toBe(0);

  await openSettings();
  await press('Use motion sensors', 'switch');
  expect(fakePhone.accelerometer.size).toBe(1);
});

it('reaches the cockpit when location is refused', async () => {
  await launchApp({ fresh: true, phone: { answers: { location: 'denied', motion: 'denied' } } });
  for (const name of [ACCEPT, 'Allow location', 'Allow motion', 'Skip for now']) await press(name);
  expect(screen.getByText('Location required')).toBeVisible();
});
