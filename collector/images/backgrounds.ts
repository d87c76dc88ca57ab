import parseValue, { type Node as ValueNode } from 'postcss-value-parser';
import { forEachRule } from '../dom/style-rules';
import {
  absolute,
  largest,
  parseSrcset,
  PICTURE_EXTENSION,
  unsized,
  type Candidate,
  type Sighting,
} from './candidates';

const PSEUDO_ELEMENTS = ['::before', '::after'];
const PSEUDO_IN_SELECTOR = /::?(before|after)\b/g;
const LAZY_ATTRIBUTES = [
  'bg',
  'bgset',
  'bg-src',
  'bg-image',
  'background',
  'background-image',
  'lazy-background',
  'src',
].map((name) => `data-${name}`);
const HAS_LAZY_BACKGROUND = `:is(${LAZY_ATTRIBUTES.map((name) => `[${name}]`).join()}):not(img, source, video, audio, iframe, script)`;

function sightingOf(candidates: Candidate[]): Sighting[] {
  const best = largest(candidates);
  return best ? [{ src: best.src, kind: 'background', variants: candidates.length > 1 ? candidates : [] }] : [];
}

function candidatesIn(nodes: ValueNode[], base: string): Candidate[] {
  const candidates: Candidate[] = [];
  for (const node of nodes) {
    const written = node.type === 'function' && node.value === 'url' ? node.nodes[0]?.value : undefined;
    const src = absolute(written?.replace(/\\(["'\\])/g, '$1'), base);
    if (src) candidates.push(unsized(src));
    const last = candidates.at(-1);
    if (last && node.type === 'word' && /^[\d.]+(x|dppx)$/.test(node.value)) last.density = parseFloat(node.value);
  }
  return candidates;
}

/** One picture for each layer of a CSS value, an `image-set()` being one layer. */
function picturesIn(value: string, base: string): Sighting[] {
  if (!value.includes('url(')) return [];
  return parseValue(value).nodes.flatMap((node) =>
    sightingOf(candidatesIn(node.type === 'function' && node.value.endsWith('image-set') ? node.nodes : [node], base)),
  );
}

function lazyPictures(element: Element): Sighting[] {
  return LAZY_ATTRIBUTES.flatMap((name) => {
    const value = element.getAttribute(name) ?? '';
    if (value.includes('url(')) return picturesIn(value, element.baseURI);
    // `data-src` also names players and fragments of HTML.
    const isPicture =
      PICTURE_EXTENSION.test(value.split(' ', 1)[0] ?? '') || (name !== 'data-src' && value.includes('/'));
    return isPicture && !value.includes('{') ? sightingOf(parseSrcset(value, element.baseURI)) : [];
  });
}

/** Asking for a pseudo-element's style is slow, so the rules say whom to ask. Null if they can't all be read. */
function pseudoPictureHosts(): Set<Element> | null {
  const selectors: string[] = [];
  const unread = forEachRule((rule) => {
    const { selectorText, style } = rule as Partial<CSSStyleRule>;
    if (!selectorText?.match(PSEUDO_IN_SELECTOR) || !/url\(|var\(|inherit/.test(style?.cssText ?? '')) return;
    selectors.push(selectorText.includes('&') ? '*' : selectorText.replace(PSEUDO_IN_SELECTOR, ':is(*)'));
  });
  try {
    return unread.length ? null : new Set(selectors.length ? document.querySelectorAll(selectors.join()) : []);
  } catch {
    return null;
  }
}

/** Makes a function that gives the pictures which CSS draws on an element and its pseudo-elements. */
export function backgroundFinder(): (element: Element) => Sighting[] {
  const hosts = pseudoPictureHosts();

  return (element) => {
    const { backgroundImage } = getComputedStyle(element);
    const found = backgroundImage === 'none' ? [] : picturesIn(backgroundImage, element.baseURI);
    if (element.matches(HAS_LAZY_BACKGROUND)) found.push(...lazyPictures(element));
    if (hosts && !hosts.has(element) && element.getRootNode() === document) return found;
    for (const pseudo of PSEUDO_ELEMENTS) {
      const style = getComputedStyle(element, pseudo);
      // Without content, a pseudo-element doesn't exist.
      if (style.content !== 'none')
        found.push(...picturesIn(`${style.content}, ${style.backgroundImage}`, element.baseURI));
    }
    return found;
  };
}
