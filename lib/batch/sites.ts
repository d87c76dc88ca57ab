// Whole sites in the batch, as the user adds and removes them.
import { paced } from '~/lib/async/steps';
import type { Device } from '~/lib/device';
import type { OpenedSite } from '~/lib/site/open-site';
import { crawlDelayMs } from '~/lib/site/robots';
import { upsertRow } from '~/lib/storage/rows';
import { admitWaiting } from './backlog';
import { changeFrontier, deleteCrawl, selectCrawls } from './crawl-rows';
import { changeQueue } from './queue';

export interface SiteChoices {
  maxPages: number;
  /** For every page that the crawl saves. */
  tags: string[];
}

/** A crawl of the same folder goes on if it has pages left within the new limit, and otherwise starts again. */
export async function enqueueSite(device: Device, { site, seeds }: OpenedSite, choices: SiteChoices): Promise<void> {
  const { maxPages, tags } = choices;
  await changeQueue(device, async (sql) => {
    const earlier = (await selectCrawls(sql)).find(({ root }) => root === site.root);
    const { waiting = 0, taken = 0, done = 0 } = earlier?.counts ?? {};
    const goesOn = earlier && !earlier.isStopped && waiting + taken > 0 && done + Math.max(1, taken) <= maxPages;
    if (earlier && !goesOn) await deleteCrawl(sql, earlier.id);
    const id = goesOn ? earlier.id : device.platform.randomId();
    await upsertRow(sql, 'crawls', { id, ...site, tags, delayMs: crawlDelayMs(site.robots), counts: { maxPages } });
    await sql.query('UPDATE crawls SET revision = revision + 1 WHERE id = ?', [id]);
    await changeFrontier(sql, id, (frontier) => paced(frontier.seed(seeds)));
  });
}

/** The pages that it has saved stay. */
export async function removeCrawl(device: Device, id: string): Promise<void> {
  await changeQueue(device, async (sql) => {
    await deleteCrawl(sql, id);
    await admitWaiting(sql, device.platform.randomId);
  });
}
