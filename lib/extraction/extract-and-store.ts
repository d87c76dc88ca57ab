import type { Device } from '~/lib/device';
import { downloadAssets } from '~/lib/downloads/download-assets';
import { editExtraction } from '~/lib/storage/extractions';
import { insertRecent, pruneUnsaved } from '~/lib/storage/recent';
import type { Extraction } from '~/types/extraction';
import type { Sql } from '~/types/platform';
import { bufferEdits } from './edit';
import { extractPage, type ExtractOptions, type PageResult } from './extract-page';
import { fillDetails } from './fill-details';

export interface StoreOptions extends ExtractOptions {
  /** Runs in the transaction that stores the result. If it throws, nothing is stored. */
  onStore?(sql: Sql, extraction: Extraction): Promise<void>;
}

function startDetails(device: Device, result: PageResult): void {
  const { id, headers } = result.extraction;
  const controller = new AbortController();
  const edits = bufferEdits(async (edit) => void (await editExtraction(device, id, edit)));
  const details = fillDetails(device.platform.fetch, result, { signal: controller.signal, onEdit: edits.add })
    .then(edits.flush)
    // The result stands without them, and shows them as unknown.
    .catch(() => undefined);
  device.live.set(id, { headers, cookies: result.access.cookies, details, stopDetails: () => controller.abort() });
  // Once, now, so that no list ever has to ask the site for it.
  downloadAssets(device, id, { favicon: true }, { signal: controller.signal }).catch(() => undefined);
}

/** Extracts a page and stores it as an unsaved result. Its slow details arrive afterwards, as edits. */
export async function extractAndStore(device: Device, address: string, options: StoreOptions): Promise<Extraction> {
  const result = await extractPage(device.platform, address, options);
  const { extraction } = result;
  await device.db.transaction(async (sql) => {
    await insertRecent(sql, extraction);
    await options.onStore?.(sql, extraction);
  });
  startDetails(device, result);
  device.announce({ type: 'stored', id: extraction.id });
  // What can't be pruned now is pruned after the next extraction.
  pruneUnsaved(device).catch(() => undefined);
  return extraction;
}
