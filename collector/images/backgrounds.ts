import parseValue, { type Node as ValueNode } from 'postcss-value-parser';
import type { PageElements } from '../dom/elements';
import type { PageRules } from '../dom/style-rules';
import { backgroundHosts } from './background-hosts';
import {
  absolute,
  occurrenceOf,
  parseSrcset,
  PICTURE_EXTENSION,
  unsized,
  type Candidate,
  type Occurrence,
} from './candidates';
import { isPreviewBackground } from './previews';

const PSEUDO_ELEMENTS = ['::before', '::after'];
const LAZY_ATTRIBUTES = [
  'bg',
  'bgset',
  'bg-src',
  'bg-image',
  'bg-multi',
  'lazy-bg',
  'background',
  'background-image',
  'lazy-background',
  'src',
  'image-src',
  'original',
].map((name) => `data-${name}`);
const HAS_LAZY_BACKGROUND = `:is(${LAZY_ATTRIBUTES.map((name) => `[${name}]`).join()}):not(img, source, video, audio, iframe, script)`;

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
function picturesIn(value: string, base: string): Occurrence[] {
  if (!value.includes('url(')) return [];
  return parseValue(value).nodes.flatMap((node) =>
    occurrenceOf(
      'background',
      candidatesIn(node.type === 'function' && node.value.endsWith('image-set') ? node.nodes : [node], base),
    ),
  );
}

function lazyPictures(element: Element): Occurrence[] {
  return LAZY_ATTRIBUTES.flatMap((name) => {
    const value = element.getAttribute(name) ?? '';
    if (value.includes('url(')) return picturesIn(value, element.baseURI);
    // The other names also stand for players, fragments of HTML, and another file of the `<img>` within.
    const isBackground = /bg|background/.test(name);
    if (!value || (!isBackground && element.querySelector('img'))) return [];
    const isPicture = PICTURE_EXTENSION.test(value.split(' ', 1)[0] ?? '') || (isBackground && value.includes('/'));
    return isPicture && !value.includes('{') ? occurrenceOf('background', parseSrcset(value, element.baseURI)) : [];
  });
}

function styledPictures(element: Element, withPseudo: boolean): Occurrence[] {
  const values = [getComputedStyle(element).backgroundImage];
  for (const pseudo of withPseudo ? PSEUDO_ELEMENTS : []) {
    const style = getComputedStyle(element, pseudo);
    // Without content, a pseudo-element doesn't exist.
    if (style.content !== 'none') values.push(style.content, style.backgroundImage);
  }
  return picturesIn(values.join(), element.baseURI).filter(({ src }) => !isPreviewBackground(element, src));
}

/** Makes a function that gives the pictures which CSS draws on an element and its pseudo-elements. */
export function backgroundFinder(
  rules: PageRules,
  { nested }: PageElements,
): (element: Element) => Occurrence[] | null {
  const { own, pseudo } = backgroundHosts(rules);
  const lazy = new Set(document.querySelectorAll(HAS_LAZY_BACKGROUND));

  return (element) => {
    // Shadow roots and frames have rules of their own.
    const isNested = nested.has(element);
    const isLazy = isNested ? element.matches(HAS_LAZY_BACKGROUND) : lazy.has(element);
    if (!(isLazy || isNested || (own?.has(element) ?? true)) || (element as SVGElement).ownerSVGElement) return null;
    const withPseudo = isNested || (pseudo?.has(element) ?? true);
    return [...styledPictures(element, withPseudo), ...(isLazy ? lazyPictures(element) : [])];
  };
}
