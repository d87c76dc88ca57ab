// The link checks that are running, by the id of their extraction. A check goes on when its screen is left.
import { create } from 'zustand';
import { checkLinks, type CheckTally } from '~/lib/links/check-links';
import { device } from '~/platform/device';
import { isOffline } from '~/platform/network';
import type { ExtractionSummary } from '~/types/extraction';
import type { LinkItem } from '~/types/link';
import { useSettings } from './settings';

export interface RunningCheck {
  done: number;
  total: number;
  cancel(): void;
}

export const useLinkChecks = create<Record<string, RunningCheck | undefined>>(() => ({}));

/** Checks some of a page's web links. The page must have no check running. */
export async function runLinkCheck(page: ExtractionSummary, links: LinkItem[]): Promise<CheckTally> {
  const controller = new AbortController();
  const cancel = (): void => controller.abort();
  const onProgress = (done: number): void =>
    useLinkChecks.setState({ [page.id]: { done, total: links.length, cancel } });
  const timeoutMs = useSettings.getState().timeoutSec * 1000;
  onProgress(0);
  try {
    return await checkLinks(device, page, links, { timeoutMs, signal: controller.signal, isOffline, onProgress });
  } finally {
    useLinkChecks.setState(({ [page.id]: _ended, ...others }) => others, true);
  }
}
