// Readers' comments look like prose, and many sites call them by no name that we know.
import { passagesIn } from '../features';
import { hasCue } from '../features/cues';
import { hintSet } from '../features/hints';
import { wordsOf } from '../features/text';
import type { Passage, Region, PageFeatures } from '../features/types';

const COMMENTS = hintSet('comment');
const LONGEST_LABEL = 40;
/** The most blocks that are searched for comments when no label announces them. */
const MOST_UNANNOUNCED = 40;
/** These scripts have no spaces, so their words are no cues. */
const UNSPACED_LABEL = /コメント|评论|評論|留言|댓글|ความคิดเห็น/;
const COUNTED = /^\d+ |\(\d+\)$/;
const DATE = /\d[./:-]\d\d?[./:-]\d|\b20\d\d\b/;

function speaksOfComments({ size, words, block }: Passage): boolean {
  return size < LONGEST_LABEL && (hasCue(words, 'comment') || UNSPACED_LABEL.test(block.text));
}

/** Plain comments in a list make one block, which ends in the link to answer the last. */
function isListOfReplies({ block: { kind, links, text } }: Passage): boolean {
  return kind === 'list' && links > 1 && hasCue(wordsOf(text.slice(-LONGEST_LABEL)).slice(-1), 'comment');
}

/** The last of the look-alike entries, with no headings, that a region ends in. */
function lastEntry(region: Region, passages: Passage[]): Region | undefined {
  const around = passages.findLast(({ block }) => block.control < block.characters)?.region.wider;
  const entry = around?.alike.members === 1 ? around.wider : around;
  return entry && entry.depth > region.depth && entry.alike.members > 1 && !entry.headings ? entry : undefined;
}

/** Whether a region that follows the opening of a story holds comments on it. */
export function isComments(features: PageFeatures, region: Region, isOutsideStory: boolean): boolean {
  if (region.naming.hints & COMMENTS) return region.alike.blocks > 1;
  const label = features.passages[region.first];
  if (!label || region.blocks < 2) return false;
  const isAnnounced = speaksOfComments(label);
  // A section of a manual may be about comments or responses. Real ones are counted, dated or outside the story.
  if (isAnnounced && label.headings && COUNTED.test(label.block.text)) return true;
  if (!isAnnounced && (!isOutsideStory || region.blocks > MOST_UNANNOUNCED)) return false;
  const passages = passagesIn(features, region);
  const entry = lastEntry(region, passages);
  if (!entry) return isAnnounced && passages.some(isListOfReplies);
  const lines = passagesIn(features, entry).filter(({ size }) => size < LONGEST_LABEL);
  const isDated = lines.some(({ block }) => DATE.test(block.text));
  if (isAnnounced) return isDated || isOutsideStory;
  const endsInForm = passages.some(({ index, fields }) => fields && index >= entry.end);
  return isDated && (endsInForm || lines.some(speaksOfComments));
}
