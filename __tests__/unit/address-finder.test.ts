import fc from 'fast-check';
import { findAddresses, findSharedAddresses } from '~/lib/address/find';
import { textOfShareLink } from '~/lib/address/find-in-link';
import { INVALID_ADDRESS, validateAddress } from '~/lib/address/validate';

const CLEAN = [
  'https://example.org/a',
  'https://en.wikipedia.org/wiki/Mercury_(planet)',
  'https://ru.wikipedia.org/wiki/Москва',
  'http://localhost:3000/x?y=1&z=2#top',
  'http://192.168.1.20:8080/',
  'https://web.archive.org/web/2020/https://example.org/b',
  'https://bücher.example/é',
  'example.net/no-scheme',
  'www.example.com',
];
const normal = (address) => validateAddress(address).url;

const LINE_STYLES = {
  'a dash': (url) => `- ${url}`,
  'a bullet with no space': (url) => `•${url}`,
  'a word processor’s bullet': (url) => `\uf0b7\t${url}`,
  'an emoji': (url) => `👉 ${url}`,
  'a task box': (url) => `  * [x] ${url}`,
  'a quoted mail': (url) => `> > ${url}`,
  'a number and a stop': (url, index) => `${index + 1}. ${url}`,
  'a number and a bracket': (url, index) => `${index + 1})${url}`,
  'a reference': (url, index) => `[${index + 1}]: ${url}`,
  'a letter': (url) => `(b) ${url}`,
  'double quotes and a comma': (url) => `  "${url}",`,
  'single quotes and a comma': (url) => `'${url}',`,
  'curly quotes': (url) => `“${url}”`,
  guillemets: (url) => `« ${url} »`,
  backticks: (url) => `\`${url}\``,
  'angle brackets': (url) => `<${url}>`,
  bold: (url) => `**${url}**`,
  'a Markdown link': (url) => `- [other.org: a title](${url})`,
  'a Markdown link with a title': (url) => `[https://shown.example/](<${url}> "Title")`,
  'a Markdown link with escapes': (url) => `[Title](${url.replace(/[()]/g, '\\$&')})`,
  'a Markdown table': (url) => `| A title | ${url} |`,
  'an HTML link': (url) => `<li><a class="x" href="${url.replace('&', '&amp;')}">https://shown.example/</a></li>`,
  'a title before': (url) => `Node.js, e.g. on Amazon.com: ${url}`,
  'a title after': (url) => `${url} – A title`,
  'a title and brackets': (url) => `A title (${url}), 2024`,
  'a sentence': (url) => `Have a look at ${url}.`,
  'a Chinese sentence': (url) => `请看：${url}。谢谢`,
  'spreadsheet cells': (url) => `A title\t${url}\t2024-01-01`,
  'CSV cells': (url) => `A title,${url},2024-01-01`,
  'quoted CSV cells': (url) => `"A title";"${url}";"note"`,
  'invisible characters': (url) => `\ufeff\u200e${url}\u200b\u00a0`,
};

test.each(Object.entries(LINE_STYLES))('a list with %s gives the same addresses as a clean one', (_, style) => {
  expect(findAddresses(CLEAN.map(style).join('\n'))).toEqual({ urls: CLEAN.map(normal), refused: [] });
});

test('any mix of styles, line ends and blank lines gives the clean list', () => {
  const line = fc.tuple(
    fc.constantFrom(...CLEAN),
    fc.constantFrom(...Object.values(LINE_STYLES)),
    fc.constantFrom('\n', '\r\n', '\r', '\n \t\n', '\u2028', '\n---\n'),
  );
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const text = lines.map(([url, style, end], index) => style(url, index) + end).join('');
      expect(findAddresses(text)).toEqual({ urls: lines.map(([url]) => normal(url)), refused: [] });
    }),
  );
});

test.each([
  ['https://a.org/1 https://b.org/2', ['https://a.org/1', 'https://b.org/2']],
  ['https://a.org/1,https://b.org/2;https://c.org', ['https://a.org/1', 'https://b.org/2', 'https://c.org']],
  ['https://a.org/1https://b.org/2', ['https://a.org/1', 'https://b.org/2']],
  ['https://a.org, b.org; c.org/3', ['https://a.org', 'b.org', 'c.org/3']],
  ['a.org/1,b.org/2', ['a.org/1', 'b.org/2']],
  ['a.org/wiki/Paris,_Texas', ['a.org/wiki/Paris,_Texas']],
  ['a.org,b.org', ['a.org', 'b.org']],
  ['["https://a.org/1","https://b.org/2"]', ['https://a.org/1', 'https://b.org/2']],
  ['<url><loc>https://a.org/?x=1&amp;y=2</loc></url>', ['https://a.org/?x=1&y=2']],
  ['[![badge](https://a.org/b.svg)](https://a.org/page)', ['https://a.org/page']],
  ['Read example.org today', ['example.org']],
  ['9.example.org', ['9.example.org']],
  ['1.2.3.4', ['1.2.3.4']],
  ['1.https://a.org/x', ['https://a.org/x']],
  ['HTTPS://A.ORG/Path', ['https://a.org/Path']],
  ['example.org.', ['example.org']],
])('finds each address in %s', (text, expected) => {
  expect(findAddresses(text)).toEqual({ urls: expected.map(normal), refused: [] });
});

