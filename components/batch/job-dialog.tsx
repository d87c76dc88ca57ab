import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { readableAddress } from '~/lib/address/readable';
import { retryJobs } from '~/lib/batch/queue';
import { device } from '~/platform/device';
import { batch } from '~/stores/batch';
import type { ListedJob } from '~/types/batch';
import { ActionMenu } from '../ui/action-menu';
import { Dialog } from '../ui/dialog';

const UNSAVED = 'Its result is not saved, and may go with it.';

export function JobDialog({ job, onClose }: { job: ListedJob; onClose(): void }): ReactElement {
  return (
    <Dialog
      title={readableAddress(job.url)}
      description={job.error ?? (job.extractionId && !job.saved ? UNSAVED : undefined)}
      onClose={onClose}
    >
      <ActionMenu
        onClose={onClose}
        actions={[
          job.state === 'failed' && { label: 'Retry', icon: RotateCw, run: () => retryJobs(device, [job.id]) },
          { label: 'Remove', icon: Trash, destructive: true, run: () => batch.remove([job.id]) },
        ]}
      />
    </Dialog>
  );
}
