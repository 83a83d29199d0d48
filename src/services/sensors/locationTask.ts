import {
  Accuracy,
  ActivityType,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  type LocationObject,
  type LocationOptions,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';

import { fireDueDeadlines } from '@/services/timers/deadlines';

import type { LocationListener } from './types';

const TASK_NAME = 'drive-locations';

export const GPS_OPTIONS: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 100,
  // Android's dialog would open again at every retry.
  mayShowUserSettingsDialog: false,
};

let listener: LocationListener | null = null;
/** Starts and stops take turns, so that the last one asked for holds. */
const inTurn = pLimit(1);

export function startLocationTask(newListener: LocationListener): Promise<void> {
  listener = newListener;
  return inTurn(() =>
    startLocationUpdatesAsync(TASK_NAME, {
      ...GPS_OPTIONS,
      // Automotive navigation would snap positions to public roads.
      activityType: ActivityType.OtherNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'GPS is on',
        notificationBody: 'Timing goes on while the screen is locked.',
        killServiceOnDestroy: true,
      },
    }),
  );
}

/** If this fails, the task's next delivery finds no listener and tries again. */
export function stopLocationTask(): Promise<void> {
  listener = null;
  return inTurn(async () => {
    if (await hasStartedLocationUpdatesAsync(TASK_NAME)) await stopLocationUpdatesAsync(TASK_NAME);
  }).catch(() => {});
}

/** Called as the bundle loads, since the system can run the task with no screen mounted. */
export function registerLocationTask(): void {
  // After an error, such as a moment with no position, the data holds no locations.
  defineTask<{ locations?: LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
    fireDueDeadlines();
    if (!listener) await stopLocationTask();
    else if (data?.locations) listener(data.locations, 'task');
  });
  // The task outlives an app that was killed while it ran.
  void stopLocationTask();
}
