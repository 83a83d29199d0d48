import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/lib/settings';
import { brakeRun, creep, repeat, wait } from '@/simulator';

import { drive, goBack, launchApp, openTab, press } from './support/app';
import { shortRuns } from './support/runs';

const SCREENS = ['cockpit', 'slip', 'analysis', 'history'];
const onTop = () => SCREENS.find((id) => screen.queryByTestId(id));

/** The screens that were on top during a drive, in order. */
async function screensDuring({ readings }) {
  const seen = [onTop()];
  const look = () => onTop() !== seen.at(-1) && seen.push(onTop());
  const seconds = Array.from({ length: readings.at(-1).timeS }, (_, second) => [second, look]);
  await drive(readings, Object.fromEntries(seconds));
  look();
  return seen;
}

it('turns from cockpit to slip and back for each run, with no touch and no stack', async () => {
  await launchApp();
  expect(await screensDuring(shortRuns(3))).toEqual(Array(3).fill(['cockpit', 'slip']).flat());
  await goBack();
  expect(onTop()).toBe('cockpit');
});

it('shows the cockpit for the run-up to a braking run', async () => {
  await launchApp({ settings: { mode: 'brake' } });
  const stops = shortRuns(1, { script: [repeat(2, brakeRun(DEFAULT_SETTINGS.entrySpeedMps))] });
  expect(await screensDuring(stops)).toEqual(['cockpit', 'slip', 'cockpit', 'slip']);
});

it('leaves the analysis open at walking pace, and closes it for a launch', async () => {
  await launchApp();
  await drive(shortRuns().readings);
  await press('Analyse');
  expect(await screensDuring(shortRuns(1, { script: [wait(4), creep(6), wait(4)] }))).toEqual([
    'analysis',
  ]);
  expect(await screensDuring(shortRuns())).toEqual(['analysis', 'cockpit', 'slip']);
});

it('keeps a half-filled form under the slip', async () => {
  await launchApp();
  await openTab('Garage');
  await press('Add vehicle');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Half typ');
  await drive(shortRuns(2).readings);
  expect(onTop()).toBe('slip');
  await goBack();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half typ');
});
