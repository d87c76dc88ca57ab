import { withoutFragment } from '~/lib/address/parse-url';
import { validateAddress } from '~/lib/address/validate';
import { TimedOut } from '~/lib/async/scope';
import { PlainError } from '~/lib/errors';
import { pageCookies, type Cookie } from '~/lib/http/cookies';
import type { PageAccess } from '~/lib/http/request';
import { fontsAwaitingStylesheets } from '~/lib/sources/font-faces';
import type { FontFace } from '~/types/details';
import type { Extraction, ExtractionSummary } from '~/types/extraction';
import type { Browser } from '~/types/platform';
import { assemble } from './assemble';
import { isOverLimit, requestHead, requirePage } from './direct-request';
import { renderPage } from './render';

export const STAGES = ['fetching', 'rendering', 'parsing'] as const;
export type Stage = (typeof STAGES)[number];

export interface ExtractOptions {
  timeoutSec: number;
  /** The extraction's id, for a caller that needs it beforehand. */
  id?: string;
  signal?: AbortSignal;
  onStage?(stage: Stage): void;
  /** Gets an early result, under the final one's id, if the page has its article well before it settles. */
  onProvisional?(extraction: Extraction): void;
}

export interface PageResult {
  /** Its headers still hold cookie values. */
  extraction: Extraction;
  access: PageAccess;
  /** What `fillDetails` needs to complete the fonts. */
  unreadFonts: { stylesheets: string[]; faces: FontFace[] };
}

export function accessOf(extraction: ExtractionSummary, cookies: Cookie[]): PageAccess {
  const { finalUrl, userAgent, referrerPolicy } = extraction;
  return { pageUrl: finalUrl, userAgent, referrerPolicy, cookies };
}

/** Takes an address as typed to one extraction. Rejects with a message for the user. */
export async function extractPage(browser: Browser, address: string, options: ExtractOptions): Promise<PageResult> {
  const { signal, onStage, onProvisional } = options;
  const { url, error } = validateAddress(address);
  if (error !== undefined) throw new PlainError(error);
  const origin = { id: options.id ?? browser.randomId(), requestedUrl: url, fetchedAt: new Date().toISOString() };
  const timeoutMs = options.timeoutSec * 1000;

  onStage?.('fetching');
  const userAgent = await browser.userAgent();
  // The engine may have had to start, which is not the page's time.
  const deadline = Date.now() + timeoutMs;
  const visitor: PageAccess = { pageUrl: url, userAgent, referrerPolicy: 'no-referrer', cookies: [] };
  const first = await requestHead(browser.fetch, url, visitor, { timeoutMs, signal });
  requirePage(first);

  onStage?.('rendering');
  const rendered = await renderPage(browser, url, {
    head: first,
    timeoutMs: deadline - Date.now(),
    signal,
    weigh: (stop) =>
      isOverLimit(browser.fetch, first.url, { ...visitor, cookies: first.cookies }, { timeoutMs, signal: stop }),
    onParsing: () => onStage?.('parsing'),
    onPreview: onProvisional && ((page) => onProvisional(assemble(origin, { page, partial: false }, first))),
  }).catch((failure: unknown) => Promise.reject(failure instanceof TimedOut ? new TimedOut(timeoutMs) : failure));

  const { page, documentCookie } = rendered;
  const cookiesAfter = (jar: Cookie[]): Cookie[] => pageCookies(jar, new URL(page.url), documentCookie);
  const head =
    withoutFragment(page.url) === withoutFragment(first.url)
      ? first
      : await requestHead(
          browser.fetch,
          page.url,
          { ...visitor, cookies: cookiesAfter(first.cookies) },
          { timeoutMs, signal },
        );

  const extraction = assemble(origin, rendered, head);
  return {
    extraction,
    access: accessOf(extraction, cookiesAfter(head.cookies)),
    unreadFonts: { stylesheets: page.unreadStylesheets, faces: fontsAwaitingStylesheets(page) },
  };
}
