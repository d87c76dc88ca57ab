import fc from 'fast-check';
import { desktopUserAgent } from '~/lib/extraction/desktop-version';
import { describeFamily, groupByFamily } from '~/lib/fonts/families';
import { metadataGroups } from '~/lib/metadata/groups';
import { listRows } from '~/lib/metadata/rows';
import { describeTotal, EVERY_SOURCE, listSources, selectSources } from '~/lib/sources/select';

const linesOf = (page, search = '', toggled = []) =>
  listRows(metadataGroups({ meta: [], markup: null, structuredData: [], ...page }), search, new Set(toggled)).map(
    (row) => (typeof row === 'string' ? `# ${row}` : `${' '.repeat(row.depth)}${row.key}: ${row.value}`),
  );

test('JSON-LD is a tree, which a search opens down to its matches', () => {
  const page = { structuredData: [{ '@type': 'Recipe', author: [{ '@type': 'Person', email: 'zoë@a.example' }] }] };
  const top = ['# Structured data', 'JSON-LD 1: Recipe'];
  expect(linesOf(page)).toEqual([...top, ' @type: Recipe', ' author: 1 item']);
  expect(linesOf(page, '', ['Structured data/0'])).toEqual(top);
  expect(linesOf(page, ' ZOE  email')).toEqual([...top, ' author: 1 item', '  1: Person', '   email: zoë@a.example']);
  expect(linesOf(page, 'absent')).toEqual([]);
});

test('a search finds a value at any depth of any JSON', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.string(), fc.jsonValue())), (levels) => {
      const data = levels.reduce((inner, [key, other]) => ({ [`_${key}`]: [other, inner] }), 'Quince');
      expect(linesOf({ structuredData: [data] }, 'quince').at(-1)).toMatch(/: Quince$/);
    }),
  );
});

test('link tags are parted into languages, feeds and other relations', () => {
  const linkTags = [
    { rel: 'stylesheet', url: 'a.css' },
    { rel: 'preconnect', url: 'cdn' },
    { rel: 'alternate', url: 'feed', type: 'application/atom+xml', hreflang: 'de' },
    { rel: 'alternate', url: 'fr/', hreflang: 'fr' },
  ].map((link) => ({ hreflang: null, ...link }));
  expect(linesOf({ markup: { linkTags } })).toEqual([
    ...['# Languages', 'hreflang fr: fr/'],
    ...['# Feeds', 'alternate · application/atom+xml · de: feed'],
    ...['# Link relations', 'preconnect: cdn'],
  ]);
});

test('sources are filtered, sorted and summed, and unknown sizes are owned up to', () => {
  const declared = [
    { kind: 'js', url: 'https://ads.example/a.js', sizeBytes: null, errorStatus: 403 },
    { kind: 'css', url: null, sizeBytes: 1024 },
    { kind: 'js', url: 'https://www.journal.example/b.js', sizeBytes: 2048 },
    { kind: 'js', url: 'https://journal.example/c.js', sizeBytes: null, errorStatus: 404 },
  ];
  const requests = [{ url: declared[0].url, status: 200, sizeBytes: null }];
  const sources = listSources({
    finalUrl: 'https://journal.example/',
    sources: declared,
    requests,
    images: [],
    fonts: [],
  });
  const places = (view) => selectSources(sources, { ...EVERY_SOURCE, ...view }).map((one) => sources.indexOf(one));
  expect([{ order: 'size' }, { kind: 'css' }, { thirdParty: true }, { broken: true }].map(places)).toEqual([
    [2, 1, 0, 3],
    [1],
    [0],
    [3],
  ]);
  expect(describeTotal(sources)).toBe('4 sources · 3.0 KB uncompressed · 1 of unknown size');
});

test('faces are grouped by family in any case, the used ones first', () => {
  const faces = [
    ['Old', null],
    ['Serif', false],
    ['serif', true],
  ].map(([family, used]) => ({ family, used }));
  expect(groupByFamily(faces).map(describeFamily)).toEqual(['1 of 2 faces used', '1 face']);
});

test.each([
  ['Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) Mobile/15E148', /Macintosh.*Version\/18\.5 Safari/],
  [
    'Mozilla/5.0 (Linux; Android 15; wv) Version/4.0 Chrome/140.0.1.2 Mobile Safari/537.36',
    /X11.*Chrome\/140\.0\.0\.0 Safari/,
  ],
])('the desktop version keeps the engine of %s', (phone, desktop) => expect(desktopUserAgent(phone)).toMatch(desktop));
