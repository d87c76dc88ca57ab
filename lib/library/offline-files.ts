// The files that follow a saved item's text.
import type { Device } from '~/lib/device';
import { missingAssets, offlineChoice } from '~/lib/downloads/assets';
import { downloadAssets, SAVE_BUDGET_BYTES } from '~/lib/downloads/download-assets';
import type { Extraction } from '~/types/extraction';

export interface FileCounts {
  downloaded: number;
  /** Those that an offline copy needs and lacks, whether they failed or were never tried. */
  missing: number;
  /** How many failed, by reason. */
  failures: Map<string, number>;
}

export function countFiles(extraction: Extraction): FileCounts {
  const files = [...extraction.images, ...extraction.sources];
  const missing = new Set(
    missingAssets(extraction, { ...offlineChoice(extraction), favicon: false }).map(({ id }) => id),
  );
  const failures = new Map<string, number>();
  for (const { id, downloadError } of files) {
    if (downloadError && missing.has(id)) failures.set(downloadError, (failures.get(downloadError) ?? 0) + 1);
  }
  return { downloaded: files.filter(({ localPath }) => localPath).length, missing: missing.size, failures };
}

/** From now on, the item fetches only what the user asks for. */
export async function settleFiles({ db }: Device, id: string): Promise<void> {
  await db.transaction((sql) => sql.query('UPDATE extractions SET files_due = 0 WHERE id = ?', [id]));
}

/**
 * Downloads a saved item's files if they are due: it was saved with downloads on or came by sync, and no attempt has
 * yet run to its end. Otherwise it makes no request.
 */
export async function fetchDueFiles(
  device: Device,
  id: string,
  budgetBytes: number = SAVE_BUDGET_BYTES,
): Promise<void> {
  const due = await device.db.read((sql) =>
    sql.query('SELECT 1 FROM extractions WHERE id = ? AND saved = 1 AND deleted = 0 AND files_due = 1', [id]),
  );
  if (!due.length) return;
  await downloadAssets(device, id, 'offline', { budgetBytes });
  await settleFiles(device, id);
}
