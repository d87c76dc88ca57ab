import type { ExtractionSummary } from './extraction';

export type JobState = 'queued' | 'running' | 'done' | 'failed';

export interface BatchJob {
  id: string;
  url: string;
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
