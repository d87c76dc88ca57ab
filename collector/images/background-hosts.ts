// Asking for an element's style is slow, and for a pseudo-element's slower, so the page's rules say whom to ask.
import type { PageRules } from '../dom/style-rules';

const PSEUDO_IN_SELECTOR = /::?(before|after)\b/g;
const PICTURE = /url\(|image-set\(/i;
const PICTURE_IN_VARIABLE = /--[^:;]+:[^;]*(url|image-set)\(/i;
const INLINE_PICTURE = '[style*="url(" i], [style*="image-set(" i], [background]';

/** Null stands for every element. */
export interface BackgroundHosts {
  own: Set<Element> | null;
  pseudo: Set<Element> | null;
}

const EVERY_ELEMENT: BackgroundHosts = { own: null, pseudo: null };

function matching(selectors: string[]): Set<Element> {
  // `:is()` forgives a selector that only another engine knows.
  return new Set(selectors.length ? document.querySelectorAll(`:is(${selectors.join()})`) : []);
}

/** The elements of the document itself that may have a picture from CSS. */
export function backgroundHosts({ rules, unread }: PageRules): BackgroundHosts {
  if (unread.length) return EVERY_ELEMENT;
  const selectors = { own: [INLINE_PICTURE], pseudo: [] as string[] };
  for (const element of document.querySelectorAll('[style*="--"]')) {
    if (PICTURE_IN_VARIABLE.test(element.getAttribute('style') ?? '')) return EVERY_ELEMENT;
  }
  for (const { rule } of rules) {
    const declarations = rule instanceof CSSStyleRule ? rule.style.cssText : '';
    if (!PICTURE.test(declarations)) continue;
    const { selectorText } = rule as CSSStyleRule;
    if (selectorText.includes('&') || PICTURE_IN_VARIABLE.test(declarations)) return EVERY_ELEMENT;
    const hostSelector = selectorText.replace(PSEUDO_IN_SELECTOR, ':is(*)');
    selectors.own.push(hostSelector);
    if (hostSelector !== selectorText) selectors.pseudo.push(hostSelector);
  }
  return { own: matching(selectors.own), pseudo: matching(selectors.pseudo) };
}
