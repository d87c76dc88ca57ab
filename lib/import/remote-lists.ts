// Sitemaps and feeds that are on the web.
import { parseWebUrl } from '~/lib/address/parse-url';
import { pacer } from '~/lib/async/pacer';
import { Cancelled, sleep } from '~/lib/async/scope';
import { transfer, type TransferOptions } from '~/lib/downloads/transfer';
import { messageOf } from '~/lib/errors';
import { joinBytes } from '~/lib/http/body';
import type { PageAccess } from '~/lib/http/request';
import type { ParsedFile } from '~/types/import';
import type { Browser, Fetch } from '~/types/platform';
import { parseJson } from './json';
import { fileOfBytes } from './picked-file';
import { MAX_IMPORT_BYTES, unpackTexts } from './unpack';
import { parseXml, type ParsedXml } from './xml';

/** Ends an index that a server makes up without end. */
const MOST_LISTS = 1000;

export interface ListOptions extends TransferOptions {
  /** Between the sitemaps of an index. */
  delayMs?: number;
  mayRead?(url: string): boolean;
  onFailure(url: string, error: unknown): void;
}

export function describeUnread(url: string, error: unknown): string {
  return `The sitemap ${url} was not read. ${messageOf(error)}`;
}

/** For a request that no page makes. */
export async function accessWithoutPage(browser: Browser, url: string): Promise<PageAccess> {
  return { pageUrl: url, userAgent: await browser.userAgent(), referrerPolicy: 'no-referrer', cookies: [] };
}

export async function fetchBytes(fetch: Fetch, url: string, options: TransferOptions): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  await transfer(fetch, url, { ...options, maxBytes: MAX_IMPORT_BYTES }, (piece) => void pieces.push(piece));
  return joinBytes(pieces);
}

async function fetchList(fetch: Fetch, url: string, options: TransferOptions): Promise<ParsedFile | ParsedXml> {
  const pace = pacer(options.signal);
  const [text = ''] = await unpackTexts(fileOfBytes(await fetchBytes(fetch, url, options)), options.signal);
  if (/^\s*https?:/i.test(text)) {
    return { format: 'sitemap', entries: (text.match(/^https?:\S+/gim) ?? []).map((address) => ({ address })) };
  }
  // A site that is built by script answers any address with its page.
  return (await (/^\s*\{/.test(text) ? parseJson : parseXml)(text, pace)) ?? { format: 'sitemap', entries: [] };
}

/** Hands each list to `take`, and in place of an index its sitemaps, until `take` resolves to false. */
export async function readLists(
  fetch: Fetch,
  urls: string[],
  options: ListOptions,
  take: (list: ParsedFile) => Promise<boolean>,
): Promise<void> {
  const { signal, delayMs = 0, mayRead = () => true } = options;
  // A set's loop also reaches what is added meanwhile, once.
  const queue = new Set(urls);
  for (const url of queue) {
    if (!mayRead(url)) continue;
    if (delayMs && !urls.includes(url)) await sleep(delayMs, signal);
    try {
      const { format, entries } = await fetchList(fetch, url, options);
      for (const entry of entries) {
        if (/^(?!https?:)./i.test(entry.address))
          entry.address = parseWebUrl(entry.address, url)?.href ?? entry.address;
      }
      if (format === 'sitemap index') entries.forEach(({ address }) => queue.size < MOST_LISTS && queue.add(address));
      else if (!(await take({ format, entries }))) return;
    } catch (error) {
      if (error instanceof Cancelled) throw error;
      options.onFailure(url, error);
    }
  }
}
