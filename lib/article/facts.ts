import { formatCount, formatDate } from '~/lib/text/format';
import type { Article } from '~/types/article';
import type { Extraction } from '~/types/extraction';

const WORDS_A_MINUTE = 230;

/** "1,200 words · 5 min read". */
export function describeLength(wordCount: number): string {
  const minutes = Math.max(1, Math.round(wordCount / WORDS_A_MINUTE));
  const time = minutes < 90 ? `${minutes} min` : `${Math.round(minutes / 30) / 2} h`;
  return `${formatCount(wordCount, 'word')} · ${time} read`;
}

/** The day as the page gives it. Moved to the reader's time zone, it could be the day before. */
export function publishedDay(publishedAt: string | null): string | null {
  const [day] = /^\d{4}-\d\d-\d\d/.exec(publishedAt ?? '') ?? [];
  const noon = `${day}T12:00:00`;
  return day && !Number.isNaN(Date.parse(noon)) ? formatDate(noon) : publishedAt;
}

/** The author and date, as far as they are known. */
export function describeByline({ author, publishedAt }: Pick<Article, 'author' | 'publishedAt'>): string {
  return [author, publishedDay(publishedAt)].filter(Boolean).join(' · ');
}

/** The text or Markdown of an article, after the headline with which both open. */
export function withoutHeadline(article: string): string {
  return article.replace(/^.*\n*/, '');
}

export function languageOf({ meta }: Pick<Extraction, 'meta'>): string {
  return meta.find(({ group, key }) => group === 'property' && key === 'language')?.value ?? '';
}
