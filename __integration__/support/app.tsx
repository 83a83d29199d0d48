import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';

import { Root } from '@/app/Root';
import { createRuntime, type Runtime } from '@/app/runtime';
import type { Reading } from '@/engine/readings';
import type { BillingService } from '@/services/billing/BillingService';
import { localBilling } from '@/services/billing/localBilling';
import { registerLocationTask } from '@/services/sensors/locationTask';

import { storageEntriesFor, type StoredUser } from '../../tools/web/storedUser';
import { fakePhone } from './fakePhone';

// The whole app, with its real engine, navigation and SQLite. Only the libraries that reach the
// device are stood in for (see /__mocks__). Time is Jest's, and moves only when a helper moves it.

type Name = string | RegExp;

interface Launch extends StoredUser {
  /** Nothing stored and no permission asked for yet. */
  fresh?: boolean;
  /** Changes to the phone, such as `{ location: 'denied' }`. */
  phone?: object;
  billing?: BillingService;
  now?: Date;
}

const MID_MONTH = new Date(2027, 4, 15, 10);
const UNASKED = { location: 'undetermined', motion: 'undetermined' };
const SETTLE_ROUNDS = 4;

let running: Runtime | null = null;

/** Lets storage answer and the screen catch up. Longer waits move the clock on. */
export async function settle(ms = 0) {
  for (let round = 0; round < SETTLE_ROUNDS; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(round === 0 ? ms : 5));
  }
}

async function open(billing: BillingService) {
  running = createRuntime(billing);
  render(<Root runtime={running} />);
  await settle();
  return running;
}

async function close() {
  if (!running) return;
  const { persistor, data, queryClient } = running;
  running = null;
  await cleanupAsync();
  await Promise.all([persistor.flush(), data.shutDown()]);
  queryClient.clear();
}

/** Opens the app on a new phone: at the cockpit, or with `fresh` at the first launch. */
export async function launchApp(options: Launch = {}) {
  const { fresh, phone, billing = localBilling, now = MID_MONTH, ...user } = options;
  await close();
  jest.useFakeTimers({ now });
  fakePhone.reset({ ...(fresh && UNASKED), ...phone });
  registerLocationTask();
  await AsyncStorage.clear();
  if (!fresh) await AsyncStorage.multiSet(storageEntriesFor(user));
  return open(billing);
}

/** Closes the app and opens it again on the same storage. */
export async function restartApp({ billing = localBilling, now }: Launch = {}) {
  await close();
  if (now) jest.setSystemTime(now);
  return open(billing);
}

afterEach(close);

/** Taps the control with this name on the screen that is on top. */
export async function press(name: Name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function openTab(name: 'Cockpit' | 'History' | 'Garage') {
  fireEvent.press(screen.getByLabelText(name));
  await settle();
}

export const goBack = () => press('Go back');

/** From the cockpit. */
export async function openSettings() {
  await press('More');
  await press('Settings');
}

/** On the paywall, which then closes. */
export async function buyPro() {
  await press(/Lifetime/, 'radio');
  await press('Buy lifetime plan');
}

/**
 * Feeds readings whose clock starts at 0 to the phone's sensors. `at` maps seconds on that clock
 * to things to do or check then. The screen catches up at each GPS fix.
 */
export async function drive(readings: Iterable<Reading>, at = {}) {
  // Inside act(), React would draw nothing until the drive had ended.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  try {
    await fakePhone.drive(readings, at);
  } finally {
    globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  }
  await settle();
}
