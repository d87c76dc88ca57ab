// A delete has two steps, so that it can be undone: the item is hidden, and later its rows and files go.
import type { Device } from '~/lib/device';
import { PlainError } from '~/lib/errors';
import { forgetExtraction, writeEdit } from '~/lib/storage/extractions';
import { timeAfter } from '~/lib/storage/records';
import { transactionWithReserve } from '~/lib/storage/reserve';
import { selectList, updateRow } from '~/lib/storage/rows';
import { deleteItemRows } from '~/lib/storage/tombstones';

/** Takes an item out of the Library. Unless it is restored, `finishDelete` or the next start removes it for good. */
export async function hideItem(device: Device, id: string): Promise<void> {
  const edit = await transactionWithReserve(device, async (sql) => {
    const lastChange = 'SELECT max(updated_at) AS value FROM records WHERE item_id = ?';
    const [changedAt] = await selectList<string | null>(sql, lastChange, [id]);
    // Dated now: after a kill, the time of the next start would undo what other devices have done since.
    await updateRow(sql, 'extractions', { id }, { deletedAt: timeAfter(changedAt) });
    return writeEdit(sql, id, { fields: { deleted: true } });
  });
  if (edit) device.announce({ type: 'edited', id, edit });
}

/** No record has changed, so other devices never hear of it. */
export async function restoreItem(device: Device, id: string): Promise<void> {
  const edit = await transactionWithReserve(device, (sql) => writeEdit(sql, id, { fields: { deleted: false } }));
  if (!edit) throw new PlainError('This page has already been deleted for good.');
  device.announce({ type: 'edited', id, edit });
}

/**
 * Removes a hidden item's rows and files, and leaves its tombstone. An item that is not hidden stays, and one that
 * another device has tagged or highlighted meanwhile comes back.
 */
export async function finishDelete(device: Device, id: string): Promise<void> {
  const outcome = await transactionWithReserve(device, async (sql) => {
    const ifHidden = 'SELECT coalesce(deleted_at, updated_at) AS value FROM extractions WHERE id = ? AND deleted = 1';
    const [deletedAt] = await selectList<string>(sql, ifHidden, [id]);
    if (!deletedAt) return 'not hidden';
    return (await deleteItemRows(sql, id, deletedAt)) ? 'gone' : 'edited since';
  });
  if (outcome === 'gone') await forgetExtraction(device, id);
  if (outcome === 'edited since') await restoreItem(device, id);
}
