import { htmlPage, PARAGRAPHS, paragraphs } from '../factories/page';
import { setUpCollector } from '../support/collector';

const { collect } = setUpCollector();

const textOf = async (body) => (await collect(htmlPage(`<div><a href="/">Home</a></div>${body}`))).articleText;

test.each([
  ['code', '<pre>pear\nplum</pre>', 'pear\nplum'],
  ['a short list', '<h2>Varieties</h2><ul><li>Comice</li><li>Warden</li></ul>', 'Varieties\n\n• Comice\n• Warden'],
  [
    'its sources',
    '<h2>Sources</h2><ol><li><a href="https://vale.example/a">Vale survey</a></li></ol>',
    '1. Vale survey',
  ],
])('keeps %s at the end of a post', async (_, ending, expected) => {
  const text = await textOf(`<div class="post"><h1>Pears</h1>${paragraphs(0, 2)}${ending}</div>`);
  expect(text.slice(-expected.length)).toBe(expected);
});

test.each([
  ['a copyright line', '<div id="unten"><p>Feldblatt, alle Rechte vorbehalten.</p></div>'],
  ['a box about the site', `<div id="colonne"><h3>À propos</h3>${paragraphs(1, 2)}</div>`],
  ['counted reactions', `<div><h3>2 réactions</h3><div>${paragraphs(1, 2)}</div><div>${paragraphs(2, 3)}</div></div>`],
])('leaves out %s under a short post', async (_, extra) => {
  const post = 'The orchard is shut on Monday. It opens again on Tuesday at nine.';
  expect(await textOf(`<div id="inhalt"><h1>Shut</h1><p>${post}</p></div>${extra}`)).toBe(`Shut\n\n${post}`);
});

const entries = (write) => [1, 2].map((number) => write(PARAGRAPHS[number], number)).join('');
const dated = entries(
  (text, number) => `<div><div><b>Reader ${number}</b> 12.03.2026</div><div><p>${text}</p></div></div>`,
);

test.each([
  ['under a Swedish heading', `<h3>Kommentarer</h3>${dated}`],
  ['under a Japanese heading', `<h3>この記事へのコメント</h3>${dated}`],
  ['under a label that is no heading', `<div>2 Kommentare</div>${dated}`],
  ['above a form', `${dated}<form><textarea></textarea><button>Enviar</button></form>`],
  ['of one block each', entries((text) => `<p itemprop="comment">${text}</p>`)],
  [
    'in a plain list',
    `<h3>Comentarios</h3><ol>${entries((text) => `<li><p>${text}</p><a href="#r">Responder</a></li>`)}</ol>`,
  ],
])('leaves out comments %s', async (_, comments) => {
  const text = await textOf(`<div><h1>Pears</h1>${paragraphs(0, 1)}</div><div>${comments}</div>`);
  expect(text).toBe(`Pears\n\n${PARAGRAPHS[0]}`);
});

const story = (middle, end = '') =>
  textOf(`<article><h1>Notes from the orchard</h1>${paragraphs(0, 2)}${middle}${paragraphs(2)}${end}</article>`);

test.each([
  ['a warning with no full stop', '<aside>Mind the wasps</aside>', 'Mind the wasps'],
  ['a box of facts', '<aside><h3>In figures</h3><ul><li>40 trees</li></ul></aside>', 'In figures\n\n• 40 trees'],
  ['a folded word', '<details><summary>Weight</summary><div>Four tons</div></details>', 'Weight\n\nFour tons'],
  ['the text under a heading in a list', '<ol><li><pre>graft</pre></li><li><h3>Bind</h3>tightly</li></ol>', 'tightly'],
  ['a table of one row', '<div><div><table><tr><td>Open</td><td>May</td></tr></table></div></div>', 'May'],
  [
    'a bare paragraph of links',
    '<p><a href="/a">Vale survey</a>, <a href="/b">minutes</a></p>',
    'Vale survey, minutes',
  ],
  [
    'a heading beside its edit links',
    '<div><h2>Gel</h2><span class="mw-editsection">[<a href="?a">modifier</a> | <a href="?b">modifier le code</a>]</span></div>',
    '\n\nGel\n\n',
  ],
  [
    'a heading beside a link of no known kind',
    '<div><h2>Frost</h2><div><a href="?a">ändern</a></div></div>',
    '\n\nFrost\n\n',
  ],
  ['tasks', '<p><input type="checkbox"> Prune</p><p><input type="checkbox"> Graft</p>', 'Graft'],
  [
    'code that a highlighter has redrawn',
    '<div class="syntaxhighlighter"><table><tr><td class="gutter">1</td><td class="code"><code>int a;</code></td></tr></table></div>',
    '\n\nint a;\n\n',
  ],
  [
    'responses in a manual',
    '<section><h2>Responses</h2><div><div>200</div><div>It was found.</div></div><div><div>404</div><div>No tree has this id.</div></div></section>',
    'No tree has this id.',
  ],
])('keeps %s in the middle of a story', async (_, middle, expected) => {
  expect(await story(middle)).toContain(expected);
});

test.each([
  ['a warning', '<aside><p>The ladder is unsafe after rain.</p></aside>', 'after rain.'],
  ['a folded section', '<details><summary>Dates</summary>May to December</details>', 'May to December'],
  ['a note', '<aside role="note">Figures are provisional</aside>', 'provisional'],
  ['a correction', '<p><em>Correction: we gave the wrong year.</em></p>', 'wrong year.'],
])('keeps %s at the end of a story', async (_, end, expected) => {
  expect((await story('', end)).slice(-expected.length)).toBe(expected);
});

