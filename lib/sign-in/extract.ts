import { domainOf } from '~/lib/address/parse-url';
import { validateAddress } from '~/lib/address/validate';
import { paced } from '~/lib/async/steps';
import type { Device } from '~/lib/device';
import { PlainError } from '~/lib/errors';
import {
  accessOf,
  extractPage,
  type ExtractOptions,
  type PageBrowser,
  type PageResult,
} from '~/lib/extraction/extract-page';
import { maskCookies } from '~/lib/text/cookie-mask';
import type { Browser } from '~/types/platform';
import { cookiePairs } from './cookies';
import { addressSecrets, cookieSecrets, formTokens, maskSecrets } from './secrets';
import { passedSites } from './sign-ins';

const SIGNED_OUT = 'you signed out meanwhile';

/** A view of the sign-in store, and what the user has typed in it. */
export interface SignedInView extends Pick<PageBrowser, 'openWebView' | 'isLive'> {
  typedSecrets?(): string[];
}

/** Extracts a page in a signed-in view, and takes the sign-in's secrets out of the result. */
export async function extractSignedIn(
  { platform, signIns }: Device,
  url: string,
  options: ExtractOptions,
  { typedSecrets, ...view }: SignedInView,
): Promise<PageResult> {
  const scripts = { ...platform.scripts, watcher: `${platform.scripts.signIn};${platform.scripts.watcher}` };
  const before = await cookiePairs(platform.signInStore, url);
  const browser = { ...platform, ...view, scripts, signIn: signIns.cookies };
  const { access, ...result } = await extractPage(browser, url, options);
  const { extraction } = result;
  const pairs = [...before, ...(await cookiePairs(platform.signInStore, extraction.finalUrl))];
  const secrets = [
    ...cookieSecrets(
      pairs,
      access.cookies.map(({ name }) => name),
      extraction.finalUrl,
    ),
    ...addressSecrets(extraction.finalUrl),
    ...formTokens(extraction),
    ...(typedSecrets?.() ?? []),
  ];
  extraction.signIn = 'used';
  extraction.headers = maskCookies(extraction.headers);
  // A sign-in service hands its tickets on in the query.
  for (const hop of extraction.redirects.slice(1)) hop.url = hop.url.replace(/[?#].*/, '');
  await paced(maskSecrets(result, secrets), options.signal);
  return { ...result, access: accessOf(extraction, [], signIns.cookies) };
}

function hiddenSignedInView({ platform, signIns }: Device): Browser['openWebView'] {
  return (options, onEvent) => {
    const view = platform.openWebView({ ...options, signedIn: true }, onEvent);
    const untrack = signIns.trackView(() => {
      onEvent({ type: 'error', description: SIGNED_OUT });
      close();
    });
    function close(): void {
      view.close();
      untrack();
    }
    return { inject: view.inject, close };
  };
}

/** Where all views share the sign-ins, an anonymous one has to keep away from their sites. */
async function anonymousBrowser({ platform, signIns }: Device, url: string): Promise<Browser> {
  const isReached = await signIns.reaches(url);
  const visits = signIns.visits.getState();
  if (!visits.sites.length || platform.signInStore.isSeparate) return platform;
  if (isReached) {
    throw new PlainError(
      `This device can’t keep a crawl apart from your sign-in to ${domainOf(url)}. Choose “Sign out of all” in Settings first.`,
    );
  }
  const barredSites = [...visits.sites, ...passedSites(visits)];
  return { ...platform, openWebView: (options, onEvent) => platform.openWebView({ ...options, barredSites }, onEvent) };
}

/** `extractPage` with the sign-in of the address's site, if it has one. */
export async function extractOnDevice(device: Device, address: string, options: ExtractOptions): Promise<PageResult> {
  const { url, error } = validateAddress(address);
  if (error !== undefined) throw new PlainError(error);
  if (options.anonymous) {
    const result = await extractPage(await anonymousBrowser(device, url), url, options);
    result.extraction.signIn = 'withheld';
    return result;
  }
  const { platform, signIns } = device;
  if (!(await signIns.reaches(url))) {
    const result = await extractPage(platform, url, options);
    // Where all views share the store, a redirect can lead to a signed-in page. It is read again, for its secrets' sake.
    if (!(await signIns.reaches(result.extraction.finalUrl)) || platform.signInStore.isSeparate) return result;
  }
  return extractSignedIn(device, url, options, { openWebView: hiddenSignedInView(device) });
}
