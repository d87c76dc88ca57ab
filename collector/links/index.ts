import type { CollectedLink } from '~/types/link';
import { isHiddenFromScreenReaders } from '../dom/accessibility';
import { addressOf, classifierFor } from './address';
import { mostTelling, type LinkName } from './display-text';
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

/** An address with its occurrences. */
interface Occurrences {
  link: CollectedLink;
  named: LinkName[];
  unnamed: Element[];
}

/** The names that links to different pages have in common. */
function sharedNames(all: Occurrences[]): Set<string> {
  const pages = new Map<string, string | undefined>();
  const shared = new Set<string>();
  for (const { link, named } of all) {
    const [page] = link.href.split('#', 1);
    for (const { text } of named) {
      if ((pages.get(text) ?? page) !== page) shared.add(text);
      pages.set(text, page);
    }
  }
  return shared;
}

/** One item for each address that the elements link to, in order of first appearance. */
export function listLinks(elements: Element[], inArticle: (element: Element) => boolean): CollectedLink[] {
  const classify = classifierFor(location);
  const drawnAs = drawnElementFinder(elements);
  const byAddress = new Map<string, Occurrences>();

  for (const element of elements) {
    const address = addressOf(element);
    if (!address) continue;
    const { href } = address;
    let occurrences = byAddress.get(href);
    if (!occurrences) {
      const { type, internal } = classify(address);
      const link = {
        href,
        text: '',
        texts: [],
        displayText: null,
        nameMissing: false,
        type,
        internal,
        rel: null,
        count: 0,
        inArticle: false,
      };
      byAddress.set(href, (occurrences = { link, named: [], unnamed: [] }));
    }
    const { link, named, unnamed } = occurrences;
    link.count++;
    link.rel = joinRel(link.rel, element.getAttribute('rel'));
    link.inArticle ||= inArticle(drawnAs(element));
    const text = nameOf(element);
    if (text) named.push({ text, element });
    else unnamed.push(element);
  }

  const all = [...byAddress.values()];
  const shared = sharedNames(all.filter(({ named }) => named.length > 1));
  return all.map(({ link, named, unnamed }) => {
    const unseen = unnamed.map((element) => ({ text: unseenNameOf(element), element }));
    const names = named.length ? named : unseen.filter(({ text }) => text);
    link.texts = [...new Set(names.map(({ text }) => text))];
    link.text = link.texts[0] ?? '';
    if (link.texts.length > 1) link.displayText = mostTelling(names, shared);
    link.nameMissing = unseen.some(({ text, element }) => !text && !isHiddenFromScreenReaders(drawnAs(element)));
    return link;
  });
}
