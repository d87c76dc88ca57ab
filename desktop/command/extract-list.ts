import pLimit from 'p-limit';
import { validateAddress } from '~/lib/address/validate';
import { formatCount, formatNumber } from '~/lib/text/format';
import { say, showStatus } from './progress';
import { completePage, CONCURRENT_JOBS, CONCURRENT_VIEWS, deliver, failureOf, loadPage, type Run } from './run';

/** Extracts the given addresses. Standard output gets them in order, and a folder gets each as soon as it is done. */
export async function extractList(run: Run): Promise<void> {
  const addresses = run.addresses.filter((address) => {
    const page = run.out?.state.pages.get(validateAddress(address).url ?? '');
    return !page || page.incomplete;
  });
  const [viewSlots, jobSlots] = [pLimit(CONCURRENT_VIEWS), pLimit(CONCURRENT_JOBS)];
  const total = run.addresses.length;
  let [done, failed] = [total - addresses.length, 0];
  if (done) say(`The folder has ${formatCount(done, 'page')} of these already.`);

  /** Resolves to the step that is left for its turn. */
  async function extractOne(address: string): Promise<(() => Promise<void>) | void> {
    const outcome = await viewSlots(loadPage, run, address)
      .then((loaded) => completePage(run, loaded))
      .catch((error: unknown) => failureOf(address, error));
    async function finish(): Promise<void> {
      const report = await deliver(run, outcome);
      if ('error' in outcome) failed++;
      else done++;
      say(`[${done + failed}/${total}] ${outcome.requestedUrl}: ${report}`);
      showStatus(`${formatNumber(done)} of ${formatNumber(total)} done · ${formatNumber(failed)} failed`);
    }
    return run.out ? finish() : finish;
  }

  const jobs = addresses.map((address) => jobSlots(extractOne, address));
  // A later job may fail to write before the loop comes to it.
  for (const job of jobs) job.catch(() => undefined);
  // Each is dropped once printed, so that a long list doesn't hold every page in memory.
  for (let next = jobs.shift(); next; next = jobs.shift()) {
    const finish = await next;
    if (finish) await finish();
  }
}
