import type { Article } from '~/types/article';
import type { ReaderForm, ReaderState } from '~/types/reader';
import { describeByline, describeLength, withoutHeadline } from './facts';

/** The field that each form of the reader shows, and that Copy gives. */
export const FORM_FIELDS = {
  plain: 'articleText',
  formatted: 'articleMarkdown',
  source: 'articleMarkdown',
  page: 'pageText',
} as const satisfies Record<ReaderForm, keyof Article>;

export function describeIntro(article: Article, form: ReaderForm): ReaderState['intro'] {
  if (form === 'page') {
    return { byline: '', length: 'All the text on the page, with its menus and notices', offersWholePage: false };
  }
  const hasText = withoutHeadline(article.articleText) !== '';
  const offer = hasText ? 'Here is all the text on the page instead.' : 'The page shows no text. Try its HTML section.';
  return {
    notice: article.articleFound ? undefined : ['No main article found', offer],
    byline: describeByline(article),
    length: hasText ? describeLength(article.wordCount) : '',
    offersWholePage: article.pageText !== '',
  };
}
