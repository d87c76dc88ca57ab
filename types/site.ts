import { z } from 'zod';

export const PAGE_LIMIT = { default: 1000, most: 100_000 };

export interface RobotsFile {
  url: string;
  /** Empty if the site has none. */
  text: string;
}

/** The pages at or under one folder of a host. */
export interface Site {
  /** The folder's address, which ends in a slash. */
  root: string;
  start: string;
  robots: RobotsFile;
}

export const skipReasonSchema = z.enum([
  'same page',
  'not a page',
  'outside',
  'robots',
  'sign-out',
  'repeats',
  'nofollow',
]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

/** What a crawl knows of one address. */
export const crawlEntrySchema = z.object({
  key: z.string(),
  url: z.string(),
  state: z.enum(['waiting', 'taken', 'done', 'failed', 'skipped']),
  /** The lowest is taken first. It is 0 unless the address may be part of a trap. */
  rank: z.number(),
  family: z.string(),
  /** Only a repeated page of its own family led to it. */
  isDoubtful: z.boolean().optional(),
  fingerprint: z.number().optional(),
  reason: skipReasonSchema.optional(),
  /** The page that it redirects to. */
  target: z.string().optional(),
});
export type CrawlEntry = z.infer<typeof crawlEntrySchema>;

export interface CrawlCounts extends Record<Exclude<CrawlEntry['state'], 'skipped'>, number> {
  skipped: Partial<Record<SkipReason, number>>;
  maxPages: number;
}

/** A site in the batch. */
export interface ListedCrawl {
  id: string;
  root: string;
  start: string;
  tags: string[];
  counts: CrawlCounts;
  /** Its `Crawl-delay`. */
  delayMs: number;
  isStopped: boolean;
}
