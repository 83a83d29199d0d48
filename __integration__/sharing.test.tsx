import { screen } from '@testing-library/react-native';
import { files } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { ESTIMATE_NOTE } from '@/helpers/formatWords';
import { demoDrive } from '@/simulator';

import { buyPro, drive, goBack, launchApp, openTab, press, restartApp } from './support/app';
import { addAndChooseVehicle, openRecording, recordingOf, textOf } from './support/recordings';

function lastShared() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { uri, mimeType, content: String(files.get(uri)) };
}

const timesOnSlip = () =>
  screen.getAllByTestId(/^result-/).map((row) => /\d+\.\d\d s/.exec(textOf(row))[0]);

beforeEach(() => files.clear());

test('acceptance 12: an image with the times and the estimate note opens in the share sheet', async () => {
  await launchApp();
  await openRecording(recordingOf('drag'));
  const times = timesOnSlip();
  await press('Share image');
  await press('Share');

  expect(times).toHaveLength(6);
  expect(lastShared().mimeType).toBe('image/png');
  expect(lastShared().content.split('\n')).toEqual(
    expect.arrayContaining([...times, '0–60 mph', '1/4 mile', ESTIMATE_NOTE]),
  );
});

test('the other templates need Pro, and carry the time and the note too', async () => {
  await launchApp();
  await openRecording(recordingOf('drag'));
  const headline = textOf(screen.getByTestId('slip-headline'));
  await press('Share image');
  await press('Poster, Pro', 'radio');
  await buyPro();

  for (const template of ['Poster', 'Route']) {
    await press(template, 'radio');
    await press('Share');
    expect(lastShared().content.split('\n')).toEqual(
      expect.arrayContaining([headline, ESTIMATE_NOTE]),
    );
  }
});

test('a share that fails says so', async () => {
  await launchApp();
  await openRecording(recordingOf('brake'));
  await press('Share image');
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  await press('Share');

  expect(screen.getByRole('alert')).toHaveTextContent('The image wasn’t shared. Try again.');
});

test.each(['drag', 'brake'])(
  'an exported %s run, opened again, has the same slip',
  async (mode) => {
    const slip = () => screen.getAllByTestId(/^(slip-headline|result-|figure-0)/).map(textOf);
    await launchApp({ settings: { mode, rollout: true } });
    await drive(demoDrive(mode));
    const original = slip();
    await press(/Export recording/);
    const { content, mimeType } = lastShared();

    await launchApp();
    await openRecording(content);
    expect(mimeType).toBe('text/csv');
    expect(slip()).toEqual(original);
  },
);

test.each(['=HYPERLINK("x")', '../a/b\\c', `Bob's "🏎️"; DROP TABLE x`])(
  'the name %s stays text on screen, in the image and in file names',
  async (name) => {
    await launchApp();
    await addAndChooseVehicle(name);
    await openRecording(recordingOf('brake'));
    expect(screen.getByText(name)).toBeOnTheScreen();

    await press(/Export recording/);
    expect(lastShared().uri).toMatch(/^file:\/\/\/cache\/exports\/brake-[a-z\d-]+\.csv$/);
    expect(lastShared().content).not.toContain(name);

    await press('Share image');
    await press('Share');
    expect(lastShared().content.split('\n')).toContain(name);

    await goBack();
    await goBack();
    await openTab('History');
    expect(screen.getByText(name)).toBeOnTheScreen();
  },
);

test('an export is gone after the next launch, or once a drive is deleted', async () => {
  await launchApp();
  await openRecording(recordingOf('brake'));
  await press(/Export recording/);
  expect(files.size).toBe(1);
  await restartApp();
  expect(files.size).toBe(0);

  await openTab('History');
  await press(/Stop from 60 mph/);
  await press(/Export recording/);
  expect(files.size).toBe(1);
  await press('Delete drive');
  await press('Delete');
  expect(files.size).toBe(0);
});
