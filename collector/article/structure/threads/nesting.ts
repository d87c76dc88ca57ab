// Which post answers which: by the markup where replies lie inside their parent, else by how far each is indented.
import { flatAncestors, flatParent, isElement } from '../../../dom/flat-tree';
import { displayOf } from '../../../dom/visibility';
import type { Byline, Post } from '../../selection';
import { CLOCK, type Field } from './fields';
import type { FoundPost } from './posts';

const POST_NUMBER = /[\s|·•]+[#№]\s?\d+$/;
const SMALLEST_INDENT_PX = 8;

/** "3 hours ago" means nothing in a saved page, so the day is added where the markup has it. */
function dateText({ node, text: shown }: Field): string {
  const text = shown.replace(POST_NUMBER, '');
  const stated = (isElement(node) ? node : flatParent(node))?.closest('[datetime], [title]');
  const day = /^\d{4}-\d\d-\d\d/.exec(stated?.getAttribute('datetime') ?? stated?.getAttribute('title') ?? '');
  return day && !/\d{4}/.test(text) && !CLOCK.test(text) ? `${text} (${day[0]})` : text;
}

export function bylineOf({ author, date }: Pick<FoundPost, 'author' | 'date'>): Byline {
  return { author: author?.text ?? '', date: date ? dateText(date) : '' };
}

/** Where a post starts and ends across the page, in the direction of reading. Its author may have a column of their own. */
function edgesOf({ body, box, texts }: FoundPost): { start: number; end: number } {
  const [ofBody, ofHeader] = [body[0], texts[0]].map((node = box[0]) => {
    const around = flatAncestors(node).find((one) => !displayOf(one).startsWith('inline'));
    const block = around && box.some((part) => part.contains(around)) ? around : box[0];
    const { left, right } = block.getBoundingClientRect();
    const { direction, paddingInlineStart } = getComputedStyle(block);
    const [start, end] = direction === 'rtl' ? [-right, -left] : [left, right];
    return { start: start + (parseFloat(paddingInlineStart) || 0), end };
  });
  return { start: Math.min(ofBody?.start ?? 0, ofHeader?.start ?? 0), end: ofBody?.end ?? 0 };
}

function parentsByIndent(posts: FoundPost[]): Map<FoundPost, FoundPost | undefined> {
  const parents = new Map<FoundPost, FoundPost | undefined>();
  const placed = posts.map((post) => ({ post, ...edgesOf(post) }));
  const margin = placed[0]?.start ?? 0;
  const indents = placed.map(({ start }) => Math.round(start - margin));
  const step = indents.find((indent) => indent >= SMALLEST_INDENT_PX);
  // Indents come in equal steps. Columns that only follow the length of a name don't.
  if (!step || indents.some((indent) => indent < -2 || Math.abs(indent - Math.round(indent / step) * step) > 2))
    return parents;
  // A chat moves one side's bubbles over, where an indent would narrow them.
  const isInTable = posts[0]?.box[0].closest('table');
  if (!isInTable && placed.some(({ end }) => end > (placed[0]?.end ?? 0) + SMALLEST_INDENT_PX)) return parents;
  const open: FoundPost[] = [];
  posts.forEach((post, at) => {
    open.splice(Math.round((indents[at] ?? 0) / step));
    parents.set(post, open.at(-1));
    open.push(post);
  });
  return parents;
}

/** The top-level posts, with their replies. The found posts must be in the order of the page. */
export function nestPosts(found: FoundPost[]): Post[] {
  const byNode = new Map<Node, FoundPost>(found.flatMap((post) => post.box.map((node) => [node, post] as const)));
  const containerOf = ({ box }: FoundPost): FoundPost | undefined =>
    flatAncestors(box[0])
      .map((around) => byNode.get(around))
      .find(Boolean);
  const perList = new Map<Node | null, number>();
  for (const { box } of found) perList.set(box[0].parentNode, (perList.get(box[0].parentNode) ?? 0) + 1);
  // Replies may also stand in a wrapper after their parent, in a list of several posts.
  const predecessorOf = ({ box }: FoundPost): FoundPost | undefined =>
    flatAncestors(box[0])
      .filter(({ parentNode }) => (perList.get(parentNode) ?? 0) > 1)
      .map((wrapper) => byNode.get(wrapper.previousElementSibling as Node))
      .find(Boolean);
  const containers = new Map(found.map((post) => [post, containerOf(post) ?? predecessorOf(post)]));
  const indented = parentsByIndent(found.filter((post) => post.author && !containers.get(post)));
  const posts = new Map<FoundPost | undefined, Post>(
    found.map((post) => [post, { ...bylineOf(post), nodes: post.box, body: post.body, replies: [] }]),
  );
  const top: Post[] = [];
  for (const post of found) {
    const parent = posts.get(containers.get(post) ?? indented.get(post));
    (parent?.replies ?? top).push(posts.get(post) as Post);
  }
  return top;
}
