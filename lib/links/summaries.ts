import { describeEnqueued } from '~/lib/batch/describe';
import { formatCount, formatNumber } from '~/lib/text/format';
import type { LinksEnqueued } from './actions';
import type { CheckTally } from './check-page';

export interface Summary {
  title: string;
  description: string;
  /** Nothing in it needs the user's attention. */
  isClean: boolean;
}

export function summariseEnqueued(outcome: LinksEnqueued): Summary {
  const { added, unusable } = outcome;
  const skipped = unusable ? ` Skipped ${formatCount(unusable, 'link')} that cannot be extracted.` : '';
  return { title: 'Batch queue', description: describeEnqueued(outcome) + skipped, isClean: added > 0 };
}

function checkTitle({ broken, unchecked }: CheckTally): string {
  if (broken) return formatCount(broken, 'broken link');
  return unchecked ? `${formatCount(unchecked, 'link')} could not be checked` : 'No broken links found';
}

export function summariseCheck(tally: CheckTally): Summary {
  const { ok, broken, unchecked } = tally;
  return {
    title: checkTitle(tally),
    description: `${formatNumber(ok)} working${broken && unchecked ? `, ${formatNumber(unchecked)} could not be checked` : ''}.`,
    isClean: !broken && !unchecked,
  };
}

export function describeUnreadFrames(count: number): string {
  return `${formatCount(count, 'cross-origin frame')} could not be read.`;
}
