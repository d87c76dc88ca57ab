import { distanceFrom, holds } from '../features';
import { hintSet } from '../features/hints';
import { overlap, wordsOf } from '../features/text';
import type { Passage, Region, PageFeatures } from '../features/types';
import { amount, flag, offset, SCORE_SCALE, share } from './rows';

/** Parts after which the main content seldom goes on. */
const CLOSERS = (['comment', 'related', 'share', 'footer', 'author'] as const).map((hint) => hintSet(hint));
/** Blocks that begin alike for this long are copies. */
const COPY_LENGTH = 80;

/** Follows a page from top to bottom, to describe each passage by what came before it and what it repeats. */
export class PositionFeatures {
  private readonly titleWords: Set<string>;
  private readonly descriptionWords: Set<string>;
  private readonly coreWords = new Set<string>();
  private readonly afterPicture = new Set<number>();
  /** For each passage, the count that it shares with its copies, and how many of those come before it. */
  private readonly copies: { count: { total: number }; rank: number }[];
  private readonly start: number;
  private proseAtStart = 0;
  private proseBefore = 0;
  private heading: Passage | undefined;
  private lastHints = 0n;
  /** For each closer, the share of the prose that lay between the headline and its latest opening. */
  private readonly closedAt = CLOSERS.map(() => 0);

  constructor(
    private readonly features: PageFeatures,
    headline: Passage | null,
    private readonly core: Region,
  ) {
    const { head, passages, media } = features;
    this.titleWords = new Set(wordsOf(`${head.title} ${headline?.block.text ?? ''}`));
    this.descriptionWords = new Set(wordsOf(head.description));
    this.start = headline?.index ?? core.first;
    for (const { kind, next } of media) if (kind === 'picture') this.afterPicture.add(next);
    const counts = new Map<string, { total: number }>();
    this.copies = passages.map((passage) => {
      const { index, prose, size, words, block } = passage;
      if (index < this.start) this.proseAtStart += prose;
      if (size > COPY_LENGTH && holds(core, passage)) for (const word of words) this.coreWords.add(word);
      const key = block.text.slice(0, COPY_LENGTH);
      const count = counts.get(key) ?? { total: 0 };
      if (!count.total) counts.set(key, count);
      return { count, rank: count.total++ };
    });
  }

  describe(passage: Passage): number[] {
    const { features, core, heading, proseBefore } = this;
    const { index, words } = passage;
    return [
      share(index, features.passages.length),
      share(proseBefore, features.page.prose),
      offset(index - this.start),
      offset((proseBefore - this.proseAtStart) / 20),
      offset(distanceFrom(core, passage)),
      flag(this.afterPicture.has(index)),
      amount(this.copies[index]?.count.total ?? 0),
      amount(this.copies[index]?.rank ?? 0),
      share(overlap(words, this.titleWords)),
      share(overlap(words, this.descriptionWords)),
      share(overlap(words, this.coreWords)),
      amount(index - (heading?.index ?? index)),
      heading?.block.level ?? 0,
      heading?.wording.least ?? 0,
      (heading?.wording.mean ?? 0) * SCORE_SCALE,
      share(heading?.linkShare ?? 0),
    ].concat(this.closedAt);
  }

  pass(passage: Passage): void {
    this.proseBefore += passage.prose;
    if (passage.headings) this.heading = passage;
    const opened = passage.index > this.start ? passage.hints & ~this.lastHints : 0n;
    this.lastHints = passage.hints;
    if (!opened) return;
    CLOSERS.forEach((hints, closer) => {
      if (opened & hints)
        this.closedAt[closer] = 1 + share(this.proseBefore - this.proseAtStart, this.features.page.prose);
    });
  }
}
