import { foldText } from '~/lib/text/fold';
import type { LinkCheck, LinkItem } from '~/types/link';
import { addressParts } from './address';
import { compareKeys, type Catalogue } from './catalogue';
import { redirectOf } from './tags';

export type Side = 'all' | 'internal' | 'external';
export type LinkOrder = 'page' | 'name' | 'host';

/** A link that redirects has an outcome as well. */
export type CheckFilter = LinkCheck['outcome'] | 'redirected';

export interface LinkView {
  side: Side;
  search: string;
  inArticle: boolean;
  nameless: boolean;
  outcome: CheckFilter | null;
  order: LinkOrder;
}

export const EVERY_LINK: LinkView = {
  side: 'all',
  search: '',
  inArticle: false,
  nameless: false,
  outcome: null,
  order: 'page',
};

export interface LinkGroup {
  name: string;
  links: LinkItem[];
}

export interface LinkSelection {
  /** In the view's order. */
  links: LinkItem[];
  /** Set when they are grouped by host. */
  groups: LinkGroup[] | null;
  /** What each side would show under the other filters. */
  sides: Record<Side, number>;
  /** What each outcome would show under the other filters. */
  outcomes: Record<CheckFilter, number>;
}

function hasHost({ links: [first] }: LinkGroup): boolean {
  return first !== undefined && addressParts(first) !== null;
}

/** The most linked hosts come first, and links without a host last. */
function sortGroups(groups: LinkGroup[]): LinkGroup[] {
  return groups
    .map((group) => ({ group, weight: hasHost(group) ? group.links.length : 0 }))
    .sort((first, second) => second.weight - first.weight || compareKeys(first.group.name, second.group.name))
    .map(({ group }) => group);
}

/** The links that a view shows. A search finds those that have all of its words. */
export function selectLinks(all: readonly LinkItem[], catalogue: Catalogue, view: LinkView): LinkSelection {
  const words = foldText(view.search).match(/\S+/g) ?? [];
  const texts = words.length ? catalogue.searchTexts() : null;
  const positions = view.order === 'name' ? catalogue.alphabetical() : null;
  const groupNames = view.order === 'host' ? catalogue.groupNames() : null;
  const links: LinkItem[] = [];
  const groups = new Map<string, LinkGroup>();
  const sides = { all: 0, internal: 0, external: 0 };
  const outcomes = { ok: 0, broken: 0, unchecked: 0, redirected: 0 };

  for (let index = 0; index < all.length; index++) {
    const position = positions?.[index] ?? index;
    const link = all[position];
    if (!link || (view.inArticle && !link.inArticle) || (view.nameless && !link.nameMissing)) continue;
    if (texts && !words.every((word) => texts[position]?.includes(word))) continue;

    const side = link.internal ? 'internal' : 'external';
    const outcome = link.checkResult?.outcome;
    const isOnSide = view.side === 'all' || view.side === side;
    if (isOnSide && outcome) outcomes[outcome]++;
    const isRedirected = redirectOf(link) !== null;
    if (isOnSide && isRedirected) outcomes.redirected++;
    if (view.outcome === 'redirected' ? !isRedirected : view.outcome && view.outcome !== outcome) continue;
    sides[side]++;
    if (!isOnSide) continue;

    const name = groupNames?.[position];
    if (name === undefined) links.push(link);
    else if (groups.has(name)) groups.get(name)?.links.push(link);
    else groups.set(name, { name, links: [link] });
  }

  sides.all = sides.internal + sides.external;
  if (!groupNames) return { links, groups: null, sides, outcomes };
  const sorted = sortGroups([...groups.values()]);
  return { links: sorted.flatMap((group) => group.links), groups: sorted, sides, outcomes };
}
