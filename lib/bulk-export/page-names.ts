// Which file of an export an address leads to.
import { pageKey } from '~/lib/address/same-page';
import { uniqueNames } from '~/lib/downloads/names';
import { crawlKey, splitRoutePlace } from '~/lib/site/addresses';
import { fileStem } from '~/lib/text/file-name';

/** Obsidian can't link to a note with one of these in its name. */
const NOT_IN_NOTE_NAMES = /[[\]^]/g;
const MOST_REDIRECTS = 5;

export interface PageNames {
  /** A name that no other file has. */
  nameFor(title: string): string;
  /** An address keeps the first file that it is given. */
  add(name: string, addresses: string[]): void;
  addRedirect(url: string, target: string): void;
  find(address: string): string | undefined;
}

export function createPageNames(extension: string, taken: string[]): PageNames {
  const nextName = uniqueNames(taken);
  /** By `pageKey`, and by the looser `crawlKey`. */
  const names = new Map<string, string>();
  const redirects = new Map<string, string>();
  return {
    nameFor: (title) => nextName(fileStem(title.replace(NOT_IN_NOTE_NAMES, ' '), 'page'), extension),
    add(name, addresses) {
      for (const key of [...addresses.map(pageKey), ...addresses.map(crawlKey)])
        if (!names.has(key)) names.set(key, name);
    },
    addRedirect: (url, target) => void redirects.set(crawlKey(url), crawlKey(target)),
    find(address) {
      if (!/^https?:/i.test(address)) return undefined;
      const exact = names.get(pageKey(address));
      if (exact) return exact;
      let key = crawlKey(address);
      for (let hops = 0; hops < MOST_REDIRECTS && !names.has(key); hops++) key = redirects.get(key) ?? key;
      const [page, place] = splitRoutePlace(address);
      return names.get(key) ?? (place ? names.get(crawlKey(page)) : undefined);
    },
  };
}
