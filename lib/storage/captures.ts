// A capture is stored as it travels: one JSON document, compressed whole, since its parts repeat each other.
import { captionsIn } from '~/lib/article/rewrite';
import { paced } from '~/lib/async/steps';
import { maskCookies } from '~/lib/text/cookie-mask';
import type { Sql } from '~/types/platform';
import type { Capture } from '~/types/records';
import { upsertRow } from './rows';

/** Cookie values are masked here, so that nothing stored or sent can hold one. */
export function packCapture(sql: Sql, capture: Capture): Promise<Uint8Array> {
  return sql.gzip(JSON.stringify({ ...capture, headers: maskCookies(capture.headers) }));
}

export async function storeCapture(sql: Sql, id: string, capture: Capture, gzip: Uint8Array): Promise<void> {
  const text = [capture.articleText, ...(await paced(captionsIn(capture.articleMarkdown)))].join('\n');
  await upsertRow(sql, 'captures', { extractionId: id, text, gzip });
}

export async function selectPackedCapture(sql: Sql, id: string): Promise<Uint8Array> {
  const [row] = await sql.query<{ gzip: Uint8Array }>('SELECT gzip FROM captures WHERE extraction_id = ?', [id]);
  return row!.gzip;
}

/** As its writer left it: one from a newer app has more fields than its type, and an older one lacks those with defaults. */
export async function selectRawCapture(sql: Sql, id: string): Promise<Capture> {
  return JSON.parse(await sql.gunzip(await selectPackedCapture(sql, id)));
}
