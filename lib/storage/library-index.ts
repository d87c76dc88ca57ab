// Keeps the `library` table and its search index true to the extractions. Deleting an extraction cascades to both.
import { readableDomain } from '~/lib/address/readable';
import { pageKey } from '~/lib/address/same-page';
import { sortKey } from '~/lib/text/sort-key';
import type { ExtractionFields } from '~/types/extraction';
import type { Sql } from '~/types/platform';
import { selectPayloads } from './records';
import { insertRow, selectList } from './rows';
import { tokensOf } from './search-tokens';

/** As the table's trigger has it. An entry's first row holds its tags and highlights, and the others its text. */
const ROWS_PER_ENTRY = 64;
/** Folding this many letters takes a small part of a frame. */
const STRETCH_LENGTH = 20_000;

interface Indexed extends Pick<ExtractionFields, 'title' | 'requestedUrl' | 'finalUrl' | 'fetchedAt'> {
  text: string;
}

function readableAddress(address: string): string {
  try {
    return decodeURI(address);
  } catch {
    return address;
  }
}

function searchableText({ title, requestedUrl, finalUrl, text }: Indexed): string {
  const addresses = [requestedUrl, finalUrl].flatMap((address) => [address, readableAddress(address)]);
  const domain = readableDomain(finalUrl);
  return [title, ...new Set(addresses), domain, text].join('\n');
}

/** The text cut after spaces and line ends, which no phrase spans, into fewer stretches than an entry has rows. */
function stretchesOf(text: string): string[] {
  const length = Math.max(STRETCH_LENGTH, Math.ceil(text.length / (ROWS_PER_ENTRY - 1)));
  const gap = /[ \n]/g;
  const stretches: string[] = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    gap.lastIndex = start + length;
    end = gap.test(text) ? gap.lastIndex : text.length;
    stretches.push(text.slice(start, end));
  }
  return stretches;
}

async function insertTokens(sql: Sql, id: string, part: number, text: string): Promise<void> {
  if (!text) return;
  await sql.query(
    `INSERT INTO library_search (rowid, tokens)
     SELECT entry * ${ROWS_PER_ENTRY} + ${part}, ? FROM library WHERE extraction_id = ?`,
    [tokensOf(text), id],
  );
}

/** Enters an extraction anew if it is one that the Library shows, and otherwise takes it out. */
export async function indexItem(sql: Sql, id: string): Promise<void> {
  await sql.query('DELETE FROM library WHERE extraction_id = ?', [id]);
  const [item] = await sql.query<Indexed>(
    `SELECT title, requested_url AS requestedUrl, final_url AS finalUrl, fetched_at AS fetchedAt, text
     FROM extractions JOIN captures ON extraction_id = id WHERE id = ? AND saved AND NOT deleted`,
    [id],
  );
  if (!item) return;
  const { title, finalUrl, fetchedAt } = item;
  await insertRow(sql, 'library', {
    extractionId: id,
    titleKey: sortKey(title),
    domain: readableDomain(finalUrl),
    pageKey: pageKey(finalUrl),
    fetchedAt,
  });
  await indexAnnotations(sql, id);
  // A query for each stretch, so that the screen is drawn in between.
  for (const [index, stretch] of stretchesOf(searchableText(item)).entries()) {
    await insertTokens(sql, id, index + 1, stretch);
  }
}

/** Enters an item's tags, highlights and notes anew. It leaves the text's rows alone: erasing them from a large index is slow. */
export async function indexAnnotations(sql: Sql, id: string): Promise<void> {
  await sql.query(
    `DELETE FROM library_search WHERE rowid = (SELECT entry * ${ROWS_PER_ENTRY} FROM library WHERE extraction_id = ?)`,
    [id],
  );
  const tags = (await selectPayloads(sql, id, 'tags')).flatMap(({ payload }) => payload.tags);
  const highlights = (await selectPayloads(sql, id, 'highlight')).flatMap(({ payload }) => [
    payload.exact,
    payload.note,
  ]);
  await insertTokens(sql, id, 0, [...tags, ...highlights].join('\n'));
}

/** Tells whether an entry is one of these, which are in ascending order. A `Set` takes many times as long to fill. */
export function isAmong(entries: number[]): (entry: number) => boolean {
  const marks = new Uint8Array((entries.at(-1) ?? 0) + 1);
  for (const entry of entries) marks[entry] = 1;
  return (entry) => marks[entry] === 1;
}

/** In ascending order, the entries that hold every one of the phrases, and are of the domain unless that is null. */
export async function findEntries(sql: Sql, phrases: string[], domain: string | null): Promise<number[]> {
  const ofDomain = 'SELECT entry AS value FROM library WHERE domain = ? ORDER BY entry';
  const holding = `SELECT rowid / ${ROWS_PER_ENTRY} AS value FROM library_search(?)`;
  let found = domain === null ? null : await selectList<number>(sql, ofDomain, [domain]);
  for (const phrase of phrases) {
    if (found?.length === 0) break;
    // FTS5 gives its rows in ascending order.
    const holders = await selectList<number>(sql, holding, [phrase]);
    found = found?.filter(isAmong(holders)) ?? holders.filter((entry, at) => entry !== holders[at - 1]);
  }
  return found ?? [];
}
