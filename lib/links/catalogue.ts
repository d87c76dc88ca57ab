import { readableHost, readablePath } from '~/lib/address/readable';
import { foldText } from '~/lib/text/fold';
import { siteOf } from '~/lib/text/site';
import type { CollectedLink } from '~/types/link';
import { addressParts } from './address';
import { linkName } from './tags';

const NUMBER_WIDTH = 12;
const LEADING_SIGNS = /^[^\p{L}\p{N}]+/u;
/** Sorts after any name. */
const NAMELESS = '\uffff';
/** Well within a frame, also on a phone. */
const LINKS_AT_A_TIME = 200;

const HOSTLESS_GROUPS: Partial<Record<CollectedLink['type'], string>> = {
  mailto: 'Email addresses',
  tel: 'Phone numbers',
  javascript: 'Scripts',
};

/**
 * What searching and sorting need to know of a page's links, by their positions. Each part is worked out when first
 * asked for, and outlives check results, which change no address or text.
 */
export interface Catalogue {
  size: number;
  /** Does a little of the work ahead of time. False once none is left. */
  prepareSome(): boolean;
  /** Each link's names, address and `rel` words, folded. */
  searchTexts(): string[];
  /** The positions, from A to Z. */
  alphabetical(): number[];
  /** Each link's site, or its kind if it has no host. */
  groupNames(): string[];
}

function once<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

/** `Intl.Collator` makes a native call for each comparison on a phone, so keys are made to compare as plain strings. */
function sortKey(link: CollectedLink): string {
  const text = linkName(link);
  const name = foldText(text).replace(LEADING_SIGNS, '') || NAMELESS + text + link.href;
  return name.replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

/** A value for each link, which can be worked out in stretches. */
function column(
  links: readonly CollectedLink[],
  valueOf: (link: CollectedLink) => string,
): (upTo?: number) => string[] {
  const values: string[] = [];
  return (upTo = links.length) => {
    for (const link of links.slice(values.length, upTo)) values.push(valueOf(link));
    return values;
  };
}

export function compareKeys(first = '', second = ''): number {
  return first < second ? -1 : first > second ? 1 : 0;
}

export function catalogueOf(links: readonly CollectedLink[]): Catalogue {
  const hostNames = new Map<string, string>();
  function hostName(link: CollectedLink): string | null {
    const host = addressParts(link)?.host;
    if (!host) return null;
    if (!hostNames.has(host)) hostNames.set(host, readableHost(host));
    return hostNames.get(host) ?? host;
  }

  /** An address is found both as the browser spells it and as its row shows it. */
  function searchText(link: CollectedLink): string {
    const { texts, href, rel } = link;
    const path = readablePath(href);
    const host = href.includes('xn--') ? hostName(link) : null;
    const shown = host ? path.replace(addressParts(link)?.host ?? '', host) : path;
    return `${foldText(texts.join(' '))} ${href.toLowerCase()} ${shown === href ? '' : foldText(shown)} ${rel ?? ''}`;
  }

  const searchTexts = column(links, searchText);
  const sortKeys = column(links, sortKey);
  const groupNames = column(
    links,
    (link) => siteOf(hostName(link) ?? '') || (HOSTLESS_GROUPS[link.type] ?? 'Other addresses'),
  );
  let prepared = 0;

  return {
    size: links.length,
    prepareSome() {
      prepared += LINKS_AT_A_TIME;
      for (const values of [searchTexts, sortKeys, groupNames]) values(prepared);
      return prepared < links.length;
    },
    searchTexts,
    alphabetical: once(() => {
      const keys = sortKeys();
      return [...keys.keys()].sort((first, second) => compareKeys(keys[first], keys[second]) || first - second);
    }),
    groupNames,
  };
}
