import { articlePage, htmlPage, paragraphs } from '../factories/page';
import { setUpCollector } from '../support/collector';

const { collect, at } = setUpCollector();

const data = (value) => `<script type="application/ld+json">${JSON.stringify(value)}</script>`;
const withByline = (byline, options?) => articlePage('', options).replace('</h1>', `</h1>${byline}`);
const withEnding = (ending, options?) => articlePage('', options).replace('</article>', `${ending}</article>`);

test.each([
  [
    'under a site name in an h1',
    'Field Journal » Pears - or plums?',
    '<h1><a href="/">Field Journal</a></h1><article><h2>Pears - or plums?</h2>',
    'Pears - or plums?',
  ],
  [
    'under an unlinked site name',
    'Early pears | Field Journal',
    '<header><h1>Field Journal</h1></header><article><h2>Early pears</h2>',
    'Early pears',
  ],
  [
    'when the site’s name is the longer',
    'Pears | The Field Journal of the Vale',
    '<header><h1>The Field Journal of the Vale</h1></header><article><h1>Pears</h1>',
    'Pears',
  ],
  [
    'when the site’s name follows in brackets',
    'pears [Field Wiki]',
    '<header><h1><a href="/wiki/?id=start">Field Wiki</a></h1></header><article><h1>Pears</h1>',
    'Pears',
  ],
  [
    'with brackets of its own',
    'Early pears [Updated]',
    '<article><h1>Early pears [Updated]</h1>',
    'Early pears [Updated]',
  ],
  [
    'when the title says something else',
    'Ten facts on fruit | Field Journal',
    '<article><h1>Early pears</h1>',
    'Early pears',
  ],
  [
    'without its kicker',
    'Early pears fail again',
    '<article><h1><span>Fruit</span> <span>Early pears fail again</span></h1>',
    'Early pears fail again',
  ],
  ['without its permalink', 'Docs', '<article><h1>Early pears<a href="#top">#</a></h1>', 'Early pears'],
  [
    'when it is no heading',
    'Early pears - Field Journal',
    '<article><div class="post-title">Early pears</div>',
    'Early pears',
  ],
  ['from the document when there is none', 'Early pears', '<article>', 'Early pears'],
  [
    'without ruby readings',
    '梨の花',
    '<article><h1><ruby>梨<rp>(</rp><rt>なし</rt><rp>)</rp></ruby>の花</h1>',
    '梨の花',
  ],
])('gives the headline %s', async (_, title, opening, expected) => {
  const page = await collect(htmlPage(`${opening}${paragraphs()}</article>`, { title }));
  expect(page.title).toBe(expected);
  expect(page.articleText.startsWith(`${expected}\n\nThe orchard was planted`)).toBe(true);
});

test.each([
  ['a heading that repeats it', 'Early pears | Field Journal', '<h1>Early pears | Field Journal</h1>', ''],
  ['a longer form of it', 'Early pears | Shop FieldJournal', '', ''],
  ['a section', 'Early pears - Fruit - Field Journal', '', '<meta property="og:title" content="Early pears">'],
])('leaves the site’s name out of the title, with %s', async (_, title, heading, tags) => {
  const head = `<meta property="og:site_name" content="Field Journal">${tags}`;
  expect((await collect(htmlPage(`<article>${heading}${paragraphs()}</article>`, { title, head }))).title).toBe(
    'Early pears',
  );
});

