// When a page's script fails, as it may in an older web view, the content is often still in the page.
import { parseInert } from '../dom/markup';
import { countAsShown, isHidden } from '../dom/visibility';

const LEAST_LENGTH = 500;

const isLong = (element: Element): boolean => (element.textContent?.length ?? 0) > LEAST_LENGTH;

function parseNoscript(body: Element): Element | null {
  const markup = Array.from(body.querySelectorAll('noscript'))
    .filter(isLong)
    .map(({ textContent }) => textContent)
    .join('');
  return (markup && parseInert(markup)?.body) || null;
}

/** Where to read instead: the body with its hidden main part counted as shown, or its `<noscript>` version. */
export function revealHiddenContent(body: Element): Element | null {
  let wasHidden = false;
  for (
    let around = body.querySelector<HTMLElement>('h1') ?? body.querySelector('main, article');
    around;
    around = around.parentElement
  ) {
    if (!isHidden(around) || !isLong(around)) continue;
    countAsShown(around);
    wasHidden = true;
  }
  return wasHidden ? body : parseNoscript(body);
}
