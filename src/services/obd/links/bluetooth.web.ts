import type { BluetoothAccess, NearbyDevice } from '@/services/obd/state';
import { needsPhone } from './link';

export const checkBluetooth = async (): Promise<BluetoothAccess> => 'unsupported';
export const requestBluetooth = checkBluetooth;

export const scanBluetooth = (
  _onFound: (device: NearbyDevice) => void,
  _signal: AbortSignal,
): Promise<void> => needsPhone();
