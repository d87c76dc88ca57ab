import { Cancelled } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import { PlainError } from '~/lib/errors';
import { bufferEdits } from '~/lib/extraction/edit';
import { editExtraction, readExtraction } from '~/lib/storage/extractions';
import type { ExtractionSummary } from '~/types/extraction';
import type { LinkItem } from '~/types/link';
import { checkPageLinks, type CheckTally } from './check-page';
import { politeFetch } from './polite-fetch';

const STORE_EVERY_MS = 400;

export interface CheckOptions {
  timeoutMs: number;
  signal?: AbortSignal;
  /** Asked when a request gets no answer, since a phone without a network says that no host exists. */
  isOffline(): Promise<boolean>;
  /** Gets the number of links whose results are stored so far. */
  onProgress?(done: number): void;
}

/**
 * Checks `links`, storing each result with the page. If it is cancelled, the page is deleted or the network goes, it
 * rejects, and the results so far stay.
 */
export async function checkLinks(
  device: Device,
  { id }: ExtractionSummary,
  links: LinkItem[],
  { timeoutMs, signal, isOffline, onProgress }: CheckOptions,
): Promise<CheckTally> {
  const page = await readExtraction(device, id);
  if (!page || signal?.aborted) throw new Cancelled();
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  signal?.addEventListener('abort', stop);
  let stored = 0;

  const edits = bufferEdits(async (edit) => {
    let isStored = false;
    try {
      isStored = await editExtraction(device, id, edit);
    } finally {
      if (!isStored) stop();
    }
    onProgress?.((stored += edit.patch?.links?.length ?? 0));
  }, STORE_EVERY_MS);

  try {
    return await checkPageLinks(politeFetch(device.platform.fetch, timeoutMs), page, links, {
      signal: controller.signal,
      async onNoAnswer() {
        if (await isOffline()) throw new PlainError('The check stopped: this device is offline.');
      },
      onResults: (results) => edits.add({ patch: { links: results } }),
    });
  } finally {
    await edits.flush();
  }
}
