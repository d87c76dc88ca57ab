import type { Device } from '~/lib/device';
import { insertWork } from '~/lib/pending/record';
import { runDetails } from '~/lib/pending/run';
import { extractOnDevice } from '~/lib/sign-in/extract';
import { insertRecent, pruneUnsaved } from '~/lib/storage/recent';
import type { Extraction } from '~/types/extraction';
import type { Sql } from '~/types/platform';
import type { ExtractOptions, PageResult } from './extract-page';

/**
 * Stores a result, whose slow details then arrive as edits. `insert` writes it, and may resolve to false if there is
 * no need to. If that throws, nothing is stored.
 */
export async function storeResult(
  device: Device,
  { extraction, access, unreadFonts }: PageResult,
  insert: (sql: Sql, extraction: Extraction) => Promise<boolean | void>,
): Promise<void> {
  const { id, headers } = extraction;
  const details = { extractionId: id, kind: 'details', data: unreadFonts } as const;
  const isStored = await device.db.transaction(async (sql) => {
    if ((await insert(sql, extraction)) === false) return false;
    await insertWork(sql, details);
    return true;
  });
  if (isStored) {
    device.live.set(id, { headers, cookies: access.cookies, stopDetails: () => undefined });
    // The result stands without them, and the next start tries again.
    runDetails(device, details, extraction).catch(() => undefined);
    device.announce({ type: 'stored', id });
  }
  // What can't be pruned now is pruned after the next extraction.
  pruneUnsaved(device).catch(() => undefined);
}

/** Extracts a page and stores it as the most recent unsaved result. */
export async function extractAndStore(device: Device, address: string, options: ExtractOptions): Promise<Extraction> {
  const result = await extractOnDevice(device, address, options);
  await storeResult(device, result, insertRecent);
  return result.extraction;
}
