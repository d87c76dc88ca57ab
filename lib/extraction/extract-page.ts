import { validateAddress } from '~/lib/address/validate';
import { openScope, TimedOut } from '~/lib/async/scope';
import { PlainError } from '~/lib/errors';
import type { Cookie } from '~/lib/http/cookies';
import type { PageAccess } from '~/lib/http/request';
import { fontsAwaitingStylesheets } from '~/lib/sources/font-faces';
import type { FontFace } from '~/types/details';
import type { Extraction, ExtractionSummary } from '~/types/extraction';
import type { Browser } from '~/types/platform';
import { assemble } from './assemble';
import { createDirectRequests, PATIENCE_MS } from './direct-request';
import { renderPage, type RenderedPage } from './render';

export const STAGES = ['fetching', 'rendering', 'parsing'] as const;
export type Stage = (typeof STAGES)[number];

/** Each step has a shorter limit of its own. */
const LONGEST_JOB_MS = 3_600_000;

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
  const { onStage, onProvisional } = options;
  const { url, error } = validateAddress(address);
  if (error !== undefined) throw new PlainError(error);
  const origin = { id: options.id ?? browser.randomId(), requestedUrl: url, fetchedAt: new Date().toISOString() };
  const timeoutMs = options.timeoutSec * 1000;

  onStage?.('fetching');
  const userAgent = await browser.userAgent();
  // The engine may have had to start, which is not the page's time.
  const deadline = Date.now() + timeoutMs;
  // Ends the requests that are still under way when the job does.
  const job = openScope(LONGEST_JOB_MS, options.signal);
  const { signal } = job;
  const direct = createDirectRequests(browser.fetch, url, { userAgent, timeoutMs, signal });
  const extractionOf = (rendered: RenderedPage): Extraction =>
    assemble(origin, rendered, direct.headOf(rendered.document));

  try {
    const isKnownPage = await direct.precheck(Math.min(PATIENCE_MS, timeoutMs / 4));
    onStage?.('rendering');
    const rendered = await renderPage(browser, url, {
      direct,
      isKnownPage,
      timeoutMs: deadline - Date.now(),
      signal,
      onParsing: () => onStage?.('parsing'),
      onPreview: onProvisional && ((early) => onProvisional(extractionOf(early))),
    });
    const { page, document } = rendered;
    const extraction = extractionOf(rendered);
    return {
      extraction,
      access: accessOf(extraction, direct.cookiesOf(document)),
      unreadFonts: { stylesheets: page.unreadStylesheets, faces: fontsAwaitingStylesheets(page) },
    };
  } catch (failure) {
    throw failure instanceof TimedOut ? new TimedOut(timeoutMs) : failure;
  } finally {
    job.close();
  }
}
