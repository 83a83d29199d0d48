import assert from 'node:assert/strict';

import type { ExpoConfig } from 'expo/config';

import { checkAndroid } from './android';
import { checkIos } from './ios';
import { withNativeProject, type BuildSettings, type NativeProject } from './scratchProject';

const APP_ID = 'com.example.check';
const BUILDS: Record<string, BuildSettings> = {
  'without a team id or map key': { APP_ID, APPLE_TEAM_ID: '', GOOGLE_MAPS_ANDROID_KEY: '' },
  'with both': { APP_ID, APPLE_TEAM_ID: 'ABCDE12345', GOOGLE_MAPS_ANDROID_KEY: 'not-a-real-key' },
};

function checkBundledConfig({ expo, settings }: NativeProject): void {
  const config: ExpoConfig = JSON.parse(expo('config', '--type', 'public', '--json'));
  assert.equal(config.extra?.hasGoogleMapsKey, settings.GOOGLE_MAPS_ANDROID_KEY !== '');
  assert.deepEqual(config.updates, { enabled: false });
  assert.equal(config.extra?.eas?.projectId, undefined);
}

async function main(): Promise<void> {
  for (const [name, settings] of Object.entries(BUILDS)) {
    await withNativeProject(settings, async (project) => {
      await checkAndroid(project);
      checkIos(project);
      checkBundledConfig(project);
    });
    console.log(`The native projects are as expected ${name}.`);
  }
}

void main();
