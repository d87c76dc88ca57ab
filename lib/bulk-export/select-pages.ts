import type { z } from 'zod';
import { tagsOfVersions, TAGS_OF_VERSIONS } from '~/lib/library/tags';
import { VERSION_COUNTS } from '~/lib/library/versions';
import { columnsOf } from '~/lib/storage/columns';
import { summarySchema } from '~/types/extraction';
import type { Sql } from '~/types/platform';

const factsSchema = summarySchema.pick({
  id: true,
  title: true,
  requestedUrl: true,
  finalUrl: true,
  author: true,
  publishedAt: true,
  fetchedAt: true,
  statusCode: true,
  wordCount: true,
});

export interface ExportedPage extends z.infer<typeof factsSchema> {
  tags: string[];
  read: boolean;
  highlightCount: number;
  /** 0 for a result that is not saved. */
  versionCount: number;
}

/** What an export needs to know of all its pages at once, in the order given. Those that are gone are left out. */
export async function selectExportedPages(sql: Sql, ids: string[]): Promise<ExportedPage[]> {
  const rows = await sql.query<Omit<ExportedPage, 'tags'> & { tags: string }>(
    `SELECT facts.*, read, ${VERSION_COUNTS}, ${TAGS_OF_VERSIONS} AS tags
     FROM json_each(?) AS wanted
     CROSS JOIN (SELECT ${columnsOf(factsSchema).selection} FROM extractions) AS facts ON facts.id = wanted.value
     LEFT JOIN library ON extraction_id = facts.id ORDER BY wanted.key`,
    [JSON.stringify([...new Set(ids)])],
  );
  return rows.map((row) => ({ ...row, tags: tagsOfVersions(row.tags), read: Boolean(row.read) }));
}

/** The addresses that crawls have found to lead to saved pages. */
export function selectRedirects(sql: Sql): Promise<{ url: string; target: string }[]> {
  return sql.query('SELECT url, page_key AS target FROM redirects');
}
