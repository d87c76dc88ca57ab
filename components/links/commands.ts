// What the two dialogs start. Each says in a toast how it went.
import { toast } from 'sonner-native';
import { enqueueLinks } from '~/lib/links/actions';
import { describeEnqueued, describeTally } from '~/lib/links/summaries';
import { device } from '~/platform/device';
import { runLinkCheck } from '~/stores/link-checks';
import type { ExtractionSummary } from '~/types/extraction';
import type { LinkItem } from '~/types/link';

export async function addToBatch(page: ExtractionSummary, links: LinkItem[]): Promise<void> {
  const outcome = await enqueueLinks(device, links, page.finalUrl);
  const { title, description } = describeEnqueued(outcome);
  (outcome.added && !outcome.leftOut ? toast.success : toast.warning)(title, { description });
}

export async function check(page: ExtractionSummary, links: LinkItem[]): Promise<void> {
  const tally = await runLinkCheck(page, links);
  const { title, description } = describeTally(tally);
  (tally.broken || tally.unchecked ? toast.warning : toast.success)(title, { description });
}
