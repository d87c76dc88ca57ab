import type { ReactNode } from 'react';
import { bulkTask, type BulkPlace } from '~/stores/library-tasks';
import { BottomBar } from '../ui/bottom-bar';
import { ProgressRow } from '../ui/progress-row';

/** Progress and Cancel take the place of `children` while a task on many pages runs. */
export function BulkProgress({ place, children }: { place: BulkPlace; children?: ReactNode }): ReactNode {
  const progress = bulkTask.useProgress(place);
  const isInDialog = place === 'dialog';
  // Tagging a few pages is over too soon to show.
  if (!progress?.total || (isInDialog && !progress.done)) return children;
  const row = <ProgressRow {...progress} onCancel={() => void bulkTask.cancel(place)} />;
  return isInDialog ? row : <BottomBar className="py-2">{row}</BottomBar>;
}
