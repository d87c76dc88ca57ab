// Exports the app's web build to dist/web, unless nothing that goes into it has changed.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const FOLDERS = ['app', 'components', 'stores', 'platform', 'lib', 'types', 'assets', 'collector/dist'];
const FILES = ['package-lock.json', 'app.config.ts', 'global.css', 'tailwind.config.js', 'metro.config.js'];
const STAMP = 'dist/web/.inputs';

const inputs = [
  ...FILES,
  ...FOLDERS.flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name))),
];
const hash = createHash('sha256');
for (const path of inputs.sort()) if (statSync(path).isFile()) hash.update(path).update(readFileSync(path));
const digest = hash.digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== digest) {
  console.error('Building the app…');
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', 'dist/web'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  writeFileSync(STAMP, digest);
}
