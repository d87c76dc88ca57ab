// What the first stage knows of a passage. Any change here needs `npm run train:article`.
import { remembered } from '../../remembered';
import { commonRegion, distanceFrom, holds } from '../features';
import { hintSet } from '../features/hints';
import { scoreWords, type Lexicon } from '../features/lexicon';
import { addressWords } from '../features/text';
import { isForum } from '../features/threads';
import type { PageFeatures, Passage, Region, Totals } from '../features/types';
import type { BlockKind, TextStyle } from '../outline/types';
import { FeatureTable, type FeatureGroup } from './feature-table';
import { findCore, traceLineages, type Lineage } from './landmarks';
import { PositionFeatures } from './position';
import { amount, flag, offset, SCORE_SCALE, share } from './scales';

const KINDS: BlockKind[] = ['heading', 'text', 'quote', 'list', 'table', 'code', 'figure'];
const TAGS = ['p', 'li', 'td', 'div', 'span', 'a'];
const MENU = hintSet('navigation', 'footer');
const BUTTON = hintSet('button', 'share', 'signup');

function ownFeatures(passage: Passage, lexicon: Lexicon): FeatureGroup {
  const { block, region, shape, size, linkShare, wording, inner } = passage;
  const { characters, lines, links } = block;
  const address = scoreWords(addressWords(block.address), lexicon.addresses);
  return {
    size: amount(size),
    lineSize: amount(size / lines),
    lines: amount(lines),
    linked: share(linkShare),
    links: amount(links),
    jumps: share(block.jumps, links),
    outLinks: share(block.outLinks, links),
    beforeLink: links && amount(block.beforeLink + 1),
    afterLink: links && amount(characters - block.beforeLink - block.linked + 1),
    addressScore: address.mean * SCORE_SCALE,
    addressLeastScore: address.least,
    bold: share(block.bold, characters),
    italic: share(block.italic, characters),
    control: share(block.control, characters),
    pictures: amount(block.pictures),
    digits: share(shape.digits),
    capitals: share(shape.capitals),
    commas: share(shape.commas, 0.1),
    stops: share(shape.stops, 0.1),
    ending: shape.ending,
    price: passage.prices,
    date: passage.dates,
    kind: KINDS.indexOf(block.kind),
    level: block.level,
    isCode: flag(block.kind === 'code'),
    tag: TAGS.indexOf(region.tag) + 1,
    hasName: flag(region.name),
    wrappers: region.depth - (region.wider?.depth ?? 0),
    score: wording.mean * SCORE_SCALE,
    leastScore: wording.least,
    innerScore: inner.least,
    innerButton: flag(inner.hints & BUTTON),
  };
}

const NO_STYLE = { fontSize: 0, sameColour: 0, indent: 0, width: 0 };

/** How a block is drawn, compared with the running text. */
function styleFeatures(own: TextStyle | null, usual: TextStyle | null): FeatureGroup {
  if (!own || !usual) return NO_STYLE;
  return {
    fontSize: share(own.fontSize, usual.fontSize),
    sameColour: 1 + flag(own.colour === usual.colour),
    indent: offset(own.left - usual.left),
    width: 1 + share(own.width, usual.width),
  };
}

/** The style of the paragraph of the core that has most prose. */
function usualStyle({ passages }: PageFeatures, core: Region): TextStyle | null {
  const weight = ({ block, prose, region }: Passage): number => (block.kind === 'text' ? prose + region.path.prose : 0);
  return passages.slice(core.first, core.end).reduce((best, other) => (weight(other) > weight(best) ? other : best))
    .block.style;
}

function totalsFeatures(totals: Totals, page: Region): FeatureGroup {
  const { blocks, size, prose } = totals;
  return {
    proseShare: share(prose, page.prose),
    linked: share(totals.linked, size),
    prose: share(prose, size),
    blocks: amount(blocks),
    headings: share(totals.headings, blocks),
    pictures: share(totals.pictures, blocks),
    score: size && (SCORE_SCALE * totals.score) / size,
  };
}

