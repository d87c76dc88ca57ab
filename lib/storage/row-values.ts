// What is learned of an item's images, links and other rows after its capture. It is stored apart, and laid over them.
import { LOCAL_FIELDS, PARTS, partSchemas, type Extraction, type Part } from '~/types/extraction';
import type { Sql } from '~/types/platform';
import { capturedRowSchemas, type Capture, type Payload, type RowValues } from '~/types/records';
import { columnOf, pick } from './columns';
import { editRecord, keyOf, selectPayloads } from './records';
import { upsertRow } from './rows';

type Row = { id: string } & Record<string, unknown>;
export type RowsByPart = Partial<Record<Part, Row[]>>;

const localFieldsOf = (part: Part): string[] =>
  LOCAL_FIELDS.filter((field) => field in partSchemas[part].shape && !(field in capturedRowSchemas[part].shape));

const DOWNLOAD_COLUMNS = localFieldsOf('images').map((field) => `${columnOf(field)} AS "${field}"`);

export async function storeDownloads(sql: Sql, extractionId: string, rows: RowsByPart): Promise<void> {
  for (const part of PARTS) {
    const fields = localFieldsOf(part);
    for (const row of rows[part] ?? []) {
      const values = pick(row, fields);
      // The nulls of a whole row say nothing, while those of a patch clear what was there.
      const isWhole = 'extractionId' in row;
      if (!Object.values(values).some((value) => !isWhole || value !== null)) continue;
      await upsertRow(sql, 'downloads', { extractionId, id: row.id, ...values });
    }
  }
}

export function linkCheckOf({ links = [] }: RowsByPart): Payload<'linkCheck'> | null {
  const checked = links.flatMap(({ id, checkResult }) => (checkResult ? [[id, { checkResult }]] : []));
  return checked.length ? { links: Object.fromEntries(checked) } : null;
}

export async function storeLinkCheck(sql: Sql, id: string, rows: RowsByPart): Promise<void> {
  const check = linkCheckOf(rows);
  if (check) await editRecord(sql, keyOf(id, 'linkCheck'), ({ links }) => ({ links: { ...links, ...check.links } }));
}

/** The rows with only the fields that a capture has, leaving out those that have nothing but an id. */
export function capturedValuesOf(rows: RowsByPart = {}): RowsByPart {
  const parts = PARTS.map((part) => {
    const fields = Object.keys(capturedRowSchemas[part].shape);
    const picked = (rows[part] ?? []).map((row) => pick(row, fields));
    return [part, picked.filter((row) => Object.keys(row).length > 1)] as const;
  });
  return Object.fromEntries(parts.filter(([, picked]) => picked.length));
}

export async function storeDetails(sql: Sql, id: string, rows: RowsByPart): Promise<void> {
  const parts = Object.entries(capturedValuesOf(rows));
  if (!parts.length) return;
  await editRecord(sql, keyOf(id, 'details'), (details) => {
    for (const [part, changed] of parts) {
      const byId = (details[part] ??= {});
      for (const { id: rowId, ...values } of changed) byId[rowId] = { ...byId[rowId], ...values };
    }
    return details;
  });
}

/** Details that don't make a valid row are passed over. Those of a row that the capture lacks add it. */
function withDetails(part: Part, rows: Row[], details: RowValues[string] | undefined): Row[] {
  if (!details) return rows;
  const byId = new Map(rows.map((row) => [row.id, row]));
  for (const [id, values] of Object.entries(details)) {
    const { data } = capturedRowSchemas[part].safeParse({ ...byId.get(id), ...values, id });
    if (data) byId.set(id, data);
  }
  return [...byId.values()];
}

/** Completes the capture's rows, in place, with all that is known of them. */
export async function completeRows(sql: Sql, id: string, capture: Capture): Promise<Pick<Extraction, Part>> {
  const [details] = await selectPayloads(sql, id, 'details');
  const [check] = await selectPayloads(sql, id, 'linkCheck');
  const downloads = await sql.query<Row>(`SELECT id, ${DOWNLOAD_COLUMNS} FROM downloads WHERE extraction_id = ?`, [id]);
  const downloadsById = new Map(downloads.map((row) => [row.id, row]));

  const parts = PARTS.map((part) => {
    const rows = withDetails(part, capture[part], details?.payload[part]);
    const localFields = localFieldsOf(part);
    for (const row of rows) {
      row.extractionId = id;
      for (const field of localFields) row[field] = downloadsById.get(row.id)?.[field] ?? null;
      if (part === 'links') row.checkResult = check?.payload.links[row.id]?.checkResult ?? null;
    }
    return [part, rows];
  });
  return Object.fromEntries(parts);
}
