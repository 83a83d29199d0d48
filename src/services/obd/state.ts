/** Null where the vehicle doesn't report the value, or hasn't yet. */
export interface EngineValues {
  rpm: number | null;
  /** Manifold pressure above the air's. Negative is vacuum. */
  boostKpa: number | null;
  coolantC: number | null;
  intakeC: number | null;
  oilC: number | null;
  throttlePct: number | null;
}

const NO_ENGINE_VALUES: EngineValues = {
  rpm: null,
  boostKpa: null,
  coolantC: null,
  intakeC: null,
  oilC: null,
  throttlePct: null,
};

/** `connecting` has never been connected, `lost` has. Both keep retrying. */
export type ObdStatus = 'off' | 'connecting' | 'connected' | 'lost';

export interface ObdState {
  status: ObdStatus;
  /** The values come from the demo engine unit, not from a vehicle. */
  demo: boolean;
  /** While lost, the last ones read. */
  values: EngineValues;
  /** Why the last attempt failed, in words for the user. */
  problem: string | null;
}

export const OBD_OFF: ObdState = {
  status: 'off',
  demo: false,
  values: NO_ENGINE_VALUES,
  problem: null,
};

export type BluetoothAccess = 'ready' | 'off' | 'denied' | 'unsupported';

export const BLUETOOTH_PROBLEMS: Record<Exclude<BluetoothAccess, 'ready'>, string> = {
  off: 'Bluetooth is off. Turn it on to reach the adapter.',
  denied: 'Bluetooth isn’t allowed for this app. Allow it in the phone’s settings.',
  unsupported: 'A Bluetooth adapter needs the app on a phone with Bluetooth LE.',
};

export interface NearbyDevice {
  id: string;
  name: string;
}
