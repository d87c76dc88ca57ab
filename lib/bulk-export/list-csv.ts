import { readableDomain } from '~/lib/address/readable';
import { toCsv, type Cell } from '~/lib/export/csv';
import type { ExportedPage } from './select-pages';

const COLUMNS: Record<string, (page: ExportedPage) => Cell> = {
  title: ({ title }) => title,
  url: ({ finalUrl }) => finalUrl,
  domain: ({ finalUrl }) => readableDomain(finalUrl),
  author: ({ author }) => author,
  published: ({ publishedAt }) => publishedAt,
  fetched: ({ fetchedAt }) => fetchedAt,
  status: ({ statusCode }) => statusCode,
  words: ({ wordCount }) => wordCount,
  tags: ({ tags }) => tags.join(', '),
  read: ({ read }) => read,
  highlights: ({ highlightCount }) => highlightCount,
  versions: ({ versionCount }) => versionCount,
};

export function pagesAsCsv(pages: ExportedPage[]): string {
  const cells = Object.values(COLUMNS);
  return toCsv(
    Object.keys(COLUMNS),
    pages.map((page) => cells.map((cellOf) => cellOf(page))),
  );
}
