import { planFor, settingsUnder } from '../plan';
import { DEFAULT_SETTINGS } from '../settings';

const free = planFor(false);
const pro = planFor(true);

it('gives a free user every mode but laps, 3 drives, one look, one template and the OBD demo', () => {
  expect((['drag', 'brake', 'bike', 'drift', 'free'] as const).every(free.allowsMode)).toBe(true);
  expect(free.allowsMode('lap')).toBe(false);
  expect([0, 1, 2, 3].map(free.allowsDrive)).toEqual([true, true, true, false]);
  expect([0, 1].map(free.allowsTemplate)).toEqual([true, false]);
  expect((['demo', 'ble', 'wifi'] as const).map(free.allowsObdMode)).toEqual([true, false, false]);
  expect(free.allowsLook('standard', 0)).toBe(true);
  expect(free.allowsLook('standard', 1)).toBe(false);
  expect(free.allowsLook('dial', 0)).toBe(false);
});

it('counts five runs down to none, and none for Pro', () => {
  expect([0, 4, 5, 9].map(free.runsLeft)).toEqual([5, 1, 0, 0]);
  expect(pro.runsLeft(9)).toBeNull();
});

it('sets Pro choices aside without Pro, and keeps the rest', () => {
  const stored = {
    ...DEFAULT_SETTINGS,
    rollout: true,
    mode: 'lap',
    obdMode: 'ble',
    designId: 'dial',
    schemeIndex: 2,
  } as const;
  expect(settingsUnder(pro, stored)).toEqual(stored);
  expect(settingsUnder(free, stored)).toEqual({ ...DEFAULT_SETTINGS, rollout: true });
});
