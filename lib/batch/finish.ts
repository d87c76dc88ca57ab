import { pageKey } from '~/lib/address/same-page';
import { Cancelled } from '~/lib/async/scope';
import { paced } from '~/lib/async/steps';
import type { Device } from '~/lib/device';
import { isErrorPage } from '~/lib/extraction/condition';
import { storeResult } from '~/lib/extraction/extract-and-store';
import type { PageResult } from '~/lib/extraction/extract-page';
import { writeSave, type SaveOptions } from '~/lib/library/save';
import { fitTags } from '~/lib/library/tags';
import { selectVersions } from '~/lib/library/versions';
import type { Survey } from '~/lib/site/frontier';
import { insertExtraction } from '~/lib/storage/extraction-rows';
import { writeEdit } from '~/lib/storage/extractions';
import { updateRow } from '~/lib/storage/rows';
import type { BatchJob } from '~/types/batch';
import type { Extraction, ExtractionSummary } from '~/types/extraction';
import type { Sql } from '~/types/platform';
import { dropJob, markDone, requireHeld, type Attempt } from './attempts';
import { changeFrontier } from './crawl-rows';
import { feedFromCrawls } from './feed';
import { selectJobs } from './jobs';

export interface BatchSettings extends SaveOptions {
  autoSave: boolean;
}

/** Whether it is a whole result of the same page, which was fetched since the job was queued. */
function standsFor(job: BatchJob, { finalUrl }: Extraction, other: ExtractionSummary): boolean {
  const isWhole = !other.partial && !isErrorPage(other);
  return other.fetchedAt >= job.createdAt && isWhole && pageKey(other.finalUrl) === pageKey(finalUrl);
}

/** Stores the result with what the job knows of its page, unless another serves as well. Returns the id of the job's result. */
async function writeResult(
  sql: Sql,
  attempt: Attempt,
  extraction: Extraction,
  settings: BatchSettings,
): Promise<string> {
  const jobs = await selectJobs(sql);
  const job = jobs.find(({ id }) => id === attempt.jobId);
  if (!job) throw new Cancelled();
  const isError = isErrorPage(extraction);
  const versions = job.saving === 'as set' ? [] : await selectVersions(sql, extraction.finalUrl);
  const others = [...jobs.flatMap(({ state, result }) => (state === 'done' && result) || []), ...versions];
  const same =
    !isError && ((job.saving === 'if new' && versions[0]) || others.find((other) => standsFor(job, extraction, other)));

  if (!same) {
    // A later version is dated by its fetch, so that it stands for the page.
    const addedAt = versions.length ? null : job.addedAt;
    await insertExtraction(sql, { ...extraction, importedTitle: job.title, addedAt, tags: job.tags });
  } else if (job.tags.length) await writeEdit(sql, same.id, { fields: { tags: fitTags([...same.tags, ...job.tags]) } });
  const id = same ? same.id : attempt.id;
  await markDone(sql, attempt, id);
  if (!isError && (settings.autoSave || job.saving !== 'as set')) await writeSave(sql, id, settings);
  return id;
}

/** Tells the attempt's crawl of its page. False if the crawl has that page under another address. */
async function advanceCrawl(sql: Sql, { crawl, url }: Attempt, survey: Survey | null): Promise<boolean> {
  if (!crawl) return true;
  const isNew = await changeFrontier(sql, crawl.id, async (frontier) =>
    survey ? paced(frontier.complete(url, survey)) : frontier.fail(url),
  );
  return isNew !== false;
}

/**
 * Stores an attempt's result, marks its job done, saves it if that is called for, and queues the pages that a crawl
 * finds in it: all of that or none. Returns its id, or null if the crawl has the page already.
 */
export async function finishJob(
  device: Device,
  attempt: Attempt,
  result: PageResult,
  settings: BatchSettings,
): Promise<string | null> {
  const { crawl } = attempt;
  const survey =
    crawl && !isErrorPage(result.extraction) ? await paced(crawl.frontier.survey(result.extraction)) : null;
  let resultId: string | null = null;
  await storeResult(device, result, async (sql, extraction) => {
    await requireHeld(sql, attempt);
    if (await advanceCrawl(sql, attempt, survey)) resultId = await writeResult(sql, attempt, extraction, settings);
    else await dropJob(sql, attempt);
    if (crawl) await updateRow(sql, 'extractions', { id: attempt.id }, { crawlId: crawl.id });
    await feedFromCrawls(sql, device.platform.randomId);
    return resultId === attempt.id;
  });
  if (resultId && resultId !== attempt.id) device.announce({ type: 'stored', id: resultId });
  device.announce({ type: 'batch' });
  return resultId;
}
