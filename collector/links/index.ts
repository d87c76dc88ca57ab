import { collapseSpaces } from '~/lib/text/spaces';
import type { CollectedLink } from '~/types/link';

const TYPES: Record<string, CollectedLink['type']> = {
  'http:': 'web',
  'https:': 'web',
  'mailto:': 'mailto',
  'tel:': 'tel',
  'javascript:': 'javascript',
};

export function listLinks(elements: Element[], inArticle: (element: Element) => boolean): CollectedLink[] {
  const site = (host: string): string => host.replace(/^www\./, '');
  const links = new Map<string, CollectedLink>();
  for (const element of elements) {
    if (!(element instanceof HTMLAnchorElement) || !element.hasAttribute('href')) continue;
    const { href, protocol, hostname } = element;
    const type = TYPES[protocol] ?? 'other';
    const internal = type === 'web' && site(hostname) === site(location.hostname);
    const link = links.get(href) ?? {
      href,
      text: '',
      internal,
      type,
      rel: element.rel || null,
      count: 0,
      inArticle: false,
    };
    link.text ||= collapseSpaces(element.textContent ?? '');
    link.inArticle ||= inArticle(element);
    link.count++;
    links.set(href, link);
  }
  return [...links.values()];
}
