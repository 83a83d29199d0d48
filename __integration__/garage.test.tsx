import { fireEvent, screen, within } from '@testing-library/react-native';

import { goBack, launchApp, openTab, press, settle } from './support/app';
import { fakeStorage } from './support/fakeStorage';
import { addAndChooseVehicle, openRecording, recordingOf, textOf } from './support/recordings';

/** Makes a drag run and gives its 0-60. */
async function run(seed) {
  await openRecording(recordingOf('drag', seed));
  const time = textOf(screen.getByTestId('slip-headline'));
  await goBack();
  return time;
}

const bestOf = (name) => within(screen.getByTestId(`bests-${name}`)).getByTestId('result-0–60 mph');
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('acceptance 11: a deleted vehicle’s drives remain with no vehicle, and the bests update', async () => {
  await launchApp();
  await addAndChooseVehicle('Coupé');
  const coupeTime = await run(1);
  await addAndChooseVehicle('Estate');
  const estateTime = await run(2);
  await openTab('Garage');
  expect(bestOf('Coupé')).toHaveTextContent(coupeTime, { exact: false });

  await press(/Coupé/);
  await press('Delete vehicle');
  await press('Delete');
  expect(screen.queryByText('Coupé')).toBeNull();
  expect(screen.queryByText(coupeTime)).toBeNull();
  expect(bestOf('Estate')).toHaveTextContent(estateTime, { exact: false });

  await openTab('History');
  expect(screen.getAllByTestId('drive').map(textOf)).toEqual([
    expect.stringContaining(`${estateTime}Estate`),
    expect.stringContaining(`${coupeTime}No vehicle`),
  ]);
});

test('the slip compares with the best, and deleting the best run promotes the next', async () => {
  await launchApp();
  await addAndChooseVehicle('Coupé');
  const [quick, slow] = [await run(1), await run(2)].sort();
  await openTab('History');
  await press(new RegExp(quick));
  expect(screen.getByTestId('result-0–60 mph')).toHaveTextContent(/Best by 0\.\d\d s/);

  await press('Delete drive');
  await press('Delete');
  expect(screen.getAllByTestId('drive')).toHaveLength(1);
  await openTab('Garage');
  expect(bestOf('Coupé')).toHaveTextContent(slow, { exact: false });
});

test('a locked drive shows no result, and is deleted without a swipe', async () => {
  await launchApp();
  for (const seed of [1, 2, 3, 4]) await run(seed);
  await openTab('History');
  const locked = screen.getByTestId('locked-drive');
  expect(textOf(locked)).not.toMatch(/\d\.\d\d/);

  fireEvent(locked, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await press('Cancel');
  expect(screen.getByText('4 drives')).toBeOnTheScreen();

  await press('Edit');
  fireEvent.press(screen.getAllByRole('button', { name: /^Delete the drive/ }).at(-1));
  await press('Delete');
  expect(screen.queryByTestId('locked-drive')).toBeNull();
  expect(screen.getAllByTestId('drive')).toHaveLength(3);
});

test('the form checks its fields, keeps them through a failed save, and asks before losing them', async () => {
  await launchApp();
  await openTab('Garage');
  await press('Add vehicle');
  type(/Weight/, 'heavy');
  await press('Save vehicle');
  expect(screen.getAllByRole('alert').map(textOf)).toEqual([
    'Enter a name.',
    expect.stringContaining('Enter a number'),
  ]);

  type('Name', 'Rotax');
  type(/Weight/, '172,5');
  await press('Kart', 'radio');
  await goBack();
  await press('Keep editing');
  fakeStorage.writeError = new Error('database or disk is full');
  await press('Save vehicle');
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  fakeStorage.writeError = null;
  await press('Save vehicle');
  await press(/Kart · 172.5 lb/);
  type('Name', 'Shifter');
  await press('Save vehicle');
  await press(/Shifter/);
  type('Name', 'Unwanted');
  await goBack();
  await press('Discard');
  expect(screen.getByText('Shifter')).toBeOnTheScreen();
});

test('a track is renamed from its laps or its card, and deleting it keeps the laps', async () => {
  await launchApp({ pro: true });
  await addAndChooseVehicle('Coupé');
  await openRecording(recordingOf('lap'));
  const bestLap = textOf(screen.getByTestId('slip-headline'));
  await press('Rename track');
  type('Track name', '="Mill" 🏁/2');
  await press('Save name');
  await goBack();
  await openTab('Garage');
  expect(screen.getByTestId('result-Best lap')).toHaveTextContent(`Best lap="Mill" 🏁/2${bestLap}`);

  await press(/Tracks/);
  await press(/^Rename/);
  type('Track name', 'Mill');
  await press('Save name');
  await press('Delete Mill');
  await press('Delete track');
  expect(screen.getByText('No tracks yet')).toBeOnTheScreen();

  await goBack();
  await openTab('History');
  await press(new RegExp(bestLap));
  expect(screen.getAllByTestId('lap-time').map(textOf)).toContain(bestLap);
});

test('a free user’s bike ride shows no lap time on the slip, in History or in the garage', async () => {
  const { library } = (await launchApp()).data;
  await addAndChooseVehicle('Twin');
  await openRecording(recordingOf('bike'));
  const [{ bestLapMs }] = await library.driveList(true);
  const lapTime = new RegExp((Math.round(bestLapMs / 10) / 100).toFixed(2));
  expect(bestLapMs).toBeGreaterThan(0);
  expect(screen.getByRole('button', { name: /Lap times/ })).toBeOnTheScreen();

  for (const step of [settle, () => press('Share image'), goBack, goBack]) {
    await step();
    expect(screen.queryByText(lapTime)).toBeNull();
  }
  for (const tab of ['History', 'Garage']) {
    await openTab(tab);
    expect(screen.getByText('Twin')).toBeOnTheScreen();
    expect(screen.queryByText(lapTime)).toBeNull();
  }
});
