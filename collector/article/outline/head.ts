import { collapseSpaces } from '~/lib/text/spaces';
import type { Head } from './types';

/** The first content given under each name or property, which is lower-cased. */
export type MetaTags = Map<string, string>;

export function readMetaTags(): MetaTags {
  const tags: MetaTags = new Map();
  for (const tag of document.querySelectorAll('meta[content]')) {
    const key = (tag.getAttribute('property') ?? tag.getAttribute('name'))?.toLowerCase();
    const content = key && !tags.has(key) && collapseSpaces(tag.getAttribute('content') ?? '');
    if (content) tags.set(key, content);
  }
  return tags;
}

export function readHead(tags: MetaTags): Head {
  return {
    url: location.href,
    title: collapseSpaces(document.querySelector('title:not(svg *)')?.textContent ?? ''),
    socialTitles: ['og:title', 'twitter:title'].flatMap((key) => tags.get(key) ?? []),
    siteName: tags.get('og:site_name') ?? tags.get('application-name') ?? '',
    description: tags.get('og:description') ?? tags.get('description') ?? '',
    type: tags.get('og:type')?.toLowerCase() ?? '',
  };
}
