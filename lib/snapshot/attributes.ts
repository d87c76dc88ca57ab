// Rewrites a tag's attributes so that none runs a script or makes a request.
import { parseWebUrl, withoutFragment } from '~/lib/address/parse-url';
import { atOnce } from '~/lib/async/steps';
import { escapeAttribute } from '~/lib/text/html';
import { MARKS } from '~/types/snapshot-marks';
import type { CssWriter } from './css';
import { mapOutput, type Output } from './output';
import type { PictureWriter } from './pictures';
import type { StartTag } from './tokens';

const DROPPED =
  /^(on.+|src|srcset|srcdoc|data|ping|action|formaction|manifest|attributionsrc|code|codebase|archive|nonce|autofocus|autoplay|sandbox|csp|xml:base|http-equiv|charset)$/;
const PLAIN_NAME = /^[a-z_][^\s"'<>/=]*$/;
const HOLDS_CSS = /^(style|fill|stroke|filter|mask|clip-path|cursor|marker(-\w+)?)$/;
const SCRIPT_ADDRESS = /^[\0- ]*(java|vb)script:/i;
/** Keeps a link's look, and leads nowhere. */
const NOWHERE = '#!';

/** One document that is being written: the page's own, or a frame's. */
export interface Place {
  css: CssWriter;
  pictures: PictureWriter;
  url: string;
  base: string;
  /** How many frames it is in. */
  depth: number;
  linkTo?(address: string): string | undefined;
}

function linkTarget(written: string, { url, base, linkTo }: Place): string {
  if (/^\s*(#|mailto:|tel:)/i.test(written)) return written.trim();
  const target = parseWebUrl(written, base);
  if (!target) return NOWHERE;
  const { hash, href } = target;
  return hash && withoutFragment(href) === withoutFragment(url) ? hash : (linkTo?.(href) ?? href);
}

function rewriteHref({ name }: StartTag, key: string, value: string, place: Place): [string, Output][] {
  if (name === 'image' || name === 'feimage')
    return [[key, value.startsWith('#') ? value : place.pictures.address(value, place.base)]];
  if (name !== 'a' && name !== 'area') return value.startsWith('#') ? [[key, value]] : [];
  const target = linkTarget(value, place);
  const rewritten: [string, Output][] = [[key, target]];
  if (target !== NOWHERE) rewritten.push([MARKS.writtenHref, value]);
  // The policy would leave an error in place of the frame.
  if (place.depth) rewritten.push(['target', '_blank']);
  return rewritten;
}

function sourcesOf(tag: StartTag, { pictures, base }: Place): Record<string, Output> {
  const { name, attributes } = tag;
  const src = attributes.get('src');
  if (name === 'input') return src ? { src: pictures.address(src, base) } : {};
  if (name !== 'img' && name !== 'source') return {};
  const isPlain = src && !/^\s*(data|blob):/i.test(src) && !SCRIPT_ADDRESS.test(src);
  // Lazy loaders hide `img:not([src])`. An empty one adds no candidate to a `srcset`.
  return {
    ...(name === 'img' && src !== undefined && { src: '' }),
    ...pictures.choose(tag, base),
    ...(isPlain && { [MARKS.writtenSrc]: src }),
  };
}

/** The start tag. `extra` holds attributes of our own. */
export function writeStartTag(tag: StartTag, place: Place, extra: Record<string, Output> = {}): Output[] {
  const kept: [string, Output][] = Object.entries({ ...sourcesOf(tag, place), ...extra });
  for (const [key, value] of tag.attributes) {
    if (key === 'href' || key === 'xlink:href') kept.push(...rewriteHref(tag, key, value, place));
    else if (key === 'target' && place.depth) continue;
    else if (DROPPED.test(key) || !PLAIN_NAME.test(key) || SCRIPT_ADDRESS.test(value)) continue;
    // An SVG animation can set a link's address, or a handler.
    else if (key === 'attributename' && /href|^\s*on/i.test(value)) continue;
    else if (key === 'poster' || key === 'background') kept.push([key, place.pictures.address(value, place.base)]);
    else if (HOLDS_CSS.test(key) && /url\(|image-set\(/i.test(value))
      kept.push([key, atOnce(place.css.rewrite(value, place.base, false))]);
    else kept.push([key, value]);
  }
  return [`<${tag.name}`, kept.map(([key, value]) => [` ${key}="`, mapOutput(value, escapeAttribute), '"']), '>'];
}
