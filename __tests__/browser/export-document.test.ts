import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { Cancelled } from '~/lib/async/scope';
import { downloadAssets } from '~/lib/downloads/download-assets';
import { exportDocument } from '~/lib/export/export-document';
import { PDF_HTML_BYTES } from '~/lib/export/export-pdf';
import { PRINT_DEADLINE_MS, printInTurn } from '~/lib/export/print-queue';
import { readExtraction } from '~/lib/storage/extractions';
import { openDevice, storeExtraction } from '../support/device';
import { hasFontFor } from '../support/fonts';
import { pdfPictures, pdfText } from '../support/pdf';
import { png, startSite } from '../support/site';

let site;
beforeEach(async () => (site = await startSite()));
afterEach(() => site.close());

/** Stores an article that shows these pictures, each named in its alt text. */
async function articleWith(device, paths, overrides = {}) {
  const pictures = paths.map((path) => `![Alt ${basename(path, '.png')}](${site.at(path)})`);
  return storeExtraction(device, {
    finalUrl: site.at('/'),
    articleMarkdown: ['# Notes from the orchard', ...pictures].join('\n\n'),
    images: paths.map((path) => ({ src: site.at(path) })),
    ...overrides,
  });
}

const filesOn = ({ folder }) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.startsWith('library.db'))
    .map(({ name }) => name);

async function share(device, { id }, format, options = {}) {
  const file = await exportDocument(device, id, { format, content: 'article', ...options });
  return { ...file, name: basename(file.path), onDisk: join(device.folder, 'files', file.path) };
}

test.each([
  ['港の記録: 1/2?', 'md', '港の記録 1 2.md'],
  ['../..', 'txt', 'page.txt'],
])('the file for “%s” has a legal name', async (title, format, name) => {
  const device = openDevice();
  expect((await share(device, await storeExtraction(device, { title }), format)).name).toBe(name);
});

test('the ZIP holds the Markdown and its pictures under relative links, and the library is unchanged', async () => {
  const device = openDevice();
  const article = await articleWith(device, ['/a/梨 (1)-30x20.png', '/b/梨 (1)-30x20.png', '/gone.png']);
  const file = await share(device, article, 'zip');
  const entries = unzipSync(readFileSync(file.onDisk));
  const names = ['images/梨-1-30x20.png', 'images/梨-1-30x20-2.png'];
  expect(Object.keys(entries)).toEqual(['Notes from the orchard.md', ...names]);
  expect(strFromU8(entries['Notes from the orchard.md']).match(/(?<=\]\().*(?=\))/g)).toEqual([
    ...names,
    site.at('/gone.png'),
  ]);
  expect([Buffer.from(entries[names[0]]), file.missingPictures]).toEqual([png(30, 20), 1]);
  expect(await readExtraction(device, article.id)).toEqual(article);
  expect(filesOn(device)).toEqual([file.name]);
});

test('a backtick in the title hides no picture from the ZIP', async () => {
  const device = openDevice();
  const articleMarkdown = `# a\n\n![A pear](${site.at('/30x20.png')}) \`code\``;
  const file = await share(device, await articleWith(device, [], { title: 'It`s', articleMarkdown }), 'zip');
  expect(strFromU8(unzipSync(readFileSync(file.onDisk))['It`s.md'])).toContain('![A pear](images/30x20.png)');
});

test('downloaded pictures are printed without a request', async () => {
  const device = openDevice();
  const article = await articleWith(device, ['/30x20.png']);
  await downloadAssets(device, article.id, { images: [article.images[0].id] });
  site.requests.length = 0;
  expect([pdfPictures((await share(device, article, 'pdf')).onDisk), site.requests]).toEqual([['30×20'], []]);
});

test('the PDF prints any script, a dead picture as its alt text, and a page’s markup as text', async () => {
  const device = openDevice();
  const markup = `<img src="${site.at('/called')}"><script>document.body.textContent = 'ran'</script>`;
  const articleMarkdown = `# a\n\nГруши 梨の記録 Αχλάδια 배나무\n\n![A dead picture](${site.at('/gone.png')})\n\n${markup}`;
  const file = await share(
    device,
    await articleWith(device, [], { articleMarkdown, title: '<b>Pears</b>', html: markup }),
    'pdf',
    { content: 'full' },
  );
  const text = pdfText(file.onDisk);
  const eastAsian = Object.entries({ ja: '梨の記録', ko: '배나무' }).flatMap(([language, words]) =>
    hasFontFor(language) ? words : [],
  );
  for (const part of ['<b>Pears</b>', 'Груши', 'Αχλάδια', ...eastAsian, 'A dead picture', '<script>'])
    expect(text).toContain(part);
  expect([site.requests.map(({ path }) => path), file.missingPictures]).toEqual([['/gone.png'], 1]);
});

