import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ReportContent } from '~/lib/export/report';
import { useSettings } from '~/stores/settings';
import { SettingRow } from '../settings/setting-row';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Progress } from '../ui/progress';
import { Segmented } from '../ui/segmented';
import { Switch } from '../ui/switch';
import { Text } from '../ui/text';
import { useSharing } from './use-sharing';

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

export function ShareDialog({ extractionId, onClose }: { extractionId: string; onClose(): void }): ReactElement {
  const [format, setFormat] = useState<Format>(useSettings.getState().defaultFormat === 'markdown' ? 'md' : 'txt');
  const [content, setContent] = useState<ReportContent>('article');
  const [withPictures, setWithPictures] = useState(false);
  const { step, failure, start, cancel } = useSharing(extractionId, onClose);
  const file = format === 'md' && withPictures ? 'zip' : format;

  if (step) {
    return (
      <Dialog title="Share" onClose={onClose}>
        <Text variant="detail" aria-live="polite">
          {step.text}
        </Text>
        <Progress label="Making the file" fraction={step.fraction} />
        <Button label="Cancel" variant="outline" className="mt-2" onPress={cancel} />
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
      {failure ? (
        <Alert icon={CircleAlert} tone="destructive" title="Nothing was shared" description={failure} />
      ) : null}
      <Button
        label={`Share ${file === 'pdf' ? 'PDF' : `.${file}`}`}
        icon={Share}
        onPress={() => start({ format: file, content })}
      />
    </Dialog>
  );
}
