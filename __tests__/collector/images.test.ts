import { articlePage, htmlPage } from '../factories/page';
import { setUpCollector } from '../support/collector';
import { png } from '../support/site';

const { collect, at, elsewhere, run } = setUpCollector();

const PIXEL = `data:image/png;base64,${png(1, 1).toString('base64')}`;
const list = async (body, head = '', routes = {}) => (await collect(htmlPage(body, { head }), routes)).images;
const paths = (images) => images.map(({ src }) => src.replace(at(), ''));
const svgSource = ({ src }) => decodeURIComponent(src.replace('data:image/svg+xml,', ''));

describe('the real picture', () => {
  test.each([
    ['data-src behind a pixel', `<img src="${PIXEL}" data-src="real.jpg">`],
    ['a loader attribute behind a blurred preview', '<img src="soft-24x16.png" data-lazy-src="real.jpg">'],
    ['a loader attribute with no src', '<img data-echo="real.jpg">'],
    ['a loader attribute behind a named placeholder', '<img src="placeholder-600x400.png" data-original="real.jpg">'],
    [
      'an unknown attribute behind a placeholder',
      '<img src="a-1x1.png" data-cmp-visual="real.jpg" data-thumb="small.jpg">',
    ],
    ['a loader attribute without a prefix', '<img src="a-1x1.png" file="real.jpg">'],
    ['a loader attribute that has "over" in a word', '<img src="a-1x1.png" data-cover-src="real.jpg">'],
    ['a loader attribute behind an SVG file', '<img src="frame.svg" data-src="real.jpg">'],
    ['the second of two files for two densities', '<img data-src="s.jpg|real.jpg">'],
    ['an AMP picture', '<amp-img src="s.jpg" srcset="real.jpg 900w, s.jpg 300w"></amp-img>'],
    ['beside a named preview', '<div><img class="lqip" src="s-30x20.png"><img data-src="real.jpg"></div>'],
    ['beside a stretched preview', '<div><img src="s-30x20.png" width="300"><img data-src="real.jpg"></div>'],
    [
      'beside a blank box',
      `<div><span><img aria-hidden="true" src="data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' width='900' height='600'/>"></span><img data-src="real.jpg"></div>`,
    ],
    ['over a preview in its background', `<img data-src="real.jpg" style="background: url(${PIXEL})">`],
    [
      'over a preview behind it',
      `<div><i style="background: url(${PIXEL}) 0 / cover"></i><img data-src="real.jpg"></div>`,
    ],
    ['inside a wrapper that names its original', '<span data-original="raw.jpg"><img src="real.jpg"></span>'],
    ['a lazy background', '<div data-original="real.jpg"></div>'],
    ['a noscript beside its wrappers', '<b><i><img src="a-1x1.png"></i></b><noscript><img src="real.jpg"></noscript>'],
    [
      'a noscript after a preview',
      '<img src="s-30x20.png" alt=""><noscript><img src="real.jpg" alt="Pears"></noscript>',
    ],
    ['a lazy srcset', '<img src="a-1x1.png" data-srcset="s.jpg 300w,\n real.jpg 900w">'],
    ['a lazy source', '<picture><source data-srcset="real.jpg 2x, s.jpg 1x"><img src="a-1x1.png"></picture>'],
    ['a noscript after it', '<img src="a-1x1.png"><noscript><img src="real.jpg"></noscript>'],
    ['a noscript before its wrapper', '<noscript><img src="real.jpg"></noscript><span><img src="a-1x1.png"></span>'],
    ['a noscript alone', '<noscript><picture><source srcset="real.jpg 900w"><img src="s.jpg"></picture></noscript>'],
    ['the widest of srcset', '<img src="s-30x20.png" srcset="real.jpg 1920w, s-30x20.png 30w" sizes="10px">'],
    ['the densest of srcset', '<img src="s-200x100.png" srcset="m-300x150.png 1.5x,real.jpg 3x">'],
    [
      'the widest of all sources',
      '<picture><source media="print" srcset="real.jpg 2000w"><img srcset="s.jpg 500w"></picture>',
    ],
  ])('comes from %s', async (_, markup) => expect(paths(await list(markup))).toEqual(['real.jpg']));

  test('has the widest size on offer in a template', async () => {
    expect(paths(await list('<img data-src="a_{width}x.jpg" data-widths="[180, 900]">'))).toEqual(['a_900x.jpg']);
  });

  test('comes from a noscript under Trusted Types', async () => {
    const policy = `<meta http-equiv="content-security-policy" content="require-trusted-types-for 'script'">`;
    const markup = `<img src="a-1x1.png"><noscript><img alt='Pears' src="real.jpg?a=1&amp;b=2"></noscript>`;
    expect(await list(markup, policy)).toMatchObject([{ src: at('real.jpg?a=1&b=2'), alt: 'Pears' }]);
  });

  test('may be small, enlarged or beside a large one', async () => {
    const markup = `<div><img src="a-16x16.png" width="160"><img src="b-16x16.png" width="160"></div>
      <div><img src="c-16x16.png" alt="" aria-hidden="true"><img src="d-400x300.png"></div>`;
    expect(paths(await list(markup))).toEqual(['a-16x16.png', 'b-16x16.png', 'c-16x16.png', 'd-400x300.png']);
  });

  test('is not split at the commas of its address', async () => {
    expect(paths(await list('<img srcset="w_40,q_7/a.jpg 40w,w_900,q_7/a.jpg 900w">'))).toEqual(['w_900,q_7/a.jpg']);
  });

  test('stays the loaded one beside a smaller one, which is kept as a variant', async () => {
    const [image] = await list('<img src="big-900x600.png" data-src="little.jpg" data-thumb="t.jpg">');
    expect(image).toMatchObject({ src: at('big-900x600.png'), width: 900, height: 600 });
    expect(paths(image.variants)).toEqual(['big-900x600.png', 'little.jpg']);
  });

  test('is never a large placeholder that several pictures share', async () => {
    const markup = '<img src="logo-600x400.png" data-src="a.jpg"><img src="logo-600x400.png" data-src="b.jpg">';
    expect(paths(await list(markup))).toEqual(['a.jpg', 'b.jpg']);
  });

  test('keeps pairs of pictures and fallbacks apart, and a tracking pixel on its own', async () => {
    const markup = `<img src="a-1x1.png"><noscript><img src="one.jpg"></noscript><img src="a-1x1.png"><noscript><img src="two.jpg"></noscript>
      <img src="b-300x200.png" alt="Pears"><noscript><img src="count?id=1" width="1"></noscript>`;
    expect(paths(await list(markup))).toEqual(['one.jpg', 'two.jpg', 'b-300x200.png', 'count?id=1']);
  });
});

