import {
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const BLUETOOTH_BEFORE_ANDROID_12 = /\.BLUETOOTH(_ADMIN)?$/;

/** expo-widgets adds the push entitlement even with push turned off. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** expo-task-manager adds background fetch, whatever the tasks are. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes;
    mod.modResults.UIBackgroundModes = modes?.filter((mode) => mode !== 'fetch');
    return mod;
  });

const withOldBluetoothCapped: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $: permission } of mod.modResults.manifest['uses-permission'] ?? []) {
      if (BLUETOOTH_BEFORE_ANDROID_12.test(permission['android:name'])) {
        Object.assign(permission, { 'android:maxSdkVersion': '30' });
      }
    }
    return mod;
  });

/** Takes back what other plugins add and have no option to leave out. */
const withoutUnusedCapabilities: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPush, withoutBackgroundFetch, withOldBluetoothCapped]);

export default withoutUnusedCapabilities;
