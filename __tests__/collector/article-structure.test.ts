import { articlePage, htmlPage, PARAGRAPHS, paragraphs } from '../factories/page';
import { setUpCollector } from '../support/collector';

const { collect, at } = setUpCollector();

const each = (items, write) => items.map(write).join('');
const withEnding = (middle, ending) => articlePage(middle).replace('</article>', `${ending}</article>`);

/** The Markdown of what stands in the middle of a story. */
async function middleOf(html, css = '', routes = {}) {
  const { articleMarkdown } = await collect(articlePage(html, { head: `<style>${css}</style>` }), routes);
  return articleMarkdown.split(PARAGRAPHS[1])[1].split(PARAGRAPHS[2])[0].trim().replaceAll(at(), '');
}

const SYSTEMS = ['Linux', 'macOS', 'Windows'];
const tabs = (write) => each(SYSTEMS, write);
const panels = (attributes) => tabs((name, index) => `<div ${attributes(index)}><pre>get ${name}</pre></div>`);
const closed = (index) => (index ? 'hidden' : '');

test.each([
  [
    'buttons',
    `<div><div>${tabs((name) => `<button class="t">${name}</button>`)}<button class="c">Kopieren</button></div>${panels(closed)}</div>`,
  ],
  [
    'links',
    `<ul>${tabs((name, index) => `<li><a href="#p${index}">${name}</a>`)}</ul><div>${panels((index) => `id="p${index}" ${closed(index)}`)}</div>`,
  ],
  [
    'labels',
    `<div>${tabs((name, index) => `<label>${name}</label><div ${closed(index)}><pre>get ${name}</pre></div>`)}</div>`,
  ],
  ['a menu', `<div><select>${tabs((name) => `<option>${name}`)}</select>${panels(closed)}</div>`],
  [
    'roles',
    `<div><div role="tablist">${tabs((name) => `<span role="tab">${name}</span>`)}</div>${panels((index) => `role="tabpanel" ${closed(index)}`)}</div>`,
  ],
  [
    'two lists',
    `<ul>${tabs((name) => `<li><a href="#">${name}</a>`)}</ul><ul>${tabs((name, index) => `<li ${closed(index)}><pre>get ${name}</pre>`)}</ul>`,
  ],
])('writes each panel under its name, for tabs made of %s', async (_, html) => {
  expect(await middleOf(html)).toBe(SYSTEMS.map((name) => `**${name}**\n\n\`\`\`\nget ${name}\n\`\`\``).join('\n\n'));
});

const slides = (names, attributes = (_index, _name) => '', tag = 'div') =>
  each(
    [...names],
    (name, index) => `<${tag} ${attributes(index, name)}><img src="${name}-800x600.png" width="300"></${tag}>`,
  );
const TRACK = '.row{display:flex;margin:0;padding:0}.row>*{flex:none;width:100vw}.moved{transform:translateX(-100vw)}';

test.each([
  ['hidden slides', `<div>${slides('abc', closed)}</div>`],
  ['clones at both ends', `<div class="row moved">${slides('cabca')}</div>`],
  ['clones in a list', `<ul class="row moved">${slides('cabca', undefined, 'li')}</ul>`],
  ['a second copy of the row', `<div class="row">${slides('abcabc')}</div>`],
  [
    'slides moved round',
    `<div class="row">${slides('cab', (_, name) => `data-slide-index="${'abc'.indexOf(name)}"`)}</div>`,
  ],
])('gives each picture once and in order, of a slide show with %s', async (_, html) => {
  expect((await middleOf(html, TRACK)).match(/\w(?=-800)/g)).toEqual(['a', 'b', 'c']);
});

test.each([
  'position:absolute;opacity:0',
  'position:absolute;transform:scale(0)',
  'position:absolute;top:-9999px',
  'display:inline-block;width:0;height:0;overflow:hidden;opacity:0',
  'position:absolute;scale:0',
])('leaves a tooltip with %s out of its sentence', async (style) => {
  const html = `<p>Each tree has a <span>rootstock<span style="${style}">The lower part.</span></span> of its own.</p>`;
  expect(await middleOf(html)).toBe('Each tree has a rootstock of its own.');
});