/** What tells an advert, a form or comments from a box of the author's. */
function branchFeatures(branch: Region, { passages }: PageFeatures): FeatureGroup {
  const { blocks } = branch;
  const opening = passages[branch.first];
  return {
    nameScore: branch.naming.mean * SCORE_SCALE,
    siblings: amount(branch.alike.members),
    openingScore: (opening?.wording.mean ?? 0) * SCORE_SCALE,
    openingLevel: opening?.block.level ?? 0,
    fields: amount(branch.fields),
    teaserHeadings: share(branch.teaserHeadings, blocks),
    sponsored: share(branch.sponsored, blocks),
    controls: share(branch.controls, blocks),
    prices: share(branch.prices, blocks),
    dates: share(branch.dates, blocks),
    commentLabels: share(branch.commentLabels, blocks),
    advertLabels: share(branch.advertLabels, blocks),
    onwardLabels: share(branch.onwardLabels, blocks),
  };
}

function lineageFeatures(
  lineage: Lineage,
  passage: Passage,
  core: Region,
  { page, passages }: PageFeatures,
): FeatureGroup {
  const { named, outerNamed, withHeadline, withCore, repeated, article } = lineage;
  const { region } = passage;
  return {
    nameScore: (named?.naming.mean ?? 0) * SCORE_SCALE,
    nameLeastScore: named?.naming.least ?? 0,
    nameMostScore: named?.naming.most ?? 0,
    outerNameScore: (outerNamed?.naming.mean ?? 0) * SCORE_SCALE,
    leastScore: lineage.leastScore,
    leastMeanScore: lineage.leastMeanScore * SCORE_SCALE,
    bestMeanScore: lineage.bestMeanScore * SCORE_SCALE,
    withHeadlineProse: share(withHeadline.prose, page.prose),
    withHeadlineBlocks: share(withHeadline.blocks, page.blocks),
    belowHeadline: region.depth - withHeadline.depth,
    withCoreSize: share(withCore.size, page.size),
    belowCore: region.depth - withCore.depth,
    aboveCore: core.depth - withCore.depth,
    nearerHeadline: offset(withHeadline.depth - withCore.depth),
    articleProse: article ? 1 + share(article.prose, page.prose) : 0,
    articleHasHeadline: article ? 1 + flag(article.depth <= withHeadline.depth) : 0,
    inMain: flag(lineage.isInMain),
    repeats: amount(repeated?.alike.members ?? 0),
    repeatRank: amount(repeated?.rank ?? 0),
    repeatSize: amount(repeated?.size ?? 0),
    repeatsProse: share(repeated?.alike.prose ?? 0, page.prose),
    repeatsSize: share(repeated?.alike.size ?? 0, page.size),
    repeatsLinked: share(repeated?.alike.linked ?? 0, repeated?.alike.size),
    repeatPrices: amount(repeated?.prices ?? 0),
    repeatDates: amount(repeated?.dates ?? 0),
    shareOfRepeat: share(passage.size, repeated?.size ?? 0),
    repeatOpensLinked: share(passages[repeated?.first ?? -1]?.linkShare ?? 0),
  };
}

function neighbourFeatures(passage: Passage, other: Passage | undefined): FeatureGroup {
  return {
    size: amount(other?.size ?? 0),
    linked: share(other?.linkShare ?? 0),
    level: other?.block.level ?? 0,
    ending: other?.shape.ending ?? 0,
    score: (other?.wording.mean ?? 0) * SCORE_SCALE,
    distance: other ? passage.region.depth - commonRegion(passage.region, other.region).depth : 0,
  };
}

