import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { create, useStore } from 'zustand';
import { enqueue } from '~/lib/batch/queue';
import { storeResult } from '~/lib/extraction/extract-and-store';
import { openLivePage, type LivePage } from '~/lib/sign-in/live-page';
import type { Visits } from '~/lib/sign-in/sign-ins';
import { listWalledSites, type WalledSite } from '~/lib/sign-in/walls';
import { insertRecent } from '~/lib/storage/recent';
import { device } from '~/platform/device';
import { batch } from './batch';
import { LISTS_KEY } from './query-client';
import { changeSettings, useSettings } from './settings';
import { defineTask } from './tasks';

export interface LiveOptions {
  desktop?: boolean;
  /** The site whose walled rows it was opened for. */
  batchSite?: string;
}

/** The open live pages, by the id in their route. */
export const useLivePages = create<Record<string, (LiveOptions & { page: LivePage }) | undefined>>(() => ({}));
/** Its subject is the live page's id. */
export const liveExtractionTask = defineTask<true>();

/** Opens a valid address, and returns the live page's id. */
export async function startLivePage(url: string, options: LiveOptions): Promise<string> {
  const id = device.platform.randomId();
  useLivePages.setState({ [id]: { ...options, page: await openLivePage(device, url, options.desktop) } });
  return id;
}

export function leaveLivePage(id: string): void {
  void liveExtractionTask.cancel(id);
  useLivePages.getState()[id]?.page.close();
  useLivePages.setState(({ [id]: _left, ...others }) => others, true);
}

/** Resolves to the id of the stored result. */
export function extractLivePage(id: string, page: LivePage): Promise<string> {
  return liveExtractionTask.run(id, true, async ({ signal }) => {
    const result = await page.extract({ signal, timeoutSec: useSettings.getState().timeoutSec });
    await storeResult(device, result, insertRecent);
    return result.extraction.id;
  });
}

export function useWalledSites(): UseQueryResult<WalledSite[]> {
  return useQuery({ queryKey: [LISTS_KEY, 'walled sites'], queryFn: () => listWalledSites(device) });
}

/** Queues a site's walled rows again, and starts the batch. */
export async function retryWalledSite(site: string): Promise<void> {
  const walled = (await listWalledSites(device)).find((group) => group.site === site);
  if (!walled) return;
  await enqueue(device, walled.urls);
  await batch.start();
}

export function useVisits(): Visits {
  return useStore(device.signIns.visits);
}

export async function setStaySignedIn(staySignedIn: boolean): Promise<void> {
  await changeSettings({ staySignedIn });
  await device.signIns.setStays(staySignedIn);
}
