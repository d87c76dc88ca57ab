import FileText from 'lucide-react-native/icons/file-text';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { readableAddress } from '~/lib/address/readable';
import { enqueue, retryJobs } from '~/lib/batch/queue';
import { device } from '~/platform/device';
import { batch } from '~/stores/batch';
import type { ListedJob } from '~/types/batch';
import { showResult } from '../result/navigation';
import { ActionMenu } from '../ui/action-menu';
import { Dialog } from '../ui/dialog';

const UNSAVED = 'Its result is not saved, and goes with the row.';

export function JobDialog({ job, onClose }: { job: ListedJob; onClose(): void }): ReactElement {
  const { result } = job;
  return (
    <Dialog
      title={readableAddress(job.url)}
      description={job.error ?? (result && !result.saved ? UNSAVED : undefined)}
      onClose={onClose}
    >
      <ActionMenu
        onClose={onClose}
        actions={[
          job.state === 'failed' && { label: 'Retry', icon: RotateCw, run: () => retryJobs(device, [job.id]) },
          job.state === 'done' && {
            label: 'Extract again',
            icon: RotateCw,
            run: async () => void (await enqueue(device, [job.url])),
          },
          job.state !== 'done' &&
            result !== null && { label: 'Open the earlier result', icon: FileText, run: () => showResult(result.id) },
          { label: 'Remove', icon: Trash, destructive: true, run: () => batch.remove([job.id]) },
        ]}
      />
    </Dialog>
  );
}
