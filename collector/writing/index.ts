import type { Article } from '~/types/article';
import { wholePage, type Selection } from '../article/selection';
import { markdownOf } from './markdown';
import { parseArticle, parseWholePage } from './parse';
import { plainTextOf } from './plain-text';
import { countWords } from './word-count';

export interface WrittenArticle extends Pick<Article, 'articleText' | 'articleMarkdown' | 'pageText' | 'wordCount'> {
  /** Whether a live element is part of the article. */
  includes(element: Element): boolean;
}

/** Writes the selected parts of the page as plain text and Markdown, both from one cleaned tree. */
export function writeArticle(selection: Selection): WrittenArticle {
  const { tree, included, cache } = parseArticle(selection);
  const articleText = plainTextOf(tree);
  return {
    articleText,
    articleMarkdown: markdownOf(tree),
    pageText: selection.found ? plainTextOf(parseWholePage(wholePage(selection), cache)) : '',
    wordCount: countWords(articleText),
    includes: (element) => included.has(element),
  };
}
