// The fonts and pictures that the page's styles have used.
import { rulesOf } from '../dom/style-rules';
import type { Changes, Root } from './changes';
import { styleElement } from './stylesheets';

const FONT_FILE = /\.(woff2?|[ot]tf)(\?|$)/i;
const PICTURE_PROPERTIES = [
  'background-image',
  '-webkit-mask-image',
  'list-style-image',
  'border-image-source',
  'content',
];
/** Resource Timing stops here, unless the watcher came in time to raise it. */
const DEFAULT_TIMINGS = 250;
const MOST_ELEMENTS = 5000;

function needComputedPictures(elements: Element[], { need }: Changes): void {
  for (const element of elements.filter((one) => one.getClientRects().length).slice(0, MOST_ELEMENTS)) {
    for (const pseudo of [null, '::before', '::after']) {
      const style = getComputedStyle(element, pseudo);
      if (pseudo && style.content === 'none') continue;
      const values = PICTURE_PROPERTIES.map((name) => style.getPropertyValue(name)).join();
      for (const [, url] of values.matchAll(/url\("(http[^"]*)"\)/g)) need(url!);
    }
  }
}

function isUnreadable(sheet: CSSStyleSheet): boolean {
  const rules = rulesOf(sheet);
  return (
    !rules ||
    Array.from(rules).some(
      (rule) => 'styleSheet' in rule && !!rule.styleSheet && isUnreadable(rule.styleSheet as CSSStyleSheet),
    )
  );
}

export function needStyleFiles(roots: Root[], elements: Element[], changes: Changes): void {
  // What a cross-origin stylesheet requests is not reported to the page.
  let isIncomplete = roots.some((root) => Array.from(root.styleSheets).some(isUnreadable));
  for (const page of roots.filter((root) => 'defaultView' in root)) {
    const timings = page.defaultView?.performance.getEntriesByType('resource') ?? [];
    const cleared = (page === document && window.__pageWatcher?.requests.cleared) || [];
    isIncomplete ||= timings.length === DEFAULT_TIMINGS;
    for (const { name, initiatorType, responseStatus } of [...cleared, ...timings] as PerformanceResourceTiming[]) {
      if ((initiatorType === 'css' || FONT_FILE.test(name)) && !(responseStatus >= 400)) changes.need(name);
    }
    for (const { href } of page.querySelectorAll<HTMLLinkElement>('link[rel="preload"][as="font"]')) changes.need(href);
  }
  if (isIncomplete) needComputedPictures(elements, changes);
}

const base64Of = (bytes: Uint8Array): string => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));

/** Declares the faces that scripts have made, whose sources only the watcher has seen. */
export function keepScriptFonts({ change, withinBudget }: Changes): void {
  const rules = Array.from(document.fonts).flatMap((face) => {
    const source = face.status === 'loaded' && window.__pageWatcher?.fontSources.get(face);
    if (!source) return [];
    const src = withinBudget(typeof source === 'string' ? source : `url(data:font/ttf;base64,${base64Of(source)})`);
    const family = /^["']/.test(face.family) ? face.family : JSON.stringify(face.family);
    const { weight, style, stretch, unicodeRange } = face;
    const rule = `@font-face{font-family:${family};src:${src};font-weight:${weight};font-style:${style};font-stretch:${stretch};unicode-range:${unicodeRange}}`;
    return src ? rule : [];
  });
  if (rules.length) change(document.head ?? document.documentElement, { appended: styleElement(rules) });
}
