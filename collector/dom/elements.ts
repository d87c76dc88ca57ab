/** The document of a same-origin frame, else null. */
function frameDocument(element: Element): Document | null {
  return (element as HTMLIFrameElement).contentDocument ?? null;
}

export interface PageElements {
  /** Every element in document order, with open shadow roots and same-origin frames where their host stands. */
  elements: Element[];
  /** Those of them that are inside a shadow root or a frame. */
  nested: Set<Element>;
  /** Frames that belong to another origin. */
  unreadFrames: number;
}

export function pageElements(): PageElements {
  const found: PageElements = { elements: [], nested: new Set(), unreadFrames: 0 };
  function visit(root: ParentNode): void {
    const all = root.querySelectorAll('*');
    for (let index = 0; index < all.length; index++) {
      const element = all[index] as Element;
      found.elements.push(element);
      if (root !== document) found.nested.add(element);
      if (element.shadowRoot) visit(element.shadowRoot);
      const name = element.localName;
      if (name !== 'iframe' && name !== 'frame') continue;
      const inner = frameDocument(element);
      if (inner) visit(inner);
      else found.unreadFrames++;
    }
  }
  visit(document);
  return found;
}
