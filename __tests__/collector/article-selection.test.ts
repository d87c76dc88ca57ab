import fc from 'fast-check';
import { articlePage, htmlPage, PARAGRAPHS, paragraphs } from '../factories/page';
import { setUpCollector } from '../support/collector';

const { collect, run } = setUpCollector();

const MENU = '<div class="top"><a href="/">Home</a> <a href="/archive">Archive</a> <a href="/shop">Shop</a></div>';
const FOOT = '<div class="bottom"><p>© Field Journal. All rights reserved.</p></div>';
const HEADLINE = '<h1>Notes from the orchard</h1>';
const STORY = PARAGRAPHS.map((text) => text.slice(0, 30));
const OPINIONS = [
  'My grandfather kept an orchard much like this one, and he always said that the pears knew the weather better than the wireless did. We lost most of it in the storm, but two trees still bear.',
  'I wonder whether the earlier blossom has more to do with the new wall than with the climate. A south wall holds a great deal of heat, and nobody seems to have measured that at all.',
  'Thank you for writing this up so carefully. Our allotment society has notebooks going back to the war, and you have finally persuaded me to sit down and type them all in this winter.',
];
const framed = (body, options?) => htmlPage(MENU + body + FOOT, options);
const each = (items, write) => items.map(write).join('');

async function expectArticle(html, kept, dropped = [], routes = {}) {
  const { articleFound, articleText } = await collect(html, routes);
  const text = articleText.replace(/\s+/g, ' ');
  expect(articleFound).toBe(true);
  expect(kept.filter((phrase) => !text.includes(phrase))).toEqual([]);
  expect([...dropped, 'Archive', 'All rights'].filter((phrase) => text.includes(phrase))).toEqual([]);
  const places = kept.map((phrase) => text.indexOf(phrase));
  expect(places).toEqual([...places].sort((one, other) => one - other));
}

describe('a story split over containers', () => {
  test.each([
    ['rows', (inner) => `<div class="row"><div class="col"><div class="rich-text">${inner}</div></div></div>`],
    ['sections', (inner) => `<section><div class="css-1x9f">${inner}</div></section>`],
    [
      'builder widgets',
      (inner) => `<div class="widget widget-text"><div class="widget-container">${inner}</div></div>`,
    ],
  ])('in %s keeps its short first and last parts', (_, part) => {
    const advert = '<div class="werbung"><small>Anzeige</small> <a href="/offer">Ladders at half price</a></div>';
    const parts = ['<p>Nobody expected the frost.</p>', paragraphs(), '<p>The gate opens again in May.</p>'];
    const html = framed(`<div id="wrap">${HEADLINE}${parts.map(part).join(advert)}</div>`);
    return expectArticle(html, ['Nobody expected', ...STORY, 'again in May.'], ['Ladders']);
  });
});

test('keeps a very short first and last sentence', () =>
  expectArticle(framed(`<div>${HEADLINE}<p>It froze.</p>${paragraphs()}<p>We wait.</p></div>`), [
    'It froze.',
    ...STORY,
    'We wait.',
  ]));

describe('comments under a short story', () => {
  test.each([
    ['a blog', 'id="comments"', '3 replies', (text) => `<article class="comment"><b>Wren</b><p>${text}</p></article>`],
    ['a German page', 'class="kommentare"', 'Leserkommentare', (text) => `<div class="eintrag"><p>${text}</p></div>`],
    ['a French page', 'class="reactions"', '3 commentaires', (text) => `<div><b>Wren</b><p>${text}</p></div>`],
    ['unnamed parts', 'class="x1"', 'Comments (3)', (text) => `<div class="x2"><b>Wren</b><p>${text}</p></div>`],
    ['responses', 'class="responses"', 'What readers say', (text) => `<div class="response"><p>${text}</p></div>`],
  ])('are left out on %s', (_, name, heading, comment) => {
    const comments = `<section ${name}><h2>${heading}</h2>${each(OPINIONS, comment)}</section>`;
    const html = framed(`<main><article>${HEADLINE}${paragraphs(0, 1)}</article>${comments}</main>`);
    return expectArticle(html, [STORY[0]], ['grandfather', 'south wall', 'allotment', heading]);
  });
});

