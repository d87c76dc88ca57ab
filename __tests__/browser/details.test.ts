import { gzipSync } from 'node:zlib';
import { dataUrlBytes } from '~/lib/http/data-url';
import { articlePage } from '../factories/page';
import { setUpPipeline } from '../support/pipeline';
import { png } from '../support/site';

const pipeline = setUpPipeline();
const { extract } = pipeline;

const css = (body) => ({ type: 'text/css', body });
const GAP = '<div style="height: 3000px"></div>';

test('finds fonts in cross-origin stylesheets, through imports that loop, and those that scripts add', async () => {
  const { elsewhere } = pipeline.site;
  const head = `<link rel="stylesheet" href="${elsewhere('/css/a.css')}"><script>document.fonts.add(new FontFace('Scripted', 'url(s.woff)'))</script>`;
  const routes = {
    '/css/a.css': css(
      '@import "deep/b.css"; @font-face { font-family: "Field Sans"; font-weight: bold; src: url(../f.woff2) }',
    ),
    '/css/deep/b.css': css(
      '@import "../a.css"; @font-face { font-family: Field Serif; font-style: italic; src: url(s.ttf) }',
    ),
  };
  expect((await extract(articlePage('', { head }), { routes })).fonts).toMatchObject([
    { family: 'Field Serif', weight: '400', style: 'italic', sourceUrl: elsewhere('/css/deep/s.ttf'), format: 'ttf' },
    { family: 'Field Sans', weight: '700', style: 'normal', sourceUrl: elsewhere('/f.woff2'), format: 'woff2' },
    { family: 'Scripted', sourceUrl: null },
  ]);
});

test('sizes sources uncompressed, and gives a missing one’s status', async () => {
  const script = `// ${'é'.repeat(5000)}`;
  const routes = {
    '/a.css': css('p {}'),
    '/b.js': { type: 'text/javascript', body: gzipSync(script), headers: { 'content-encoding': 'gzip' } },
  };
  const head = '<link rel="stylesheet" href="/a.css"><script src="/b.js"></script><script src="/gone.js"></script>';
  const { sources } = await extract(articlePage('', { head }), { routes });
  expect(sources.map(({ sizeBytes }) => sizeBytes)).toEqual([4, 10_003, null]);
  expect(sources.map(({ errorStatus }) => errorStatus)).toEqual([null, null, 404]);
});

test('lists each imported stylesheet once, and reads it in the encoding of the sheet that imports it', async () => {
  const { at, elsewhere } = pipeline.site;
  const routes = {
    '/a.css': css(
      `@charset "windows-1251"; /* {} */ @layer a; @import "${elsewhere('/b.css')}" layer(a); @import "gone.css";`,
    ),
    '/b.css': css(Buffer.from('@font-face { font-family: "\xcf\xee\xf0\xf2"; src: url(f.woff2) }', 'latin1')),
  };
  const head = '<style>@import url(/a.css); @import "/a.css" print;</style>';
  const { sources, fonts } = await extract(articlePage('', { head }), { routes });
  expect(sources).toMatchObject([
    { url: null },
    { url: at('/a.css') },
    { url: elsewhere('/b.css'), sizeBytes: 53 },
    { url: at('/gone.css'), errorStatus: 404 },
  ]);
  expect(fonts).toMatchObject([{ family: 'Порт', sourceUrl: elsewhere('/f.woff2') }]);
});

test.each([
  [
    'an observer',
    `const seen = new IntersectionObserver((all) => all.forEach((one) => one.isIntersecting && show(one.target))); slots.forEach((slot) => seen.observe(slot))`,
  ],
  [
    'a delayed scroll handler',
    `let timer; addEventListener('scroll', () => { clearTimeout(timer); timer = setTimeout(() => slots.filter((slot) => Math.abs(slot.getBoundingClientRect().top) < innerHeight).forEach(show), 60) })`,
  ],
])('scrolls for pictures that %s adds', async (_, loader) => {
  const show = `const slots = [...document.querySelectorAll('[data-shot]')];
    const show = (slot) => (slot.innerHTML ||= '<img alt="Tree" src="/' + slot.dataset.shot + '-300x200.png">');`;
  const { images } = await extract(
    articlePage(`${GAP}<div data-shot="a"></div>${GAP}<div data-shot="b"></div><script>${show}${loader}</script>`),
  );
  expect(images).toMatchObject(
    ['a', 'b'].map((name) => ({ src: pipeline.site.at(`/${name}-300x200.png`), width: 300 })),
  );
});

test('keeps the story that was asked for on a page that scrolls on to the next', async () => {
  const feed = `addEventListener('scroll', () => { history.replaceState(null, '', '/next'); document.body.insertAdjacentHTML('beforeend', '${GAP}<p>Another story</p>') })`;
  const result = await extract(articlePage(`${GAP}<script>${feed}</script>`));
  expect(result).toMatchObject({
    finalUrl: pipeline.site.at('/'),
    html: expect.not.stringContaining('<p>Another story</p></body>'),
  });
});

test('reads a blob whose address the page has revoked', async () => {
  const script = `fetch('/a-26x13.png').then((reply) => reply.blob()).then((blob) => {
    map.onload = () => URL.revokeObjectURL(map.src); map.src = URL.createObjectURL(blob) })`;
  const [image] = (await extract(articlePage(`<img id="map"><script>${script}</script>`))).images;
  expect(image).toMatchObject({ width: 26, height: 13 });
  expect(Buffer.from(dataUrlBytes(image.inlineData))).toEqual(png(26, 13));
});

test('puts symbols from a sprite file into the SVG that uses them', async () => {
  const sprite = '<svg xmlns="http://www.w3.org/2000/svg"><symbol id="leaf"><path d="M7 7L8 8"/></symbol></svg>';
  const routes = { '/icons.svg': { type: 'image/svg+xml', body: sprite } };
  const [image] = (
    await extract(articlePage('<svg width="9" height="9"><use href="/icons.svg#leaf"/></svg>'), { routes })
  ).images;
  expect(decodeURIComponent(image.src)).toMatch(/M7 7L8 8.*href="#leaf"/);
});
