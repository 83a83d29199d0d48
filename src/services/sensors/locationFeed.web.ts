import type { LocationListener, PhoneOptions } from './types';

/** The browser's own call, since expo-location's asks for low accuracy and drops errors. */
export function feedLocations(
  listener: LocationListener,
  onProblem: PhoneOptions['onProblem'],
  signal: AbortSignal,
): void {
  const watchId = navigator.geolocation.watchPosition(
    (position) => {
      onProblem(null);
      listener([position], 'watcher');
    },
    () => onProblem('This browser has no position to give.'),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  signal.addEventListener('abort', () => navigator.geolocation.clearWatch(watchId));
}
