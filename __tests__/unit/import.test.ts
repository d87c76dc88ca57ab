import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { readDate } from '~/lib/import/dates';
import { findPages } from '~/lib/import/find-pages';
import { fileOfBytes } from '~/lib/import/picked-file';
import { IMPORT_FILES, PEACH, TIDES } from '../factories/import-files';

const find = (content) => findPages(fileOfBytes(new Uint8Array(Buffer.from(content))));
const pagesIn = async (content) => (await find(content)).pages;
const zipOf = (texts) =>
  zipSync(Object.fromEntries(Object.entries(texts).map(([name, text]) => [name, new Uint8Array(Buffer.from(text))])));
const both = (tags, rest = {}) => [
  { ...TIDES, tags, ...rest },
  { ...PEACH, tags: [], ...rest },
];
const BARE = { title: null, addedAt: null };
const OWN = ['moon', 'to read'];

const RESAVED = {
  'as written': (text) => text,
  CRLF: (text) => text.replaceAll('\n', '\r\n'),
  CR: (text) => text.replaceAll('\n', '\r'),
  'byte order mark': (text) => `\ufeff${text}`,
  'UTF-16LE': (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  'UTF-16BE': (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  'blank lines around': (text) => `\n\n${text}\n\n`,
  decomposed: (text) => text.normalize('NFD'),
  gzipped: (text) => gzipSync(text),
};

test.each([
  ['chrome.html', 'bookmarks', both(['Bookmarks bar', 'Sea & shore', ...OWN])],
  ['pocket.html', 'bookmarks', both(OWN)],
  ['chrome.json', 'bookmarks', both(['Bookmarks bar'])],
  ['pocket.csv', 'table', both(OWN)],
  ['instapaper.csv', 'table', both(['Sea', ...OWN])],
  ['raindrop.csv', 'table', both(['Nature', 'Sea', ...OWN])],
  ['rss.xml', 'feed', both([])],
  ['atom.xml', 'feed', both([])],
  ['sitemap.xml', 'sitemap', both([], BARE)],
  ['list.txt', 'list', both([], BARE)],
])('%s gives its pages, however it was saved again', async (name, format, pages) => {
  for (const [way, resave] of Object.entries(RESAVED)) {
    expect({ way, ...(await find(resave(IMPORT_FILES[name]))) }).toMatchObject({ way, format, pages, warnings: [] });
  }
});

test('a table is read with any separator, header case, column order and lines above it', async () => {
  const title = fc.stringMatching(/^[a-zé,;|"']{1,8}( [a-z]{1,5})?$/);
  const property = fc.asyncProperty(
    fc.constantFrom(',', ';', '\t', '|'),
    fc.shuffledSubarray(['URL', ' Title', 'time added', 'Note'], { minLength: 4 }),
    fc.constantFrom('', 'sep=;\n', 'My links\n\n'),
    fc.array(title, { minLength: 1, maxLength: 5 }),
    async (delimiter, fields, above, titles) => {
      const pages = titles.map((title, index) => ({
        url: `https://example.org/a,b;c/${index}`,
        title,
        tags: [],
        addedAt: TIDES.addedAt,
      }));
      const data = pages.map((page) => ({
        URL: page.url,
        ' Title': page.title,
        'time added': 1700000000,
        Note: 'a\nb',
      }));
      expect(await pagesIn(above + Papa.unparse({ fields, data }, { delimiter }))).toEqual(pages);
    },
  );
  await fc.assert(property);
});

test('a long table loses no row where it is cut into pieces', async () => {
  const rows = Array.from({ length: 3000 }, (_, index) => [
    `https://example.org/${index}`,
    `"${index}",\n${'x'.repeat(index === 9 ? 200_000 : 40)}`,
  ]);
  const pages = await pagesIn(Papa.unparse([['url', 'title'], ...rows]));
  expect(pages.map(({ url, title }) => [url, title.length])).toEqual(rows.map(([url, title]) => [url, title.length]));
});

test.each([
  ['no header', 'https://a.org/1,First page\nhttps://a.org/2,Second page'],
  ['a header in another language', 'Titel;Adresse\nEins;https://a.org/1\nZwei;https://a.org/2'],
  ['one column', 'URL\nhttps://a.org/1\na.org/2'],
  ['links in cells', 'url,n\n"=HYPERLINK(""https://a.org/1"")",1\n[Two](https://a.org/2),2'],
  ['a sentence above a list', 'Links, mostly old\nhttps://a.org/1\n- Two: https://a.org/2'],
  ['enclosed addresses', '<https://a.org/1>\n<https://a.org/2>'],
  ['Markdown', '[One](https://a.org/1)\n[Two](https://a.org/2)'],
  ['the output of --list', '{"url":"https://a.org/1","title":null}\n{"url":"https://a.org/2"}\n'],
  [
    'prefixed XML',
    '<s:urlset><s:url><s:loc>https://a.org/1</s:loc></s:url><s:url><s:loc>https://a.org/2</s:loc></s:url></s:urlset>',
  ],
  ['RSS 1.0', '<rdf:RDF><item rdf:about="https://a.org/1"></item><item><link>https://a.org/2</link></item></rdf:RDF>'],
  [
    'a cut sitemap',
    '<urlset><url><loc>https://a.org/1</loc></url><url><loc>https://a.org/2</loc></url><url><loc>https://a.or',
  ],
])('%s', async (_, text) => {
  expect((await pagesIn(text)).map(({ url }) => url)).toEqual(['https://a.org/1', 'https://a.org/2']);
});

test('a page that is listed again adds its tags, and what is no web address is named', async () => {
  const found = await find('url,tags\nhttps://a.org/,Sea\nplace:sort=8,\nhttps://a.org/?utm_source=x#top,sea|moon');
  expect(found).toMatchObject({
    pages: [{ url: 'https://a.org/', tags: ['Sea', 'moon'] }],
    repeats: 1,
    refused: [{ text: 'place:sort=8', reason: 'Not a web address.' }],
  });
});

test('a declared encoding is obeyed, and an undeclared one is named and spoils no address', async () => {
  expect(await pagesIn(Buffer.from(IMPORT_FILES['rss.xml'].replace('UTF-8', 'ISO-8859-1'), 'latin1'))).toEqual(
    both([]),
  );
  const found = await find(Buffer.from('url,title\nhttps://a.org/,pêche\nhttps://a.org/pêche,', 'latin1'));
  const advice = expect.stringContaining('Save the file as UTF-8');
  expect(found).toMatchObject({
    pages: [{ url: 'https://a.org/' }],
    refused: [{ reason: advice }],
    warnings: [advice],
  });
});

test('Pocket’s and Safari’s ZIP files are read, and never Safari’s passwords', async () => {
  const passwords = 'Title,URL,Password\nBank,https://bank.example/,secret';
  const [header, first, second] = IMPORT_FILES['pocket.csv'].split('\n');
  expect(
    await pagesIn(zipOf({ 'part_000000.csv': `${header}\n${first}`, 'part_000001.csv': `${header}\n${second}` })),
  ).toEqual(both(OWN));
  expect(await pagesIn(zipOf({ 'Kennwörter.csv': passwords, 'Bookmarks.html': IMPORT_FILES['pocket.html'] }))).toEqual(
    both(OWN),
  );
  expect(await pagesIn(zipOf({ 'Passwords.csv': passwords }))).toEqual([]);
});

test.each([
  ['lists other sitemaps', '<sitemapindex><sitemap><loc>https://a.org/s.xml</loc></sitemap></sitemapindex>'],
  ['Save it as CSV', zipOf({ '[Content_Types].xml': '<Types/>' })],
  ['Restore it in Settings', zipOf({ 'items/1/capture.json.gz': '' })],
  ['not a text file', Buffer.from([0x89, 0x50, 0, 0])],
  ['damaged or incomplete', gzipSync(IMPORT_FILES['sitemap.xml']).subarray(0, 100)],
  ['Row 2 has a quotation mark', 'url,title\nhttps://a.org/1,"One\nhttps://a.org/2,Two\n'],
])('a refusal says “%s”', async (message, content) => {
  await expect(find(content)).rejects.toThrow(message);
});

test('a file over the limit is refused unread', async () => {
  const read = jest.fn(async () => new Uint8Array(30));
  await expect(findPages({ size: 2 ** 31, read })).rejects.toThrow('over 50 MB');
  expect(read).toHaveBeenCalledTimes(1);
});

test.each([
  ...[
    '1710000000',
    '1710000000000',
    '1710000000.0',
    '2024-03-09 16:00',
    '2024/3/9 4:00 PM',
    '2024-03-09T21:30:00+05:30',
  ],
  ...['Sat, 09 Mar 24 16:00:00 GMT', 'March 9th, 2024 8:00 am PST', '09.03.2024 16:00', '9-Mar-2024 17:00 GMT+1'],
])('the date %s', (text) => expect(readDate(text, 'day first')).toBe(PEACH.addedAt));

test('the order of day and month is taken from the file, and never guessed', async () => {
  const table = 'url,date\nhttps://a.org/1,03/09/2024\nhttps://a.org/2,2024-02-30\n';
  expect(await find(table)).toMatchObject({
    pages: [{ addedAt: null }, { addedAt: null }],
    warnings: [expect.stringMatching(/^2 dates .*“03\/09\/2024”/)],
  });
  expect((await pagesIn(`${table}https://a.org/3,12/31/2023`))[0].addedAt).toBe('2024-03-09T00:00:00.000Z');
});
