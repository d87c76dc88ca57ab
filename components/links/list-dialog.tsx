import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import StepForward from 'lucide-react-native/icons/step-forward';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { markIfPartial } from '~/lib/extraction/condition';
import { isCheckable } from '~/lib/links/check-page';
import { linksAsCsv, linksAsLines, linksAsMarkdown } from '~/lib/links/export';
import type { LinkSelection } from '~/lib/links/select';
import { formatCount, formatNumber } from '~/lib/text/format';
import { useIsOffline } from '~/platform/network';
import { linkCheckTask } from '~/stores/result-tasks';
import type { ExtractionSummary } from '~/types/extraction';
import { copyText } from '../share/copy-text';
import { shareText } from '../share/share-text';
import { ActionMenu } from '../ui/action-menu';
import { Dialog } from '../ui/dialog';
import { Text } from '../ui/text';
import { addToBatch, check } from './commands';

export interface ListDialogProps {
  selection: LinkSelection;
  page: ExtractionSummary;
  onClose(): void;
}

/** What can be done with all the links that the filters leave. */
export function ListDialog({ selection, page, onClose }: ListDialogProps): ReactElement {
  const { links } = selection;
  const isOffline = useIsOffline();
  const isRunning = linkCheckTask.useIsRunning((id) => id === page.id);
  const webLinks = links.filter(isCheckable);
  const undecided = webLinks.filter(({ checkResult }) => !checkResult || checkResult.outcome === 'unchecked');
  const noWebLinks = !webLinks.length && 'No web links';
  const obstacle = noWebLinks || (isRunning && 'Running') || (isOffline && 'Offline');
  const fileName = markIfPartial(page, `Links on ${page.title}`);

  return (
    <Dialog title={`${formatCount(links.length, 'link')} shown`} onClose={onClose}>
      <ActionMenu
        onClose={onClose}
        actions={[
          {
            label: 'Copy all',
            icon: Copy,
            run: () => copyText(formatCount(links.length, 'address', 'addresses'), linksAsLines(links)),
          },
          { label: 'Share as CSV', icon: Table, run: () => shareText(fileName, 'csv', linksAsCsv(links)) },
          {
            label: 'Share as Markdown',
            icon: FileText,
            run: () => shareText(fileName, 'md', linksAsMarkdown(page, selection)),
          },
          { label: 'Add to Batch', icon: ListPlus, obstacle: noWebLinks, run: () => addToBatch(page, links) },
          { label: 'Check links', icon: ListChecks, obstacle, run: () => check(page, webLinks) },
          undecided.length > 0 &&
            undecided.length < webLinks.length && {
              label: `Check the remaining ${formatNumber(undecided.length)}`,
              icon: StepForward,
              obstacle,
              run: () => check(page, undecided),
            },
        ]}
      />
      <Text variant="caption">A check contacts each linked site from this device, without your cookies.</Text>
    </Dialog>
  );
}
