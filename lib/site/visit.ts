// One page of a crawl: the usual extraction, in a browser that keeps to the site's rules.
import { withoutFragment } from '~/lib/address/parse-url';
import { AskedToRetry, type HostPauses } from '~/lib/batch/host-pauses';
import { PlainError } from '~/lib/errors';
import type { PageResult } from '~/lib/extraction/extract-page';
import { NotAPage } from '~/lib/extraction/refusals';
import { headerValue } from '~/lib/http/headers';
import { isSuccess, locationOf, RefusedAddress } from '~/lib/http/request';
import { isBusyStatus, StatusError } from '~/lib/http/status-error';
import type { Header } from '~/types/details';
import type { Browser, Fetch, HttpResponse } from '~/types/platform';
import type { Site, SkipReason } from '~/types/site';
import { inSite, prohibitionOf } from './addresses';
import type { Frontier } from './frontier';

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

function confine(browser: Browser, frontier: Frontier, url: string): Browser {
  const { site } = frontier;
  /** They stand in for the GETs that would only ask for the headers again, so that the site sends each page once. */
  const heads = new Map<string, HttpResponse>();
  return {
    ...browser,
    async fetch(request, signal) {
      const address = inSite(site, request.url);
      const reason = address ? prohibitionOf(site.robots, address) : 'outside';
      if (reason) throw new Skipped(reason, request.url);
      const head = request.method === 'GET' && heads.get(request.url);
      let body: Promise<HttpResponse> | undefined;
      if (head) return { ...head, read: async () => (await (body ??= browser.fetch(request, signal))).read() };

      const response = await browser.fetch(request, signal);
      const { status, headers } = response;
      if (request.method !== 'HEAD') return response;
      if (isBusyStatus(status) && headerValue(headers, 'retry-after')) throw new AskedToRetry(status, headers);
      if (
        isSuccess(status) &&
        request.url !== withoutFragment(url) &&
        !url.includes('#') &&
        frontier.isCovered(url, request.url)
      ) {
        throw new Skipped('same page', request.url);
      }
      if (isSuccess(status) || locationOf(response)) heads.set(request.url, response);
      return response;
    },
    openWebView: (options, onEvent) =>
      browser.openWebView({ ...options, robots: site.robots }, (event) => {
        if (event.type === 'http-error') heads.clear();
        onEvent(event);
      }),
  };
}

/** Null if the site asks us to come back. Rejects with `Skipped` if the address leads to no new page of the site. */
export async function visitPage(
  frontier: Frontier,
  pauses: HostPauses,
  url: string,
  extract: (confine: (browser: Browser) => Browser) => Promise<PageResult>,
): Promise<PageResult | null> {
  const { site } = frontier;
  try {
    const result = await pauses.attempt(url, () => extract((browser) => confine(browser, frontier, url)));
    if (!result) return null;
    const { finalUrl, statusCode } = result.extraction;
    if (!inSite(site, finalUrl)) throw new Skipped('outside', finalUrl);
    if (!isSuccess(statusCode)) throw new StatusError(statusCode);
    return result;
  } catch (error) {
    if (url !== site.start)
      throw error instanceof NotAPage && isSuccess(error.status) ? new Skipped('not a page') : error;
    // A crawl that skipped its first page would end with no word of why.
    if (!(error instanceof Skipped) || error.reason === 'same page') throw error;
    throw new PlainError(`This address leads out of its folder, to ${error.target}. Start from there instead.`);
  }
}
