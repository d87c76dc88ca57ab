import { formatCount, formatNumber } from '~/lib/text/format';
import type { BatchJob, JobState } from '~/types/batch';
import { MAX_BATCH_JOBS, type Enqueued } from './queue';

/** What became of the addresses that were added, in a sentence or three. */
export function describeEnqueued({ added, merged, leftOut }: Enqueued): string {
  const sentences = [
    added ? `Added ${formatCount(added, 'address', 'addresses')}.` : 'Nothing was added.',
    merged && `Merged ${formatCount(merged, 'duplicate')}.`,
    leftOut && `${formatNumber(leftOut)} did not fit: the queue holds ${MAX_BATCH_JOBS}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function idsByState(jobs: BatchJob[]): Record<JobState, string[]> {
  const ids: Record<JobState, string[]> = { queued: [], running: [], done: [], failed: [] };
  for (const { id, state } of jobs) ids[state].push(id);
  return ids;
}
