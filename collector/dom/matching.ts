import { isElement } from './flat-tree';

/** The elements among and inside `nodes` that match, in document order. */
export function matchesIn(nodes: Node[] = [], selector: string): Element[] {
  return nodes
    .filter(isElement)
    .flatMap((one) => [...(one.matches(selector) ? [one] : []), ...one.querySelectorAll(selector)]);
}
