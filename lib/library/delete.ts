// A delete has two steps, so that it can be undone: the item is hidden, and later its rows and files go.
import type { Device } from '~/lib/device';
import { PlainError } from '~/lib/errors';
import { forgetExtraction } from '~/lib/storage/extractions';
import { timeAfter } from '~/lib/storage/records';
import { transactionWithReserve } from '~/lib/storage/reserve';
import { selectList } from '~/lib/storage/rows';
import { deleteItemRows } from '~/lib/storage/tombstones';

/** Past so many, one word that anything may have changed costs the screens less than a word for each. */
const MOST_ANNOUNCED = 50;

function announceHidden(device: Device, items: { id: string }[], deleted: boolean): void {
  if (items.length > MOST_ANNOUNCED) return device.announce({ type: 'all' });
  for (const { id } of items) device.announce({ type: 'edited', id, edit: { fields: { deleted } } });
}

/** Takes items out of the Library. Unless they are restored, `finishDelete` or the next start removes them for good. */
export async function hideItems(device: Device, ids: string[]): Promise<void> {
  const hidden = await transactionWithReserve(device, async (sql) => {
    const changes = await sql.query<{ id: string; changedAt: string | null }>(
      'SELECT value AS id, (SELECT max(updated_at) FROM records WHERE item_id = value) AS changedAt FROM json_each(?)',
      [JSON.stringify(ids)],
    );
    // Dated now: after a kill, the time of the next start would undo what other devices have done since.
    const times = Object.fromEntries(changes.map(({ id, changedAt }) => [id, timeAfter(changedAt)]));
    return sql.query<{ id: string }>(
      `UPDATE extractions SET deleted = 1, deleted_at = times.value
       FROM json_each(?) AS times WHERE extractions.id = times.key RETURNING extractions.id`,
      [JSON.stringify(times)],
    );
  });
  announceHidden(device, hidden, true);
}

/** No record has changed, so other devices never hear of it. */
export async function restoreItems(device: Device, ids: string[]): Promise<void> {
  const restore = 'UPDATE extractions SET deleted = 0 WHERE id IN (SELECT value FROM json_each(?)) RETURNING id';
  const restored = await transactionWithReserve(device, (sql) =>
    sql.query<{ id: string }>(restore, [JSON.stringify(ids)]),
  );
  if (!restored.length) throw new PlainError('This page has already been deleted for good.');
  announceHidden(device, restored, false);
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
  if (outcome === 'edited since') await restoreItems(device, [id]);
}

/** One at a time, so that each fits the reserve on a full disk and other queries get in between. */
export async function finishDeletes(device: Device, ids: string[]): Promise<void> {
  for (const id of ids) await finishDelete(device, id);
}
