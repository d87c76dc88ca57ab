import type { Sql } from '~/types/platform';
import { KINDS_THAT_OUTLIVE_A_DELETE, restoredItem } from '~/types/sync';
import { keyOf, storeRecord } from './records';

/** The server drops the records of a deleted item, so one that is back needs them all again. */
export async function resendItem(sql: Sql, id: string): Promise<void> {
  await sql.query('UPDATE records SET sent = 0 WHERE item_id = ?', [id]);
}

/**
 * Carries out a delete made at `deletedAt`, here or on another device: all of the item's rows give way to a tombstone.
 * If it was tagged or highlighted later than that, it stays. Returns whether it is gone.
 */
export async function deleteItemRows(sql: Sql, id: string, deletedAt: string): Promise<boolean> {
  const [later] = await sql.query<{ updated_at: string }>(
    `SELECT updated_at FROM records
     WHERE item_id = ? AND updated_at > ? AND NOT deleted AND kind IN (SELECT value FROM json_each(?))
     ORDER BY updated_at DESC LIMIT 1`,
    [id, deletedAt, JSON.stringify(KINDS_THAT_OUTLIVE_A_DELETE)],
  );
  if (later) {
    await storeRecord(sql, restoredItem(id, later.updated_at));
    await resendItem(sql, id);
    return false;
  }
  await sql.query('DELETE FROM extractions WHERE id = ?', [id]);
  await sql.query('DELETE FROM records WHERE item_id = ?', [id]);
  await storeRecord(sql, { ...keyOf(id, 'item'), updatedAt: deletedAt, deleted: true });
  return true;
}
