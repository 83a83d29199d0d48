import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, press, settle } from './app';
import { fakePhone } from './fakePhone';

export { recordingOf } from './demoRecording';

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
  await press(name, 'radio');
}

export const textOf = (node) =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');
