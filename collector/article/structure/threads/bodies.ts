// Tells what the authors wrote from what the site puts around each post. The posts share one template, and the body is
// the slot of that template with the most text that differs from post to post.
import { hasLetter } from '~/lib/text/letters';
import { classOf } from '../../../dom/attributes';
import { BLOCK_TAGS } from '../../../dom/block-tags';
import { flatAncestors, flatChildren, isElement } from '../../../dom/flat-tree';
import { matchesIn } from '../../../dom/matching';
import { isHidden } from '../../../dom/visibility';
import { signatureOf } from './fields';

export interface PostTemplate {
  box: Node[];
  /** The nodes of its author and date. */
  fields: Node[];
}

export interface BodyMeasures {
  /** How much of a node reads as writing: long, unlinked and not repeated in other posts. */
  weightOf(node: Node): number;
  /** Whether a node says nothing but numbers and what a `share` of the posts say too, as a row of buttons does. */
  isTemplateText(node: Node, share?: number): boolean;
  isChosen(node: Node): boolean;
}

/** A largest node of a post that holds no field and no reply. */
interface Part {
  node: Node;
  slot: string;
}

const FLOW = 'flow';
const ALWAYS_FLOW = /^(pre|blockquote|figure|br|code)$/;
const WRAPPER = /^(div|section|article|aside|header|footer|table|tbody|tr|td|dd|\w+-[\w-]+)$/;
const SIGNATURE = /signat|(^|[^a-z])sig\b/i;
const SHORTEST_EXTRA = 60;
const LARGEST_AVATAR_PX = 200;

/** Paragraphs, text and inline markup side by side fill one slot together. */
function slotOf(node: Node, side: string): string {
  if (!isElement(node) || ALWAYS_FLOW.test(node.localName)) return FLOW + side;
  if (classOf(node)) return signatureOf(node);
  return WRAPPER.test(node.localName) ? node.localName + side : FLOW + side;
}

const isShown = (node: Node): boolean => !isElement(node) || !isHidden(node);

const isSignature = (node: Node): boolean =>
  isElement(node) && SIGNATURE.test(`${classOf(node)} ${node.getAttribute('data-role')}`);

function partsOf({ box, fields }: PostTemplate, posts: Set<Node>, holders: Set<Node>): Part[] {
  const parts: Part[] = [];
  let passed = 0;
  function visit(node: Node): void {
    if (fields.includes(node)) passed++;
    else if (holders.has(node)) flatChildren(node).forEach((child) => posts.has(child) || visit(child));
    else if (isShown(node) && !isSignature(node)) {
      parts.push({ node, slot: slotOf(node, passed === fields.length ? ' after' : passed ? ' between' : ' before') });
    }
  }
  box.forEach(visit);
  return parts;
}

function heaviestSlot(parts: Part[], { weightOf }: BodyMeasures): string {
  const weights = new Map<string, number>();
  for (const { node, slot } of parts) weights.set(slot, (weights.get(slot) ?? 0) + weightOf(node));
  return [...weights].reduce((best, entry) => (entry[1] > best[1] ? entry : best), ['', 0])[0];
}

/** The parts with those of `slot` replaced by their children, if that slot only wraps more of the template. */
function unwrap(posts: Part[][], slot: string, measures: BodyMeasures): Part[][] | null {
  const wrappers = posts.flat().filter((part) => part.slot === slot);
  const childrenOf = (wrapper: Node): Part[] =>
    flatChildren(wrapper)
      .filter((node) => isShown(node) && !isSignature(node))
      .map((node) => ({ node, slot: slotOf(node, ` in ${slot}`) }));
  const children = new Map(wrappers.map((part) => [part, childrenOf(part.node)]));
  const all = [...children.values()].flat();
  const inner = heaviestSlot(all, measures);
  const isWrapper = ({ node, slot: own }: Part): boolean => own === inner && WRAPPER.test(node.nodeName.toLowerCase());
  const fitting = [...children.values()].filter((parts) => parts.filter(isWrapper).length === 1);
  const hasWriting = all.some(
    ({ node, slot: own }) => own.startsWith(FLOW) && measures.weightOf(node) && !measures.isTemplateText(node),
  );
  if (slot.startsWith(FLOW) || hasWriting || fitting.length <= 0.75 * wrappers.length) return null;
  return posts.map((parts) => parts.flatMap((part) => children.get(part) ?? part));
}

