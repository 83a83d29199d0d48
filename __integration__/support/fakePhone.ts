import { AppState, Platform } from 'react-native';

import { GRAVITY_MPS2 } from '@/engine/units';

import { fakeStorage } from './fakeStorage';

const BOOT_CLOCK_S = 81_234.5;
const FIX_DELAY_S = 0.08;
/** How far iOS's ellipsoidal altitude lies above sea level here. */
export const GEOID_HEIGHT_M = 47;

const freshState = () => ({
  /** 'undetermined', 'granted', 'approximate' or 'denied'. */
  location: 'granted',
  motion: 'granted',
  /** What the user says to each system prompt. */
  answers: { location: 'granted', motion: 'granted' },
  isLocationOn: true,
  /** Added to GPS timestamps, as when the phone's own clock is wrong. */
  satelliteOffsetMs: 0,
  /** While locked, the task holds fixes back until it has this many. */
  lockedBatchSize: 1,
  /** What the document picker gives. Null cancels. */
  pickedUri: null,
  watchers: new Set(),
  taskOptions: null,
  taskStarts: 0,
  heldFixes: [],
  accelerometer: new Set(),
  gyroscope: new Set(),
  appStateListeners: new Set(),
});

const isLocked = () => AppState.currentState === 'background';

function setAppState(state) {
  AppState.currentState = state;
  [...fakePhone.appStateListeners].forEach((listener) => listener(state));
}

function locationOf(fix, timestamp, altitudeShiftM) {
  const unknown = Platform.OS === 'ios' ? -1 : 0;
  return {
    timestamp,
    coords: {
      latitude: fix.lat,
      longitude: fix.lon,
      altitude: (fix.altM ?? 0) + altitudeShiftM,
      altitudeAccuracy: fix.altM === null ? unknown : 4,
      accuracy: fix.hAccM,
      speed: fix.speedMps ?? unknown,
      heading: fix.headingDeg ?? unknown,
    },
  };
}

async function deliverFix(fix, timestamp) {
  if (!fakePhone.isLocationOn) return;
  if (!isLocked()) {
    [...fakePhone.watchers].forEach(({ onFix }) => onFix(locationOf(fix, timestamp, 0)));
  }
  if (!fakePhone.taskOptions) return;
  fakePhone.heldFixes.push(locationOf(fix, timestamp, Platform.OS === 'ios' ? GEOID_HEIGHT_M : 0));
  if (isLocked() && fakePhone.heldFixes.length < fakePhone.lockedBatchSize) return;
  await fakePhone.task?.({ data: { locations: fakePhone.heldFixes.splice(0) }, error: null });
}

function deliverMotion({ ax, ay, az, gx, gy, gz }, timestamp) {
  if (isLocked() && Platform.OS === 'android') return;
  if (gx !== null) {
    [...fakePhone.gyroscope].forEach((listener) => listener({ x: gx, y: gy, z: gz, timestamp }));
  }
  const perG = (Platform.OS === 'ios' ? -1 : 1) / GRAVITY_MPS2;
  const acceleration = { x: ax * perG, y: ay * perG, z: az * perG, timestamp };
  [...fakePhone.accelerometer].forEach((listener) => listener(acceleration));
}

/**
 * Stands behind expo-location, expo-task-manager, expo-sensors and expo-document-picker, with the
 * signs, clocks and habits of whichever system `Platform.OS` names.
 */
export const fakePhone = {
  ...freshState(),
  /** What `defineTask` was given. */
  task: null,

  /** A new phone with empty storage and everything granted, unless `changes` say otherwise. */
  reset(changes = {}) {
    Object.assign(fakePhone, freshState(), changes);
    fakeStorage.reset();
    AppState.currentState = 'active';
    AppState.addEventListener = (type, listener) => {
      const listeners = type === 'change' ? fakePhone.appStateListeners : new Set();
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
  },

  lock: () => setAppState('background'),
  unlock: () => setAppState('active'),

  /** Ends the watchers with an error, as iOS does. */
  failWatchers() {
    const failed = [...fakePhone.watchers];
    fakePhone.watchers.clear();
    failed.forEach(({ onError }) => onError?.('Location is unavailable'));
  },

  /** The next file that the user picks. */
  choose(text) {
    const { File, Paths } = require('expo-file-system');
    const copy = new File(Paths.cache, 'DocumentPicker', 'picked.csv');
    copy.write(text);
    fakePhone.pickedUri = copy.uri;
  },

  /**
   * Senses readings whose clock starts at 0, moving Jest's fake clock along with them.
   * `at` maps seconds on that clock to things that happen then.
   */
  async drive(readings, at = {}) {
    const startedAt = Date.now();
    const uptimeS = BOOT_CLOCK_S + performance.now() / 1000;
    const events = Object.keys(at).sort((a, b) => a - b);
    for (const reading of readings) {
      const arrivalS = reading.timeS + (reading.kind === 'fix' ? FIX_DELAY_S : 0);
      const waitMs = Math.ceil(startedAt + arrivalS * 1000 - Date.now());
      if (waitMs > 0) jest.advanceTimersByTime(waitMs);
      while (events.length > 0 && events[0] <= reading.timeS) await at[events.shift()]();
      if (reading.kind === 'motion') {
        deliverMotion(reading, uptimeS + reading.timeS);
      } else {
        await deliverFix(reading, startedAt + reading.timeS * 1000 + fakePhone.satelliteOffsetMs);
        await jest.advanceTimersByTimeAsync(0);
      }
    }
    await jest.advanceTimersByTimeAsync(0);
  },
};

Object.defineProperty(fakePhone, 'isGpsRunning', {
  get: () => fakePhone.watchers.size > 0 || fakePhone.taskOptions !== null,
});