test.each([
  'https://en.wikipedia.org/wiki/Apple_Inc.',
  'https://en.wikipedia.org/wiki/Yahoo!',
  'https://en.wikipedia.org/wiki/Paris,_Texas',
  "https://en.wikipedia.org/wiki/Moore's_law",
  'https://ja.wikipedia.org/wiki/君の名は。',
  'https://zh.wikipedia.org/wiki/水星（行星）',
  'https://maps.example/@51.5,-0.12,15z',
  'https://a.org/search?tags[]=a&tags[]=b',
  'https://a.org/out?to=https://b.org/x',
  'https://a.org/css?family=Inter|Lato',
  'https://a.org/annual report 2024.html',
])('%s arrives whole, alone, in a list and in a link', (url) => {
  for (const text of [url, `- ${url}`, `See [this](<${url}>).`])
    expect(findAddresses(text).urls).toEqual([normal(url)]);
});

test.each([
  'not a url',
  'Open notes.txt, e.g. in Node.js 20.1',
  'Write to someone@example.org',
  'someone@example.org',
  'ftp://example.org/file',
  'javascript:alert(1)',
  'file:///etc/hosts',
  '3.14',
  '42',
  'https://intranet/page',
  `https://example.org/${'a'.repeat(2048)}`,
])('refuses a line with no usable address (%#)', (text) => {
  expect(findAddresses(text)).toEqual({ urls: [], refused: [{ number: 1, text, reason: INVALID_ADDRESS }] });
});

test.each([',', ';'])('reads a table with a header whose cells are parted by "%s"', (delimiter) => {
  const rows = [
    ['url', 'title'],
    ['https://a.org/1', 'First'],
    ['"https://a.org/wiki/Paris,_Texas"', '"Paris, Texas"'],
    ['b.org/2', ''],
  ];
  const { urls, refused } = findAddresses(`My export\n${rows.map((row) => row.join(delimiter)).join('\r\n')}`);
  expect(urls).toEqual(['https://a.org/1', 'https://a.org/wiki/Paris,_Texas', 'https://b.org/2']);
  expect(refused.map(({ number }) => number)).toEqual([1, 2]);
});

test.each([',', ';'])('reads a table with no header whose first cell is the address, parted by "%s"', (delimiter) => {
  const rows = [
    ['https://a.org/1', 'First', '2024'],
    ['b.org/2', 'The second page', ''],
    ['https://a.org/3?page=1', '"Paris, Texas"', '1984'],
  ];
  expect(findAddresses(rows.map((row) => row.join(delimiter)).join('\n'))).toEqual({
    urls: ['https://a.org/1', 'https://b.org/2', 'https://a.org/3?page=1'],
    refused: [],
  });
});

test.each([
  ['https://a.org/@52.5,13.4,15z', 'https://a.org/@48.8,2.3,12z'],
  ['https://a.org/wiki/Paris,_Texas', 'https://a.org/place/Rome,Italy'],
])('addresses with equally many commas are no table: %s', (...urls) => {
  expect(findAddresses(`${urls[0]} my trip\n${urls[1]}`).urls).toEqual(urls);
});

test('a sentence above a list is no header', () => {
  const url = 'https://a.org/wiki/Paris,_Texas';
  expect(findAddresses(`Hello, here they are\n${url}`).urls).toEqual([url]);
});

test('says which lines were refused and why, counting blank ones', () => {
  expect(findAddresses('My list\r\n\r\nexample.org\r\nhttps://me:secret@example.org/').refused).toEqual([
    { number: 1, text: 'My list', reason: INVALID_ADDRESS },
    { number: 4, text: 'https://me:secret@example.org/', reason: expect.stringContaining('user name or password') },
  ]);
});

test.each([
  'report.pdf',
  'see README.md first',
  'README.md',
  'IMG_0042.JPG',
  'backup.tar.7z',
  'a.docx, b.mp3',
  '“photos.zip”',
])('a share of %s has no address', (text) => expect(findSharedAddresses(text)).toEqual([]));

test.each([
  'Example.ORG',
  'https://obsidian.md',
  'www.point.md',
  'obsidian.md/help',
  'wiki.corp:8080',
  '10.0.0.7',
  'пример.рф',
])('a share of %s is that address', (text) => expect(findSharedAddresses(text)).toEqual([normal(text)]));

test('a line of a list is an address whatever its ending', () => {
  expect(findAddresses('obsidian.md\nwiki.corp').urls).toEqual(['https://obsidian.md/', 'https://wiki.corp/']);
});

test('whatever the text, what is found is valid', () => {
  const piece = fc.oneof(
    fc.constantFrom('https://', 'a.org', '/', '](', ...'[]()<>"\', .\n'),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
      for (const url of findAddresses(pieces.join('')).urls) expect(normal(url)).toBe(url);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['pageextractor://share?url=https%3A%2F%2Fa.org%2F%3Fx%3D1%26y%3D%2520', 'https://a.org/?x=1&y=%20'],
  ['pageextractor:///share?text=See+a.org', 'See a.org'],
  ['/share?text=a.org', 'a.org'],
  ['/share?url=&text=https://a.org/x', 'https://a.org/x'],
  ['/share?url=undefined&text=a.org', 'a.org'],
  ['/share?text=From+b.org&url=a.org', 'a.org'],
  ['pageextractor://share', ''],
  ['pageextractor://shared?text=a.org', null],
  ['pageextractor://library', null],
])('reads the link %s', (link, text) => {
  expect(textOfShareLink(link)).toBe(text);
});
