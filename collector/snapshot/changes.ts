import { MEGABYTE } from '~/types/limits';
import type { CollectedResource } from '~/types/snapshot';

/** For all the canvases, video frames and fonts that have no address, and so are stored in the snapshot itself. */
const DATA_BUDGET = 8 * MEGABYTE;

export type Root = Document | ShadowRoot;

/** How an element is written where its own markup would not show it as it is. */
export interface Change {
  /** An empty name leaves the element out. */
  name?: string;
  /** Null removes one. */
  attributes?: Record<string, string | null>;
  /** Declarations to follow those of its `style`. */
  style?: string;
  /** Markup in place of its children. */
  content?: string;
  /** Markup around it, and after its last child. */
  before?: string;
  after?: string;
  appended?: string;
  /** Markup at the end of its shadow root. */
  shadowStyles?: string;
}

/** All that a snapshot has beyond the page's HTML. The page itself is never changed. */
export interface Changes {
  byElement: Map<Element, Change>;
  resources: Map<string, CollectedResource['kind']>;
  change(element: Element, change: Change): void;
  /** Notes a file that the page is drawn with. */
  need(url: string, kind?: CollectedResource['kind']): void;
  /** The `data:` address, if there is still room for it. */
  withinBudget(data: string | null): string | null;
}

export function createChanges(): Changes {
  const byElement: Changes['byElement'] = new Map();
  const resources: Changes['resources'] = new Map();
  let room = DATA_BUDGET;
  return {
    byElement,
    resources,
    change(element, next) {
      const known = byElement.get(element) ?? {};
      const merged = { ...known, ...next, attributes: { ...known.attributes, ...next.attributes } };
      for (const key of ['style', 'before', 'after', 'appended'] as const) {
        merged[key] = (known[key] ?? '') + (next[key] ?? '');
      }
      byElement.set(element, merged);
    },
    need(address, kind = 'media') {
      const [url = ''] = address.split('#');
      if (/^https?:/.test(url) && resources.get(url) !== 'stylesheet') resources.set(url, kind);
    },
    withinBudget(data) {
      if (!data || data.length > room) return null;
      room -= data.length;
      return data;
    },
  };
}

/** The element's present values of these properties, as declarations. */
export function pinned(element: Element, properties: string[]): string {
  const style = getComputedStyle(element);
  return properties.map((name) => `${name}:${style.getPropertyValue(name)};`).join('');
}
