import fc from 'fast-check';
import { escapeInline, escapeMarkdown, fencedCode, inlineCode, markdownLink } from '~/lib/text/markdown-escape';
import { collapseSpaces } from '~/lib/text/spaces';
import { decode, PARSERS, textOf } from '../collector/fixtures/writing/rendering';
import { trickyText } from '../collector/fixtures/writing/tricky-text';

/** Leaves out links, which GFM makes of bare addresses. */
const tagsOf = (html) => [...html.matchAll(/<(\w+)/g)].map(([, tag]) => tag).filter((tag) => tag !== 'a');
const someText = trickyText.filter((text) => text.trim());

describe.each(PARSERS)('read by %s', (_name, render) => {
  test.each([
    ['a paragraph', (text) => text, ['p']],
    ['a heading', (text) => `## ${text}`, ['h2']],
    ['a list item', (text) => `- ${text}`, ['ul', 'li']],
    ['a table cell', (text) => `| ${text} |\n| --- |`, ['table', 'thead', 'tr', 'th']],
  ])('any text stays text in %s', (_place, place, tags) => {
    fc.assert(
      fc.property(someText, (text) => {
        const html = render(place(escapeMarkdown(text)));
        expect([textOf(html).trim(), tagsOf(html)]).toEqual([collapseSpaces(text), tags]);
      }),
      { numRuns: 1000 },
    );
  });

  test('a link keeps any name and any address', () => {
    fc.assert(
      fc.property(someText, trickyText, (text, path) => {
        const href = `https://example.org/${path.replaceAll('%', '')}`;
        const [, address, name] = /^<p><a href="([^"]*)">([^<]*)<\/a><\/p>\n$/.exec(render(markdownLink(text, href)));
        expect([decode(name), decodeURIComponent(decode(address))]).toEqual([collapseSpaces(text), href]);
      }),
      { numRuns: 1000 },
    );
  });

  test('code keeps any text', () => {
    fc.assert(
      fc.property(someText, (text) => {
        expect(textOf(render(fencedCode(text, 'js'))).trimEnd()).toBe(text.trimEnd());
        expect(textOf(render(inlineCode(collapseSpaces(text))))).toBe(`${collapseSpaces(text)}\n`);
      }),
      { numRuns: 500 },
    );
  });
});

test.each([
  'snake_case and 2 * 3 < 7',
  'AT&T said [sic] so!',
  'C:\\Users, C# and -4 degrees',
  'Costs $5 at https://example.org/a_b',
])('leaves harmless text alone: %s', (text) => {
  expect(escapeInline(text, { isLast: true, loneDollar: true })).toBe(text);
});

test('escapes dollar signs that could hold a formula', () => {
  expect(escapeMarkdown('$HOME/$USER')).toBe('\\$HOME/\\$USER');
});

test.each(['javascript:go()', ' JavaScript:go()', 'data:text/html,x', 'file:///notes', 'not an address'])(
  'gives only the text of a link to %s',
  (href) => expect(markdownLink('Go', href)).toBe('Go'),
);

test('names a link by its address when it has no text', () => {
  expect(markdownLink(' ', 'mailto:desk@example.org')).toBe('[mailto:desk@example.org](mailto:desk@example.org)');
});
