import { Cancelled } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import { PlainError } from '~/lib/errors';
import { bufferEdits } from '~/lib/extraction/edit';
import { editExtraction, readExtraction } from '~/lib/storage/extractions';
import type { Extraction, ExtractionSummary } from '~/types/extraction';
import type { LinkItem } from '~/types/link';
import type { Fetch } from '~/types/platform';
import { checkPageLinks, type CheckTally, type PageCheckOptions } from './check-page';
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

async function checkAndStore(
  device: Device,
  fetch: Fetch,
  page: Extraction,
  links: LinkItem[],
  { signal, verdicts, isOffline, onProgress }: CheckOptions & Pick<PageCheckOptions, 'verdicts'>,
): Promise<CheckTally> {
  if (signal?.aborted) throw new Cancelled();
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  signal?.addEventListener('abort', stop);
  let stored = 0;

  const edits = bufferEdits(async (edit) => {
    let isStored = false;
    try {
      isStored = await editExtraction(device, page.id, edit);
    } finally {
      if (!isStored) stop();
    }
    onProgress?.((stored += edit.patch?.links?.length ?? 0));
  }, STORE_EVERY_MS);

  try {
    return await checkPageLinks(fetch, page, links, {
      signal: controller.signal,
      verdicts,
      async onNoAnswer() {
        if (await isOffline()) throw new PlainError('The check stopped: this device is offline.');
      },
      onResults: (results) => edits.add({ patch: { links: results } }),
    });
  } finally {
    await edits.flush();
  }
}

/**
 * Checks `links`, storing each result with the page. If it is cancelled, the page is deleted or the network goes, it
 * rejects, and the results so far stay.
 */
export async function checkLinks(
  device: Device,
  { id }: ExtractionSummary,
  links: LinkItem[],
  options: CheckOptions,
): Promise<CheckTally> {
  const page = await readExtraction(device, id);
  if (!page) throw new Cancelled();
  return checkAndStore(device, politeFetch(device.platform.fetch, options.timeoutMs), page, links, options);
}

/** The same for the links of many pages that have no verdict yet, asking once for each address. Progress is in pages. */
export async function checkLinksOfPages(
  device: Device,
  ids: string[],
  { onProgress, ...options }: CheckOptions,
): Promise<void> {
  const fetch = politeFetch(device.platform.fetch, options.timeoutMs);
  const verdicts: PageCheckOptions['verdicts'] = new Map();
  for (const [done, id] of ids.entries()) {
    onProgress?.(done);
    const page = await readExtraction(device, id);
    if (!page) continue;
    const links = page.links.filter(({ checkResult }) => !checkResult || checkResult.outcome === 'unchecked');
    await checkAndStore(device, fetch, page, links, { ...options, verdicts }).catch((error: unknown) => {
      // Deleting a page cancels only its own check.
      if (!(error instanceof Cancelled) || options.signal?.aborted) throw error;
    });
  }
}
