// What the two dialogs start. Each says in a toast how it went.
import { toast } from 'sonner-native';
import { enqueueLinks } from '~/lib/links/actions';
import { summariseCheck, summariseEnqueued, type Summary } from '~/lib/links/summaries';
import { device } from '~/platform/device';
import { runLinkCheck } from '~/stores/result-tasks';
import type { ExtractionSummary } from '~/types/extraction';
import type { LinkItem } from '~/types/link';
import { saveFirst } from '../library/save-first';

function announce({ title, description, isClean }: Summary): void {
  (isClean ? toast.success : toast.warning)(title, { description });
}

export async function addToBatch(page: ExtractionSummary, links: LinkItem[]): Promise<void> {
  announce(summariseEnqueued(await enqueueLinks(device, links, page.finalUrl)));
}

export async function check(page: ExtractionSummary, links: LinkItem[]): Promise<void> {
  await saveFirst(page);
  announce(summariseCheck(await runLinkCheck(page, links)));
}
