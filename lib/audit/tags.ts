// What a page says of itself in its tags and in its `Link` header.
import LinkHeader from 'http-link-header';
import { headerValue } from '~/lib/http/headers';
import { resolveAddress } from '~/lib/text/markup';
import type { LinkTag } from '~/types/audit';
import type { Extraction } from '~/types/extraction';
import type { Place } from './rule';

type Tagged = Pick<Extraction, 'meta'>;

/** The values of the meta tags with this name that are not blank. */
export function metaValues({ meta }: Tagged, name: string): string[] {
  const tags = meta.filter(({ group, key }) => group !== 'property' && key.trim().toLowerCase() === name);
  return tags.map(({ value }) => value.trim()).filter(Boolean);
}

/** The value of the first of these meta tags that has one. */
export function metaValue(page: Tagged, ...names: string[]): string | undefined {
  return names.flatMap((name) => metaValues(page, name))[0];
}

export function pageProperty({ meta }: Tagged, name: 'title' | 'language'): string | undefined {
  return meta.find(({ group, key }) => group === 'property' && key === name)?.value.trim() || undefined;
}

/** An attribute as the stored HTML spells it. */
export function attributePlace(name: string, value: string): Place {
  return { section: 'HTML', find: `${name}="${value.replaceAll('&', '&amp;').replaceAll('"', '&quot;')}"` };
}

export interface Relation extends Pick<LinkTag, 'href' | 'url' | 'hreflang'> {
  inHeader: boolean;
}

function headerRelations({ headers, headersStatus, finalUrl }: Extraction, rel: string): Relation[] {
  try {
    const header = LinkHeader.parse((headersStatus === null && headerValue(headers, 'link')) || '');
    return header.rel(rel).flatMap(({ uri: href, hreflang }) => {
      const url = resolveAddress(href, finalUrl);
      return [hreflang ?? null].flat().map((language) => ({ href, url, hreflang: language, inHeader: true }));
    });
  } catch {
    // A header that can't be parsed names nothing.
    return [];
  }
}

export function relationsOf(page: Extraction, rel: string): Relation[] {
  const tags = page.markup?.linkTags.filter((tag) => tag.rel.split(/\s+/).includes(rel)) ?? [];
  return [...tags.map((tag) => ({ ...tag, inHeader: false })), ...headerRelations(page, rel)];
}
