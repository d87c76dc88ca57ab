import ipaddr from 'ipaddr.js';
import { parseWebUrl } from './parse-url';

/** Whether the host is this device or a literal address outside the public internet. Names are not resolved. */
function isPrivate({ hostname }: URL): boolean {
  const host = hostname.replace(/^\[|\]$|\.$/g, '');
  if (host === 'localhost' || host.endsWith('.localhost')) return true;
  return ipaddr.isValid(host) && ipaddr.process(host).range() !== 'unicast';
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
