import { useMutation } from '@tanstack/react-query';
import FileInput from 'lucide-react-native/icons/file-input';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { findAddresses, type RefusedLine } from '~/lib/address/find';
import { validateAddress } from '~/lib/address/validate';
import { Cancelled } from '~/lib/async/scope';
import { describeEnqueued } from '~/lib/batch/describe';
import { enqueue } from '~/lib/batch/queue';
import { messageOf } from '~/lib/errors';
import { EMPTY_SITE_FORM } from '~/lib/site/form';
import type { OpenedSite } from '~/lib/site/open-site';
import { formatCount } from '~/lib/text/format';
import { device } from '~/platform/device';
import { pickFile } from '~/platform/pick-file';
import { importTask, previewImport, type ImportPreview } from '~/stores/import';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Input } from '../ui/input';
import { ProgressRow } from '../ui/progress-row';
import { Text } from '../ui/text';
import { ImportDialog } from './import-dialog';
import { RefusalList } from './refusal-list';
import { SiteDialog } from './site-dialog';

type Outcome = { summary: string; refused: RefusedLine[] } | { importError: string };

/** Not a toast, which would lie over Start. */
function OutcomeNote({ outcome }: { outcome: Outcome }): ReactElement {
  if ('importError' in outcome) {
    return (
      <Alert icon={TriangleAlert} tone="destructive" title="Nothing was imported" description={outcome.importError} />
    );
  }
  const { summary, refused } = outcome;
  if (!refused.length)
    return (
      <Text variant="detail" aria-live="polite">
        {summary}
      </Text>
    );
  const title = `${summary} Refused ${formatCount(refused.length, 'line')}.`;
  return (
    <Alert icon={TriangleAlert} tone="warning" title={title} description="What was left out is still in the box.">
      <RefusalList refused={refused} shown={5} />
    </Alert>
  );
}

export function AddCard(): ReactElement {
  const [text, setText] = useState('');
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [siteForm, setSiteForm] = useState(EMPTY_SITE_FORM);
  const [isAddingSite, setIsAddingSite] = useState(false);
  const isReading = importTask.useIsRunning();
  const adding = useMutation({
    async mutationFn(): Promise<void> {
      const { urls, refused } = findAddresses(text);
      setOutcome({ summary: describeEnqueued(await enqueue(device, urls)), refused });
      const rest = refused.map((line) => line.text).join('\n');
      // The box can be typed in while the queue is being written to.
      setText((now) => (now.startsWith(text) ? rest + now.slice(text.length) : now));
      Keyboard.dismiss();
    },
  });

  async function importFile(): Promise<void> {
    try {
      const picked = await pickFile();
      if (!picked) return;
      setOutcome(null);
      setPreview(await previewImport(picked));
    } catch (error) {
      if (!(error instanceof Cancelled)) setOutcome({ importError: messageOf(error) });
    }
  }

  function openSiteDialog(): void {
    if (!siteForm.address && validateAddress(text).url) setSiteForm({ ...siteForm, address: text.trim() });
    setIsAddingSite(true);
  }

  function onSiteAdded({ warnings }: OpenedSite): void {
    if (text.trim() === siteForm.address) setText('');
    setIsAddingSite(false);
    setSiteForm(EMPTY_SITE_FORM);
    const more = warnings.length > 1 ? `Nor ${formatCount(warnings.length - 1, 'other sitemap')}.` : '';
    setOutcome(warnings.length ? { summary: `${warnings[0]} ${more}`.trim(), refused: [] } : null);
  }

  return (
    <Card className="gap-3">
      <Input
        label="Web addresses, one per line"
        placeholder={'example.org/first\nexample.org/second'}
        multiline
        value={text}
        error={adding.error?.message}
        onChangeText={(typed) => {
          setText(typed);
          adding.reset();
          // The reasons stay while their lines are being mended.
          if (!(typed && outcome && 'refused' in outcome && outcome.refused.length)) setOutcome(null);
        }}
      />
      {outcome ? <OutcomeNote outcome={outcome} /> : null}
      {isReading ? (
        <ProgressRow label="Reading the file" done={0} total={0} onCancel={() => void importTask.cancel()} />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Add"
            icon={Plus}
            variant="secondary"
            className="grow"
            disabled={!text.trim()}
            busy={adding.isPending}
            onPress={() => adding.mutate()}
          />
          <Button label="Import a file" icon={FileInput} variant="outline" className="grow" onPress={importFile} />
          <Button label="Add a whole site" icon={Globe} variant="outline" className="grow" onPress={openSiteDialog} />
        </View>
      )}
      {isAddingSite ? (
        <SiteDialog
          form={siteForm}
          onChange={(change) => setSiteForm((now) => ({ ...now, ...change }))}
          onAdded={onSiteAdded}
          onClose={() => setIsAddingSite(false)}
        />
      ) : null}
      {preview ? (
        <ImportDialog
          preview={preview}
          onAdded={(enqueued) => {
            setPreview(null);
            setOutcome({ summary: describeEnqueued(enqueued), refused: [] });
          }}
          onClose={() => setPreview(null)}
        />
      ) : null}
    </Card>
  );
}
