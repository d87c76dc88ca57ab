import { describeEnqueued } from '~/lib/batch/describe';
import { formatCount, formatNumber } from '~/lib/text/format';
import type { LinksEnqueued } from './actions';
import type { CheckTally } from './check-links';

export interface Summary {
  title: string;
  description: string;
  /** Nothing in it needs the user's attention. */
  isClean: boolean;
}

export function summariseEnqueued(outcome: LinksEnqueued): Summary {
  const { added, leftOut, unusable } = outcome;
  const skipped = unusable ? ` Skipped ${formatCount(unusable, 'link')} that cannot be extracted.` : '';
  return { title: 'Batch queue', description: describeEnqueued(outcome) + skipped, isClean: added > 0 && !leftOut };
}

export function summariseCheck({ ok, broken, unchecked }: CheckTally): Summary {
  return {
    title: broken ? formatCount(broken, 'broken link') : 'No broken links found',
    description: `${formatNumber(ok)} working${unchecked ? `, ${formatNumber(unchecked)} could not be checked` : ''}.`,
    isClean: !broken && !unchecked,
  };
}

export function describeUnreadFrames(count: number): string {
  return `${formatCount(count, 'cross-origin frame')} could not be read.`;
}
