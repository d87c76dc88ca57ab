/** The pictures inside a `<noscript>`, whose content is only text while scripts are on. They load nothing. */
export function noscriptImages(noscript: Element): HTMLImageElement[] {
  const markup = noscript.textContent ?? '';
  if (!/<img\b/i.test(markup)) return [];
  try {
    return [...new DOMParser().parseFromString(markup, 'text/html').querySelectorAll('img')];
  } catch {
    // Trusted Types forbid parsing text.
    return [];
  }
}

/** The `<noscript>` that may hold the same picture as `image`: beside it, or beside the wrapper that holds only it. */
export function noscriptBeside(image: Element): Element | null {
  const parent = image.parentElement;
  const holders =
    parent && (parent.localName === 'picture' || parent.childElementCount === 1) ? [image, parent] : [image];
  for (const { nextElementSibling: next, previousElementSibling: previous } of holders) {
    if (next?.localName === 'noscript') return next;
    // In a run of pairs, one that follows a picture belongs to that picture.
    if (previous?.localName === 'noscript' && previous.previousElementSibling?.localName !== 'img') return previous;
  }
  return null;
}
