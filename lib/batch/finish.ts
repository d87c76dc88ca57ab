import { pageKey } from '~/lib/address/same-page';
import type { Device } from '~/lib/device';
import { isErrorPage } from '~/lib/extraction/condition';
import { storeResult } from '~/lib/extraction/extract-and-store';
import type { PageResult } from '~/lib/extraction/extract-page';
import { writeSave, type SaveOptions } from '~/lib/library/save';
import { startWork } from '~/lib/pending/run';
import { insertExtraction } from '~/lib/storage/extraction-rows';
import type { Extraction } from '~/types/extraction';
import type { Sql } from '~/types/platform';
import { markDone, type Attempt } from './attempts';
import { selectJobs } from './queue';

/** The id of a whole result of the same page, which another job has fetched since this one was queued. */
async function findSamePage(sql: Sql, attempt: Attempt, { finalUrl }: Extraction): Promise<string | undefined> {
  const jobs = await selectJobs(sql);
  const queuedAt = jobs.find(({ id }) => id === attempt.jobId)?.createdAt ?? '';
  const page = pageKey(finalUrl);
  return jobs
    .flatMap(({ state, result }) => (state === 'done' && result) || [])
    .filter((result) => result.fetchedAt >= queuedAt && !result.partial && !isErrorPage(result))
    .find((result) => pageKey(result.finalUrl) === page)?.id;
}

/** Stores an attempt's result, marks its job done and, given `autoSave`, saves it: all of that or none. */
export async function finishJob(
  device: Device,
  attempt: Attempt,
  result: PageResult,
  autoSave: SaveOptions | null,
): Promise<void> {
  let resultId = attempt.id;
  await storeResult(device, result, async (sql, extraction) => {
    const isError = isErrorPage(extraction);
    const samePageId = isError ? undefined : await findSamePage(sql, attempt, extraction);
    if (samePageId) resultId = samePageId;
    else await insertExtraction(sql, extraction);
    await markDone(sql, attempt, resultId);
    if (autoSave && !isError) await writeSave(sql, resultId, autoSave);
    return !samePageId;
  });
  if (resultId !== attempt.id) device.announce({ type: 'stored', id: resultId });
  device.announce({ type: 'batch' });
  void startWork(device, resultId);
}
