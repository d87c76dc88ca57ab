import { deleteItems, listedItems, rowOrder, savedItems, setTags, sortOf, tagsOf, versionsOf } from '../model';
import { PAGES } from '../site';

const EMPTY = 'No saved pages yet. Extract a page and tap Save.';
export const TAGS = ['zoology', 'kitchenware', 'xmas'];
const SEARCHES = [...PAGES.map(({ word }) => word), ...TAGS, 'TIDES', 'barna', 'zzz'];
const MOST_UNDOABLE = 3;

const hasItems = (model) => savedItems(model).length;

export const hasRows = (model) => listedItems(model).length;

export const canDelete = (model) => hasRows(model) && model.undoable.length < MOST_UNDOABLE;

const usedTags = (model) => savedItems(model).flatMap(({ tags }) => tags);

export async function pickRow({ user, model, random, check }, test = () => true) {
  await user.goTo('Library');
  await check();
  return random.pick(listedItems(model).filter(test));
}

export async function chooseFromMenu(walk, choice, test) {
  const item = await pickRow(walk, test);
  await walk.user.tap(`Actions for ${item.page.title}`);
  await walk.user.tap(choice);
  return item;
}

/** Answers the question that Delete asks if any of the rows has several versions. */
export async function finishDelete({ user, model, random }, rows) {
  const all = rows.flatMap((row) => versionsOf(model, row));
  const takesAll = random.chance(0.5);
  if (all.length > rows.length) await user.tap(takesAll ? `All ${all.length} versions` : /^Only the version shown/);
  deleteItems(model, takesAll ? all : rows, rows.length > 1 ? `${rows.length} pages` : rows[0].page.title);
}

const toggleFilter = (name, label) => ({
  weight: 1,
  when: hasItems,
  async run({ app, user, model }) {
    await user.goTo('Library');
    await app.checkbox(new RegExp(`^${label}`)).click();
    model[name] = !model[name];
  },
});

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
      const item = await pickRow(walk);
      await walk.user.tap(new RegExp(`^${item.page.title}`));
      if (walk.model.search && item.page.word.startsWith(walk.model.search)) await walk.user.tap('Close Find');
      walk.model.opened = item;
    },
  },
  tag: {
    weight: 6,
    when: hasRows,
    async run(walk) {
      const item = await chooseFromMenu(walk, 'Tag');
      setTags(
        walk.model,
        item,
        TAGS.filter(() => walk.random.chance(0.5)),
      );
      await walk.user.type(/^Tags/, item.tags.join(', '));
      await walk.user.tap('Save tags');
    },
  },
  'rename a tag': {
    weight: 2,
    when: (model) => usedTags(model).length,
    async run({ user, model, random }) {
      const [old, name] = [random.pick(usedTags(model)), random.pick(TAGS)];
      await user.goTo('Library');
      await user.tap(/^Tag:/);
      await user.tap(`Rename ${old}`);
      await user.type('New name', name);
      await user.tap('Rename');
      for (const item of savedItems(model)) item.tags = item.tags.map((tag) => (tag === old ? name : tag));
      if (model.tag === old) model.tag = name;
    },
  },
  'mark read or unread': {
    weight: 3,
    when: hasRows,
    async run(walk) {
      const item = await chooseFromMenu(walk, /^Mark (un)?read/);
      const isRead = !item.isRead;
      for (const version of versionsOf(walk.model, item)) version.isRead = isRead;
    },
  },
  delete: {
    weight: 10,
    when: canDelete,
    run: async (walk) => finishDelete(walk, [await chooseFromMenu(walk, 'Delete')]),
  },
  undo: {
    weight: 12,
    when: (model) => model.undoable.length,
    async run({ app, user, model, random }) {
      const offer = random.pick(model.undoable);
      await user.tap(app.button('Undo').nth(model.undoable.indexOf(offer)));
      model.undoable = model.undoable.filter((other) => other !== offer);
      model.results.push(...offer.items);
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
    run(walk) {
      const sort = walk.random.pick(['Newest', 'Title', 'Domain']);
      walk.model[walk.model.search ? 'searchSort' : 'sort'] = sort;
      return select(walk, 'Sort', sort);
    },
  },
  'filter by domain': {
    weight: 2,
    when: hasItems,
    run: (walk) => select(walk, 'Domain', (walk.model.domain = walk.random.pick(savedItems(walk.model)).page.domain)),
  },
  'filter by tag': {
    weight: 2,
    when: (model) => usedTags(model).length,
    run(walk) {
      walk.model.tag = walk.model.tag ? null : walk.random.pick(usedTags(walk.model));
      return select(walk, 'Tag', walk.model.tag ?? 'All tags');
    },
  },
  'filter by unread': toggleFilter('unread', 'Unread'),
  'filter by highlights': toggleFilter('highlighted', 'Has highlights'),
  'clear the filters': {
    weight: 30,
    when: (model) => !hasRows(model) && (model.tag || model.unread || model.highlighted),
    async run({ user, model }) {
      await user.goTo('Library');
      await user.tap('Clear filters');
      Object.assign(model, { domain: null, tag: null, unread: false, highlighted: false });
    },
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
  expect(undoToasts.map(([, title]) => title).sort()).toEqual(model.undoable.map(({ name }) => name).sort());
  if (model.opened || model.tab !== 'Library') return;
  if (!hasItems(model)) return expect(lines).toContain(EMPTY);

  const items = listedItems(model);
  const count = `${items.length} ${items.length === 1 ? 'page' : 'pages'}`;
  expect(fields['Search the library']).toBe(model.search);
  expect(lines).toEqual(expect.arrayContaining([model.domain ?? 'All domains', sortOf(model), count]));

  // Offline, a download may be on either side of its end.
  const describe = (title, domain, assets, ...rest) =>
    [title, domain, model.isOffline ? '' : assets, ...rest].join(' | ');
  const shown = rows.map((row) => {
    const countOf = (thing) => new RegExp(`(\\d+) ${thing}`).exec(row.join('\n'))?.[1];
    const tags = TAGS.filter((tag) => row.join().includes(tag));
    return describe(row[0], row[1], countOf('asset'), tags, countOf('version') ?? 1, row.includes('Read'));
  });
  const expected = items.map((item) => {
    const versions = versionsOf(model, item);
    const tags = TAGS.filter((tag) => tagsOf(model, item).includes(tag));
    return describe(
      item.page.title,
      item.page.domain,
      item.assets,
      tags,
      item === versions[0] ? versions.length : 1,
      Boolean(item.isRead),
    );
  });
  // Rows that tie share a rank.
  const ranks = items.map((item) => items.findIndex((other) => !rowOrder(model)(item, other)));
  const ranked = (descriptions) => descriptions.map((description, index) => `${ranks[index]}. ${description}`).sort();
  expect(ranked(shown)).toEqual(ranked(expected));
}
