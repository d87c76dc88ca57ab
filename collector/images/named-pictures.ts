// Elements that name one picture in one attribute.
import type { CollectedImage } from '~/types/image';
import { absolute, PICTURE_EXTENSION, type Sighting } from './candidates';

interface Naming {
  kind: CollectedImage['kind'];
  attributes: string[];
  /** For elements that also name other things. */
  accepts?(element: Element, src: string): boolean;
}

const embedsPicture = (element: Element, src: string): boolean =>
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
const SOCIAL = `link[rel~="image_src" i], ${SOCIAL_NAMES.map((name) => `meta:is([property="${name}" i], [name="${name}" i])`).join()}`;

function sight(element: Element, { kind, attributes, accepts }: Naming): Sighting[] {
  const src = attributes.map((name) => absolute(element.getAttribute(name), element.baseURI)).find(Boolean);
  return src && (accepts?.(element, src) ?? true) ? [{ src, kind, alt: element.getAttribute('alt') }] : [];
}

export function namedPicture(element: Element, localName: string): Sighting[] | null {
  const naming = IN_BODY.get(localName);
  return naming ? sight(element, naming) : null;
}

/** Icons and social pictures, in the page's order. */
export function headPictures(): Sighting[] {
  return (
    [...document.querySelectorAll(`${ICON}, ${SOCIAL}`)]
      .flatMap((tag) => sight(tag, { kind: tag.matches(ICON) ? 'icon' : 'social', attributes: ['href', 'content'] }))
      // `data:,` is how pages say that they have no icon.
      .filter(({ src }) => !/^data:[^,]*,=?$/.test(src))
  );
}
