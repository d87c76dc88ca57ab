// What the first forest knows of a passage. Any change here needs `npm run train:article`.
import type { BlockKind } from '../outline/types';
import { commonRegion, holds } from '../survey';
import { hintSet } from '../survey/hints';
import { overlap, wordsOf } from '../survey/text';
import type { Passage, Region, Survey, Totals } from '../survey/types';
import { findCore, traceLineages, type Lineage } from './landmarks';
import { amount, flag, offset, ROW_WIDTH, share, type Rows } from './rows';

const KINDS: BlockKind[] = ['heading', 'text', 'quote', 'list', 'table', 'code', 'figure'];
const TAGS = ['p', 'li', 'td', 'div', 'span', 'a'];
/** Parts after which the main content seldom goes on. */
const CLOSERS = (['comment', 'related', 'share', 'footer', 'author'] as const).map((hint) => hintSet(hint));
const INNER_HINTS = [hintSet('author', 'meta'), hintSet('button', 'share', 'signup'), hintSet('product')];
const SCORE_SCALE = 4;

function ownFeatures({ block, region, shape, size, linkShare, wording, inner }: Passage): number[] {
  const { characters, lines, links } = block;
  return [
    amount(size),
    amount(size / lines),
    amount(lines),
    share(linkShare),
    amount(links),
    share(block.jumps, links),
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

function lineageFeatures(lineage: Lineage, passage: Passage, { page, passages }: Survey): number[] {
  const { named, outerNamed, withHeadline, withCore, branch, repeated, article } = lineage;
  const { region } = passage;
  return [
    (named?.reading.mean ?? 0) * SCORE_SCALE,
    named?.reading.least ?? 0,
    named?.reading.most ?? 0,
    (outerNamed?.reading.mean ?? 0) * SCORE_SCALE,
    lineage.leastScore,
    lineage.leastMeanScore * SCORE_SCALE,
    lineage.bestMeanScore * SCORE_SCALE,
    share(withHeadline.prose, page.prose),
    share(withHeadline.blocks, page.blocks),
    region.depth - withHeadline.depth,
    share(withCore.size, page.size),
    region.depth - withCore.depth,
    offset(withHeadline.depth - withCore.depth),
    branch.reading.mean * SCORE_SCALE,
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

function pageFeatures({ head, page, passages }: Survey, headline: Passage | null, core: Region): number[] {
  const proseUnder = (hints: number): number =>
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
    flag(/forum|thread|topic|question|discuss|community|\/t\//i.test(head.url + page.name)),
    proseUnder(hintSet('thread')),
    proseUnder(hintSet('product')),
    proseUnder(hintSet('comment')),
  ];
}

/** Describes every passage by itself, its ancestors, its neighbours and its place in the page. */
export function describePassages(survey: Survey, headline: Passage | null): Rows {
  const { head, page, passages, media } = survey;
  const core = findCore(survey);
  const lineages = traceLineages(survey, headline, core);
  const ofPage = pageFeatures(survey, headline, core);
  const titleWords = new Set(wordsOf(`${head.title} ${headline?.block.text ?? ''}`));
  const descriptionWords = new Set(wordsOf(head.description));
  const coreWords = new Set<string>();
  for (const { words, size } of passages.slice(core.first, core.end)) {
    if (size > 80) for (const word of words) coreWords.add(word);
  }
  const afterPicture = new Set(media.filter(({ kind }) => kind === 'picture').map(({ next }) => next));
  const copies = new Map<string, { total: number; seen: number }>();
  const copiesOf = passages.map(({ block }) => {
    const key = block.text.slice(0, 80);
    const count = copies.get(key) ?? { total: 0, seen: 0 };
    if (!count.total++) copies.set(key, count);
    return count;
  });
  const start = headline?.index ?? core.first;
  const proseAtStart = passages.slice(0, start).reduce((sum, { prose }) => sum + prose, 0);
  const closedAt = CLOSERS.map(() => -1);

  const values = new Uint8ClampedArray(passages.length * ROW_WIDTH);
  let width = 0;
  let proseBefore = 0;
  let heading: Passage | undefined;
  for (const passage of passages) {
    const { index, region, words } = passage;
    const lineage = lineages[region.index] as Lineage;
    const near = region.blocks > 1 ? region : (region.wider ?? page);
    const middle = near.wider ?? page;
    const copy = copiesOf[index] as { total: number; seen: number };
    const groups = [
      ownFeatures(passage),
      lineage.hints,
      lineageFeatures(lineage, passage, survey),
      totalsFeatures(near, page),
      totalsFeatures(middle, page),
      totalsFeatures(middle.wider ?? page, page),
      totalsFeatures(lineage.branch, page),
      totalsFeatures(region.path, page),
      neighbourFeatures(passage, passages[index - 1]),
      neighbourFeatures(passage, passages[index + 1]),
      closedAt.map((prose) => (prose < 0 ? 0 : 1 + share(prose, page.prose))),
      ofPage,
      [
        share(index, passages.length),
        share(proseBefore, page.prose),
        offset(index - start),
        offset((proseBefore - proseAtStart) / 20),
        holds(core, passage) ? 128 : offset(index < core.first ? index - core.first : index + 1 - core.end),
        core.depth - lineage.withCore.depth,
        share(index - near.first, near.blocks - 1),
        amount(near.fields),
        flag(afterPicture.has(index)),
        amount(copy.total),
        amount(copy.seen++),
        share(overlap(words, titleWords)),
        share(overlap(words, descriptionWords)),
        share(overlap(words, coreWords)),
        amount(index - (heading?.index ?? index)),
        heading?.block.level ?? 0,
        heading?.wording.least ?? 0,
        (heading?.wording.mean ?? 0) * SCORE_SCALE,
        share(heading?.linkShare ?? 0),
      ],
    ];
    width = 0;
    for (const group of groups) {
      values.set(group, index * ROW_WIDTH + width);
      width += group.length;
    }
    proseBefore += passage.prose;
    if (passage.headings) heading = passage;
    if (index <= start) continue;
    CLOSERS.forEach((hints, closer) => {
      // Remembers how much prose came between the headline and the latest such part.
      const opens = passage.hints & hints && !((passages[index - 1]?.hints ?? 0) & hints);
      if (opens) closedAt[closer] = Math.max(0, proseBefore - proseAtStart);
    });
  }
  return { width, values };
}
