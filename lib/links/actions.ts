// What may be done with a link. A page can forge its message, so the address decides and not the type alone.
import { mayRequest } from '~/lib/address/reach';
import { withoutAnchor } from '~/lib/address/same-page';
import { validateAddress } from '~/lib/address/validate';
import { pacer } from '~/lib/async/pacer';
import { enqueue, type Enqueued } from '~/lib/batch/queue';
import type { Device } from '~/lib/device';
import { addressParts, fileTypeOf, type LinkAddress } from './address';

export function mayPreview(link: LinkAddress): boolean {
  return addressParts(link) !== null;
}

/** Other schemes could run a script, read a file or make another app act. */
export function mayOpen(link: LinkAddress): boolean {
  return mayPreview(link) || /^(mailto|tel):/.test(link.href);
}

/** The address at which to extract a link's page, or null if it may not be requested for the page at `pageUrl`. */
export function pageAddressOf(link: LinkAddress, pageUrl: string): string | null {
  if (!mayPreview(link)) return null;
  const { url } = validateAddress(withoutAnchor(link.href));
  return url && mayRequest(pageUrl, url) ? url : null;
}

export interface LinksEnqueued extends Enqueued {
  /** Links that lead to no page that can be extracted, such as those to files. */
  unusable: number;
}

/** Adds the links' pages to the batch, in order. */
export async function enqueueLinks(device: Device, links: LinkAddress[], pageUrl: string): Promise<LinksEnqueued> {
  const urls: string[] = [];
  const pace = pacer();
  for (const link of links) {
    const url = mayPreview(link) && !fileTypeOf(link) && pageAddressOf(link, pageUrl);
    if (url) urls.push(url);
    await pace();
  }
  return { ...(await enqueue(device, urls)), unusable: links.length - urls.length };
}
