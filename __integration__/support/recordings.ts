import { fireEvent, screen } from '@testing-library/react-native';

import { formatRecording } from '@/engine/recording';
import { demoDrive } from '@/simulator';

import { openTab, press, settle } from './app';
import { fakePhone } from './fakePhone';

/** A simulated drive as the CSV that the app exports, with its mode named. */
export const recordingOf = (mode, seed = 1) =>
  formatRecording([...demoDrive(mode, { seed })], { mode });

/** From any tab, to the drive's slip. It counts as a real drive of the chosen vehicle. */
export async function openRecording(csv) {
  fakePhone.choose(csv);
  await openTab('Cockpit');
  await press('More');
  await press('Open recording');
  await screen.findByTestId('slip-headline', {}, { timeout: 60_000 });
  await settle();
}

/** From any tab, to the cockpit with the new vehicle chosen. */
export async function addAndChooseVehicle(name) {
  await openTab('Garage');
  await press('Add vehicle');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await press('Save vehicle');
  await openTab('Cockpit');
  await press(/vehicle/i);
  fireEvent.press(screen.getByText(name));
  await settle();
}

export const textOf = (node) =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');