describe('a thread', () => {
  const POSTS = [
    'My pear drops its fruit in June. What am I doing wrong?',
    OPINIONS[0],
    'Water it.',
    OPINIONS[1],
    'That worked!',
  ];
  test.each([
    [
      'messages',
      (text) =>
        `<article class="message"><div class="message-user"><a href="/u/1">wren</a></div><div class="message-body">${text}</div><a href="/r">Reply</a></article>`,
    ],
    [
      'tables',
      (text) =>
        `<table class="tborder"><tr><td class="alt2"><a href="/u/1">wren</a><div>Posts: 12</div></td><td class="alt1"><div class="post_message">${text}</div></td></tr></table>`,
    ],
    [
      'comments',
      (text) =>
        `<div class="timeline-comment"><div class="comment-header"><a href="/u/1">wren</a> commented</div><div class="comment-body"><p>${text}</p></div></div>`,
    ],
    [
      'unnamed parts',
      (text) =>
        `<div class="b1"><div class="b2"><a href="/u/1">wren</a> <time>3 May</time></div><div class="b3"><p>${text}</p></div></div>`,
    ],
  ])('of %s keeps every post', (_, post) => {
    const html = framed(`<div><h1>Pear drops its fruit</h1>${each(POSTS, post)}</div>`, {
      title: 'Pear drops its fruit',
    });
    return expectArticle(html, ['drops its fruit in June', 'grandfather', 'Water it.', 'south wall', 'That worked!']);
  });
});

describe('a short post', () => {
  const POST = '<p>The first quince opened today. That is a week early.</p>';
  test.each([
    [
      'a sidebar',
      `<main><article>${HEADLINE}${POST}</article></main><div class="sidebar"><h2>About</h2><p>${OPINIONS[2]}</p></div>`,
    ],
    [
      'an aside',
      `<div class="post">${HEADLINE}<div class="text">${POST}</div></div><aside><p>${OPINIONS[2]}</p></aside>`,
    ],
    [
      'an unnamed column',
      `<article>${HEADLINE}${POST}</article><div class="c2"><h3>Who we are</h3><p>${OPINIONS[2]}</p></div>`,
    ],
    [
      'a sign-in box',
      `<div>${HEADLINE}${POST}</div><aside><form><input name="user"><input type="password"><button>Log in</button></form></aside>`,
    ],
  ])('is found beside %s', (_, body) => expectArticle(framed(body), ['first quince'], ['allotment', 'Log in']));
});

