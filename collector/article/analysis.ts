import type { Wall } from '~/types/wall';
import { forgetVisibility } from '../dom/visibility';
import { chooseArticle, type Choice } from './choice';
import { predictContent, type Model } from './model';
import { readOutline } from './outline';
import type { Head, LiveNodes } from './outline/types';
import { withReadabilityVote } from './readability-vote';
import { measurePage } from './features';
import { findHeadline } from './features/headline';
import type { Passage, PageFeatures } from './features/types';
import { revealHiddenContent } from './hidden-content';

/** The most prose that a page has before its script has drawn it. */
const LARGEST_SHELL = 150;

/** All that is known of a page once its article has been looked for. */
export interface PageAnalysis {
  features: PageFeatures;
  live: LiveNodes;
  headline: Passage | null;
  choice: Choice | null;
  wall: Wall | null;
}

/** Null if nothing under `root` is text. */
function analyseUnder(root: Element, head: Head, model: Model): PageAnalysis | null {
  const { outline, live } = readOutline(root, head);
  if (!outline.blocks.length) return null;
  const features = measurePage(outline, model.lexicon);
  const headline = findHeadline(features);
  const probabilities = withReadabilityVote(features, live, predictContent(features, headline, model));
  return { features, live, headline, ...chooseArticle(features, live, headline, probabilities) };
}

/** Reads what the page shows or, if it is an empty shell, its hidden content. */
export function analysePage(head: Head, model: Model): PageAnalysis | null {
  const body = document.body ?? document.documentElement;
  const shown = analyseUnder(body, head, model);
  if (shown && (shown.headline || shown.features.page.prose > LARGEST_SHELL)) return shown;
  const root = revealHiddenContent(body);
  const revealed = root && analyseUnder(root, head, model);
  if (revealed?.choice && revealed.features.page.prose > LARGEST_SHELL) return revealed;
  forgetVisibility();
  return shown;
}
