import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListX from 'lucide-react-native/icons/list-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { idsByState } from '~/lib/batch/describe';
import { clearBacklog, listJobs, retryEarlierFailures, retryJobs } from '~/lib/batch/queue';
import { formatCount } from '~/lib/text/format';
import { device } from '~/platform/device';
import { batch } from '~/stores/batch';
import type { Batch } from '~/types/batch';
import { ActionMenu } from '../ui/action-menu';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';

/** The backlog and the sites go first, since they would fill the places that come free. */
async function removeAll(crawls: Batch['crawls']): Promise<void> {
  await clearBacklog(device, ['queued', 'done', 'failed']);
  for (const { id } of crawls) await batch.removeSite(id);
  await batch.remove((await listJobs(device)).map(({ id }) => id));
}

/** Retry and Remove for many rows at once, without which a full queue would take 100 taps to empty. */
export function QueueMenu({ jobs, backlog, crawls }: Batch): ReactElement {
  const [open, setOpen] = useState(false);
  const { done, failed } = idsByState(jobs);
  const unsaved = jobs.filter(({ result }) => result && !result.saved).length;
  const warning = `${formatCount(unsaved, 'result is', 'results are')} not saved, and will go with the rows that you remove.`;
  const close = (): void => setOpen(false);

  return (
    <>
      <Button label="Queue options" icon={Ellipsis} variant="outline" size="icon" onPress={() => setOpen(true)} />
      {open ? (
        <Dialog title="Queue" description={unsaved ? warning : undefined} onClose={close}>
          <ActionMenu
            onClose={close}
            actions={[
              {
                label: 'Retry all failed',
                icon: RotateCw,
                disabled: !failed.length && !backlog.failed,
                run: () => retryJobs(device, failed).then(() => retryEarlierFailures(device)),
              },
              {
                label: 'Remove all done',
                icon: CircleCheck,
                disabled: !done.length && !backlog.done,
                run: () => batch.remove(done).then(() => clearBacklog(device, ['done'])),
              },
              backlog.queued > 0 && {
                label: 'Remove the backlog',
                icon: ListX,
                run: () => clearBacklog(device, ['queued']),
              },
              {
                label: 'Remove all',
                icon: Trash,
                destructive: true,
                run: () => removeAll(crawls),
              },
            ]}
          />
        </Dialog>
      ) : null}
    </>
  );
}
