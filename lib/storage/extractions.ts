// Stored extractions. Each function here is one transaction, and announces its change once that has landed.
import type { Device } from '~/lib/device';
import { LOCAL_FIELDS, type Extraction, type ExtractionEdit } from '~/types/extraction';
import type { Sql } from '~/types/platform';
import { emptyLog } from './database';
import { selectExtraction, updateExtraction } from './extraction-rows';
import { itemFolder } from './paths';

const NOT_A_CHANGE: readonly string[] = ['id', ...LOCAL_FIELDS];

export async function readExtraction({ db }: Device, id: string): Promise<Extraction | null> {
  return db.read((sql) => selectExtraction(sql, id));
}

function changesRecord({ fields = {}, patch = {}, append = {} }: ExtractionEdit): boolean {
  const edited = [fields, ...Object.values<object[]>(patch).flat()].flatMap(Object.keys);
  return Object.keys(append).length > 0 || edited.some((field) => !NOT_A_CHANGE.includes(field));
}

/** Now, or just after `previous` if the clock is behind it, so that a change always wins over what it changed. */
export function timeAfter(previous: string, now: number = Date.now()): string {
  return new Date(Math.max(now, Date.parse(previous) + 1)).toISOString();
}

/** `editExtraction` within the caller's transaction. Returns the edit to announce, or null if the extraction is gone. */
export async function writeEdit(sql: Sql, id: string, edit: ExtractionEdit): Promise<ExtractionEdit | null> {
  const [row] = await sql.query<{ updated_at: string }>('SELECT updated_at FROM extractions WHERE id = ?', [id]);
  if (!row) return null;
  const updatedAt = changesRecord(edit) ? timeAfter(row.updated_at) : row.updated_at;
  const stamped = { ...edit, fields: { ...edit.fields, updatedAt } };
  await updateExtraction(sql, id, stamped);
  return stamped;
}

/** Stores an edit, moving `updatedAt` on unless it only concerns downloads. False if the extraction is gone. */
export async function editExtraction(device: Device, id: string, edit: ExtractionEdit): Promise<boolean> {
  const stamped = await device.db.transaction((sql) => writeEdit(sql, id, edit));
  if (stamped) device.announce({ type: 'edited', id, edit: stamped });
  return stamped !== null;
}

/** Drops what is left of an extraction whose rows have been deleted: its work in progress, its cookies, its files and the log's copy of it. */
export async function forgetExtraction(device: Device, id: string): Promise<void> {
  device.live.get(id)?.stopDetails();
  device.live.delete(id);
  device.announce({ type: 'removed', id });
  await device.platform.files.remove(itemFolder(id));
  await device.db.read(emptyLog);
}
