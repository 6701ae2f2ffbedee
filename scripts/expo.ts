import { execFileSync, type ExecFileSyncOptions } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs an Expo command for the app, with no network and no questions. */
export const expo = (args: string[], stdio: ExecFileSyncOptions['stdio'] = 'inherit') =>
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: new URL('../frontend', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    stdio,
  });
