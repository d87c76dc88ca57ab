import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folders = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

/** A new folder that goes when the test file ends. */
export function tempFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'page-extractor-')));
  return folders.at(-1);
}
