import { articlePage } from '../factories/page';
import { setUpWriter } from './fixtures/writing/write-page';

const { inPage, write, collect } = setUpWriter();

/** Writes `<main>` without what is marked `class="out"`, and names the elements that count as included. */
const writeMain = (body) =>
  inPage(
    body,
    `const { includes, ...written } = writer.writeArticle({
      found: true, title: 'Title', headline: document.querySelector('h1'), root: document.querySelector('main'),
      keeps: (node) => node.className !== 'out',
      thread: null, panels: [],
    });
    return { ...written, included: [...document.querySelectorAll('[id]')].filter(includes).map(({ id }) => id) };`,
  );

test('the page text holds the whole body once and in order, the article only what is kept', async () => {
  const { articleText, pageText, wordCount } = await writeMain(`<nav><a href="/">Home</a><a href="/a">Archive</a></nav>
    <main><h1>Title</h1><div><p>About 10<sup>6</sup> seeds.</p><ul><li>Kept</li><li class="out">Advert</li></ul></div>
    <p>A <span class="out">left-out</span> word.</p><section><p>Whole.</p><p hidden>Unseen.</p></section></main>
    <footer>Contact<svg><text>Logo</text></svg></footer>`);
  expect(articleText).toBe('Title\n\nAbout 10⁶ seeds.\n\n• Kept\n\nA word.\n\nWhole.');
  expect(pageText).toBe(
    'Title\n\nHome Archive\n\nAbout 10⁶ seeds.\n\n• Kept\n• Advert\n\nA left-out word.\n\nWhole.\n\nContact',
  );
  expect(wordCount).toBe(8);
});

test('the page text holds a list once when its items were separate paragraphs', async () => {
  const item = (text) => `<p style="mso-list:l0 level1"><span style="mso-list:Ignore">·</span>${text}</p>`;
  const { pageText } = await writeMain(`<main>${item('Dig')}${item('Plant')}<p class="out">Advert</p></main>`);
  expect(pageText).toBe('Title\n\n• Dig\n• Plant\n\nAdvert');
});

test('pictures, drawings, players and links are included only where they are part of the article', async () => {
  const { included } = await writeMain(`<a id="menu" href="/">Home</a><main><h1><a id="title" href="./">Title</a></h1>
    <div id="backdrop"><img id="picture" src="a-9x9.png"><svg id="drawing"><a id="drawn" href="x"></a></svg>
    <video id="video"></video><pre><a id="coded" href="y">y</a></pre><a id="unseen" href="z" hidden>z</a></div>
    <div class="out"><img id="advert" src="b-9x9.png"></div><p>Cited.<sup><a id="mark" href="#fn1">1</a></sup></p></main>
    <ol><li id="fn1"><a id="source" href="log">The log</a></li></ol>`);
  expect(included.join(' ')).toBe('title backdrop picture drawing drawn video coded mark fn1 source');
});

test('a note outside the selection is brought in, under the heading that it left empty', async () => {
  const { articleMarkdown } =
    await writeMain(`<main><p>Cited.<sup><a href="#a">1</a></sup><sup><a href="#b">2</a></sup></p>
    <h2>References</h2><ol><li id="a">Inside.</li></ol><h2>After</h2><p>More.</p></main><footer><p id="b">Outside.</p></footer>`);
  expect(articleMarkdown).toBe(
    '# Title\n\nCited.[^1][^2]\n\n## After\n\nMore.\n\n## References\n\n[^1]: Inside.\n\n[^2]: Outside.',
  );
});

test('a cell that the selection leaves out still holds its column', async () => {
  const { articleText } = await writeMain(
    '<main><table><tr><th>A<th>B<th>C<tr><td>1<td class="out"><td>3</table></main>',
  );
  expect(articleText).toBe('Title\n\nA\tB\tC\n1\t\t3');
});

test('headings move down a level when the body has a top-level one', async () => {
  expect((await write('<p>Lead.</p><h1>Part</h1><h2>Section</h2>')).articleMarkdown).toBe(
    '# Fixture\n\nLead.\n\n## Part\n\n### Section',
  );
});

test('a table with a header is still layout when a cell holds the sections of a page', async () => {
  const story = `<h2>Story</h2>${'<p>The keepers weigh the crop of every tree.</p>'.repeat(20)}`;
  const { articleMarkdown } = await write(`<table><tr><th>Menu<th>News<tr><td>Home<td>${story}</table>`);
  expect(articleMarkdown).toMatch(/^# Fixture\n\nMenu\n\nNews\n\nHome\n\n## Story\n\n[^|]+$/);
});

test('a table whose spans would make millions of empty cells is written as paragraphs', async () => {
  const rows = Array.from({ length: 400 }, (_, row) => `<tr><td colspan="${row + 1}"></td><td>${row}</td></tr>`);
  const { articleMarkdown } = await write(`<table><tr><th>Steps</th><th>Down</th></tr>${rows.join('')}</table>`);
  expect(articleMarkdown).toMatch(/^# Fixture\n\nSteps\n\nDown\n\n0\n\n1\n\n[^|]*399$/);
});

test.each(['div', 'ul li', 'blockquote', 'sup', 'table tr td', 'h2 b', 'pre span', 'math mrow'])(
  'no word is lost in a thousand levels of %s',
  async (tags) => {
    // Some engines can't lay out so deep a page, so it is written and removed before they try.
    const { articleText, articleMarkdown } = await inPage(
      '',
      `const tags = '${tags}'.split(' ');
      let parent = document.body;
      for (let level = 0; level < 996; level++) parent = parent.appendChild(document.createElement(tags[level % tags.length]));
      parent.append('deepest');
      try { const { content, ...written } = writer.writeBody(); return written; } finally { document.body.replaceChildren(); }`,
    );
    expect(articleText).toContain('deepest');
    expect(articleMarkdown).toContain('deepest');
    expect(articleMarkdown.length).toBeLessThan(400);
  },
);

test('writes under a policy that forbids parsing text as HTML', async () => {
  const head = `<meta http-equiv="Content-Security-Policy" content="require-trusted-types-for 'script'">`;
  const { articleMarkdown } = await collect(
    articlePage('<p>The keepers <em>always</em> write in pencil.</p>', { head }),
  );
  expect(articleMarkdown).toContain('The keepers *always* write in pencil.');
});
