import fc from 'fast-check';
import { readableHost, readablePath } from '~/lib/address/readable';
import { addressParts, fileTypeOf } from '~/lib/links/address';
import { catalogueOf } from '~/lib/links/catalogue';
import { EVERY_LINK, selectLinks } from '~/lib/links/select';
import { tagsOf } from '~/lib/links/tags';
import { makeExtraction } from '../factories/extraction';

const linksOf = (links) => makeExtraction({ links }).links;
const select = (links, view) => selectLinks(links, catalogueOf(links), { ...EVERY_LINK, ...view });
const names = (links) => links.map(({ text }) => text);
const checked = (outcome, fields = {}) => ({ checkResult: { outcome, status: null, finalUrl: null, ...fields } });
const web = (href) => ({ href, type: 'web' });

const LINKS = linksOf([
  { text: 'Write', href: 'mailto:a@journal.example', type: 'mailto', internal: false },
  { text: 'Café notes', href: 'https://www.journal.example/Notes', inArticle: true, ...checked('broken') },
  {
    text: 'Pears',
    href: 'https://xn--pfel-koa.example/%E6%A2%A8',
    internal: false,
    rel: 'nofollow',
    ...checked('broken'),
  },
  {
    text: 'Archive',
    texts: ['Archive', 'Back numbers'],
    href: 'http://journal.example:8080/old',
    ...checked('ok', { finalUrl: 'https://journal.example/new' }),
  },
]);

test('a catalogue gives the same lists however far it has been made ready', () => {
  const links = linksOf(
    Array.from({ length: 450 }, (_, at) => ({ text: `Tree ${450 - at}`, href: `https://h${at % 7}.example/${at}` })),
  );
  const catalogue = catalogueOf(links);
  expect([catalogue.prepareSome(), catalogue.prepareSome()]).toEqual([true, true]);
  for (const view of [{ search: 'tree 1' }, { order: 'name' }, { order: 'host' }]) {
    expect(selectLinks(links, catalogue, { ...EVERY_LINK, ...view })).toEqual(select(links, view));
    expect(catalogue.prepareSome()).toBe(false);
  }
});

describe('filters', () => {
  test.each([
    [{ side: 'internal' }, ['Café notes', 'Archive']],
    [{ side: 'external' }, ['Write', 'Pears']],
    [{ inArticle: true }, ['Café notes']],
    [{ outcome: 'broken', side: 'external' }, ['Pears']],
    [{ search: '  NOTES cafe ' }, ['Café notes']],
    [{ search: 'https://äpfel.example/梨' }, ['Pears']],
    [{ search: 'xn--pfel %E6%A2' }, ['Pears']],
    [{ search: 'numbers' }, ['Archive']],
    [{ outcome: 'redirected' }, ['Archive']],
    [{ search: 'nofollow' }, ['Pears']],
    [{ search: '.* (' }, []],
  ])('%j', (view, expected) => expect(names(select(LINKS, view).links)).toEqual(expected));

  test('each count is what choosing it would show, in any order', () => {
    const views = fc.record({
      side: fc.constantFrom('all', 'internal', 'external'),
      search: fc.constantFrom('', 'journal', 'e s'),
      inArticle: fc.boolean(),
      outcome: fc.constantFrom(null, 'broken', 'ok'),
      order: fc.constantFrom('page', 'name', 'host'),
    });
    fc.assert(
      fc.property(views, (view) => {
        const { links, sides, outcomes } = select(LINKS, view);
        for (const side in sides) expect(select(LINKS, { ...view, side }).links).toHaveLength(sides[side]);
        for (const outcome in outcomes)
          expect(select(LINKS, { ...view, outcome }).links).toHaveLength(outcomes[outcome]);
        expect(new Set(links)).toEqual(new Set(select(LINKS, { ...view, order: 'page' }).links));
      }),
    );
  });
});

describe('orders', () => {
  test('A to Z ignores case, accents and leading signs, counts numbers, and ends with the nameless', () => {
    const sorted = ['apple', 'Éclair', '“Fig”', 'Row 9', 'Row 10', 'Zest', '梨', ''];
    const links = linksOf([...sorted].reverse().map((text) => ({ text })));
    expect(names(select(links, { order: 'name' }).links)).toEqual(sorted);
  });

  test('by host starts with the most linked site, and ends with links that have none', () => {
    expect(select(LINKS, { order: 'host' }).groups.map(({ name, links }) => [name, names(links)])).toEqual([
      ['journal.example', ['Café notes', 'Archive']],
      ['äpfel.example', ['Pears']],
      ['Email addresses', ['Write']],
    ]);
  });
});

describe('addresses', () => {
  test('have the host that a URL parser finds', () => {
    const tricky = ['http://bank.example@seeds.example/a@b', 'http://[::1]:8/x', 'http://a:b%40@c.example?@d#@e'];
    const urls = fc.oneof(
      fc.constantFrom(...tricky),
      fc.webUrl({ authoritySettings: { withUserInfo: true, withPort: true } }),
    );
    fc.assert(
      fc.property(urls.filter(URL.canParse), (address) => {
        const { href, hostname } = new URL(address);
        const parts = addressParts(web(href));
        expect([parts.host, Object.values(parts).join('')]).toEqual([hostname, href]);
      }),
    );
  });

  test('are shown in letters, except for what would mislead', () => {
    expect(['xn--pfel-koa.example', 'xn--a.example'].map(readableHost)).toEqual(['äpfel.example', 'xn--a.example']);
    expect(readablePath('/%E6%A2%A8%2F/%E2%80%AEfdp/%E9')).toBe('/梨%2F/%E2%80%AEfdp/%E9');
  });

  test.each([
    ['https://a.example/Report.PDF?v=2#page=3', 'PDF'],
    ['https://a.example/src.tar.gz', 'GZ'],
    ['https://a.example/view?file=a.pdf', null],
    ['https://a.example/wiki/File:Pear.jpg', null],
    ['https://pears.zip/', null],
    ['https://a.example/index.html', null],
  ])('the file type of %s is %s', (href, type) => expect(fileTypeOf(web(href))).toBe(type));
});

test.each([
  [{}, []],
  [{ href: 'tel:1', type: 'tel', count: 1200 }, ['tel', '1,200 times']],
  [
    { href: 'http://a.example/a.zip', rel: 'ugc noopener nofollow sponsored' },
    ['ZIP', 'plain http', 'nofollow', 'sponsored', 'ugc'],
  ],
  [{ href: 'https://xn--pfel-koa.example/', internal: false, rel: 'not-nofollow' }, ['international host']],
  [checked('ok', { status: 200, finalUrl: 'https://a.example/' }), ['OK · 200', 'redirects']],
  [{ href: 'https://a.example/#b', ...checked('unchecked', { finalUrl: 'https://a.example/' }) }, ['Could not check']],
])('the badges of %j are %j', (fields, labels) => {
  expect(tagsOf(linksOf([fields])[0], 'https://journal.example/').map(({ label }) => label)).toEqual(labels);
});

test('plain http is no warning on a page that is itself plain', () => {
  expect(tagsOf(linksOf([{ href: 'http://a.example/' }])[0], 'http://journal.example/')).toEqual([]);
});
