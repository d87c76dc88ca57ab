import { PlainError } from '~/lib/errors';
import { patientFetch } from '~/lib/http/patient-fetch';
import { formatNumber } from '~/lib/text/format';
import type { FoundPages, ParsedFile } from '~/types/import';
import type { Browser } from '~/types/platform';
import { PAGE_LIMIT } from '~/types/site';
import { pagesOf } from './find-pages';
import { accessWithoutPage, describeUnread, readLists } from './remote-lists';

/** The pages of the sitemap, sitemap index or feed at an address. */
export async function fetchListedPages(browser: Browser, url: string, signal?: AbortSignal): Promise<FoundPages> {
  const lists: ParsedFile[] = [];
  const warnings: string[] = [];
  let count = 0;
  function onFailure(list: string, error: unknown): void {
    if (list === url) throw error;
    warnings.push(describeUnread(list, error));
  }
  const options = { access: await accessWithoutPage(browser, url), signal, onFailure };
  await readLists(patientFetch(browser.fetch), [url], options, async (list) => {
    const isFull = count >= PAGE_LIMIT.most;
    if (isFull)
      warnings.push(`Only the first ${formatNumber(count)} addresses were read. Add the other sitemaps one by one.`);
    else lists.push(list);
    count += list.entries.length;
    return !isFull;
  });
  if (!count) throw new PlainError(warnings[0] ?? 'This is not a sitemap or a feed, or it lists no pages.');
  const found = await pagesOf(lists, signal);
  return { ...found, warnings: [...warnings, ...found.warnings] };
}