function wholePageFeatures(features: PageFeatures, headline: Passage | null, core: Region): FeatureGroup {
  const { head, page, passages } = features;
  const proseUnder = (hints: bigint): number =>
    share(
      passages.reduce((sum, passage) => sum + (passage.hints & hints ? passage.prose : 0), 0),
      page.prose,
    );
  const { pathname } = new URL(head.url);
  return {
    prose: amount(page.prose),
    blocks: amount(page.blocks),
    linked: share(page.linked, page.size),
    prices: amount(page.prices),
    dates: amount(page.dates),
    coreShare: share(core.prose, page.prose),
    coreProse: amount(core.prose),
    headlineSize: amount(headline?.size ?? 0),
    statedType: ['website', '', 'product', 'article'].indexOf(head.type) + 1,
    pathSize: amount(pathname.length),
    isListing: flag(/\/(collections?|categor\w+|c|shop|tags?|topics)\/|\/(news|blog)\/?$/.test(pathname)),
    isForum: flag(isForum(features)),
    threadProse: proseUnder(hintSet('thread')),
    productProse: proseUnder(hintSet('product')),
    commentProse: proseUnder(hintSet('comment')),
  };
}

/** Nothing but links, in a menu or footer. These are a third of a page, and need no judging. */
export function isMenuItem({ linkShare, region }: Passage): boolean {
  return linkShare > 0.95 && (region.hints & MENU) !== 0n;
}

/** The innermost region that holds the headline and the first sentence under it. */
function findStory({ passages, page }: PageFeatures, headline: Passage | null): Region {
  const opening =
    headline && passages.find(({ index, prose, headings }) => index > headline.index && prose > 15 && !headings);
  return opening ? commonRegion(headline.region, opening.region) : page;
}

/** Describes every passage by itself, its ancestors, its neighbours and its place in the page. */
export function describePassages(features: PageFeatures, headline: Passage | null, lexicon: Lexicon): FeatureTable {
  const { page, passages } = features;
  const core = findCore(features);
  const story = findStory(features, headline);
  const lineages = traceLineages(features, headline, core);
  const ofPage = wholePageFeatures(features, headline, core);
  const ofStory = { proseShare: share(story.prose, page.prose), tag: ['main', 'article'].indexOf(story.tag) + 1 };
  const style = usualStyle(features, core);
  const position = new PositionFeatures(features, headline, core);
  const ofTotals = remembered((totals: Totals) => totalsFeatures(totals, page));
  const ofBranch = remembered((branch: Region) => branchFeatures(branch, features));
  const table = new FeatureTable(passages.length);
  const setRow = table.addColumns();
  for (const passage of passages) {
    if (!isMenuItem(passage)) {
      const { index, region } = passage;
      const lineage = lineages[region.index] as Lineage;
      const parent = region.blocks > 1 ? region : (region.wider ?? page);
      const second = parent.wider ?? page;
      setRow(index, {
        own: ownFeatures(passage, lexicon),
        style: styleFeatures(passage.block.style, style),
        cue: passage.cues,
        hint: lineage.hints,
        lineage: lineageFeatures(lineage, passage, core, features),
        ancestor1: ofTotals(parent),
        ancestor2: ofTotals(second),
        ancestor3: ofTotals(second.wider ?? page),
        samePath: ofTotals(region.path),
        branch: ofTotals(lineage.branch),
        inBranch: ofBranch(lineage.branch),
        previous: neighbourFeatures(passage, passages[index - 1]),
        next: neighbourFeatures(passage, passages[index + 1]),
        place: {
          inParent: share(index - parent.first, parent.blocks - 1),
          parentFields: amount(parent.fields),
          parentSponsored: share(parent.sponsored, parent.blocks),
          parentAdvertLabels: share(parent.advertLabels, parent.blocks),
          parentTeaserHeadings: share(parent.teaserHeadings, parent.blocks),
          parentControls: share(parent.controls, parent.blocks),
          inStory: flag(holds(story, passage)),
          fromStory: offset(distanceFrom(story, passage)),
        },
        position: position.describe(passage),
        after: position.closedAt,
        story: ofStory,
        page: ofPage,
      });
    }
    position.pass(passage);
  }
  return table;
}
