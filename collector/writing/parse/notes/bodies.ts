// Finds the whole text of a footnote. The element that its mark links to may be only an anchor or a number.
import { isElement } from '../../../dom/flat-tree';
import { isInline } from '../layout';
import { labelIn, type Mark } from './marks';

const HEADING_OR_RULE = 'h1, h2, h3, h4, h5, h6, hr';

const isBlank = (node: Node): boolean =>
  node.nodeType === Node.COMMENT_NODE || /^[\s[\]().:^↑↩\ufe0e]*$/.test(node.textContent ?? '');

function isOnlyLabel(element: Element, label: string): boolean {
  return isBlank(element) || labelIn(element.textContent ?? '') === label;
}

function opensParent(node: Node, label: string): boolean {
  for (let before = node.previousSibling; before; before = before.previousSibling) {
    if (!isBlank(before) && labelIn(before.textContent ?? '') !== label) return false;
  }
  return true;
}

export class NoteBodies {
  /** How many different targets each element is or holds. */
  private readonly targetsWithin = new Map<Node, number>();
  private readonly partlyCited = new Map<Element, boolean>();

  constructor(marks: Iterable<Mark>) {
    for (const target of new Set(Array.from(marks, (mark) => mark.target))) {
      for (let holder: Node | null = target; holder; holder = holder.parentElement) {
        this.targetsWithin.set(holder, (this.targetsWithin.get(holder) ?? 0) + 1);
      }
    }
  }

  /** The nodes that make the note, or none if the target turns out to be a part of the page. */
  nodesOf({ target, label }: Mark, link: Element): Node[] {
    if (!isElement(target)) return this.runFrom(target);
    let holder = target;
    for (let parent = holder.parentElement; parent; parent = holder.parentElement) {
      const isOwn = this.targetsWithin.get(parent) === 1 && !parent.contains(link) && opensParent(holder, label);
      const isPart = isOnlyLabel(holder, label) || (holder !== target && holder.matches('p, span, font, small'));
      if (!isOwn || !isPart || holder.localName === 'dt' || parent.querySelector(HEADING_OR_RULE)) break;
      holder = parent;
    }
    const nodes = isOnlyLabel(holder, label) ? this.runFrom(holder) : [holder];
    const isSection =
      nodes.some((node) => isElement(node) && node.querySelector('h1, h2, h3, h4')) ||
      this.targetsWithin.get(holder) !== 1;
    const hasWords = nodes.some((node) => !isBlank(node) && (node !== holder || nodes.length === 1));
    return isSection || !hasWords || (nodes.length === 1 && isOnlyLabel(holder, label)) ? [] : nodes;
  }

  /** The numbered list that holds this note, if some of its entries are never cited. */
  referenceListOf([note]: Node[]): Element | null {
    const list = note?.parentElement;
    if (!list) return null;
    let isPartlyCited = this.partlyCited.get(list);
    if (isPartlyCited === undefined) {
      const isNumbered = (entry: Element): boolean =>
        list.localName === 'ol' || /^\s*\[?\d+[.\]]/.test(entry.textContent ?? '');
      const entries = Array.from(list.children).filter((one) => one.nodeName === note.nodeName && !isBlank(one));
      isPartlyCited = entries.every(isNumbered) && entries.some((entry) => !this.targetsWithin.has(entry));
      this.partlyCited.set(list, isPartlyCited);
    }
    return isPartlyCited ? list : null;
  }

  /** A label and what follows it, up to the next note or the end of the paragraph. */
  private runFrom(label: Node): Node[] {
    const nodes: Node[] = [label];
    const { previousSibling } = label;
    if (previousSibling?.nodeValue?.trim() === '[') nodes.unshift(previousSibling);
    let hasWords = !isElement(label);
    let breaks = 0;
    for (let node = label.nextSibling; node && !this.targetsWithin.has(node); node = node.nextSibling) {
      const isBlock = isElement(node) && node.localName !== 'dd' && !isInline(node);
      if (isElement(node) && node.matches(`${HEADING_OR_RULE}, dt`)) break;
      if (hasWords && (isBlock || breaks > 1)) break;
      if (node.nodeValue?.trim() === '[' && node.nextSibling && this.targetsWithin.has(node.nextSibling)) break;
      nodes.push(node);
      if (node.nodeName === 'BR') breaks++;
      else if (!isBlank(node)) [hasWords, breaks] = [true, 0];
      if (hasWords && isBlock) break;
    }
    return nodes;
  }
}