test.each([
  [
    'a form for a newsletter',
    '<div><p>Få våra bästa artiklar varje fredag.</p><input type="email"><button>OK</button></div>',
  ],
  [
    'a request for consent',
    '<div><p>Çerezler kullanıyoruz ve reklamlar gösteriyoruz.</p><button>Kabul et</button></div>',
  ],
  ['an advert’s label', '<div>Annons</div><div>广告</div><div>Story continues below this ad</div>'],
  ['a poll', '<div>Was this page helpful? <button>Yes</button><button>No</button></div>'],
  ['a pager', '<p><a href="/1">« Plums</a> <a href="/3">Bees »</a></p>'],
  ['the heading of some teasers', '<div><h4>こちらもどうぞ</h4><a href="/y">果樹園に蜂が戻ってきた</a></div>'],
])('leaves %s out of a story', async (_, middle) => {
  expect(await story(middle)).toBe(['Notes from the orchard', ...PARAGRAPHS].join('\n\n'));
});

test('a short post under large menus is a small page too, and goes on after its teasers', async () => {
  const teasers =
    '<div><strong>Te puede interesar</strong><ul><li><a href="/1">Vuelven las abejas al huerto</a></li></ul></div>';
  const menus = `<footer>${'<div><a href="/x">Section</a></div>'.repeat(40)}</footer>`;
  const end = '<div><p>The gate opens in May.</p></div>';
  const text = await textOf(`<div><h1>Pears</h1></div><div>${paragraphs(0, 2)}</div>${teasers}${end}${menus}`);
  expect(text).toBe(['Pears', ...PARAGRAPHS.slice(0, 2), 'The gate opens in May.'].join('\n\n'));
});

test('leaves out the next story that a site has appended', async () => {
  const next = `<article><h1>Bees</h1>${paragraphs(2)}</article>`;
  const text = await textOf(`<article><h1>Notes from the orchard</h1>${paragraphs(0, 2)}</article>${next}`);
  expect(text).toBe(['Notes from the orchard', ...PARAGRAPHS.slice(0, 2)].join('\n\n'));
});

test('keeps all of a list that is made of rows', async () => {
  const rows = [
    ['1 kg', 'Birnen'],
    ['2', 'Nelken'],
    ['200 ml', 'Wasser'],
  ];
  const list = rows.map(([amount, name]) => `<div><div>${amount}</div><div><a href="/${name}">${name}</a></div></div>`);
  const text = await textOf(
    `<main><h1>Kompott</h1>${paragraphs(0, 1)}<h2>Zutaten</h2><div>${list.join('')}</div>${paragraphs(1, 2)}</main>`,
  );
  expect(text).toContain(rows.flat().join('\n\n'));
});

test.each([
  [
    'a heading by role',
    'Field Journal',
    '<div role="heading" aria-level="1">Notes from the orchard</div>',
    'Notes from the orchard',
  ],
  ['a plain line', 'Notes from the orchard - Field', '<div>Notes from the orchard</div>', 'Notes from the orchard'],
  [
    'the document, when sections have <h1>',
    'Pear trials',
    `<h1>Introduction</h1>${paragraphs(0, 1)}<h1>Results</h1>`,
    'Pear trials',
  ],
])('takes the title from %s', async (_, title, top, expected) => {
  expect((await collect(htmlPage(`<main>${top}${paragraphs(1)}</main>`, { title }))).title).toBe(expected);
});

test('takes a product’s price and details, and not its button', async () => {
  const text =
    await textOf(`<div><div><h1>Okuliermesser</h1><div><span>28,00 €</span></div><button>In den Warenkorb</button></div>
    <div><p>Ein Klappmesser mit flachem Rücken, einseitig geschliffen.</p></div>
    <div class="daten"><dl><dt>Gewicht</dt><dd>240 g</dd></dl></div></div>`);
  expect(text).toMatch(/28,00 €\n\nEin Klappmesser.*\n\nGewicht\s+240 g$/);
});

test('leaves out what stands outside the main part of a short post', async () => {
  const post = 'The orchard is shut on Monday. It opens again on Tuesday at nine.';
  expect(await textOf(`<main><h1>Shut</h1><div>${post}</div></main><div>${paragraphs(0, 2)}</div>`)).toBe(
    `Shut\n\n${post}`,
  );
});

test('a menu above a footer in any language is no article', async () => {
  const menu = '<nav><a href="/a">배나무</a> <a href="/b">연락처</a></nav>';
  const html = htmlPage(
    `<h1>과수원</h1>${menu}<footer><p>들판 일지, 모든 권리 보유. 무단 전재를 금지합니다.</p></footer>`,
  );
  expect((await collect(html)).articleFound).toBe(false);
});

test('a menu above a copyright line is no article', async () => {
  const tiles = ['Birnen', 'Pflaumen', 'Führungen und Preise', 'Kontakt'].map(
    (name) => `<div><a href="/x">${name}</a></div>`,
  );
  const html = htmlPage(
    `<h1>Obstgarten</h1><div>${tiles.join('')}</div><p>Feldblatt am Hang, alle Rechte vorbehalten.</p>`,
  );
  expect((await collect(html)).articleFound).toBe(false);
});
