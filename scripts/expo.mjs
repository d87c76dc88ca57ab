import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

/** Runs an Expo command that needs no network and reports nothing. Only its errors are shown. */
export function runExpo(...args) {
  execFileSync(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
