import { remembered } from '../remembered';
import { BLOCK_TAGS } from './block-tags';
import { flatParent } from './flat-tree';
import { isFolded } from './folded';
import { forgetPanels } from './panels';

const NEVER_READ = new Set([
  'script',
  'style',
  'noscript',
  'template',
  'head',
  'title',
  'meta',
  'link',
  'datalist',
  'noframes',
]);
/** Known by name too, for when the stylesheet that hides them did not load. */
const SCREEN_READER_CLASS =
  /(^|\s)(sr-only|(u-)?visually-?hidden|screen-reader-text|show-for-sr|element-invisible)(\s|$)/i;
/** Animation libraries hide content until it is scrolled to. */
const AWAITS_SCROLL_CLASS = /(^|\s)(wow|elementor-invisible)(\s|$)|animat|reveal|fade-?(in|up)/i;
/** A looping slide show repeats its first and last slides at the other end. */
const CLONE_CLASS = /(^|\s)(cloned|\S+-cloned|(\S*slide\S*|bx)-(clone|duplicate))(\s|$)/;
const FAR_OFF_SCREEN_PX = -900;

const isHidingClass = remembered(
  (name: string) => SCREEN_READER_CLASS.test(name) || (/clone|duplicate/.test(name) && CLONE_CLASS.test(name)),
);

/** The computed display of each element asked about, or `none` for one that is hidden in any way. */
const displays = new Map<Element, string>();
const fixed = new Set<Element>();

/** Call it before each reading of a page, which may have changed since the last. */
export function forgetVisibility(): void {
  displays.clear();
  fixed.clear();
  forgetPanels();
}

/** Counts a hidden element as shown, until the page is next read. */
export function countAsShown(element: Element): void {
  displays.set(element, 'block');
}

function isClippedAway(style: CSSStyleDeclaration): boolean {
  if (/^rect\(([01]px,? ?){4}\)$/.test(style.clip) || /^inset\((50|100)%\)$/.test(style.clipPath)) return true;
  if (parseFloat(style.left) < FAR_OFF_SCREEN_PX && parseFloat(style.left) + parseFloat(style.width) < 0) return true;
  if (parseFloat(style.top) < FAR_OFF_SCREEN_PX && parseFloat(style.top) + parseFloat(style.height) < 0) return true;
  return style.overflow === 'hidden' && parseFloat(style.width) <= 1 && parseFloat(style.height) <= 1;
}

/** Whether a positioned element waits, transparent or shrunk to nothing, for the pointer to reach a word. */
function isTooltip(element: Element, style: CSSStyleDeclaration): boolean {
  if (element.getAttribute('role') === 'tooltip') return true;
  const isUnseen =
    style.opacity === '0' ||
    style.scale === '0' ||
    style.maxHeight === '0px' ||
    style.transform.startsWith('matrix(0, 0, 0, 0');
  const parent = isUnseen && flatParent(element);
  if (!parent || !element.textContent?.trim()) return false;
  return !BLOCK_TAGS.has(element.localName) || getComputedStyle(parent).display.startsWith('inline');
}

/** Visibility is inherited, so only the element that turns it off counts. */
function turnsInvisible(element: Element, className: string): boolean {
  const parent = flatParent(element);
  return !!parent && getComputedStyle(parent).visibility === 'visible' && !AWAITS_SCROLL_CLASS.test(className);
}

function readDisplay(element: Element): string {
  const tag = element.localName;
  if (NEVER_READ.has(tag)) return 'none';
  // Pages hide their whole body until a script is ready, and that script may never come.
  if (tag === 'body' || tag === 'html' || tag === 'frame') return 'block';
  const style = getComputedStyle(element);
  const { display } = style;
  // An element parsed apart from the page has no styles.
  if (!display) return element.hasAttribute('hidden') ? 'none' : BLOCK_TAGS.has(tag) ? 'block' : 'inline';
  if (display === 'none') return isFolded(element) ? 'block' : 'none';
  const className = element.getAttribute('class') ?? '';
  if (className && isHidingClass(className)) return 'none';
  if (style.visibility !== 'visible' && turnsInvisible(element, className) && !isFolded(element)) return 'none';
  // A positioned element is never inline, which saves a question to the browser.
  const position = display === 'inline' ? 'static' : style.position;
  if (position === 'fixed') fixed.add(element);
  else if (position !== 'absolute')
    return display === 'inline-block' && style.opacity === '0' && isClippedAway(style) ? 'none' : display;
  return isTooltip(element, style) || (position === 'absolute' && isClippedAway(style)) ? 'none' : display;
}

/** The element's computed `display`, remembered: `none` if it is hidden, and `block` for a folded section. */
export function displayOf(element: Element): string {
  let display = displays.get(element);
  if (display === undefined) displays.set(element, (display = readDisplay(element)));
  return display;
}

/** Whether an element, whose display has been asked for, stays in place over the page as it scrolls. */
export function isFixed(element: Element): boolean {
  return fixed.has(element);
}

/**
 * Whether a reader sees nothing of this element, given that its parent is seen. Text for screen readers alone is
 * hidden. Sections that the reader can open are not, and `aria-hidden` hides nothing from the eye.
 */
export function isHidden(element: Element): boolean {
  return displayOf(element) === 'none';
}
