import { MAX_BATCH_JOBS } from '~/lib/batch/queue';
import { formatCount, formatNumber } from '~/lib/text/format';
import type { LinksEnqueued } from './actions';
import type { CheckTally } from './check-links';

export interface Summary {
  title: string;
  description: string | undefined;
}

/** A sentence for each count that is not zero. */
function sentences(...counts: [count: number, words: string][]): string | undefined {
  return counts.flatMap(([count, words]) => (count ? `${formatNumber(count)} ${words}.` : [])).join(' ') || undefined;
}

export function describeEnqueued({ added, merged, leftOut, unusable }: LinksEnqueued): Summary {
  return {
    title: added ? `${formatCount(added, 'page')} added to Batch` : 'Nothing added to Batch',
    description: sentences(
      [leftOut, `did not fit: the queue holds ${MAX_BATCH_JOBS}`],
      [merged, 'already in the queue'],
      [unusable, 'cannot be extracted'],
    ),
  };
}

export function describeTally({ ok, broken, unchecked }: CheckTally): Summary {
  return {
    title: broken ? formatCount(broken, 'broken link') : 'No broken links found',
    description: sentences([ok, 'working'], [unchecked, 'could not be checked']),
  };
}

export function describeUnreadFrames(count: number): string {
  return `${formatCount(count, 'cross-origin frame')} could not be read.`;
}
