// The page as it is drawn: with shadow roots in their hosts, assigned nodes in their slots, and same-origin frames.
import { frameBody } from './frames';

export function isElement(node: Node): node is Element {
  return node.nodeType === 1;
}

export function isText(node: Node): node is Text {
  return node.nodeType === 3;
}

/** Calls `visit` with each child that the node has when drawn. */
export function forEachFlatChild(parent: Node, visit: (child: Node) => void): void {
  const tag = (parent as Element).localName;
  if (tag === 'slot') {
    const assigned = (parent as HTMLSlotElement).assignedNodes();
    if (assigned.length) return assigned.forEach((node) => visit(node));
  } else if (tag === 'iframe' || tag === 'frame') {
    const body = frameBody(parent as Element);
    return body ? visit(body) : undefined;
  }
  const source = (parent as Element).shadowRoot ?? parent;
  for (let child = source.firstChild; child; child = child.nextSibling) visit(child);
}

export function flatParent(node: Node): Element | null {
  const { nodeName } = node;
  if (nodeName === 'BODY' || nodeName === 'FRAMESET') {
    const frame = node === node.ownerDocument?.body && node.ownerDocument.defaultView?.frameElement;
    if (frame) return frame;
  }
  return (node as Element).assignedSlot ?? node.parentElement ?? (node.parentNode as ShadowRoot | null)?.host ?? null;
}

export function flatChildren(parent: Node): Node[] {
  const children: Node[] = [];
  forEachFlatChild(parent, (child) => children.push(child));
  return children;
}

/** From the parent outwards. */
export function flatAncestors(node: Node): Element[] {
  const ancestors: Element[] = [];
  for (let at = flatParent(node); at; at = flatParent(at)) ancestors.push(at);
  return ancestors;
}