test('gives the size of the file, and none where the browser’s figure is scaled or the file is broken', async () => {
  const images = await list(
    '<img src="a-640x480.png" width="9"><img srcset="b-800x400.png 4x"><img src="gone.png" width="5">',
  );
  expect(images.map(({ width, height }) => [width, height])).toEqual([
    [640, 480],
    [null, null],
    [null, null],
  ]);
});

test('tells written, empty and missing alt text apart, and finds captions', async () => {
  const images = await list(
    '<figure><img src="a.png" alt="A &amp; B"><figcaption> The  wall </figcaption></figure><img src="b.png" alt=""><img src="c.png" title="C"><img src="d.png" role="none">',
  );
  expect(images.map(({ alt, caption }) => [alt, caption])).toEqual([
    ['A & B', 'The wall'],
    ['', null],
    [null, null],
    ['', null],
  ]);
});

test('lists every background layer, lazy and pseudo-element ones too, and the largest of an image set', async () => {
  const body = `<div style="background: url('a(1).png'), linear-gradient(red, blue), url(b.png)"></div>
    <div style="background-image: -webkit-image-set(url(c.png) 1x, url(d.png) 2x)"></div>
    <div data-bg="e.jpg"></div><div data-src="player.html"></div><p class="note">Note</p><p class="unused"></p>`;
  const sheet = '@media screen { .note::after { content: url(f.png) } } .unused:before { background: url(never.png) }';
  const images = await list(body, '<link rel="stylesheet" href="css/site.css">', {
    'css/site.css': { type: 'text/css', body: sheet },
  });
  expect(paths(images)).toEqual(['a(1).png', 'b.png', 'd.png', 'e.jpg', 'css/f.png']);
  expect(new Set(images.map(({ kind }) => kind))).toEqual(new Set(['background']));
});

