import { listedItems, ORDERS, savedItems } from '../model';
import { PAGES } from '../site';

const EMPTY = 'No saved pages yet. Extract a page and tap Save.';
const TAGS = ['zoology', 'kitchenware', 'xmas'];
const SEARCHES = [...PAGES.map(({ word }) => word), ...TAGS, 'TIDES', 'barna', 'zzz'];
const MOST_UNDOABLE = 3;

const hasItems = (model) => savedItems(model).length;

const hasRows = (model) => listedItems(model).length;

/** Opens the Library and picks a row. A list recycles its rows, so only their places on screen give their order. */
async function pickRow({ app, user, model, random, check }, nameOf) {
  await user.goTo('Library');
  await check();
  const item = random.pick(listedItems(model));
  const buttons = app.button(nameOf(item.page.title));
  const tops = await buttons.evaluateAll((all) => all.map((button) => button.getBoundingClientRect().top));
  const place = listedItems(model)
    .filter(({ page }) => page === item.page)
    .indexOf(item);
  await user.tap(buttons.nth(tops.indexOf(tops.toSorted((a, b) => a - b)[place])));
  return item;
}

async function chooseFromMenu(walk, choice) {
  const item = await pickRow(walk, (title) => `Actions for ${title}`);
  await walk.user.tap(choice);
  return item;
}

async function select({ app, user }, control, choice) {
  await user.goTo('Library');
  await user.tap(new RegExp(`^${control}:`));
  await user.tap(app.radio(new RegExp(`^${choice}`)));
}

export const actions = {
  'open an item': {
    weight: 4,
    when: hasRows,
    async run(walk) {
      walk.model.opened = await pickRow(walk, (title) => new RegExp(`^${title}`));
    },
  },
  tag: {
    weight: 6,
    when: hasRows,
    async run(walk) {
      const item = await chooseFromMenu(walk, 'Tag');
      item.tags = TAGS.filter(() => walk.random.chance(0.5));
      await walk.user.type(/^Tags/, item.tags.join(', '));
      await walk.user.tap('Save tags');
    },
  },
  delete: {
    weight: 12,
    when: (model) => hasRows(model) && model.undoable.length < MOST_UNDOABLE,
    async run(walk) {
      const { model } = walk;
      const item = await chooseFromMenu(walk, 'Delete');
      model.results = model.results.filter((result) => result !== item);
      model.undoable.push(item);
      if (!savedItems(model).some(({ page }) => page.domain === model.domain)) model.domain = null;
      if (!hasItems(model)) model.search = '';
    },
  },
  undo: {
    weight: 12,
    when: (model) => model.undoable.length,
    async run({ app, user, model, random }) {
      const item = random.pick(model.undoable);
      await user.tap(app.button('Undo').nth(model.undoable.indexOf(item)));
      model.undoable = model.undoable.filter((other) => other !== item);
      model.results.push(item);
    },
  },
  'let Undo run out': { weight: 3, when: (model) => model.undoable.length, run: ({ user }) => user.waitFiveSeconds() },
  search: {
    weight: 5,
    when: hasItems,
    async run({ user, model, random }) {
      await user.goTo('Library');
      await user.type('Search the library', (model.search = random.pick(SEARCHES)));
    },
  },
  'clear the search': {
    weight: 20,
    when: (model) => model.search,
    async run({ user, model }) {
      await user.goTo('Library');
      await user.tap('Clear search');
      model.search = '';
    },
  },
  sort: {
    weight: 4,
    when: hasItems,
    run: (walk) => select(walk, 'Sort', (walk.model.sort = walk.random.pick(Object.keys(ORDERS)))),
  },
  'filter by domain': {
    weight: 2,
    when: hasItems,
    run: (walk) => select(walk, 'Domain', (walk.model.domain = walk.random.pick(savedItems(walk.model)).page.domain)),
  },
  'show all domains': {
    weight: 10,
    when: (model) => model.domain,
    async run(walk) {
      await select(walk, 'Domain', 'All domains');
      walk.model.domain = null;
    },
  },
};

export function check({ lines, rows, fields, undoToasts }, model) {
  expect(undoToasts.map(([, title]) => title).sort()).toEqual(model.undoable.map(({ page }) => page.title).sort());
  if (model.opened || model.tab !== 'Library') return;
  if (!hasItems(model)) return expect(lines).toContain(EMPTY);

  const items = listedItems(model);
  const count = `${items.length} ${items.length === 1 ? 'page' : 'pages'}`;
  expect(fields['Search the library']).toBe(model.search);
  expect(lines).toEqual(expect.arrayContaining([model.domain ?? 'All domains', model.sort, count]));

  // Offline, a download may be on either side of its end.
  const describe = (title, domain, assets, tags) => [title, domain, model.isOffline ? '' : assets, tags].join(' | ');
  const shown = rows.map((row) =>
    describe(
      row[0],
      row[1],
      /(\d+) asset/.exec(row.join('\n'))?.[1],
      TAGS.filter((tag) => row.join().includes(tag)),
    ),
  );
  const expected = items.map(({ page, assets, tags }) => describe(page.title, page.domain, assets, tags));
  // Rows that tie share a rank.
  const ranks = items.map((item) => items.findIndex((other) => !ORDERS[model.sort](item, other)));
  const ranked = (descriptions) => descriptions.map((description, index) => `${ranks[index]}. ${description}`).sort();
  expect(ranked(shown)).toEqual(ranked(expected));
}
