import { pageKey } from '~/lib/address/same-page';
import type { Device } from '~/lib/device';
import { PlainError } from '~/lib/errors';
import { isStored } from '~/lib/storage/extractions';
import { indexAnnotations } from '~/lib/storage/library-index';
import { deleteRecord, editRecord, keyOf, selectPayloads } from '~/lib/storage/records';
import { selectList } from '~/lib/storage/rows';
import { payloadSchemas, type Highlight } from '~/types/records';

/** In the order of the text. */
export async function listHighlights({ db }: Device, extractionId: string): Promise<Highlight[]> {
  const records = await db.read((sql) => selectPayloads(sql, extractionId, 'highlight'));
  return records.map(({ id, payload }) => ({ ...payload, id, extractionId })).sort((a, b) => a.start - b.start);
}

/** Those of the library's other saves of the same page, the newest save first. */
export async function listHighlightsOfOtherVersions(device: Device, id: string): Promise<Highlight[]> {
  const versions = `SELECT extraction_id AS value FROM library
    WHERE page_key = ? AND extraction_id != ? AND NOT hidden ORDER BY fetched_at DESC`;
  const ids = await device.db.read(async (sql) => {
    const [address = ''] = await selectList<string>(sql, 'SELECT final_url AS value FROM extractions WHERE id = ?', [
      id,
    ]);
    return selectList<string>(sql, versions, [pageKey(address), id]);
  });
  return (await Promise.all(ids.map((other) => listHighlights(device, other)))).flat();
}

/** Adds a highlight, changes it, or brings a deleted one back. Its id must be a UUID. */
export async function putHighlight(device: Device, highlight: Highlight): Promise<void> {
  const { id, extractionId } = highlight;
  await device.db.transaction(async (sql) => {
    if (!(await isStored(sql, extractionId))) throw new PlainError('This page is no longer in the library.');
    await editRecord(sql, keyOf(extractionId, 'highlight', id), () => payloadSchemas.highlight.parse(highlight));
    await indexAnnotations(sql, extractionId);
  });
  device.announce({ type: 'highlight', id: extractionId });
}

export async function deleteHighlight(
  device: Device,
  { id, extractionId }: Pick<Highlight, 'id' | 'extractionId'>,
): Promise<void> {
  await device.db.transaction(async (sql) => {
    await deleteRecord(sql, keyOf(extractionId, 'highlight', id));
    await indexAnnotations(sql, extractionId);
  });
  device.announce({ type: 'highlight', id: extractionId });
}
