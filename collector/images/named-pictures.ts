// Elements that name one picture in one attribute.
import type { CollectedImage } from '~/types/image';
import { absolute, PICTURE_EXTENSION, type Occurrence } from './candidates';

interface Naming {
  kind: CollectedImage['kind'];
  attributes: string[];
  /** For elements that also name other things. */
  accepts?(element: Element, src: string): boolean;
}

export const embedsPicture = (element: Element, src: string): boolean =>
  element.getAttribute('type')?.toLowerCase().startsWith('image/') ??
  (PICTURE_EXTENSION.test(src) || src.startsWith('data:image/'));

const IN_BODY = new Map<string, Naming>([
  ['input', { kind: 'img', attributes: ['src'], accepts: (input) => (input as HTMLInputElement).type === 'image' }],
  ['image', { kind: 'img', attributes: ['href', 'xlink:href'] }],
  ['object', { kind: 'img', attributes: ['data'], accepts: embedsPicture }],
  ['embed', { kind: 'img', attributes: ['src'], accepts: embedsPicture }],
  ['video', { kind: 'poster', attributes: ['data-poster', 'poster'] }],
]);

const SOCIAL_NAMES = ['og:image', 'og:image:url', 'og:image:secure_url', 'twitter:image', 'twitter:image:src'];
const ICON =
  'link:is([rel~="icon" i], [rel*="apple-touch-icon" i], [rel~="mask-icon" i]), meta[name="msapplication-TileImage" i]';
const metaNamed = (name: string): string => `meta:is([property="${name}" i], [name="${name}" i])`;
const SOCIAL = `link[rel~="image_src" i], ${SOCIAL_NAMES.map(metaNamed).join()}`;

function namedBy(element: Element, { kind, attributes, accepts }: Naming): Occurrence[] {
  const src = attributes.map((name) => absolute(element.getAttribute(name), element.baseURI)).find(Boolean);
  return src && (accepts?.(element, src) ?? true) ? [{ src, kind, alt: element.getAttribute('alt') }] : [];
}

export function namedPicture(element: Element, localName: string): Occurrence[] | null {
  const naming = IN_BODY.get(localName);
  return naming ? namedBy(element, naming) : null;
}

/** A card's alt tag describes the picture tag before it. If the card has one picture, it may also come first. */
function socialAlts(): Map<string | null, string> {
  const alts = new Map<string | null, string>();
  for (const card of ['twitter', 'og']) {
    const isAlt = metaNamed(`${card}:image:alt`);
    const pictures = SOCIAL_NAMES.filter((name) => name.startsWith(card)).map(metaNamed);
    const groups: { addresses: (string | null)[]; alt?: string }[] = [{ addresses: [] }];
    for (const tag of document.querySelectorAll<HTMLMetaElement>([isAlt, ...pictures].join())) {
      const group = groups.at(-1) as (typeof groups)[number];
      const src = absolute(tag.content, tag.baseURI);
      const isSamePicture = group.addresses.includes(src) || tag.matches(metaNamed('og:image:secure_url'));
      if (tag.matches(isAlt)) group.alt = tag.content.trim();
      else if (isSamePicture || !group.addresses.length) group.addresses.push(src);
      else groups.push({ addresses: [src] });
    }
    for (const { addresses, alt } of groups) if (alt) addresses.forEach((src) => alts.set(src, alt));
  }
  return alts;
}

/** Icons and social pictures, in the page's order. */
export function headPictures(): Occurrence[] {
  const alts = socialAlts();
  return (
    [...document.querySelectorAll(`${ICON}, ${SOCIAL}`)]
      .flatMap((tag) => namedBy(tag, { kind: tag.matches(ICON) ? 'icon' : 'social', attributes: ['href', 'content'] }))
      // `data:,` is how pages say that they have no icon.
      .filter(({ src }) => !/^data:[^,]*,=?$/.test(src))
      .map((occurrence) => ({ ...occurrence, alt: alts.get(occurrence.src) }))
  );
}
