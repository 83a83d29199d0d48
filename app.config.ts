import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const appId = process.env.APP_ID || 'com.example.vehicleperformancetimer';
const appleTeamId = process.env.APPLE_TEAM_ID || undefined;
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;

const NAVY = '#172033';
const MOTION_REASON = 'Motion sensors measure G-forces and time the start of a run exactly.';

const android = (names: string[]): string[] => names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Vehicle Performance Timer',
  slug: 'vehicle-performance-timer',
  version,
  orientation: 'default',
  icon: './assets/icon.png',
  updates: { enabled: false },
  extra: { hasGoogleMapsKey: googleMapsKey !== undefined },
  web: { output: 'single', favicon: './assets/favicon.png' },

  ios: {
    bundleIdentifier: appId,
    appleTeamId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'The local network is used to reach your Wi-Fi OBD2 adapter.',
    },
  },

  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: NAVY,
    },
    permissions: android([
      // Without it, Android 12 and later give about 5 motion readings a second.
      'HIGH_SAMPLING_RATE_SENSORS',
      'POST_NOTIFICATIONS',
      // The location task's jobs are persisted, which Android refuses without it.
      'RECEIVE_BOOT_COMPLETED',
      // Google's map needs it.
      'ACCESS_NETWORK_STATE',
    ]),
    // Libraries and the project template declare these, and the app uses none of them.
    blockedPermissions: android([
      'ACCESS_NOTIFICATION_POLICY',
      'ACTIVITY_RECOGNITION',
      'CHANGE_NETWORK_STATE',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  },

  plugins: [
    // First, because the first plugin's changes are made last.
    './plugins/withoutUnusedCapabilities.ts',
    './plugins/withoutCloudBackup.ts',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location times your runs and laps, also with the screen locked. It stays on this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_REASON,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/adaptive-icon-monochrome.png',
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_REASON }],
    [
      'react-native-ble-plx',
      {
        bluetoothAlwaysPermission: 'Bluetooth is used to reach your OBD2 adapter.',
        // Engine values are saved with the screen locked too.
        modes: ['central'],
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    ['expo-widgets', { bundleIdentifier: `${appId}.activity`, groupIdentifier: `group.${appId}` }],
    // The watch app can't be signed without a team.
    ...(appleTeamId ? ['@bacons/apple-targets'] : []),
  ],
};

export default config;
