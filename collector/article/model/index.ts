import type { Lexicon } from '../survey/lexicon';
import type { Passage, Survey } from '../survey/types';
import { addContext, isOpen } from './context';
import { describePassages, isMenuItem } from './features';
import { unpackForest, type Forest, type PackedForest } from './forest';
import type { Rows } from './rows';

/** The form of trained-model.json. */
export interface PackedModel {
  lexicon: Lexicon;
  first: PackedForest;
  second: PackedForest;
}

export interface Model {
  lexicon: Lexicon;
  first: Forest;
  second: Forest;
}

export function unpackModel(packed: PackedModel): Model {
  return { lexicon: packed.lexicon, first: unpackForest(packed.first), second: unpackForest(packed.second) };
}

export function firstChances({ passages }: Survey, rows: Rows, forest: Forest): Float32Array {
  const chances = new Float32Array(passages.length);
  for (const passage of passages) if (!isMenuItem(passage)) chances[passage.index] = forest(rows, passage.index);
  return chances;
}

/** The chance that each passage is main content: judged alone first, and then in the light of the others. */
export function judgePassages(survey: Survey, headline: Passage | null, { first, second }: Model): Float32Array {
  const rows = describePassages(survey, headline);
  const chances = firstChances(survey, rows, first);
  addContext(rows, survey, chances);
  return chances.map((chance, index) => (isOpen(chance) ? second(rows, index) : chance));
}
