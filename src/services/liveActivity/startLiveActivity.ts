import { AppState } from 'react-native';

import type { Units } from '@/helpers/formatUnits';
import { glanceOf } from '@/services/glance/glance';
import type { Recorder, Unsubscribe } from '@/services/recorder/types';

import { activitySurface } from './surface';

const MIN_UPDATE_GAP_MS = 1000;

/** Mirrors each drive in the system's live area. Frames set the pace, as timers stop when locked. */
export function startLiveActivity(recorder: Recorder, getUnits: () => Units): Unsubscribe {
  let calls = Promise.resolve();
  let callsInFlight = 0;
  let shown = false;
  let shownAt = -Infinity;
  let driveId: string | undefined;
  // iOS starts no activity in the background, so one is started as the app leaves the screen.
  let awaitingDrive = false;

  /** In order, so that a slow update can't bring an ended activity back, and at once if it can. */
  function call(action: () => Promise<void>): void {
    calls = (callsInFlight++ === 0 ? action() : calls.then(action))
      // The user may have turned the area off or swiped the activity away. Timing goes on.
      .catch(() => undefined)
      .then(() => void callsInFlight--);
  }

  function end(): void {
    shown = false;
    call(activitySurface.end);
  }

  function refresh(): void {
    const status = recorder.getStatus();
    const frame = recorder.getFrame();
    const driveEnded = driveId !== undefined && driveId !== status.drive?.id;
    driveId = status.drive?.id;
    if (driveEnded || !frame) awaitingDrive = false;

    if (!frame || driveEnded || !(status.drive || awaitingDrive)) {
      if (shown) end();
    } else if (callsInFlight === 0 && Math.abs(Date.now() - shownAt) >= MIN_UPDATE_GAP_MS) {
      const glance = glanceOf(frame, status, getUnits());
      shown = true;
      shownAt = Date.now();
      call(() => activitySurface.show(glance));
    }
  }

  end();
  const appState = AppState.addEventListener('change', (state) => {
    awaitingDrive = state !== 'active';
    refresh();
  });
  const stopFrames = recorder.subscribeFrames(refresh);
  const stopStatus = recorder.subscribeStatus(refresh);
  return () => {
    appState.remove();
    stopFrames();
    stopStatus();
    end();
  };
}
