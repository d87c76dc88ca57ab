import { forgetVisibility } from '../dom/visibility';
import { chooseArticle, type Choice } from './choice';
import { judgePassages, type Model } from './model';
import { readOutline } from './outline';
import type { Head, LiveNodes } from './outline/types';
import { withSecondOpinion } from './second-opinion';
import { surveyOutline } from './survey';
import { findHeadline } from './survey/headline';
import type { Passage, Survey } from './survey/types';
import { uncoverContent } from './withheld';

/** The most prose that a page has before its script has drawn it. */
const LARGEST_SHELL = 150;

/** All that is known of a page once its article has been looked for. */
export interface Reading {
  survey: Survey;
  live: LiveNodes;
  headline: Passage | null;
  choice: Choice | null;
}

/** Null if nothing under `root` is text. */
function readUnder(root: Element, head: Head, model: Model): Reading | null {
  const { outline, live } = readOutline(root, head);
  if (!outline.blocks.length) return null;
  const survey = surveyOutline(outline, model.lexicon);
  const headline = findHeadline(survey);
  const chances = withSecondOpinion(survey, live, judgePassages(survey, headline, model));
  return { survey, live, headline, choice: chooseArticle(survey, live, headline, chances) };
}

/** Reads what the page shows or, if it is an empty shell, what it has withheld. */
export function readPage(head: Head, model: Model): Reading | null {
  const body = document.body ?? document.documentElement;
  const shown = readUnder(body, head, model);
  if (shown && (shown.headline || shown.survey.page.prose > LARGEST_SHELL)) return shown;
  const root = uncoverContent(body);
  const uncovered = root && readUnder(root, head, model);
  if (uncovered?.choice && uncovered.survey.page.prose > LARGEST_SHELL) return uncovered;
  forgetVisibility();
  return shown;
}
