// Pictures, players and drawings.
import { collapseSpaces } from '~/lib/text/spaces';
import { svgName } from '../../images/inline-svg';
import { noscriptImages } from '../../images/noscript';
import { pictureAddress, resolvePicture } from '../../images/picture-address';
import { plainRun, type Inline } from '../tree';
import type { Kind } from './kind';
import { gapAround } from './layout';
import type { Reader } from './reader';

/** Markdown parsers refuse other `data:` pictures, and would print the whole address as text. */
const SHOWABLE_PICTURE = /^(https?:|blob:|data:image\/(png|gif|jpeg|webp);)/i;
const EMOJI = /^[\u{1f000}-\u{1faff}\u2190-\u2bff™©®\u200d\ufe0f]+$/u;
const LOWEST_FIGURE_PX = 100;
const PLAYER_ADDRESSES = ['data-src', 'data-lazy-src', 'src', 'data'];
const PLAYER_NAMES: Record<string, string> = { video: 'Video', audio: 'Audio' };

function place(element: Element, inline: Inline, { flow, style }: Reader): void {
  const gap = gapAround(element);
  flow.separate(gap, style);
  flow.add(inline);
  flow.separate(gap === 'block' ? gap : 'word', style);
}

/** Trackers and spacers say that they are a pixel or two across. */
function isSpeck(element: Element): boolean {
  return ['width', 'height'].every((side) => /^[012](px)?$/.test(element.getAttribute(side) ?? ''));
}

function addPicture(element: Element, src: string, alt: string, reader: Reader): void {
  // A preview and the picture that fades in over it stand for one file.
  const previous = reader.flow.lastInline;
  const title = reader.selection.pictureTitles.get(element) ?? '';
  if (previous?.kind === 'picture' && previous.src === src) {
    previous.alt ||= alt;
    previous.title ||= title;
  } else if (SHOWABLE_PICTURE.test(src)) {
    place(element, { kind: 'picture', src, alt, title, style: reader.style }, reader);
  }
}

function readPicture(element: Element, reader: Reader): boolean {
  const image = element as HTMLImageElement;
  const alt = collapseSpaces(image.getAttribute('alt') ?? '');
  const src = pictureAddress(image);
  const isBlank =
    src === image.src && (isSpeck(image) || (src.startsWith('data:') && resolvePicture(image).awaitsScript));
  if (EMOJI.test(alt)) reader.flow.addText(alt, reader.style);
  else if (src && !isBlank) addPicture(image, src, alt, reader);
  return true;
}

function playerAddress(player: Element): URL | null {
  for (const source of [player, ...player.querySelectorAll('source, embed')]) {
    for (const name of PLAYER_ADDRESSES) {
      const written = source.getAttribute(name)?.trim();
      try {
        const address = written ? new URL(written, source.baseURI) : null;
        if (address?.protocol.startsWith('http')) return address;
      } catch {
        // Another attribute may hold an address.
      }
    }
  }
  return null;
}

function readPlayer(player: Element, reader: Reader): boolean {
  reader.includeWhole(player);
  const address = playerAddress(player);
  if (!address || isSpeck(player)) return true;
  const title = collapseSpaces(player.getAttribute('title') || player.getAttribute('aria-label') || '');
  const name = title || PLAYER_NAMES[player.localName] || address.hostname;
  place(player, { kind: 'player', href: address.href, name, style: { ...reader.style, href: null } }, reader);
  return true;
}

/** A picture that only a script would have added. One beside an `<img>` is read with that. */
function readFallback(noscript: Element, reader: Reader): boolean {
  const neighbours = [noscript.previousElementSibling, noscript.nextElementSibling];
  if (neighbours.some((other) => other?.localName === 'img' || other?.querySelector('img'))) return true;
  reader.include(noscript);
  for (const image of noscriptImages(noscript)) {
    const src = resolvePicture(image, noscript.baseURI).sighting?.src;
    if (src && !isSpeck(image)) addPicture(noscript.parentElement ?? noscript, src, collapseSpaces(image.alt), reader);
  }
  return true;
}

/** Markdown can't show a drawing, so its label stands for it. An icon or a logo is left out. */
function readDrawing(svg: Element, reader: Reader): boolean {
  const text = svgName(svg);
  if (!text || svg.getBoundingClientRect().height < LOWEST_FIGURE_PX) return false;
  reader.includeWhole(svg);
  place(svg, plainRun(text, { ...reader.style, em: true }), reader);
  return true;
}

export const MEDIA_KINDS: Kind[] = [
  { tags: ['img'], read: readPicture },
  { tags: ['svg'], read: readDrawing },
  { tags: ['noscript'], evenIfHidden: true, read: readFallback },
  { tags: ['iframe', 'video', 'audio', 'embed', 'object'], read: readPlayer },
];

/** Text within these is a drawing's labels, or a message for browsers that can't show them. */
export const UNREAD_CONTENT: Kind = {
  tags: ['svg', 'canvas', 'map', 'iframe', 'video', 'audio', 'object', 'noembed', 'noframes'],
  read(element, reader) {
    reader.includeWhole(element);
    return true;
  },
};
