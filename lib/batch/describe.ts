import { formatCount, formatNumber } from '~/lib/text/format';
import type { Batch, BatchJob, JobState } from '~/types/batch';
import type { Enqueued } from './queue';

/** What became of the addresses that were added, in a few sentences. */
export function describeEnqueued({ added, merged, skipped, waiting }: Enqueued): string {
  const sentences = [
    added ? `Added ${formatCount(added, 'address', 'addresses')}.` : 'Nothing was added.',
    merged && `Merged ${formatCount(merged, 'duplicate')}.`,
    skipped && `Skipped ${formatNumber(skipped)} already saved.`,
    waiting && `${formatCount(waiting, 'waits', 'wait')} in the backlog, so this run saves every page.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function idsByState(jobs: BatchJob[]): Record<JobState, string[]> {
  const ids: Record<JobState, string[]> = { queued: [], running: [], done: [], failed: [] };
  for (const { id, state } of jobs) ids[state].push(id);
  return ids;
}

/** The counts of the whole run, in the queue and outside it. */
export type BatchTally = Record<'done' | 'failed' | 'total', number>;

export function tallyBatch({ jobs, backlog }: Batch): BatchTally {
  const { done, failed } = idsByState(jobs);
  return {
    done: done.length + backlog.done,
    failed: failed.length + backlog.failed,
    total: jobs.length + backlog.queued + backlog.done + backlog.failed,
  };
}
