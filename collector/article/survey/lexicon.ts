import { hintsOfWord, nameWords } from './hints';

/** How often a word went with main content in training, from 1 (never) to `TOP_SCORE` (always). */
export interface Lexicon {
  names: Map<string, number>;
  words: Map<string, number>;
}

export const TOP_SCORE = 40;

/** The scores of the known words of a name or text, each 0 if none is known. */
export interface Scores {
  mean: number;
  least: number;
  most: number;
}

export interface NameReading extends Scores {
  hints: number;
}

export function scoreWords(words: string[], scores: Map<string, number>): Scores {
  let sum = 0;
  let known = 0;
  let least = TOP_SCORE;
  let most = 0;
  for (const word of words) {
    const score = scores.get(word);
    if (!score) continue;
    sum += score;
    known++;
    if (score < least) least = score;
    if (score > most) most = score;
  }
  return { mean: known && sum / known, least: known && least, most };
}

/** Reads names, each distinct name and word only once. */
export function nameReader({ names }: Lexicon): (name: string) => NameReading {
  const readings = new Map<string, NameReading>();
  const wordHints = new Map<string, number>();
  return (name) => {
    let reading = readings.get(name);
    if (reading) return reading;
    const words = nameWords(name);
    let hints = 0;
    for (const word of words) {
      let own = wordHints.get(word);
      if (own === undefined) wordHints.set(word, (own = hintsOfWord(word)));
      hints |= own;
    }
    const { mean, least, most } = scoreWords(words, names);
    readings.set(name, (reading = { mean, least, most, hints }));
    return reading;
  };
}
