const NEVER_READ = new Set(['script', 'style', 'noscript', 'template', 'head', 'meta', 'link']);

/** Whether a reader sees nothing of this element, given that its parent is seen. */
export function isHidden(element: Element): boolean {
  if (NEVER_READ.has(element.localName)) return true;
  const { display, visibility } = getComputedStyle(element);
  return display === 'none' || visibility === 'hidden';
}
