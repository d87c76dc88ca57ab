import { startWork } from '~/lib/pending/run';
import { readExtraction } from '~/lib/storage/extractions';
import { openDevice } from './device';
import { pageWithFiles, saveItem, STYLESHEET } from './library';
import { startSite } from './site';

/** Gives each test a new device, and a site for `pageWithFiles`. */
export function beforeEachWithLibrary(receive) {
  let site;
  beforeEach(async () => {
    site = await startSite({ ...STYLESHEET });
    receive({ site, device: openDevice() });
  });
  afterEach(() => site.close());
}

/** Saves a `pageWithFiles`, downloads them, and returns it as stored. */
export async function saveWithFiles(device, site, overrides = {}) {
  const { id } = await saveItem(device, pageWithFiles(site, overrides));
  await startWork(device, id);
  return readExtraction(device, id);
}
