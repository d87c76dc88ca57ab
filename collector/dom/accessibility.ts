import { flatParent } from './flat-tree';

/** Whether the element is left out of the accessibility tree, by itself, an ancestor or the frame that holds it. */
export function isHiddenFromScreenReaders(element: Element): boolean {
  if (getComputedStyle(element).visibility !== 'visible') return true;
  // An element with a box has no ancestor with `display: none`, which saves reading their styles.
  const hasBox = element.getClientRects().length > 0;
  for (let node: Element | null = element; node; node = flatParent(node)) {
    if (node.getAttribute('aria-hidden')?.toLowerCase() === 'true' || node.hasAttribute('inert')) return true;
    if (!hasBox && getComputedStyle(node).display === 'none') return true;
  }
  const frame = element.ownerDocument === document ? null : element.ownerDocument.defaultView?.frameElement;
  return !!frame && isHiddenFromScreenReaders(frame);
}
