// Puts a record from the server, or from a backup, into the library.
import type { Change } from '~/lib/device';
import { totalFiles } from '~/lib/library/file-counts';
import { storeCapture } from '~/lib/storage/captures';
import { pick } from '~/lib/storage/columns';
import { summaryColumns } from '~/lib/storage/extraction-rows';
import { isStored } from '~/lib/storage/extractions';
import { indexAnnotations, indexItem } from '~/lib/storage/library-index';
import { keyOf, selectPayloads, selectRecord, storeRecord, timeAfter, type RecordRow } from '~/lib/storage/records';
import { insertRow, updateRow } from '~/lib/storage/rows';
import { deleteItemRows, resendItem } from '~/lib/storage/tombstones';
import type { Sql } from '~/types/platform';
import type { LiveRecord, SyncRecord } from '~/types/sync';
import { openEnvelope, type Opened } from './envelope';
import { mergeRows } from './merge-rows';
import { markSent } from './state';

/** What to announce of the item. `added` is one that this device did not have. */
export type Applied = 'nothing' | 'added' | Extract<Change['type'], 'stored' | 'removed' | 'highlight' | 'reading'>;

const MERGED_KINDS = ['linkCheck', 'details'];

async function applyDelete(sql: Sql, record: SyncRecord): Promise<Applied> {
  const wasStored = await isStored(sql, record.itemId);
  if (!(await deleteItemRows(sql, record.itemId, record.updatedAt))) return 'nothing';
  await markSent(sql, [record]);
  return wasStored ? 'removed' : 'nothing';
}

async function applyCapture(sql: Sql, record: LiveRecord, opened: Opened & { kind: 'capture' }): Promise<Applied> {
  const { id, updatedAt } = record;
  const summary = { ...pick(opened.payload, summaryColumns.fields), updatedAt, saved: true };
  const wasStored = await isStored(sql, id);
  if (wasStored) await updateRow(sql, 'extractions', { id }, summary);
  else {
    const [tagged] = await selectPayloads(sql, id, 'tags');
    await insertRow(sql, 'extractions', {
      ...summary,
      id,
      tags: tagged?.payload.tags ?? [],
      deleted: false,
      fileCount: totalFiles(opened.payload),
    });
  }
  await storeCapture(sql, id, opened.payload, opened.gzip ?? (await sql.gzip(opened.json)));
  await storeRecord(sql, { ...record, sent: true, payload: null });
  await indexItem(sql, id);
  return wasStored ? 'stored' : 'added';
}

/** Their record as it is to be stored. If ours has rows to add, the sum is a new copy, still to be sent. */
function withOurRows(theirs: LiveRecord, ours: RecordRow | undefined): LiveRecord & { sent: boolean } {
  if (!MERGED_KINDS.includes(theirs.kind) || !ours?.payload || ours.unreadable) return { ...theirs, sent: true };
  const oursIsLater = ours.updatedAt > theirs.updatedAt;
  const theirRows = JSON.parse(theirs.payload);
  const payload = JSON.stringify(mergeRows(theirRows, JSON.parse(ours.payload), oursIsLater));
  if (payload === JSON.stringify(theirRows)) return { ...theirs, sent: true };
  return { ...theirs, payload, updatedAt: timeAfter((oursIsLater ? ours : theirs).updatedAt), sent: false };
}

/** A picture's file is always the one at its `src`. So if a larger one was found elsewhere, ours is fetched again. */
async function dropOutdatedFiles(sql: Sql, id: string, detailsBefore: string, details: string): Promise<void> {
  const dropped = await sql.query(
    `DELETE FROM downloads WHERE extraction_id = ? AND id IN (
       SELECT key FROM (SELECT key, value ->> 'src' AS src FROM json_each(?, '$.images') WHERE src IS NOT NULL
                        EXCEPT SELECT key, value ->> 'src' FROM json_each(?, '$.images')))
     RETURNING id`,
    [id, details, detailsBefore],
  );
  if (dropped.length) await updateRow(sql, 'extractions', { id }, { filesDue: true });
}

/** The later copy wins. At a tie the server's does, since the server keeps the copy that reached it first. */
export async function applyRecord(sql: Sql, record: SyncRecord): Promise<Applied> {
  const { itemId, kind } = record;
  const ours = await selectRecord(sql, record);
  const oursIsLater = ours !== undefined && ours.updatedAt > record.updatedAt;
  if (kind === 'item' && record.deleted) return oursIsLater && ours.deleted ? 'nothing' : applyDelete(sql, record);
  if (oursIsLater && !MERGED_KINDS.includes(kind)) return 'nothing';
  // Should our delete lose on the server, all of the item's records are handed out again.
  if (kind !== 'item' && (await selectRecord(sql, keyOf(itemId, 'item')))?.deleted) return 'nothing';

  const opened = record.deleted ? null : await openEnvelope(sql, record);
  if (kind === 'item') await resendItem(sql, itemId);
  if (record.deleted || !opened) {
    if (oursIsLater) return 'nothing';
    await storeRecord(sql, { ...record, sent: true, unreadable: !record.deleted });
  } else {
    if (opened.kind === 'capture') return applyCapture(sql, record, opened);
    const row = withOurRows({ ...record, encoding: 'json', payload: opened.json }, ours);
    await storeRecord(sql, row);
    const before = ours?.unreadable ? null : ours?.payload;
    if (row.payload === before) return 'nothing';
    if (kind === 'details') await dropOutdatedFiles(sql, itemId, before ?? '{}', row.payload);
  }

  if (kind === 'item' || !(await isStored(sql, itemId))) return 'nothing';
  if (opened?.kind === 'tags') await updateRow(sql, 'extractions', { id: itemId }, opened.payload);
  if (kind === 'tags' || kind === 'highlight') await indexAnnotations(sql, itemId);
  return kind === 'highlight' || kind === 'reading' ? kind : 'stored';
}

/** Whether an earlier copy has rows that ours lacks. */
async function addsRows(sql: Sql, earlier: SyncRecord, ours: RecordRow): Promise<boolean> {
  if (!MERGED_KINDS.includes(ours.kind) || !ours.payload || ours.unreadable) return false;
  const opened = earlier.deleted || earlier.payload === ours.payload ? null : await openEnvelope(sql, earlier);
  if (!opened) return false;
  const ourRows = JSON.parse(ours.payload);
  return JSON.stringify(mergeRows(ourRows, JSON.parse(opened.json), false)) !== JSON.stringify(ourRows);
}

/** Like `applyRecord`, but at a tie ours stays, and what is taken is still to be sent. Returns whether it was taken. */
export async function applyBackedUpRecord(sql: Sql, record: SyncRecord): Promise<boolean> {
  const { itemId, kind, id } = record;
  const ours = await selectRecord(sql, record);
  const isEarlier = ours !== undefined && ours.updatedAt >= record.updatedAt;
  if (isEarlier && !(await addsRows(sql, record, ours))) return false;
  await applyRecord(sql, record);
  // Added rows must be later than the copy that the server has from us.
  await sql.query(
    'UPDATE records SET sent = 0, updated_at = max(updated_at, ?) WHERE item_id = ? AND kind = ? AND id = ?',
    [isEarlier ? timeAfter(ours.updatedAt) : '', itemId, kind, id],
  );
  return true;
}
