import fc from 'fast-check';
import { articlePage, htmlPage } from '../factories/page';
import { setUpCollector } from '../support/collector';

const { collect, at, elsewhere, run } = setUpCollector();

const anchors = (addresses) => addresses.map((href, index) => `<a href="${href}">Link ${index}</a>`).join(' ');
const linksOf = async (body, options = {}, routes = {}) => (await collect(htmlPage(body, options), routes)).links;
const hrefs = (links) => links.map(({ href }) => href);
const names = (links) => links.map(({ text }) => text);
const shadow = (selector, html) =>
  `<script>document.querySelector('${selector}').attachShadow({ mode: 'open' }).innerHTML = '${html}'</script>`;

describe('addresses', () => {
  test('resolve as in the browser, with nothing stripped', async () => {
    const written = ['pears', './a/../b/', '/top', '?utm_source=x&amp;q=%2F+1', '\n quince ', '//seeds.example/x', ''];
    expect(hrefs(await linksOf(anchors(written)))).toEqual([
      ...['pears', 'b/', '/top', '?utm_source=x&q=%2F+1', 'quince'].map(at),
      'http://seeds.example/x',
      at(),
    ]);
  });

  test('follow <base>, which does not change the internal host', async () => {
    const body = `${anchors(['pears', '#notes', 'http://localhost/'])}<svg><a href="plums"></a></svg>`;
    expect(await linksOf(body, { head: '<base href="https://copy.example/x/">' })).toMatchObject([
      { href: 'https://copy.example/x/pears', internal: false },
      { href: 'https://copy.example/x/#notes', internal: false, type: 'web' },
      { internal: true },
      { href: 'https://copy.example/x/plums' },
    ]);
  });

  test('are one item however their international host or path is spelled', async () => {
    const links = await linksOf(anchors(['http://Äpfel.example', 'http://xn--pfel-koa.example/', '梨', '%E6%A2%A8']));
    expect(links).toMatchObject([
      { href: 'http://xn--pfel-koa.example/', count: 2 },
      { href: at('%E6%A2%A8'), count: 2 },
    ]);
  });

  test("have their query in the page's own encoding", async () => {
    const body = Buffer.from('<a href="?q=é">Search</a>', 'latin1');
    const { links } = await collect({ body, type: 'text/html; charset=windows-1252' });
    expect(hrefs(links)).toEqual([at('?q=%E9')]);
  });

  test('are kept as written if they cannot be parsed', async () => {
    const written = ['http://[Your Site]', 'HTTP://Seeds.example:abc/X', 'https://', '//', 'http://a:99999/'];
    const links = await linksOf(`${anchors(written)}<svg><a href="http://[SVG]"></a></svg>`);
    expect(links).toMatchObject([...written, 'http://[SVG]'].map((href) => ({ href, type: 'other', internal: false })));
  });

  test('are read on a page with a URL variable of its own', async () => {
    const links = await linksOf('<script>var URL = "/api"</script><a href="a"></a><svg><a href="b"></a></svg>');
    expect(hrefs(links)).toEqual([at('a'), at('b')]);
  });
});

describe('sides and types', () => {
  test('one www, case, a trailing dot, scheme, port and a user name make no difference', async () => {
    const same = ['https://WWW.LocalHost.:8/', 'http://localhost./', 'http://seeds.example@localhost/'];
    const other = [
      '//shop.localhost',
      '//www.www.localhost',
      '//wwwlocalhost',
      '//localhost@seeds.example',
      '//localhost.example',
    ];
    const links = await linksOf(anchors([...same, ...other]));
    expect(links.map(({ internal }) => internal)).toEqual([...same.map(() => true), ...other.map(() => false)]);
  });

  test('the host that the page ends at is the internal one', async () => {
    await collect('', { final: htmlPage(anchors(['/a', 'http://localhost/a'])) });
    const { links } = await collect({ status: 302, headers: { location: elsewhere(new URL(at('final')).pathname) } });
    expect(links.map(({ internal }) => internal)).toEqual([true, false]);
  });

  test('only places in this very document are fragments', async () => {
    const body = `${anchors(['#a', '#', './#b', '?p=2#a', 'other#a', './'])}<script>location.hash = 'a'</script>`;
    expect((await linksOf(body)).map(({ type }) => type).join(' ')).toBe('fragment fragment fragment web web web');
  });

  test('other schemes are external and typed', async () => {
    const written = [' MailTo:a@localhost', 'TEL:+1', 'java&#9;script:go()', 'ftp://localhost/', 'constructor:x'];
    expect(await linksOf(anchors(written))).toMatchObject([
      { href: 'mailto:a@localhost', type: 'mailto', internal: false },
      { href: 'tel:+1', type: 'tel', internal: false },
      { href: 'javascript:go()', type: 'javascript', internal: false },
      { type: 'other', internal: false },
      { type: 'other', internal: false },
    ]);
  });
});

