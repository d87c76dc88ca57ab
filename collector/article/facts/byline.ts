import { matchesIn } from '../../dom/matching';
import type { PageAnalysis } from '../analysis';
import { commonRegion, holds } from '../features';
import { hintSet } from '../features/hints';
import type { Passage, Region } from '../features/types';

/** A short line by the headline or at the end of the article, where its author and date are given. */
export interface BylineLine {
  passage: Passage;
  /** Whether it stands by the headline. */
  leads: boolean;
  /** The line before it, if that is short enough to be its label, as "Written by" is. */
  label: string;
  /** The elements in or around the line that match. */
  find(selector: string): Element[];
}

const OF_OTHERS = hintSet('comment', 'related', 'navigation', 'review', 'consent', 'overlay', 'caption');
const ASIDE = hintSet('sidebar');
/** Their names and dates are of what they show. */
const QUOTED = /table|quote|code/;
const OF_BYLINE = hintSet('author', 'meta');
const LONGEST_LABEL = 20;
/** The first of them may be a standfirst. */
const PARAGRAPHS_BEFORE_BODY = 2;
const SHORTEST_PARAGRAPH = 120;
const LONGEST_LINE = 200;
const [LINES_BEFORE, LINES_AFTER, LINES_AT_END] = [6, 20, 8];

function findAround({ live }: PageAnalysis, passage: Passage, selector: string): Element[] {
  const found = matchesIn(live.blocks[passage.index], selector);
  const isOwn = ({ blocks, parent }: Region): boolean => !!parent && blocks === 1;
  for (let around = passage.region; !found.length && isOwn(around); around = around.parent as Region) {
    const element = live.boxes[around.index];
    if (element?.matches(selector)) found.push(element);
  }
  return found;
}

/** The lines that may speak of the article itself, the likeliest first. */
export function bylineLines(analysis: PageAnalysis): BylineLine[] {
  const { features, headline, choice } = analysis;
  const { passages } = features;
  const [first, last] = [choice?.passages[0], choice?.passages[choice.passages.length - 1]];
  if (!choice || !first || !last) return [];
  const top = headline ?? first;
  const story = commonRegion(top.region, choice.body);
  const inherited = top.hints | story.hints;

  const ofThisStory = (passage: Passage): boolean => {
    const { region, size, block, index } = passage;
    const isWithin = (index > top.index && index < first.index) || (story.tag === 'article' && holds(story, passage));
    if (region.hints & ~inherited & ASIDE && !isWithin) return false;
    if (size > LONGEST_LINE || QUOTED.test(block.kind) || region.hints & ~inherited & OF_OTHERS) return false;
    if (block.kind === 'figure' && !findAround(analysis, passage, '[rel~="author"]').length) return false;
    // The card of another story has a linked heading or an `article` of its own.
    for (let around = region; around.parent && !holds(around, top) && !holds(around, first); around = around.parent) {
      const opening = passages[around.first];
      const isCard = around.alike.members > 1 && around.blocks > 1 && opening?.headings && opening.linkShare > 0.9;
      if (isCard || around.tag === 'article') return false;
    }
    return true;
  };

  const before = passages.slice(Math.max(0, top.index - LINES_BEFORE), top.index).reverse();
  // Once the text is under way, its names and dates are those of its subject, unless the page says otherwise.
  const paragraphs = choice.passages.filter(({ prose, block }) => block.kind === 'text' && prose > SHORTEST_PARAGRAPH);
  const bodyAt = paragraphs[PARAGRAPHS_BEFORE_BODY - 1]?.index ?? Infinity;
  const isOutsideText = (passage: Passage): boolean =>
    passage.index < bodyAt || !!(passage.hints & ~inherited & OF_BYLINE) || !choice.passages.includes(passage);
  const leading = [
    ...passages
      .slice(top.index + (headline ? 1 : 0), Math.min(top.index + LINES_AFTER, last.index + 1))
      .filter(isOutsideText),
    ...before.filter((passage) => holds(story.depth > 1 ? (story.parent ?? story) : story, passage)),
  ];
  const closing = passages.slice(last.index, last.index + LINES_AT_END).filter((passage) => holds(story, passage));
  return [...leading, ...closing].flatMap((passage, index) => {
    const find = (selector: string): Element[] => findAround(analysis, passage, selector);
    const previous = passages[passage.index - 1]?.block.text ?? '';
    const label = previous.length > LONGEST_LABEL || /\d/.test(previous) ? '' : previous;
    return ofThisStory(passage) ? { passage, label, leads: index < leading.length, find } : [];
  });
}
