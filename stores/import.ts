import { readableAddress } from '~/lib/address/readable';
import { countSaved } from '~/lib/batch/queue';
import { fetchListedPages } from '~/lib/import/fetch-pages';
import { findPages } from '~/lib/import/find-pages';
import { withCopy } from '~/lib/import/picked-file';
import { device } from '~/platform/device';
import type { FoundPages } from '~/types/import';
import type { PickedFile } from '~/types/picked-file';
import { defineTask } from './tasks';

export interface ImportPreview extends FoundPages {
  fileName: string;
  /** How many of the pages are in the Library already. */
  saved: number;
}

/** Its progress is the name of the file that is being read. */
export const importTask = defineTask<string>();

/** Reads a file, and adds nothing. */
export function previewImport(picked: PickedFile): Promise<ImportPreview> {
  return importTask.run('file', picked.name, async ({ signal }) => {
    const found = await withCopy(device.platform, picked, (file) => findPages(file, signal), { signal });
    return { ...found, fileName: picked.name, saved: await countSaved(device, found.pages, { signal }) };
  });
}

/** Like `previewImport`, for a sitemap or a feed on the web. */
export function previewList(url: string): Promise<ImportPreview> {
  return importTask.run(url, url, async ({ signal }) => {
    const found = await fetchListedPages(device.platform, url, signal);
    return { ...found, fileName: readableAddress(url), saved: await countSaved(device, found.pages, { signal }) };
  });
}