describe('in the middle of a story', () => {
  test.each([
    [
      'a sentence of links',
      '<div><p><a href="/a">The notebooks are at the county museum</a>.</p></div>',
      ['county museum'],
    ],
    [
      'a warning in an aside',
      '<aside class="admonition"><b>Caution</b><p>Wasps nest in the wall.</p></aside>',
      ['Caution', 'Wasps nest'],
    ],
    [
      'a paragraph about liability',
      '<p>The keepers took advice on their liability for falling pears.</p>',
      ['took advice'],
    ],
    [
      'a heading beside a long permalink',
      '<div><h2 id="g">Grafting</h2><a href="#g">Kopiera länken till det här avsnittet</a></div>',
      ['Grafting'],
    ],
    ['a plain aside', '<aside><p>Never prune a plum in winter.</p></aside>', ['Never prune']],
    ['a linked heading', '<h2 id="related-trees"><a href="#related-trees">Related trees</a></h2>', ['Related trees']],
    ['a heading about comments', '<h2 id="comments">Comments</h2>', ['Comments']],
    [
      'a part whose generated id spells “ad”',
      '<div class="element-58ad1d2 css-1d8ad8q"><ul><li>Pear</li><li>Quince</li></ul></div>',
      ['Pear', 'Quince'],
    ],
    [
      'a section about responses',
      '<section id="about-responses"><span id="id5"></span><h2>About responses</h2><p>Old trees answer slowly to pruning.</p></section>',
      ['About responses', 'answer slowly'],
    ],
    ['a short list', '<ul><li>Pear</li><li><a href="/q">Quince</a></li></ul>', ['Pear', 'Quince']],
    [
      'a table of numbers',
      '<div class="scroll"><table><tr><td>1990</td><td>4</td></tr><tr><td>2020</td><td>7</td></tr></table></div>',
      ['1990', '2020'],
    ],
    ['a line of code', '<div class="x"><div class="y"><pre>weigh -a</pre></div></div>', ['weigh -a']],
    ['code with a toolbar', '<div class="code-toolbar"><pre>weigh -a</pre><button>Copy</button></div>', ['weigh -a']],
    [
      'a table of roles',
      '<div role="table"><div role="row"><b role="cell">Tool</b></div><div role="row"><b role="cell">Saw</b></div></div>',
      ['Tool', 'Saw'],
    ],
    ['a button in a heading’s role', '<div role="heading"><button>Which wall?</button></div>', ['Which wall?']],
    [
      'a heading with an edit link',
      '<div class="head"><h2>Frost</h2><span>[<a href="?edit">edit</a>]</span></div>',
      ['Frost'],
    ],
    [
      'links that a sentence announces',
      '<p>The figures are here:</p><ul class="files"><li><a href="/a">Yields</a></li></ul>',
      ['Yields'],
    ],
    [
      'a quoted post',
      '<div class="social-embed"><blockquote class="twitter-tweet">Bees at last</blockquote></div>',
      ['Bees at last'],
    ],
    ['a very short paragraph', '<p>Why?</p><p>Frost</p>', ['Why?', 'Frost']],
    [
      'a captioned picture',
      '<div class="wp-caption"><img src="a.png" alt=""><p class="wp-caption-text">The top wall</p></div>',
      ['The top wall'],
    ],
    [
      'closed details',
      '<details><summary>Which pears?</summary><p>The two earliest.</p></details>',
      ['Which pears?', 'two earliest'],
    ],
    [
      'an accordion',
      '<h3><button aria-expanded="false" aria-controls="a">Which soil?</button></h3><div id="a" hidden><p>Loam over chalk.</p></div>',
      ['Which soil?', 'Loam over chalk'],
    ],
    [
      'a section hidden until found',
      '<section hidden="until-found"><p>The well is dry.</p></section>',
      ['well is dry'],
    ],
  ])('%s is kept', (_, middle, kept) => expectArticle(articlePage(middle), [STORY[1], ...kept, STORY[2]]));

  test.each([
    [
      'related links',
      '<aside><h3>Read more</h3><ul><li><a href="/a">Ten best ladders</a></li><li><a href="/b">Cider</a></li></ul></aside>',
    ],
    [
      'a newsletter box',
      '<div class="newsletter"><p>Get news of ladders in your inbox.</p><form><input type="email"><button>Sign up</button></form></div>',
    ],
    [
      'a pointer to another story',
      '<p><b>Lesen Sie auch:</b> <a href="/a">Ten ladders that every keeper should own</a></p>',
    ],
    [
      'a sponsor’s box',
      '<div><small>Contenu sponsorisé</small><h3><a rel="sponsored" href="https://shop.example/">Reach higher</a></h3><p>Our ladders fold flat, weigh four kilos and come with a guarantee of ten years.</p></div>',
    ],
    [
      'a row of teasers',
      `<div><h3>Leggi anche</h3>${each(['oak', 'ash'], (wood) => `<div><a href="/${wood}"><h4>Climbing on ${wood}</h4></a><p>Why keepers of old made their ladders of ${wood}.</p></div>`)}</div>`,
    ],
    [
      'a disclaimer',
      '<p>Nothing here constitutes professional advice, and we accept no liability for falls from ladders.</p>',
    ],
    [
      'a table of offers',
      `<div><div>Best deals today</div><table>${each(['Oak', 'Ash'], (wood) => `<tr><td>${wood} ladders<td>$89.99<td><a rel="sponsored" href="https://shop.example/">View</a>`)}</table></div>`,
    ],
    [
      'a shop’s offer',
      '<div><div><a rel="sponsored" href="/go/1">Oak ladders</a></div><div>$89.99</div><p>These ladders fold flat and last for a whole lifetime of picking.</p><div><a rel="sponsored" href="/go/1">Buy</a></div></div>',
    ],
    ['an advert', '<div class="ad-slot"><p>Buy ladders now.</p></div>'],
    ['a hidden message', '<div hidden><p>Your ladders were ordered.</p></div>'],
    ['invisible text', '<p style="visibility:hidden">The ladders are invisible.</p>'],
    ['text for screen readers', '<p style="position:absolute;left:-9999px">Skip the ladders.</p>'],
  ])('%s is left out', (_, middle) => expectArticle(articlePage(middle), STORY, ['ladders']));

  test('a copy that a stylesheet hides is left out', async () => {
    const copy = (name) => `<div class="${name}"><p>In short, the blossom comes earlier.</p></div>`;
    const html = articlePage(copy('small') + copy('large'), { head: '<link rel="stylesheet" href="a.css">' });
    const { articleText } = await collect(html, { 'a.css': { type: 'text/css', body: '.large { display: none }' } });
    expect(articleText.match(/In short/g)).toHaveLength(1);
  });
});

