import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import type { NativeProject } from './scratchProject';

const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainApplicationMetaDataValue } =
  AndroidConfig.Manifest;

const MAIN = 'android/app/src/main';
const PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
];

function libraryManifestPaths(root: string): string[] {
  const inside = (folder: string): string[] =>
    readdirSync(folder).map((name) => path.join(folder, name));
  return inside(path.join(root, 'node_modules'))
    .flatMap((entry) => (path.basename(entry).startsWith('@') ? inside(entry) : [entry]))
    .map((library) => path.join(library, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file));
}

/** What Gradle would merge from the app's manifest and those of the npm packages. */
async function mergedPermissions(manifestPaths: string[]): Promise<string[]> {
  const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = (list: typeof entries): string[] =>
    list.map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  const removed = names(entries.filter(({ $ }) => $['tools:node'] === 'remove'));
  return [...new Set(names(entries))].filter((name) => !removed.includes(name)).sort();
}

export async function checkAndroid({ root, settings, read }: NativeProject): Promise<void> {
  const manifestPath = path.join(root, MAIN, 'AndroidManifest.xml');
  const manifest = await readAndroidManifestAsync(manifestPath);
  assert.deepEqual(
    await mergedPermissions([manifestPath, ...libraryManifestPaths(root)]),
    PERMISSIONS,
  );

  const application = getMainApplicationOrThrow(manifest).$;
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = read(`${MAIN}/res/xml/data_extraction_rules.xml`);
  for (const section of ['cloud-backup', 'device-transfer']) {
    // The SQLite file is in the `file` domain, and AsyncStorage in `database`.
    for (const domain of ['file', 'database']) {
      assert.match(
        rules,
        new RegExp(`<${section}>.*<exclude domain="${domain}".*</${section}>`, 's'),
      );
    }
  }

  assert.equal(
    getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY') ?? '',
    settings.GOOGLE_MAPS_ANDROID_KEY,
  );
  assert.ok(
    existsSync(path.join(root, MAIN, 'res/drawable-mdpi/location_foreground_service_icon.png')),
    'The live notification’s icon is missing.',
  );
}
