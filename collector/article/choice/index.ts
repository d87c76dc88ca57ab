import type { Wall } from '~/types/wall';
import type { LiveNodes } from '../outline/types';
import { commonRegion } from '../features';
import type { Passage, Region, PageFeatures, PlacedMedium } from '../features/types';
import { chooseMedia } from './media';
import { choosePassages } from './passages';
import { hasContent } from './presence';
import { findWall } from './walls';

export interface Choice {
  /** In the order of the page, without the headline. */
  passages: Passage[];
  media: Set<PlacedMedium>;
  /** The innermost region that holds the running text. */
  body: Region;
}

/** Settles what the article is, from the probability of each passage. There is none behind a wall or on a bare menu. */
export function chooseArticle(
  features: PageFeatures,
  live: LiveNodes,
  headline: Passage | null,
  probabilities: Float32Array,
): { choice: Choice | null; wall: Wall | null } {
  const kept = choosePassages(features, headline, probabilities);
  const inOrder = (): Passage[] => features.passages.filter((passage) => kept.has(passage) && passage !== headline);
  const text = inOrder();
  const [first, last] = [text[0], text[text.length - 1]];
  let body = first && last ? commonRegion(first.region, last.region) : features.page;
  // Around a lone paragraph, the body is its container.
  while (body.blocks === 1 && body.parent && !/^(div|article|section|main)$/.test(body.tag)) body = body.parent;
  const chosen = { features, live, headline, kept: text, body };
  const wall = findWall(chosen);
  if (wall || !hasContent(chosen)) return { choice: null, wall: wall === 'missing' ? null : wall };

  const media = chooseMedia(features, headline, kept, body);
  return { choice: { passages: inOrder(), media, body }, wall: null };
}