describe('an overlay', () => {
  const NOTICE = `<h2>Ihre Wahl</h2><p>Wir und unsere 214 Partner speichern Informationen auf Ihrem Gerät, um Besuche zu zählen, Inhalte
    anzupassen und zu erfahren, welche Anzeigen sich lohnen. Einige davon sind für den Betrieb der Seite nötig.</p>
    <p>Sie können allem zustimmen, alles ablehnen oder einzeln wählen, und Ihre Wahl jederzeit ändern.</p><button>Alle akzeptieren</button>`;
  test.each([
    ['a dialog', `<dialog open>${NOTICE}</dialog>`],
    ['a role', `<div role="dialog" aria-modal="true">${NOTICE}</div>`],
    ['its name', `<div id="cookie-notice">${NOTICE}</div>`],
    ['its position', `<div class="k7" style="position:fixed;inset:0">${NOTICE}</div>`],
  ])('known by %s is left out', (_, overlay) =>
    expectArticle(
      framed(`${overlay}<div aria-hidden="true">${HEADLINE}${paragraphs(0, 1)}</div>`),
      [STORY[0]],
      ['214'],
    ),
  );
});

test('takes a documentation page without its sidebar, whatever its sections are about', () => {
  const links = each(
    ['Install', 'Weighing', 'Plotting', 'Changes'],
    (name) => `<li><a href="/${name}">${name}</a></li>`,
  );
  const html = framed(
    `<div class="docs-sidebar"><ul>${links}</ul></div><div class="docs"><h1>Settings</h1><p>They are read from <code>crop.toml</code>.</p>
    <pre>unit = "kg"</pre><section id="navigation"><h2>Navigation</h2><p>Arrow keys move between trees.</p></section>
    <section id="cookies"><h2>Cookies</h2><p>None are stored.</p></section><div class="pager"><a href="/Plotting">Next chapter</a></div></div>`,
    { title: 'Settings — Cropkit docs' },
  );
  return expectArticle(
    html,
    ['They are read', 'unit = "kg"', 'Navigation', 'Arrow keys', 'None are stored.'],
    ['Weighing', 'Next chapter'],
  );
});

