import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'targets'];

/** The builder's settings. An empty one counts as not set. */
export type BuildSettings = {
  APP_ID: string;
  APPLE_TEAM_ID: string;
  GOOGLE_MAPS_ANDROID_KEY: string;
};

export interface NativeProject {
  root: string;
  settings: BuildSettings;
  read(file: string): string;
  expo(...args: string[]): string;
}

/** Generates both native projects in a temporary folder, so that the checkout stays clean. */
export async function withNativeProject(
  settings: BuildSettings,
  check: (project: NativeProject) => Promise<void>,
): Promise<void> {
  const root = mkdtempSync(path.join(tmpdir(), 'native-check-'));
  const expo = (...args: string[]): string =>
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
      cwd: root,
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, ...settings, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
  try {
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(ROOT, input), path.join(root, input), { recursive: true });
    }
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(root, 'node_modules'), 'junction');
    expo('prebuild', '--no-install', '--platform', 'all');
    const read = (file: string): string => readFileSync(path.join(root, file), 'utf8');
    await check({ root, settings, read, expo });
  } finally {
    rmSync(root, { recursive: true, force: true });
  }
}
