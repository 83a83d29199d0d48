import { Accelerometer, Gyroscope } from 'expo-sensors';

import type { AxisListener } from './types';

/** Android meets an interval by dropping readings, so ask for more and average. */
const INTERVAL_MS = 10;

/** A sensor that the phone lacks stays silent. */
export function feedMotion(
  onAcceleration: AxisListener,
  onRotation: AxisListener,
  signal: AbortSignal,
): void {
  Accelerometer.setUpdateInterval(INTERVAL_MS);
  Gyroscope.setUpdateInterval(INTERVAL_MS);
  const subscriptions = [
    Gyroscope.addListener(onRotation),
    Accelerometer.addListener(onAcceleration),
  ];
  signal.addEventListener('abort', () => subscriptions.forEach((each) => each.remove()));
}
