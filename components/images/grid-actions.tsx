import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileOutput from 'lucide-react-native/icons/file-output';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sheet from 'lucide-react-native/icons/sheet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount, formatNumber } from '~/lib/text/format';
import { downloadTask } from '~/stores/downloads';
import { imageExportTask } from '~/stores/result-tasks';
import type { ExtractionSummary } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import { Button } from '../ui/button';
import { classes } from '../ui/classes';
import { Dialog } from '../ui/dialog';
import { MenuItem } from '../ui/menu-item';
import { ProgressRow } from '../ui/progress-row';
import { SelectionRow } from '../ui/selection';
import { ActionBar } from './action-bar';
import { downloadImages, shareCsv, shareZip } from './image-actions';
import type { Selection } from './use-selection';

const EXPORT_STAGES = {
  measuring: 'Measuring images',
  collecting: 'Collecting images',
  packing: 'Making the ZIP file',
};

export interface GridActionsProps {
  page: ExtractionSummary;
  shown: ImageItem[];
  isFiltered: boolean;
  selection: Selection;
}

interface BarProps extends GridActionsProps {
  targets: ImageItem[];
  onDownload(): void;
  onExport(): void;
}

/** Progress takes the place of the buttons while their work runs. */
function Bar({ page, shown, isFiltered, selection, targets, onDownload, onExport }: BarProps): ReactElement {
  const downloads = downloadTask.useProgress(page.id);
  const archive = imageExportTask.useProgress(page.id);
  const missing = targets.filter((image) => !image.localPath);
  const isComplete = targets.length > 0 && !missing.length;
  const isPart = selection.isActive || isFiltered;
  const downloadLabel = isPart
    ? `Download ${missing.length ? formatNumber(missing.length) : ''}`.trim()
    : 'Download all';

  if (archive) {
    const label = EXPORT_STAGES[archive.stage];
    return (
      <ActionBar>
        <ProgressRow
          label={label}
          done={archive.done}
          total={archive.total}
          onCancel={() => void imageExportTask.cancel(page.id)}
        />
      </ActionBar>
    );
  }
  if (downloads?.total && !selection.isActive) {
    const { done, total } = downloads;
    return (
      <ActionBar>
        <ProgressRow label="Downloading" done={done} total={total} onCancel={() => void downloadTask.cancel(page.id)} />
      </ActionBar>
    );
  }
  return (
    <>
      {selection.isActive ? (
        <SelectionRow selection={selection} shownIds={shown.map(({ id }) => id)} count={targets.length} />
      ) : null}
      <ActionBar>
        {selection.isActive ? null : (
          <Button label="Select" icon={ListChecks} variant="outline" size="icon" onPress={() => selection.set([])} />
        )}
        <Button
          label="Export"
          icon={FileOutput}
          variant="outline"
          size="small"
          disabled={!targets.length}
          onPress={onExport}
        />
        <Button
          label={isComplete ? 'Downloaded' : downloadLabel}
          icon={isComplete ? Check : Download}
          variant={isComplete ? 'secondary' : 'primary'}
          size="small"
          disabled={!missing.length}
          className={classes('ml-auto max-w-sm shrink grow', isComplete && 'opacity-100')}
          onPress={onDownload}
        />
      </ActionBar>
    </>
  );
}

/** Download and Export, for the selection or else for all that is shown. */
export function GridActions(props: GridActionsProps): ReactElement {
  const { page, shown, selection } = props;
  const [exporting, setExporting] = useState(false);
  const targets = selection.isActive ? selection.images : shown;

  function run(action: typeof downloadImages): void {
    setExporting(false);
    selection.stop();
    void action(page, targets);
  }

  return (
    <>
      <Bar {...props} targets={targets} onDownload={() => run(downloadImages)} onExport={() => setExporting(true)} />
      {exporting ? (
        <Dialog title={`Export ${formatCount(targets.length, 'image')}`} onClose={() => setExporting(false)}>
          <View>
            <MenuItem label="The files, as ZIP" icon={FileArchive} onPress={() => run(shareZip)} />
            <MenuItem label="The list with alt text, as CSV" icon={Sheet} onPress={() => run(shareCsv)} />
          </View>
        </Dialog>
      ) : null}
    </>
  );
}
