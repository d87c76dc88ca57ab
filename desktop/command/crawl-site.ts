// `--site`: the app's crawl, with the `--out` folder in place of its database.
import { validateAddress } from '~/lib/address/validate';
import { within } from '~/lib/async/scope';
import { atOnce } from '~/lib/async/steps';
import { createHostPauses, type HostPauses } from '~/lib/batch/host-pauses';
import type { PageResult } from '~/lib/extraction/extract-page';
import { crawlKey } from '~/lib/site/addresses';
import { countFound, describeCounts, describeDelay, describeLeftOut, describeLimit } from '~/lib/site/describe';
import { createFrontier, type Frontier } from '~/lib/site/frontier';
import { openSite } from '~/lib/site/open-site';
import { crawlDelayMs } from '~/lib/site/robots';
import { keepToRules, Skipped, visitPage } from '~/lib/site/visit';
import type { CrawlEntry } from '~/types/site';
import { say, showStatus } from './progress';
import { completePage, CONCURRENT_JOBS, CONCURRENT_VIEWS, deliver, failureOf, loadPage } from './run';
import type { Outcome, Run } from './run';

/** What the sites of one run share. */
interface Shared {
  pauses: HostPauses;
  /** One site's folder may lie in another's. */
  delivered: Set<string>;
}

/** With what an earlier run left in the folder. Its failures, and pages whose files are missing, are tried again. */
async function openFrontier(run: Run, address: string): Promise<Frontier> {
  const { out, maxPages } = run;
  showStatus('Reading robots.txt and sitemaps');
  const { site, seeds, warnings } = await openSite(run.browser, address, run);
  warnings.forEach(say);
  const isSettled = ({ state, url }: CrawlEntry): boolean =>
    state === 'skipped' || (state === 'done' && !!out?.holds(url));
  const frontier = createFrontier(site, maxPages);
  for (const entry of out?.state.entriesOf(site.root) ?? []) {
    frontier.restore(isSettled(entry) ? entry : { ...entry, state: 'waiting', fingerprint: undefined });
  }
  atOnce(frontier.seed(seeds));
  return frontier;
}

async function crawl(run: Run, frontier: Frontier, { pauses, delivered }: Shared): Promise<void> {
  const { site } = frontier;
  const delayMs = crawlDelayMs(site.robots);
  const pageRun = { ...run, linkFetch: run.linkFetch && keepToRules(run.linkFetch, site) };
  const [views, jobs] = [new Set<Promise<unknown>>(), new Set<Promise<unknown>>()];
  /** The taken pages for which the site has asked us to come back. */
  const retries: string[] = [];

  /** Null if there is nothing to deliver. */
  async function visit(url: string): Promise<PageResult | null> {
    const release = pauses.reserve(url, delayMs);
    try {
      const result = await visitPage(frontier, pauses, url, (confine) => loadPage(run, url, confine));
      if (!result) {
        retries.push(url);
        return null;
      }
      const { finalUrl } = result.extraction;
      const isNew = atOnce(frontier.complete(url, atOnce(frontier.survey(result.extraction))));
      if (!isNew || delivered.has(crawlKey(finalUrl))) return null;
      delivered.add(crawlKey(finalUrl));
      return result;
    } catch (error) {
      if (error instanceof Skipped) {
        frontier.skip(url, error.reason, error.target);
        return null;
      }
      frontier.fail(url);
      throw error;
    } finally {
      release();
    }
  }

  async function finish(url: string, visiting: Promise<PageResult | null>): Promise<void> {
    const outcome: Outcome | null = await visiting
      .then((loaded) => loaded && completePage(pageRun, loaded))
      .catch((error: unknown) => failureOf(url, error));
    const changes = frontier.drainChanges();
    run.out?.state.record({ crawls: { [site.root]: changes } });
    const report = outcome && (await deliver(run, outcome));
    const counts = frontier.counts();
    if (report) say(`[${++reported}/${countFound(counts)}] ${url}: ${report}`);
    showStatus(describeCounts(counts));
  }

  /** A job that fails stays, so that the loop hears of it. */
  function track(group: Set<Promise<unknown>>, work: Promise<unknown>): void {
    const tracked: Promise<unknown> = work.then(() => group.delete(tracked));
    group.add(tracked);
  }

  let reported = frontier.counts().done;
  if (delayMs) say(`${site.root}: ${describeDelay(delayMs)}`);
  for (;;) {
    const wait = pauses.waitFor(site.root);
    const hasRoom = !wait && views.size < CONCURRENT_VIEWS && jobs.size < CONCURRENT_JOBS;
    const url = hasRoom && (retries.shift() ?? frontier.take());
    if (url) {
      const visiting = visit(url);
      track(views, Promise.allSettled([visiting]));
      track(jobs, finish(url, visiting));
      continue;
    }
    const { waiting, done, maxPages } = frontier.counts();
    if (!jobs.size && !retries.length && (!waiting || done >= maxPages)) return;
    const change = Promise.race([...views, ...jobs]);
    await (wait ? within(wait, change) : change);
  }
}

/** Crawls each address's site in turn. */
export async function crawlSites(run: Run): Promise<void> {
  const shared = { pauses: createHostPauses(), delivered: new Set<string>() };
  for (const address of run.addresses) {
    run.out?.state.forgetFailure(validateAddress(address).url ?? address);
    const frontier = await openFrontier(run, address).catch(async (error: unknown) => {
      const failure = failureOf(address, error);
      say(`${failure.requestedUrl}: ${await deliver(run, failure)}`);
    });
    if (!frontier) continue;
    await crawl(run, frontier, shared);
    const counts = frontier.counts();
    const limit = describeLimit(counts);
    const notes = [describeLeftOut(counts), limit && `${limit} Raise --max-pages to go on.`];
    say([`${frontier.site.root}: ${describeCounts(counts)}`, ...notes].filter(Boolean).join('\n'));
  }
}
