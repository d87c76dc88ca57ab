import { chooseArticle, type Choice } from './choice';
import { judgePassages, type Model } from './model';
import { readOutline } from './outline';
import type { Head, LiveNodes } from './outline/types';
import { surveyOutline } from './survey';
import { findHeadline } from './survey/headline';
import type { Passage, Survey } from './survey/types';

/** All that is known of a page once its article has been looked for. */
export interface Reading {
  survey: Survey;
  live: LiveNodes;
  headline: Passage | null;
  choice: Choice | null;
}

/** Null if nothing under `root` is text. */
export function readPage(root: Element, head: Head, model: Model): Reading | null {
  const { outline, live } = readOutline(root, head);
  if (!outline.blocks.length) return null;
  const survey = surveyOutline(outline, model.lexicon);
  const headline = findHeadline(survey);
  const chances = judgePassages(survey, headline, model);
  return { survey, live, headline, choice: chooseArticle(survey, live, headline, chances) };
}