test.each([
  [
    '<lite-youtube videoid="aB3dE5fG7hI" style="display:block"></lite-youtube>',
    'https://www.youtube.com/watch?v=aB3dE5fG7hI',
  ],
  ['<p><a href="#" data-vimeo-id="76979871"><img src="a-800x600.png"></a></p>', 'https://vimeo.com/76979871'],
  [
    '<div class="consent" data-embed-url="https://tube.example/v/5"><p>Loading sends data.</p><button>Load</button></div>',
    'https://tube.example/v/5',
  ],
  [
    `<div onclick="play('https://tube.example/embed/7')"><img src="a-800x600.png"></div>`,
    'https://tube.example/embed/7',
  ],
  [
    '<div><template><iframe src="https://tube.example/w/9"></iframe></template><button>Play</button></div>',
    'https://tube.example/w/9',
  ],
  [
    '<div class="consent"><button>Allow</button><iframe class="video" src="about:blank" data-src-blocked="https://video.example/embed/7"></iframe></div>',
    'https://video.example/embed/7',
  ],
  [
    `<div class="cookie-blocker"><p>Video laden</p><script type="text/template">${btoa('<iframe src="https://video.example/embed/8"></iframe>')}</script></div>`,
    'https://video.example/embed/8',
  ],
  [
    '<div class="embed-privacy"><p>Click to load, or <a href="https://video.example/watch?v=9">open it</a>.</p></div>',
    'https://video.example/watch?v=9',
  ],
])('makes a link of the click-to-load video %s', async (html, address) => {
  expect(await middleOf(html)).toContain(`](${address})`);
});

test.each([
  '<div><h2 id="a">Метод</h2><button>Скопировать ссылку</button></div>',
  '<h2 id="a">Метод <a href="#a">Link zu diesem Abschnitt kopieren</a></h2>',
  '<h2 id="a"><a href="#a">Bağlantıyı kopyala</a> Метод</h2>',
  '<h2>Метод<span style="cursor:pointer">リンクをコピー</span></h2>',
  '<h2 id="a"><a href="#a">Метод</a></h2>',
])('writes only the heading of %s', async (html) => {
  expect(await middleOf(html)).toBe('## Метод');
});

test('leaves a figure’s download links and spacers out, but not the links in its caption', async () => {
  const html = `<figure><img src="a-800x600.png"><img src="s-1x1.png" width="40" height="1"><figcaption>Frost days. Source: <a href="b.png">chart</a></figcaption>
    <p><a href="a-1600x1200.png">Originalgröße</a> | <a href="a.pptx">Folie</a></p></figure>`;
  expect(await middleOf(html)).toBe('![](a-800x600.png)\n\nFrost days. Source: [chart](b.png)');
});

test.each([
  '<figure>%<figcaption><div><a href="#">Open in viewer</a></div>Yield by year.</figcaption></figure>',
  '<div class="figure">%<div class="downloads">Get: <ul><li><a href="f?t=1">PPT</a></ul></div><div class="caption">Yield by year.</div></div>',
])('writes only the picture and caption of %s', async (html) => {
  expect(await middleOf(html.replace('%', '<img src="y-800x600.png">'))).toMatch(
    /^!\[\]\(\S*y-800x600.png\)\s+\*?Yield by year.\*?$/,
  );
});

test('writes a copy for another screen size once, and a refrain each time', async () => {
  const line = 'And the pears came down in the morning.';
  const count = async (html) => (await middleOf(html)).split(line).length - 1;
  expect(
    await count(
      each(['mobile', 'desktop'], (size) => `<div class="${size}-only"><h3>Song</h3><div>${line}</div></div>`),
    ),
  ).toBe(1);
  expect(await count(each(['The wind got up.', 'The ladder fell.'], (verse) => `<p>${verse}</p><p>${line}</p>`))).toBe(
    2,
  );
  expect(
    await count(
      each(
        ['The wind got up.', 'The ladder fell.'],
        (verse) => `<div class="stanza"><p>${verse}</p><p>${line}</p></div>`,
      ),
    ),
  ).toBe(2);
});

