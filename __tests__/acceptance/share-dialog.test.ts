import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { richPage } from '../factories/reader-pages';
import { openApp } from '../support/app';
import { pdfPictures, pdfText } from '../support/pdf';
import { startSite } from '../support/site';

let app;
let site;
beforeAll(async () => {
  const head = '<link rel="stylesheet" href="/site.css"></head>';
  site = await startSite({
    '/': { body: richPage().replace('</head>', head), headers: { 'set-cookie': 'visit=s3cret; Path=/' } },
    '/site.css': { type: 'text/css', body: '@font-face { font-family: "Field Serif"; src: url(/field.woff2) }' },
  });
  app = await openApp();
  await app.extract(site.at('/'));
});
// An earlier test's toast must not stand in for a later one's.
beforeEach(() => app.page.reload());
afterAll(async () => {
  await app.close();
  await site.close();
});

/** Shares from the open dialog. On a computer the browser's download stands for the share sheet. */
async function sharedBy(button) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.button(button).click()]);
  await app.page.getByRole('dialog').first().waitFor({ state: 'hidden' });
  return { name: download.suggestedFilename(), path: await download.path() };
}

test('check 9: the full report as a PDF has the title and all sections', async () => {
  await app.button('Share').click();
  await app.radio('PDF').click();
  await app.radio('Full report').click();
  const { name, path } = await sharedBy('Share PDF');
  const text = pdfText(path);
  expect([name, pdfPictures(path)]).toEqual(['Notes from the orchard.pdf', ['900×500', '900×500']]);
  const inOrder = [
    '^Notes from the orchard http',
    'Article The orchard was planted.*Jargonelle 1951 38.*A plan of the new row.*梨は秋に熟します',
    'Images The top wall in May · 900×500',
    'Links Internal.*/ledger',
    'Fonts Field Serif',
    'Sources site.css',
    'Metadata Page.*language en',
    'Headers Response with status 200.*visit=•••',
    'HTML <!DOCTYPE html>',
  ];
  expect(text).toMatch(new RegExp(inOrder.join('.*')));
  expect(text).not.toContain('s3cret');
});

test('the article is shared as text, as Markdown, and as Markdown with its pictures', async () => {
  await app.button('Share').click();
  await app.radio('.txt').click();
  const text = readFileSync((await sharedBy('Share .txt')).path, 'utf8');
  expect(text.split('\n', 2)).toEqual(['Notes from the orchard', site.at('/')]);

  await app.button('Share').click();
  await app.radio('.md').click();
  expect(readFileSync((await sharedBy('Share .md')).path, 'utf8')).toMatch(/^---\ntitle: "Notes from the orchard"\n/);

  await app.button('Share').click();
  await app.radio('.md').click();
  await app.page.getByRole('switch', { name: 'Include pictures' }).click();
  const entries = unzipSync(readFileSync((await sharedBy('Share .zip')).path));
  expect(Object.keys(entries)).toEqual(['Notes from the orchard.md', 'images/wall-900x500.png']);
  await app.toast('1 picture could not be included.');
});