test.each([
  [
    'linked structured data',
    articlePage('', {
      head: data({
        '@graph': [
          {
            '@type': 'BlogPosting',
            author: [{ '@id': '#w' }],
            dateModified: '2024-06-01',
            datePublished: '2024-03-12T08:00:00+0100',
          },
          { '@type': 'Person', '@id': '#w', name: 'Wren Ashby' },
        ],
      }),
    }),
    '2024-03-12T08:00:00+01:00',
  ],
  [
    'meta tags, after broken structured data',
    articlePage('', {
      head: '<script type="application/ld+json">{</script><meta property="article:author" content="https://example.org/w"><meta name="author" content="Wren Ashby"><meta property="article:published_time" content="2024-03-12">',
    }),
    '2024-03-12',
  ],
  [
    'a marked byline',
    withByline('<p>By <a rel="author" href="/w">Wren Ashby</a>, <time datetime="2024-03-12">Tuesday</time></p>'),
    '2024-03-12',
  ],
  ['a plain byline', withByline('<div>By Wren Ashby on March 12, 2024</div>'), '2024-03-12'],
  ['a German byline', withByline('<div>12. März 2024 | von Wren Ashby</div>', { lang: 'de' }), '2024-03-12'],
  [
    'a closing line',
    withEnding('<footer><span class="author">Wren Ashby</span> <span>12.03.2024</span></footer>'),
    '2024-03-12',
  ],
  [
    'structured data in a CDATA comment',
    articlePage('', {
      head: `<script type="application/ld+json">//<![CDATA[
{"@type":"Article","author":"Wren&#32;Ashby","datePublished":"2024-03-12 08:00:00 UTC"};
//]]></script>`,
    }),
    '2024-03-12T08:00:00Z',
  ],
  [
    'structured data in parts',
    articlePage('', {
      head: data({
        '@type': 'Review',
        headline: 'Notes from the orchard',
        author: { givenName: 'Wren', familyName: 'Ashby' },
        datePublished: { '@value': '2024-03-12 03:15 PM' },
      }),
    }),
    '2024-03-12',
  ],
  [
    'a revision that comes first',
    withByline('<p>By Wren Ashby</p><p>Updated 1 June 2024 | Published 12 March 2024</p>'),
    '2024-03-12',
  ],
  [
    'labels on lines of their own',
    withByline(
      ['Written by', 'Wren Ashby', 'Last updated', '1 June 2024', 'Published', '12 March 2024']
        .map((line) => `<div>${line}</div>`)
        .join(''),
    ),
    '2024-03-12',
  ],
  [
    'an address and a custom element',
    withByline('<address>Wren Ashby</address><p><x-ago datetime="2024-03-12">last year</x-ago></p>'),
    '2024-03-12',
  ],
  [
    'a portrait’s caption',
    withByline(
      '<figure><img src="w-40x40.png"><figcaption><a rel="author" href="/w">Wren Ashby</a> <time datetime="2024-03-12">Tuesday</time></figcaption></figure>',
    ),
    '2024-03-12',
  ],
  ['a byline with only a revision date', withByline('<div>By Wren Ashby</div><div>Updated 1 June 2024</div>'), null],
])('reads the author and date from %s', async (_, html, publishedAt) => {
  expect(await collect(html)).toMatchObject({ author: 'Wren Ashby', publishedAt });
});

test.each([
  ['fr', 'Par Inès de la Tour | 12 mars 2024', 'Inès de la Tour'],
  ['it', 'di Lia Verdi - 12 marzo 2024', 'Lia Verdi'],
  ['sv', 'Av Åsa Lund Publicerad 2024-03-12', 'Åsa Lund'],
  ['cs', 'Autor: Jan Sadař | 12. března 2024', 'Jan Sadař'],
  ['fi', '12. maaliskuuta 2024', null],
  ['hu', '2024. március 12.', null],
  ['tr', 'Yazar: Ece Armut | 12 Mart 2024', 'Ece Armut'],
  ['ar', 'بقلم: سلمى نور ١٢ مارس ٢٠٢٤', 'سلمى نور'],
  ['he', 'מאת נועה גן | 12 במרץ 2024', 'נועה גן'],
  ['zh', '2024-03-12 来源：果园报 作者：李小梨 编辑：王果', '李小梨'],
  ['ko', '배나무 기자 입력 2024.03.12 수정 2024.06.01', '배나무'],
])('reads a byline in the language %s', async (lang, line, author) => {
  expect(await collect(withByline(`<div>${line}</div>`, { lang }))).toMatchObject({
    author,
    publishedAt: '2024-03-12',
  });
});

