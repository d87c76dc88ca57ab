import type { Article } from '~/types/article';
import { forgetVisibility } from '../dom/visibility';
import { writeArticle } from '../writing';
import { readFacts } from './facts';
import { unpackModel } from './model';
import packedModel from './trained-model.json';
import { readHead, readMetaTags } from './outline/head';
import { readPage } from './reading';
import { selectArticle } from './select';
import { findTitle } from './title';

export interface ReadArticle {
  article: Article;
  /** Whether a live element is part of the article. */
  includes(element: Element): boolean;
}

export function readArticle(): ReadArticle {
  forgetVisibility();
  const tags = readMetaTags();
  const head = readHead(tags);
  const reading = readPage(head, unpackModel(packedModel));
  const title = findTitle(reading, head);
  const selection = selectArticle(reading, title);
  const { includes, ...written } = writeArticle(selection);
  return {
    article: { title, articleFound: selection.found, ...written, ...readFacts(reading, selection, tags, head) },
    includes: (element) => selection.found && includes(element),
  };
}
