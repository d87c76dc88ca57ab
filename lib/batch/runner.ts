import type { Device } from '~/lib/device';
import { messageOf } from '~/lib/errors';
import type { StoreOptions } from '~/lib/extraction/extract-and-store';
import type { Stage } from '~/lib/extraction/extract-page';
import { claimNextJob, markDone, recordError, releaseJobs, type Attempt } from './attempts';
import { removeJobs } from './queue';

const JOBS_AT_ONCE = 2;

export type BatchStatus = 'idle' | 'running' | 'paused';

export interface BatchProgress {
  status: BatchStatus;
  /** The stage of each running job, by its id. */
  stages: Record<string, Stage | undefined>;
  /** Why the run stopped by itself: its progress could not be stored. */
  failure: string | null;
}

export interface RunnerOptions {
  extract(url: string, options: Omit<StoreOptions, 'timeoutSec'>): Promise<unknown>;
  /** Runs once a job's result is stored. */
  autoSave(extractionId: string): Promise<void>;
  onProgress(progress: BatchProgress): void;
}

/** None of these rejects, except `remove`: a failure ends the run and shows in its progress. */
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
}

/** One of the places for a running job. It stays taken until a stopped job has closed its view. */
interface Slot {
  controller: AbortController;
  jobId?: string;
  stage?: Stage;
}

export function createBatchRunner(device: Device, { extract, autoSave, onProgress }: RunnerOptions): BatchRunner {
  const slots = new Set<Slot>();
  let status: BatchStatus = 'idle';
  let failure: string | null = null;
  let online = true;
  /** False from a look at the queue that found nothing until its next change. */
  let mayHaveJobs = false;

  function report(): void {
    const stages = Object.fromEntries([...slots].flatMap(({ jobId, stage }) => (jobId ? [[jobId, stage]] : [])));
    onProgress({ status, stages, failure });
  }

  function halt(next: BatchStatus): void {
    status = next;
    slots.forEach(({ controller }) => controller.abort());
  }

  function giveUp(error: unknown): void {
    failure = messageOf(error);
    halt('idle');
    report();
    // If this fails too, the next start releases them.
    releaseJobs(device, { paused: false }).catch(() => undefined);
  }

  async function runJob(slot: Slot, attempt: Attempt): Promise<void> {
    const { signal } = slot.controller;
    function onStage(stage: Stage): void {
      slot.stage = stage;
      report();
    }
    try {
      await extract(attempt.url, { id: attempt.id, signal, onStage, onStore: (sql) => markDone(sql, attempt) });
    } catch (error) {
      if (!signal.aborted) await recordError(device, attempt, messageOf(error));
      return;
    }
    await autoSave(attempt.id).catch((error: unknown) =>
      recordError(device, attempt, `Not saved to the library. ${messageOf(error)}`),
    );
  }

  async function fill(slot: Slot): Promise<void> {
    const attempt = await claimNextJob(device);
    if (slot.controller.signal.aborted) return;
    slot.jobId = attempt?.jobId;
    if (attempt) await runJob(slot, attempt);
  }

  function advance(): void {
    if (status === 'running' && online && mayHaveJobs && slots.size < JOBS_AT_ONCE) {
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
    if (status === 'running' && !mayHaveJobs && !slots.size) status = 'idle';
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

  device.onChange(({ type }) => {
    if (type !== 'batch') return;
    mayHaveJobs = true;
    advance();
  });

  return {
    async recover() {
      if (await releaseJobs(device, { paused: false }).catch(giveUp)) await enter('running');
    },
    start: async () => (status === 'idle' ? enter('running') : undefined),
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
  };
}
