import { create } from 'zustand';
import { createBatchRunner, type BatchProgress, type BatchRunner } from '~/lib/batch/runner';
import { extractAndStore } from '~/lib/extraction/extract-and-store';
import { device } from '~/platform/device';
import { saveResult } from './library-actions';
import { useSettings } from './settings';
import { defineTask } from './tasks';

export const useBatch = create<BatchProgress>(() => ({ status: 'idle', stages: {}, failure: null }));

const batchTask = defineTask<BatchProgress>();

/** Settings are read for each job, so a change applies to the rest of a run. */
export const batch: BatchRunner = createBatchRunner(device, {
  extract: (url, options) =>
    extractAndStore(device, url, { ...options, timeoutSec: useSettings.getState().timeoutSec }),
  autoSave: async (id) => (useSettings.getState().batchAutoSave ? saveResult(id) : undefined),
  onProgress(progress) {
    useBatch.setState(progress);
    batchTask.track('queue', progress.status === 'running' ? progress : null, batch.cancel);
  },
});