test('joins the authors of several meta tags', async () => {
  const head = '<meta name="author" content="Wren Ashby"><meta name="author" content="Tansy Moss">';
  expect((await collect(articlePage('', { head }))).author).toBe('Wren Ashby, Tansy Moss');
});

test('keeps the whole of an author’s name in structured data', async () => {
  const head = data({ '@type': 'Report', author: { name: 'Centre for Fruit &amp; Bees' } });
  expect((await collect(articlePage('', { head }))).author).toBe('Centre for Fruit & Bees');
});

const OTHER = '<span class="author">Tansy Moss</span> <time datetime="2023-08-19">19 August 2023</time>';
test.each([
  [
    'a teaser',
    articlePage().replace('</main>', `<article><h2><a href="/c">Cider week</a></h2>${OTHER}</article></main>`),
  ],
  ['a related story', withEnding(`<div class="related"><a href="/c">Cider week</a> ${OTHER}</div>`)],
  ['a comment', withEnding(`<div class="comments"><div>${OTHER}</div><p>Lovely.</p></div>`)],
  ['a photograph', withByline(`<figure><img src="a-800x500.png"><figcaption>${OTHER}</figcaption></figure>`)],
  ['a quotation', withByline(`<blockquote><p>Plant pears for your heirs.</p>${OTHER}</blockquote>`)],
  ['a short sentence', withByline('<p>The wall fell on 3 May 1987, in a gale.</p>')],
  ['the middle of the text', articlePage('<h2>Next reading</h2><p>By Tansy Moss</p><p>14 June 2027, village hall</p>')],
  ['a name in code', withByline('<p>Implemented in 1.2 by <code>is_ripe</code></p>')],
  ['a label', withByline('<div class="byline"><span class="author-note">Posted</span></div>')],
  ['a sentence', withByline('<p>By summer the pears were gone.</p>')],
])('takes no author or date from %s', async (_, html) => {
  expect(await collect(html)).toMatchObject({ author: null, publishedAt: null });
});

test.each([
  ['<div><span>1</span> <a href="2/">2</a> <a href="3/">3</a></div>', '2/'],
  ['<a href="?page=2">Next page</a>', '?page=2'],
  ['<a href="seite-2">Weiter</a>', 'seite-2'],
  ['<div><b>1</b> <a href="?start=15">2</a> <a href="?start=30">3</a></div>', '?start=15'],
  ['<a href="?PAGEN_1=2">Следующая страница</a>', '?PAGEN_1=2'],
  ['<a href="?pn=2">Sonraki sayfa</a>', '?pn=2'],
  ['<a href="index2.html">次のページ</a>', 'index2.html'],
  ['<div><b>1</b> <a href="?page=1">2</a> <a href="?page=2">3</a></div>', '?page=1'],
  ['<div><a href="?page=1">1</a></div>', null],
  ['<aside><a href="?page=2">Next</a></aside>', null],
  ['<a href="?page=2#kommentare">2</a>', null],
  ['<a rel="next" href="/cider-week-2/">Next: Cider week</a>', null],
  ['<div class="comment-navigation"><a href="?page=2">Next</a></div>', null],
])('finds the next page in %s', async (pager, expected) => {
  const { nextPageUrl } = await collect(withEnding(pager));
  expect(nextPageUrl).toBe(expected && at(expected));
});

test.each([
  [
    'Hebrew with no direction stated',
    '',
    'המטע ניטע על מדרון דרומי, ובכל סתיו שוקלים את היבול של כל עץ ורושמים אותו במחברת.',
    'rtl',
  ],
  ['English on a right-to-left site', 'dir="rtl"', 'Each autumn the keepers weigh the crop of every tree.', 'ltr'],
])('gives the direction of %s', async (_, attribute, text, direction) => {
  expect(await collect(htmlPage(`<article ${attribute}><p>${text}</p></article>`))).toMatchObject({ direction });
});
