// One page of a crawl: the usual extraction, in a browser that keeps to the site's rules.
import { AskedToRetry, type HostPauses } from '~/lib/batch/host-pauses';
import { PlainError } from '~/lib/errors';
import type { PageResult } from '~/lib/extraction/extract-page';
import { NotAPage } from '~/lib/extraction/refusals';
import { headerValue } from '~/lib/http/headers';
import { isSuccess, locationOf, RefusedAddress } from '~/lib/http/request';
import { isBusyStatus, StatusError } from '~/lib/http/status-error';
import type { Browser, Fetch, HttpResponse } from '~/types/platform';
import type { Site, SkipReason } from '~/types/site';
import { inSite, prohibitionOf } from './addresses';
import type { Frontier } from './frontier';

type Confine = (browser: Browser) => Browser;

/** The address is not one of the site's pages after all. That is no failure. */
export class Skipped extends RefusedAddress {
  constructor(
    readonly reason: SkipReason,
    readonly target?: string,
  ) {
    super('This address is not a page of the site.');
  }
}

/** For checking a crawled page's links, which must not request what the crawl may not. */
export function keepToRules(fetch: Fetch, { robots }: Site): Fetch {
  return async (request, signal) => {
    const reason = prohibitionOf(robots, request.url);
    if (reason) throw new RefusedAddress(reason === 'robots' ? 'robots.txt forbids it.' : 'It signs out.');
    return fetch(request, signal);
  };
}

/** `refusal` says why the view was kept from an address to which the page sent it. */
function confinement(
  frontier: Frontier,
  pauses: HostPauses,
  url: string,
): { confine: Confine; refusal(): Skipped | undefined } {
  const { site } = frontier;
  /** They stand in for the GETs that would only ask for the headers again, so that the site sends each page once. */
  const heads = new Map<string, HttpResponse>();
  let refusal: Skipped | undefined;
  let asksLightly = false;

  function skipFor(target: string): Skipped | undefined {
    const address = inSite(site, target);
    const reason = address ? prohibitionOf(site.robots, address) : 'outside';
    return reason ? new Skipped(reason, target) : undefined;
  }

  function noteHead(target: string, response: HttpResponse): void {
    const { status, headers } = response;
    if (isBusyStatus(status) && headerValue(headers, 'retry-after')) throw new AskedToRetry(status, headers);
    // A request leaves out the route, and so would name another page.
    if (isSuccess(status) && !url.includes('#') && frontier.isCovered(url, target))
      throw new Skipped('same page', target);
    if (isSuccess(status) || locationOf(response)) heads.set(target, response);
  }

  const confine: Confine = (browser) => ({
    ...browser,
    async fetch(request, signal) {
      const skip = skipFor(request.url);
      if (skip) throw skip;
      const head = request.method === 'GET' && heads.get(request.url);
      let body: Promise<HttpResponse> | undefined;
      if (head) return { ...head, read: async () => (await (body ??= browser.fetch(request, signal))).read() };
      const response = await browser.fetch(asksLightly ? { ...request, method: 'HEAD' } : request, signal);
      if (request.method === 'HEAD') noteHead(request.url, response);
      return response;
    },
    openWebView: (options, onEvent) =>
      browser.openWebView({ ...options, robots: site.robots }, (event) => {
        if (event.type === 'http-error') {
          heads.clear();
          // A view can't read `Retry-After`, so that takes one more request. Only if a HEAD doesn't tell is it a GET.
          asksLightly = isBusyStatus(event.status) && pauses.noteBusy(url) === 0;
        }
        if (event.type === 'refused' && /^https?:/.test(event.url)) refusal = skipFor(event.url);
        onEvent(refusal ? { type: 'error', description: refusal.message } : event);
      }),
  });
  return { confine, refusal: () => refusal };
}

/** Null if the site asks us to come back. Rejects with `Skipped` if the address leads to no new page of the site. */
export async function visitPage(
  frontier: Frontier,
  pauses: HostPauses,
  url: string,
  extract: (confine: Confine) => Promise<PageResult>,
): Promise<PageResult | null> {
  const { site } = frontier;
  const { confine, refusal } = confinement(frontier, pauses, url);
  try {
    const result = await pauses.attempt(url, () => extract(confine));
    if (!result) return null;
    const { finalUrl, statusCode } = result.extraction;
    if (!inSite(site, finalUrl)) throw new Skipped('outside', finalUrl);
    if (!isSuccess(statusCode)) throw new StatusError(statusCode);
    return result;
  } catch (failure) {
    const error = refusal() ?? failure;
    if (url !== site.start)
      throw error instanceof NotAPage && isSuccess(error.status) ? new Skipped('not a page') : error;
    // A crawl that skipped its first page would end with no word of why.
    if (!(error instanceof Skipped) || error.reason === 'same page') throw error;
    const advice =
      error.reason === 'outside' ? 'outside its folder. Start from there instead' : 'which a crawl may not open';
    throw new PlainError(`This address leads to ${error.target}, ${advice}.`);
  }
}
