import type { Article } from '~/types/article';
import { forgetVisibility } from '../dom/visibility';
import { writeArticle } from '../writing';
import { selectArticle } from './select';

export interface ReadArticle {
  article: Article;
  /** Whether a live element is part of the article. */
  includes(element: Element): boolean;
}

export function readArticle(): ReadArticle {
  forgetVisibility();
  const selection = selectArticle();
  const { includes, ...written } = writeArticle(selection);
  const author = document.querySelector<HTMLMetaElement>('meta[name="author"]')?.content || null;
  const direction = getComputedStyle(selection.root).direction === 'rtl' ? 'rtl' : 'ltr';
  const { title, found: articleFound } = selection;
  return {
    article: { title, articleFound, ...written, author, publishedAt: null, direction, nextPageUrl: null },
    includes: (element) => articleFound && includes(element),
  };
}
