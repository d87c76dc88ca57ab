import { validateAddress } from '~/lib/address/validate';
import { foregroundNow } from '~/lib/async/foreground';
import { repeatIfInterrupted } from '~/lib/async/interruption';
import { Cancelled, openScope, TimedOut } from '~/lib/async/scope';
import { PlainError } from '~/lib/errors';
import type { Cookie } from '~/lib/http/cookies';
import type { PageAccess, SignInCookies } from '~/lib/http/request';
import { fontsAwaitingStylesheets } from '~/lib/sources/font-faces';
import type { FontFace } from '~/types/details';
import type { Extraction, ExtractionSummary } from '~/types/extraction';
import type { Browser } from '~/types/platform';
import { assemble } from './assemble';
import { asDesktop } from './desktop-version';
import { createDirectRequests, PATIENCE_MS } from './direct-request';
import { renderPage, type RenderedPage } from './render';
import { hasGuessedEncoding, undeclaredUtf8 } from './undeclared-utf8';

export const STAGES = ['fetching', 'rendering', 'parsing'] as const;
export type Stage = (typeof STAGES)[number];

/** Each step has a shorter limit of its own. */
const LONGEST_JOB_MS = 3_600_000;

export interface ExtractOptions {
  timeoutSec: number;
  /** Asks for the page as a computer's browser would. */
  desktop?: boolean;
  /** Uses no sign-in, now or for its files. For a crawl, whose links may sign out or delete. */
  anonymous?: boolean;
  /** False leaves out what only the page as captured needs. */
  snapshot?: boolean;
  /** Holds the browser to a crawl's rules. */
  confine?(browser: Browser): Browser;
  /** The extraction's id, for a caller that needs it beforehand. */
  id?: string;
  signal?: AbortSignal;
  onStage?(stage: Stage): void;
  /** Gets the result as soon as it has an article, under the final one's id. */
  onProvisional?(extraction: Extraction): void;
}

/** A browser, which may be signed in. */
export interface PageBrowser extends Browser {
  /** What our own requests send, since its views do. */
  signIn?: SignInCookies;
  /** Its view is a live one, which has the page open already. */
  isLive?: boolean;
}

export interface PageResult {
  /** Its headers still hold cookie values. */
  extraction: Extraction;
  access: PageAccess;
  /** What `fillDetails` needs to complete the fonts. */
  unreadFonts: { stylesheets: string[]; faces: FontFace[] };
}

export function accessOf(extraction: ExtractionSummary, cookies: Cookie[], signIn?: SignInCookies): PageAccess {
  const { finalUrl, userAgent, referrerPolicy } = extraction;
  return { pageUrl: finalUrl, userAgent, referrerPolicy, cookies, signIn };
}

async function attempt(
  ownBrowser: PageBrowser,
  address: string,
  options: ExtractOptions & { id: string },
): Promise<PageResult> {
  const { id, desktop = false, snapshot = true, onStage, onProvisional } = options;
  const { signIn, isLive } = ownBrowser;
  const { url, error } = isLive ? { url: address } : validateAddress(address);
  if (error !== undefined) throw new PlainError(error);
  const origin = { id, desktop, requestedUrl: url, fetchedAt: new Date().toISOString() };
  const timeoutMs = options.timeoutSec * 1000;

  onStage?.('fetching');
  const confined = options.confine?.(ownBrowser) ?? ownBrowser;
  const browser = desktop ? await asDesktop(confined) : confined;
  const userAgent = await browser.userAgent();
  // The engine may have had to start, which is not the page's time.
  const deadline = foregroundNow() + timeoutMs;
  // Ends the requests that are still under way when the job does.
  const job = openScope(LONGEST_JOB_MS, options.signal);
  const { signal } = job;
  const direct = createDirectRequests(browser.fetch, url, { userAgent, timeoutMs, signal, signIn, isLive });
  const extractionOf = (rendered: RenderedPage): Extraction =>
    assemble(origin, rendered, direct.headOf(rendered.document));

  try {
    const isKnownPage = await direct.precheck(Math.min(PATIENCE_MS, timeoutMs / 4));
    onStage?.('rendering');
    const rendering = { direct, isKnownPage, isLive, snapshot, signal, onParsing: () => onStage?.('parsing') };
    let rendered = await renderPage(browser, url, {
      ...rendering,
      timeoutMs: deadline - foregroundNow(),
      onPreview: onProvisional && ((early) => hasGuessedEncoding(early, direct) || onProvisional(extractionOf(early))),
    });
    const html = await undeclaredUtf8(rendered, direct, signal);
    if (html) {
      const decoded = await renderPage(browser, rendered.document.url, { ...rendering, timeoutMs, html });
      rendered = { ...decoded, document: rendered.document };
    }
    if (signal.aborted) throw new Cancelled();
    const { page, document } = rendered;
    const extraction = extractionOf(rendered);
    return {
      extraction,
      access: accessOf(extraction, direct.cookiesOf(document), signIn),
      unreadFonts: { stylesheets: page.unreadStylesheets, faces: fontsAwaitingStylesheets(page) },
    };
  } catch (failure) {
    throw failure instanceof TimedOut ? new TimedOut(timeoutMs) : failure;
  } finally {
    job.close();
  }
}

/** iOS doesn't report a page whose connection was cut, and a link that works once answers a repeat with an error. */
function fuller(first: PageResult, second: PageResult): PageResult {
  const size = ({ extraction }: PageResult): number => (extraction.articleFound ? extraction.articleText.length : 0);
  return second.extraction.statusCode === first.extraction.statusCode && size(second) >= size(first) ? second : first;
}

/** Takes an address as typed to one extraction. Rejects with a message for the user. */
export function extractPage(browser: PageBrowser, address: string, options: ExtractOptions): Promise<PageResult> {
  const withId = { ...options, id: options.id ?? browser.randomId() };
  return repeatIfInterrupted(() => attempt(browser, address, withId), options.signal, fuller);
}
