import { formatCount, formatNumber } from '~/lib/text/format';
import { PAGE_LIMIT, type CrawlCounts, type SkipReason } from '~/types/site';

/** Redirects to known pages, and files, are not worth a word. */
const LEFT_OUT: Partial<Record<SkipReason, [one: string, many: string]>> = {
  robots: ['address that robots.txt forbids', 'addresses that robots.txt forbids'],
  'sign-out': ['sign-out link', 'sign-out links'],
  outside: ['redirect out of the site', 'redirects out of the site'],
  repeats: ['address of a calendar or filter that only repeats', 'addresses of calendars or filters that only repeat'],
};

export const PAGE_LIMIT_RULE = `a whole number from 1 to ${formatNumber(PAGE_LIMIT.most)}`;

/** Reads a limit as people type it, with or without a thousands separator. Null if it breaks `PAGE_LIMIT_RULE`. */
export function readPageLimit(typed: string): number | null {
  const digits = typed.normalize('NFKC').trim().replace(/[,.' ](?=\d{3}$)/, '');
  return /^\d+$/.test(digits) && Number(digits) >= 1 && Number(digits) <= PAGE_LIMIT.most ? Number(digits) : null;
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
  return parts.length ? `Left out: ${parts.join(', ')}.` : null;
}
