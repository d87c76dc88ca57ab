import { create } from 'zustand';
import { createBatchRunner, type BatchProgress, type BatchRunner } from '~/lib/batch/runner';
import { extractOnDevice } from '~/lib/sign-in/extract';
import { device } from '~/platform/device';
import { saveOptions } from './library-actions';
import { useSettings } from './settings';
import { defineTask } from './tasks';

export const useBatch = create<BatchProgress>(() => ({ status: 'idle', stages: {}, waiting: [], failure: null }));

const batchTask = defineTask<BatchProgress>();

/** Settings are read for each job, so a change applies to the rest of a run. */
export const batch: BatchRunner = createBatchRunner(device, {
  extract: (url, options) =>
    extractOnDevice(device, url, { ...options, timeoutSec: useSettings.getState().timeoutSec }),
  settings: () => ({ ...saveOptions(), autoSave: useSettings.getState().batchAutoSave }),
  onProgress(progress) {
    useBatch.setState(progress);
    batchTask.track('queue', progress.status === 'running' ? progress : null, batch.cancel);
  },
});
