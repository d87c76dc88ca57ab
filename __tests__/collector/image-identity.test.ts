// Which files are one picture, and which are several.
import { htmlPage } from '../factories/page';
import { setUpCollector } from '../support/collector';
import { png } from '../support/site';

const { collect, at } = setUpCollector();

const routes = { 'vi/default.jpg': { type: 'image/png', body: png(120, 90) } };
const list = async (body, head = '') => (await collect(htmlPage(body, { head }), routes)).images;
const paths = (images) => images.map(({ src }) => src.replace(at(), ''));
const SHOWN = 'quai-300x200.png';
const DARK = 'media="(prefers-color-scheme: dark)"';

test.each([
  ['a hover file', `<img src="${SHOWN}" data-hover="b.jpg" alt="Quai">`],
  ['a hover srcset', `<img src="${SHOWN}" data-rollover-srcset="s.jpg 300w, b.jpg 2000w" alt="Quai">`],
  ['a file for phones', `<img class="lazyload" src="${SHOWN}" data-mobile-src="b.jpg" alt="Quai">`],
  ['a dark file', `<img src="${SHOWN}" data-src-dark="b.jpg" alt="Quai">`],
  ['a file under a French name', `<img src="${SHOWN}" data-survol-src="b.jpg" alt="Quai">`],
  ['a file under a German name', `<img src="${SHOWN}" data-src-rueckseite="b.jpg" alt="Quai">`],
  ['a hover file of a lazy picture', `<img class="lazy" data-verso-src="b.jpg" data-src="${SHOWN}" alt="Quai">`],
  ['a large hover file', `<img src="${SHOWN}" data-hover-zoom-src="b.jpg" alt="Quai">`],
  [
    'a dark file beside a light one',
    `<img src="a-1x1.png" data-dark-src="b.jpg" data-light-src="${SHOWN}" alt="Quai">`,
  ],
  ['two unknown names', `<img src="a-1x1.png" data-jour-src="${SHOWN}" data-nuit-src="b.jpg" alt="Quai">`],
  [
    'dark sources',
    `<picture><source ${DARK} srcset="b.jpg 2x"><source ${DARK} srcset="b.avif"><img src="${SHOWN}" alt="Quai"></picture>`,
  ],
  [
    'a lazy dark source',
    `<picture><source ${DARK} data-srcset="b.jpg 2000w"><img data-src="${SHOWN}" alt="Quai"></picture>`,
  ],
  [
    'a dark fallback',
    `<picture><source media="(prefers-color-scheme: light)" srcset="${SHOWN}"><img src="b.jpg" alt="Quai"></picture>`,
  ],
  [
    'a still',
    `<picture><source media="screen and (prefers-reduced-motion)" srcset="b.jpg 3x"><img src="${SHOWN}" alt="Quai"></picture>`,
  ],
])('the picture shown keeps its item beside %s, which gets its own', async (_, markup) => {
  const images = await list(markup);
  expect(paths(images)).toEqual([SHOWN, 'b.jpg']);
  expect(images).toMatchObject([
    { alt: 'Quai', variants: [] },
    { alt: null, altMissing: false },
  ]);
});

