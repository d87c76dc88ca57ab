import type { Lexicon } from '../survey/lexicon';
import type { Passage, Survey } from '../survey/types';
import { addContext, HOPELESS } from './context';
import { describePassages } from './features';
import { unpackForest, type Forest, type PackedForest } from './forest';

/** The form of trained-model.json. A lexicon is one string of words for each score, from 1 up. */
export interface PackedModel {
  names: string[];
  words: string[];
  first: PackedForest;
  second: PackedForest;
}

export interface Model {
  lexicon: Lexicon;
  first: Forest;
  second: Forest;
}

function unpackScores(lists: string[]): Map<string, number> {
  const scores = new Map<string, number>();
  lists.forEach((list, index) => {
    for (const word of list.split(' ')) scores.set(word, index + 1);
  });
  return scores;
}

export function unpackLexicon({ names, words }: Pick<PackedModel, 'names' | 'words'>): Lexicon {
  return { names: unpackScores(names), words: unpackScores(words) };
}

export function unpackModel(packed: PackedModel): Model {
  return { lexicon: unpackLexicon(packed), first: unpackForest(packed.first), second: unpackForest(packed.second) };
}

/** The chance that each passage is main content: judged alone first, and then in the light of the others. */
export function judgePassages(survey: Survey, headline: Passage | null, { first, second }: Model): Float32Array {
  const rows = describePassages(survey, headline);
  const chances = Float32Array.from(survey.passages, ({ index }) => first(rows, index));
  addContext(rows, survey, chances);
  return chances.map((chance, index) => (chance < HOPELESS ? chance : second(rows, index)));
}
