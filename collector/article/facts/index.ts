import type { Article } from '~/types/article';
import type { MetaTags } from '../outline/head';
import type { Head } from '../outline/types';
import type { PageAnalysis } from '../analysis';
import type { Selection } from '../selection';
import { siteNameTest } from '../features/titles';
import { findAdjacentPage } from './adjacent-pages';
import { findAuthor } from './author';
import { bylineLines, type BylineLine } from './byline';
import { findDirection } from './direction';
import { findPublished } from './published';
import { readStructuredData } from './structured-data';

export type Facts = Pick<Article, 'author' | 'publishedAt' | 'direction' | 'nextPageUrl' | 'previousPageUrl'>;

export function readFacts(
  analysis: PageAnalysis | null,
  { title, root, found, thread }: Selection,
  tags: MetaTags,
  head: Head,
): Facts {
  const stated = readStructuredData(title);
  let byline: BylineLine[] | undefined;
  const lines = (): BylineLine[] => (byline ??= analysis ? bylineLines(analysis) : []);
  return {
    author:
      findAuthor(stated.authors, tags, siteNameTest(head), lines) ??
      ((thread?.opening ?? thread?.posts[0])?.author || null),
    publishedAt: findPublished(stated.published, tags, lines),
    direction: findDirection(analysis?.choice?.passages ?? analysis?.features.passages ?? [], root),
    nextPageUrl: found ? findAdjacentPage(1) : null,
    previousPageUrl: found ? findAdjacentPage(-1) : null,
  };
}
