import pLimit from 'p-limit';
import { Cancelled, within } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import { messageOf, PlainError } from '~/lib/errors';
import { readExtraction } from '~/lib/storage/extractions';
import { MEGABYTE } from '~/types/limits';
import { FAVICON_ID, localBytes, missingAssets, type Asset, type AssetSelection } from './assets';
import { fetchForFilesOf } from './crawl-fetch';
import type { DownloadServices, FileDownloadOptions } from './download-file';
import { CONCURRENT_DOWNLOADS, downloadsOn, inJob, publishProgress, type Job } from './jobs';
import { optionsFor } from './previews';
import { isTemporary } from './transfer';

/** How much saving downloads for one item. */
export const SAVE_BUDGET_BYTES = 200 * MEGABYTE;
/** How long saving waits for the sizes by which it knows tracking pixels. */
const MEASURING_WAIT_MS = 30_000;

export interface DownloadSummary {
  /** How many of the chosen pictures and sources were not on the device. The favicon is never counted. */
  total: number;
  downloaded: number;
  /** Why each of the failed was not downloaded. */
  failures: string[];
  /** False if a file failed for want of an answer or on a busy server, so that it may come another time. */
  answered: boolean;
}

export interface DownloadAssetsOptions {
  signal?: AbortSignal;
  onProgress?(summary: DownloadSummary): void;
  /** The most that the item's files may come to. The rest are marked as not downloaded. */
  budgetBytes?: number;
}

/** One call of `downloadAssets`. */
interface Run {
  device: Device;
  services: DownloadServices;
  job: Job;
  options: FileDownloadOptions & { signal: AbortSignal };
  budgetBytes: number;
  usedBytes: number;
}

async function attempt(run: Run, asset: Asset): Promise<void> {
  const { services, job, options, budgetBytes } = run;
  const overBudget = (): PlainError =>
    new PlainError(`Saving stops at ${Math.round(budgetBytes / MEGABYTE)} MB of files for one page.`);
  if (options.signal.aborted) throw new Cancelled();
  if (run.usedBytes >= budgetBytes) throw overBudget();
  const { localPath, bytes, edit } = await asset.download(services, options);
  // A file that is never recorded goes when the job ends.
  job.unrecorded.add(localPath);
  run.usedBytes += bytes;
  if (run.usedBytes > budgetBytes) throw overBudget();
  job.edits.add(edit);
}

/** Downloads an asset, or waits for the download of it that is under way. Resolves to the failure, or null. */
async function obtain(run: Run, asset: Asset): Promise<Error | null> {
  const { device, job, options } = run;
  const shared = job.attempts.get(asset.id);
  if (shared) {
    const failure = await shared;
    return failure instanceof Cancelled && !options.signal.aborted ? obtain(run, asset) : failure;
  }
  if (options.signal.aborted) return new Cancelled();
  const own = downloadsOn(device)
    .slots(attempt, run, asset)
    .then(
      () => null,
      (failure: Error) => {
        job.attempts.delete(asset.id);
        if (!(failure instanceof Cancelled)) job.edits.add(asset.failed(messageOf(failure)));
        return failure;
      },
    );
  job.attempts.set(asset.id, own);
  return own;
}

async function obtainAll(run: Run, assets: Asset[], { onProgress }: DownloadAssetsOptions): Promise<DownloadSummary> {
  const { states } = run.job;
  const total = assets.filter(({ id }) => id !== FAVICON_ID).length;
  const summary: DownloadSummary = { total, downloaded: 0, failures: [], answered: true };
  // Only a few wait for the device's slots, so that a later, smaller request is not held up behind all the rest.
  await pLimit(CONCURRENT_DOWNLOADS).map(assets, async (asset) => {
    const failure = await obtain(run, asset);
    if (isTemporary(failure)) summary.answered = false;
    if (asset.id === FAVICON_ID) return;
    if (failure instanceof Cancelled) return void states.delete(asset.id);
    states.set(asset.id, failure ? 'failed' : 'downloaded');
    if (failure) summary.failures.push(messageOf(failure));
    else summary.downloaded++;
    onProgress?.({ ...summary });
  });
  return summary;
}

/**
 * Downloads files of a stored extraction into its folder, and records on each row its path or why it failed.
 * Rejects with `Cancelled` if it is cancelled or the item is deleted.
 */
export function downloadAssets(
  device: Device,
  extractionId: string,
  which: AssetSelection,
  options: DownloadAssetsOptions = {},
): Promise<DownloadSummary> {
  const { budgetBytes = Infinity } = options;
  const isWatched = typeof which === 'string' || !!(which.images ?? which.sources);
  return inJob(device, extractionId, isWatched, async (job) => {
    const controller = new AbortController();
    const { signal } = controller;
    for (const parent of [job.controller.signal, options.signal]) {
      parent?.addEventListener('abort', () => controller.abort());
      if (parent?.aborted) controller.abort();
    }

    const details = device.live.get(extractionId)?.details;
    if (details && which === 'offline') await within(MEASURING_WAIT_MS, details.done, signal);
    const extraction = await readExtraction(device, extractionId);
    if (!extraction) throw new Cancelled();
    const assets = missingAssets(extraction, which, details?.measure);
    for (const { id } of assets) if (id !== FAVICON_ID) job.states.set(id, 'pending');
    publishProgress(device, extractionId);

    const asPage = { ...optionsFor(device, extraction), folder: job.folder, signal };
    const services = { ...device.platform, fetch: fetchForFilesOf(device, extractionId) };
    const run = { device, services, job, options: asPage, budgetBytes, usedBytes: localBytes(extraction) };
    const summary = await obtainAll(run, assets, options);
    if (signal.aborted) throw new Cancelled();
    return summary;
  });
}
