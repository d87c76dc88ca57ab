// Pictures, players and drawings.
import { collapseSpaces } from '~/lib/text/spaces';
import { svgName } from '../../images/inline-svg';
import { noscriptImages } from '../../images/noscript';
import { pictureAddress, resolvePicture } from '../../images/picture-address';
import { plainRun, type InlineNode } from '../tree';
import { gapAround } from './layout';
import type { ElementRule, Parser } from './parser';

/** Markdown parsers refuse other `data:` pictures, and would print the whole address as text. */
const SHOWABLE_PICTURE = /^(https?:|blob:|data:image\/(png|gif|jpeg|webp);)/i;
const EMOJI = /^[\u{1f000}-\u{1faff}\u2190-\u2bff™©®\u200d\ufe0f]+$/u;
const LOWEST_FIGURE_PX = 100;
const PLAYER_ADDRESSES = ['data-src', 'data-lazy-src', 'src', 'data'];
const PLAYER_NAMES: Record<string, string> = { video: 'Video', audio: 'Audio' };

function place(element: Element, inline: InlineNode, { flow, style }: Parser): void {
  const gap = gapAround(element);
  flow.separate(gap, style);
  flow.add(inline);
  flow.separate(gap === 'block' ? gap : 'word', style);
}

/** Trackers and spacers say that they are a pixel or two across. */
function isTrackingPixel(element: Element): boolean {
  return ['width', 'height'].every((side) => /^[012](px)?$/.test(element.getAttribute(side) ?? ''));
}

function addPicture(element: Element, src: string, alt: string, parser: Parser): void {
  // A blurred placeholder and the picture over it resolve to the same file.
  const previous = parser.flow.lastInline;
  const title = parser.selection.pictureTitles.get(element) ?? '';
  if (previous?.kind === 'picture' && previous.src === src) {
    previous.alt ||= alt;
    previous.title ||= title;
  } else if (SHOWABLE_PICTURE.test(src)) {
    place(element, { kind: 'picture', src, alt, title, style: parser.style }, parser);
  }
}

function readPicture(element: Element, parser: Parser): boolean {
  const image = element as HTMLImageElement;
  const alt = collapseSpaces(image.getAttribute('alt') ?? '');
  const src = pictureAddress(image);
  const isBlank =
    src === image.src && (isTrackingPixel(image) || (src.startsWith('data:') && resolvePicture(image).awaitsScript));
  if (EMOJI.test(alt)) parser.flow.addText(alt, parser.style);
  else if (src && !isBlank) addPicture(image, src, alt, parser);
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

function readPlayer(player: Element, parser: Parser): boolean {
  parser.includeWhole(player);
  const address = playerAddress(player);
  if (!address || isTrackingPixel(player)) return true;
  const title = collapseSpaces(player.getAttribute('title') || player.getAttribute('aria-label') || '');
  const name = title || PLAYER_NAMES[player.localName] || address.hostname;
  place(player, { kind: 'player', href: address.href, name, style: { ...parser.style, href: null } }, parser);
  return true;
}

/** A `<noscript>` picture. One beside an `<img>` is read with that. */
function readNoscript(noscript: Element, parser: Parser): boolean {
  const neighbours = [noscript.previousElementSibling, noscript.nextElementSibling];
  if (neighbours.some((other) => other?.localName === 'img' || other?.querySelector('img'))) return true;
  parser.include(noscript);
  for (const image of noscriptImages(noscript)) {
    const src = resolvePicture(image, noscript.baseURI).sighting?.src;
    if (src && !isTrackingPixel(image))
      addPicture(noscript.parentElement ?? noscript, src, collapseSpaces(image.alt), parser);
  }
  return true;
}

/** Markdown can't show inline SVG, so its label is written instead. An icon or a logo is left out. */
function readSvg(svg: Element, parser: Parser): boolean {
  const text = svgName(svg);
  if (!text || svg.getBoundingClientRect().height < LOWEST_FIGURE_PX) return false;
  parser.includeWhole(svg);
  place(svg, plainRun(text, { ...parser.style, em: true }), parser);
  return true;
}

export const MEDIA_RULES: ElementRule[] = [
  { tags: ['img'], read: readPicture },
  { tags: ['svg'], read: readSvg },
  { tags: ['noscript'], evenIfHidden: true, read: readNoscript },
  { tags: ['iframe', 'video', 'audio', 'embed', 'object'], read: readPlayer },
];

/** Text within these is a drawing's labels, or a message for browsers that can't show them. */
export const FALLBACK_CONTENT: ElementRule = {
  tags: ['svg', 'canvas', 'map', 'iframe', 'video', 'audio', 'object', 'noembed', 'noframes'],
  read(element, parser) {
    parser.includeWhole(element);
    return true;
  },
};
