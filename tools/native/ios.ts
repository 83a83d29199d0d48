import assert from 'node:assert/strict';

import { IOSConfig } from 'expo/config-plugins';
import { parse, type PlistObject } from 'plist';

import type { NativeProject } from './scratchProject';

const APP = 'VehiclePerformanceTimer';
const USAGE_DESCRIPTIONS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

export function checkIos({ root, settings, read }: NativeProject): void {
  const readPlist = (name: string): PlistObject => parse(read(`ios/${APP}/${name}`)) as PlistObject;
  const info = readPlist('Info.plist');
  const descriptions = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(descriptions.sort(), USAGE_DESCRIPTIONS);
  // A library's stock text names the product by this variable.
  descriptions.forEach((key) => assert.doesNotMatch(String(info[key]), /PRODUCT_NAME|Expo/));
  assert.deepEqual(
    new Set(info.UIBackgroundModes as string[]),
    new Set(['location', 'bluetooth-central']),
  );
  assert.equal(info.NSSupportsLiveActivities, true);

  assert.deepEqual(readPlist(`${APP}.entitlements`), {
    'com.apple.security.application-groups': [`group.${settings.APP_ID}`],
  });

  assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
  assert.match(
    read(`ios/${APP}/AppDelegate.swift`),
    /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*startReactNative/s,
  );

  const targets = IOSConfig.Target.getNativeTargets(IOSConfig.XcodeUtils.getPbxproj(root));
  assert.deepEqual(targets.map(([, target]) => target.name.replaceAll('"', '')).sort(), [
    'ExpoWidgetsTarget',
    ...(settings.APPLE_TEAM_ID ? ['TimerWatch'] : []),
    APP,
  ]);
}
