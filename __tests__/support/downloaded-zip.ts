import { strFromU8, unzipSync } from 'fflate';
import { receiveFile } from './files-in-and-out';

/** The files, as text and by name, in the ZIP file that `act` makes the app hand out. */
export async function downloadedZip(app, act) {
  const files = Object.entries(unzipSync(await receiveFile(app, act)));
  return Object.fromEntries(files.map(([name, bytes]) => [name, strFromU8(bytes)]));
}
