import { DEFAULT_SETTINGS } from '@/lib/settings';

import { adapterFor } from '../adapterFor';
import { ObdConnection } from '../ObdConnection';

let connection;
let frame;

async function valuesAt(speedMps, longG) {
  frame = { speedMps, longG };
  await jest.advanceTimersByTimeAsync(1500);
  return connection.getState().values;
}

async function finish(promise) {
  await jest.advanceTimersByTimeAsync(1000);
  return promise;
}

beforeEach(async () => {
  jest.useFakeTimers();
  frame = null;
  connection = new ObdConnection();
  connection.connect(adapterFor({ ...DEFAULT_SETTINGS, obdMode: 'demo' }, () => frame));
  await jest.advanceTimersByTimeAsync(1000);
});

afterEach(() => {
  connection.disconnect();
  jest.useRealTimers();
});

it('gives every value, at idle, with no drive', () => {
  const { status, demo, values } = connection.getState();
  expect({ status, demo }).toEqual({ status: 'connected', demo: true });
  expect(Object.values(values)).not.toContain(null);
  expect(values.rpm).toBeCloseTo(800, -2);
  expect(values.boostKpa).toBeLessThan(0);
});

it('follows the drive through a launch, a gear change and a stop', async () => {
  const firstGear = await valuesAt(14, 0.6);
  expect(firstGear.rpm).toBeGreaterThan(5500);
  expect(firstGear.throttlePct).toBe(100);
  expect(firstGear.boostKpa).toBeGreaterThan(80);
  expect((await valuesAt(17, 0.6)).rpm).toBeLessThan(firstGear.rpm);

  const braking = await valuesAt(20, -0.9);
  expect(braking.throttlePct).toBeLessThan(5);
  expect(braking.boostKpa).toBeLessThan(0);
});

it('has one fault code until it is cleared', async () => {
  expect(await finish(connection.readFaultCodes())).toEqual(['P0420']);
  await finish(connection.clearFaultCodes());
  expect(await finish(connection.readFaultCodes())).toEqual([]);
});

it('gives its values to demo drives only', () => {
  expect(connection.valuesForSample({ demo: true })).not.toBeNull();
  expect(connection.valuesForSample({ demo: false })).toBeNull();
});

it.each(['off', 'ble', 'wifi'])('connects to nothing in %s mode by default', (obdMode) => {
  expect(adapterFor({ ...DEFAULT_SETTINGS, obdMode }, () => null)).toBeNull();
});
