/** A parsed host name without what makes no difference to the site: one leading `www.` and a trailing dot. */
export function siteOf(hostname: string): string {
  return hostname.replace(/^www\.|\.$/g, '');
}
