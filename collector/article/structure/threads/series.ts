import type { Passage } from '../../features/types';
import type { Draft } from '../draft';
import { fitOf, postBoxes } from './boxes';
import { readPosts, type FoundPost } from './posts';
import type { TextIndex } from './text-index';

const MOST_TRIES = 4;

/** Posts of one template, with their place among the page's passages. */
export interface Series {
  posts: FoundPost[];
  first: Passage;
  last: Passage;
  /** The texts of the bodies. */
  written: Text[];
  hasAuthors: boolean;
}

export const lengthOf = (texts: Text[]): number => texts.reduce((sum, { data }) => sum + data.trim().length, 0);
export const isMostly = <T>(items: T[], test: (item: T) => unknown): boolean =>
  items.filter(test).length > items.length / 2;

/** The first series that passes `test`. Reading posts takes time, so only the best few sets of boxes are tried. */
export function findSeries(
  draft: Draft,
  groups: Text[][],
  index: TextIndex,
  limits: Set<Element>,
  test: (series: Series) => boolean,
): Series | undefined {
  const candidates = groups.map((fields) => {
    const boxes = postBoxes(fields, index, limits);
    return { fields, boxes, fit: fitOf(boxes, index) };
  });
  // A post's name and date lead to the same boxes, which need judging only once.
  const refused = new Set<number>();
  let tries = 0;
  for (const { fields, boxes, fit } of candidates.sort((a, b) => b.fit - a.fit)) {
    if (refused.has(fit)) continue;
    if (++tries > MOST_TRIES) break;
    const posts = readPosts(boxes, fields, index, (text) => draft.isChosen(text));
    const [first, last] = [draft.passageOf(posts[0]?.texts[0]), draft.passageOf(posts.at(-1)?.texts.at(-1))];
    if (posts.length < Math.min(2, fields.length) || !first || !last) continue;
    const written = posts.flatMap(({ body }) => body.flatMap((node) => index.textsIn(node)));
    const series = { posts, first, last, written, hasAuthors: isMostly(posts, ({ author }) => author) };
    if (test(series)) return series;
    if (isMostly(posts, ({ author, date }) => author && date)) refused.add(fit);
  }
  return undefined;
}
