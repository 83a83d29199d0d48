import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistStore, type Persistor } from 'redux-persist';

import { DEFAULT_SETTINGS } from '@/lib/settings';
import { localBilling } from '@/services/billing/localBilling';

import { runCounted } from '../quota';
import { settingsChanged } from '../settings';
import { createStore } from '../store';
import released from './storage-1.0.0.json';

const RELEASED_SETTINGS = {
  units: { speed: 'kmh', distance: 'm' },
  rollout: true,
  sensitivity: 'high',
  mode: 'lap',
  entrySpeedMps: 25,
  vehicleId: '7b0c2f0e-5d0a-4c55-9a53-0d6f1f3f6a11',
  motionAllowed: false,
  designId: 'dial',
  schemeIndex: 2,
  obdMode: 'wifi',
  obdDeviceId: '00:00:5E:00:53:01',
  wifiHost: '192.0.2.10',
  wifiPort: 35001,
  safetyAcceptedAt: 1799000000000,
  firstLaunchDone: true,
};
const RELEASED_PRO = { pro: true, source: 'yearly', expiresAt: 1830000000000 };
const RELEASED_QUOTA = { '2027-01': ['first', 'second'] };

let persistor: Persistor;

async function open(changes = {}) {
  await AsyncStorage.multiSet(Object.entries({ ...released, ...changes }));
  const store = createStore();
  await new Promise<void>((loaded) => (persistor = persistStore(store, null, loaded)));
  await persistor.flush();
  return store;
}

afterEach(async () => {
  await persistor.flush();
  jest.restoreAllMocks();
});

it('opens all that version 1.0.0 stored', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(1799200000000);
  expect((await open()).getState()).toMatchObject({
    settings: RELEASED_SETTINGS,
    entitlement: { ...RELEASED_PRO, checkedAt: 1799100000000 },
    quota: { driveIdsByMonth: RELEASED_QUOTA },
  });
  expect(await localBilling.getEntitlement()).toEqual(RELEASED_PRO);
});

it.each(['', '{"units":"{\\"spe', 'null', '[1,2]', '"text"', '{"mode":"not json"}'])(
  'takes the default settings for the stored text %j, and keeps Pro and the quota',
  async (damaged) => {
    expect((await open({ 'persist:settings': damaged })).getState()).toMatchObject({
      settings: DEFAULT_SETTINGS,
      entitlement: RELEASED_PRO,
      quota: { driveIdsByMonth: RELEASED_QUOTA },
    });
  },
);

it('resets only the settings whose values are wrong', async () => {
  const wrong = { mode: '"warp"', schemeIndex: '9', entrySpeedMps: '-1', wifiPort: '"x"' };
  const stored = JSON.stringify({ ...JSON.parse(released['persist:settings']), ...wrong });
  expect((await open({ 'persist:settings': stored })).getState().settings).toMatchObject({
    ...RELEASED_SETTINGS,
    mode: 'drag',
    schemeIndex: 0,
    entrySpeedMps: DEFAULT_SETTINGS.entrySpeedMps,
    wifiPort: null,
  });
});

it('counts a drive once, even when it is reported again in another month', async () => {
  const store = await open();
  store.dispatch(runCounted({ driveId: 'second', monthKey: '2027-02' }));
  store.dispatch(runCounted({ driveId: 'third', monthKey: '2027-02' }));
  expect(store.getState().quota.driveIdsByMonth).toEqual({
    ...RELEASED_QUOTA,
    '2027-02': ['third'],
  });
});

it('reports a failed write until the next change is saved', async () => {
  const store = await open();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  store.dispatch(settingsChanged({ rollout: false }));
  await persistor.flush();
  expect(store.getState().storageHealth.writeFailed).toBe(true);

  store.dispatch(settingsChanged({ rollout: true }));
  await persistor.flush();
  expect(store.getState().storageHealth.writeFailed).toBe(false);
});
