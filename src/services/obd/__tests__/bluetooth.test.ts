import { PermissionsAndroid, Platform } from 'react-native';
import { fakeRadio } from 'react-native-ble-plx';

import { requestBluetooth, scanBluetooth } from '../links/bluetooth';

function onAndroid(apiLevel, granted) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(granted);
  return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
}

beforeEach(() => fakeRadio.reset());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it.each([
  [30, ['ACCESS_FINE_LOCATION']],
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('asks for what Android’s API level %i needs', async (apiLevel, names) => {
  const request = onAndroid(apiLevel, true);
  expect(await requestBluetooth()).toBe('ready');
  expect(request).toHaveBeenLastCalledWith(names.map((name) => `android.permission.${name}`));
});

it('never scans once Android’s user has refused', async () => {
  onAndroid(34, false);
  expect(await requestBluetooth()).toBe('denied');
  await expect(scanBluetooth(jest.fn(), new AbortController().signal)).rejects.toThrow('allowed');
  expect(fakeRadio.scanning).toBe(false);
});

it('ends a scan by itself', async () => {
  jest.useFakeTimers();
  const scan = scanBluetooth(jest.fn(), new AbortController().signal);
  await jest.advanceTimersByTimeAsync(9000);
  expect(fakeRadio.scanning).toBe(true);
  await jest.advanceTimersByTimeAsync(1000);
  await scan;
  expect(fakeRadio.scanning).toBe(false);
});
