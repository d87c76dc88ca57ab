import { enqueueSite, type SiteChoices } from '~/lib/batch/sites';
import { openSite, type OpenedSite } from '~/lib/site/open-site';
import { device } from '~/platform/device';
import { useSettings } from './settings';
import { defineTask } from './tasks';

/** Its progress is the address. */
export const addSiteTask = defineTask<string>();

/** Reads a site's robots.txt and sitemaps, and queues its first pages. */
export function addSite(address: string, choices: SiteChoices): Promise<OpenedSite> {
  return addSiteTask.run('site', address, async ({ signal }) => {
    const { timeoutSec } = useSettings.getState();
    const opened = await openSite(device.platform, address, { ...choices, timeoutSec, signal });
    await enqueueSite(device, opened, choices);
    return opened;
  });
}
