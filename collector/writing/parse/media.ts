// Pictures, players and drawings.
import { collapseSpaces } from '~/lib/text/spaces';
import { frameBody } from '../../dom/frames';
import { PLACEHOLDER_TAGS, placeholderVideo } from '../../dom/video-placeholders';
import { svgName } from '../../images/inline-svg';
import { embedsPicture } from '../../images/named-pictures';
import { noscriptImages } from '../../images/noscript';
import { pictureAddress, resolvePicture } from '../../images/picture-address';
import { plainRun, type InlineNode } from '../tree';
import { CUSTOM_ELEMENT } from './element-rules';
import { gapAround } from './layout';
import type { ElementRule, Parser } from './parser';

/** Markdown parsers refuse other `data:` pictures, and would print the whole address as text. */
const SHOWABLE_PICTURE = /^(https?:|blob:|data:image\/(png|gif|jpeg|webp);)/i;
const EMOJI = /^[\u{1f000}-\u{1faff}\u2190-\u2bff™©®\u200d\ufe0f]+$/u;
const LOWEST_FIGURE_PX = 100;
const PLAYER_ADDRESSES = ['data-src', 'data-lazy-src', 'src', 'data'];
/** Consent tools move a frame's address to an attribute of their own. */
const MOVED_ADDRESS = /src|^data-.*(url|href)/;
const PLAYER_TITLES = ['title', 'data-title', 'videotitle', 'aria-label', 'playlabel'];
const PLAYER_NAMES: Record<string, string> = { video: 'Video', audio: 'Audio' };

function place(element: Element, inline: InlineNode, { flow, style }: Parser): void {
  const gap = gapAround(element);
  flow.separate(gap, style);
  flow.add(inline);
  flow.separate(gap === 'block' ? gap : 'word', style);
}

/** Tracking pixels and spacers state a width or a height of a pixel or two. Responsive pictures may state one of 0. */
function isSpacer(element: Element): boolean {
  const sides = ['width', 'height'].map((side) => /^([012])(px)?$/.exec(element.getAttribute(side) ?? '')?.[1]);
  return sides.every(Boolean) || sides.some(Number);
}

/** A spacer may also be a one-pixel file that is stretched to size. */
function isBlank(image: HTMLImageElement): boolean {
  const isOnePixel = image.naturalWidth === 1 && image.naturalHeight === 1;
  return isSpacer(image) || isOnePixel || (image.src.startsWith('data:') && resolvePicture(image).awaitsScript);
}

function addPicture(element: Element, src: string, alt: string, parser: Parser): void {
  // A blurred placeholder and the picture over it resolve to the same file.
  const previous = parser.flow.lastInline;
  if (previous?.kind === 'picture' && previous.src === src) {
    previous.alt ||= alt;
  } else if (SHOWABLE_PICTURE.test(src)) {
    place(element, { kind: 'picture', src, alt, style: parser.style }, parser);
  }
}

function readPicture(element: Element, parser: Parser): boolean {
  const image = element as HTMLImageElement;
  const alt = collapseSpaces(image.getAttribute('alt') ?? '');
  const src = pictureAddress(image);
  if (EMOJI.test(alt)) parser.flow.addText(alt, parser.style);
  else if (src && !(src === image.src && isBlank(image))) addPicture(image, src, alt, parser);
  return true;
}

function webAddress(written: string | null | undefined, element: Element): URL | null {
  try {
    const address = written?.trim() ? new URL(written, element.baseURI) : null;
    return address?.protocol.startsWith('http') ? address : null;
  } catch {
    return null;
  }
}

function addPlayer(player: Element, address: URL, title: string | null | undefined, parser: Parser): void {
  const name = collapseSpaces(title ?? '') || PLAYER_NAMES[player.localName] || address.hostname;
  place(player, { kind: 'player', href: address.href, name, style: { ...parser.style, href: null } }, parser);
}

const titleOf = (player: Element): string | null | undefined =>
  PLAYER_TITLES.map((name) => player.getAttribute(name)).find(Boolean);

function readPlayer(player: Element, parser: Parser): boolean {
  parser.includeWhole(player);
  const moved = player.getAttributeNames().filter((name) => MOVED_ADDRESS.test(name) && name !== 'srcdoc');
  const attributes = [...PLAYER_ADDRESSES, ...(player.localName === 'iframe' ? moved : [])];
  const address = [player, ...player.querySelectorAll('source, embed')]
    .flatMap((source) => attributes.map((name) => webAddress(source.getAttribute(name), source)))
    .find(Boolean);
  if (!address || isSpacer(player)) return true;
  if (player.matches('object, embed') && embedsPicture(player, address.href)) {
    addPicture(player, address.href, collapseSpaces(titleOf(player) ?? ''), parser);
  } else {
    addPlayer(player, address, titleOf(player), parser);
  }
  return true;
}

/** A click-to-load video gives its still, a link and its caption. Its play button and consent note are left out. */
function readVideoPlaceholder(element: Element, parser: Parser): boolean {
  const address = webAddress(placeholderVideo(element), element);
  if (!address) return false;
  const [still, caption] = [element.querySelector('img'), element.querySelector('figcaption')];
  parser.flow.finish();
  if (still) parser.read(still);
  parser.flow.finish();
  addPlayer(element, address, titleOf(element) || still?.alt, parser);
  if (caption) parser.read(caption);
  return true;
}

function readFrame(frame: Element, parser: Parser): boolean {
  const body = frameBody(frame);
  if (body) parser.read(body);
  return !!body;
}

/** A `<noscript>` picture. One beside an `<img>` is read with that. */
function readNoscript(noscript: Element, parser: Parser): boolean {
  const neighbours = [noscript.previousElementSibling, noscript.nextElementSibling];
  if (neighbours.some((other) => other?.localName === 'img' || other?.querySelector('img'))) return true;
  parser.include(noscript);
  for (const image of noscriptImages(noscript)) {
    const src = resolvePicture(image, noscript.baseURI).occurrence?.src;
    if (src && !isSpacer(image)) addPicture(noscript.parentElement ?? noscript, src, collapseSpaces(image.alt), parser);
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

export const VIDEO_PLACEHOLDERS: ElementRule = {
  tags: [...PLACEHOLDER_TAGS, CUSTOM_ELEMENT],
  read: readVideoPlaceholder,
};

export const FRAMES: ElementRule = { tags: ['iframe'], read: readFrame };

/** Text within these is a drawing's labels, or a message for browsers that can't show them. */
export const FALLBACK_CONTENT: ElementRule = {
  tags: ['svg', 'canvas', 'map', 'iframe', 'video', 'audio', 'object', 'noembed', 'noframes'],
  read(element, parser) {
    parser.includeWhole(element);
    return true;
  },
};