test.each([
  [
    'a small logo beside its other form',
    '<img src="logo-90x30.png" data-fijo-src="b.png">',
    ['logo-90x30.png', 'b.png'],
  ],
  ['an SVG logo beside its other form', '<img src="logo.svg" data-scrolled-src="b.svg">', ['logo.svg', 'b.svg']],
  ['a still that names its player', '<img src="vi/default.jpg" data-src="/embed/x7">', ['vi/default.jpg']],
  ['a still that names its page', '<img src="vi/default.jpg" data-source="/filme/7?ref=a">', ['vi/default.jpg']],
  ['an avatar that names its profile', '<img src="ana-48x48.png" data-original="/usuarios/12">', ['ana-48x48.png']],
  ['a picture that names its dialog', `<img src="${SHOWN}" data-src="/ajax/product/12">`, [SHOWN]],
  ['a lazy picture that names its page first', '<img src="a-1x1.png" data-url="/p/7" data-img="b.jpg">', ['b.jpg']],
  ['a pasted picture', `<img src="${SHOWN}" data-src="http://127.0.0.1:9/640?fmt=png">`, [SHOWN]],
  [
    'a photograph behind a large theme file',
    '<img src="skin/bientot-600x600.png" data-lazy-src="up/b-90x90.png">',
    ['up/b-90x90.png'],
  ],
  [
    'a photograph behind a large neighbour',
    '<img class="js-lazy" src="junbi-600x600.png" data-src="b-90x90.png">',
    ['b-90x90.png'],
  ],
  ['a photograph behind a file in any language', '<img src="sin-600x600.png" data-lazy-src="b.jpg">', ['b.jpg']],
  ['a photograph that names its miniature', `<img src="${SHOWN}" data-src="previews/88.jpg">`, [SHOWN]],
  [
    'a slide that links to the next',
    `<a href="b-300x200.png"><img src="${SHOWN}"></a><img src="b-300x200.png">`,
    [SHOWN, 'b-300x200.png'],
  ],
  [
    'a badge over a photograph',
    `<div><img class="blur-up" style="position: absolute" src="b-64x64.png"><img src="${SHOWN}"></div>`,
    ['b-64x64.png', SHOWN],
  ],
  ['a picture without img', '<picture><source data-srcset="s.jpg 300w, b.jpg 900w"></picture>', ['b.jpg']],
  [
    'a picture with only a noscript',
    '<picture><source srcset="b.webp 900w"><noscript><img src="s.jpg"></noscript></picture>',
    ['b.webp'],
  ],
  [
    'an avatar that fades in',
    `<div><img class="blur-up" src="ana-60x40.png"><img src="${SHOWN}"></div>`,
    ['ana-60x40.png', SHOWN],
  ],
  [
    'a badge beside a photograph',
    `<div><img class="placeholder-glow" src="b-64x64.png"><img src="${SHOWN}"></div>`,
    ['b-64x64.png', SHOWN],
  ],
  [
    'a photograph over its blur',
    `<div><img class="blur" style="position: absolute; width: 300px" src="s-32x32.png"><img src="${SHOWN}"></div>`,
    [SHOWN],
  ],
  [
    'a photograph whose small files come first',
    '<img src="s.jpg"><img src="m.jpg"><img srcset="s.jpg 1x, m.jpg 2x, b.jpg 3x">',
    ['b.jpg'],
  ],
  [
    'a photograph in two sets',
    '<img srcset="a-300w.jpg 300w, a-600w.jpg 600w"><img srcset="a-300w.jpg 300w, a.jpg 900w">',
    ['a.jpg'],
  ],
  [
    'two photographs with one fallback',
    '<img src="s.jpg" srcset="a.jpg 900w"><img src="s.jpg" srcset="b.jpg 900w">',
    ['a.jpg', 'b.jpg'],
  ],
  [
    'a photograph that is a background too',
    '<p style="background: url(s.jpg)"><img srcset="s.jpg 1x, b.jpg 2x"></p>',
    ['b.jpg'],
  ],
  ['a file behind an icon', '<a href="plan.png"><img src="lupe-16x16.png"></a>', ['lupe-16x16.png', 'plan.png']],
  [
    'files behind one button',
    `<a href="a.png"><img src="${SHOWN}"></a><a href="b.png"><img src="${SHOWN}"></a>`,
    [SHOWN, 'a.png', 'b.png'],
  ],
])('lists %s', async (_, markup, expected) => expect(paths(await list(markup))).toEqual(expected));

test.each([
  ['href="fotos/Gross.JPG?v=2#zoom"', ['fotos/Gross.JPG?v=2']],
  ['href="media/88" data-pswp-width="2000"', ['media/88']],
  ['href="wiki/Datei:Quai.jpg"', []],
  ['href="wiki/%D0%A4%D0%B0%D0%B9%D0%BB:Quai.jpg"', []],
  ['href="wiki/%E6%96%87%E4%BB%B6:Quai.jpg"', []],
  ['href="repo/blob/main/quai.png"', []],
  ['href="share?media=quai.jpg"', []],
])('a thumbnail in a link with %s offers %j', async (attributes, expected) => {
  const images = await list(`<a ${attributes}><span><img src="${SHOWN}"></span></a>`);
  expect(paths(images)).toEqual([SHOWN]);
  expect(paths(images[0].variants.filter(({ linked }) => linked))).toEqual(expected);
});

test.each([
  ['<img src="a.png" alt=""><a href="/"><img src="a.png"></a>', true],
  ['<img srcset="a.png 1x, b.png 2x" alt="Gate"><img src="a.png">', true],
  ['<img src="a.png" aria-label=" " aria-labelledby="nobody">', true],
  ['<div style="display: contents"><img data-src="a.png"></div>', true],
  ['<img src="a.png" title="Gate">', false],
  ['<img src="a.png" aria-labelledby="name"><p id="name">Gate</p>', false],
  ['<img src="a.png" role="presentation">', false],
  ['<span role="img" aria-label="Four stars"><img src="a.png"></span>', false],
  ['<div hidden><p><img src="a.png"></p></div>', false],
  ['<p style="visibility: hidden"><img src="a.png"></p>', false],
  ['<p aria-hidden="true"><template shadowrootmode="open"><img src="a.png"></template></p>', false],
  ['<iframe aria-hidden="true" srcdoc="<img src=a.png>"></iframe>', false],
  ['<noscript><img src="count?id=1"></noscript>', false],
  ['<video poster="a.png"></video>', false],
])('altMissing of %s is %s', async (markup, altMissing) => expect(await list(markup)).toMatchObject([{ altMissing }]));

test('reads the alt text of social cards and role=img, but not in place of an img’s own', async () => {
  const tags = [
    ['og:image', 'a.png'],
    ['og:image:secure_url', 'a.png?s'],
    ['og:image:alt', 'Pears'],
    ['og:image', 'b.png'],
    ['og:image', 'shown.png'],
    ['og:image:alt', 'Plums'],
    ['twitter:image:alt', 'Quinces'],
    ['twitter:image', 'c.png'],
  ];
  const head = tags.map(([name, content]) => `<meta property="${name}" content="${content}">`).join('');
  const images = await list(
    '<p role="img" aria-label="梨" style="background: url(d.png)"></p><img src="shown.png">',
    head,
  );
  expect(images.map(({ alt }) => alt)).toEqual(['梨', null, 'Pears', 'Pears', null, 'Quinces']);
});
