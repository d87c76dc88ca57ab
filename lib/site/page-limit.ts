import { formatNumber } from '~/lib/text/format';
import { PAGE_LIMIT } from '~/types/site';

export const PAGE_LIMIT_RULE = `a whole number from 1 to ${formatNumber(PAGE_LIMIT.most)}`;

/** Reads a limit as people type it, with or without a thousands separator. Null if it breaks `PAGE_LIMIT_RULE`. */
export function readPageLimit(typed: string): number | null {
  const digits = typed
    .normalize('NFKC')
    .trim()
    .replace(/[,.' ](?=\d{3}$)/, '');
  return /^\d+$/.test(digits) && Number(digits) >= 1 && Number(digits) <= PAGE_LIMIT.most ? Number(digits) : null;
}

/** How many addresses of one source are worth keeping. Some will turn out to be forbidden, gone or redirects. */
export function enoughFor(maxPages: number): number {
  return 2 * maxPages + 1000;
}