test('a wide table is printed with every number whole, and a formula typeset', async () => {
  const device = openDevice();
  const numbers = Array.from({ length: 14 }, (_, index) => `${index + 10},345,678.90`);
  const rows = [numbers.map(() => 'Crop in all'), numbers.map(() => '---'), numbers];
  const articleMarkdown = `# a\n\n${rows.map((cells) => `| ${cells.join(' | ')} |`).join('\n')}\n\n$\\alpha^{a+b}$`;
  const text = pdfText((await share(device, await articleWith(device, [], { articleMarkdown }), 'pdf')).onDisk);
  expect(text).toContain(numbers.join(' '));
  expect(text.replaceAll(' ', '')).toContain('αa+b');
});

test('a PDF takes the smallest size that prints well, and shrinks pictures before it leaves one out', async () => {
  let printed;
  const device = openDevice({ adapt: () => ({ printToPdf: async (html) => void (printed = html) }) });
  const heavy = { type: 'image/png', body: Buffer.concat([png(30, 20), Buffer.alloc(PDF_HTML_BYTES * 0.6)]) };
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9">${' '.repeat(PDF_HTML_BYTES)}</svg>`;
  Object.assign(site.routes, { '/one.png': heavy, '/two.png': heavy, '/three.png': drawing });
  const variants = [400, 1200, 3000].map((width) => ({ src: site.at(`/${width}x2.png`), width, density: null }));
  const images = [{ src: site.at('/3000x2.png'), width: 3000, variants }];
  const file = await share(
    device,
    await articleWith(device, ['/400x2.png', '/one.png', '/three.png', '/two.png'], { images }),
    'pdf',
  );
  expect(site.requests.map(({ path }) => path).sort()).toEqual(['/1200x2.png', '/one.png', '/three.png', '/two.png']);
  expect([printed.match(/<img/g).length, printed.includes('>Alt three<'), file.missingPictures]).toEqual([3, true, 1]);
  expect([printed.includes('data:image/webp'), printed.length < PDF_HTML_BYTES]).toEqual([true, true]);
});

test('a public page’s picture at a private address is not requested', async () => {
  const device = openDevice();
  const file = await share(
    device,
    await articleWith(device, ['/30x20.png'], { finalUrl: 'https://journal.example/' }),
    'zip',
  );
  expect([site.requests, file.missingPictures]).toEqual([[], 1]);
});

test('cancelling leaves no file', async () => {
  const device = openDevice();
  const controller = new AbortController();
  site.routes['/slow.png'] = () => void controller.abort();
  const sharing = share(device, await articleWith(device, ['/30x20.png', '/slow.png']), 'pdf', {
    signal: controller.signal,
  });
  await expect(sharing).rejects.toBeInstanceOf(Cancelled);
  expect(filesOn(device)).toEqual([]);
});

test('a result that has gone gives a clear error', async () => {
  await expect(share(openDevice(), { id: 'gone' }, 'txt')).rejects.toThrow('no longer on the device');
});

test('prints go one at a time, and one that hangs is given up', async () => {
  jest.useFakeTimers();
  try {
    const printToPdf = jest.fn((html) => (html === 'hangs' ? new Promise(() => {}) : Promise.resolve()));
    const hung = printInTurn({ printToPdf }, 'hangs', 'a.pdf').catch(({ message }) => message);
    const next = printInTurn({ printToPdf }, 'next', 'b.pdf');
    await jest.advanceTimersByTimeAsync(PRINT_DEADLINE_MS - 1);
    expect(printToPdf).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    await next;
    expect([await hung, printToPdf.mock.calls[1]]).toEqual([
      expect.stringContaining('took too long'),
      ['next', 'b.pdf'],
    ]);
  } finally {
    jest.useRealTimers();
  }
});
