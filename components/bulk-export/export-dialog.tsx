import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';
import { exportAudit, type AuditFormat } from '~/lib/bulk-export/export-audit';
import { exportPages, type BulkFormat } from '~/lib/bulk-export/export-pages';
import { formatCount, formatDate } from '~/lib/text/format';
import { device } from '~/platform/device';
import { shareFile } from '~/platform/share-file';
import { bulkTask, runBulk, type BulkPlace } from '~/stores/library-tasks';
import { MIME_TYPES } from '../share/share-text';
import { Button } from '../ui/button';
import { Card, CardButton } from '../ui/card';
import { Dialog } from '../ui/dialog';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';

const FORMATS: { format: BulkFormat; label: string; detail: string; icon: LucideIcon }[] = [
  {
    format: 'md',
    label: 'Markdown vault',
    detail: 'A ZIP for Obsidian, with pictures, highlights, links between the pages and an index',
    icon: FolderArchive,
  },
  { format: 'txt', label: 'Plain text', detail: 'A ZIP with a .txt file for each page', icon: FileText },
  { format: 'csv', label: 'The list as CSV', detail: 'Titles, addresses, authors, dates and tags', icon: Sheet },
];

const AUDIT_FORMATS: { format: AuditFormat; label: string }[] = [
  { format: 'pdf', label: 'PDF' },
  { format: 'md', label: '.md' },
  { format: 'csv', label: 'CSV' },
];

async function shareAudit(ids: string[], format: AuditFormat, place: BulkPlace): Promise<void> {
  const path = await runBulk(place, 'Auditing', (task) => exportAudit(device, ids, { ...task, format }));
  await shareFile(path, MIME_TYPES[format]);
}

async function sharePages(ids: string[], format: BulkFormat, place: BulkPlace): Promise<void> {
  const name = `${formatCount(ids.length, 'page')}, ${formatDate(new Date().toISOString())}`;
  const { path, missingPictures } = await runBulk(place, 'Exporting', (task) =>
    exportPages(device, ids, { ...task, format, name }),
  );
  if (missingPictures) toast.warning(`${formatCount(missingPictures, 'picture')} could not be included.`);
  await shareFile(path, MIME_TYPES[format === 'csv' ? 'csv' : 'zip']);
}

export interface ExportDialogProps {
  ids: string[];
  place: BulkPlace;
  onClose(): void;
}

export function ExportDialog({ ids, place, onClose }: ExportDialogProps): ReactElement {
  const isBusy = Boolean(bulkTask.useProgress(place));
  if (isBusy)
    return <Dialog title="Export" description="Wait for the work in progress, or cancel it." onClose={onClose} />;

  function start<Format>(
    share: (ids: string[], format: Format, place: BulkPlace) => Promise<void>,
    format: Format,
  ): void {
    onClose();
    share(ids, format, place).catch(showFailure);
  }

  return (
    <Dialog title={`Export ${formatCount(ids.length, 'page')}`} onClose={onClose}>
      <View className="gap-2">
        {FORMATS.map(({ format, label, detail, icon }) => (
          <CardButton key={format} className="flex-row items-center gap-3" onPress={() => start(sharePages, format)}>
            <Icon as={icon} size={20} tone="muted-foreground" />
            <View className="flex-1">
              <Text className="font-medium">{label}</Text>
              <Text variant="detail">{detail}</Text>
            </View>
          </CardButton>
        ))}
        <Card className="gap-2 p-3">
          <View className="flex-row items-center gap-3">
            <Icon as={ClipboardCheck} size={20} tone="muted-foreground" />
            <View className="flex-1">
              <Text className="font-medium">Audit</Text>
              <Text variant="detail">Each finding with its pages, repeated titles and broken links</Text>
            </View>
          </View>
          <View className="flex-row flex-wrap gap-2">
            {AUDIT_FORMATS.map(({ format, label }) => (
              <Button
                key={format}
                label={label}
                aria-label={`Audit as ${label}`}
                variant="outline"
                size="small"
                className="grow"
                onPress={() => start(shareAudit, format)}
              />
            ))}
          </View>
        </Card>
      </View>
    </Dialog>
  );
}
