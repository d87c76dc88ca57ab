import type { LiveNodes } from '../outline/types';
import { commonRegion } from '../survey';
import type { Passage, Region, Survey, SurveyedMedium } from '../survey/types';
import { chooseMedia, isPhotoCaption } from './media';
import { addNotes } from './notes';
import { choosePassages } from './passages';
import { isMainContent } from './presence';

export interface Choice {
  /** In the order of the page, without the headline. */
  passages: Passage[];
  /** Those of them that go with a photograph, and stay out of the running text. */
  photoCaptions: Set<Passage>;
  media: Set<SurveyedMedium>;
  /** The innermost region that holds the running text. */
  body: Region;
}

/** Settles what the article is, from the chance of each passage. Null if the page has no main content. */
export function chooseArticle(
  survey: Survey,
  live: LiveNodes,
  headline: Passage | null,
  chances: Float32Array,
): Choice | null {
  const kept = choosePassages(survey, headline, chances);
  const inOrder = (): Passage[] => survey.passages.filter((passage) => kept.has(passage) && passage !== headline);
  const text = inOrder();
  const [first, last] = [text[0], text[text.length - 1]];
  if (!first || !last) return null;
  let body = commonRegion(first.region, last.region);
  // Around a lone paragraph, the body is its container.
  while (body.blocks === 1 && body.parent && !/^(div|article|section|main)$/.test(body.tag)) body = body.parent;
  if (!isMainContent({ survey, live, headline, kept: text, body })) return null;

  const media = chooseMedia(survey, headline, kept, body);
  addNotes(survey, live, body, kept);
  const passages = inOrder();
  const photoCaptions = new Set(
    passages.filter((passage) => isPhotoCaption(survey, passage, chances[passage.index] ?? 0)),
  );
  return { passages, photoCaptions, media, body };
}
