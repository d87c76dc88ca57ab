import ipaddr from 'ipaddr.js';
import { prohibitionOf } from '~/lib/site/addresses';
import type { WebViewOptions } from '~/types/platform';
import { domainOf, parseWebUrl } from './parse-url';

/** Names are not resolved, so all but `localhost` count as public. */
function rangeOf({ hostname }: URL): string {
  const host = hostname.replace(/^\[|\]$|\.$/g, '');
  if (host === 'localhost' || host.endsWith('.localhost')) return 'loopback';
  return ipaddr.isValid(host) ? ipaddr.process(host).range() : 'unicast';
}

/** Whether the host is this device or a literal address outside the public internet. */
function isPrivate(url: URL): boolean {
  return rangeOf(url) !== 'unicast';
}

export function isLoopback(address: string): boolean {
  const url = parseWebUrl(address);
  return url !== null && rangeOf(url) === 'loopback';
}

/** Whether we may request `target` for the page at `pageUrl`: http(s) only, and nothing private for a public page. */
export function mayRequest(pageUrl: string, target: string): boolean {
  const url = parseWebUrl(target);
  if (!url) return false;
  if (!isPrivate(url)) return true;
  const page = parseWebUrl(pageUrl);
  return page !== null && isPrivate(page);
}

/** Whether a view opened at `pageUrl` may load `target` in any frame. Other schemes would open apps or read files. */
export function mayNavigate(pageUrl: string, target: string): boolean {
  return /^(about:(blank|srcdoc)|blob:|data:)/i.test(target) || mayRequest(pageUrl, target);
}

/** The rule to which an adapter holds each frame of a view. */
export function mayLoad({ url, barredSites, robots }: WebViewOptions, target: string): boolean {
  if (robots && prohibitionOf(robots, target)) return false;
  return mayNavigate(url, target) && !barredSites?.includes(domainOf(target));
}
