// The downloads and the measuring that are running, by extraction, whoever started them.
import { useQuery } from '@tanstack/react-query';
import { onDownloadProgress, type DownloadProgress } from '~/lib/downloads/jobs';
import { listPendingWork, type PendingWork } from '~/lib/pending/record';
import { stopFiles } from '~/lib/pending/run';
import { device } from '~/platform/device';
import { LISTS_KEY } from './query-client';
import { defineTask } from './tasks';

export const downloadTask = defineTask<DownloadProgress>();
const detailsTask = defineTask<true>();

onDownloadProgress(device, (id, progress) => downloadTask.track(id, progress, () => stopFiles(device, id)));

device.onChange((change) => {
  if (change.type !== 'work') return;
  const live = device.live.get(change.id);
  detailsTask.track(change.id, live?.details ? true : null, async () => {
    live?.stopDetails();
    await live?.details?.done;
  });
});

function useHasPendingWork(test: (work: PendingWork) => boolean): boolean {
  const queryFn = (): Promise<PendingWork[]> => listPendingWork(device);
  return useQuery({ queryKey: [LISTS_KEY, 'pending'], queryFn, select: (all) => all.some(test) }).data ?? false;
}

/** Whether sizes that are unknown now are being measured, or will be once there is a network. */
export function useAreSizesComing(id: string): boolean {
  const isRunning = detailsTask.useIsRunning((subject) => subject === id);
  return (
    useHasPendingWork((work) => work.extractionId === id && work.kind === 'details' && !work.failures) || isRunning
  );
}

/** Whether files will be fetched without the user asking again. */
export function useAreFilesComing(id: string): boolean {
  return useHasPendingWork((work) => work.extractionId === id && work.kind === 'files' && !work.isFavicon);
}
