// Which links are footnote marks, and what they point at.
import { collapseSpaces } from '~/lib/text/spaces';
import { classOf } from '../../../dom/attributes';

export interface Mark {
  label: string;
  /** A text node, for a note that is only a line after a `<br>`. */
  target: Element | Text;
}

const LABEL =
  /^[[(（【〔［]?\s*((?:[a-zà-ÿа-я注註脚*※]{1,10}\.? ?)?\d{1,4}[a-z]?|[a-zα-ωа-я]{1,2}|[ivx]{3,5}|[*†‡§¶‖◊※①-⑳¹²³⁰⁴-⁹]{1,3})\s*[\])）】〕］]?\.?$/i;
/** These stand out from the text without being raised or bracketed. */
const SIGN = /^[*†‡※①-⑳¹²³⁰⁴-⁹]/;
const NOTE_NAME = /foot|note|(^|[^a-z])_?(fn|ftn|edn)/i;
const NEVER_A_NOTE = 'h1, h2, h3, h4, h5, h6, figure, figcaption, img, pre, main, article, body';

export function labelIn(text: string): string | undefined {
  // Some marks spell the word out for screen readers.
  return LABEL.exec(collapseSpaces(text))?.[1]?.replace(/^footnote ?/i, '');
}

export function fragmentOf(link: Element): string {
  const href = link.getAttribute('href') ?? '';
  return href.includes('#') ? href.slice(href.indexOf('#') + 1) : '';
}

export function decodedFragmentOf(link: Element): string {
  const fragment = fragmentOf(link);
  try {
    return decodeURIComponent(fragment);
  } catch {
    return fragment;
  }
}

function isRaised(link: Element): boolean {
  const boxes = [link, link.parentElement, link.firstElementChild];
  return (
    !!(link.closest('sup') ?? link.querySelector('sup')) ||
    boxes.some((box) => box && getComputedStyle(box).verticalAlign === 'super')
  );
}

function isBracketed(link: Element, text: string): boolean {
  const { previousSibling, nextSibling } = link;
  return (
    /^\s*[[【〔［]/.test(text) ||
    !!(previousSibling?.nodeValue?.endsWith('[') && nextSibling?.nodeValue?.startsWith(']'))
  );
}

/** Every mark in a document or shadow root. A mark comes before its note; the link back comes after its mark. */
export function findMarks(root: Document | ShadowRoot): Map<Element, Mark> {
  const marks = new Map<Element, Mark>();
  const named = new Map(
    Array.from(root.querySelectorAll('a[name]'), (anchor) => [anchor.getAttribute('name'), anchor]),
  );
  for (const link of root.querySelectorAll<HTMLAnchorElement>('a[href*="#"]')) {
    const text = link.textContent ?? '';
    const label = labelIn(text);
    const fragment = label && fragmentOf(link);
    if (!label || !fragment) continue;
    const target =
      root.getElementById(fragment) ??
      root.getElementById(decodedFragmentOf(link)) ??
      named.get(decodedFragmentOf(link));
    if (!target || target.matches(NEVER_A_NOTE) || target.parentElement?.matches('h1, h2, h3, h4, h5, h6')) continue;
    const isNamed = NOTE_NAME.test([fragment, classOf(link), link.rel, link.getAttribute('role')].join(' '));
    // Notes pasted from a word processor often keep the address of the file that they came from.
    const isHere = isNamed || link.getAttribute('href')?.[0] === '#' || link.pathname === location.pathname;
    // A word such as "Note 3" in running text mentions a note without being its mark.
    const isSetOff =
      SIGN.test(label) || isBracketed(link, text) || isRaised(link) || (isNamed && !/^\D{2,}\d/.test(label));
    if (isHere && isSetOff && link.compareDocumentPosition(target) === Node.DOCUMENT_POSITION_FOLLOWING) {
      marks.set(link, { label, target });
    }
  }
  return marks;
}
