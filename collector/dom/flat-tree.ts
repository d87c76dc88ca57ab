// The page as it is drawn: a shadow root stands in for its host's children, and slots for what is assigned to them.

export function isElement(node: Node): node is Element {
  return node.nodeType === 1;
}

export function isText(node: Node): node is Text {
  return node.nodeType === 3;
}

/** Calls `visit` with each child that the node has when drawn. */
export function forEachFlatChild(parent: Node, visit: (child: Node) => void): void {
  if (parent instanceof HTMLSlotElement) {
    const assigned = parent.assignedNodes();
    if (assigned.length) return assigned.forEach((node) => visit(node));
  }
  const source = (parent as Element).shadowRoot ?? parent;
  for (let child = source.firstChild; child; child = child.nextSibling) visit(child);
}

export function flatParent(node: Node): Element | null {
  return (node as Element).assignedSlot ?? node.parentElement ?? (node.parentNode as ShadowRoot | null)?.host ?? null;
}
