// What the first stage knows of a passage. Any change here needs `npm run train:article`.
import type { BlockKind } from '../outline/types';
import { commonRegion } from '../features';
import { cuesIn } from '../features/cues';
import { hintSet } from '../features/hints';
import { isForum } from '../features/threads';
import type { Passage, Region, PageFeatures, Totals } from '../features/types';
import { PositionFeatures } from './position';
import { findCore, traceLineages, type Lineage } from './landmarks';
import { amount, flag, offset, ROW_WIDTH, SCORE_SCALE, share, type Rows } from './rows';

const KINDS: BlockKind[] = ['heading', 'text', 'quote', 'list', 'table', 'code', 'figure'];
const TAGS = ['p', 'li', 'td', 'div', 'span', 'a'];
const MENU = hintSet('navigation', 'footer');
const INNER_HINTS = [hintSet('author', 'meta'), hintSet('button', 'share', 'signup'), hintSet('product')];

function ownFeatures({ block, region, shape, size, linkShare, wording, inner }: Passage): number[] {
  const { characters, lines, links } = block;
  return [
    amount(size),
    amount(size / lines),
    amount(lines),
    share(linkShare),
    amount(links),
    share(block.jumps, links),
    share(block.outLinks, links),
    links && amount(block.beforeLink + 1),
    links && amount(characters - block.beforeLink - block.linked + 1),
    share(block.bold, characters),
    share(block.italic, characters),
    share(block.control, characters),
    amount(block.pictures),
    share(shape.digits),
    share(shape.capitals),
    share(shape.commas, 0.1),
    share(shape.stops, 0.1),
    shape.ending,
    KINDS.indexOf(block.kind),
    block.level,
    TAGS.indexOf(region.tag) + 1,
    wording.mean * SCORE_SCALE,
    wording.least,
    wording.most,
    inner.least,
    ...INNER_HINTS.map((hints) => flag(inner.hints & hints)),
  ];
}

function totalsFeatures(totals: Totals, page: Region): number[] {
  const { blocks, size, prose } = totals;
  return [
    share(prose, page.prose),
    share(totals.linked, size),
    share(prose, size),
    amount(blocks),
    share(totals.headings, blocks),
    share(totals.pictures, blocks),
  ];
}

function lineageFeatures(lineage: Lineage, passage: Passage, { page, passages }: PageFeatures): number[] {
  const { named, outerNamed, withHeadline, withCore, branch, repeated, article } = lineage;
  const { region } = passage;
  return [
    (named?.naming.mean ?? 0) * SCORE_SCALE,
    named?.naming.least ?? 0,
    named?.naming.most ?? 0,
    (outerNamed?.naming.mean ?? 0) * SCORE_SCALE,
    lineage.leastScore,
    lineage.leastMeanScore * SCORE_SCALE,
    lineage.bestMeanScore * SCORE_SCALE,
    share(withHeadline.prose, page.prose),
    share(withHeadline.blocks, page.blocks),
    region.depth - withHeadline.depth,
    share(withCore.size, page.size),
    region.depth - withCore.depth,
    offset(withHeadline.depth - withCore.depth),
    branch.naming.mean * SCORE_SCALE,
    amount(branch.fields),
    amount(branch.alike.members),
    (passages[branch.first]?.wording.mean ?? 0) * SCORE_SCALE,
    article ? 1 + share(article.prose, page.prose) : 0,
    amount(repeated?.alike.members ?? 0),
    amount(repeated?.rank ?? 0),
    amount(repeated?.size ?? 0),
    share(repeated?.alike.prose ?? 0, page.prose),
    share(repeated?.alike.linked ?? 0, repeated?.alike.size),
    share(passage.size, repeated?.size ?? 0),
    share(passages[repeated?.first ?? -1]?.linkShare ?? 0),
  ];
}

function neighbourFeatures(passage: Passage, other: Passage | undefined): number[] {
  if (!other) return [0, 0, 0, 0, 0];
  const distance = passage.region.depth - commonRegion(passage.region, other.region).depth;
  return [amount(other.size), share(other.linkShare), other.block.level, other.wording.mean * SCORE_SCALE, distance];
}

function wholePageFeatures(features: PageFeatures, headline: Passage | null, core: Region): number[] {
  const { head, page, passages } = features;
  const proseUnder = (hints: bigint): number =>
    share(
      passages.reduce((sum, passage) => sum + (passage.hints & hints ? passage.prose : 0), 0),
      page.prose,
    );
  return [
    amount(page.prose),
    share(page.linked, page.size),
    share(core.prose, page.prose),
    amount(core.prose),
    flag(headline),
    flag(head.type === 'article'),
    flag(isForum(features)),
    proseUnder(hintSet('thread')),
    proseUnder(hintSet('product')),
    proseUnder(hintSet('comment')),
  ];
}

/** Nothing but links, in a menu or footer. These are a third of a page, and need no judging. */
export function isMenuItem({ linkShare, region }: Passage): boolean {
  return linkShare > 0.95 && (region.hints & MENU) !== 0n;
}

/** Describes every passage by itself, its ancestors, its neighbours and its place in the page. */
export function describePassages(features: PageFeatures, headline: Passage | null): Rows {
  const { page, passages } = features;
  const core = findCore(features);
  const lineages = traceLineages(features, headline, core);
  const ofPage = wholePageFeatures(features, headline, core);
  const position = new PositionFeatures(features, headline, core);
  const values = new Uint8ClampedArray(passages.length * ROW_WIDTH);
  const known = new Map<Totals, number[]>();
  function sharedFeatures(totals: Totals): number[] {
    let features = known.get(totals);
    if (!features) known.set(totals, (features = totalsFeatures(totals, page)));
    return features;
  }

  let width = 0;
  for (const passage of passages) {
    if (!isMenuItem(passage)) {
      const { index, region } = passage;
      const lineage = lineages[region.index] as Lineage;
      const near = region.blocks > 1 ? region : (region.wider ?? page);
      const middle = near.wider ?? page;
      const groups = [
        ownFeatures(passage),
        cuesIn(passage.words),
        lineage.hints,
        lineageFeatures(lineage, passage, features),
        sharedFeatures(near),
        sharedFeatures(middle),
        sharedFeatures(middle.wider ?? page),
        sharedFeatures(lineage.branch),
        sharedFeatures(region.path),
        neighbourFeatures(passage, passages[index - 1]),
        neighbourFeatures(passage, passages[index + 1]),
        [core.depth - lineage.withCore.depth, share(index - near.first, near.blocks - 1), amount(near.fields)],
        position.describe(passage),
        ofPage,
      ];
      width = 0;
      for (const group of groups) {
        values.set(group, index * ROW_WIDTH + width);
        width += group.length;
      }
    }
    position.pass(passage);
  }
  return { width, values };
}
