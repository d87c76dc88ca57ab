import type { LucideIcon } from 'lucide-react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import FileText from 'lucide-react-native/icons/file-text';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';
import { listFailures } from '~/lib/batch/queue';
import { exportPages, type BulkFormat } from '~/lib/bulk-export/export-pages';
import { formatCount, formatDate } from '~/lib/text/format';
import { device } from '~/platform/device';
import { shareFile } from '~/platform/share-file';
import { bulkTask, runBulk, type BulkPlace } from '~/stores/library-tasks';
import { AuditExport } from '../audit/audit-export';
import { MIME_TYPES } from '../share/share-text';
import { CardButton } from '../ui/card';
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
  {
    format: 'html',
    label: 'Pages as captured',
    detail: 'A ZIP with an .html file of each page as it looked',
    icon: AppWindow,
  },
  { format: 'txt', label: 'Plain text', detail: 'A ZIP with a .txt file for each page', icon: FileText },
  { format: 'csv', label: 'The list as CSV', detail: 'Titles, addresses, authors, dates and tags', icon: Sheet },
];

async function sharePages(ids: string[], format: BulkFormat, place: BulkPlace): Promise<void> {
  const name = `${formatCount(ids.length, 'page')}, ${formatDate(new Date().toISOString())}`;
  const failed = place === 'batch' ? await listFailures(device) : [];
  const { path, missingPictures } = await runBulk(place, 'Exporting', (task) =>
    exportPages(device, ids, { ...task, format, name, failed }),
  );
  if (missingPictures)
    toast.warning(`${formatCount(missingPictures, format === 'html' ? 'file' : 'picture')} could not be included.`);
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

  function start(format: BulkFormat): void {
    onClose();
    sharePages(ids, format, place).catch(showFailure);
  }

  return (
    <Dialog title={`Export ${formatCount(ids.length, 'page')}`} onClose={onClose}>
      <View className="gap-2">
        {FORMATS.map(({ format, label, detail, icon }) => (
          <CardButton key={format} className="flex-row items-center gap-3" onPress={() => start(format)}>
            <Icon as={icon} size={20} tone="muted-foreground" />
            <View className="flex-1">
              <Text className="font-medium">{label}</Text>
              <Text variant="detail">{detail}</Text>
            </View>
          </CardButton>
        ))}
        <AuditExport ids={ids} place={place} onStart={onClose} />
      </View>
    </Dialog>
  );
}
