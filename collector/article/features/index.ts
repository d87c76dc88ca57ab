import type { Block, Outline } from '../outline/types';
import { cuesIn, NO_CUES } from './cues';
import { nameReader, scoreWords, TOP_SCORE, type Lexicon, type NameFeatures } from './lexicon';
import { ENDINGS, LONGEST_LABEL, openingWords, shapeOf } from './text';
import type { Passage, Peers, Region, PageFeatures, Totals } from './types';

/** Lines of this size and over count wholly as prose. */
const FULL_LINE = 100;
/** A region with more of the page's text than this is a wrapper, whatever it is called. */
const WRAPPER_SHARE = 0.85;
/** Starts a sum of fractions. From a plain 0, V8 would rebuild every object at its first addition. */
const ZERO = -0;

function addTo(sum: Totals, part: Totals): void {
  sum.blocks += part.blocks;
  sum.size += part.size;
  sum.linked += part.linked;
  sum.prose += part.prose;
  sum.headings += part.headings;
  sum.teaserHeadings += part.teaserHeadings;
  sum.pictures += part.pictures;
  sum.fields += part.fields;
  sum.sponsored += part.sponsored;
  sum.controls += part.controls;
  sum.prices += part.prices;
  sum.dates += part.dates;
  sum.commentLabels += part.commentLabels;
  sum.advertLabels += part.advertLabels;
  sum.onwardLabels += part.onwardLabels;
  sum.score += part.score;
}

function measure(block: Block, index: number, region: Region, inner: NameFeatures, lexicon: Lexicon): Passage {
  const shape = shapeOf(block.text);
  const { size } = shape;
  const words = openingWords(block.text);
  const wording = scoreWords(words, lexicon.words);
  const cues = cuesIn(words);
  const label = size < LONGEST_LABEL ? cues : NO_CUES;
  const linkShare = block.linked / block.characters;
  const fullness = Math.min(1, size / block.lines / FULL_LINE + (shape.ending >= ENDINGS.question ? 0.3 : 0));
  return {
    index,
    block,
    region,
    shape,
    words,
    wording,
    cues,
    inner,
    linkShare,
    hints: 0n,
    blocks: 1,
    size,
    linked: size * linkShare,
    prose: size * (1 - linkShare) * fullness * fullness,
    headings: block.level && 1,
    teaserHeadings: Number(block.level > 0 && linkShare > 0.9 && !block.address.includes('#') && !block.outLinks),
    pictures: block.pictures,
    fields: block.fields,
    sponsored: block.sponsored,
    controls: block.control && 1,
    prices: +shape.hasPrice,
    dates: +shape.hasDate,
    commentLabels: label.comment && 1,
    advertLabels: label.advert && 1,
    onwardLabels: label.onward && 1,
    score: size * (wording.mean || TOP_SCORE / 2),
  };
}

function newPeers(id: number): Peers {
  return {
    id,
    members: 0,
    blocks: 0,
    size: ZERO,
    linked: ZERO,
    prose: ZERO,
    headings: 0,
    teaserHeadings: 0,
    pictures: 0,
    fields: 0,
    sponsored: 0,
    controls: 0,
    prices: 0,
    dates: 0,
    commentLabels: 0,
    advertLabels: 0,
    onwardLabels: 0,
    score: ZERO,
  };
}

/** Links each region to its look-alikes, among its siblings and across the page. Returns how many groups there are. */
function findPeers(regions: Region[], passages: Passage[]): number {
  const groups = new Map<string, Peers>();
  function group(key: string): Peers {
    let peers = groups.get(key);
    if (!peers) groups.set(key, (peers = newPeers(groups.size)));
    return peers;
  }
  for (const region of regions) {
    const { parent, tag, name } = region;
    const look = `${tag} ${/^[^\s\d]*/.exec(name)?.[0]}`;
    region.path = group(`${parent?.path.id}/${look}`);
    region.alike = group(`${parent?.index} ${look}`);
    region.rank = region.alike.members++;
    addTo(region.alike, region);
  }
  for (const passage of passages) addTo(passage.region.path, passage);
  return groups.size;
}

/** Measures every block of an outline, and every box by what it holds. The outline must have a block. */
export function measurePage({ head, boxes, blocks, media }: Outline, lexicon: Lexicon): PageFeatures {
  const readName = nameReader(lexicon);
  const unknown = newPeers(0);
  const regions: Region[] = [];
  for (const { parent: parentIndex, tag, name } of boxes) {
    const parent = regions[parentIndex] ?? null;
    regions.push({
      index: regions.length,
      tag,
      name,
      // The body's classes describe the whole page.
      naming: readName(parent ? `${tag} ${name}` : ''),
      hints: 0n,
      parent,
      depth: parent ? parent.depth + 1 : 0,
      first: blocks.length,
      end: 0,
      wider: null,
      alike: unknown,
      rank: 0,
      path: unknown,
      blocks: 0,
      size: ZERO,
      linked: ZERO,
      prose: ZERO,
      headings: 0,
      teaserHeadings: 0,
      pictures: 0,
      fields: 0,
      sponsored: 0,
      controls: 0,
      prices: 0,
      dates: 0,
      commentLabels: 0,
      advertLabels: 0,
      onwardLabels: 0,
      score: ZERO,
    });
  }
  const regionAt = (index: number): Region => regions[index] as Region;
  const page = regionAt(0);

  const passages = blocks.map((block, index) => {
    const region = regionAt(block.box);
    const passage = measure(block, index, region, readName(block.innerName), lexicon);
    addTo(region, passage);
    region.first = Math.min(region.first, index);
    region.end = index + 1;
    return passage;
  });
  for (const { box, kind } of media) {
    if (kind === 'picture') regionAt(box).pictures++;
    if (kind === 'field') regionAt(box).fields++;
  }
  for (let index = regions.length - 1; index > 0; index--) {
    const region = regionAt(index);
    const parent = region.parent as Region;
    addTo(parent, region);
    parent.first = Math.min(parent.first, region.first);
    parent.end = Math.max(parent.end, region.end);
  }
  for (const region of regions) {
    const { parent, naming, prose } = region;
    if (!parent) continue;
    region.wider = parent.blocks > region.blocks ? parent : parent.wider;
    region.hints = parent.hints | (prose > WRAPPER_SHARE * page.prose ? 0n : naming.hints);
  }
  for (const passage of passages) {
    passage.hints = passage.region.hints | (passage.size < FULL_LINE ? passage.inner.hints : 0n);
  }
  const placed = media.map(({ box, kind, next }) => ({ region: regionAt(box), kind, next }));
  return { head, page, regions, passages, media: placed, peerCount: findPeers(regions, passages) };
}

export function passagesIn({ passages }: PageFeatures, { first, end }: Region): Passage[] {
  return passages.slice(first, end);
}

export function holds(region: Region, { index }: Passage): boolean {
  return region.first <= index && index < region.end;
}

/** How many passages before (negative) or after the region this one stands. */
export function distanceFrom({ first, end }: Region, { index }: Passage): number {
  return index < first ? index - first : Math.max(0, index + 1 - end);
}

/** The innermost region that holds both. */
export function commonRegion(one: Region, other: Region): Region {
  while (one !== other) {
    if (one.depth > other.depth) one = one.parent as Region;
    else other = other.parent as Region;
  }
  return one;
}
