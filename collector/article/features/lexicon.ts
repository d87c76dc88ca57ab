import { remembered } from '../../remembered';
import { hintSet, hintsOfWord, nameWords, type Hint } from './hints';

/**
 * How often each word went with main content in training, from 1 (never) to `TOP_SCORE` (always). Words are filed
 * under their first two letters, as in `{ fo: ' lder:21 oter:02' }`, so that nothing has to be built before use.
 */
export type WordScores = Record<string, string | undefined>;

export interface Lexicon {
  names: WordScores;
  words: WordScores;
  /** The words in the addresses of links. */
  addresses: WordScores;
}

export const TOP_SCORE = 40;

/** The scores of the known words of a name or text, each 0 if none is known. */
export interface Scores {
  mean: number;
  least: number;
  most: number;
}

export interface NameFeatures extends Scores {
  hints: bigint;
  hintList: Hint[];
}

export function fileScores(scored: [word: string, score: number][]): WordScores {
  const scores: WordScores = {};
  for (const [word, score] of scored) {
    const key = word.slice(0, 2);
    scores[key] = `${scores[key] ?? ''} ${word.slice(2)}:${String(score).padStart(2, '0')}`;
  }
  return scores;
}

function scoreOf(word: string, scores: WordScores): number {
  const filed = scores[word.slice(0, 2)];
  if (!filed) return 0;
  const entry = ` ${word.slice(2)}:`;
  const at = filed.indexOf(entry);
  return at < 0 ? 0 : +filed.slice(at + entry.length, at + entry.length + 2);
}

export function scoreWords(words: string[], scores: WordScores): Scores {
  let sum = 0;
  let known = 0;
  let least = TOP_SCORE;
  let most = 0;
  for (let index = 0; index < words.length; index++) {
    const score = scoreOf(words[index] as string, scores);
    if (!score) continue;
    sum += score;
    known++;
    if (score < least) least = score;
    if (score > most) most = score;
  }
  return { mean: known && sum / known, least: known && least, most };
}

/** Reads names, each distinct name and word only once. */
export function nameReader({ names }: Lexicon): (name: string) => NameFeatures {
  const hintsOf = remembered(hintsOfWord);
  return remembered((name) => {
    const words = nameWords(name);
    const hintList: Hint[] = [];
    words.forEach((word) => hintList.push(...hintsOf(word)));
    const { mean, least, most } = scoreWords(words, names);
    return { mean, least, most, hints: hintSet(...hintList), hintList };
  });
}
