import { siteOf } from '~/lib/text/site';
import type { CollectedLink } from '~/types/link';

const HTML = 'http://www.w3.org/1999/xhtml';
const SVG = 'http://www.w3.org/2000/svg';
const XLINK = 'http://www.w3.org/1999/xlink';

const TYPES = new Map<string, CollectedLink['type']>([
  ['http:', 'web'],
  ['https:', 'web'],
  ['mailto:', 'mailto'],
  ['tel:', 'tel'],
  ['javascript:', 'javascript'],
]);

export interface Address {
  href: string;
  /** `:` for an address that can't be parsed. */
  protocol: string;
  anchor: HTMLAnchorElement;
}

/** Anchors parse addresses in their document's encoding, and work on pages that have a `URL` variable of their own. */
function anchorFor(element: Element): HTMLAnchorElement | null {
  const { localName } = element;
  if (localName !== 'a' && localName !== 'area') return null;
  if (element.namespaceURI === HTML) return element.hasAttribute('href') ? (element as HTMLAnchorElement) : null;
  const written = element.getAttribute('href') ?? element.getAttributeNS(XLINK, 'href');
  if (written === null || localName !== 'a' || element.namespaceURI !== SVG) return null;
  const anchor = element.ownerDocument.createElementNS(HTML, 'a') as HTMLAnchorElement;
  anchor.setAttribute('href', written);
  return anchor;
}

/** Where an element leads, or null if it is not a link. */
export function addressOf(element: Element): Address | null {
  const anchor = anchorFor(element);
  if (!anchor) return null;
  const { protocol } = anchor;
  return { href: protocol === ':' ? (anchor.getAttribute('href') ?? '') : anchor.href, protocol, anchor };
}

/** Returns the function that tells an address's type and side, as seen from the page at `page`. */
export function classifierFor(page: Location): (address: Address) => Pick<CollectedLink, 'type' | 'internal'> {
  const site = siteOf(page.hostname);
  const placeInPage = `${page.href.split('#', 1)[0]}#`;
  return ({ href, protocol, anchor }) => {
    const type = TYPES.get(protocol) ?? 'other';
    if (type !== 'web') return { type, internal: false };
    return { type: href.startsWith(placeInPage) ? 'fragment' : type, internal: siteOf(anchor.hostname) === site };
  };
}
