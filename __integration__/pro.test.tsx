import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { UserFacingError } from '@/lib/errors';
import { localBilling } from '@/services/billing/localBilling';
import { demoDrive } from '@/simulator';

import {
  buyPro,
  drive,
  goBack,
  launchApp,
  openSettings,
  openTab,
  press,
  restartApp,
  settle,
} from './support/app';
import { fakePhone } from './support/fakePhone';
import { shortRuns } from './support/runs';

const noAnswer = () => Promise.reject(new UserFacingError('No connection.'));
const offlineStore = {
  getOffers: noAnswer,
  purchase: noAnswer,
  restore: noAnswer,
  getEntitlement: noAnswer,
};

const rows = (testID) => screen.queryAllByTestId(testID).length;
const isChosen = (name) => screen.queryByRole('radio', { name, checked: true }) !== null;

async function leaveAndReturn({ days = 0 } = {}) {
  act(fakePhone.lock);
  jest.setSystemTime(addDays(Date.now(), days));
  act(fakePhone.unlock);
  await settle();
}

async function openPaywall() {
  await openSettings();
  await press(/Get Pro/);
}

it('acceptance 4: the fourth newest drive is locked until Pro is bought', async () => {
  await launchApp();
  await drive(shortRuns(4).readings);
  await goBack();
  await openTab('History');
  expect([rows('drive'), rows('locked-drive')]).toEqual([3, 1]);

  await press(/Locked/);
  expect(screen.getByText('This purchase is simulated. No money is charged.')).toBeVisible();
  await buyPro();
  expect([rows('drive'), rows('locked-drive')]).toEqual([4, 0]);
});

it('acceptance 10: cached Pro holds through a restart offline, past 30 days too', async () => {
  await launchApp();
  await press('Lap, Pro', 'radio');
  await press('Start 3-day free trial');
  await press('Lap', 'radio');

  await restartApp({ billing: offlineStore, now: addDays(Date.now(), 45) });
  expect(isChosen('Lap')).toBe(true);
  await openSettings();
  expect(screen.getByText('Pro is active')).toBeVisible();

  // The first check that succeeds finds that the trial has ended.
  await restartApp();
  expect(isChosen('Drag')).toBe(true);
  await press('Lap, Pro', 'radio');
  expect(screen.getByRole('button', { name: 'Buy yearly plan' })).toBeVisible();
});

it('lets a drive finish when Pro runs out during it', async () => {
  const { store, data } = await launchApp();
  await press('Lap, Pro', 'radio');
  await press('Start 3-day free trial');
  await press('Lap', 'radio');
  jest.setSystemTime(store.getState().entitlement.expiresAt - 20_000);

  const opening = [...demoDrive('lap')].filter(({ timeS }) => timeS < 45);
  let driveId;
  await drive(opening, {
    15: () => (driveId = data.recorder.getStatus().drive.id),
    30: fakePhone.lock,
    32: fakePhone.unlock,
  });
  expect(data.recorder.getStatus().drive).toMatchObject({ id: driveId, mode: 'lap' });
  expect(store.getState().entitlement.pro).toBe(true);

  await press('Stop');
  await leaveAndReturn();
  expect(store.getState().entitlement.pro).toBe(false);
});

it.each([
  ['Cancels purchases', /was cancelled/],
  ['Refuses purchases', /store refused/],
  ['Can’t be reached', /Check your connection/],
])('shows the message and changes nothing when the store says: %s', async (outcome, message) => {
  const { store } = await launchApp();
  await openPaywall();
  await press(/Simulated store/);
  await press(outcome, 'radio');
  const before = store.getState().entitlement;
  await buyPro();
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(store.getState().entitlement).toBe(before);
});

it('restores a purchase, and says when there is none', async () => {
  await launchApp();
  await openPaywall();
  await press('Restore purchases');
  expect(screen.getByRole('alert')).toHaveTextContent(/no active purchase/);

  await localBilling.purchase('lifetime');
  await press('Restore purchases');
  expect(screen.getByText('Lifetime plan')).toBeVisible();
});

it('keeps a purchase that overtakes a slow check', async () => {
  let answerCheck;
  const getEntitlement = () => new Promise((resolve) => (answerCheck = resolve));
  const { store } = await launchApp({ billing: { ...localBilling, getEntitlement } });
  await openPaywall();
  await buyPro();
  answerCheck({ pro: false, source: 'none', expiresAt: null });
  await settle();
  expect(store.getState().entitlement.pro).toBe(true);
});

it('closes an old drive’s open slip when Pro ends', async () => {
  await launchApp();
  await openPaywall();
  await press('Start 3-day free trial');
  await drive(shortRuns(4).readings);
  await goBack();
  await openTab('History');
  fireEvent.press(screen.getAllByTestId('drive')[3]);
  await settle();
  expect(screen.getByTestId('slip')).toBeVisible();

  await leaveAndReturn({ days: 4 });
  expect(screen.getByText('This drive needs Pro')).toBeVisible();
  expect(screen.queryByTestId('slip')).toBeNull();
});

it('comes back from a purchase to the same screen, unlocked', async () => {
  await launchApp();
  await drive(shortRuns().readings);
  await press('Share image');
  fireEvent.press(screen.getAllByRole('radio')[1]);
  await buyPro();
  fireEvent.press(screen.getAllByRole('radio')[1]);
  expect(screen.getAllByRole('radio')[1]).toBeChecked();
});
