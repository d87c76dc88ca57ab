import type { Device } from '~/lib/device';
import { messageOf } from '~/lib/errors';
import type { ExtractOptions, PageResult, Stage } from '~/lib/extraction/extract-page';
import { startWork } from '~/lib/pending/run';
import { Skipped, visitPage } from '~/lib/site/visit';
import { claimNextJob, endAttempt, releaseJobs, skipJob, type Attempt } from './attempts';
import { finishJob, type BatchSettings } from './finish';
import { createHostPauses } from './host-pauses';
import { removeJobs } from './queue';
import { removeCrawl } from './sites';

const JOBS_AT_ONCE = 2;
/** Each result whose files are on their way is held in memory, so a long run must not outpace its downloads. */
const MOST_DOWNLOADING = 20;

export type BatchStatus = 'idle' | 'running' | 'paused';

export interface BatchProgress {
  status: BatchStatus;
  /** The stage of each running job, by its id. */
  stages: Record<string, Stage | undefined>;
  /** The ids of the queued jobs whose host has asked for a pause. */
  waiting: string[];
  /** Why the run stopped by itself: its progress could not be stored. */
  failure: string | null;
}

export interface RunnerOptions {
  extract(url: string, options: Omit<ExtractOptions, 'timeoutSec'>): Promise<PageResult>;
  settings(): BatchSettings;
  onProgress(progress: BatchProgress): void;
}

/** None of these rejects, except removing: a failure ends the run and shows in its progress. */
export interface BatchRunner {
  /** For the app's start: requeues what was running, and goes on if the last run was paused. */
  recover(): Promise<void>;
  start(): Promise<void>;
  cancel(): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Offline, running jobs take their course and the others wait. */
  setOnline(online: boolean): void;
  remove(jobIds: string[]): Promise<void>;
  removeSite(crawlId: string): Promise<void>;
}

/** One of the places for a running job. It stays taken until a stopped job has closed its view. */
interface Slot {
  controller: AbortController;
  jobId?: string;
  crawlId?: string;
  stage?: Stage;
}

export function createBatchRunner(device: Device, { extract, settings, onProgress }: RunnerOptions): BatchRunner {
  const slots = new Set<Slot>();
  let status: BatchStatus = 'idle';
  let failure: string | null = null;
  let online = true;
  let downloading = 0;
  /** False from a look at the queue that found nothing until its next change. */
  let mayHaveJobs = false;
  let pauses = createHostPauses();
  let waiting: string[] = [];
  let wakeTimer: ReturnType<typeof setTimeout> | undefined;

  function report(): void {
    const stages = Object.fromEntries([...slots].flatMap(({ jobId, stage }) => (jobId ? [[jobId, stage]] : [])));
    onProgress({ status, stages, waiting, failure });
  }

  function halt(next: BatchStatus): void {
    status = next;
    setWaiting(new Map());
    slots.forEach(({ controller }) => controller.abort());
  }

  function giveUp(error: unknown): void {
    failure = messageOf(error);
    halt('idle');
    report();
    // If this fails too, the next start releases them.
    releaseJobs(device, { paused: false }).catch(() => undefined);
  }

  async function download(resultId: string): Promise<void> {
    downloading++;
    await startWork(device, resultId);
    downloading--;
    advance();
  }

  async function runJob(slot: Slot, attempt: Attempt): Promise<void> {
    const { signal } = slot.controller;
    function onStage(stage: Stage): void {
      slot.stage = stage;
      report();
    }
    const { id, url, crawl } = attempt;
    const options = { id, signal, onStage };
    const loading = crawl
      ? visitPage(crawl.frontier, pauses, url, (confine) => extract(url, { ...options, confine, anonymous: true }))
      : pauses.attempt(url, () => extract(url, options));
    try {
      const result = await loading.finally(attempt.releaseHost);
      if (!result) return await endAttempt(device, attempt, null);
      const resultId = await finishJob(device, attempt, result, settings());
      if (resultId) void download(resultId);
    } catch (error) {
      if (signal.aborted) return;
      await (error instanceof Skipped
        ? skipJob(device, attempt, error)
        : endAttempt(device, attempt, messageOf(error)));
    }
  }

  function lookAgain(): void {
    mayHaveJobs = true;
    advance();
  }

  function setWaiting(jobs: Map<string, number>): void {
    clearTimeout(wakeTimer);
    waiting = [...jobs.keys()];
    if (jobs.size) wakeTimer = setTimeout(lookAgain, Math.min(...jobs.values()));
  }

  async function fill(slot: Slot): Promise<void> {
    const claim = await claimNextJob(device, pauses, settings());
    if (slot.controller.signal.aborted) return claim.attempt?.releaseHost();
    setWaiting(claim.waiting);
    slot.jobId = claim.attempt?.jobId;
    slot.crawlId = claim.attempt?.crawl?.id;
    if (claim.attempt) await runJob(slot, claim.attempt);
  }

  function advance(): void {
    if (status === 'running' && online && mayHaveJobs && slots.size < JOBS_AT_ONCE && downloading < MOST_DOWNLOADING) {
      // A claim that succeeds is a change to the queue, which leads back here for the next slot.
      mayHaveJobs = false;
      const slot: Slot = { controller: new AbortController() };
      slots.add(slot);
      void fill(slot)
        .catch(giveUp)
        .then(() => {
          slots.delete(slot);
          advance();
        });
    }
    if (status === 'running' && !mayHaveJobs && !slots.size && !waiting.length) status = 'idle';
    report();
  }

  async function enter(next: BatchStatus): Promise<void> {
    halt(next);
    failure = null;
    // The database takes work in order, so this comes after every earlier claim and before every later one.
    const released = releaseJobs(device, { paused: next === 'paused' });
    mayHaveJobs = true;
    advance();
    await released.catch(giveUp);
  }

  device.onChange(({ type }) => type === 'batch' && lookAgain());

  return {
    async recover() {
      if (await releaseJobs(device, { paused: false }).catch(giveUp)) await enter('running');
    },
    async start() {
      if (status !== 'idle') return;
      pauses = createHostPauses();
      await enter('running');
    },
    cancel: () => enter('idle'),
    pause: async () => (status === 'running' ? enter('paused') : undefined),
    resume: async () => (status === 'paused' ? enter('running') : undefined),
    setOnline(isOnline) {
      online = isOnline;
      advance();
    },
    async remove(jobIds) {
      await removeJobs(device, jobIds);
      slots.forEach(({ jobId, controller }) => jobId && jobIds.includes(jobId) && controller.abort());
    },
    async removeSite(id) {
      await removeCrawl(device, id);
      slots.forEach(({ crawlId, controller }) => crawlId === id && controller.abort());
    },
  };
}
