import { listDomains, listLibrary, PAGE_SIZE } from '~/lib/library/list';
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
    expect(await listDomains(device)).toEqual([
      { domain: 'a.example', count: 1 },
      { domain: 'b.example', count: 2 },
      { domain: 'c.example', count: 1 },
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

test('pages hold each item once, though all have one address, title and time', async () => {
  const device = openDevice();
  const ids = [];
  while (ids.length < PAGE_SIZE + 5) ids.push((await saveItem(device)).id);
  for (const sort of SORTS) {
    const pages = await Promise.all([0, PAGE_SIZE].map((offset) => listLibrary(device, { ...ALL, sort }, offset)));
    expect(pages.map(({ items, total }) => [items.length, total])).toEqual([
      [PAGE_SIZE, ids.length],
      [5, ids.length],
    ]);
    expect(pages.flatMap(({ items }) => items.map(({ id }) => id)).sort()).toEqual(ids.sort());
  }
});

test('a search that finds hundreds is ordered, filtered and counted like one that finds few', async () => {
  const device = openDevice();
  await device.db.transaction(async (sql) => {
    for (let index = 0; index < 540; index++) {
      const title = `${String(index).padStart(3, '0')} ${index % 20 ? 'warden' : 'quince'}`;
      const finalUrl = `https://${index % 2 ? 'odd' : 'even'}.example/`;
      await insertExtraction(sql, makeExtraction({ title, finalUrl, saved: true }));
    }
  });
  const find = async (search) => {
    const { items, total } = await listLibrary(device, { search, sort: 'title', domain: 'even.example' });
    return [total, items[0].title, items[1].title];
  };
  expect(await find('warden')).toEqual([243, '002 warden', '004 warden']);
  expect(await find('quince')).toEqual([27, '000 quince', '020 quince']);
});

test.each(SORTS)('the first screen by %s is read from an index, with no sort of the whole library', async (sort) => {
  const statements = [];
  const device = openDevice({
    adapt: ({ sql }) => ({ sql: { ...sql, query: (...call) => (statements.push(call), sql.query(...call)) } }),
  });
  await listLibrary(device, { ...ALL, sort });
  const [statement, parameters] = statements.find(([text]) => /FROM library ORDER BY/.test(text));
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
