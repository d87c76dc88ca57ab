import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState, type ReactElement } from 'react';
import { toast } from 'sonner-native';
import { Cancelled } from '~/lib/async/scope';
import { messageOf } from '~/lib/errors';
import { formatCount } from '~/lib/text/format';
import { shareFile } from '~/platform/share-file';
import { exportTask, makeDocument, type ExportProgress } from '~/stores/result-tasks';
import { changeSettings, useSettings } from '~/stores/settings';
import { useHighlights } from '~/stores/use-highlights';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';
import { documentFor, ShareChoices, type Sharing } from './share-choices';
import { MIME_TYPES } from './share-text';

function lastChoices(): Sharing {
  const { sharing, defaultFormat } = useSettings.getState();
  const format = defaultFormat === 'markdown' ? 'md' : 'txt';
  return sharing ?? { content: 'article', format, citationFormat: 'bib', withPictures: false };
}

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
  const [sharing, setSharing] = useState(lastChoices);
  const { format, content } = documentFor(sharing);
  const highlights = useHighlights(extractionId).length;
  const progress = exportTask.useProgress(extractionId);
  const { mutate: share, error } = useMutation({
    mutationFn: () => makeDocument(extractionId, { format, content }),
    onSuccess({ path, missingPictures }) {
      onClose();
      if (missingPictures)
        toast.warning(`${formatCount(missingPictures, format === 'html' ? 'file' : 'picture')} could not be included.`);
      shareFile(path, MIME_TYPES[format]).catch(showFailure);
    },
  });
  useEffect(() => () => void exportTask.cancel(extractionId), [extractionId]);

  function choose(change: Partial<Sharing>): void {
    const chosen = { ...sharing, ...change };
    setSharing(chosen);
    // If it can't be stored, it still holds for this file.
    changeSettings({ sharing: chosen }).catch(() => undefined);
  }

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
      <ShareChoices sharing={sharing} highlights={highlights} onChange={choose} />
      {error && !(error instanceof Cancelled) ? (
        <Alert icon={CircleAlert} tone="destructive" title="Nothing was shared" description={messageOf(error)} />
      ) : null}
      <Button
        label={`Share ${format === 'pdf' ? 'PDF' : `.${format}`}`}
        disabled={content === 'highlights' && !highlights}
        icon={Share}
        onPress={() => share()}
      />
    </Dialog>
  );
}
