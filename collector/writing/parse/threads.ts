// A thread: each post under its author and date, a rule between posts, and replies as nested quotations.
import type { Byline, Post, Thread } from '../../article/selection';
import { flatAncestors, isElement } from '../../dom/flat-tree';
import { PLAIN, plainRun, type BlockNode } from '../tree';
import { readAs } from './element-rules';
import type { ElementRule, Parser } from './parser';
import { unwrapQuote } from './quotes';

/** Deeper replies are written at this depth, or they would have no width left. */
const DEEPEST_REPLY = 8;
const BUTTONS = 'button, a[role="button"]:not([href])';

export function bylineBlocks({ author, date }: Byline): BlockNode[] {
  if (!author && !date) return [];
  const name = plainRun(author || date, { ...PLAIN, strong: true });
  return [{ kind: 'paragraph', content: author && date ? [name, plainRun(` · ${date}`)] : [name] }];
}

/** The punctuation that joined the body to a name on its line goes with the name. */
function withoutLeadingColon(blocks: BlockNode[]): BlockNode[] {
  const first = blocks[0]?.kind === 'paragraph' ? blocks[0].content[0] : undefined;
  if (first?.kind === 'text') first.text = first.text.replace(/^(: |：)(?=.)/, '');
  return blocks;
}

function postBlocks(post: Post, depth: number, parser: Parser): BlockNode[] {
  // Some boards wrap each body in a `<blockquote>`, only to indent it.
  const body = withoutLeadingColon(unwrapQuote(parser.gather(() => post.body.forEach(parser.read))));
  const replies = post.replies.flatMap((reply): BlockNode[] => {
    const blocks = postBlocks(reply, depth + 1, parser);
    return depth < DEEPEST_REPLY ? [{ kind: 'quote', blocks }] : blocks;
  });
  for (const node of post.nodes) parser.consumed.set(node, null);
  return [...bylineBlocks(post), ...body, ...replies];
}

function readPost(post: Post, parser: Parser): true {
  const { flow, keeps } = parser;
  const last = flow.finish().at(-1);
  if (last && last.kind !== 'rule' && last.kind !== 'heading') flow.addBlock({ kind: 'rule' });
  parser.keeps = (node) => !isElement(node) || !node.matches(BUTTONS) || !!node.querySelector('img');
  for (const block of postBlocks(post, 0, parser)) flow.addBlock(block);
  parser.keeps = keeps;
  parser.noteLeftOut();
  return true;
}

/** A rule for each top-level post, and for the lists and tables around them, which only lay the thread out. */
export function threadRules({ posts }: Thread): [Element, ElementRule][] {
  const layout = { read: readAs() };
  return posts.flatMap((post): [Element, ElementRule][] => [
    ...flatAncestors(post.nodes[0]).map((around): [Element, ElementRule] => [around, layout]),
    [post.nodes[0], { read: (_element, parser) => readPost(post, parser) }],
  ]);
}
