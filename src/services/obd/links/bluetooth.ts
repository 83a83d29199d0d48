import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { UserFacingError } from '@/lib/errors';

import { BLUETOOTH_PROBLEMS, type BluetoothAccess, type NearbyDevice } from '@/services/obd/state';

const SCAN_DURATION_MS = 10_000;
const ANDROID_12 = 31;

const ACCESS_BY_STATE: Record<string, BluetoothAccess | undefined> = {
  PoweredOn: 'ready',
  PoweredOff: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
};

let manager: BleManager | undefined;

/** Made on first use, since making it is what raises the prompt on iOS. */
const bleManager = (): BleManager => (manager ??= new BleManager());

/** Before Android 12, the location permission covers scanning. */
function androidPermissions(): Parameters<typeof PermissionsAndroid.requestMultiple>[0] {
  if (Platform.OS !== 'android') return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

/** On iOS the first call raises the system's prompt, and waits for the answer. */
export async function checkBluetooth(): Promise<BluetoothAccess> {
  for (const permission of androidPermissions()) {
    if (!(await PermissionsAndroid.check(permission))) return 'denied';
  }
  return new Promise((resolve) => {
    const subscription = bleManager().onStateChange((state) => {
      const access = ACCESS_BY_STATE[state];
      if (!access) return;
      subscription.remove();
      resolve(access);
    }, true);
  });
}

export async function requestBluetooth(): Promise<BluetoothAccess> {
  const permissions = androidPermissions();
  if (permissions.length > 0) await PermissionsAndroid.requestMultiple(permissions);
  return checkBluetooth();
}

export async function readyBleManager(): Promise<BleManager> {
  const access = await checkBluetooth();
  if (access !== 'ready') throw new UserFacingError(BLUETOOTH_PROBLEMS[access]);
  return bleManager();
}

/** Reports every named device, since most adapters don't advertise their service. */
export async function scanBluetooth(
  onFound: (device: NearbyDevice) => void,
  signal: AbortSignal,
): Promise<void> {
  const ble = await readyBleManager();
  if (signal.aborted) return;
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      timer = setTimeout(resolve, SCAN_DURATION_MS);
      signal.addEventListener('abort', () => resolve());
      ble
        .startDeviceScan(null, null, (error, device) => {
          const name = device?.localName ?? device?.name;
          if (error) reject(error);
          else if (device && name) onFound({ id: device.id, name });
        })
        .catch(reject);
    });
  } finally {
    clearTimeout(timer);
    await ble.stopDeviceScan();
  }
}
