// Runs Expo's command line offline. `tsx scripts/expo.ts ARGS` does the same from a shell.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { copyVendorFiles } from './vendor-files';

export function runExpo(args: string[]): void {
  copyVendorFiles();
  execFileSync(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    stdio: ['inherit', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

if (process.argv[1] === import.meta.filename) runExpo(process.argv.slice(2));