test.each([
  ['a table', '<table><tr><th>Weight</th><td>240 g</td></tr><tr><th>Blade</th><td>Carbon steel</td></tr></table>'],
  ['a list', '<ul><li>Weight: 240 g</li><li>Blade: Carbon steel</li></ul>'],
  ['terms', '<dl><dt>Weight</dt><dd>240 g</dd><dt>Blade</dt><dd>Carbon steel</dd></dl>'],
])('takes the price, description and details of a product, with %s', (_, details) => {
  const html = framed(
    `<main><div class="pdp"><h1>Grafting knife</h1><div class="price">28,00 €</div><button>Add to cart</button>
    <div class="description"><p>A folding knife with a flat back, ground on one side.</p></div><h2>Details</h2>${details}</div>
    <div class="recommendations"><h2>Customers also bought</h2><a href="/p/2">Grafting wax 6,00 €</a></div></main>`,
    { title: 'Grafting knife | Field Shop' },
  );
  return expectArticle(html, ['28,00 €', 'folding knife', '240 g', 'Carbon steel'], ['wax', 'Add to cart']);
});

test('reads a shadow root with its slots in the order shown', () => {
  const shadow = `<article><slot name="top"></slot>${paragraphs(0, 1)}<slot></slot><slot name="end">Unfinished</slot></article>`;
  const html =
    framed(`<div id="host"><p slot="end">The gate opens again in May.</p>${paragraphs(1)}<h1 slot="top">Orchard</h1></div>
    <script>host.attachShadow({ mode: 'open' }).innerHTML = ${JSON.stringify(shadow)}</script>`);
  return expectArticle(html, [...STORY, 'again in May.'], ['Unfinished']);
});

test('keeps a footnote that stands outside the story', () => {
  const note = '<footer><ol><li id="n1">Weighed wet. <a href="#r1">↩</a></li></ol></footer>';
  const html = articlePage('<p>The crop was a tonne.<sup id="r1"><a href="#n1">1</a></sup></p>');
  return expectArticle(html.replace('</main>', `${note}</main>`), [...STORY, 'Weighed wet.']);
});

test('no wrapping of a paragraph or picture in other elements loses it', async () => {
  const wrappers = fc.array(fc.constantFrom('span', 'em', 'strong', 'font', 'a', 'x-part'), { maxLength: 4 });
  const wrap = (tags, inner) => tags.reduce((html, tag) => `<${tag}>${html}</${tag}>`, inner);
  await fc.assert(
    fc.asyncProperty(wrappers, async (tags) => {
      const picture = wrap(tags, '<img src="wall.png" alt="The wall">');
      const page = await collect(
        articlePage(`<p>${wrap(tags, 'The hives arrived on Monday.')}</p><div>${picture}</div>`),
      );
      expect(page.articleText).toContain('The hives arrived on Monday.');
      expect(page.articleMarkdown).toContain('![The wall](');
    }),
    { numRuns: 8, examples: [[['em', 'span']]] },
  );
});

describe('when the page’s script never ran', () => {
  test.each([
    ['a hidden wrapper', `<div style="display:none"><main>${HEADLINE}${paragraphs()}</main></div>`],
    ['a noscript version', `<div id="app"></div><noscript><main>${HEADLINE}${paragraphs()}</main></noscript>`],
    ['a streamed part', `<div hidden id="S:1"><main>${HEADLINE}${paragraphs()}</main></div>`],
  ])('the story is read from %s', (_, body) => expectArticle(htmlPage(body), STORY));
});

test('sees what the page has shown or hidden since it was last read', async () => {
  const { articleText } = await collect(articlePage('<p id="late" hidden>The hives arrived on Monday.</p>'));
  expect(articleText).not.toContain('hives');
  expect(await run('late.hidden = false; return pageCollector.collect().articleText')).toContain('hives');
});
