import type { Article } from '~/types/article';
import type { Wall } from '~/types/wall';
import { forgetVisibility } from '../dom/visibility';
import { writeArticle } from '../writing';
import { findTextlessWall } from './choice/walls';
import { readFacts } from './facts';
import { unpackModel } from './model';
import packedModel from './trained-model.json';
import { readHead, readMetaTags } from './outline/head';
import { analysePage } from './analysis';
import { selectArticle } from './select';
import { findTitle } from './title';

export interface ReadArticle {
  article: Article;
  wall: Wall | null;
  /** Whether a live element is part of the article. */
  includes(element: Element): boolean;
}

export function readArticle(): ReadArticle {
  forgetVisibility();
  const tags = readMetaTags();
  const head = readHead(tags);
  const analysis = analysePage(head, unpackModel(packedModel));
  const title = findTitle(analysis, head);
  const selection = selectArticle(analysis, title);
  const { includes, ...written } = writeArticle(selection);
  return {
    article: { title, articleFound: selection.found, ...written, ...readFacts(analysis, selection, tags, head) },
    wall: selection.found ? null : analysis ? analysis.wall : findTextlessWall(document.documentElement),
    includes: (element) => selection.found && includes(element),
  };
}
