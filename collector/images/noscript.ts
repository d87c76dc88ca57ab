import { parseInert, unescaped } from '../dom/markup';

const MOST_WRAPPERS = 3;
const PICTURE_ATTRIBUTE = /\s(src|srcset|alt|width|height)=(?:"([^"]*)"|'([^']*)'|([^\s>]+))/g;

/** Trusted Types forbid parsing text, but not building elements. */
function buildImages(markup: string): HTMLImageElement[] {
  const inert = document.implementation.createHTMLDocument();
  return Array.from(markup.match(/<img\b[^>]*/gi) ?? [], (tag) => {
    const image = inert.createElement('img');
    for (const [, name = '', ...value] of tag.matchAll(PICTURE_ATTRIBUTE))
      image.setAttribute(name, unescaped(value.join('')));
    return image;
  });
}

/** The pictures inside a `<noscript>`, whose content is only text while scripts are on. They load nothing. */
export function noscriptImages(noscript: Element): HTMLImageElement[] {
  const markup = noscript.textContent ?? '';
  if (!/<img\b/i.test(markup)) return [];
  return [...(parseInert(markup)?.querySelectorAll('img') ?? buildImages(markup))];
}

/** The `<noscript>` that may hold the same picture as `image`: beside it, or beside a wrapper that holds only it. */
export function noscriptBeside(image: Element): Element | null {
  const holders = [image];
  for (let parent = image.parentElement; parent && holders.length <= MOST_WRAPPERS; parent = parent.parentElement) {
    if (parent.localName !== 'picture' && parent.childElementCount > 1) break;
    holders.push(parent);
  }
  for (const { nextElementSibling: next, previousElementSibling: previous } of holders) {
    if (next?.localName === 'noscript') return next;
    // In a run of pairs, one that follows a picture belongs to that picture.
    if (previous?.localName === 'noscript' && previous.previousElementSibling?.localName !== 'img') return previous;
  }
  return null;
}
