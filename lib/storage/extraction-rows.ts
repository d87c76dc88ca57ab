// An extraction as rows. Each function takes the `sql` of a transaction or read that the caller holds.
import { maskCookies } from '~/lib/text/cookie-mask';
import {
  BODY_FIELDS,
  extractionFieldsSchema,
  PARTS,
  partSchemas,
  summarySchema,
  type Extraction,
  type ExtractionEdit,
  type Part,
  type PartItem,
} from '~/types/extraction';
import type { Sql } from '~/types/platform';
import { columnsOf, type Columns } from './columns';
import { addToIndex, INDEXED_FIELDS, indexTags, removeFromIndex } from './library-index';
import { insertRow, insertRows, selectList, updateRow } from './rows';

type Values = Record<string, unknown>;

const WITH_BODY = 'FROM extractions JOIN bodies ON extraction_id = id WHERE id = ?';

export const summaryColumns = columnsOf(summarySchema);
const bodyColumns = columnsOf(extractionFieldsSchema.pick(BODY_FIELDS));
const indexedColumns = columnsOf(extractionFieldsSchema.pick(INDEXED_FIELDS));
const partColumns = Object.fromEntries(PARTS.map((part) => [part, columnsOf(partSchemas[part])])) as {
  [P in Part]: Columns<PartItem<P>>;
};

function pick(values: Values, { fields }: { fields: string[] }): Values {
  return Object.fromEntries(fields.flatMap((field) => (values[field] === undefined ? [] : [[field, values[field]]])));
}

async function insertItems(sql: Sql, part: Part, items: Values[], firstPosition: number): Promise<void> {
  const { fields } = partColumns[part];
  const rows = items.map((item, index) => [firstPosition + index, ...fields.map((field) => item[field])]);
  await insertRows(sql, part, ['position', ...fields], rows);
}

/** Cookie values are masked here, so that nothing read back from storage can hold one. */
export async function insertExtraction(sql: Sql, extraction: Extraction): Promise<void> {
  const { id, headers } = extraction;
  await insertRow(sql, 'extractions', pick(extraction, summaryColumns));
  await insertRow(sql, 'bodies', { ...pick(extraction, bodyColumns), extractionId: id, headers: maskCookies(headers) });
  for (const part of PARTS) await insertItems(sql, part, extraction[part], 0);
  await addToIndex(sql, extraction);
}

export async function selectItems<P extends Part>(sql: Sql, id: string, part: P): Promise<PartItem<P>[]> {
  const { selection, decode } = partColumns[part];
  const rows = await sql.query<Values>(`SELECT ${selection} FROM ${part} WHERE extraction_id = ? ORDER BY position`, [
    id,
  ]);
  return rows.map(decode);
}

export async function selectExtraction(sql: Sql, id: string): Promise<Extraction | null> {
  const [row] = await sql.query<Values>(`SELECT ${summaryColumns.selection}, ${bodyColumns.selection} ${WITH_BODY}`, [
    id,
  ]);
  if (!row) return null;
  for (const part of PARTS) row[part] = await selectItems(sql, id, part);
  return bodyColumns.decode(summaryColumns.decode(row)) as Extraction;
}

async function reindex(sql: Sql, id: string): Promise<void> {
  await removeFromIndex(sql, id);
  const [row] = await sql.query<Values>(`SELECT ${indexedColumns.selection} ${WITH_BODY}`, [id]);
  if (row) await addToIndex(sql, indexedColumns.decode(row));
}

/** Enters the items that have no entry, as after a migration that empties the index. */
export async function completeIndex(sql: Sql): Promise<void> {
  const missing = 'SELECT id AS value FROM extractions WHERE saved AND id NOT IN (SELECT extraction_id FROM library)';
  for (const id of await selectList<string>(sql, missing)) await reindex(sql, id);
}

export async function updateExtraction(
  sql: Sql,
  id: string,
  { fields = {}, patch, append }: ExtractionEdit,
): Promise<void> {
  await updateRow(sql, 'extractions', { id }, pick(fields, summaryColumns));
  const headers = fields.headers && maskCookies(fields.headers);
  await updateRow(sql, 'bodies', { extractionId: id }, pick({ ...fields, headers }, bodyColumns));
  if (Object.keys(pick({ ...fields, tags: undefined }, indexedColumns)).length) await reindex(sql, id);
  else if (fields.tags) await indexTags(sql, id, fields.tags);
  for (const part of PARTS) {
    for (const { id: itemId, ...values } of patch?.[part] ?? []) {
      await updateRow(sql, part, { extractionId: id, id: itemId }, pick(values, partColumns[part]));
    }
    if (!append?.[part]) continue;
    const [stored] = await sql.query<{ count: number }>(
      `SELECT count(*) AS count FROM ${part} WHERE extraction_id = ?`,
      [id],
    );
    await insertItems(sql, part, append[part], stored?.count ?? 0);
  }
}
