// An extraction as rows. Each function takes the `sql` of a transaction or read that the caller holds.
import { applyEdit } from '~/lib/extraction/edit';
import { totalFiles } from '~/lib/library/file-counts';
import { summarySchema, type Extraction, type ExtractionEdit } from '~/types/extraction';
import type { Sql } from '~/types/platform';
import { captureSchema, type RecordKind } from '~/types/records';
import { packCapture, selectRawCapture, storeCapture } from './captures';
import { columnsOf, pick } from './columns';
import { indexAnnotations, indexItem } from './library-index';
import { editRecord, keyOf, NeedsNewerApp, selectRecord, storeRecord, timeAfter } from './records';
import {
  capturedValuesOf,
  completeRows,
  linkCheckOf,
  storeDetails,
  storeDownloads,
  storeLinkCheck,
} from './row-values';
import { insertRow, updateRow } from './rows';

export const summaryColumns = columnsOf(summarySchema);
const CAPTURE_FIELDS = Object.keys(captureSchema.shape);

/** All of its records take its `updatedAt`. */
export async function insertExtraction(sql: Sql, extraction: Extraction): Promise<void> {
  await insertRow(sql, 'extractions', {
    ...pick(extraction, summaryColumns.fields),
    fileCount: totalFiles(extraction),
  });
  await insertContent(sql, extraction);
}

/** Stores all of an extraction but its row in `extractions`. */
export async function insertContent(sql: Sql, extraction: Extraction): Promise<void> {
  const { id, updatedAt, tags } = extraction;
  const insertRecord = (kind: RecordKind, payload?: object): Promise<void> =>
    storeRecord(sql, { ...keyOf(id, kind), updatedAt, payload: payload ? JSON.stringify(payload) : null });
  // Parsing would drop the marks on the headers that masking needs.
  const capture = { ...captureSchema.parse(extraction), headers: extraction.headers };
  const linkCheck = linkCheckOf(extraction);

  await storeCapture(sql, id, capture, await packCapture(sql, capture));
  await insertRecord('capture');
  if (tags.length) await insertRecord('tags', { tags });
  if (linkCheck) await insertRecord('linkCheck', linkCheck);
  await storeDownloads(sql, id, extraction);
  await indexItem(sql, id);
}

export async function selectExtraction(sql: Sql, id: string): Promise<Extraction | null> {
  const { selection, decode } = summaryColumns;
  const [row] = await sql.query<Record<string, unknown>>(`SELECT ${selection} FROM extractions WHERE id = ?`, [id]);
  if (!row) return null;
  const capture = captureSchema.parse(await selectRawCapture(sql, id));
  return { ...capture, ...decode(row), ...(await completeRows(sql, id, capture)) };
}

/** The edit is made to the document as it is stored, so what only a newer app knows stays in it. Returns its new time. */
async function editCapture(sql: Sql, id: string, { fields = {}, patch, append }: ExtractionEdit): Promise<string> {
  const record = await selectRecord(sql, keyOf(id, 'capture'));
  if (record?.unreadable) throw new NeedsNewerApp();
  const edit = {
    fields: pick(fields, CAPTURE_FIELDS),
    patch: capturedValuesOf(patch),
    append: capturedValuesOf(append),
  };
  const capture = applyEdit((await selectRawCapture(sql, id)) as Extraction, edit as ExtractionEdit);
  await storeCapture(sql, id, captureSchema.parse(capture), await packCapture(sql, capture));
  const updatedAt = timeAfter(record?.updatedAt);
  await storeRecord(sql, { ...keyOf(id, 'capture'), updatedAt });
  return updatedAt;
}

/**
 * Gives each value of an edit to the record that it belongs to. The capture, whose time is the extraction's `updatedAt`,
 * changes only with one of its own fields, as when pages are added. Returns the edit with that time, if it moved.
 */
export async function updateExtraction(sql: Sql, id: string, edit: ExtractionEdit): Promise<ExtractionEdit> {
  const fields = { ...edit.fields };
  const changesCapture = CAPTURE_FIELDS.some((field) => field in fields);
  if (changesCapture) fields.updatedAt = await editCapture(sql, id, edit);
  for (const rows of [edit.append ?? {}, edit.patch ?? {}]) {
    if (!changesCapture) await storeDetails(sql, id, rows);
    await storeLinkCheck(sql, id, rows);
    await storeDownloads(sql, id, rows);
  }
  const { tags } = fields;
  if (tags) await editRecord(sql, keyOf(id, 'tags'), () => ({ tags }));
  await updateRow(sql, 'extractions', { id }, pick(fields, summaryColumns.fields));
  if (changesCapture || 'saved' in fields) await indexItem(sql, id);
  else if (tags) await indexAnnotations(sql, id);
  return { ...edit, fields };
}
