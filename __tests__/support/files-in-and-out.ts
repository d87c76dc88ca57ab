import { readFile } from 'node:fs/promises';

/** Answers the file picker that `tap` opens. */
export async function chooseFile({ page }, tap, name, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** The bytes of the file that `tap` shares. */
export async function receiveFile({ page }, tap) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap()]);
  return readFile(await download.path());
}
