import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Vehicle Performance Timer',
  slug: 'vehicle-performance-timer',
  version: '1.0.0',
  orientation: 'default',
  ios: { supportsTablet: true },
  web: { output: 'single' },
};

export default config;
