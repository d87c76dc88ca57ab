// What an author wrote first or last is often too short for the model to believe in.
import { NO_CUES } from '../features/cues';
import { ENDINGS } from '../features/text';
import type { Passage, Region } from '../features/types';
import type { ProbabilityOf } from './gaps';

const BESIDE = 0.1;
const CORRECTION = /^(corrections?|korrektur|berichtigung|rectificatif|corrección|correção|rettifica|訂正|更正)\W/i;

function isPlainSentence(passage: Passage, edge: Region): boolean {
  const { region, block, shape } = passage;
  const isAlike = region.tag === 'p' && region.name === edge.name;
  // One link makes a plea or a teaser of it, and several a list of sources.
  const isOwn = !block.linked || (block.links > 1 && block.beforeLink > 0);
  // Without a link, "next" and "more" are ordinary words.
  const hasCue = Object.entries(passage.cues).some(([cue, place]) => place && (cue !== 'onward' || block.linked));
  return isAlike && isOwn && !block.italic && shape.ending >= ENDINGS.question && !hasCue;
}

/** Code, or a bare list or table. Links to other sites are its sources, and those to this site are suggestions. */
function isAppendix(passage: Passage): boolean {
  const { block, region, linkShare } = passage;
  if (block.kind === 'code') return true;
  const isOwn = linkShare < 0.6 || block.outLinks === block.links;
  return (block.kind === 'list' || block.kind === 'table') && !region.name && isOwn && passage.cues === NO_CUES;
}

/** Carries the text on over its plain siblings, until a plea, a credit or anything of another kind. */
export function extendEnds(passages: Passage[], probabilityOf: ProbabilityOf, kept: Set<Passage>): void {
  const isKept = (passage: Passage): boolean => kept.has(passage);
  const ends = [
    [passages.findIndex(isKept), -1],
    [passages.findLastIndex(isKept), 1],
  ] as const;
  for (const [end, step] of ends) {
    const edge = passages[end]?.region;
    for (let at = end + step, passage; edge && (passage = passages[at]); at += step) {
      if (passage.region.wider === edge.wider && CORRECTION.test(passage.block.text)) kept.add(passage);
      if (passage.region.parent !== edge.parent) break;
      const next = passages[at + 1];
      const part = passage.headings && passage.cues === NO_CUES && next?.region.parent === edge.parent ? next : passage;
      const follows = step > 0 && isAppendix(part);
      if (!follows && !(isPlainSentence(passage, edge) && probabilityOf(passage) >= BESIDE)) break;
      kept.add(passage);
    }
  }
}
