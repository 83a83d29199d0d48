import AsyncStorage from '@react-native-async-storage/async-storage';

import { NO_ENTITLEMENT } from '@/lib/billing';

import { localBilling } from '../localBilling';

const day = (date: number, year = 2027) => new Date(year, 4, date, 12).getTime();

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.useFakeTimers({ now: day(1) });
});

it('gives the 3-day trial once, and a year after that', async () => {
  expect((await localBilling.getOffers()).yearly).toMatchObject({ trialEligible: true });
  expect(await localBilling.purchase('yearly')).toEqual({
    pro: true,
    source: 'yearly',
    expiresAt: day(4),
  });

  jest.setSystemTime(day(4) - 1);
  expect((await localBilling.getEntitlement()).pro).toBe(true);
  jest.setSystemTime(day(4));
  expect(await localBilling.getEntitlement()).toEqual(NO_ENTITLEMENT);

  jest.setSystemTime(day(10));
  expect((await localBilling.getOffers()).yearly.trialEligible).toBe(false);
  expect((await localBilling.purchase('yearly')).expiresAt).toBe(day(10, 2028));
});

it('adds a year bought during the trial to its end', async () => {
  await localBilling.purchase('yearly');
  expect((await localBilling.purchase('yearly')).expiresAt).toBe(day(4, 2028));
});

it('restores a lifetime purchase, which outlasts a yearly one', async () => {
  await localBilling.purchase('lifetime');
  await localBilling.purchase('yearly');
  jest.setSystemTime(day(1, 2040));
  expect(await localBilling.restore()).toEqual({ pro: true, source: 'lifetime', expiresAt: null });
});

it.each([
  ['cancel', /cancelled/],
  ['refuse', /refused/],
  ['unreachable', /can’t be reached/],
] as const)('changes nothing on %s, and keeps the trial', async (outcome, message) => {
  await localBilling.simulation!.setOutcome(outcome);
  await expect(localBilling.purchase('yearly')).rejects.toThrow(message);

  await localBilling.simulation!.setOutcome('approve');
  expect(await localBilling.getEntitlement()).toEqual(NO_ENTITLEMENT);
  expect((await localBilling.getOffers()).yearly.trialEligible).toBe(true);
});

it('gives no answer from a damaged account, but still sells', async () => {
  await AsyncStorage.setItem('localBilling', '{"lifetime":tr');
  await expect(localBilling.getEntitlement()).rejects.toThrow();
  expect((await localBilling.purchase('lifetime')).pro).toBe(true);
});
