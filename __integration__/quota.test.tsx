/** @jest-environment ./__integration__/support/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';

import { missingFixes, withFaults } from '@/simulator';
import { selectRunsLeft } from '@/state/selectors';

import { drive, goBack, launchApp, openSettings, press, restartApp, settle } from './support/app';
import { shortRuns } from './support/runs';

const headline = () => screen.getByTestId('slip-headline');
const runsLeft = ({ store }) => selectRunsLeft(store.getState(), Date.now());

// In both zones the whole test lies within one UTC month, so only local time can turn it.
it.each([
  ['Pacific/Auckland', '2027-05-31T11:50:00Z'],
  ['America/Los_Angeles', '2027-06-01T06:50:00Z'],
])(
  'acceptance 3: a sixth run is hidden behind the paywall until the 1st, in %s',
  async (zone, tenToMidnight) => {
    setTimeZone(zone);
    await launchApp({ runsUsed: 4, now: new Date(tenToMidnight) });
    expect([new Date().getDate(), new Date().getHours()]).toEqual([31, 23]);

    await drive(shortRuns().readings);
    expect(headline()).toHaveTextContent(/^\d\.\d\d s$/);

    await drive(shortRuns().readings);
    expect(screen.getByText(/You’ve had this month’s 5 free 0–60 times/)).toBeVisible();
    await goBack();
    expect(headline()).toHaveTextContent('Hidden');
    await goBack();
    await openSettings();
    expect(screen.getByText(/^0 of 5 free/)).toBeVisible();

    jest.setSystemTime(new Date(2027, 5, 1, 0, 1));
    await settle(30_000);
    expect(screen.getByText(/^5 of 5 free/)).toBeVisible();
    await drive(shortRuns().readings);
    expect(headline()).toHaveTextContent(/^\d\.\d\d s$/);
    expect(screen.queryByTestId('paywall')).toBeNull();
  },
);

it('keeps the paywall back until the vehicle has stopped', async () => {
  const { data } = await launchApp({ runsUsed: 5 });
  const shownWhileMoving = new Set();
  data.recorder.subscribeFrames((frame) => {
    if (!frame || frame.speedMps < 1 || frame.phase === 'recording') return;
    for (const id of ['slip', 'paywall']) if (screen.queryByTestId(id)) shownWhileMoving.add(id);
  });
  await drive(shortRuns().readings);
  expect([...shownWhileMoving]).toEqual(['slip']);
  expect(screen.getByTestId('paywall')).toBeVisible();
});

it('counts neither an inaccurate run nor a demo', async () => {
  const app = await launchApp();
  const run = shortRuns();
  const [{ firstMovementS: startS }] = run.truth.dragRuns({ rollout: false });
  await drive(withFaults(run.readings, missingFixes({ fromS: startS + 1, toS: startS + 3.5 })));
  expect(screen.getByTestId('slip')).toHaveTextContent(/inaccurate/i);
  await goBack();

  await press('Run demo');
  await settle(40_000);
  expect(screen.getByTestId('slip')).toHaveTextContent(/Demo/);
  expect(runsLeft(app)).toBe(5);
});

it('gives no run back for deleting a drive or all data', async () => {
  const app = await launchApp();
  await drive(shortRuns(2).readings);
  expect(runsLeft(app)).toBe(3);

  await press('Delete drive');
  await press('Delete');
  expect(runsLeft(app)).toBe(3);

  await openSettings();
  await press('Delete all data');
  await press('Delete everything');
  expect(runsLeft(await restartApp())).toBe(3);
});