describe('repeats', () => {
  test('are merged with their count, rel words and first name', async () => {
    const links = await linksOf(`<a href="a" rel="UGC ugc"><img alt=""></a><a href="b" rel=" ">B</a>
      <a href="./a" rel="nofollow\tugc"><img alt="Pear"></a><a href="a">More</a>`);
    expect(links).toMatchObject([
      { href: at('a'), text: 'Pear', count: 3, rel: 'ugc nofollow' },
      { href: at('b'), count: 1, rel: null },
    ]);
  });

  test('take a name that can be seen before one for screen readers', async () => {
    const links = await linksOf('<a href="a"><span class="sr-only">Post 17</span></a><a href="a">Frost</a>');
    expect(names(links)).toEqual(['Frost']);
  });

  test('keep the order of first appearance, and every occurrence is counted', async () => {
    const address = fc.constantFrom('a', './a', 'a/', 'a#x', '#x', '?q', 'mailto:a@b.example', '//c.example', '');
    const property = fc.asyncProperty(fc.array(address, { maxLength: 30 }), async (written) => {
      const links = await linksOf(anchors(written));
      const resolved = written.map((href) => at(href));
      expect(links.map(({ href, count }) => [href, count])).toEqual(
        [...new Set(resolved)].map((href) => [href, resolved.filter((other) => other === href).length]),
      );
    });
    await fc.assert(property, { numRuns: 8 });
  });
});

describe('names', () => {
  const svg = (inner, attributes = '') => `<svg width="9" height="9" ${attributes}>${inner}</svg>`;
  const LABELS = `<b id="one">Late</b><b id="two" hidden>pears</b><img id="three" alt="Plums"><b id="blank"> </b>
    <svg style="display:none"><symbol id="icon"><title>Basket</title></symbol></svg>`;
  const CASES = [
    ['text before any label', 'aria-label="No" aria-labelledby="one" title="No"', '\n Ripe&nbsp; pears ', 'Ripe pears'],
    ['several labels, hidden ones too', 'aria-labelledby="one missing two" aria-label="No"', '', 'Late pears'],
    ['a picture as the label', 'aria-labelledby="three"', '', 'Plums'],
    ['an empty label is passed over', 'aria-labelledby="blank" aria-label="Menu"', '<img alt="No">', 'Menu'],
    ['alt before titles', 'aria-label=" " title="No"', `${svg('<title>No</title>')}<img alt=""><img alt="Map">`, 'Map'],
    ['the picture that is shown', '', '<img alt="No" hidden><picture><img alt="Logo"></picture>', 'Logo'],
    ["an icon's label", 'title="No"', svg('', 'aria-label="Feed"'), 'Feed'],
    ['an SVG title, not its description', 'title="No"', svg('<desc>No</desc><title>Print</title>'), 'Print'],
    ["a sprite's title", '', svg('<use href="#icon"/>'), 'Basket'],
    ['the title', 'title="Top"', '<img title="No">', 'Top'],
    ['no name', '', '<img><span hidden>No</span>', ''],
    ['no code', '', '<style>b{}</style>Buy<script>0</script><noscript>No</noscript>', 'Buy'],
    ['no hidden text', '', 'Cart<i hidden>No</i><i style="visibility:hidden">No</i><i class="sr-only">No</i>', 'Cart'],
    ['text for screen readers, if there is no other', '', `${svg('')}<span class="sr-only">Share</span>`, 'Share'],
    ['no icon font', 'title="Home"', '&#xf015;&#x200b;<i class="material-icons">home_filled</i>', 'Home'],
    ['blocks apart', '', '<h3>Frost</h3><div>in<br>May</div>again', 'Frost in May again'],
    ['blocks by style', 'style="display:flex"', '<span>12</span><span>notes</span>', '12 notes'],
    ['inline parts together', '', '<b>Or</b><div style="display:inline">ch</div>a&shy;r<wbr>d', 'Orchard'],
    ['no ruby readings', '', '<ruby>梨<rp>(</rp><rt>なし</rt><rp>)</rp></ruby>園', '梨園'],
    ['letters as written', 'style="text-transform:uppercase"', 'Quince', 'Quince'],
  ];

  test('come from text, then labels, pictures and titles', async () => {
    const body = CASES.map(([, attributes, inner], index) => `<a href="${index}" ${attributes}>${inner}</a>`).join('');
    const found = names(await linksOf(LABELS + body));
    expect(CASES.map(([kind], index) => [kind, found[index]])).toEqual(CASES.map(([kind, , , name]) => [kind, name]));
  });

  test('are kept in closed menus', async () => {
    const links = await linksOf(`<style>.shut, .shut * { display: none }</style>
      <nav hidden><a href="a"><p>One</p><p>two<i hidden>No</i></p></a></nav>
      <nav style="visibility:hidden"><a href="b"><span>Three</span></a></nav>
      <details><summary>More</summary><a href="c"><span>Four</span></a></details>
      <nav class="shut"><a href="d"><span>Five</span></a></nav><dialog><a href="e"><img alt="Six"></a></dialog>`);
    expect(names(links)).toEqual(['One two', 'Three', 'Four', 'Five', 'Six']);
  });
});

