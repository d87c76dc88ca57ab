import { readableAddress } from '~/lib/address/readable';
import { formatCount, formatNumber } from '~/lib/text/format';
import type { CrawlCounts, SkipReason } from '~/types/site';

/** Redirects to known pages, and files, are not worth a word. */
const LEFT_OUT: Partial<Record<SkipReason, [one: string, many: string]>> = {
  robots: ['address that robots.txt forbids', 'addresses that robots.txt forbids'],
  'sign-out': ['sign-out link', 'sign-out links'],
  nofollow: ['link to a tool or filter, marked nofollow', 'links to tools or filters, marked nofollow'],
  outside: ['redirect out of the site', 'redirects out of the site'],
  repeats: ['address of a calendar or filter that only repeats', 'addresses of calendars or filters that only repeat'],
};

export function siteName(root: string): string {
  return readableAddress(root).replace(/^https:\/\//, '');
}

export function describeDelay(delayMs: number): string | null {
  return delayMs ? `Its robots.txt asks for ${delayMs / 1000} s between pages.` : null;
}

export function countFound({ waiting, taken, done, failed }: CrawlCounts): number {
  return waiting + taken + done + failed;
}

export function describeCounts(counts: CrawlCounts): string {
  return `${formatNumber(countFound(counts))} found · ${formatNumber(counts.done)} done · ${formatNumber(counts.failed)} failed`;
}

export function describeLimit({ done, waiting, maxPages }: CrawlCounts): string | null {
  if (done < maxPages || !waiting) return null;
  return `Reached the limit of ${formatCount(maxPages, 'page')}, with ${formatNumber(waiting)} more found.`;
}

export function describeLeftOut({ skipped }: CrawlCounts): string | null {
  const parts = Object.entries(LEFT_OUT).flatMap(([reason, names]) => {
    const count = skipped[reason as SkipReason];
    return count ? formatCount(count, ...names) : [];
  });
  return parts.length ? `Left out: ${parts.join('; ')}.` : null;
}
