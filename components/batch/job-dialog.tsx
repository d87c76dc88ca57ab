import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { retryJobs } from '~/lib/batch/queue';
import { device } from '~/platform/device';
import { batch } from '~/stores/batch';
import type { ListedJob } from '~/types/batch';
import { Dialog } from '../ui/dialog';
import { MenuItem } from '../ui/menu-item';
import { showFailure } from '../ui/toasts';

const UNSAVED = 'Its result is not saved, and may go with it.';

export function JobDialog({ job, onClose }: { job: ListedJob; onClose(): void }): ReactElement {
  function finish(work: Promise<void>): void {
    onClose();
    work.catch(showFailure);
  }

  return (
    <Dialog
      title={job.url}
      description={job.error ?? (job.extractionId && !job.saved ? UNSAVED : undefined)}
      onClose={onClose}
    >
      <View>
        {job.state === 'failed' ? (
          <MenuItem label="Retry" icon={RotateCw} onPress={() => finish(retryJobs(device, [job.id]))} />
        ) : null}
        <MenuItem label="Remove" icon={Trash} destructive onPress={() => finish(batch.remove([job.id]))} />
      </View>
    </Dialog>
  );
}
