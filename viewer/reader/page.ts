// The reader's elements, and the article that they show.
import type { ReaderArticle, ReaderState } from '~/types/reader';
import { formHtml, introHtml } from './forms';
import { readShownText, type ShownText } from './shown-text';

export const intro = Object.assign(document.createElement('div'), { className: 'intro' });
export const article = document.createElement('article');
document.body.append(intro, article);

let texts: { quotable?: ShownText; findable?: ShownText } = {};

/** The article's own text, which is the same in each form. */
export const quotableText = (): ShownText => (texts.quotable ??= readShownText(article));
/** With the markup and list markers that this form shows. */
export const findableText = (): ShownText => (texts.findable ??= readShownText(article, '.missing'));

export function showIntro(shown: ReaderState['intro']): void {
  intro.innerHTML = introHtml(shown);
}

export function showArticle(shown: ReaderArticle): void {
  // The language picks the right forms of the characters that Chinese and Japanese share.
  Object.assign(article, { className: shown.form, dir: shown.direction, lang: shown.language });
  article.innerHTML = formHtml(shown);
  texts = {};
}
