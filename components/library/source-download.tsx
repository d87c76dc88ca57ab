import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { toast } from 'sonner-native';
import { PlainError } from '~/lib/errors';
import { exportText } from '~/lib/export/export-file';
import { sourceName } from '~/lib/sources/source-name';
import { device } from '~/platform/device';
import { hapticTap } from '~/platform/haptics';
import { shareFile } from '~/platform/share-file';
import type { SourceFile } from '~/types/details';
import type { ExtractionSummary } from '~/types/extraction';
import { MIME_TYPES } from '../share/share-text';
import { Button } from '../ui/button';
import { showFailure } from '../ui/toasts';
import { downloadFiles } from './save-first';

/** A linked source is downloaded into its item. One that is on the device already leaves it by the share sheet. */
async function takeSource(page: ExtractionSummary, source: SourceFile): Promise<void> {
  const { id, kind, url, content, localPath } = source;
  if (localPath || url === null) {
    const path = localPath ?? (await exportText(device.platform, sourceName(source), kind, content ?? ''));
    return shareFile(path, MIME_TYPES[kind]);
  }
  const [failure] = (await downloadFiles(page, { sources: [id] })).failures;
  if (failure) throw new PlainError(failure);
  hapticTap();
  toast.success('File downloaded');
}

export function SourceDownload({ page, source }: { page: ExtractionSummary; source: SourceFile }): ReactElement {
  const taking = useMutation({ mutationFn: () => takeSource(page, source), onError: showFailure });
  return (
    <Button
      label={source.localPath ? 'Share' : 'Download'}
      icon={source.localPath ? Share : Download}
      variant="ghost"
      size="icon"
      busy={taking.isPending}
      onPress={() => taking.mutate()}
    />
  );
}
