import { groupBy } from '~/lib/group-by';
import { formatCount } from '~/lib/text/format';
import type { LinkTag } from '~/types/audit';
import { META_GROUP_NAMES } from '~/types/details';
import type { Extraction } from '~/types/extraction';
import type { Entry, EntryGroup } from './rows';

const LINK_HEADINGS = { language: 'Languages', feed: 'Feeds', other: 'Link relations' };
const FEED_TYPE = /^application\/((rss|atom)\+xml|feed\+json)/i;

/** An object goes by its type and name, as in "Person · Ada", and a graph by the types in it. */
function summaryOf(data: object): string {
  if (Array.isArray(data)) return formatCount(data.length, 'item');
  const { '@type': type, '@graph': graph, name, headline } = data as Record<string, unknown>;
  const types = type ?? (Array.isArray(graph) && graph.flatMap((node) => node?.['@type']));
  const words = [...new Set([types, name ?? headline].flat())].filter((word) => typeof word === 'string');
  return words.join(' · ') || formatCount(Object.keys(data).length, 'property', 'properties');
}

function jsonEntry(key: string, data: unknown): Entry {
  if (typeof data !== 'object' || data === null) return { key, value: String(data) };
  const entries = (): Entry[] =>
    Object.entries(data).map(([name, inner], index) => jsonEntry(Array.isArray(data) ? `${index + 1}` : name, inner));
  return { key, value: summaryOf(data), branch: { data, entries } };
}

function kindOf({ rel, hreflang, type }: LinkTag): keyof typeof LINK_HEADINGS {
  if (FEED_TYPE.test(type ?? '')) return 'feed';
  return hreflang !== null && rel.includes('alternate') ? 'language' : 'other';
}

function linkEntry(link: LinkTag): Entry {
  const { rel, href, url, hreflang, type, title } = link;
  const words = kindOf(link) === 'language' ? [`hreflang ${hreflang}`] : [rel, type, hreflang, title];
  return { key: words.filter(Boolean).join(' · '), value: url ?? href };
}

/** All that a page says about itself. Its stylesheets are left to Sources. */
export function metadataGroups(page: Pick<Extraction, 'meta' | 'markup' | 'structuredData'>): EntryGroup[] {
  const { linkTags = [], invalidJsonLd = [] } = page.markup ?? {};
  const links = groupBy<LinkTag, string>(
    linkTags.filter(({ rel }) => rel !== 'stylesheet'),
    kindOf,
  );
  const structured = [
    ...page.structuredData.map((data, index) => jsonEntry(`JSON-LD ${index + 1}`, data)),
    ...invalidJsonLd.map(({ start, error }) => ({ key: 'Invalid JSON-LD', value: `${error}\n${start}` })),
  ];
  return [
    ...Object.entries(META_GROUP_NAMES).map(([name, heading]) => ({
      heading,
      entries: page.meta.filter(({ group }) => group === name),
    })),
    { heading: 'Structured data', entries: structured },
    ...Object.entries(LINK_HEADINGS).map(([kind, heading]) => ({
      heading,
      entries: links.get(kind)?.map(linkEntry) ?? [],
    })),
  ];
}
