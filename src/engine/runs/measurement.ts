import type { Measurement, MeasurementKind } from '../results';

export const measurement = (
  kind: MeasurementKind,
  valid: boolean,
  values: Partial<Measurement>,
): Measurement => ({
  kind,
  timeMs: null,
  distanceM: null,
  trapSpeedMps: null,
  entrySpeedMps: null,
  splits: [],
  valid,
  timeBandMs: null,
  distanceBandM: null,
  ...values,
});
