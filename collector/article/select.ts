import { flatParent } from '../dom/flat-tree';
import type { PageAnalysis } from './analysis';
import { wholePage, type Selection } from './selection';
import { commonRegion } from './features';
import type { Region } from './features/types';
import { Draft } from './structure/draft';
import { keepLabels } from './structure/labels';
import { findPanels } from './structure/panels';
import { findThread } from './structure/threads';

/** The element that shows the headline and nothing else that has text. */
function headlineElement({ headline, live }: PageAnalysis): Element | null {
  if (!headline || headline.region.blocks > 1) return null;
  let { region } = headline;
  while (headline.block.level && !/^h\d$/.test(region.tag) && region.parent?.blocks === 1) region = region.parent;
  return region.parent ? (live.boxes[region.index] ?? null) : null;
}

/** The innermost container of everything chosen. */
function rootRegion({ chosen, media }: Draft, body: Region): Region {
  let root = body;
  for (const { region } of [...chosen, ...media]) {
    const isInside =
      region.blocks > 0 && region.depth > root.depth && region.first >= root.first && region.end <= root.end;
    if (!isInside) root = commonRegion(root, region);
  }
  // It must lie outside any list, table or quotation, which are written only as a whole.
  while (root.parent && !/^(div|main|article|section)$/.test(root.tag)) root = root.parent;
  return root;
}

function keepsTest(
  { features, live, chosen, media }: Draft,
  { thread, panels }: Pick<Selection, 'thread' | 'panels'>,
): Selection['keeps'] {
  const kept = new Set<Node>();
  const dropped = new Set<Node>(live.boxes);
  const drop = (node: Node): unknown => dropped.add(node);
  function keep(node: Node | null | undefined): void {
    for (let at = node; at && !kept.has(at); at = flatParent(at)) kept.add(at);
  }
  function settle(nodes: Node[] = [], { index }: Region, isChosen: boolean): void {
    nodes.forEach(isChosen ? keep : drop);
    // The box may lie within the nodes, as a picture does in its link.
    if (isChosen) keep(live.boxes[index]);
  }

  for (const passage of features.passages) settle(live.blocks[passage.index], passage.region, chosen.has(passage));
  features.media.forEach((medium, index) => settle(live.media[index], medium.region, media.has(medium)));
  const posts = thread?.posts.map(({ nodes }) => nodes[0]) ?? [];
  posts.forEach(keep);
  // In a table of posts, the other rows hold column names and buttons.
  for (const list of new Set(posts.map(flatParent))) Array.from(list?.children ?? [], drop);
  // A tab's name is written above its panel instead.
  for (const tab of panels.flatMap(({ tabs }) => tabs)) {
    kept.delete(tab);
    drop(tab);
  }
  // What the outline doesn't know, such as a line break or the inside of a block, goes with its parent.
  return (node) => kept.has(node) || !dropped.has(node);
}

/** Turns an analysis of the page into the live nodes to write out. */
export function selectArticle(analysis: PageAnalysis | null, title: string): Selection {
  const headline = analysis && headlineElement(analysis);
  if (!analysis) return wholePage({ title, headline });
  const { features, live, choice } = analysis;
  const draft = new Draft(features, live, analysis.headline, new Set(choice?.passages), new Set(choice?.media));
  const thread = findThread(draft);
  if (!choice && !thread) return wholePage({ title, headline });
  if (!thread?.posts[0]?.author) keepLabels(draft);
  const body = choice?.body ?? features.page;
  const panels = findPanels(draft, rootRegion(draft, body));
  const holder = live.boxes[rootRegion(draft, body).index] as Element;
  // An opening post may wrap its replies, and so the whole article.
  const root = thread?.posts.find(({ nodes }) => nodes[0].contains(holder))?.nodes[0] ?? holder;
  return { found: true, title, headline, root, keeps: keepsTest(draft, { thread, panels }), thread, panels };
}
