import { getEntity } from 'third-party-web/httparchive-nostats-subset';
import { hostOf } from '~/lib/links/polite-fetch';
import { siteOf } from '~/lib/text/site';

/** As with links, another subdomain is another host. */
export function isThirdParty(address: string, pageUrl: string): boolean {
  const host = hostOf(address);
  return host !== '' && siteOf(host) !== siteOf(hostOf(pageUrl));
}

/** Who runs a host and what for, such as "Google Analytics · analytics". */
export function ownerOf(host: string): string | undefined {
  const entity = getEntity(host);
  return entity && `${entity.name} · ${entity.category.replace(/^ad$/, 'advertising').replace('-', ' ')}`;
}
