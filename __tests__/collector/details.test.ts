import { articlePage } from '../factories/page';
import { setUpCollector } from '../support/collector';

const { collect, at, run } = setUpCollector();

test('gives the rendered document with its doctype, and leaves the page as it was', async () => {
  const { html } = await collect(articlePage('<div id="late"></div><script>late.textContent = "Added"</script>'));
  expect(html).toMatch(/^<!DOCTYPE html>\n<html lang="en">/);
  expect(html).toContain('<div id="late">Added</div>');
  expect(html).toBe(`<!DOCTYPE html>\n${await run('return document.documentElement.outerHTML')}`);
});

test('groups meta tags, Open Graph data and page properties', async () => {
  const head = `<meta name="description" property="og:description" content="Pears &amp; frost"><meta property="og:type" content="article">
    <meta name="og:title" content="Orchard"><link rel="canonical" href="notes"><link rel="Shortcut Icon" href="i.ico">`;
  const { meta, faviconUrl } = await collect(articlePage('', { head, lang: 'en-GB' }));
  expect(meta).toEqual(
    expect.arrayContaining([
      { group: 'meta', key: 'description', value: 'Pears & frost' },
      { group: 'openGraph', key: 'og:description', value: 'Pears & frost' },
      { group: 'openGraph', key: 'og:type', value: 'article' },
      { group: 'openGraph', key: 'og:title', value: 'Orchard' },
      { group: 'property', key: 'language', value: 'en-GB' },
      { group: 'property', key: 'charset', value: 'UTF-8' },
      { group: 'property', key: 'canonical', value: at('notes') },
    ]),
  );
  expect(faviconUrl).toBe(at('i.ico'));
});

test('lists linked sources once and inline ones by their UTF-8 size, without data blocks', async () => {
  const head = `<link rel="stylesheet" href="a.css"><link rel="stylesheet" href="./a.css"><script src="b.js"></script>
    <script>var é</script><script type="application/ld+json">{}</script><style></style>`;
  expect((await collect(articlePage('', { head }))).sources).toMatchObject([
    { kind: 'css', url: at('a.css'), sizeBytes: null, content: null },
    { kind: 'js', url: at('b.js'), sizeBytes: null, content: null },
    { kind: 'js', url: null, sizeBytes: 6, content: 'var é' },
  ]);
});

test('gathers font rules from nested and imported sheets, and faces that scripts add', async () => {
  const head = `<style>@import "css/type.css";</style><script>document.fonts.add(new FontFace('Scripted', 'url(s.woff)'))</script>`;
  const body = '@media screen { @font-face { font-family: Field; src: url(field.woff2) } }';
  const page = await collect(articlePage('', { head }), { 'css/type.css': { type: 'text/css', body } });
  expect(page.fontRules).toEqual([{ css: expect.stringContaining('field.woff2'), baseUrl: at('css/type.css') }]);
  expect(page.documentFonts.map(({ family }) => family)).toContain('Scripted');
});
