// The file that lists a vault's pages, by domain and then by title.
import { readableDomain } from '~/lib/address/readable';
import { formatCount, formatDate } from '~/lib/text/format';
import { escapeText } from '~/lib/text/html';
import { escapeMarkdown, linkDestination } from '~/lib/text/markdown-escape';
import { sortByText } from '~/lib/text/sort-key';
import type { ExtractionSummary } from '~/types/extraction';

export type VaultPage = Pick<ExtractionSummary, 'id' | 'title' | 'requestedUrl' | 'finalUrl' | 'fetchedAt' | 'tags'>;

export interface PlacedPage extends Omit<VaultPage, 'id' | 'requestedUrl'> {
  /** Of its file. */
  name: string;
}

/** A file's name as the address of a Markdown link. Notes apps read `%28`, and not all of them `\(`. */
export function linkTo(name: string): string {
  return linkDestination(name.replaceAll('(', '%28').replaceAll(')', '%29'));
}

function byDomain(pages: PlacedPage[]): [domain: string, pages: PlacedPage[]][] {
  const groups = new Map<string, PlacedPage[]>();
  for (const page of sortByText(pages, ({ title }) => title)) {
    const domain = readableDomain(page.finalUrl);
    if (!groups.get(domain)?.push(page)) groups.set(domain, [page]);
  }
  return sortByText([...groups], ([domain]) => domain);
}

export function indexAsMarkdown(pages: PlacedPage[]): string {
  function lineOf({ name, title, fetchedAt, tags }: PlacedPage): string {
    const link = `[${escapeMarkdown(title)}](${linkTo(name)})`;
    return `- ${[link, formatDate(fetchedAt), escapeMarkdown(tags.join(', '))].filter(Boolean).join(' · ')}`;
  }
  const lists = byDomain(pages).flatMap(([domain, own]) => [
    `## ${escapeMarkdown(domain)}`,
    own.map(lineOf).join('\n'),
  ]);
  return `${[`# Index of ${formatCount(pages.length, 'page')}`, ...lists].join('\n\n')}\n`;
}

export function indexAsHtml(pages: PlacedPage[]): string {
  const heading = `Index of ${formatCount(pages.length, 'page')}`;
  const itemOf = ({ name, title, fetchedAt }: PlacedPage): string =>
    `<li><a href="${encodeURIComponent(name)}">${escapeText(title)}</a> · ${formatDate(fetchedAt)}</li>\n`;
  const lists = byDomain(pages).map(
    ([domain, own]) => `<h2>${escapeText(domain)}</h2>\n<ul>\n${own.map(itemOf).join('')}</ul>\n`,
  );
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${heading}</title>
<style>:root { color-scheme: light dark; font: 1rem/1.6 system-ui }</style>
<h1>${heading}</h1>
${lists.join('')}`;
}

export function indexAsText(pages: PlacedPage[]): string {
  const entries = byDomain(pages).flatMap(([, own]) => own.map(({ name, finalUrl }) => `${name}\n${finalUrl}`));
  return `${[`Index of ${formatCount(pages.length, 'page')}`, ...entries].join('\n\n')}\n`;
}