test.each([
  ['a variable', '<style>p { background: var(--art) }</style><div style="--art: url(a.png)"><p>Text</p></div>'],
  [
    'a rule that a script inserts',
    '<style></style><p>Text</p><script>document.styleSheets[0].insertRule("p { background: url(a.png) }")</script>',
  ],
  [
    'a rule among unknown selectors',
    '<style>p::-webkit-scrollbar, p { background: url(a.png) }</style><p hidden>Text</p>',
  ],
  [
    'a shadow root',
    `<p></p><script>document.querySelector('p').attachShadow({ mode: 'open' }).innerHTML = '<style>b { background: url(a.png) }</style><b></b>'</script>`,
  ],
  [
    'a shadow root’s rule for its host',
    `<p></p><script>document.querySelector('p').attachShadow({ mode: 'open' }).innerHTML = '<style>:host { background: url(a.png) }</style>'</script>`,
  ],
])('finds a background that comes from %s', async (_, body) => expect(paths(await list(body))).toEqual(['a.png']));

test('a stylesheet that the page’s policy refuses hides no picture of the others', async () => {
  const policy = `<meta http-equiv="content-security-policy" content="style-src 'unsafe-inline'">`;
  const head = `${policy}<link rel="stylesheet" href="${elsewhere('/refused.css')}"><style>p { background: url(a.png) }</style>`;
  const { images } = await collect(htmlPage('<p>Text</p>', { head }));
  expect(images.map(({ src }) => src)).toEqual([at('a.png')]);
});

test('finds the backgrounds of a stylesheet on another origin, whose rules it may not read', async () => {
  await list('', '', {
    'far.css': { type: 'text/css', body: 'p { background: url(a.png) } p::before { content: url(b.png) }' },
  });
  const sheet = elsewhere(new URL(at('far.css')).pathname);
  const images = await list('<p>Text</p>', `<link rel="stylesheet" href="${sheet}">`);
  expect(images.map(({ src }) => src)).toEqual(['a.png', 'b.png'].map((name) => new URL(name, sheet).href));
});

describe('inline SVG', () => {
  test('becomes well-formed XML with its paint, without scripts or a framework’s attributes', async () => {
    const body = `<svg viewBox="0 0 40 20" width="80" @click="x" onload="void 0" aria-label="Crop"><script>void 0</script>
      <path class="line" d="M0 0L9 9"/><text>12&nbsp;kg — 梨</text></svg>`;
    const [image] = await list(body, '<style>.line { stroke: rgb(1, 2, 3) }</style>');
    expect(image).toMatchObject({ kind: 'svg', alt: 'Crop', width: 80, height: 40 });
    expect(svgSource(image)).toMatch(/stroke="rgb\(1, 2, 3\)".*12\u00a0kg — 梨/s);
    expect(svgSource(image)).not.toMatch(/click|onload|script/);
    expect(
      await run(
        `const probe = new Image(); probe.src = ${JSON.stringify(image.src)}; await probe.decode(); return probe.naturalWidth`,
      ),
    ).toBe(80);
  });

  test.each([
    ['nav .top { display: none }', [0, 0, 255, 255]],
    ['.top { visibility: hidden }', [0, 0, 255, 255]],
    ['.top { opacity: 0.2 }', [51, 0, 204, 255]],
    ['.top { fill-opacity: 0.2 }', [51, 0, 204, 255]],
    ['.top { transform: translateX(100%) }', [0, 0, 255, 255]],
    ['svg { opacity: 0.2 }', [255, 0, 0, 51]],
    ['nav { visibility: hidden }', [255, 0, 0, 255]],
    ['svg { display: none; opacity: 0 }', [255, 0, 0, 255]],
  ])('is drawn as under %s', async (css, colour) => {
    const square = (fill) => `<rect width="9" height="9" fill="${fill}"/>`;
    const body = `<nav><svg width="9" height="9"><style>.top { display: block }</style>${square('blue')}<g class="top">${square('red')}</g></svg></nav>`;
    const [{ src }] = await list(body, `<style>${css}</style>`);
    const drawn = await run(`const probe = new Image(); probe.src = ${JSON.stringify(src)}; await probe.decode();
      const canvas = document.createElement('canvas').getContext('2d');
      canvas.drawImage(probe, 0, 0);
      return [...canvas.getImageData(4, 4, 1, 1).data];`);
    expect(drawn).toEqual(colour.map((value) => expect.closeTo(value, -1)));
  });

  test.each([
    ['width="24" height="24" viewBox="0 0 24 24" style="width: 4em; height: 4em; font-size: 20px"', 80, 80],
    ['viewBox="0 0 40 20" style="width: 50%; rotate: 90deg"', 150, 75],
    ['viewBox="0 0 40 20" style="height: 60px; display: none"', 120, 60],
    ['width="900" height="200" style="max-width: 100%"', 900, 200],
  ])('with %s measures %d×%d', async (attributes, width, height) => {
    const body = `<div style="width: 300px"><svg ${attributes}><path d="M0 0L9 9"/></svg></div>`;
    expect(await list(body)).toMatchObject([{ width, height }]);
  });

  test('may be named by another element', async () => {
    const body = '<p id="name">Crop by year</p><svg aria-labelledby="name"><path d="M0 0L9 9"/></svg>';
    expect(await list(body)).toMatchObject([{ alt: 'Crop by year' }]);
  });

  test('carries the symbols and gradients that it borrows, and the sprite sheet is not listed', async () => {
    const images =
      await list(`<svg width="0" height="0"><linearGradient id="ripe"><stop stop-color="red"/></linearGradient>
      <symbol id="pear"><path d="M1 2L3 4" fill="url(#ripe)"/></symbol><symbol id="plum"><path d="M9 9"/></symbol></svg>
      <svg width="24" height="24" aria-hidden="true"><use xlink:href="#pear"/></svg>`);
    expect(images).toMatchObject([{ kind: 'svg', alt: '' }]);
    expect(svgSource(images[0])).toMatch(/^(?=.*xmlns:xlink=)(?=.*M1 2L3 4)(?=.*id="ripe")(?!.*plum)/s);
  });
});

