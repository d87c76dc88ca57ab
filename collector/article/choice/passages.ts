// The model judges blocks one at a time. These rules make a whole article of its verdicts.
import { commonRegion } from '../survey';
import { hintSet } from '../survey/hints';
import { ENDINGS } from '../survey/text';
import type { Passage, Region, Survey } from '../survey/types';

const NOTE = hintSet('note');
const ASIDE = hintSet('sidebar');
const FORMULA = hintSet('formula');
const CLUTTER = hintSet(
  'navigation',
  'footer',
  'comment',
  'related',
  'share',
  'advert',
  'signup',
  'consent',
  'overlay',
  'hidden',
  'author',
  'form',
  'button',
  'contents',
);

/** Whether something is named as clutter by an element below `holder`. */
export function isClutter(hints: number, holder: Region): boolean {
  return (hints & ~holder.hints & CLUTTER) !== 0;
}

/** Whether a doubtful passage with content on both sides of it reads as part of that content. */
function belongsBetween(passage: Passage, holder: Region, chance: number): boolean {
  const { block, region, shape, linkShare } = passage;
  const own = region.hints & ~holder.hints;
  if (own & FORMULA) return true;
  if (block.control === block.characters || isClutter(region.hints, holder)) return false;
  const isSentence = shape.ending >= ENDINGS.colon;
  if (own & NOTE && linkShare < 0.5) return true;
  if (own & ASIDE && (!isSentence || linkShare > 0.5)) return false;
  if (block.kind === 'code' || block.kind === 'table') return chance > 0.01;
  if (isSentence && region.depth - holder.depth <= 3) return chance > 0.03;
  return chance > 0.2;
}

function fillGaps(passages: Passage[], chances: Float32Array, kept: Set<Passage>): void {
  let last: Passage | undefined;
  for (const passage of passages) {
    if (!kept.has(passage)) continue;
    if (last && passage.index - last.index > 1 && passage.index - last.index <= 8 + 1) {
      const holder = commonRegion(last.region, passage.region);
      for (const between of passages.slice(last.index + 1, passage.index)) {
        if (belongsBetween(between, holder, chances[between.index] ?? 0)) kept.add(between);
      }
    }
    last = passage;
  }
}

/** A heading comes with what follows it, and goes if nothing after it is kept. */
function settleHeadings(passages: Passage[], chances: Float32Array, kept: Set<Passage>, start: number): void {
  let next: Passage | undefined;
  for (let index = passages.length - 1; index >= 0; index--) {
    const passage = passages[index] as Passage;
    const { level } = passage.block;
    if (level && !next) kept.delete(passage);
    else if (level && next?.index === index + 1 && index > start && (next.block.level || 7) > level) {
      const holder = commonRegion(passage.region, next.region);
      if (!isClutter(passage.region.hints, holder) && (chances[index] ?? 0) > 0.03) kept.add(passage);
    }
    if (kept.has(passage)) next = passage;
  }
}

/** The passages that make the article, without the headline. */
export function choosePassages({ passages }: Survey, headline: Passage | null, chances: Float32Array): Set<Passage> {
  const body = passages.filter((passage) => passage !== headline);
  const best = body.reduce((most, { index, headings }) => (headings ? most : Math.max(most, chances[index] ?? 0)), 0);
  const bar = 0.42 * Math.min(1, best / 0.9);
  const kept = new Set(body.filter(({ index }) => (chances[index] ?? 0) > bar));
  fillGaps(passages, chances, kept);
  settleHeadings(passages, chances, kept, headline?.index ?? -1);
  if (headline) kept.delete(headline);
  return kept;
}
