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
  searchSort: 'Best match',
  domain: null,
  tag: null,
  unread: false,
  highlighted: false,
  /** The deletes whose Undo is on offer, oldest first, each with its `items` and what its toast calls them. */
  undoable: [],
  /** The domains opened live in this run. With `keptSites` set, those in it stay too. */
  sites: [],
});

export const atInstall = () => ({ ...atLaunch(), results: [], jobs: [], autoSave: false, keptSites: null, clock: 0 });

/** Results with the same `time` were fetched side by side, so in any order. */
export function addResult(model, page, fields = {}) {
  const result = { page, time: model.clock, saved: false, tags: [], assets: 0, fromBatch: false, ...fields };
  model.results.push(result);
  return result;
}

export function save(model, result) {
  return Object.assign(result, { tags: tagsOf(model, result), saved: true, assets: 1 });
}

const newestFirst = (a, b) => b.time - a.time;

export const ORDERS = {
  // Any order will do here. Unit tests hold the ranking.
  'Best match': () => 0,
  Newest: newestFirst,
  Title: (a, b) => PAGES.indexOf(a.page) - PAGES.indexOf(b.page) || newestFirst(a, b),
  Domain: (a, b) => a.page.domain.localeCompare(b.page.domain) || newestFirst(a, b),
};

export const savedItems = (model) => model.results.filter(({ saved }) => saved);

/** Newest first. */
export const versionsOf = (model, { page }) =>
  savedItems(model)
    .filter((item) => item.page === page)
    .sort(newestFirst);

export const tagsOf = (model, item) => [...new Set(versionsOf(model, item).flatMap(({ tags }) => tags))];

export function setTags(model, item, tags) {
  for (const version of versionsOf(model, item)) version.tags = tags;
  endEmptyFilters(model);
}

export function deleteItems(model, items, name) {
  model.results = model.results.filter((result) => !items.includes(result));
  model.undoable.push({ items, name });
  endEmptyFilters(model);
}

function endEmptyFilters(model) {
  const items = savedItems(model);
  if (!items.some(({ page }) => page.domain === model.domain)) model.domain = null;
  if (!items.some(({ tags }) => tags.includes(model.tag))) model.tag = null;
  if (!items.length) Object.assign(model, { search: '', unread: false, highlighted: false });
}

export const sortOf = (model) => (model.search ? model.searchSort : model.sort);

/** A row stands where its page's newest version would. */
export const rowOrder = (model) => (a, b) => ORDERS[sortOf(model)](versionsOf(model, a)[0], versionsOf(model, b)[0]);

export const recentResults = (model) =>
  model.results
    .filter(({ fromBatch }) => !fromBatch)
    .sort(newestFirst)
    .slice(0, 5);

/** Adds a result that was asked for by itself, which may push an unsaved one out. */
export function addRecent(model, page) {
  model.clock++;
  const added = addResult(model, page);
  const recent = recentResults(model);
  model.results = model.results.filter((result) => result.saved || result.fromBatch || recent.includes(result));
  return added;
}

function matches({ page, tags }, search) {
  const words = [page.title, page.word, ...tags]
    .join(' ')
    .toLowerCase()
    .match(/\p{L}+/gu);
  return words.some((word) => word.startsWith(search.toLowerCase()));
}

function passesFilters(model, item) {
  const versions = versionsOf(model, item);
  return (
    (!model.domain || model.domain === item.page.domain) &&
    (!model.tag || tagsOf(model, item).includes(model.tag)) &&
    (!model.unread || !versions[0].isRead) &&
    (!model.highlighted || versions.some(({ isHighlighted }) => isHighlighted))
  );
}

/** The Library's rows, under its search, filters and sort: of each page, the newest version that matches. */
export function listedItems(model) {
  return savedItems(model)
    .filter((item) => item === versionsOf(model, item).find((version) => matches(version, model.search)))
    .filter((item) => passesFilters(model, item))
    .sort(rowOrder(model));
}