test('lists objects, buttons, SVG images and posters in order, then icons and social pictures', async () => {
  const head =
    '<link rel="icon" href="i.ico"><link rel="icon" href="data:,"><meta property="og:image" content="card.jpg">';
  const body = `<object data="o-9x9.png"></object><object data="page" type="text/html"></object><embed src="e-9x9.png" type="image/png">
    <input type="image" src="go.png" alt="Go"><svg><image href="s.png"/></svg><video poster="p.jpg"></video>`;
  const images = await list(body, head);
  expect(paths(images)).toEqual(['o-9x9.png', 'e-9x9.png', 'go.png', 's.png', 'p.jpg', 'i.ico', 'card.jpg']);
  expect(images.map(({ kind }) => kind)).toEqual(['img', 'img', 'img', 'img', 'poster', 'icon', 'social']);
});

test('looks into shadow roots and same-origin frames, where their hosts stand', async () => {
  const body = `<img src="1.png"><x-card></x-card><iframe src="in/frame"></iframe><img src="4.png">
    <script>document.querySelector('x-card').attachShadow({ mode: 'open' }).innerHTML = '<img src="2.png">'</script>`;
  expect(paths(await list(body, '', { 'in/frame': '<img src="3.png">' }))).toEqual([
    '1.png',
    '2.png',
    'in/3.png',
    '4.png',
  ]);
});

test('lists an address once under its base, with what each occurrence knows', async () => {
  const body = '<div style="background: url(a.png)"></div><img data-src="./x/../a.png" alt="Gate"><img src="">';
  expect(await list(body, '<base href="v2/"><meta property="og:image" content="a.png">')).toMatchObject([
    { src: at('v2/a.png'), kind: 'img', alt: 'Gate' },
  ]);
});

test('reads a page whose pictures are named like parts of the document', async () => {
  const { images, meta } = await collect(
    htmlPage('<img name="title" src="a.png"><img name="images" src="b-300x200.png" data-src="c.png">', {
      title: 'Pears',
    }),
  );
  expect(paths(images)).toEqual(['a.png', 'b-300x200.png']);
  expect(meta).toContainEqual({ group: 'property', key: 'title', value: 'Pears' });
});

test('marks the pictures of the article', async () => {
  const page = articlePage('<figure><img src="in-900x600.png" alt="Trees"></figure>').replace(
    '<nav>',
    '<nav><img src="logo-90x30.png">',
  );
  expect((await collect(page)).images.map(({ inArticle }) => inArticle)).toEqual([false, true]);
});
