// From a field that each post has, up to the box of each post.
import { classOf, looksAlike } from '../../../dom/attributes';
import { flatAncestors, flatParent, isElement } from '../../../dom/flat-tree';
import type { TextIndex } from './text-index';

/** A post's element, and the siblings that continue it. */
export type PostBox = [Element, ...Node[]];

const MOST_LEVELS = 12;
const LONGEST_HEADER = 150;

/** Rises when boxes take in their posts' text, and falls when two posts merge in one box. */
export function fitOf(boxes: PostBox[], index: TextIndex): number {
  const lengths = new Map(boxes.map((box) => [box[0], index.lengthOf(...box)]));
  for (const box of boxes) {
    const outer = flatAncestors(box[0]).find((one) => lengths.has(one));
    if (outer) lengths.set(outer, Math.max(0, (lengths.get(outer) ?? 0) - index.lengthOf(...box)));
  }
  return [...lengths.values()].reduce((sum, length) => sum + Math.sqrt(length), 0);
}

/** Climbs from all fields in step, and takes the highest level that fits best. */
function climb(fields: Text[], index: TextIndex, limits: Set<Element>): Element[] {
  const counts = new Map<Element | null, number>();
  for (const around of fields.flatMap(flatAncestors)) counts.set(around, (counts.get(around) ?? 0) + 1);
  const isAlone = (box: Element): boolean => counts.get(flatParent(box)) === counts.get(box);

  let level = [...new Set(fields.flatMap((field) => flatParent(field) ?? []))];
  let best = {
    level,
    fit: fitOf(
      level.map((box) => [box]),
      index,
    ),
  };
  for (let height = 0; height < MOST_LEVELS; height++) {
    const last = level.findLast(isAlone);
    const model = last && flatParent(last);
    if (!model) break;
    const current = new Set(level);
    // A parent with other fields in it is a post with its replies, if it looks like a post that has none.
    const parents = level.map((box) => {
      const parent = flatParent(box);
      return parent && (isAlone(box) || looksAlike(parent, model)) && !current.has(parent) && !limits.has(parent)
        ? parent
        : box;
    });
    if (parents.filter((box) => current.has(box)).length >= level.length / 2) break;
    level = [...new Set(parents)];
    const fit = fitOf(
      level.map((box) => [box]),
      index,
    );
    if (fit >= best.fit) best = { level, fit };
  }
  return best.level;
}

function siblingsAfter(box: Element, isEnd: (node: Node) => boolean): Node[] {
  const nodes: Node[] = [];
  for (let node = box.nextSibling; node && !isEnd(node); node = node.nextSibling) nodes.push(node);
  return nodes;
}

/** Where a post has no wrapper, as with `<dt>` and `<dd>` or two table rows, its text follows its header. */
function withFollowingText(headers: Element[], index: TextIndex): PostBox[] | null {
  const parent = headers[0]?.parentNode;
  if (headers.some((header) => header.parentNode !== parent || index.lengthOf(header) > LONGEST_HEADER)) return null;
  const lengthOf = (nodes: Node[]): number => index.lengthOf(...nodes);
  const runs = headers.slice(0, -1).map((header, at) => siblingsAfter(header, (node) => node === headers[at + 1]));
  if (!runs.every(lengthOf) || lengthOf(runs.flat()) < lengthOf(headers.slice(0, -1))) return null;
  const tags = new Set(runs.flat().map(({ nodeName }) => nodeName));
  return headers.map((header, at) => [
    header,
    ...(runs[at] ?? siblingsAfter(header, (node) => isElement(node) && !tags.has(node.nodeName))),
  ]);
}

/** No box reaches as far up as one of the `limits`. */
export function postBoxes(fields: Text[], index: TextIndex, limits: Set<Element>): PostBox[] {
  const boxes = climb(fields, index, limits);
  const all = new Set(boxes);
  // In a chat, further messages of one author have no header.
  const continues = (box: Element, next: Element): boolean =>
    !all.has(next) && !!classOf(next) && !!classOf(box) && looksAlike(box, next);
  return (
    withFollowingText(boxes, index) ??
    boxes.map((box) => [
      box,
      ...siblingsAfter(box, (node) => isElement(node) && !continues(box, node)).filter(isElement),
    ])
  );
}
