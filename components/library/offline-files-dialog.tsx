import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import type { DownloadProgress } from '~/lib/downloads/jobs';
import { countFiles, type FileCounts } from '~/lib/library/file-counts';
import { formatCount, formatNumber } from '~/lib/text/format';
import { useIsOffline } from '~/platform/network';
import { downloadTask, useAreFilesComing } from '~/stores/downloads';
import type { Extraction } from '~/types/extraction';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';
import { downloadFiles } from './save-first';

export function describeProgress({ done, total }: DownloadProgress): string {
  return `${formatNumber(done)} of ${formatNumber(total)}`;
}

function describeCounts({ downloaded, missing }: FileCounts): string {
  if (!downloaded && !missing) return 'This page has no images or linked sources to download.';
  if (!missing) return 'All its images and sources are on this device.';
  return `On this device: ${formatNumber(downloaded)} of ${formatCount(downloaded + missing, 'file')}.`;
}

export function OfflineFilesDialog({ page, onClose }: { page: Extraction; onClose(): void }): ReactElement {
  const progress = downloadTask.useProgress(page.id);
  const counts = useMemo(() => countFiles(page), [page]);
  const offline = useIsOffline();
  const areComing = useAreFilesComing(page.id);
  const failed = counts.failures.size > 0;
  return (
    <Dialog title="Offline files" description={describeCounts(counts)} onClose={onClose}>
      {progress ? (
        <>
          <Text variant="label">{progress.total ? `Downloading: ${describeProgress(progress)}` : 'Preparing'}</Text>
          <Progress label="Downloads" fraction={progress.done / progress.total} />
          <Button label="Stop" variant="outline" onPress={() => downloadTask.cancel(page.id)} />
        </>
      ) : counts.missing ? (
        <>
          {[...counts.failures].map(([reason, count]) => (
            <Alert
              key={reason}
              icon={TriangleAlert}
              tone="warning"
              title={`${formatCount(count, 'file')} not downloaded`}
              description={reason}
            />
          ))}
          <Button
            label={failed ? 'Retry' : `Download ${formatCount(counts.missing, 'file')}`}
            icon={failed ? RotateCw : Download}
            disabled={offline}
            onPress={() => downloadFiles(page, 'offline').catch(showFailure)}
          />
          {offline ? (
            <Text variant="detail" className="text-center">
              {areComing ? 'Downloading goes on when the network returns.' : 'Downloading needs a network.'}
            </Text>
          ) : null}
        </>
      ) : null}
    </Dialog>
  );
}
