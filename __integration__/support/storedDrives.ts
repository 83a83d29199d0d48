// Stored drives with round numbers, for tests of what shows them.
import { LocalPlane } from '@/engine/math/LocalPlane';
import { measurement } from '@/engine/runs/measurement';

export const MPH = { speed: 'mph', distance: 'ft' } as const;
export const KMH = { speed: 'kmh', distance: 'm' } as const;

export const aMeasurement = (kind, values = {}) => ({
  withheld: false,
  ...measurement(kind, true, values),
});

export const aLap = (index, sectorMs, values = {}) => ({
  index,
  startS: 0,
  timeMs: sectorMs.reduce((a, b) => a + b),
  sectorMs,
  isBest: false,
  valid: true,
  flaw: null,
  ...values,
});

export const aDrive = (values = {}) => ({
  id: 'drive',
  origin: 'phone',
  mode: 'drag',
  rollout: false,
  entrySpeedMps: 26.8224,
  sensitivity: 'normal',
  vehicleId: 'vehicle',
  vehicleName: 'Coupé',
  trackId: null,
  trackName: null,
  startedAt: new Date(2026, 4, 17, 14, 5).getTime(),
  startS: 0,
  durationMs: 14_000,
  distanceM: 402,
  topSpeedMps: 44.704,
  peaks: {
    launchG: 0.6,
    brakeG: 0.9,
    leftG: 1.1,
    rightG: 0.8,
    leanLeftDeg: 38,
    leanRightDeg: 44,
    gripG: [],
  },
  slopePct: 0,
  slopeWarning: false,
  invalidReason: null,
  motionUse: 'full',
  recovered: false,
  cutOffLine: null,
  withheld: false,
  measurements: [],
  laps: [],
  course: null,
  ...values,
});

/** 20 Hz samples of a drive due east. */
export function eastwardSamples(durationS, speedAt, originLon = 11) {
  const plane = new LocalPlane(48, originLon);
  let eastM = 0;
  return Array.from({ length: durationS * 20 + 1 }, (_, step) => {
    const speedMps = speedAt(step / 20);
    eastM += speedMps / 20;
    return {
      ...{ tMs: step * 50, lat: 48, lon: plane.lon(eastM), speedMps, hAccM: 3 },
      ...{ longG: 0.3, latG: 0, leanDeg: null },
      ...{ rpm: null, boostKpa: null, coolantC: null, throttlePct: null },
    };
  });
}
