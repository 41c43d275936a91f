import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { EXPO_ENVIRONMENT } from '../../../dev/server/expoEnvironment.js';

const buildDirectory = process.env.E2E_PREBUILT_DIRECTORY ?? '.cache/e2e';
export const PHONE_BUILD_DIRECTORY = resolve(buildDirectory, 'phone');
export const WEB_BUILD_DIRECTORY = resolve(buildDirectory, 'web');

/** Builds the phone app's browser entry and the web workspace, unless `E2E_PREBUILT_DIRECTORY` holds both. */
export default function buildApps() {
  if (process.env.E2E_PREBUILT_DIRECTORY) return;
  const env = { ...process.env, ...EXPO_ENVIRONMENT };
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', PHONE_BUILD_DIRECTORY], {
    cwd: 'dev',
    env,
  });
  execFileSync('npx', ['vite', 'build', '--emptyOutDir', '--outDir', WEB_BUILD_DIRECTORY], { cwd: 'web' });
}
