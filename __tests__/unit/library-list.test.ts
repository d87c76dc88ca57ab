import { listFacets, listLibrary, PAGE_SIZE } from '~/lib/library/list';
import { parseTags, setTags } from '~/lib/library/tags';
import { insertExtraction } from '~/lib/storage/extraction-rows';
import { BODY_FIELDS } from '~/types/extraction';
import { makeExtraction } from '../factories/extraction';
import { openDevice } from '../support/device';
import { saveItem, titlesFound } from '../support/library';

const ALL = { search: '', sort: 'newest', domain: null };
const SORTS = ['newest', 'title', 'domain'];

describe('the list', () => {
  const device = openDevice();
  beforeAll(async () => {
    const pages = [
      ['zebra', 'https://www.b.example/1', '2026-01-04'],
      ['Émile', 'https://a.example/', '2026-01-01'],
      ['“Fig”', 'https://b.example/2', '2026-01-02'],
      ['apple', 'https://c.example/', '2026-01-03'],
    ];
    for (const [title, finalUrl, day] of pages)
      await saveItem(device, { title, finalUrl, fetchedAt: `${day}T00:00:00.000Z` });
  });

  test.each([
    ['newest', ['zebra', 'apple', '“Fig”', 'Émile']],
    ['title', ['apple', 'Émile', '“Fig”', 'zebra']],
    ['domain', ['Émile', 'zebra', '“Fig”', 'apple']],
  ])('sorts by %s, with or without a search', async (sort, titles) => {
    expect(await titlesFound(device, '', { sort })).toEqual(titles);
    expect(await titlesFound(device, 'example', { sort })).toEqual(titles);
  });

  test('filters by domain, with or without www', async () => {
    expect((await listFacets(device)).domains).toEqual([
      { name: 'a.example', count: 1 },
      { name: 'b.example', count: 2 },
      { name: 'c.example', count: 1 },
    ]);
    expect(await listLibrary(device, { ...ALL, domain: 'b.example' })).toMatchObject({
      total: 2,
      items: [{ title: 'zebra' }, { title: '“Fig”' }],
    });
    expect(await titlesFound(device, 'fig', { domain: 'b.example' })).toEqual(['“Fig”']);
    expect(await titlesFound(device, 'fig', { domain: 'a.example' })).toEqual([]);
  });
});

test('a row counts its downloaded files and carries no body', async () => {
  const device = openDevice();
  await saveItem(device, { images: [{ localPath: 'a' }, {}, { localPath: 'b' }], sources: [{ localPath: 'c' }, {}] });
  const [item] = (await listLibrary(device, ALL)).items;
  expect(item.assetCount).toBe(3);
  expect(Object.keys(BODY_FIELDS).filter((field) => field in item)).toEqual([]);
});

test('pages hold each item once, though all have one domain, title and time', async () => {
  const device = openDevice();
  const ids = [];
  while (ids.length < PAGE_SIZE + 5) ids.push((await saveItem(device, { finalUrl: `https://z.zz/${ids.length}` })).id);
  for (const sort of SORTS) {
    const pages = await Promise.all([0, PAGE_SIZE].map((offset) => listLibrary(device, { ...ALL, sort }, offset)));
    expect(pages.map(({ items, total }) => [items.length, total])).toEqual([
      [PAGE_SIZE, ids.length],
      [5, ids.length],
    ]);
    expect(pages.flatMap(({ items }) => items.map(({ id }) => id)).sort()).toEqual(ids.sort());
  }
});

describe('in a library of hundreds', () => {
  const device = openDevice();
  // The wardens come late by title and early by date.
  const titles = Array.from(
    { length: 200 },
    (_, index) => `${String(index).padStart(3, '0')} pear ${index % 8 ? '' : 'quince'} ${index < 140 ? '' : 'warden'}`,
  );
  beforeAll(() =>
    device.db.transaction(async (sql) => {
      for (const [index, title] of titles.entries()) {
        const finalUrl = `https://${index % 2 ? 'odd' : 'even'}.example/${index}`;
        await insertExtraction(sql, makeExtraction({ title, finalUrl, articleText: '', tags: ['pear'], saved: true }));
      }
    }),
  );

  async function everyPage(view) {
    const found = [];
    const { total } = await listLibrary(device, view);
    for (let offset = 0; offset <= total; offset += PAGE_SIZE) {
      found.push(...(await listLibrary(device, view, offset)).items.map(({ title }) => title));
    }
    expect(total).toBe(found.length);
    return found;
  }

  test.each(['pear', 'warden', 'quince'])(
    '%s is ordered, filtered and counted as the whole list is',
    async (search) => {
      for (const view of SORTS.flatMap((sort) => [null, 'even.example'].map((domain) => ({ sort, domain })))) {
        const expected = (await everyPage({ ...view, search: '' })).filter((title) => title.includes(search));
        expect(expected.length).toBeGreaterThanOrEqual(PAGE_SIZE);
        expect(await everyPage({ ...view, search })).toEqual(expected);
      }
    },
  );
});

test.each(SORTS)('the first screen by %s is read from an index, with no sort of the whole library', async (sort) => {
  const statements = [];
  const device = openDevice({
    adapt: ({ sql }) => ({ sql: { ...sql, query: (...call) => (statements.push(call), sql.query(...call)) } }),
  });
  await listLibrary(device, { ...ALL, sort });
  const [statement, parameters] = statements.find(([text]) => /FROM library WHERE .* ORDER BY/.test(text));
  const plan = JSON.stringify(await device.platform.sql.query(`EXPLAIN QUERY PLAN ${statement}`, parameters));
  expect(plan).toMatch(/SCAN library USING (COVERING )?INDEX/);
  expect(plan).not.toMatch(/TEMP B-TREE/);
});

describe('tags', () => {
  test('are read as people type them', () => {
    expect(parseTags(' to  read,,Work\nwork，猫、café, cafe\u0301 ,')).toEqual(['to read', 'Work', '猫', 'café']);
    expect(parseTags('  ')).toEqual([]);
  });

  test('past a limit are refused, not cut', () => {
    expect(() => parseTags('x'.repeat(41))).toThrow('up to 40 characters');
    expect(() => parseTags(Array.from({ length: 21 }, (_, index) => index).join())).toThrow('up to 20 tags');
  });

  test('for a page that is gone are refused', async () => {
    await expect(setTags(openDevice(), 'gone', ['a'])).rejects.toThrow('no longer in the library');
  });
});
