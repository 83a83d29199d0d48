import type { NavigationContainerRef, NavigationState } from '@react-navigation/native';

import type { LiveFrame } from '@/engine/frames';
import { MPS_PER_KMH } from '@/engine/units';
import type { StackRoutes } from '@/navigation/routes';
import type { Recorder, Unsubscribe } from '@/services/recorder/types';

/** Walking off with the phone can start a drive, and must not close what is being read. */
const DRIVING_SPEED_MPS = 10 * MPS_PER_KMH;
const STOPPED_SPEED_MPS = 1 * MPS_PER_KMH;

/** These hold typed text, or engine data that is watched during a run. */
const SCREENS_KEPT_OPEN: readonly string[] = ['VehicleEdit', 'Tracks', 'Obd'];

type Navigation = NavigationContainerRef<StackRoutes>;

/** The tabs, or all up to a screen that is kept open. Empty during the first launch. */
function routesToKeep({ routes }: NavigationState): NavigationState['routes'] {
  const last = routes.findLastIndex(
    ({ name }) => name === 'Tabs' || SCREENS_KEPT_OPEN.includes(name),
  );
  return routes.slice(0, last + 1);
}

/** Leaves the routes to keep, with at most one slip on top. */
function show(navigation: Navigation, slipDriveId?: string): void {
  // Closing the app ends the drive after the screens have gone.
  const state = navigation.isReady() && navigation.getRootState();
  if (!state) return;
  const kept = routesToKeep(state);
  if (kept.length === 0) return;
  if (kept.length < state.routes.length) {
    navigation.reset({ ...state, routes: kept, index: kept.length - 1 });
  }
  if (slipDriveId) navigation.navigate('Slip', { driveId: slipDriveId });
  else if (kept.length === 1) navigation.navigate('Tabs', { screen: 'Cockpit' });
}

/**
 * Turns the pages for a driver who can't touch the phone: the slip after a drive, the cockpit for
 * the next one, and the paywall after a withheld run once the vehicle has stopped.
 */
export function followDrives(
  recorder: Recorder,
  navigation: Navigation,
  isPro: () => boolean,
): Unsubscribe {
  let status = recorder.getStatus();
  let cockpitDue = false;
  let paywallDue = false;

  function onFrame(frame: LiveFrame | null): void {
    const speedMps = frame?.speedMps ?? 0;
    if (speedMps < STOPPED_SPEED_MPS) {
      // A brake run is recorded only from its entry speed, so moving off counts as a start too.
      cockpitDue = true;
      if (!paywallDue) return;
      paywallDue = false;
      if (!isPro() && navigation.isReady())
        navigation.navigate('Paywall', { feature: 'zeroToSixty' });
    } else if (cockpitDue && speedMps > DRIVING_SPEED_MPS) {
      cockpitDue = false;
      show(navigation);
    }
  }

  function onStatus(): void {
    const before = status;
    status = recorder.getStatus();
    const { drive, lastFinished } = status;
    if (drive && drive.id !== before.drive?.id) cockpitDue = true;
    if (!lastFinished || lastFinished === before.lastFinished) return;
    show(navigation, lastFinished.id);
    cockpitDue = drive !== null && drive.id !== lastFinished.id;
    paywallDue = lastFinished.withheld;
    onFrame(recorder.getFrame());
  }

  const subscriptions = [recorder.subscribeStatus(onStatus), recorder.subscribeFrames(onFrame)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
