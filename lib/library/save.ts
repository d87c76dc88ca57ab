import type { Device } from '~/lib/device';
import { PlainError } from '~/lib/errors';
import { writeEdit } from '~/lib/storage/extractions';

export interface SaveOptions {
  /** Whether the item's images, sources and favicon are then due, so that `fetchDueFiles` downloads them. */
  downloadFiles: boolean;
}

/** Puts a stored result into the library, unless it is there. Resolves once its text is safe. */
export async function saveToLibrary(device: Device, id: string, { downloadFiles }: SaveOptions): Promise<void> {
  const edit = await device.db.transaction(async (sql) => {
    const [row] = await sql.query<{ saved: number }>('SELECT saved FROM extractions WHERE id = ? AND deleted = 0', [
      id,
    ]);
    if (!row) throw new PlainError('This result is no longer on the device. Extract the page again.');
    if (row.saved) return null;
    await sql.query('UPDATE extractions SET files_due = ? WHERE id = ?', [Number(downloadFiles), id]);
    return writeEdit(sql, id, { fields: { saved: true } });
  });
  if (edit) device.announce({ type: 'edited', id, edit });
}
