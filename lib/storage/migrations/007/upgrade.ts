// Moves the items out of the tables of version 6, a few in each transaction. After a kill or a full disk, it goes on
// with those that are left. Each frees more pages than it takes, so the file hardly grows.
import { z } from 'zod';
import { totalFiles } from '~/lib/library/file-counts';
import { extractionFieldsSchema, partSchemas, type Extraction } from '~/types/extraction';
import type { Sql } from '~/types/platform';
import { columnsOf } from '../../columns';
import { insertContent } from '../../extraction-rows';
import { keyOf, storeRecord } from '../../records';
import { selectList, updateRow } from '../../rows';
import { inTransaction } from '../../transaction';
import { completeReleasedItem } from './released-item';

const PART_TABLES = ['images', 'links', 'fonts', 'sources', 'meta'] as const;
const ITEM_TABLES = ['bodies', ...PART_TABLES];
const ITEMS_AT_ONCE = 10;

export interface UpgradeProgress {
  done: number;
  total: number;
}

/** Reads an item's rows in a table. Fields that have no column there are left to their defaults. */
async function readerOf(sql: Sql, table: string, schema: z.ZodObject): Promise<(id: string) => Promise<object[]>> {
  const columns = await selectList<string>(sql, 'SELECT name AS value FROM pragma_table_info(?)', [table]);
  const isStored = (field: string): boolean => columns.some((name) => name.replaceAll('_', '') === field.toLowerCase());
  const stored = Object.entries(schema.shape).filter(([field]) => isStored(field));
  const { selection, decode } = columnsOf(z.object(Object.fromEntries(stored)));
  const rows =
    table === 'extractions' ? 'id = ?' : `extraction_id = ?${table === 'bodies' ? '' : ' ORDER BY position'}`;
  return async (id) =>
    (await sql.query<Record<string, unknown>>(`SELECT ${selection} FROM ${table} WHERE ${rows}`, [id])).map(decode);
}

async function itemReader(sql: Sql): Promise<(id: string) => Promise<Extraction>> {
  const readSummary = await readerOf(sql, 'extractions', extractionFieldsSchema);
  const readBody = await readerOf(sql, 'bodies', extractionFieldsSchema);
  const parts = await Promise.all(
    PART_TABLES.map(async (part) => ({ part, read: await readerOf(sql, part, partSchemas[part]) })),
  );
  return async (id) => {
    const item = Object.assign({}, ...(await readSummary(id)), ...(await readBody(id)));
    for (const { part, read } of parts) item[part] = await read(id);
    return item;
  };
}

async function moveItem(sql: Sql, item: Extraction): Promise<void> {
  const { id, updatedAt, tags } = item;
  await insertContent(sql, completeReleasedItem(item));
  await updateRow(sql, 'extractions', { id }, { fileCount: totalFiles(item) });
  // Even with no tags, since their removal may be the edit that is still to be sent.
  await storeRecord(sql, { ...keyOf(id, 'tags'), updatedAt, payload: JSON.stringify({ tags }) });
  // The server splits its own copy in the same way, so nothing that it has is sent again.
  await sql.query(
    `UPDATE records SET sent = 1
     WHERE item_id = ? AND updated_at = (SELECT updated_at FROM sync_versions WHERE id = ? AND refusal IS NULL)`,
    [id, id],
  );
  for (const table of ITEM_TABLES) await sql.query(`DELETE FROM ${table} WHERE extraction_id = ?`, [id]);
}

export async function countItems(sql: Sql): Promise<number> {
  const [count = 0] = await selectList<number>(sql, 'SELECT count(*) AS value FROM extractions');
  return count;
}

export async function upgradeItems(sql: Sql, onProgress?: (progress: UpgradeProgress) => void): Promise<void> {
  if (!(await sql.query("SELECT 1 FROM sqlite_schema WHERE name = 'bodies'")).length) return;
  const left = await selectList<string>(sql, 'SELECT extraction_id AS value FROM bodies ORDER BY rowid');
  if (left.length) {
    const total = await countItems(sql);
    const readItem = await itemReader(sql);
    onProgress?.({ done: total - left.length, total });
    while (left.length) {
      await inTransaction(sql, async () => {
        for (const id of left.splice(0, ITEMS_AT_ONCE)) await moveItem(sql, await readItem(id));
      });
      onProgress?.({ done: total - left.length, total });
    }
  }
  const drops = [...ITEM_TABLES, 'sync_versions'].map((table) => `DROP TABLE ${table}`);
  await inTransaction(sql, () => sql.exec(drops.join(';')));
}