describe('places', () => {
  test('image maps and SVG', async () => {
    const links = await linksOf(`<img usemap="#m"><map name="m"><area href="a" alt="North"><area alt="No"></map>
      <svg><a xlink:href="b"><title>Well</title></a><a href="c" xlink:href="no"><text>Top</text><text>wall</text></a></svg>`);
    expect(links).toMatchObject([
      { href: at('a'), text: 'North' },
      { href: at('b'), text: 'Well' },
      { href: at('c'), text: 'Top wall' },
    ]);
  });

  test('shadow roots, with slotted text and their own ids', async () => {
    const inner = '<a href="b"><slot>No</slot></a><a href="c" aria-labelledby="l"></a><p id="l">Inner</p>';
    const links = await linksOf(`<a href="a" id="l">A</a><x-y>Slotted</x-y><a href="d">D</a>${shadow('x-y', inner)}`);
    expect(names(links)).toEqual(['A', 'Slotted', 'Inner', 'D']);
  });

  test('same-origin frames are read where they stand, and others are counted', async () => {
    const frames = `<iframe src="in/side"></iframe><iframe srcdoc="<a href=b>B</a>"></iframe><iframe src="${elsewhere()}"></iframe>`;
    const page = await collect(htmlPage(`${frames}<a href="c">C</a>`), {
      'in/side': '<a href="a"><p>In</p><p>frame</p></a>',
    });
    expect(hrefs(page.links)).toEqual(['in/a', 'b', 'c'].map(at));
    expect(names(page.links)).toEqual(['In frame', 'B', 'C']);
    expect(page.unreadFrames).toBe(1);
  });

  test('what only looks like a link is left out, and what a script adds is not', async () => {
    const links = await linksOf(`<template><a href="no"></a></template><!-- <a href="no"> --><a name="no">No</a>
      <textarea><a href="no"></a></textarea><link rel="next" href="no"><p href="no"></p>
      <script>document.body.insertAdjacentHTML('beforeend', '<a href="yes">Yes</a>')</script>`);
    expect(hrefs(links)).toEqual([at('yes')]);
  });

  test('a link is in the article if any occurrence is', async () => {
    const middle = `<p>The keepers file every notebook in <a href="/archive">the archive</a> once the last pear is in.</p>
      <p><a href="large"><img src="600x400.png" alt="The slope"></a></p>
      <p><img src="500x300.png" alt="Plan" usemap="#plan"></p><map name="plan"><area href="north" alt="North"></map>`;
    const { links } = await collect(articlePage(middle));
    expect(links.map(({ text, inArticle }) => [text, inArticle])).toEqual([
      ['Home', false],
      ['Archive', true],
      ['The slope', true],
      ['North', true],
    ]);
  });

  test('a long index is listed whole, and the page is left as it was', async () => {
    const written = Array.from({ length: 3000 }, (_, index) => `tree/${index}`);
    const { links, html } = await collect(htmlPage(`${anchors(written)}<svg><a href="tree/0"></a></svg>`));
    expect(hrefs(links)).toEqual(written.map(at));
    expect(html).toContain(await run('return document.body.outerHTML'));
  });
});
