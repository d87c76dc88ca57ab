import { domainOf, withoutFragment } from '~/lib/address/parse-url';
import { Cancelled } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import { messageOf, PlainError } from '~/lib/errors';
import { applyEdit } from '~/lib/extraction/edit';
import type { ExtractOptions } from '~/lib/extraction/extract-page';
import { isSuccess } from '~/lib/http/request';
import { measureImages } from '~/lib/images/measure';
import { extractOnDevice } from '~/lib/sign-in/extract';
import { editExtraction, readExtraction } from '~/lib/storage/extractions';
import type { Extraction, ExtractionEdit, ExtractionSummary } from '~/types/extraction';
import { isRepeat, joinPage, type Side } from './join-page';

export const MAX_APPENDED_PAGES = 20;

export interface AppendOptions extends Pick<ExtractOptions, 'timeoutSec' | 'signal'> {
  /** Told after each page how many have been added. */
  onProgress?(added: number): void;
}

/** The page to add next, if the article has more on its own host. Earlier pages come first. */
export function missingPageOf(article: ExtractionSummary): { side: Side; url: string } | null {
  for (const side of ['previousPageUrl', 'nextPageUrl'] as const) {
    const url = article[side];
    if (url && domainOf(url) === domainOf(article.finalUrl)) return { side, url };
  }
  return null;
}

async function fetchPage(device: Device, first: Extraction, url: string, options: AppendOptions): Promise<Extraction> {
  const { timeoutSec, signal } = options;
  const { extraction, access } = await extractOnDevice(device, url, {
    timeoutSec,
    signal,
    desktop: first.desktop,
    anonymous: first.signIn === 'withheld',
  });
  if (domainOf(extraction.finalUrl) !== domainOf(first.finalUrl)) throw new PlainError('It leads to another site.');
  if (!isSuccess(extraction.statusCode)) {
    throw new PlainError(`The server answered with status ${extraction.statusCode}.`);
  }
  if (!extraction.articleFound) throw new PlainError('It has no article.');

  const sizes: ExtractionEdit[] = [];
  const pictures = extraction.images.filter(({ inArticle }) => inArticle);
  await measureImages(device.platform.fetch, pictures, access, { signal, onEdit: (edit) => sizes.push(edit) });
  if (signal?.aborted) throw new Cancelled();
  return sizes.reduce(applyEdit, extraction);
}

/**
 * Adds the other pages of a stored article to it, and returns how many. Each is stored as it comes,
 * so after a failure or a cancellation the next call goes on from there.
 */
export async function appendPages(device: Device, id: string, options: AppendOptions): Promise<number> {
  let article = await readExtraction(device, id);
  const visited = new Set([withoutFragment(article?.finalUrl ?? '')]);
  let added = 0;
  while (article && added < MAX_APPENDED_PAGES) {
    const missing = missingPageOf(article);
    if (!missing) break;
    const { side, url } = missing;
    const failure = `The ${side === 'nextPageUrl' ? 'next' : 'previous'} page was not added.`;
    const page = await fetchPage(device, article, url, options).catch((error: unknown) => {
      throw error instanceof Cancelled ? error : new PlainError(`${failure} ${messageOf(error)}`);
    });
    // Read again, since sync or the slow details may have changed it meanwhile.
    article = await readExtraction(device, id);
    if (article?.[side] !== url) break;
    if (isRepeat(article, page)) {
      await editExtraction(device, id, { fields: { [side]: null } });
      break;
    }
    visited.add(withoutFragment(url));
    const goesBack = visited.has(withoutFragment(page[side] ?? ''));
    const edit = joinPage(article, goesBack ? { ...page, [side]: null } : page, side);
    await editExtraction(device, id, edit);
    article = applyEdit(article, edit);
    added++;
    options.onProgress?.(added);
  }
  return added;
}
