import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';

/** The files, as text and by name, in the ZIP file that `act` makes the app hand out. */
export async function downloadedZip(app, act) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), act()]);
  const files = Object.entries(unzipSync(readFileSync(await download.path())));
  return Object.fromEntries(files.map(([name, bytes]) => [name, strFromU8(bytes)]));
}
