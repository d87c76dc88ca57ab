// What release 1.0.0 wrote: a paired device's folder, its server's tables, and the items and jobs as it read them back.
// The sample page has files, tags and a link check. The other pages' titles say what was done to them.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';

const entries = unzipSync(readFileSync('__tests__/sync/fixtures/release-1.0.0.zip'));
const jsonIn = (name) => JSON.parse(strFromU8(entries[name]));

export const released = { ...jsonIn('expected.json'), serverStatements: jsonIn('server.json') };

export function unpackReleasedDevice(folder) {
  for (const [name, bytes] of Object.entries(entries)) {
    if (!name.startsWith('device/')) continue;
    const path = join(folder, relative('device', name));
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, bytes);
  }
  return folder;
}
