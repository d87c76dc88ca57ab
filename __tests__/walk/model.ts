// What the user has done, as plainly as it can be put. It shares no code with the app.
import { PAGES } from './site';

/** What ends with the app's process. */
export const atLaunch = () => ({
  tab: 'Extract',
  /** The result on screen, over the tab. */
  opened: null,
  isOffline: false,
  address: '',
  batchDraft: '',
  search: '',
  sort: 'Newest',
  domain: null,
  /** Deleted items whose Undo is on offer, oldest first. */
  undoable: [],
});

export const atInstall = () => ({ ...atLaunch(), results: [], jobs: [], autoSave: false, clock: 0 });

/** Results with the same `time` were fetched side by side, so in any order. */
export function addResult(model, page, fields = {}) {
  const result = { page, time: model.clock, saved: false, tags: [], assets: 0, fromBatch: false, ...fields };
  model.results.push(result);
  return result;
}

const newestFirst = (a, b) => b.time - a.time;

export const ORDERS = {
  Newest: newestFirst,
  Title: (a, b) => PAGES.indexOf(a.page) - PAGES.indexOf(b.page) || newestFirst(a, b),
  Domain: (a, b) => a.page.domain.localeCompare(b.page.domain) || newestFirst(a, b),
};

export const savedItems = (model) => model.results.filter(({ saved }) => saved);

export const recentResults = (model) =>
  model.results
    .filter(({ fromBatch }) => !fromBatch)
    .sort(newestFirst)
    .slice(0, 5);

function matches({ page, tags }, search) {
  const words = [page.title, page.word, ...tags]
    .join(' ')
    .toLowerCase()
    .match(/\p{L}+/gu);
  return words.some((word) => word.startsWith(search.toLowerCase()));
}

/** The Library's rows, under its search, filter and sort. */
export function listedItems(model) {
  return savedItems(model)
    .filter((item) => matches(item, model.search) && (model.domain ?? item.page.domain) === item.page.domain)
    .sort(ORDERS[model.sort]);
}
