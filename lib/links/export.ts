import { toCsv, type Cell } from '~/lib/export/csv';
import { escapeMarkdown, inlineCode, isLinkable, markdownLink } from '~/lib/text/markdown-escape';
import { collapseSpaces } from '~/lib/text/spaces';
import type { LinkItem } from '~/types/link';
import { linkName, otherNames, OUTCOME_NAMES } from './tags';
import type { LinkSelection } from './select';

type Columns = Record<string, (link: LinkItem) => Cell | undefined>;

const COLUMNS: Columns = {
  Text: linkName,
  Address: (link) => link.href,
  Side: (link) => (link.internal ? 'internal' : 'external'),
  Type: (link) => link.type,
  Rel: (link) => link.rel,
  Count: (link) => link.count,
  'In article': (link) => (link.inArticle ? 'yes' : 'no'),
  'Other texts': (link) => otherNames(link).join(' | '),
};

const CHECK_COLUMNS: Columns = {
  Check: ({ checkResult }) => checkResult && OUTCOME_NAMES[checkResult.outcome],
  Status: ({ checkResult }) => checkResult?.status,
  'Final address': ({ checkResult }) => checkResult?.finalUrl,
  Reason: ({ checkResult }) => checkResult?.reason,
  'Checked at': ({ checkResult }) => checkResult?.checkedAt,
};

/** One address a line. Only an address that could not be parsed can hold a line break. */
export function linksAsLines(links: LinkItem[]): string {
  return links.map(({ href }) => href.replace(/[\r\n]+/g, ' ')).join('\n');
}

export function linksAsCsv(links: LinkItem[]): string {
  const columns = links.some((link) => link.checkResult) ? { ...COLUMNS, ...CHECK_COLUMNS } : COLUMNS;
  const readers = Object.values(columns);
  return toCsv(
    Object.keys(columns),
    links.map((link) => readers.map((read) => read(link) ?? null)),
  );
}

/** An address that must not become a link, such as a script, follows its text as code. */
export function linkAsMarkdown(link: LinkItem): string {
  const [text, href] = [linkName(link), link.href];
  if (isLinkable(href)) return markdownLink(text, href);
  const address = collapseSpaces(href);
  return [escapeMarkdown(text), address && inlineCode(address)].filter(Boolean).join(' ');
}

function markdownList(links: LinkItem[]): string {
  return links.map((link) => `- ${linkAsMarkdown(link)}`).join('\n');
}

export function linksAsMarkdown(
  page: { title: string; finalUrl: string },
  { links, groups }: Pick<LinkSelection, 'links' | 'groups'>,
): string {
  const lists = groups?.flatMap((group) => [`## ${escapeMarkdown(group.name)}`, markdownList(group.links)]);
  const heading = `# Links on ${markdownLink(page.title, page.finalUrl)}`;
  return `${[heading, ...(lists ?? [markdownList(links)])].join('\n\n')}\n`;
}
