// What is downloading on a device. All requests for one extraction's files share a job, and with it one progress.
import pLimit, { type LimitFunction } from 'p-limit';
import type { Device } from '~/lib/device';
import { bufferEdits, type EditBuffer } from '~/lib/extraction/edit';
import { editExtraction } from '~/lib/storage/extractions';
import { dropUnrecorded } from '~/lib/storage/item-folders';
import type { ExtractionEdit } from '~/types/extraction';
import type { DownloadFolder } from './folder';
import { itemDownloadFolder } from './shared-files';

export const CONCURRENT_DOWNLOADS = 8;

export interface DownloadProgress {
  total: number;
  /** Downloaded or failed. */
  done: number;
  failed: number;
  /** The ids of the pictures and sources that are queued or on their way. */
  pending: ReadonlySet<string>;
}

export interface Job {
  folder: DownloadFolder;
  /** Aborted by Cancel, and when the extraction is deleted. */
  controller: AbortController;
  /** The downloads that are running or have succeeded, by asset. Each resolves to its failure, or null. */
  attempts: Map<string, Promise<Error | null>>;
  states: Map<string, 'pending' | 'downloaded' | 'failed'>;
  edits: EditBuffer;
  /** Files that no stored row points to yet. */
  unrecorded: Set<string>;
  isGone: boolean;
  /** How many of its requests show progress. One for the favicon alone does not. */
  watched: number;
  /** One for each request that is using the job. Each resolves once that request has left it. */
  users: Set<Promise<void>>;
}

type ProgressListener = (extractionId: string, progress: DownloadProgress | null) => void;

interface Downloads {
  jobs: Map<string, Job>;
  listeners: Set<ProgressListener>;
  slots: LimitFunction;
}

const byDevice = new WeakMap<Device, Downloads>();

export function downloadsOn(device: Device): Downloads {
  const downloads = byDevice.get(device) ?? {
    jobs: new Map(),
    listeners: new Set(),
    slots: pLimit(CONCURRENT_DOWNLOADS),
  };
  byDevice.set(device, downloads);
  return downloads;
}

/** Hears of every job's progress, and gets null when one ends. Returns the function that ends the subscription. */
export function onDownloadProgress(device: Device, listener: ProgressListener): () => void {
  const { listeners } = downloadsOn(device);
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function publishProgress(device: Device, id: string): void {
  const { jobs, listeners } = downloadsOn(device);
  const states = [...(jobs.get(id)?.states ?? [])];
  const pending = new Set(states.filter(([, state]) => state === 'pending').map(([assetId]) => assetId));
  const failed = states.filter(([, state]) => state === 'failed').length;
  const progress = jobs.get(id)?.watched
    ? { total: states.length, done: states.length - pending.size, failed, pending }
    : null;
  listeners.forEach((listener) => listener(id, progress));
}

/** Stops one extraction's downloads, or all. Resolves once they write no more. Whole files are kept. */
export async function cancelDownloads(device: Device, id?: string): Promise<void> {
  const jobs = [...downloadsOn(device).jobs].filter(([jobId]) => id === undefined || jobId === id);
  for (const [, job] of jobs) job.controller.abort();
  await Promise.all(jobs.flatMap(([, job]) => [...job.users]));
}

function pathsIn({ fields, patch }: ExtractionEdit): string[] {
  const items = [...(patch?.images ?? []), ...(patch?.sources ?? []), ...(patch?.resources ?? [])];
  return [fields?.faviconPath, ...items.map((item) => item.localPath)].flatMap((path) => path ?? []);
}

function createJob(device: Device, id: string): Job {
  async function record(edit: ExtractionEdit): Promise<void> {
    try {
      if (!(await editExtraction(device, id, edit))) return abandon(job);
    } catch (error) {
      job.controller.abort();
      throw error;
    }
    for (const path of pathsIn(edit)) job.unrecorded.delete(path);
    publishProgress(device, id);
  }

  const job: Job = {
    folder: itemDownloadFolder(device, id),
    controller: new AbortController(),
    attempts: new Map(),
    states: new Map(),
    edits: bufferEdits(record),
    unrecorded: new Set(),
    isGone: false,
    watched: 0,
    users: new Set(),
  };
  return job;
}

function abandon(job: Job): void {
  job.isGone = true;
  job.controller.abort();
}

async function closeJob(device: Device, id: string, job: Job): Promise<void> {
  downloadsOn(device).jobs.delete(id);
  if (job.isGone || job.unrecorded.size) await dropUnrecorded(device, id).catch(() => undefined);
}

/** Runs `work` in the extraction's job, and resolves once its edits are stored. */
export async function inJob<T>(
  device: Device,
  id: string,
  isWatched: boolean,
  work: (job: Job) => Promise<T>,
): Promise<T> {
  const { jobs } = downloadsOn(device);
  // A job that is winding down takes no new work.
  while (jobs.get(id)?.controller.signal.aborted) await cancelDownloads(device, id);
  const job = jobs.get(id) ?? createJob(device, id);
  jobs.set(id, job);
  let leave = (): void => undefined;
  const user = new Promise<void>((resolve) => (leave = resolve));
  job.users.add(user);
  const unsubscribe = device.onChange((change) => change.type === 'removed' && change.id === id && abandon(job));
  if (isWatched) job.watched++;
  publishProgress(device, id);
  try {
    return await work(job).finally(job.edits.flush);
  } finally {
    unsubscribe();
    job.users.delete(user);
    if (isWatched && !--job.watched) job.states.clear();
    publishProgress(device, id);
    if (!job.users.size) await closeJob(device, id, job);
    leave();
  }
}
