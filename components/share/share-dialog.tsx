import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';
import { Cancelled } from '~/lib/async/scope';
import { messageOf } from '~/lib/errors';
import type { ReportContent } from '~/lib/export/report';
import { formatCount } from '~/lib/text/format';
import { shareFile } from '~/platform/share-file';
import { exportTask, makeDocument, type ExportProgress } from '~/stores/result-tasks';
import { useSettings } from '~/stores/settings';
import { SettingRow } from '../settings/setting-row';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Progress } from '../ui/progress';
import { Segmented } from '../ui/segmented';
import { Switch } from '../ui/switch';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';
import { MIME_TYPES } from './share-text';

const FORMATS = [
  { value: 'txt', label: '.txt' },
  { value: 'md', label: '.md' },
  { value: 'pdf', label: 'PDF' },
] as const;
const CONTENTS = [
  { value: 'article', label: 'Article only' },
  { value: 'full', label: 'Full report' },
] as const;

type Format = (typeof FORMATS)[number]['value'];

const ABOUT_CONTENT: Record<ReportContent, string> = {
  article: 'The article, with its title and address.',
  full: 'All eight sections. Cookie values are masked.',
};
const ABOUT_PICTURES: Record<Format, string> = {
  txt: 'Plain text has none.',
  md: 'As a ZIP, for a notes app.',
  pdf: 'A PDF always has them.',
};

function describeStep(progress: ExportProgress): { text: string; fraction: number } {
  if (progress.stage === 'loading') return { text: 'Waiting for the page to finish loading…', fraction: 0.05 };
  if (progress.stage === 'measuring') return { text: 'Measuring images and sources…', fraction: 0.1 };
  if (progress.stage !== 'pictures') return { text: 'Preparing…', fraction: 0.1 };
  const { done, total } = progress;
  const text = done < total ? `Fetching pictures: ${done} of ${total}` : 'Writing the file…';
  return { text, fraction: 0.1 + (0.8 * done) / total };
}

/** Closing it cancels the file that it is making. */
export function ShareDialog({ extractionId, onClose }: { extractionId: string; onClose(): void }): ReactElement {
  const [format, setFormat] = useState<Format>(useSettings.getState().defaultFormat === 'markdown' ? 'md' : 'txt');
  const [content, setContent] = useState<ReportContent>('article');
  const [withPictures, setWithPictures] = useState(false);
  const file = format === 'md' && withPictures ? 'zip' : format;
  const progress = exportTask.useProgress(extractionId);
  const { mutate: share, error } = useMutation({
    mutationFn: () => makeDocument(extractionId, { format: file, content }),
    onSuccess({ path, missingPictures }) {
      onClose();
      if (missingPictures) toast.warning(`${formatCount(missingPictures, 'picture')} could not be included.`);
      shareFile(path, MIME_TYPES[file]).catch(showFailure);
    },
  });
  useEffect(() => () => void exportTask.cancel(extractionId), [extractionId]);

  if (progress) {
    const step = describeStep(progress);
    return (
      <Dialog title="Share" onClose={onClose}>
        <Text variant="detail" aria-live="polite">
          {step.text}
        </Text>
        <Progress label="Making the file" fraction={step.fraction} />
        <Button label="Cancel" variant="outline" className="mt-2" onPress={() => exportTask.cancel(extractionId)} />
      </Dialog>
    );
  }

  return (
    <Dialog title="Share" onClose={onClose}>
      <View className="gap-1.5">
        <Text variant="label">Content</Text>
        <Segmented<ReportContent> label="Content" choices={CONTENTS} value={content} onChange={setContent} />
        <Text variant="detail">{ABOUT_CONTENT[content]}</Text>
      </View>
      <View className="gap-1.5">
        <Text variant="label">Format</Text>
        <Segmented<Format> label="File format" choices={FORMATS} value={format} onChange={setFormat} />
      </View>
      {/* It stays for every format, so that the choices above don't move under a finger. */}
      <SettingRow
        label="Include pictures"
        description={ABOUT_PICTURES[format]}
        control={
          <Switch
            label="Include pictures"
            checked={format === 'md' ? withPictures : format === 'pdf'}
            disabled={format !== 'md'}
            onChange={setWithPictures}
          />
        }
      />
      {error && !(error instanceof Cancelled) ? (
        <Alert icon={CircleAlert} tone="destructive" title="Nothing was shared" description={messageOf(error)} />
      ) : null}
      <Button label={`Share ${file === 'pdf' ? 'PDF' : `.${file}`}`} icon={Share} onPress={() => share()} />
    </Dialog>
  );
}
