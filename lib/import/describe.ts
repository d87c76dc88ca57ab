import { formatCount, formatDate, formatNumber } from '~/lib/text/format';
import type { FoundPages, ImportedPage } from '~/types/import';

const QUOTED_LENGTH = 60;
const TAGS_NAMED = 5;

export const FORMAT_NAMES: Record<FoundPages['format'], string> = {
  bookmarks: 'Bookmarks',
  table: 'CSV',
  list: 'List',
  sitemap: 'Sitemap',
  feed: 'Feed',
};

export function describeRefusal({ text, reason }: FoundPages['refused'][number]): string {
  return `“${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}”: ${reason}`;
}

export function describeFound({ pages, repeats, refused }: FoundPages): string {
  const sentences = [
    `Found ${formatCount(pages.length, 'address', 'addresses')}.`,
    repeats && `Merged ${formatCount(repeats, 'duplicate')}.`,
    refused.length && `Left out ${formatCount(refused.length, 'entry', 'entries')}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** The first few, or nothing if there are none. */
export function describeTags(pages: ImportedPage[]): string {
  const tags = [...new Set(pages.flatMap((page) => page.tags))];
  const others = tags.splice(TAGS_NAMED).length;
  return tags.join(', ') + (others ? ` and ${formatNumber(others)} more` : '');
}

export function describeDates(pages: ImportedPage[]): string {
  const dates = pages.flatMap(({ addedAt }) => addedAt ?? []);
  if (!dates.length) return '';
  const ends = [dates.reduce((a, b) => (a < b ? a : b)), dates.reduce((a, b) => (a > b ? a : b))];
  return [...new Set(ends.map(formatDate))].join(' to ');
}
