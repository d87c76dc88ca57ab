// Keeps the `library` table, its tags and its search index true to the extractions. Deleting an extraction cascades to all.
import { readableDomain } from '~/lib/address/readable';
import { pageKey } from '~/lib/address/same-page';
import { sortKey } from '~/lib/text/sort-key';
import { tagKey } from '~/lib/text/tags';
import type { ExtractionFields } from '~/types/extraction';
import type { Sql } from '~/types/platform';
import { selectPayloads } from './records';
import { insertRow } from './rows';
import { MAX_SEARCH_LENGTH, tokensOf } from './search-tokens';

/** As the table's trigger has it. */
export const ROWS_PER_ENTRY = 64;
/** What each of an entry's rows in the search index holds. The text takes all from its first on. */
export const SEARCH_ROWS = { annotations: 0, heading: 1, text: 2 };
/** Folding this many letters takes a small part of a frame. */
const STRETCH_LENGTH = 20_000;
/** A token that nobody types, so that no phrase runs from one tag or note into the next. */
const SEPARATOR = ' ␞ ';

interface Indexed extends Pick<
  ExtractionFields,
  'title' | 'importedTitle' | 'author' | 'requestedUrl' | 'finalUrl' | 'fetchedAt'
> {
  text: string;
  deleted: number;
}

function readableAddress(address: string): string {
  try {
    return decodeURI(address);
  } catch {
    return address;
  }
}

function searchableText({ requestedUrl, finalUrl, text }: Indexed): string {
  const addresses = [requestedUrl, finalUrl].flatMap((address) => [address, readableAddress(address)]);
  return [...new Set(addresses), readableDomain(finalUrl), text].join(SEPARATOR);
}

/** The text cut after spaces and line ends, into stretches that overlap by the longest phrase and fit an entry's rows. */
function stretchesOf(text: string): string[] {
  const length = Math.max(STRETCH_LENGTH, Math.ceil(text.length / (ROWS_PER_ENTRY - SEARCH_ROWS.text)));
  const gap = /[ \n]/g;
  function cutFrom(offset: number): number {
    gap.lastIndex = offset;
    return gap.test(text) ? gap.lastIndex : text.length;
  }
  const stretches: string[] = [];
  for (let start = 0, next = 0; start < text.length; start = next) {
    next = cutFrom(start + length);
    stretches.push(text.slice(start, cutFrom(next + MAX_SEARCH_LENGTH)));
  }
  return stretches;
}

async function insertTokens(sql: Sql, id: string, row: number, text: string): Promise<void> {
  if (!text) return;
  await sql.query(
    `INSERT INTO library_search (rowid, tokens)
     SELECT entry * ${ROWS_PER_ENTRY} + ${row}, ? FROM library WHERE extraction_id = ?`,
    [tokensOf(text), id],
  );
}

/** Enters an extraction anew if it is saved, and otherwise takes it out. An imported one is sorted by its bookmark's date. */
export async function indexItem(sql: Sql, id: string): Promise<void> {
  await sql.query('DELETE FROM library WHERE extraction_id = ?', [id]);
  const [item] = await sql.query<Indexed>(
    `SELECT title, author, requested_url AS requestedUrl, final_url AS finalUrl, text, deleted,
       imported_title AS importedTitle, min(coalesce(added_at, fetched_at), fetched_at) AS fetchedAt
     FROM extractions JOIN captures ON extraction_id = id WHERE id = ? AND saved`,
    [id],
  );
  if (!item) return;
  const { title, author, finalUrl, fetchedAt, deleted } = item;
  const [reading] = await selectPayloads(sql, id, 'reading');
  await insertRow(sql, 'library', {
    extractionId: id,
    titleKey: sortKey(title),
    domain: readableDomain(finalUrl),
    pageKey: pageKey(finalUrl),
    fetchedAt,
    hidden: deleted,
    read: reading?.payload.read ?? false,
  });
  await indexAnnotations(sql, id);
  await insertTokens(
    sql,
    id,
    SEARCH_ROWS.heading,
    [title, item.importedTitle !== title && item.importedTitle, author].filter(Boolean).join(SEPARATOR),
  );
  // A query for each stretch, so that the screen is drawn in between.
  for (const [index, stretch] of stretchesOf(searchableText(item)).entries()) {
    await insertTokens(sql, id, SEARCH_ROWS.text + index, stretch);
  }
}

/** Enters an item's tags, highlights and notes anew. It leaves the text's rows alone: erasing them from a large index is slow. */
export async function indexAnnotations(sql: Sql, id: string): Promise<void> {
  const highlights = await selectPayloads(sql, id, 'highlight');
  const [entered] = await sql.query<{ entry: number }>(
    'UPDATE library SET highlights = ? WHERE extraction_id = ? RETURNING entry',
    [highlights.length, id],
  );
  if (!entered) return;
  const { entry } = entered;
  await sql.exec(`
    DELETE FROM library_search WHERE rowid = ${entry * ROWS_PER_ENTRY + SEARCH_ROWS.annotations};
    DELETE FROM library_tags WHERE entry = ${entry}`);
  const tags = (await selectPayloads(sql, id, 'tags')).flatMap(({ payload }) => payload.tags);
  for (const tag of tags) {
    await insertRow(sql, 'library_tags', { tagKey: tagKey(tag), entry, tag }, 'ON CONFLICT DO NOTHING');
  }
  const texts = highlights.flatMap(({ payload }) => [payload.exact, payload.note]);
  await insertTokens(sql, id, SEARCH_ROWS.annotations, [...tags, ...texts].join(SEPARATOR));
}
