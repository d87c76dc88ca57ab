export const MEGABYTE = 1024 * 1024;

export const MAX_ADDRESS_LENGTH = 2048;
export const MAX_HTML_BYTES = 25 * MEGABYTE;
export const MAX_NODES = 500_000;
export const MAX_DEPTH = 1000;
export const MAX_FILE_BYTES = 20 * MEGABYTE;

/** The limits on a page. The collector names the one that a page is over, and the app words the refusal. */
export const PAGE_LIMITS = ['html', 'nodes', 'depth'] as const;
export type PageLimit = (typeof PAGE_LIMITS)[number];

/** The most characters in one highlight. */
export const MAX_QUOTE_LENGTH = 10_000;
