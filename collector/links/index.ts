import type { CollectedLink } from '~/types/link';
import { addressOf, classifierFor } from './address';
import { nameOf, unseenNameOf } from './name';

function joinRel(known: string | null, added: string | null): string | null {
  if (!added || added === known) return known;
  const words = new Set(`${known ?? ''} ${added}`.toLowerCase().match(/\S+/g));
  return [...words].join(' ') || null;
}

/** Returns the function that finds what is drawn for a link: for an image map's area, that is the map's picture. */
function drawnElementFinder(elements: Element[]): (link: Element) => Element {
  let pictures: Map<string | null, Element> | undefined;
  return (link) => {
    const map = link.localName === 'area' ? link.closest('map') : null;
    if (!map) return link;
    pictures ??= new Map(
      elements.filter(({ localName }) => localName === 'img').map((image) => [image.getAttribute('usemap'), image]),
    );
    return pictures.get(`#${map.name || map.id}`) ?? link;
  };
}

/** One item for each address that the elements link to, in order of first appearance. */
export function listLinks(elements: Element[], inArticle: (element: Element) => boolean): CollectedLink[] {
  const classify = classifierFor(location);
  const drawnAs = drawnElementFinder(elements);
  const links = new Map<string, CollectedLink>();
  const nameless: [CollectedLink, Element][] = [];

  for (const element of elements) {
    const address = addressOf(element);
    if (!address) continue;
    const { href } = address;
    let link = links.get(href);
    if (!link) {
      link = { href, text: '', ...classify(address), rel: null, count: 0, inArticle: false };
      links.set(href, link);
    }
    link.count++;
    link.rel = joinRel(link.rel, element.getAttribute('rel'));
    link.inArticle ||= inArticle(drawnAs(element));
    link.text ||= nameOf(element);
    if (!link.text) nameless.push([link, element]);
  }

  for (const [link, element] of nameless) link.text ||= unseenNameOf(element);
  return [...links.values()];
}
