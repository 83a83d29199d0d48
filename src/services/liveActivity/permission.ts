import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_13 = 33;

/** Android hides the drive's notifications without it. A refusal changes nothing else. */
export async function requestLiveActivityPermission(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13) return;
  const { POST_NOTIFICATIONS } = PermissionsAndroid.PERMISSIONS;
  await PermissionsAndroid.request(POST_NOTIFICATIONS).catch(() => undefined);
}
