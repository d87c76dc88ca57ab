// Stored extractions. Each function here is one transaction, and announces its change once that has landed.
import type { Device } from '~/lib/device';
import type { Extraction, ExtractionEdit } from '~/types/extraction';
import type { Sql } from '~/types/platform';
import { selectExtraction, updateExtraction } from './extraction-rows';
import { tidyFolder, tidyReleased } from './item-folders';
import { releaseFreeSpace } from './reserve';

export async function readExtraction({ db }: Device, id: string): Promise<Extraction | null> {
  return db.read((sql) => selectExtraction(sql, id));
}

export async function isStored(sql: Sql, id: string): Promise<boolean> {
  return (await sql.query('SELECT 1 FROM extractions WHERE id = ?', [id])).length > 0;
}

/** `editExtraction` within the caller's transaction. Returns the edit to announce, or null if the extraction is gone. */
export async function writeEdit(sql: Sql, id: string, edit: ExtractionEdit): Promise<ExtractionEdit | null> {
  return (await isStored(sql, id)) ? updateExtraction(sql, id, edit) : null;
}

/** Stores an edit. False if the extraction is gone. */
export async function editExtraction(device: Device, id: string, edit: ExtractionEdit): Promise<boolean> {
  const stored = await device.db.transaction((sql) => writeEdit(sql, id, edit));
  if (stored) device.announce({ type: 'edited', id, edit: stored });
  return stored !== null;
}

/** Drops what is left of an extraction whose rows have been deleted: its work in progress, its cookies, its files and its space. */
export async function forgetExtraction(device: Device, id: string): Promise<void> {
  device.live.get(id)?.stopDetails();
  device.live.delete(id);
  device.announce({ type: 'removed', id });
  await tidyFolder(device, id);
  await tidyReleased(device);
  await releaseFreeSpace(device);
}
