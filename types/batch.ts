import type { ExtractionSummary } from './extraction';
import type { ImportedPage } from './import';
import type { ListedCrawl } from './site';

export const MAX_BATCH_JOBS = 100;

export type JobState = 'queued' | 'running' | 'done' | 'failed';

export interface NewJob extends ImportedPage {
  /** Whether its result is saved: as the Auto-save switch is set, always, or unless the Library has its page. */
  saving: 'as set' | 'always' | 'if new';
  /** The crawl that found it. Such a job keeps to the site's rules, and never carries a sign-in. */
  crawlId: string | null;
}

export interface BatchJob extends NewJob {
  id: string;
  state: JobState;
  /** Why the job failed. */
  error: string | null;
  /** Its result or, until it is done, that of the row that it replaced. */
  extractionId: string | null;
  createdAt: string;
  position: number;
}

export interface ListedJob extends BatchJob {
  /** Null too once it is deleted. */
  result: ExtractionSummary | null;
}

/** How many jobs wait for a place in the queue, and how many have left it to make room. */
export type Backlog = Record<Exclude<JobState, 'running'>, number>;

export interface Batch {
  jobs: ListedJob[];
  backlog: Backlog;
  crawls: ListedCrawl[];
}

export const EMPTY_BATCH: Batch = { jobs: [], backlog: { queued: 0, done: 0, failed: 0 }, crawls: [] };
