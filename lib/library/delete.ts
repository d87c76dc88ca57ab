// A delete has two steps, so that it can be undone: the item is hidden, and later its rows and files go.
import type { Device } from '~/lib/device';
import { PlainError } from '~/lib/errors';
import { editExtraction, forgetExtraction, timeAfter } from '~/lib/storage/extractions';

/** Takes an item out of the Library. Unless it is restored, `finishDelete` or the next start removes it for good. */
export async function hideItem(device: Device, id: string): Promise<void> {
  await editExtraction(device, id, { fields: { deleted: true } });
}

export async function restoreItem(device: Device, id: string): Promise<void> {
  if (!(await editExtraction(device, id, { fields: { deleted: false } }))) {
    throw new PlainError('This page has already been deleted for good.');
  }
}

/** Removes a hidden item's rows and files, and leaves its tombstone. An item that is not hidden stays. */
export async function finishDelete(device: Device, id: string): Promise<void> {
  const removed = await device.db.transaction(async (sql) => {
    const [row] = await sql.query<{ updated_at: string }>(
      'DELETE FROM extractions WHERE id = ? AND deleted = 1 RETURNING updated_at',
      [id],
    );
    if (!row) return false;
    // Dated by when the user deleted it: after a kill, today's time would undo what other devices have done since.
    await sql.query('REPLACE INTO tombstones (id, updated_at) VALUES (?, ?)', [id, timeAfter(row.updated_at, 0)]);
    return true;
  });
  if (removed) await forgetExtraction(device, id);
}
