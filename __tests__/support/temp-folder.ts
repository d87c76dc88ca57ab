import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folders = [];
const stops = [];
afterAll(async () => {
  await Promise.all(stops.map((stop) => stop()));
  for (const folder of folders) rmSync(folder, { recursive: true, force: true });
});

/** Stops a writer when the test file ends. An `afterAll` of its own would run only once its folder is gone. */
export const stopBeforeFoldersGo = (stop) => void stops.push(stop);

/** A new folder that goes when the test file ends. */
export function tempFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'page-extractor-')));
  return folders.at(-1);
}
