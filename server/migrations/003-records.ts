// In version 2 an item was one record of plain JSON. It becomes the envelopes of its capture, tags and link check.
import { gzipSync } from 'node:zlib';
import { sql, type SQL } from 'drizzle-orm';
import { completeReleasedItem } from '~/lib/storage/migrations/007/released-item';
import type { Extraction } from '~/types/extraction';
import { runStatements, type Database } from '../database';

const REPORT_EVERY = 500;

/** The first takes the old record's place. */
function envelopesOf(item: Extraction): { kind: string }[] {
  const { id, updatedAt, deleted } = item;
  const head = (kind: string) => ({ id, kind, itemId: id, updatedAt, deleted });
  if (deleted) return [head('item')];
  const envelope = (kind: string, encoding: 'json' | 'gzip', content: object) => {
    const json = JSON.stringify(content);
    return {
      ...head(kind),
      version: 1,
      encoding,
      payload: encoding === 'gzip' ? gzipSync(json).toString('base64') : json,
    };
  };
  const { tags, links, ...page } = completeReleasedItem(item);
  const capture = { ...page, links: links.map(({ checkResult: _, ...link }) => link) };
  const checked = links.flatMap((link) => (link.checkResult ? [[link.id, { checkResult: link.checkResult }]] : []));
  return [
    envelope('capture', 'gzip', capture),
    envelope('tags', 'json', { tags }),
    ...(checked.length ? [envelope('linkCheck', 'gzip', { links: Object.fromEntries(checked) })] : []),
  ];
}

async function rowsOf<Row>(tx: Database, query: SQL): Promise<Row[]> {
  return ((await tx.execute(query)) as { rows: Row[] }).rows;
}

/** The capture keeps its `changed_at`, so that no device downloads it again. */
async function splitItem(tx: Database, library: string, id: string): Promise<void> {
  const isOld = sql`item_id = ${id} AND library_id = ${library} AND kind = ''`;
  const [old] = await rowsOf<{ json: string }>(tx, sql`SELECT json FROM records WHERE ${isOld}`);
  const record: Extraction = JSON.parse(old!.json);
  const [first, ...others] = envelopesOf(record);
  await tx.execute(sql`UPDATE records SET kind = ${first!.kind}, json = ${JSON.stringify(first)} WHERE ${isOld}`);
  for (const other of others) {
    await tx.execute(sql`
      WITH library AS (UPDATE libraries SET changed_at = changed_at + 1 WHERE id = ${library} RETURNING changed_at)
      INSERT INTO records (library_id, item_id, kind, id, updated_at, changed_at, deleted, json)
      VALUES (${library}, ${id}, ${other.kind}, ${id}, ${Date.parse(record.updatedAt)},
        (SELECT changed_at FROM library), false, ${JSON.stringify(other)})`);
  }
}

export async function splitItems(tx: Database): Promise<void> {
  await runStatements(tx, [
    "ALTER TABLE records ADD item_id uuid, ADD kind text NOT NULL DEFAULT ''",
    'UPDATE records SET item_id = id',
    `ALTER TABLE records DROP CONSTRAINT records_pkey, ADD PRIMARY KEY (item_id, library_id, kind, id),
      ALTER kind DROP DEFAULT`,
    // Payloads come compressed.
    'ALTER TABLE records ALTER json SET STORAGE EXTERNAL',
    'DELETE FROM pieces',
    'ALTER TABLE libraries ADD unerased_deletes integer NOT NULL DEFAULT 0',
    'UPDATE libraries SET unerased_deletes = 1',
  ]);
  const keys = await rowsOf<{ library_id: string; id: string }>(tx, sql`SELECT library_id, id FROM records`);
  for (const [index, { library_id, id }] of keys.entries()) {
    if (index % REPORT_EVERY === 0) console.log(`Upgrading the database: ${index} of ${keys.length} items`);
    await splitItem(tx, library_id, id);
  }
}
