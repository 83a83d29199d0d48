import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeActivities } from 'expo-widgets';
import { sendFromWatch } from 'react-native-watch-connectivity';

import { formatSeconds } from '@/helpers/formatTime';
import { settingsChanged } from '@/state/settings';

import { buyPro, drive, goBack, launchApp, openTab, press, settle } from './support/app';
import { shortRuns } from './support/runs';

/** All text, and all that a screen reader is told, on every mounted screen. */
function wordsIn(node = screen.toJSON()) {
  if (node === null || typeof node === 'string') return node ?? '';
  if (Array.isArray(node)) return node.map(wordsIn).join(' ');
  const labels = Object.entries(node.props)
    .filter(([name]) => /^(aria-|accessibility|content$|value$|text$)/.test(name))
    .map(([, value]) => JSON.stringify(value));
  return [...labels, (node.children ?? []).map(wordsIn).join(node.type === 'Text' ? '' : ' ')].join(
    ' ',
  );
}

const onWatch = () => JSON.stringify(sendFromWatch({ type: 'status' }));

/** From the slip, through every screen that shows a result, and back to the slip. */
async function readEveryScreen() {
  const words = {};
  const read = (name, testID) => {
    expect(screen.getByTestId(testID)).toBeVisible();
    words[name] = wordsIn();
  };
  read('slip', 'slip');
  await press('Analyse');
  read('analysis', 'analysis');
  await goBack();
  await press('Share image');
  read('shared image', 'share-image');
  await goBack();
  await goBack();
  await openTab('Cockpit');
  read('cockpit', 'cockpit');
  await openTab('Garage');
  read('garage', 'garage');
  await openTab('History');
  read('history', 'history');
  fireEvent.press(screen.getByTestId('drive'));
  await settle();
  return words;
}

it.each([
  { speed: 'mph', distance: 'ft' },
  { speed: 'kmh', distance: 'm' },
] as const)('shows a sixth run’s time nowhere until Pro, in $speed', async (units) => {
  const { data, store } = await launchApp({ runsUsed: 5, settings: { units } });
  await openTab('Garage');
  await press('Add vehicle');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Coupé');
  await press('Save vehicle');
  const [{ id: vehicleId }] = await data.library.vehicles();
  act(() => void store.dispatch(settingsChanged({ vehicleId })));

  fakeActivities.log.length = 0;
  const live = { cockpit: '', watch: '' };
  const everyHalfSecond = Array.from({ length: 50 }, (_, index) => [
    index / 2,
    () => {
      live.watch += onWatch();
      if (data.recorder.getStatus().drive) live.cockpit += wordsIn();
    },
  ]);
  await drive(shortRuns().readings, Object.fromEntries(everyHalfSecond));
  await goBack();
  const hidden = {
    ...(await readEveryScreen()),
    'live cockpit': live.cockpit,
    watch: live.watch + onWatch(),
    'live activity': JSON.stringify(fakeActivities.log),
  };
  expect(live.cockpit).toContain('Time hidden');
  expect(fakeActivities.log.length).toBeGreaterThan(1);

  // Neither file can be made, and there is no curve to read the time from.
  const [{ id }] = await data.library.driveList(false);
  await expect(data.library.recordingParts(id, false)).rejects.toThrow(/needs Pro/);
  await press('Analyse');
  expect(screen.queryByTestId('speed-chart')).toBeNull();
  await press('Export video, Pro');
  await goBack();
  await goBack();
  await press(/Export recording/);
  await buyPro();

  const { measurements } = await data.library.drive(id, true);
  const splits = measurements.flatMap((measurement) => measurement.splits);
  const sixtyMs = measurements.find(({ kind }) => kind === '0_60').timeMs;
  const hundredKmhMs = splits.find(({ label }) => label === '0–100 km/h').ms;
  for (const [place, words] of Object.entries(hidden)) {
    const found = [formatSeconds(sixtyMs), formatSeconds(hundredKmhMs)].filter((time) =>
      words.includes(time),
    );
    expect({ place, found }).toEqual({ place, found: [] });
  }

  // The same search finds it once it is paid for.
  const shown = await readEveryScreen();
  for (const place of ['slip', 'shared image', 'garage', 'history']) {
    expect(shown[place]).toContain(formatSeconds(units.speed === 'mph' ? sixtyMs : hundredKmhMs));
  }
});
