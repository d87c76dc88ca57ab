export type JobState = 'queued' | 'running' | 'done' | 'failed';

export interface BatchJob {
  id: string;
  url: string;
  state: JobState;
  /** Why the job failed or, for a done one, why its result was not saved. */
  error: string | null;
  /** Null until the job is done, and again once its result is deleted. */
  extractionId: string | null;
  createdAt: string;
  position: number;
}

/** A job with what its row shows of its result. */
export interface ListedJob extends BatchJob {
  title: string | null;
  statusCode: number | null;
  saved: boolean;
}
