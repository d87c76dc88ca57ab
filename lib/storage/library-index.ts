// Keeps the `library` table and its search index true to the extractions. Deleting an extraction cascades to both.
import { toUnicode } from 'tr46';
import { domainOf } from '~/lib/address/parse-url';
import { foldText } from '~/lib/text/fold';
import type { ExtractionFields } from '~/types/extraction';
import type { Sql } from '~/types/platform';
import { insertRow } from './rows';
import { tokensOf } from './search-tokens';

/** An edit to any other field leaves the index as it is. */
export const INDEXED_FIELDS = {
  id: true,
  saved: true,
  deleted: true,
  title: true,
  requestedUrl: true,
  finalUrl: true,
  fetchedAt: true,
  tags: true,
  articleText: true,
} as const;
export type IndexedFields = Pick<ExtractionFields, keyof typeof INDEXED_FIELDS>;

function readableAddress(address: string): string {
  try {
    return decodeURI(address);
  } catch {
    return address;
  }
}

function searchableText({ title, requestedUrl, finalUrl, tags, articleText }: IndexedFields): string {
  const addresses = [requestedUrl, finalUrl].flatMap((address) => [address, readableAddress(address)]);
  return [title, ...new Set(addresses), toUnicode(domainOf(finalUrl)).domain, ...tags, articleText].join('\n');
}

/** Sorts "Émile" among the Es, and “Quoted” among the Qs. */
function titleKey(title: string): string {
  return foldText(title).replace(/^[^\p{L}\p{N}]+/u, '');
}

/** Enters an extraction that has no entry yet, if it is one that the Library shows. */
export async function addToIndex(sql: Sql, fields: IndexedFields): Promise<void> {
  const { id, saved, deleted, title, finalUrl, fetchedAt } = fields;
  if (!saved || deleted) return;
  await insertRow(sql, 'library', {
    extractionId: id,
    titleKey: titleKey(title),
    domain: domainOf(finalUrl),
    fetchedAt,
  });
  await sql.query('INSERT INTO library_search (rowid, tokens) VALUES (last_insert_rowid(), ?)', [
    tokensOf(searchableText(fields)),
  ]);
}

export async function removeFromIndex(sql: Sql, id: string): Promise<void> {
  await sql.query('DELETE FROM library WHERE extraction_id = ?', [id]);
}
