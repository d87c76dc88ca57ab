import { distanceFrom, holds } from '../features';
import { hintSet } from '../features/hints';
import { overlap, wordsOf } from '../features/text';
import type { Passage, Region, PageFeatures } from '../features/types';
import type { FeatureGroup } from './feature-table';
import { amount, flag, offset, SCORE_SCALE, share } from './scales';

/** Parts after which the main content seldom goes on. */
const CLOSERS = ['comment', 'related', 'share', 'footer', 'author'] as const;
const ANY_CLOSER = hintSet(...CLOSERS);
/** Blocks that begin alike for this long are copies. */
const COPY_LENGTH = 80;

/** Follows a page from top to bottom, to describe each passage by what came before it and what it repeats. */
export class PositionFeatures {
  private readonly titleWords: Set<string>;
  private readonly descriptionWords: Set<string>;
  private readonly coreWords = new Set<string>();
  private readonly afterPicture = new Set<number>();
  private readonly afterRule = new Set<number>();
  /** For each passage, the count that it shares with its copies, and how many of those come before it. */
  private readonly copies: { count: { total: number }; rank: number }[];
  private readonly start: number;
  private proseAtStart = 0;
  private proseBefore = 0;
  private heading: Passage | undefined;
  private lastHints = 0n;
  /** For each closer, the share of the prose that lay between the headline and its latest opening. */
  closedAt = {
    comment: 0,
    related: 0,
    share: 0,
    footer: 0,
    author: 0,
    commentLabel: 0,
    onwardLabel: 0,
    h1: 0,
    rule: 0,
  };

  constructor(
    private readonly features: PageFeatures,
    headline: Passage | null,
    private readonly core: Region,
  ) {
    const { head, passages, media } = features;
    this.titleWords = new Set(wordsOf(`${head.title} ${headline?.block.text ?? ''}`));
    this.descriptionWords = new Set(wordsOf(head.description));
    this.start = headline?.index ?? core.first;
    for (const { kind, next } of media) {
      if (kind === 'picture') this.afterPicture.add(next);
      if (kind === 'rule') this.afterRule.add(next);
    }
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

  describe(passage: Passage): FeatureGroup {
    const { features, core, heading, proseBefore } = this;
    const { index, words } = passage;
    return {
      index: share(index, features.passages.length),
      proseBefore: share(proseBefore, features.page.prose),
      fromHeadline: offset(index - this.start),
      proseFromHeadline: offset((proseBefore - this.proseAtStart) / 20),
      fromCore: offset(distanceFrom(core, passage)),
      afterPicture: flag(this.afterPicture.has(index)),
      copies: amount(this.copies[index]?.count.total ?? 0),
      copiesBefore: amount(this.copies[index]?.rank ?? 0),
      titleOverlap: share(overlap(words, this.titleWords)),
      descriptionOverlap: share(overlap(words, this.descriptionWords)),
      coreOverlap: share(overlap(words, this.coreWords)),
      fromHeading: amount(index - (heading?.index ?? index)),
      headingLevel: heading?.block.level ?? 0,
      headingLeastScore: heading?.wording.least ?? 0,
      headingScore: (heading?.wording.mean ?? 0) * SCORE_SCALE,
      headingLinked: share(heading?.linkShare ?? 0),
    };
  }

  pass(passage: Passage): void {
    const { index, hints, block, linked } = passage;
    this.proseBefore += passage.prose;
    if (passage.headings) this.heading = passage;
    const opened = hints & ~this.lastHints & ANY_CLOSER;
    this.lastHints = hints;
    if (index <= this.start) return;
    if (opened) for (const hint of CLOSERS) if (opened & hintSet(hint)) this.close(hint);
    if (passage.commentLabels && !linked) this.close('commentLabel');
    if (passage.onwardLabels && block.level) this.close('onwardLabel');
    if (block.level === 1) this.close('h1');
    if (this.afterRule.has(index + 1)) this.close('rule');
  }

  private close(closer: keyof typeof this.closedAt): void {
    const at = 1 + share(this.proseBefore - this.proseAtStart, this.features.page.prose);
    this.closedAt = { ...this.closedAt, [closer]: at };
  }
}
