import { readdirSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { captionsIn, readdress, relabelNotes } from '~/lib/article/rewrite';
import { atOnce } from '~/lib/async/steps';
import { escapeMarkdown } from '~/lib/text/markdown-escape';
import { collapseSpaces } from '~/lib/text/spaces';
import { trickyText } from '../collector/fixtures/writing/tricky-text';
import { articleHtml } from '../support/article-html';

const FIXTURES = '__tests__/collector/fixtures/writing';
const independent = new MarkdownIt({ html: true });
const textOf = (html) => html.replace(/<[^>]*>/g, '').replace(/&#?\w+;/g, independent.utils.unescapeAll);
const lettersOf = (html) => textOf(html).replace(/\[[ x]\]|[\s☑☐]/g, '');
const structureOf = (html) => html.match(/<(h\d|ul|ol|li|blockquote|pre|code|td|strong|em|sup|sub|img|br|hr)\b/g);

// markdown-it has no maths, and numbers footnotes anew.
test.each(readdirSync(FIXTURES).filter((name) => /(?<!formulas|footnotes)\.md$/.test(name)))(
  '%s has the text and structure that an independent parser gives it',
  (name) => {
    const markdown = readFileSync(`${FIXTURES}/${name}`, 'utf8').replaceAll('$', '');
    const [ours, theirs] = [articleHtml(markdown), independent.render(markdown)];
    expect([lettersOf(ours), structureOf(ours)]).toEqual([lettersOf(theirs), structureOf(theirs)]);
  },
);

test('any text of a page comes back as that text, in a paragraph, a link and a cell', () => {
  fc.assert(
    fc.property(
      trickyText.filter((text) => text.trim()),
      (text) => {
        const escaped = escapeMarkdown(text);
        for (const markdown of [escaped, `[${escaped}](https://a.example/)`, `| |\n| --- |\n| ${escaped} |`]) {
          expect(textOf(articleHtml(markdown))).toBe(collapseSpaces(text));
        }
      },
    ),
    { numRuns: 500 },
  );
});

test.each([
  '<script>a()</script> <img src=x onerror=a()> <em onclick="a()">b</em>',
  '[a](javascript:a()) <javascript:a()> [b](intent://c) [d](file:///e)',
  '![a" onerror="b](c"onerror="d "<script>")',
  '$\\href{javascript:a()}{b}$ $\\includegraphics{https://a.example/b}$ $\\text{<script>}$',
  '```"><script>\n</code><script>\n```\n\n```html\n<script>a()</script>\n```',
  'a[^"><script>]\n\n[^"><script>]: b',
])('nothing runs or is requested for %j', (markdown) => {
  const tags = articleHtml(markdown)
    .match(/<[^>]*>/g)
    .join('');
  expect(tags).not.toMatch(/<script| href=(?!"#note-)/);
  expect(tags.replace(/"[^"]*"/g, '')).not.toMatch(/ on\w+=| src=/);
});

test('formulas are typeset, also in a quotation, and one that can’t be is given as text', () => {
  expect(articleHtml('a $x^{a+b}$ costs \\$5')).toMatch(/<msup><mi>x<\/mi>.*<\/math><\/span> costs \$5/);
  expect(articleHtml('> $$\n> \\frac{1}{2}\n> $$')).toMatch(/<math display="block"[^>]*><mfrac><mn>1<\/mn><mn>2/);
  expect(articleHtml('$\\own x^2$')).toMatch(/<em>.*x²<\/em>/);
});

test('code is coloured if its language is known', () => {
  expect(articleHtml('```py\nreturn 1\n```')).toContain('<span class="hljs-keyword">return</span>');
  expect(articleHtml('```unheard\nreturn 1\n```')).toContain('<code>return 1</code>');
});

test('footnotes come last, with all their paragraphs', () => {
  expect(textOf(articleHtml('a[^1]\n\n[^1]: one\n\n    two\n\nb[^note_2]\n\n[^note_2]: star'))).toBe(
    'a[1]b[*][1] onetwo[*] star',
  );
});

test('captions and the authors of posts are set apart', () => {
  const html = articleHtml('![a](https://a.example/b)\n\nIn *May*\n\nIn May\n\n> **Keeper** · 14 May', {
    captions: ['In May'],
  });
  expect(html.match(/<p[^>]*>/g)).toEqual([
    '<p class="figure">',
    '<p class="caption">',
    '<p>',
    '<p class="post-byline">',
  ]);
});

/** A caption as release 1.0.0 stored it. */
function linkTitle(text) {
  return `"${text.replace(/[\\"<`$[\]]/g, '\\$&').replace(/&(?=#?\w+;)/g, '&amp;')}"`;
}

test('a picture’s title is its caption, and no rewriting touches it', () => {
  fc.assert(
    fc.property(trickyText.map(collapseSpaces).filter(Boolean), (caption) => {
      const at = (address) => `> - ![a](${address} ${linkTitle(caption)})`;
      expect(atOnce(captionsIn(at('b')))).toEqual([caption]);
      expect(relabelNotes(atOnce(readdress(at('b'), 'image', () => 'c')), () => '9')).toBe(at('c'));
    }),
  );
});

test('links are given new addresses apart from the pictures in them', () => {
  expect(atOnce(readdress('[![a](b)](b) `[c](b)`', 'link', () => 'd.md'))).toBe('[![a](b)](d.md) `[c](b)`');
});
