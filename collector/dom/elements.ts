import { MAX_DEPTH, MAX_NODES } from '~/types/limits';
import { OverLimit } from '../limits';

export interface PageElements {
  /** Every element in document order, with open shadow roots and same-origin frames where their host stands. */
  elements: Element[];
  /** Those of them that a shadow root or a frame may style: what is inside one, and a shadow root's host. */
  nested: Set<Element>;
  /** Frames that belong to another origin. */
  unreadFrames: number;
}

/** Refuses a page with too many nodes or too deep a tree, so call it before anything recurses into the page. */
export function pageElements(): PageElements {
  const found: PageElements = { elements: [], nested: new Set(), unreadFrames: 0 };
  let nodes = 0;

  function visit(parent: ParentNode, depth: number, isNested: boolean): void {
    // The watcher has counted the document's own text nodes, but can't see these.
    if (isNested) nodes += parent.childNodes.length - parent.childElementCount;
    if (nodes > MAX_NODES) throw new OverLimit('nodes');
    for (let element = parent.firstElementChild; element; element = element.nextElementSibling) {
      found.elements.push(element);
      nodes++;
      if (depth > MAX_DEPTH) throw new OverLimit('depth');
      // Undefined for all but frames and objects, and null for those of another origin.
      const { shadowRoot, contentDocument } = element as HTMLIFrameElement;
      if (isNested || shadowRoot) found.nested.add(element);
      const isFrame = contentDocument !== undefined && /^i?frame$/.test(element.localName);
      const inner = isFrame ? contentDocument : shadowRoot;
      if (inner) visit(inner, depth + 1, true);
      else if (isFrame) found.unreadFrames++;
      visit(element, depth + 1, isNested);
    }
  }

  visit(document, 1, false);
  return found;
}
