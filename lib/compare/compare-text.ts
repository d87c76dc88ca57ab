// What changed between two texts: first by paragraphs, and then by words within those that differ.
import { diffArrays } from 'diff';
import type { Steps } from '~/lib/async/steps';
import { splitWords } from '~/lib/storage/search-tokens';

/** A diff costs the square of its edits. Texts that need more than this count as replaced whole. */
const MOST_EDITS = 600;
/** Paragraphs that share less of their words than this are unrelated, and easier to read apart. */
const LEAST_LIKENESS = 0.4;
/** How far ahead the earlier form of a paragraph is looked for. */
const LOOKAHEAD = 30;
const WORD = /[\p{L}\p{N}]/u;

export type ChangeKind = 'same' | 'added' | 'removed';

export interface TextPart {
  kind: ChangeKind;
  text: string;
}

/** A changed paragraph, or a run of unchanged ones. */
export type TextBlock = { parts: TextPart[] } | { unchanged: string[] };

export interface TextChanges {
  blocks: TextBlock[];
  wordsAdded: number;
  wordsRemoved: number;
}

/** What was replaced before a run that both sides have. */
type Hunk = Record<ChangeKind, string[]>;

function diffHunks(before: string[], after: string[]): Hunk[] {
  // What only one side has is certainly a change. Leaving it out keeps the edits few.
  const placesShared = (own: string[], others: Set<string>): number[] =>
    [...own.keys()].filter((at) => others.has(own[at]!));
  const [left, right] = [placesShared(before, new Set(after)), placesShared(after, new Set(before))];
  const changes = diffArrays(
    left.map((at) => before[at]),
    right.map((at) => after[at]),
    { maxEditLength: MOST_EDITS },
  );

  const hunks: Hunk[] = [];
  let [leftAt, rightAt, beforeAt, afterAt] = [0, 0, 0, 0];
  function skipTo(beforeEnd: number, afterEnd: number): void {
    const [removed, added] = [before.slice(beforeAt, beforeEnd), after.slice(afterAt, afterEnd)];
    if (removed.length || added.length || !hunks.length) hunks.push({ removed, added, same: [] });
    [beforeAt, afterAt] = [beforeEnd + 1, afterEnd + 1];
  }
  for (const { added, removed, count } of changes ?? []) {
    for (let step = 0; step < count && !added && !removed; step++) {
      skipTo(left[leftAt + step]!, right[rightAt + step]!);
      hunks.at(-1)!.same.push(before[beforeAt - 1]!);
    }
    if (!added) leftAt += count;
    if (!removed) rightAt += count;
  }
  skipTo(before.length, after.length);
  return hunks;
}

function compareWords(before: string, after: string): TextPart[] {
  const parts: TextPart[] = [];
  let [removed, added] = ['', ''];
  for (const hunk of diffHunks(splitWords(before), splitWords(after))) {
    const same = hunk.same.join('');
    // A space between two changed words belongs to the change, so that a reworded phrase reads as one.
    const bridge = same === ' ' ? same : '';
    removed += hunk.removed.join('') + bridge;
    added += hunk.added.join('') + bridge;
    if (bridge) continue;
    const gap = removed.endsWith(' ') && added.endsWith(' ') ? ' ' : '';
    const trimmed = (text: string): string => text.slice(0, text.length - gap.length);
    parts.push(
      { kind: 'removed', text: trimmed(removed) },
      { kind: 'added', text: trimmed(added) },
      { kind: 'same', text: gap + same },
    );
    [removed, added] = ['', ''];
  }
  return parts.filter(({ text }) => text);
}

const wordsOf = (text: string): string[] => splitWords(text).filter((word) => WORD.test(word));

function likeness(first: Set<string>, second: Set<string>): number {
  return (2 * [...first].filter((word) => second.has(word)).length) / (first.size + second.size || 1);
}

/** Each new paragraph beside the old one that it was edited from, in order. One without a partner stands beside ''. */
function* pairParagraphs({ removed, added }: Hunk): Steps<[before: string, after: string][]> {
  const oldWords: Set<string>[] = [];
  for (const paragraph of removed) yield oldWords.push(new Set(wordsOf(paragraph)));
  const pairs: [string, string][] = [];
  let [oldAt, newAt] = [0, 0];
  function leaveUnpaired(oldEnd: number, newEnd: number): void {
    while (oldAt < oldEnd) pairs.push([removed[oldAt++]!, '']);
    while (newAt < newEnd) pairs.push(['', added[newAt++]!]);
  }
  for (const [index, paragraph] of added.entries()) {
    yield;
    const words = new Set(wordsOf(paragraph));
    const scores = oldWords.slice(oldAt, oldAt + LOOKAHEAD).map((old) => likeness(old, words));
    const best = Math.max(...scores);
    if (best < LEAST_LIKENESS) continue;
    leaveUnpaired(oldAt + scores.indexOf(best), index);
    pairs.push([removed[oldAt++]!, added[newAt++]!]);
  }
  leaveUnpaired(removed.length, added.length);
  return pairs;
}

const paragraphsOf = (text: string): string[] => text.split('\n').flatMap((line) => line.trim() || []);

export function* compareText(before: string, after: string): Steps<TextChanges> {
  const blocks: TextBlock[] = [];
  const words = { added: 0, removed: 0 };
  for (const hunk of diffHunks(paragraphsOf(before), paragraphsOf(after))) {
    for (const pair of yield* pairParagraphs(hunk)) {
      const parts = compareWords(...pair);
      for (const { kind, text } of parts) if (kind !== 'same') words[kind] += wordsOf(text).length;
      blocks.push({ parts });
      yield;
    }
    if (hunk.same.length) blocks.push({ unchanged: hunk.same });
  }
  return { blocks, wordsAdded: words.added, wordsRemoved: words.removed };
}