test('reads a same-origin frame where it stands, and a frameset', async () => {
  const table =
    '<table><tr><th>Variety<th>Ripe by<tr><td>Village russet<td>October<tr><td>Early pear<td>August</table>';
  expect(await middleOf('<iframe src="crop"></iframe>', '', { crop: htmlPage(table) })).toContain(
    '| Early pear | August |',
  );
  const frames = { menu: htmlPage('<a href="/">Home</a>'), main: htmlPage(`<h1>Orchard</h1>${paragraphs()}`) };
  const { articleText } = await collect(
    '<title>Orchard</title><frameset cols="25%,*"><frame src="menu"><frame src="main"></frameset>',
    frames,
  );
  expect(articleText).toBe(['Orchard', ...PARAGRAPHS].join('\n\n'));
});

test('keeps a subtitle between the headline and the byline', async () => {
  const header =
    '<div>$&<h3>Ninety years of pencil and patience</h3><div><a href="/wren">Wren Ashby</a> 3 May 2024</div></div>';
  const { articleText } = await collect(articlePage().replace(/<h1>.*<\/h1>/, header));
  expect(articleText).toContain('orchard\n\nNinety years of pencil and patience');
});

test('keeps a recipe’s times and yield', async () => {
  const facts = [
    ['Cuisson', '20 min'],
    ['Portions', '<input type="number" value="4"> bols'],
  ];
  const html = `<div><div class="meta">${each(facts, ([name, value]) => `<div><div>${name}</div><div>${value}</div></div>`)}</div>
    <ul><li>6 poires<li>50 g de beurre<li>1 l de cidre</ul></div>`;
  expect(await middleOf(html)).toContain('Cuisson\n\n20 min\n\nPortions\n\n4 bols\n\n- 6 poires');
});

test('keeps the numbered sources that the text cites', async () => {
  const sources = `<div><h4>Quellen</h4>${each([1, 2], (number) => `<p>[${number}] <a href="https://a.example/${number}">Book ${number}</a></p>`)}</div>`;
  const { articleText } = await collect(
    withEnding('<p>The tables [1] and the plan [2] are both free to read.</p>', sources),
  );
  expect(articleText).toContain('Quellen\n\n[1] Book 1\n\n[2] Book 2');
});

test.each([
  '<p><sup>1</sup> By the deeds.</p><p><sup>2</sup> Sheet 41.</p>',
  '<p>1. By the deeds.</p><p>2. Sheet 41.</p>',
  '<h3>Notes</h3><ol><li>By the deeds.<li>Sheet 41.</ol>',
  '<div>1) By the deeds.<br>2) Sheet <span>41</span>.<br></div>',
])('makes footnotes of bare superscripts, but not of an exponent, with the notes %s', async (notes) => {
  const text =
    '<p>The orchard covers 900 m<sup>2</sup> in all.<sup>1</sup> It was mapped in 1994<sup>2</sup> by the parish.</p>';
  const { articleMarkdown } = await collect(withEnding(text, notes));
  expect(articleMarkdown).toContain('m<sup>2</sup> in all.[^1] It was mapped in 1994[^2]');
  expect(articleMarkdown.match(/.*(deeds|Sheet).*/g)).toEqual(['[^1]: By the deeds.', '[^2]: Sheet 41.']);
});

test('keeps a reference list whole when a range cites only its ends', async () => {
  const text = '<p>Frost drains downhill <sup><a href="#r1">1</a>–<a href="#r3">3</a></sup> on every still night.</p>';
  const list = `<ol>${each(['Abel', 'Brun', 'Cole'], (name, index) => `<li id="r${index + 1}">${name}, On frost.`)}</ol>`;
  expect((await collect(withEnding(text, list))).articleMarkdown).toContain(
    '1. Abel, On frost.\n2. Brun, On frost.\n3. Cole, On frost.',
  );
});
