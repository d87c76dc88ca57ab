import { collapseSpaces } from '~/lib/text/spaces';
import { flatParent, forEachFlatChild, isElement, isText } from '../dom/flat-tree';
import { displayOf, isHidden } from '../dom/visibility';

/** Their text is code, a description, a fallback or a reading, whatever their style says. */
const NOT_TEXT = new Set(
  'script style noscript template title desc metadata defs symbol iframe video audio canvas select textarea rt rp'.split(
    ' ',
  ),
);
const IN_LINE = /^(inline|contents|ruby|math|none|$)/;
/** These fonts draw a word, such as `arrow_back`, as a picture. */
const LIGATURE_ICON = /(^|\s)material-(icons|symbols)/;
/** Soft hyphens, zero-width spaces, and the private characters of icon fonts. */
const UNREADABLE = /[\u00ad\u200b\ue000-\uf8ff]/g;
/** Anything but spaces, controls, joiners and marks of direction. Unicode's own classes are slow to compile. */
const READABLE = /[^\s\0-\x1f\x7f-\x9f\u061c\u200c-\u200f\u202a-\u202e\u2060-\u206f]/;

type Test = (element: Element) => boolean;

function tidy(text: string | null | undefined): string {
  const name = text ? collapseSpaces(text.replace(UNREADABLE, '')) : '';
  return READABLE.test(name) ? name : '';
}

function isEmpty(element: Element): boolean {
  return !element.firstChild && !element.shadowRoot && element.localName !== 'slot';
}

/** The root's own style is not asked about, so a hidden link keeps its text. */
function textWithin(root: Element, isLeftOut: Test): string {
  let text = '';
  function visit(node: Node): void {
    if (isText(node)) text += text ? node.data : node.data.trimStart();
    if (!isElement(node) || NOT_TEXT.has(node.localName)) return;
    // Styles are slow to ask for, and an icon before any text can't change the name.
    if ((!text && isEmpty(node)) || isLeftOut(node)) return;
    const isApart = node.localName === 'br' || !IN_LINE.test(displayOf(node));
    if (isApart && text) text += ' ';
    forEachFlatChild(node, visit);
    if (isApart && text) text += ' ';
  }
  forEachFlatChild(root, visit);
  return tidy(text);
}

function isUnseen(element: Element): boolean {
  return isHidden(element) || LIGATURE_ICON.test(element.getAttribute('class') ?? '');
}

function withDescendants(root: Element, isLeftOut: Test): Element[] {
  const elements = [root];
  function visit(node: Node): void {
    // An SVG title is never drawn, yet names what is.
    if (!isElement(node) || (node.localName !== 'title' && isLeftOut(node))) return;
    elements.push(node);
    forEachFlatChild(node, visit);
  }
  forEachFlatChild(root, visit);
  return elements;
}

function firstName(elements: Element[], read: (element: Element) => string | null | undefined): string {
  for (const element of elements) {
    const name = tidy(read(element));
    if (name) return name;
  }
  return '';
}

/** Ids are looked up in the element's own document or shadow root. */
function elementById(near: Element, id: string): Element | null {
  return (near.getRootNode() as Document | ShadowRoot).getElementById(id);
}

function svgTitle(element: Element): string | null | undefined {
  if (element.localName === 'title') return element.textContent;
  const reference = element.localName === 'use' ? (element as SVGUseElement).href?.baseVal : '';
  return reference?.[0] === '#' ? elementById(element, reference.slice(1))?.querySelector('title')?.textContent : null;
}

/** The name that attributes and pictures give an element without text. */
function labelOf(root: Element, isLeftOut: Test): string {
  const own = tidy(root.getAttribute('aria-label'));
  if (own) return own;
  const parts = withDescendants(root, isLeftOut);
  return (
    firstName(parts, (part) => (part.localName === 'a' ? null : part.getAttribute('alt'))) ||
    firstName(parts, (part) => part.getAttribute('aria-label')) ||
    firstName(parts, svgTitle) ||
    firstName(parts, (part) => part.getAttribute('title'))
  );
}

export function labelledBy(element: Element): string {
  const ids = element.getAttribute('aria-labelledby')?.match(/\S+/g) ?? [];
  const labels = ids.flatMap((id) => elementById(element, id) ?? []);
  return tidy(labels.map((label) => textWithin(label, isUnseen) || labelOf(label, isHidden)).join(' '));
}

/** The link's visible text, else its label, picture or title. */
export function nameOf(link: Element): string {
  return textWithin(link, isUnseen) || labelledBy(link) || labelOf(link, isHidden);
}

function isInHiddenPart(element: Element | null): boolean {
  return element !== null && (isHidden(element) || isInHiddenPart(flatParent(element)));
}

function isUnspoken(element: Element): boolean {
  const { display, visibility } = getComputedStyle(element);
  return display === 'none' || visibility !== 'visible';
}

/**
 * For an address that no occurrence names: what only a screen reader gets of the link. A closed menu may hide its
 * links' parts one by one, so there they all count.
 */
export function unseenNameOf(link: Element): string {
  const isLeftOut = isInHiddenPart(link) ? (): boolean => false : isUnspoken;
  return textWithin(link, isLeftOut) || labelOf(link, isLeftOut);
}