/** An entry's heading, an attachment or a further paragraph, which stand outside the body's slot. */
function isExtra({ node, slot }: Part, { weightOf, isTemplateText, isChosen }: BodyMeasures): boolean {
  if (!isElement(node)) return false;
  if (matchesIn([node], 'img, video, iframe').some(({ clientWidth }) => clientWidth > LARGEST_AVATAR_PX)) return true;
  if (isTemplateText(node) || !weightOf(node)) return false;
  if (/^h[1-4]$/.test(node.localName) || (slot === `${FLOW} after` && BLOCK_TAGS.has(node.localName))) return true;
  return weightOf(node) > SHORTEST_EXTRA && isChosen(node);
}

/** Boards show the author's panel twice, for narrow and for wide screens. */
function repeatsField(node: Node, { fields }: PostTemplate): boolean {
  const textOf = ({ textContent }: Node): string | undefined => textContent?.trim();
  return matchesIn([node], 'a:not(p a)').some((link) => fields.some((field) => textOf(field) === textOf(link)));
}

/** "Reply" and "Share" may stand in the body's own box. */
function withoutClosingLinks(node: Node, { isTemplateText, weightOf }: BodyMeasures): Node[] {
  const children = WRAPPER.test(node.nodeName.toLowerCase()) ? flatChildren(node) : [];
  const isLink = (child: Node): boolean => isElement(child) && isTemplateText(child) && !weightOf(child);
  const end =
    children.findLastIndex((child) => !isLink(child) && (isElement(child) || hasLetter(child.nodeValue ?? ''))) + 1;
  return end && children.slice(end).some(isLink) ? children.slice(0, end) : [node];
}

/** The body of each post, or null if the posts share no template. */
export function findBodies(posts: PostTemplate[], measures: BodyMeasures): Node[][] | null {
  const starts = new Set(posts.flatMap(({ box }) => box));
  const holders = new Set(posts.flatMap(({ fields }) => fields.flatMap(flatAncestors)));
  let all = posts.map((post) => partsOf(post, starts, holders));
  let shared = '';
  for (let next: Part[][] | null = all; next; next = unwrap(all, shared, measures)) {
    all = next;
    shared = heaviestSlot(all.flat(), measures);
  }
  const hasShared = (parts: Part[]): boolean => parts.some(({ slot }) => slot === shared);
  if (all.filter(hasShared).length <= posts.length / 2) return null;

  return all.map((parts, post) => {
    const own = hasShared(parts)
      ? shared
      : heaviestSlot(
          parts.filter(({ node }) => measures.isChosen(node)),
          measures,
        );
    const inSlot = parts.filter(({ slot }) => slot === own);
    const written = inSlot.filter(
      ({ node }) => !measures.isTemplateText(node) && (isElement(node) || node.nodeValue?.trim()),
    );
    // Two people may both say only "Thanks".
    const body = written.length ? written : inSlot;
    const [from, to] = [parts.indexOf(body[0] as Part), parts.indexOf(body.at(-1) as Part)];
    const isBody = (part: Part, at: number): boolean =>
      at >= from &&
      at <= to &&
      (own.startsWith(FLOW) || part.slot === own || part.node.parentNode === body[0]?.node.parentNode);
    return parts.flatMap((part, at) => {
      if (isBody(part, at)) return withoutClosingLinks(part.node, measures);
      // A chat's further messages wrap their text as the first does.
      const inner = starts.has(part.node)
        ? matchesIn([part.node], '[class]').filter((one) => signatureOf(one) === shared)
        : [];
      if (inner.length) return inner;
      return isExtra(part, measures) && !repeatsField(part.node, posts[post] as PostTemplate) ? part.node : [];
    });
  });
}
