import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { idsByState } from '~/lib/batch/describe';
import { retryJobs } from '~/lib/batch/queue';
import { formatCount } from '~/lib/text/format';
import { device } from '~/platform/device';
import { batch } from '~/stores/batch';
import type { ListedJob } from '~/types/batch';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { MenuItem } from '../ui/menu-item';
import { showFailure } from '../ui/toasts';

/** Retry and Remove for many rows at once, without which a full queue would take 100 taps to empty. */
export function QueueMenu({ jobs }: { jobs: ListedJob[] }): ReactElement {
  const [open, setOpen] = useState(false);
  const { done, failed } = idsByState(jobs);
  const unsaved = jobs.filter((job) => job.extractionId && !job.saved).length;
  const warning = `${formatCount(unsaved, 'result is', 'results are')} not saved, and may go with the rows that you remove.`;

  function finish(work: Promise<void>): void {
    setOpen(false);
    work.catch(showFailure);
  }

  return (
    <>
      <Button label="Queue options" icon={Ellipsis} variant="outline" size="icon" onPress={() => setOpen(true)} />
      {open ? (
        <Dialog title="Queue" description={unsaved ? warning : undefined} onClose={() => setOpen(false)}>
          <View>
            <MenuItem
              label="Retry all failed"
              icon={RotateCw}
              disabled={!failed.length}
              onPress={() => finish(retryJobs(device, failed))}
            />
            <MenuItem
              label="Remove all done"
              icon={CircleCheck}
              disabled={!done.length}
              onPress={() => finish(batch.remove(done))}
            />
            <MenuItem
              label="Remove all"
              icon={Trash}
              destructive
              onPress={() => finish(batch.remove(jobs.map(({ id }) => id)))}
            />
          </View>
        </Dialog>
      ) : null}
    </>
  );
}
