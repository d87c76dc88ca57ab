// Exports the app's web build to dist/web, unless nothing that goes into it has changed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from './expo.mjs';

const FOLDERS = ['app', 'components', 'stores', 'platform', 'lib', 'types', 'assets', 'collector/dist', 'viewer/dist'];
const FILES = ['package-lock.json', 'index.ts', 'app.config.ts', 'global.css', 'tailwind.config.js', 'metro.config.js'];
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
  runExpo('export', '--platform', 'web', '--output-dir', 'dist/web');
  writeFileSync(STAMP, digest);
}
