import {
  hasServicesEnabledAsync,
  watchPositionAsync,
  type LocationSubscription,
} from 'expo-location';

import { foreground } from './foreground';
import { GPS_OPTIONS, startLocationTask, stopLocationTask } from './locationTask';
import type { LocationListener, PhoneOptions } from './types';

const CHECK_INTERVAL_MS = 5000;

const SWITCHED_OFF = 'Location is switched off. Turn it on in your phone’s settings.';
const NO_WATCHER = 'GPS stopped. Trying again.';
const NO_TASK = 'Keep the screen on: recording could not be set to go on while it is locked.';

/** Keeps the watcher and the background task running until the signal aborts. */
export function feedLocations(
  listener: LocationListener,
  onProblem: PhoneOptions['onProblem'],
  signal: AbortSignal,
): void {
  let watcher: LocationSubscription | null = null;
  let hasTask = false;
  let isChecking = false;

  function dropWatcher(): void {
    watcher?.remove();
    watcher = null;
  }

  async function startWhatIsMissing(): Promise<string | null> {
    if (!(await hasServicesEnabledAsync())) {
      // Neither channel comes back by itself once location is on again.
      dropWatcher();
      hasTask = false;
      return SWITCHED_OFF;
    }
    // On iOS an error ends the watcher for good.
    watcher ??= await watchPositionAsync(
      GPS_OPTIONS,
      (location) => listener([location], 'watcher'),
      dropWatcher,
    );
    // The task can only be started from the foreground, and starting it again restarts GPS.
    if (!hasTask && !signal.aborted && foreground.isActive()) {
      hasTask = await startLocationTask(listener).then(
        () => true,
        () => false,
      );
    }
    return hasTask ? null : NO_TASK;
  }

  async function check(): Promise<void> {
    if (isChecking) return;
    isChecking = true;
    const problem = await startWhatIsMissing().catch(() => NO_WATCHER);
    isChecking = false;
    if (signal.aborted) dropWatcher();
    else onProblem(problem);
  }

  const timer = setInterval(check, CHECK_INTERVAL_MS);
  const unsubscribe = foreground.subscribe(check);
  signal.addEventListener('abort', () => {
    clearInterval(timer);
    unsubscribe();
    dropWatcher();
    void stopLocationTask();
  });
  void check();
}
