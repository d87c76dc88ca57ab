import { flatParent } from '../dom/flat-tree';
import { matchesIn } from '../dom/matching';
import type { Choice } from './choice';
import type { PageAnalysis } from './analysis';
import { wholePage, type Selection } from './selection';
import { commonRegion } from './features';
import type { Passage, Region } from './features/types';

const SHOWN = 'img, svg, video, audio, iframe, embed, object';

/** The element that shows the headline and nothing else that has text. */
function headlineElement({ headline, live }: PageAnalysis): Element | null {
  if (!headline || headline.region.blocks > 1) return null;
  let { region } = headline;
  while (headline.block.level && !/^h\d$/.test(region.tag) && region.parent?.blocks === 1) region = region.parent;
  return region.parent ? (live.boxes[region.index] ?? null) : null;
}

/** The innermost container of everything chosen. */
function rootRegion({ body, passages, media }: Choice): Region {
  let root = body;
  for (const { region } of [...passages, ...media]) {
    const isInside =
      region.blocks > 0 && region.depth > root.depth && region.first >= root.first && region.end <= root.end;
    if (!isInside) root = commonRegion(root, region);
  }
  // It must lie outside any list, table or quotation, which are written only as a whole.
  while (root.parent && !/^(div|main|article|section)$/.test(root.tag)) root = root.parent;
  return root;
}

function keepsTest(
  { features, live }: PageAnalysis,
  choice: Choice,
  titled: Map<Passage, Element>,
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

  const chosen = new Set(choice.passages);
  for (const passage of features.passages) {
    const nodes = live.blocks[passage.index];
    const onlyPictures = titled.has(passage);
    settle(nodes, passage.region, chosen.has(passage) && !onlyPictures);
    if (!onlyPictures) continue;
    matchesIn(nodes, SHOWN).forEach(keep);
    matchesIn(nodes, 'figcaption').forEach(drop);
  }
  features.media.forEach((medium, index) => settle(live.media[index], medium.region, choice.media.has(medium)));
  // What the outline doesn't know, such as a line break or the inside of a block, goes with its parent.
  return (node) => kept.has(node) || !dropped.has(node);
}

/** The picture of each photograph's caption: the last one in it, or else the one just before it. */
function picturesOfCaptions({ features, live }: PageAnalysis, { photoCaptions }: Choice): Map<Passage, Element> {
  const pictures = new Map<Passage, Element>();
  if (!photoCaptions.size) return pictures;
  const before = new Map(features.media.map(({ next }, index) => [next, live.media[index]]));
  for (const caption of photoCaptions) {
    const picture =
      matchesIn(live.blocks[caption.index], 'img').pop() ?? matchesIn(before.get(caption.index), 'img').pop();
    if (picture) pictures.set(caption, picture);
  }
  return pictures;
}

/** Turns an analysis of the page into the live nodes to write out. */
export function selectArticle(analysis: PageAnalysis | null, title: string): Selection {
  const headline = analysis && headlineElement(analysis);
  if (!analysis?.choice) return wholePage({ title, headline });
  const root = analysis.live.boxes[rootRegion(analysis.choice).index] as Element;
  const pictures = picturesOfCaptions(analysis, analysis.choice);
  const pictureTitles = new Map(Array.from(pictures, ([{ block }, picture]) => [picture, block.text]));
  return { found: true, title, headline, root, keeps: keepsTest(analysis, analysis.choice, pictures), pictureTitles };
}
