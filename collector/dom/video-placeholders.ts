// Click-to-load videos: a still or a consent note, which a script swaps for the player when it is pressed.
import { classOf } from './attributes';

const SOURCE_ATTRIBUTE =
  /^(video-?id|src|onclick)$|^data-(id$|.*(src|url|href|video|embed|iframe|player|youtube|yt|vimeo|content$|settings$))/;
const VIDEO_NAME = /video|player|embed|youtube|vimeo|(^|[^a-z])yt/i;
const VIDEO_ADDRESS = /[/.](embed|player|videos?|youtu\.?be|vimeo)[/.-]|\/watch\?v=|\.(mp4|webm|m3u8)(\?|$)/i;
const WATCH_PAGE = /\/watch\?v=|youtu\.be\/.|vimeo\.com\/\d/;
const CONSENT_NAME = /privacy|consent|cookie|gdpr/i;
const OTHER_FILE = /\.(jpe?g|png|gif|webp|avif|svg|js|json|css)(\?|$)/i;
const FRAME_SOURCE = /<iframe[^>]*\ssrc=["']([^"']+)/i;
const HOSTS = [
  { name: /youtube|ytimg|(^|[^a-z])yt/i, id: /^[\w-]{11}$/, address: 'https://www.youtube.com/watch?v=' },
  { name: /vimeo/i, id: /^\d{5,12}$/, address: 'https://vimeo.com/' },
  { name: /dailymotion/i, id: /^x\w{4,8}$/, address: 'https://www.dailymotion.com/video/' },
];
/** Room for a consent note. */
const LONGEST_TEXT = 500;

/** Some consent tools keep the player's markup in Base64, where a tag begins with "PG" or "PH". */
function decoded(value: string): string {
  return /^P[GH][\dA-Za-z+/]+={0,2}$/.test(value) && value.length % 4 === 0 ? atob(value) : value;
}

function addressIn(value: string, element: Element, name: string): string | undefined {
  const framed = FRAME_SOURCE.exec(decoded(value))?.[1]?.replaceAll('&amp;', '&');
  if (framed) return framed;
  if (/^(https?:)?\/\S+$/.test(value))
    return !OTHER_FILE.test(value) && (VIDEO_ADDRESS.test(value) || VIDEO_NAME.test(name)) ? value : undefined;
  // A click handler or a player's settings quote the address.
  const quoted = /['"](https?:[^'"]+)/.exec(value)?.[1]?.replaceAll('\\/', '/');
  if (quoted) return addressIn(quoted, element, '');
  const host = HOSTS.find(
    (one) => one.id.test(value) && one.name.test(`${name} ${element.querySelector('img')?.getAttribute('src')}`),
  );
  return host && host.address + value;
}

function isInert(element: Element): boolean {
  const tag = element.localName;
  return tag === 'template' || tag === 'noscript' || (tag === 'script' && element.matches('[type="text/template"]'));
}

function inertAddress(inert: Element | null, element: Element): string | undefined {
  const address = inert && isInert(inert) && addressIn(inert.innerHTML, element, '');
  // Tag managers keep a frame in a `<noscript>` too.
  return address && (inert.localName === 'template' || VIDEO_ADDRESS.test(address)) ? address : undefined;
}

const mayNameSource = (attribute: string): boolean => SOURCE_ATTRIBUTE.test(attribute);

function statedAddress(element: Element): string | undefined {
  const last = element.lastElementChild;
  const kept =
    last &&
    (inertAddress(element.firstElementChild, element) ??
      inertAddress(last.childElementCount === 1 ? last.firstElementChild : last, element));
  if (kept) return kept;
  for (const attribute of element.getAttributeNames().filter(mayNameSource)) {
    const name = `${element.localName} ${classOf(element)} ${attribute} ${element.getAttribute('data-provider')}`;
    const address = addressIn(element.getAttribute(attribute)?.trim() ?? '', element, name);
    if (address) return address;
  }
  const name = classOf(element);
  if (!CONSENT_NAME.test(name) || !VIDEO_NAME.test(name)) return undefined;
  // A consent note may offer to open the video on its own site.
  return Array.from(element.querySelectorAll('a'), ({ href }) => href).find((href) => WATCH_PAGE.test(href));
}

/** Custom elements may be placeholders too. */
export const PLACEHOLDER_TAGS = ['div', 'figure', 'button', 'a'];

/** The address of the video that this element is a placeholder for. */
export function placeholderVideo(element: Element): string | undefined {
  const tag = element.localName;
  // A link that leads somewhere is written as it is.
  if (
    !(PLACEHOLDER_TAGS.includes(tag) || tag.includes('-')) ||
    /^(?!#|javascript:)./.test(element.getAttribute('href') ?? '')
  )
    return undefined;
  const address = statedAddress(element);
  if (!address || element.querySelector('iframe, video, blockquote, pre')) return undefined;
  const isSmall =
    (element as HTMLElement).innerText.length < LONGEST_TEXT && element.querySelectorAll('img').length < 4;
  // A share button holds the address of this page.
  return isSmall && address !== location.href && address !== location.pathname ? address : undefined;
}
