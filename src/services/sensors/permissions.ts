import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';
import { DeviceMotion } from 'expo-sensors';
import { Linking, Platform } from 'react-native';

export interface Permissions {
  location: 'undetermined' | 'granted' | 'approximate' | 'denied';
  motion: 'undetermined' | 'granted' | 'denied' | 'unavailable';
}

function locationState(response: LocationPermissionResponse): Permissions['location'] {
  if (response.status !== 'granted') return response.status;
  // Approximate location is "granted" too, and is off by kilometres.
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

/** Only iOS has a prompt for motion. Android's would be for step counting, which is not used. */
async function motionState(): Promise<Permissions['motion']> {
  if (Platform.OS === 'ios') return (await DeviceMotion.getPermissionsAsync()).status;
  return Platform.OS === 'android' ? 'granted' : 'unavailable';
}

export async function readPermissions(): Promise<Permissions> {
  const [location, motion] = await Promise.all([getForegroundPermissionsAsync(), motionState()]);
  return { location: locationState(location), motion };
}

/** "While using the app" is enough, since background location is started from the foreground. */
export async function requestLocationPermission(): Promise<void> {
  await requestForegroundPermissionsAsync();
}

export async function requestMotionPermission(): Promise<void> {
  if (Platform.OS === 'ios') await DeviceMotion.requestPermissionsAsync();
}

/** A page cannot open its browser's settings, so there the user is asked again. */
export const openSystemSettings = (): Promise<void> =>
  Platform.OS === 'web' ? requestLocationPermission() : Linking.openSettings();
