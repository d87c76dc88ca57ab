import { useEffect, useRef, useState } from 'react';
import { toast } from 'sonner-native';
import { Cancelled } from '~/lib/async/scope';
import { messageOf } from '~/lib/errors';
import { exportDocument, type ExportOptions } from '~/lib/export/export-document';
import { formatCount } from '~/lib/text/format';
import { device } from '~/platform/device';
import { shareFile } from '~/platform/share-file';
import { whenStored } from '~/stores/runs';
import { showFailure } from '../ui/toasts';
import { MIME_TYPES } from './share-text';

export interface SharingStep {
  text: string;
  /** From 0 to 1. */
  fraction: number;
}

export interface Sharing {
  /** Set while the file is being made. */
  step: SharingStep | null;
  failure: string | null;
  start(choice: Pick<ExportOptions, 'format' | 'content'>): Promise<void>;
  cancel(): void;
}

const WAITING: SharingStep = { text: 'Waiting for the page to finish loading…', fraction: 0.05 };
const STARTING: SharingStep = { text: 'Preparing…', fraction: 0.1 };

function pictureStep(done: number, total: number): SharingStep {
  const text = done < total ? `Fetching pictures: ${done} of ${total}` : 'Writing the file…';
  return { text, fraction: 0.1 + (0.8 * done) / total };
}

/** Makes a file of an extraction's final result and hands it to the share sheet. Unmounting cancels it. */
export function useSharing(extractionId: string, onDone: () => void): Sharing {
  const [step, setStep] = useState<SharingStep | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start({ format, content }: Pick<ExportOptions, 'format' | 'content'>): Promise<void> {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const show = (next: SharingStep): void => void (signal.aborted || setStep(next));
    setFailure(null);
    try {
      show(WAITING);
      await whenStored(extractionId);
      show(STARTING);
      const onProgress = (done: number, total: number): void => show(pictureStep(done, total));
      const file = await exportDocument(device, extractionId, { format, content, signal, onProgress });
      if (signal.aborted) return;
      onDone();
      if (file.missingPictures) toast.warning(`${formatCount(file.missingPictures, 'picture')} could not be included.`);
      shareFile(file.path, MIME_TYPES[format]).catch(showFailure);
    } catch (error) {
      if (signal.aborted || error instanceof Cancelled) return;
      setStep(null);
      setFailure(messageOf(error));
    }
  }

  function cancel(): void {
    running.current?.abort();
    setStep(null);
  }

  return { step, failure, start, cancel };
}
