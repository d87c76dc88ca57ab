import { useMutation } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import { enqueueToSave, type Enqueued } from '~/lib/batch/queue';
import { describeDates, describeTags, FORMAT_NAMES } from '~/lib/import/describe';
import { formatCount, formatNumber } from '~/lib/text/format';
import { device } from '~/platform/device';
import type { ImportPreview } from '~/stores/import';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { FactTable, type Fact } from '../ui/fact-table';
import { RefusalList } from './refusal-list';

function factsOf({ fileName, format, pages, saved, repeats }: ImportPreview): Fact[] {
  const skipped = [saved && `${formatNumber(saved)} already saved`, repeats && formatCount(repeats, 'duplicate')];
  return [
    { name: 'File', value: fileName },
    { name: 'Read as', value: FORMAT_NAMES[format] },
    { name: 'Tags', value: describeTags(pages) },
    { name: 'Dates', value: describeDates(pages) },
    { name: 'Skipped', value: skipped.filter(Boolean).join(', ') },
  ];
}

function adviceFor({ pages, saved }: ImportPreview): string {
  if (!pages.length) return 'Choose a bookmark file, a read-later export, a CSV file, a list, a sitemap or a feed.';
  if (saved === pages.length) return 'Your Library has them all.';
  return 'Start saves each to the Library, with its title, tags and date.';
}

export interface ImportDialogProps {
  preview: ImportPreview;
  onAdded(enqueued: Enqueued): void;
  onClose(): void;
}

/** Says what a file holds, before anything is added. */
export function ImportDialog({ preview, onAdded, onClose }: ImportDialogProps): ReactElement {
  const { pages, saved, refused, warnings } = preview;
  const facts = useMemo(() => factsOf(preview), [preview]);
  const adding = useMutation({ mutationFn: () => enqueueToSave(device, pages), onSuccess: onAdded });
  const addresses = (count: number): string => formatCount(count, 'address', 'addresses');
  return (
    <Dialog
      title={pages.length ? `Found ${addresses(pages.length)}` : 'No web address found'}
      description={adviceFor(preview)}
      onClose={onClose}
    >
      <FactTable facts={facts} />
      {refused.length ? (
        <Alert
          icon={TriangleAlert}
          tone="warning"
          title={`${formatCount(refused.length, 'entry', 'entries')} left out`}
        >
          <RefusalList refused={refused} shown={2} />
        </Alert>
      ) : null}
      {warnings.map((warning) => (
        <Alert key={warning} icon={TriangleAlert} tone="warning" title={warning} />
      ))}
      {adding.error ? (
        <Alert icon={TriangleAlert} tone="destructive" title="Nothing was added" description={adding.error.message} />
      ) : null}
      {pages.length > saved ? (
        <Button
          label={`Add ${addresses(pages.length - saved)}`}
          busy={adding.isPending}
          onPress={() => adding.mutate()}
        />
      ) : null}
    </Dialog>
  );
}
