import { PermissionsAndroid, Platform, TurboModuleRegistry } from 'react-native';

import { requestLiveActivityPermission } from '../permission';

// The library's own JavaScript runs, so that its checks of each option apply.
const native = {
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  addListener() {},
  removeListeners() {},
};

beforeAll(() => {
  Platform.OS = 'android';
  const { getEnforcing } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation((name) => (name === 'NotifeeApiModule' ? native : getEnforcing(name)));
});

it('keeps one silent, ongoing notification up to date, and removes it', async () => {
  const { activitySurface } = require('../surface.android');
  const glance = { state: 'Recording', speedUnit: 'mph', figure: { label: 'Time', value: '0:12' } };
  await activitySurface.show({ ...glance, speed: '40' });
  await activitySurface.show({ ...glance, speed: '45' });
  await activitySurface.end();

  expect(native.createChannel).toHaveBeenCalledTimes(1);
  const [channel] = native.createChannel.mock.calls[0];
  expect(channel.vibration).toBe(false);
  expect(channel.sound).toBeUndefined();

  const [[first], [second]] = native.displayNotification.mock.calls;
  expect(second).toMatchObject({
    id: first.id,
    title: '45 mph',
    body: 'Time: 0:12',
    android: { channelId: channel.id, ongoing: true, onlyAlertOnce: true },
  });
  expect(native.cancelAllNotificationsWithIds.mock.calls[0]).toContainEqual([first.id]);
});

it.each([
  [32, []],
  [33, [['android.permission.POST_NOTIFICATIONS']]],
])('asks for what API level %i needs', async (level, requests) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockReset().mockResolvedValue('denied');
  await requestLiveActivityPermission();
  expect(request.mock.calls).toEqual(requests);
});
